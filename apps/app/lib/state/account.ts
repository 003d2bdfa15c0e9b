import { Account, errorCode, standardPorts } from "@alcove/client";
import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { audio } from "../platform/audio";
import { openDisk } from "../platform/disk";
import { files } from "../platform/files";
import { primitives } from "../platform/primitives";
import { biometrics, secrets } from "../platform/secrets";
import { recordCrash } from "./crashLog";
import type { AccountView, Messenger, MessengerView } from "@alcove/client";

export const account = new Account({
  ...standardPorts(),
  crypto: primitives,
  disk: openDisk(),
  files,
  audio,
  secrets,
  biometrics,
  report(error) {
    if (!errorCode(error)) recordCrash(error);
  },
});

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
