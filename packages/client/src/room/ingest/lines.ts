import { placeIn } from "@alcove/protocol";
import { noteActivity } from "../store/state";
import type { RoomEvent } from "../store/model";
import type { RoomState } from "../store/state";
import type { Logged } from "@alcove/protocol";

export interface Moment extends Logged {
  by: string;
  time: number;
  /** Tells the record from others that claim its place. */
  of: string;
}

/**
 * Draws a line once, however often its record is folded. One that is new here
 * goes where the log has it, since an earlier place is only its giver's claim.
 */
export async function addLine(
  state: RoomState,
  moment: Moment,
  event: RoomEvent,
): Promise<void> {
  const { ledger, history, me } = state;
  const { seq, by: senderId, time: sentAt, of } = moment;
  const { governance, wipedThrough } = ledger.value;
  // Lines from before this identity's invite are not part of its history.
  const isMine = ledger.currentKey || governance?.members[me.id];
  if (!isMine || seq <= wipedThrough) return;
  const subject = "memberId" in event ? event.memberId : "";
  const lineAt = (seq: number) => ({
    seq,
    id: `${seq}/${event.type}/${subject}`,
  });
  const earlier = await history.findLine(lineAt(placeIn(moment)));
  if (earlier?.of === of || (await history.findLine(lineAt(seq)))) return;
  await history.put({
    kind: "line",
    ...lineAt(seq),
    senderId,
    sentAt,
    event,
    of,
  });
  noteActivity(state, sentAt);
}
