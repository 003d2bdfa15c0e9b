import {
  advance,
  afterSetting,
  checkControl,
  checkEnvelope,
  continues,
  equalBytes,
  inRosterOrder,
  isChildOf,
  isWipe,
  openJoinSecret,
  packRoster,
  placeIn,
  readRecord,
  recordHash,
  Refusal,
  replay,
  seenBy,
  withAnnex,
} from "@alcove/protocol";
import { foldRecord } from "./fold";
import { foldEpoch, learnEpoch } from "./foldEpoch";
import { takeOwn } from "./own";
import { applyWipe } from "./wipe";
import type { RoomState } from "../store/state";
import type { Governance, LogEntry, LogRecord, Signed } from "@alcove/protocol";

export type ControlEntry = Omit<LogEntry, "record"> & {
  record: LogRecord;
  /** The last `seq` that the device had before it. */
  reached?: number;
};

/** The records that this device has verified, in order. */
export async function keptRecords({
  ledger,
  history,
}: RoomState): Promise<ControlEntry[]> {
  const entries = await Promise.all(
    Array.from({ length: ledger.value.controlCount }, (_, index) =>
      history.controlRecord(index),
    ),
  );
  return entries.flatMap((entry) =>
    entry ? [{ ...entry, record: readRecord(entry.record) }] : [],
  );
}

/** Folds the first of the kept records again, and lets go of the others. */
export async function refold(state: RoomState, entries: ControlEntry[]) {
  const { ledger, ports } = state;
  ledger.rewind(entries.length);
  await state.slices.each(entries, async (entry) => {
    const { record } = entry;
    const before = ledger.value.governance;
    if (entry.isKeyOnly && record.type === "epoch")
      return void (await learnEpoch(state, record, entry));
    const after = replay(ports.crypto, before, record, entry);
    if (after && after !== before)
      await foldRecord(state, record, entry, after);
  });
}

function keep({ history, ledger }: RoomState, entry: ControlEntry) {
  const { seq, was, isKeyOnly, record } = entry;
  const kept = { seq, was, isKeyOnly, record: record.bytes };
  return history.keepControlRecord(ledger.countControl(), kept);
}

/** An epoch that skips others may be of a line that never heard of a removal. */
const revivesAnyone = ({ ledger }: RoomState, { members }: Governance) =>
  Object.values(members).some((member) => ledger.hasEnded(member));

/** My own join holds the invite's secret, which opens epochs already passed. */
async function learnSecret(state: RoomState, join: Signed<"join">) {
  const { ledger, me, ports } = state;
  const secret = openJoinSecret(ports.crypto, join.fields, me);
  if (!secret || ledger.value.secrets.some((it) => equalBytes(it, secret)))
    return;
  ledger.addSecret(secret);
  await refold(state, await keptRecords(state));
}

async function takeEpoch(
  state: RoomState,
  entry: ControlEntry,
  record: Signed<"epoch">,
): Promise<void> {
  const { ledger } = state;
  const { crypto } = state.ports;
  const before = ledger.value.governance;
  if (ledger.isFolded(recordHash(crypto, record))) return;
  await checkControl(crypto, record);
  if (entry.isKeyOnly) {
    if (before && !continues(record.fields, before))
      throw new Refusal("bad-signature");
    await keep(state, entry);
    return void (await learnEpoch(state, record, entry));
  }
  const after = advance(crypto, before, record, entry);
  const skips =
    before &&
    entry.was === undefined &&
    !isChildOf(record.fields, before) &&
    after.succession.length === before.succession.length;
  if (skips && revivesAnyone(state, after)) throw new Refusal("stale-epoch");
  const { through = 0 } = after.wipe ?? {};
  if (through > ledger.value.wipedThrough)
    await applyWipe(state, record.fields, entry, through);
  // The first record that is kept must stand without those before it.
  const roster = () => packRoster(inRosterOrder(Object.values(after.members)));
  const kept =
    ledger.value.controlCount > 0
      ? record
      : withAnnex(record, { ...record.annex, roster: roster() });
  await keep(state, { ...entry, record: kept });
  const { fields } = record;
  // A wipe takes with it the records that a device which was away has yet to read.
  const hasMissed =
    isWipe(fields) && (entry.reached ?? 0) < seenBy(fields, entry);
  await foldEpoch(state, record, entry, after, hasMissed);
  // Under version 1 both halves of a split wrote to the log, so it is read again.
  if (record.version === 1 && after.hash === before?.hash)
    state.summary.setBackfill(state.summary.value.cursor);
}

async function checkSetting(
  { ports }: RoomState,
  { members, number }: Governance,
  { seq, was }: ControlEntry,
  record: Signed<"envelope">,
): Promise<void> {
  const { senderMemberId, epoch, after } = record.fields;
  const sender = members[senderMemberId];
  if (!sender || (after ?? 0) >= seq || (was === undefined && epoch !== number))
    throw new Refusal("stale-epoch");
  await checkEnvelope(ports.crypto, record, sender.signingKey);
}

/** Throws a `Refusal` for a record that does not hold. */
export async function takeControl(
  state: RoomState,
  entry: ControlEntry,
): Promise<void> {
  const { record } = entry;
  if (record.type === "epoch") return takeEpoch(state, entry, record);
  const { crypto } = state.ports;
  const before = state.ledger.value.governance;
  if (!before) throw new Refusal("unknown-room");
  if (record.type === "envelope")
    await checkSetting(state, before, entry, record);
  else await checkControl(crypto, record);
  const after =
    record.type === "envelope"
      ? afterSetting(crypto, before, record)
      : advance(crypto, before, record, entry);
  if (after === before) return;
  await keep(state, { ...entry, isKeyOnly: undefined });
  await foldRecord(state, record, entry, after);
  if (record.type === "envelope") takeOwn(state, placeIn(entry), record.fields);
  else if (
    record.type === "join" &&
    equalBytes(record.fields.signingKey, state.me.signingKey)
  )
    await learnSecret(state, record);
}
