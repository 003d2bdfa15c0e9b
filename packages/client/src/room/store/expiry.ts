import { attachmentIn } from "./fileNames";
import { isUnread } from "./state";
import type { StoredMessage } from "./model";
import type { RoomState } from "./state";
import type { Envelope } from "@alcove/protocol";

/** When, by this device's clock, to erase what an envelope brings. */
export function scheduleExpiry(
  state: RoomState,
  { sentAt, expiresAt }: Envelope,
): number | null {
  if (expiresAt === null) return null;
  const now = state.ports.clock.now();
  // Both clocks must agree that time has passed, since either may be ahead.
  const arrivedAt = Math.max(sentAt, Math.min(state.serverNow(), now));
  const deadline = now + expiresAt - arrivedAt;
  state.summary.noteDeadline(deadline);
  return deadline;
}

/** Erases, for good, whatever is past its deadline. */
export async function eraseExpired(state: RoomState): Promise<void> {
  const now = state.ports.clock.now();
  if ((state.summary.value.nextDeadline ?? Infinity) > now) return;
  await forgetMessages(state, await state.history.expire(now));
}

/** Takes messages that have left the history out of the summary. */
export async function forgetMessages(
  state: RoomState,
  gone: StoredMessage[],
  { keepFiles = false } = {},
): Promise<void> {
  const { summary, history } = state;
  if (!keepFiles)
    for (const { body } of gone) summary.discardFile(attachmentIn(body));
  let { latest } = summary.value;
  if (gone.some(({ id }) => id === latest?.id))
    latest = await history.findNewest((entry) => entry.kind === "message");
  const unread = gone.filter((entry) => isUnread(state, entry));
  summary.noteErasure({
    latest,
    unread: summary.value.unread - unread.length,
    nextDeadline: await history.nextDeadline(),
  });
}
