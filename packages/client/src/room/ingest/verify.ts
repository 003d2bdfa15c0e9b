import {
  bodySchemas,
  checkEnvelope,
  isRefusal,
  isRelation,
  KNOWN_BODY_TYPES,
  placeIn,
  quietBodySchema,
  readRecord,
  tryParse,
} from "@alcove/protocol";
import { lastSeen } from "../store/summary";
import { keptRecords, refold, takeControl } from "./control";
import { meetAgain } from "./lost";
import { dropPlaceholder, keepEnvelope, takeMessage } from "./messages";
import { openWithAnyKey } from "./opening";
import { takeOwn } from "./own";
import { takeReceipt } from "./receipts";
import { isCounted, takeRelation, takeSealedDelete } from "./relations";
import type { RoomState } from "../store/state";
import type { ControlEntry } from "./control";
import type { Arrival } from "./messages";
import type { Opened } from "./opening";
import type { LogEntry, LogRecord } from "@alcove/protocol";

interface UnderCheck extends Arrival {
  verdict: Promise<boolean>;
}

function passOver(error: unknown): false {
  if (isRefusal(error)) return false;
  throw error;
}

function tryRead(state: RoomState, entry: LogEntry): LogRecord | false {
  try {
    const read = readRecord(entry.record);
    const isPlaced = placeIn(entry) <= entry.seq;
    return isPlaced && read.fields.roomId === state.id && read;
  } catch (error) {
    return passOver(error);
  }
}

/** What is given back has its old epoch. Only a delete may outlast its sender. */
function senderKey({ ledger }: RoomState, { seq, was, record }: Arrival) {
  const { senderMemberId: id, epoch, after, replaces } = record.fields;
  if ((after ?? 0) >= seq) return;
  if (!replaces && ledger.keysNumbered(epoch).length === 0) return;
  if (was === undefined)
    return ledger.wasInForce(epoch, seq) && ledger.memberAt(id, seq);
  if (record.fields.class !== "content") return;
  return replaces
    ? ledger.value.people[id]?.signingKey
    : ledger.memberAt(id, seq);
}

async function holds(state: RoomState, arrival: Arrival) {
  const key = senderKey(state, arrival);
  if (!key) return false;
  return checkEnvelope(state.ports.crypto, arrival.record, key).then(
    () => true,
    passOver,
  );
}

function takeContent(
  state: RoomState,
  arrival: Arrival,
  { epochHash, plain }: Opened,
): Promise<void> | void {
  const body = tryParse(bodySchemas.content, plain);
  // It may have come from someone who is out, on the strength of being a delete.
  const isVouched =
    arrival.was === undefined || !arrival.record.fields.replaces;
  if (!isVouched && body?.type !== "delete") return;
  if (body)
    return isRelation(body)
      ? takeRelation(state, arrival, body)
      : takeMessage(state, arrival, body, epochHash);
  if (!tryParse(quietBodySchema, plain))
    return takeMessage(
      state,
      arrival,
      { type: "unreadable", bytes: plain },
      epochHash,
    );
  state.summary.notePassedOver();
  return keepEnvelope(state, arrival, true);
}

/** A relation may count now: it has a new rank, or its target has come since. */
async function takeAgain(state: RoomState, arrival: Arrival, opened: Opened) {
  await meetAgain(state, arrival);
  const body = tryParse(bodySchemas.content, opened.plain);
  if (body && isRelation(body) && !(await isCounted(state, arrival, body)))
    await takeContent(state, arrival, opened);
}

/** The host chooses the place, but only the sender can sign a wiped message anew. */
async function isWiped({ ledger, history }: RoomState, arrival: Arrival) {
  const { id, after } = arrival.record.fields;
  const { wipedThrough } = ledger.value;
  if (placeIn(arrival) <= wipedThrough) return true;
  return (after ?? 0) < wipedThrough && history.wiped.has(id);
}

/** Applies an envelope that was verified, or that this device has just sealed. */
async function takeEnvelope(
  state: RoomState,
  arrival: Arrival,
  takeRepeat = takeAgain,
): Promise<void> {
  const { fields } = arrival.record;
  const opened = openWithAnyKey(state, fields);
  const place = placeIn(arrival);
  if (fields.class === "content") {
    // It may be under an epoch of the same number that was never for me.
    const isMine =
      opened.plain ||
      (arrival.was === undefined && state.ledger.hasEveryKey(fields.epoch));
    if (isMine && !(await isWiped(state, arrival)))
      await ((await state.history.seen.add(fields.id)) ||
      (opened.plain &&
        (await dropPlaceholder(state, { id: fields.id, seq: place })))
        ? takeContent(state, arrival, opened)
        : takeRepeat(state, arrival, opened));
    else if (!isMine) await takeSealedDelete(state, arrival);
    return takeOwn(state, place, fields);
  }
  const receipt = tryParse(bodySchemas.receipt, opened.plain);
  if (receipt && receipt.readUpTo.seq <= place)
    await takeReceipt(state, fields, receipt);
}

/** The ack of a repeat names the first copy, which may have been sealed with another rank. */
export const takeAcked = (state: RoomState, arrival: Arrival) =>
  takeEnvelope(state, arrival, meetAgain);

/** Reads what an earlier release kept without knowing its type. */
export async function readPassedOver(state: RoomState): Promise<void> {
  const { summary, history } = state;
  const { passedOverBy } = summary.value;
  if (passedOverBy === null || passedOverBy === KNOWN_BODY_TYPES) return;
  summary.forgetPassedOver();
  await refold(state, await keptRecords(state));
  await state.slices.each(await history.takeUnknown(), (kept) => {
    const record = readRecord(kept.bytes);
    if (record.type !== "envelope") return;
    const seq = kept.loggedAt ?? kept.seq;
    const was = seq === kept.seq ? undefined : kept.seq;
    const arrival = { seq, was, record };
    return takeContent(state, arrival, openWithAnyKey(state, record.fields));
  });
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

/** False for an epoch that was signed for this room, and does not follow what the device knows. */
async function takeGoverning(state: RoomState, entry: ControlEntry) {
  const refusal = await takeControl(state, entry).catch((error: unknown) => {
    passOver(error);
    return error;
  });
  state.summary.advanceControlCursor(entry.seq);
  return (
    entry.record.type !== "epoch" ||
    !isRefusal(refusal, "stale-epoch", "unaccounted")
  );
}

/**
 * The one door for whatever the server sends. What does not verify is passed
 * over, and never holds up what follows it. False if the device is out of step.
 */
export async function takeEntries(
  state: RoomState,
  entries: LogEntry[],
  hasMissedNothing = false,
): Promise<boolean> {
  const arrivals: UnderCheck[] = [];
  let isInStep = true;
  let last = hasMissedNothing ? Infinity : lastSeen(state.summary.value);
  await state.slices.each(entries, (entry) => {
    const { seq, was, isKeyOnly } = entry;
    const reached = last;
    last = Math.max(last, seq);
    const record = tryRead(state, entry);
    if (!record) return;
    if (record.type === "envelope" && record.fields.class !== "setting") {
      // Signatures are checked off this thread while it reads and stores.
      const verdict = holds(state, { seq, was, record });
      verdict.catch(() => undefined);
      arrivals.push({ seq, was, record, verdict });
    } else if (seq > state.summary.value.controlCursor)
      return takeEnvelopes(state, arrivals.splice(0)).then(async () => {
        const control = { seq, was, isKeyOnly, record, reached };
        if (!(await takeGoverning(state, control))) isInStep = false;
      });
  });
  await takeEnvelopes(state, arrivals);
  return isInStep;
}
