import { isWipe } from "@alcove/protocol";
import { forgetMessages } from "../store/expiry";
import { isInLog } from "../store/model";
import { openHistory } from "../store/state";
import type { RoomState } from "../store/state";
import type { Epoch, Logged } from "@alcove/protocol";

async function holdsMessageAfter({ history }: RoomState, place: number) {
  let isHeld = false;
  await history.walk(
    "newer",
    place + 1,
    Infinity,
    ({ entry }) => !(isHeld = entry.kind === "message"),
  );
  return isHeld;
}

/**
 * Erases what lies up to `through`. A wipe that comes late, from a restore or a
 * host that kept it, leaves all that its author had not seen.
 */
export async function applyWipe(
  state: RoomState,
  epoch: Epoch,
  at: Logged,
  through: number,
): Promise<void> {
  const { summary, ledger, markers, draft, outbox } = state;
  const { replyTo } = draft.value;
  const leavesNothing =
    isWipe(epoch) &&
    at.was === undefined &&
    !(await holdsMessageAfter(state, through));
  // A device that is new to the room has sent nothing before the wipe.
  if (ledger.value.governance) outbox.adjustToWipe(through);
  if (replyTo && isInLog(replyTo) && replyTo.seq <= through)
    draft.setReplyTo(null);
  ledger.markWiped(through);
  if (!leavesNothing) {
    if (summary.value.backfill <= through) summary.setBackfill(0);
    const erased = await state.history.eraseThrough(through);
    // A sender who never heard the ack may send it anew, after the wipe.
    for (const { id, loggedAt } of erased) {
      await state.history.seen.delete(id);
      // One that the log had lost may be sent anew before the wipe is back.
      if (loggedAt !== null) await state.history.wiped.add(id);
    }
    return forgetMessages(state, erased);
  }
  summary.startNewHistory(state.ports.crypto, at.seq);
  state.history = openHistory(state, summary);
  state.history.hasErased = true;
  ledger.forgetPast(state.me.id);
  markers.clear();
}
