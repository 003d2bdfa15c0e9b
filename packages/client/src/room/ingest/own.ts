import { enqueue } from "../store/state";
import type { RoomState } from "../store/state";
import type { Envelope } from "@alcove/protocol";

/** The log has this envelope. If it came from the outbox, it leaves there. */
export function takeOwn(
  state: RoomState,
  seq: number,
  { id, salt, sentAt }: Envelope,
): void {
  const entry = state.outbox.markLogged({ id, seq });
  if (!entry) return;
  state.draft.follow(id, { id, seq });
  if (entry.stage === "withdrawn")
    enqueue(state, { type: "delete", target: { id, seq }, salt, sentAt });
}
