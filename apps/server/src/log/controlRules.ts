// What a server asks of a control record, beyond the rules that it shares with readers.
import {
  admittingInvite,
  advance,
  continues,
  hash,
  isRefusal,
  isWipe,
  memberIdOf,
  Refusal,
  toHex,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import { requireAccounted } from "./admitEpoch";
import type { Admission, Batch, Offer, Return } from "./batch";
import type { RoomState } from "./roomStates";
import type { ControlRecord, Governance, Signed } from "@alcove/protocol";

export const endedName = (roomId: string) =>
  toHex(hash(crypto, "ended", roomId));

/** Throws a `Refusal` unless the record can begin a room here. */
export async function requireFounding(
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
  await mayFound?.().catch((error: unknown) => {
    // The creator's device may have the token.
    const mayPass = returned && isRefusal(error, "token-needed");
    throw mayPass ? new Refusal("behind") : error;
  });
}

/** The answer if a wipe, rather than a restore, is why the log lacks the record. */
export async function answerIfWiped(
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
  const { number, succession: chain, after } = record.fields;
  if (number > wipe.number || chain.length > succession.length) return;
  // Its author had seen as much as the wipe's, so it is on another line.
  if (after !== null && after >= wipe.through) return;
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
  before: Governance,
  { fields }: Signed<"epoch">,
): void {
  const { roomId, wipe } = before;
  // One that a hand-over outranks would wait for ancestors that never come.
  if (!continues(fields, before)) throw new Refusal("stale-epoch");
  const isFollowed =
    batch.find(roomId, fields.previous ?? "") ||
    isWipe(fields) ||
    fields.number <= (wipe?.number ?? 0);
  if (!isFollowed) throw new Refusal("behind");
}

/** The room after the record, or null if it changes nothing. Throws a `Refusal`. */
export async function decide(
  batch: Batch,
  state: RoomState,
  record: ControlRecord,
  { returned, bearerId = "" }: Offer,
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
  if (isFork && !before.members[bearerId]) throw new Refusal("behind");
  const isAdmins =
    (record.type === "epoch" && !returned) ||
    Object.keys(after.members).length === 0;
  if (!isAdmins && batch.rules.isHeld(before.hash)) throw new Refusal("busy");
  return after;
}

const idsIn = ({ members, invites }: Governance) =>
  new Set([...Object.keys(members), ...invites.map(({ id }) => id)]);

/** A full room stops nothing that only puts someone or something out. It all had to be let in once. */
export function onlyPutsOut(before: Governance, after: Governance): boolean {
  const [old, now] = [idsIn(before), idsIn(after)];
  return (
    now.isSubsetOf(old) &&
    (now.size < old.size || (before.rotationDue && !after.rotationDue))
  );
}
