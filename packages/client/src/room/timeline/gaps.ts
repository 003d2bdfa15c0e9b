import type { RoomState } from "../store/state";
import type { Previous } from "@alcove/protocol";

/** Whether this device should have had the message by now, and has not. */
export async function isWithheld(
  state: RoomState,
  [id, seq, expiresAt]: Previous,
): Promise<boolean> {
  const { ledger, summary, history, ports, me } = state;
  const { readsFrom = 0 } = ledger.value.people[me.id]?.stays.at(-1) ?? {};
  const now = Math.max(state.serverNow(), ports.clock.now());
  return (
    seq > Math.max(ledger.start, readsFrom, summary.value.backfill) &&
    (expiresAt ?? Infinity) > now &&
    !!ledger.epochAt(seq)?.key &&
    !(await history.seen.has(id))
  );
}
