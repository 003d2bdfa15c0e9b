import { useStore } from "zustand";
import type { Chat } from "./chat";
import type { MessageRow } from "@alcove/client";

/** A message as it is now, for a dialog that may outlast it. */
export const useMessage = ({ conversation }: Chat, id: string) =>
  useStore(conversation.store, ({ rows }) =>
    rows.find((row): row is MessageRow => row.key === id),
  );
