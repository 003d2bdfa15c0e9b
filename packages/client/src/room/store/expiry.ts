import { attachmentIn } from "./fileNames";
import { isUnread } from "./state";
import type { RoomState } from "./state";
import type { Envelope } from "@alcove/protocol";

/** When, by this device's clock, to erase what an envelope brings. */
export function scheduleExpiry(
  state: RoomState,
  { sentAt, expiresAt }: Envelope,
): number | null {
  if (expiresAt === null) return null;
  const left = expiresAt - Math.max(sentAt, state.serverNow());
  const deadline = state.ports.clock.now() + left;
  state.summary.noteDeadline(deadline);
  return deadline;
}

/** Erases, for good, whatever is past its deadline. */
export async function eraseExpired(state: RoomState): Promise<void> {
  const { summary, history } = state;
  const now = state.ports.clock.now();
  if ((summary.value.nextDeadline ?? Infinity) > now) return;
  const expired = await history.expire(now);
  for (const { body } of expired) summary.discardFile(attachmentIn(body));
  let { latest } = summary.value;
  if (expired.some(({ id }) => id === latest?.id))
    latest = await history.findNewest((entry) => entry.kind === "message");
  const unread = expired.filter((entry) => isUnread(state, entry));
  summary.noteExpiry({
    latest,
    unread: summary.value.unread - unread.length,
    nextDeadline: await history.nextDeadline(),
  });
}
