import { placeIn } from "@alcove/protocol";
import { noteActivity } from "../store/state";
import type { RoomEvent } from "../store/model";
import type { RoomState } from "../store/state";
import type { Logged } from "@alcove/protocol";

export interface Moment extends Logged {
  by: string;
  time: number;
}

/** Draws a line once, however often its record is folded. */
export async function addLine(
  state: RoomState,
  moment: Moment,
  event: RoomEvent,
): Promise<void> {
  const { ledger, history, summary } = state;
  const place = placeIn(moment);
  // Lines from before this identity's invite are not part of its history.
  if (!ledger.currentKey || place <= ledger.value.wipedThrough) return;
  const subject = "memberId" in event ? event.memberId : "";
  const idAt = (seq: number) => `${seq}/${event.type}/${subject}`;
  if (await history.has({ seq: place, id: idAt(place) })) return;
  // What comes back behind the reader's marker would pass unseen.
  const seq = place > (summary.value.read?.seq ?? 0) ? place : moment.seq;
  const { by: senderId, time: sentAt } = moment;
  const line = { seq, id: idAt(seq), senderId, sentAt, event };
  if (await history.has(line)) return;
  await history.put({ kind: "line", ...line });
  noteActivity(state, sentAt);
}
