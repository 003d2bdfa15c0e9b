import {
  admittingInvite,
  advance,
  hash,
  isRefusal,
  isWipe,
  memberIdOf,
  readRecord,
  recordHash,
  Refusal,
  toHex,
  withAnnex,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import {
  replaceWraps,
  requireAccounted,
  requireContinuable,
  unpackAnnex,
} from "./admitEpoch";
import type { Admission, Batch, Offer, Return } from "./batch";
import type { RoomState } from "./roomStates";
import type {
  ControlRecord,
  Governance,
  LiveInvite,
  Signed,
} from "@alcove/protocol";

/** Enough for the longest settings and succession. */
const LARGEST_FREE_EPOCH = 128 * 1024;

const endedName = (roomId: string) => toHex(hash(crypto, "ended", roomId));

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

/** Throws a `Refusal` unless the record can begin a room here. */
async function requireFounding(
  batch: Batch,
  record: ControlRecord,
  { roomId, returned, mayFound }: Offer,
): Promise<void> {
  if (await batch.tables.rooms.hasEnded(endedName(roomId)))
    throw new Refusal("unknown-room");
  const isStart =
    record.type === "epoch" &&
    (record.fields.number === 1 || (returned && isWipe(record.fields)));
  if (!isStart) throw new Refusal(returned ? "behind" : "unknown-room");
  await mayFound?.();
}

/** The answer if a wipe, rather than a restore, is why the log lacks the record. */
async function answerIfWiped(
  batch: Batch,
  { roomId, wipe, members, succession }: Governance,
  record: ControlRecord,
  { was, giverId = "" }: Return,
): Promise<Admission | undefined> {
  if (!wipe) return;
  const isLost = batch.isLost(roomId, was);
  if (record.type !== "epoch")
    return members[giverId] && !isLost && was <= wipe.through
      ? { seq: was }
      : undefined;
  const { number, succession: chain } = record.fields;
  if (number > wipe.number || chain.length > succession.length) return;
  // An answer that hung on `was` would let an outsider search for the head.
  if (!members[giverId]) return { seq: 0 };
  // Only a restart between that epoch and the wipe can have lost it.
  const wipedAt = await batch.tables.records.epochAfter(roomId, wipe.through);
  const mayBeFork = isLost && number > 1 && was < (wipedAt ?? Infinity);
  return mayBeFork ? undefined : { seq: was };
}

/** A lost leave puts out later joiners, so another who was there then must bring it. */
async function requireWitness(
  batch: Batch,
  { roomId, members, joins }: Governance,
  leaverId: string,
  { was, giverId = "" }: Return,
): Promise<void> {
  const { horizons, records } = batch.tables;
  if (!members[giverId] || giverId === leaverId || !batch.isLost(roomId, was))
    throw new Refusal("not-member");
  const places = [(await records.epochAfter(roomId, 0)) ?? 0];
  for (const id of [leaverId, giverId])
    places.push((await horizons.find(roomId, id)).firstPlace);
  if (was <= Math.max(...places, joins[leaverId]?.place ?? 0))
    throw new Refusal("not-member");
}

function requireAncestors(
  batch: Batch,
  { roomId, wipe }: Governance,
  { fields }: Signed<"epoch">,
): void {
  const isFollowed =
    batch.find(roomId, fields.previous ?? "") ||
    isWipe(fields) ||
    fields.number <= (wipe?.number ?? 0);
  if (!isFollowed) throw new Refusal("behind");
}

/** The room after the record, or null if it changes nothing. Throws a `Refusal`. */
async function decide(
  batch: Batch,
  state: RoomState,
  record: ControlRecord,
  { returned, bearerId }: Offer,
  seq: number,
): Promise<Governance | null> {
  const before = state.governance;
  if (record.type === "epoch")
    if (returned) requireAncestors(batch, before, record);
    else await requireAccounted(batch, state, record, bearerId);
  const after = advance(crypto, before, record, { seq, was: returned?.was });
  if (after === before) {
    if (record.type !== "leave") return null;
    // An ack would tell a member that they are out, and a stranger the head.
    const isIn = before.members[memberIdOf(crypto, record.fields.signingKey)];
    throw new Refusal(isIn ? "stale-epoch" : "not-member");
  }
  if (
    record.type === "join" &&
    !admittingInvite(before, record.fields.inviteKey)
  )
    throw new Refusal("invite-ended");
  if (record.type === "leave" && returned) {
    const leaverId = memberIdOf(crypto, record.fields.signingKey);
    await requireWitness(batch, before, leaverId, returned);
  }
  const isFork = record.type === "epoch" && after.hash === before.hash;
  if (isFork && !before.members[returned?.giverId ?? ""])
    throw new Refusal("behind");
  const isAdmins =
    (record.type === "epoch" && !returned) ||
    Object.keys(after.members).length === 0;
  if (!isAdmins && batch.rules.isHeld(before.hash)) throw new Refusal("busy");
  return after;
}

const idsIn = ({ members, invites }: Governance) =>
  new Set([...Object.keys(members), ...invites.map(({ id }) => id)]);

/** A full room stops nothing that only puts someone or something out. It all had to be let in once. */
function onlyPutsOut(before: Governance, after: Governance): boolean {
  const [old, now] = [idsIn(before), idsIn(after)];
  return (
    now.isSubsetOf(old) &&
    (now.size < old.size || (before.rotationDue && !after.rotationDue))
  );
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
  if (!state)
    await requireFounding(batch, record, offer).catch((error: unknown) => {
      const mayPass = returned && isRefusal(error, "token-needed");
      throw mayPass ? new Refusal("behind") : error;
    });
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
