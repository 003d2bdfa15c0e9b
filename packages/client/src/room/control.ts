import {
  advance,
  checkControl,
  checkEnvelope,
  equalBytes,
  holdsLink,
  openJoinSecret,
  readRecord,
  recordHash,
  Refusal,
} from "@alcove/protocol";
import { Shelf } from "../store/shelf";
import { foldControl, foldSetting } from "./fold";
import { History } from "./history";
import { emptyLedger, epochNumbered, senderInForce } from "./ledger";
import { forgetWipedEntries, settleOutbox } from "./outbox";
import { noHistory } from "./state";
import type { RoomState } from "./state";
import type {
  ControlRecord,
  Governance,
  LogRecord,
  Signed,
} from "@alcove/protocol";

/** The records that this device has verified, in order. */
export async function keptRecords(room: RoomState) {
  const cells = await Promise.all(
    Array.from({ length: room.ledger.value.controlCount }, (_, index) =>
      room.history.control(index),
    ),
  );
  return cells.flatMap(({ value }) =>
    value ? [{ seq: value.seq, record: readRecord(value.record) }] : [],
  );
}

async function keep(room: RoomState, seq: number, { bytes }: LogRecord) {
  const cell = await room.history.control(room.ledger.edit().controlCount++);
  cell.set({ seq, record: bytes });
}

/** A restore must not be led down a fork that the backup rules out. */
function fitsAnchor(room: RoomState, next: Governance): boolean {
  const anchor = room.backupEntry()?.anchor;
  if (!anchor || next.number < anchor.number) return true;
  return next.number === anchor.number
    ? next.hash === anchor.hash
    : holdsLink(next.succession, anchor.adminLink);
}

function wipeDevice(room: RoomState, seq: number): void {
  const summary = room.summary.edit();
  summary.discarded.push(summary.history.id);
  Object.assign(summary, noHistory(room.ports));
  if (summary.cursor > 0) summary.cursor = Math.max(summary.cursor, seq);
  room.history = new History(new Shelf(room.ports, summary.history));
  room.history.hasErased = true;
  const { secrets, governance } = room.ledger.value;
  room.ledger.set({ ...emptyLedger(), secrets });
  room.markers.set({});
  room.draft.edit().replyTo = null;
  // A device that is new to the room has sent nothing before the wipe.
  if (governance) forgetWipedEntries(room);
}

/** My own join holds the invite's secret, which opens epochs already passed. */
async function refoldWithSecret(room: RoomState, join: Signed<"join">) {
  const { crypto } = room.ports;
  const secret = openJoinSecret(crypto, join.fields, room.me);
  const { secrets, controlCount } = room.ledger.value;
  if (!secret || secrets.some((known) => equalBytes(known, secret))) return;
  const records = await keptRecords(room);
  room.ledger.set({
    ...emptyLedger(),
    secrets: [...secrets, secret],
    controlCount,
  });
  for (const { seq, record } of records)
    if (record.type === "envelope") await foldSetting(room, seq, record);
    else {
      const next = advance(crypto, room.ledger.value.governance, record);
      await foldControl(room, seq, record, next);
    }
}

/** Throws a `Refusal` for a record that does not hold. */
export async function takeControl(
  room: RoomState,
  seq: number,
  record: ControlRecord,
): Promise<void> {
  const { crypto } = room.ports;
  const ledger = room.ledger.value;
  if (record.type === "epoch") {
    const known = epochNumbered(ledger, record.fields.number);
    if (known?.hash === recordHash(crypto, record)) {
      room.ledger.edit();
      known.reloggedAt = seq;
      return;
    }
  }
  await checkControl(crypto, record);
  const next = advance(crypto, ledger.governance, record);
  if (next === ledger.governance) return;
  if (!fitsAnchor(room, next)) throw new Refusal("stale-epoch");
  if (record.type === "epoch" && record.fields.wipe) wipeDevice(room, seq);
  await keep(room, seq, record);
  await foldControl(room, seq, record, next);
  if (
    record.type === "join" &&
    equalBytes(record.fields.signingKey, room.me.signingKey)
  )
    await refoldWithSecret(room, record);
}

/** Throws a `Refusal` for a setting that does not hold. */
export async function takeSetting(
  room: RoomState,
  seq: number,
  record: Signed<"envelope">,
): Promise<void> {
  const ledger = room.ledger.value;
  const senderKey = senderInForce(ledger, record.fields, seq);
  if (!senderKey || record.fields.epoch !== ledger.governance?.number)
    throw new Refusal("stale-epoch");
  await checkEnvelope(room.ports.crypto, record, senderKey);
  if (!(await room.history.seen.add(record.fields.id))) return;
  await keep(room, seq, record);
  await foldSetting(room, seq, record);
  settleOutbox(room, record.fields, seq);
}
