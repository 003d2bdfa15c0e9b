import { useCallback, useEffect, useRef, useState } from "react";
import { toastFailure } from "../../components/overlays";
import { account } from "../../state/account";
import { editDraft, saveDrafts } from "../../state/drafts";
import { useLifecycle } from "../../state/lifecycle";
import { useChat } from "./chat";
import type { Conversation } from "@alcove/client";

/** Counted from the first unsaved change, so that steady typing is saved too. */
const SAVE_WITHIN_MS = 250;

/** `savedText` is from when the room opened, and the composer goes while it is read-only. */
const typedIn = new WeakMap<Conversation, string>();

/** The composer's text, saved as the room's draft while it changes and on leaving. */
export function useDraft() {
  const { messenger, room, conversation } = useChat();
  const [text, setText] = useState(
    typedIn.get(conversation) ?? conversation.store.getState().savedText,
  );
  const latest = useRef(text);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isActive = useLifecycle((state) => state.isActive);

  const save = useCallback(
    (onFailure = account.ports.report) => {
      clearTimeout(timer.current);
      timer.current = undefined;
      saveDrafts(messenger).catch(onFailure);
    },
    [messenger],
  );
  useEffect(() => () => save(), [save, isActive]);

  function show(typed: string): void {
    latest.current = typed;
    typedIn.set(conversation, typed);
    setText(typed);
  }

  function edit(typed: string): void {
    show(typed);
    editDraft(room.id, typed);
    timer.current ??= setTimeout(() => save(toastFailure), SAVE_WITHIN_MS);
  }

  /** Empties the field. The stored draft stays until `send` has queued its message. */
  async function sendWith(send: () => Promise<unknown>): Promise<void> {
    save();
    show("");
    try {
      await send();
      // Queueing empties the stored draft, and more may have been typed since.
      edit(latest.current);
    } catch (error) {
      edit(text + latest.current);
      throw error;
    }
  }

  return { text, edit, sendWith };
}
