import { Account } from "@alcove/client";
import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { ports } from "./ports";
import type { AccountView, Messenger, MessengerView } from "@alcove/client";

export const account = new Account(ports);

export const useAccount = <T>(select: (view: AccountView) => T) =>
  useStore(account.store, select);

export const MessengerContext = createContext<Messenger | null>(null);

export function useMessenger(): Messenger {
  const messenger = useContext(MessengerContext);
  if (!messenger) throw new Error("This screen needs an unlocked identity.");
  return messenger;
}

export const useMessengerView = <T>(select: (view: MessengerView) => T) =>
  useStore(useMessenger().store, select);
