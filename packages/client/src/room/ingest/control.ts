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
import { isInLog } from "../store/model";
import { openHistory } from "../store/state";
import { foldControl, foldSetting } from "./fold";
import { takeOwn } from "./own";
import type { RoomState } from "../store/state";
import type {
  ControlRecord,
  Governance,
  LogRecord,
  Signed,
} from "@alcove/protocol";

/** The records that this device has verified, in order. */
export async function keptRecords({ ledger, history }: RoomState) {
  const entries = await Promise.all(
    Array.from({ length: ledger.value.controlCount }, (_, index) =>
      history.controlRecord(index),
    ),
  );
  return entries.flatMap((entry) =>
    entry ? [{ seq: entry.seq, record: readRecord(entry.record) }] : [],
  );
}

const keep = (
  { history, ledger }: RoomState,
  seq: number,
  { bytes }: LogRecord,
) => history.keepControlRecord(ledger.countControl(), { seq, record: bytes });

/** A restore must not be led down a fork that the backup rules out. */
function fitsAnchor(state: RoomState, next: Governance): boolean {
  const anchor = state.backupEntry()?.anchor;
  if (!anchor || next.number < anchor.number) return true;
  return next.number === anchor.number
    ? next.hash === anchor.hash
    : holdsLink(next.succession, anchor.adminLink);
}

function wipeDevice(state: RoomState, seq: number): void {
  const { summary, ledger, markers, draft, outbox } = state;
  const { secrets, governance } = ledger.value;
  const { replyTo } = draft.value;
  summary.startNewHistory(state.ports.crypto, seq);
  state.history = openHistory(state, summary);
  state.history.hasErased = true;
  ledger.reset({ secrets });
  markers.clear();
  if (replyTo && isInLog(replyTo)) draft.setReplyTo(null);
  // A device that is new to the room has sent nothing before the wipe.
  if (governance) outbox.adjustToWipe();
}

/** My own join holds the invite's secret, which opens epochs already passed. */
async function refoldWithSecret(state: RoomState, join: Signed<"join">) {
  const { ledger, me } = state;
  const { crypto } = state.ports;
  const secret = openJoinSecret(crypto, join.fields, me);
  const { secrets, controlCount } = ledger.value;
  if (!secret || secrets.some((known) => equalBytes(known, secret))) return;
  const records = await keptRecords(state);
  ledger.reset({ secrets: [...secrets, secret], controlCount });
  for (const { seq, record } of records)
    if (record.type === "envelope") await foldSetting(state, seq, record);
    else {
      const next = advance(crypto, ledger.value.governance, record);
      await foldControl(state, seq, record, next);
    }
}

/** Throws a `Refusal` for a record that does not hold. */
export async function takeControl(
  state: RoomState,
  seq: number,
  record: ControlRecord,
): Promise<void> {
  const { ledger } = state;
  const { crypto } = state.ports;
  if (record.type === "epoch") {
    const { number } = record.fields;
    if (ledger.epoch(number)?.hash === recordHash(crypto, record))
      return ledger.markRelogged(number, seq);
  }
  await checkControl(crypto, record);
  const next = advance(crypto, ledger.value.governance, record);
  if (next === ledger.value.governance) return;
  if (!fitsAnchor(state, next)) throw new Refusal("stale-epoch");
  if (record.type === "epoch" && record.fields.wipe) wipeDevice(state, seq);
  await keep(state, seq, record);
  await foldControl(state, seq, record, next);
  if (
    record.type === "join" &&
    equalBytes(record.fields.signingKey, state.me.signingKey)
  )
    await refoldWithSecret(state, record);
}

/** Throws a `Refusal` for a setting that does not hold. */
export async function takeSetting(
  state: RoomState,
  seq: number,
  record: Signed<"envelope">,
): Promise<void> {
  const { ledger, history, ports } = state;
  const senderKey = ledger.senderInForce(record.fields, seq);
  if (!senderKey || record.fields.epoch !== ledger.value.governance?.number)
    throw new Refusal("stale-epoch");
  await checkEnvelope(ports.crypto, record, senderKey);
  if (!(await history.seen.add(record.fields.id))) return;
  await keep(state, seq, record);
  await foldSetting(state, seq, record);
  takeOwn(state, seq, record.fields);
}
