import {
  bodySchemas,
  checkEnvelope,
  isRefusal,
  openEnvelope,
  readRecord,
  tryParse,
} from "@alcove/protocol";
import { takeContent } from "./content";
import { takeControl, takeSetting } from "./control";
import { epochNumbered, keyOfEpoch, senderInForce } from "./ledger";
import { settleOutbox } from "./outbox";
import { takeReceipt } from "./reading";
import type { RoomState } from "./state";
import type { LogEntry, LogRecord, Signed } from "@alcove/protocol";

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

function tryRead(room: RoomState, { record }: LogEntry): LogRecord | false {
  try {
    const read = readRecord(record);
    return read.fields.roomId === room.id && read;
  } catch (error) {
    return passOver(error);
  }
}

async function holds(room: RoomState, { seq, record }: Arrival) {
  const ledger = room.ledger.value;
  const senderKey = senderInForce(ledger, record.fields, seq);
  if (!senderKey || !epochNumbered(ledger, record.fields.epoch)?.key)
    return false;
  return checkEnvelope(room.ports.crypto, record, senderKey).then(
    () => true,
    passOver,
  );
}

/** Applies an envelope that was verified, or that this device has just sealed. */
export async function takeEnvelope(
  room: RoomState,
  { seq, record: { fields } }: Arrival,
): Promise<void> {
  const key = keyOfEpoch(epochNumbered(room.ledger.value, fields.epoch));
  if (!key) return;
  const plain = openEnvelope(room.ports.crypto, fields, key);
  if (fields.class === "content") {
    await takeContent(room, seq, fields, plain);
    settleOutbox(room, fields, seq);
    return;
  }
  const receipt = tryParse(bodySchemas.receipt, plain);
  if (receipt && receipt.readUpTo.seq <= seq)
    await takeReceipt(room, fields, receipt.readUpTo);
}

async function takeEnvelopes(room: RoomState, arrivals: UnderCheck[]) {
  await room.history.seen.preload(
    arrivals.flatMap(({ record: { fields } }) =>
      fields.class === "content" ? fields.id : [],
    ),
  );
  await room.slices.each(arrivals, async (arrival) => {
    if (await arrival.verdict) await takeEnvelope(room, arrival);
  });
}

async function takeGoverning(room: RoomState, seq: number, record: LogRecord) {
  await (
    record.type === "envelope"
      ? takeSetting(room, seq, record)
      : takeControl(room, seq, record)
  ).catch(passOver);
  room.summary.edit().controlCursor = seq;
}

/**
 * The one door for whatever the server sends. What does not verify is passed
 * over, and never holds up what follows it.
 */
export async function takeEntries(
  room: RoomState,
  entries: LogEntry[],
): Promise<void> {
  const arrivals: UnderCheck[] = [];
  await room.slices.each(entries, (entry) => {
    const { seq } = entry;
    const record = tryRead(room, entry);
    if (!record) return;
    if (record.type === "envelope" && record.fields.class !== "setting") {
      // Signatures are checked off this thread while it reads and stores.
      const verdict = holds(room, { seq, record });
      verdict.catch(() => undefined);
      arrivals.push({ seq, record, verdict });
    } else if (seq > room.summary.value.controlCursor)
      return takeEnvelopes(room, arrivals.splice(0)).then(() =>
        takeGoverning(room, seq, record),
      );
  });
  await takeEnvelopes(room, arrivals);
}
