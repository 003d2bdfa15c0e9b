import { Keyboard, Platform } from "react-native";
import { create } from "zustand";
import type { ReactNode } from "react";

export interface OpenDialog {
  id: number;
  content: ReactNode;
  close(): void;
}

export const useDialogs = create<{ stack: OpenDialog[] }>(() => ({
  stack: [],
}));

let lastId = 0;

/** `onClosed` runs when the user or the dialog closes it, but not when the app locks. */
export function openDialog(content: ReactNode, onClosed?: () => void): void {
  // A KeyboardAvoidingView knows nothing of a keyboard that was up before it.
  if (Platform.OS !== "web") Keyboard.dismiss();
  const id = ++lastId;
  function close(): void {
    const { stack } = useDialogs.getState();
    if (!stack.some((dialog) => dialog.id === id)) return;
    useDialogs.setState({ stack: stack.filter((dialog) => dialog.id !== id) });
    onClosed?.();
  }
  useDialogs.setState(({ stack }) => ({
    stack: [...stack, { id, content, close }],
  }));
}

const backHandlers = new Map<number, () => void>();

/** Back then calls `handler`, and leaves the dialog open. Returns the way to stop. */
export function handleBack(id: number, handler: () => void): () => void {
  backHandlers.set(id, handler);
  return () => void backHandlers.delete(id);
}

/** What the browser's or Android's Back does while a dialog is open. */
export function backOutOfDialog(): void {
  const top = useDialogs.getState().stack.at(-1);
  if (top) (backHandlers.get(top.id) ?? top.close)();
}

export const closeAllDialogs = () => useDialogs.setState({ stack: [] });
