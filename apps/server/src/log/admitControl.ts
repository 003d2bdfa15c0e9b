import {
  admittingInvite,
  advance,
  isWipe,
  readRecord,
  recordHash,
  Refusal,
  withAnnex,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import { replaceWraps, requireContinuable, unpackAnnex } from "./admitEpoch";
import {
  answerIfWiped,
  decide,
  endedName,
  onlyPutsOut,
  requireFounding,
} from "./controlRules";
import type { Admission, Batch, Offer, Return } from "./batch";
import type { RoomState } from "./roomStates";
import type { ControlRecord, LiveInvite } from "@alcove/protocol";

/** Enough for the longest settings and succession. */
const LARGEST_FREE_EPOCH = 128 * 1024;

/** The place of the epoch that made an invite. */
async function birthOf(
  { tables: { records } }: Batch,
  { epochSeq, governance }: RoomState,
  { id, after }: LiveInvite,
): Promise<number> {
  const { roomId } = governance;
  if (after !== null)
    return (await records.epochAfter(roomId, after)) ?? epochSeq;
  // An epoch of version 1 does not say, so those before it are read.
  let place = epochSeq;
  for (let epochHash: string | null = governance.hash; epochHash;) {
    const entry = await records.read(roomId, epochHash);
    const record = entry && readRecord(entry.record);
    if (!entry || record?.type !== "epoch") break;
    if (!record.fields.invites.some((invite) => invite.id === id)) break;
    place = entry.was ?? entry.seq;
    epochHash = record.fields.previous;
  }
  return place;
}

/** Throws a `Refusal`, and then has changed nothing. */
export async function admitControl(
  batch: Batch,
  record: ControlRecord,
  offer: Offer,
): Promise<Admission> {
  const { roomId, returned } = offer;
  const { tables, stores } = batch;
  const state = batch.states.get(roomId);
  const before = state?.governance;
  const id = recordHash(crypto, record);
  const earlier = before && batch.find(roomId, id);
  if (earlier) {
    if (returned && record.type === "epoch")
      replaceWraps(batch, before, record, earlier.seq, returned.giverId);
    return { seq: earlier.seq };
  }
  const wiped =
    before &&
    returned &&
    (await answerIfWiped(batch, before, record, returned));
  if (wiped) return wiped;
  if (record.type === "epoch") requireContinuable(before, record);

  const seq = batch.nextSeq(roomId, returned);
  const at = { seq, was: returned?.was };
  if (!state) await requireFounding(batch, record, offer);
  const governance = state
    ? await decide(batch, state, record, offer, seq)
    : advance(crypto, null, record, at);
  if (!governance) return { seq: 0 };

  const isFresh = record.type === "epoch" && !returned;
  const isBlank = isFresh && isWipe(record.fields);
  const annex =
    record.type === "epoch"
      ? unpackAnnex(record, isFresh ? governance : null)
      : null;
  const bare = record.type === "epoch" ? withAnnex(record) : record;
  const size = bare.bytes.length + (annex?.size ?? 0);
  const isFree =
    before &&
    (isBlank ||
      (bare.bytes.length <= LARGEST_FREE_EPOCH &&
        ((isFresh && before.forks.length > 0) ||
          onlyPutsOut(before, governance))));
  if (!isFree)
    await stores.guard.storage.take(
      state?.usedBytes ?? 0,
      size,
      !!before && record.type === "epoch",
    );
  const invite =
    before &&
    record.type === "join" &&
    admittingInvite(before, record.fields.inviteKey);
  const firstPlace =
    state && invite ? await birthOf(batch, state, invite) : (at.was ?? seq);

  const { members } = governance;
  const exits = Object.keys(before?.members ?? {}).filter((it) => !members[it]);
  if (Object.keys(members).length === 0) {
    batch.clear(roomId);
    batch.write(
      tables.gaps.clear(roomId),
      tables.rooms.markEnded(endedName(roomId)),
    );
    batch.states.set(roomId, null);
    return { seq, delivery: { ...at, record, exits } };
  }
  const epochSeq = isFresh || !state ? seq : state.epochSeq;
  const through = governance.wipe?.through ?? 0;
  if (isBlank) batch.clear(roomId);
  else if (before) {
    if (through > (before.wipe?.through ?? 0))
      batch.erase(...tables.records.wipeThrough(roomId, through));
    for (const memberId of exits) {
      batch.write(tables.receipts.remove(roomId, memberId));
      // Those who are only on another line of epochs come back with the merge.
      if (!returned) batch.write(tables.horizons.remove(roomId, memberId));
    }
    for (const memberId of Object.keys(members)) {
      if (before.members[memberId]) continue;
      if (invite) batch.write(tables.horizons.remove(roomId, memberId));
      const horizon = { firstPlace, rosterSeq: epochSeq };
      batch.write(tables.horizons.insert(roomId, memberId, horizon));
    }
    if (isFresh) batch.write(...tables.annexes.prune(roomId, state.epochSeq));
  }

  // After a restore, some readers have yet to learn the nicknames.
  const isForAll = !before || !isFresh || isBlank || before.isRestored;
  if (annex) {
    const { roster, nicknames, wraps } = annex;
    const row = { seq, isForAll: Number(isForAll), roster, nicknames };
    batch.write(tables.annexes.insertRoster(roomId, row));
    for (const [memberId, wrap] of wraps)
      batch.write(tables.annexes.putWrap(roomId, seq, memberId, wrap));
  }
  const usedBytes = (isBlank ? 0 : (state?.usedBytes ?? 0)) + size;
  batch.moveTo(
    roomId,
    { governance, controlHead: seq, epochSeq, usedBytes },
    seq,
  );
  batch.insert(roomId, {
    ...{ seq, id, was: at.was ?? null, kind: record.type },
    ...{ senderId: null, expiresAt: null, bytes: bare.bytes },
  });
  const shared =
    annex && isForAll && bare.type === "epoch"
      ? withAnnex(bare, {
          roster: annex.roster,
          nicknames: annex.nicknames ?? undefined,
        })
      : bare;
  return {
    seq,
    delivery: { ...at, record: shared, exits, wraps: annex?.wraps },
  };
}

/** Moves the head past a place that a member holds, so that what follows sorts after it. */
export function admitHead(batch: Batch, roomId: string, returned: Return) {
  const state = batch.states.get(roomId);
  if (!state?.governance.members[returned.giverId ?? ""])
    throw new Refusal("not-member");
  if (returned.was <= state.head) return { seq: state.head };
  const seq = batch.nextSeq(roomId, returned);
  batch.moveTo(roomId, state, seq);
  return { seq };
}
