import { create } from "zustand";
import { secrets } from "../platform/secrets";
import { recordCrash } from "./crashLog";

const STORED_AS = "pending-invite";
const LONGEST_LINK = 1500;

/** A link that was opened, until it has been used or dismissed. */
export const usePendingInvite = create<{ link: string | null }>(() => ({
  link: null,
}));

// In the secure store, so that it outlasts being killed during onboarding.
export function holdInvite(text: string): void {
  const link = text.slice(0, LONGEST_LINK);
  usePendingInvite.setState({ link });
  secrets.set(STORED_AS, link).catch(recordCrash);
}

export function dropInvite(): void {
  usePendingInvite.setState({ link: null });
  secrets.remove(STORED_AS).catch(recordCrash);
}

export async function recallInvite(): Promise<void> {
  const stored = await secrets.get(STORED_AS);
  usePendingInvite.setState(({ link }) => ({ link: link ?? stored }));
}

/** Takes a link from the system, and keeps its secret out of navigation state. */
export function divertInvite({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}) {
  if (!/(^|\/)join/i.test(path)) return path;
  holdInvite(path);
  return initial ? "/" : null;
}
