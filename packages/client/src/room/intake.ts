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
  for (const arrival of arrivals)
    if (await arrival.verdict)
      await room.slices.run(() => takeEnvelope(room, arrival));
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
  /** Queues a message or a receipt. Returns a record that governs the room. */
  const sort = (entry: LogEntry) => {
    const record = tryRead(room, entry);
    if (!record) return null;
    if (record.type !== "envelope" || record.fields.class === "setting")
      return record;
    const { seq } = entry;
    // Signatures are checked off this thread while it reads and stores.
    const verdict = holds(room, { seq, record });
    verdict.catch(() => undefined);
    arrivals.push({ seq, record, verdict });
    return null;
  };
  for (const entry of entries) {
    const { seq } = entry;
    const record = await room.slices.run(() => sort(entry));
    if (!record || seq <= room.summary.value.controlCursor) continue;
    await takeEnvelopes(room, arrivals.splice(0));
    await (
      record.type === "envelope"
        ? takeSetting(room, seq, record)
        : takeControl(room, seq, record)
    ).catch(passOver);
    room.summary.edit().controlCursor = seq;
  }
  await takeEnvelopes(room, arrivals);
}
