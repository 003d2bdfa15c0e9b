import {
  bodySchemas,
  checkEnvelope,
  isRefusal,
  isRelation,
  openEnvelope,
  readRecord,
  tryParse,
} from "@alcove/protocol";
import { takeControl, takeSetting } from "./control";
import { takeMessage } from "./messages";
import { takeOwn } from "./own";
import { takeReceipt } from "./receipts";
import { takeRelation } from "./relations";
import type { RoomState } from "../store/state";
import type {
  Bytes,
  Envelope,
  LogEntry,
  LogRecord,
  Signed,
} from "@alcove/protocol";

interface Arrival {
  seq: number;
  record: Signed<"envelope">;
}

interface UnderCheck extends Arrival {
  verdict: Promise<boolean>;
}

function passOver(error: unknown): false {
  if (isRefusal(error)) return false;
  throw error;
}

function tryRead(state: RoomState, { record }: LogEntry): LogRecord | false {
  try {
    const read = readRecord(record);
    return read.fields.roomId === state.id && read;
  } catch (error) {
    return passOver(error);
  }
}

async function holds({ ledger, ports }: RoomState, { seq, record }: Arrival) {
  const senderKey = ledger.senderInForce(record.fields, seq);
  if (!senderKey || !ledger.epoch(record.fields.epoch)?.key) return false;
  return checkEnvelope(ports.crypto, record, senderKey).then(
    () => true,
    passOver,
  );
}

/** `plain` is null if the envelope would not open. */
function takeContent(
  state: RoomState,
  seq: number,
  envelope: Envelope,
  plain: Bytes | null,
): Promise<void> {
  const body = tryParse(bodySchemas.content, plain);
  return body && isRelation(body)
    ? takeRelation(state, seq, envelope, body)
    : takeMessage(
        state,
        seq,
        envelope,
        body ?? { type: "unreadable", bytes: plain },
      );
}

/** Applies an envelope that was verified, or that this device has just sealed. */
export async function takeEnvelope(
  state: RoomState,
  { seq, record: { fields } }: Arrival,
): Promise<void> {
  const key = state.ledger.keyOf(fields.epoch);
  if (!key) return;
  const plain = openEnvelope(state.ports.crypto, fields, key);
  if (fields.class === "content") {
    if (await state.history.seen.add(fields.id))
      await takeContent(state, seq, fields, plain);
    takeOwn(state, seq, fields);
    return;
  }
  const receipt = tryParse(bodySchemas.receipt, plain);
  if (receipt && receipt.readUpTo.seq <= seq)
    await takeReceipt(state, fields, receipt.readUpTo);
}

async function takeEnvelopes(state: RoomState, arrivals: UnderCheck[]) {
  await state.history.seen.preload(
    arrivals.flatMap(({ record: { fields } }) =>
      fields.class === "content" ? fields.id : [],
    ),
  );
  await state.slices.each(arrivals, async (arrival) => {
    if (await arrival.verdict) await takeEnvelope(state, arrival);
  });
}

async function takeGoverning(state: RoomState, seq: number, record: LogRecord) {
  await (
    record.type === "envelope"
      ? takeSetting(state, seq, record)
      : takeControl(state, seq, record)
  ).catch(passOver);
  state.summary.advanceControlCursor(seq);
}

/**
 * The one door for whatever the server sends. What does not verify is passed
 * over, and never holds up what follows it.
 */
export async function takeEntries(
  state: RoomState,
  entries: LogEntry[],
): Promise<void> {
  const arrivals: UnderCheck[] = [];
  await state.slices.each(entries, (entry) => {
    const { seq } = entry;
    const record = tryRead(state, entry);
    if (!record) return;
    if (record.type === "envelope" && record.fields.class !== "setting") {
      // Signatures are checked off this thread while it reads and stores.
      const verdict = holds(state, { seq, record });
      verdict.catch(() => undefined);
      arrivals.push({ seq, record, verdict });
    } else if (seq > state.summary.value.controlCursor)
      return takeEnvelopes(state, arrivals.splice(0)).then(() =>
        takeGoverning(state, seq, record),
      );
  });
  await takeEnvelopes(state, arrivals);
}
