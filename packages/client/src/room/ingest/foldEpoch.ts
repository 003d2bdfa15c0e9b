import {
  areInvitesEnded,
  attachedRoster,
  isChildOf,
  isKeyOf,
  isWipe,
  openDetails,
  openNicknames,
  placeIn,
  recordHash,
  seenBy,
  unwrapAsInvitee,
  unwrapAsMember,
} from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { shortened } from "../store/model";
import { noteActivity } from "../store/state";
import { addLine } from "./lines";
import type { RoomEvent } from "../store/model";
import type { RoomState } from "../store/state";
import type { Moment } from "./lines";
import type {
  Details,
  Governance,
  Logged,
  Member,
  RoomKey,
  SettingBody,
  Signed,
} from "@alcove/protocol";

export const SHARED_SETTINGS = ["name", "retention", "ice"] as const;

/** An epoch that is being folded, and the room around it. */
interface Turn {
  record: Signed<"epoch">;
  moment: Moment;
  before: Governance | null;
  after: Governance;
  /** This device has seen all that led to it, so what differs is its own doing. */
  isDirect: boolean;
}

async function findKey(state: RoomState, record: Signed<"epoch">) {
  const { crypto } = state.ports;
  const { fields } = record;
  let key = await unwrapAsMember(crypto, record, state.me);
  for (const secret of state.ledger.value.secrets)
    key ??= unwrapAsInvitee(crypto, fields, secret);
  const saved = state.backupEntry()?.anchor?.key;
  return key ?? (saved && isKeyOf(crypto, fields, saved) ? saved : null);
}

/** Notes the epoch, and returns its key if this identity can open it. */
export async function learnEpoch(
  state: RoomState,
  record: Signed<"epoch">,
  at: Logged & { isKeyOnly?: boolean },
  until: number | null = null,
): Promise<RoomKey | null> {
  const { number, madeAt, after, merges } = record.fields;
  const hash = recordHash(state.ports.crypto, record);
  const key = state.ledger.keyOf(hash)?.key ?? (await findKey(state, record));
  state.ledger.addEpoch({
    ...{ number, hash, key, madeAt, after, merges, until },
    isKeyOnly: at.isKeyOnly,
    hasFalseWrap: !key && !!record.annex?.wrap,
    ...{ seq: at.seq, place: placeIn(at), isWipe: isWipe(record.fields) },
  });
  return key;
}

/** Why an epoch's roster lacks a member of the room, going by what its author knew. */
function whyAbsent(
  { ledger }: RoomState,
  { record: { fields }, moment }: Turn,
  member: Member,
): "removed" | "gone" | "link-ended" | "unknown" {
  const seen = seenBy(fields, moment);
  const { from = 0, readsFrom = 0, inviteId } = ledger.stayOf(member) ?? {};
  if (fields.removed.includes(member.id))
    if (moment.was === undefined || member.joinedAt <= fields.madeAt)
      return "removed";
  // The place of an epoch of version 1 is only its giver's claim.
  const wasKnown =
    fields.after === null ? member.joinedAt <= fields.madeAt : from <= seen;
  if (moment.was === undefined || wasKnown) return "gone";
  const isLive = fields.invites.some(({ id }) => id === inviteId);
  const hadEnded =
    inviteId && fields.after !== null && readsFrom <= seen && !isLive;
  return hadEnded ? "link-ended" : "unknown";
}

const lacking = (members: Governance["members"], others: Member[]) =>
  others.filter(({ id, stay }) => members[id]?.stay !== stay);

/** An epoch that is not in force. The admin's next one keeps what it decided. */
function foldFork(state: RoomState, turn: Turn, hash: string): void {
  const { ledger, ports } = state;
  const { record, after } = turn;
  const { number, previous, wipe } = record.fields;
  if (ledger.isMerged(hash)) return ledger.liftBars(({ by }) => by === hash);
  const roster = attachedRoster(ports.crypto, record) ?? [];
  const listed = Object.fromEntries(roster.map((it) => [it.id, it]));
  for (const member of lacking(listed, Object.values(after.members)))
    if (whyAbsent(state, turn, member) !== "unknown")
      ledger.bar({ stay: member.stay, by: hash });
  ledger.dropStrays(({ listedBy }) => listedBy === previous);
  const seen = seenBy(record.fields, turn.moment);
  // Of an earlier time, this device cannot tell who has been put out since.
  if (number > ledger.value.rankedFrom && number > (after.wipe?.number ?? 0))
    for (const member of roster)
      if (!after.members[member.id] && !ledger.isOver(member, seen))
        ledger.addStray({ ...member, listedBy: hash });
  if (wipe?.through) ledger.oweWipe({ ...wipe, through: wipe.through });
}

/** Returns whether the epoch's author put anyone out. */
async function foldExits(state: RoomState, turn: Turn): Promise<boolean> {
  const { before, after, moment, record, isDirect } = turn;
  const exits = lacking(after.members, Object.values(before?.members ?? {}));
  let isAuthors = false;
  for (const member of exits) {
    const memberId = member.id;
    const why = whyAbsent(state, turn, member);
    state.ledger.endStay(memberId, moment.seq, why === "unknown");
    if (why === "unknown") state.ledger.addStray(member);
    else if (why === "link-ended") await putOut(state, moment, memberId);
    else {
      isAuthors = true;
      const isRemoval = why === "removed" || (isDirect && record.version === 1);
      await addLine(state, moment, {
        type: isRemoval ? "removed" : "gone",
        memberId,
      });
    }
  }
  return isAuthors;
}

/** For someone who came by a link that had ended, while the server had lost that. */
export const putOut = (state: RoomState, moment: Moment, memberId: string) =>
  addLine(
    state,
    { ...moment, was: undefined },
    { type: "removed", memberId, isByEndedLink: true },
  );

async function foldArrivals(state: RoomState, turn: Turn): Promise<void> {
  const { ledger } = state;
  const { before, after, moment, record, isDirect } = turn;
  const added = record.fields.added.map(({ id }) => id);
  // Epochs that came only for their keys had no members whom this one lacks.
  const from = ledger.value.epochs.reduce(
    (first, { isKeyOnly, place, until }) =>
      isKeyOnly && until === moment.seq ? Math.min(first, place) : first,
    placeIn(moment),
  );
  const arrivals = lacking(before?.members ?? {}, Object.values(after.members));
  for (const member of arrivals) {
    const { id: memberId } = member;
    const isBarred = after.forks.length > 0 && ledger.hasEnded(member);
    ledger.beginStay(member, { from, readsFrom: from });
    if (before && isBarred) ledger.bar({ stay: member.stay, by: before.hash });
    else if (before)
      await addLine(state, moment, {
        type: isDirect || added.includes(memberId) ? "added" : "arrived",
        memberId,
      });
  }
}

/** An epoch can change a setting, in the open. It cannot rename anyone. */
async function foldDetails(
  state: RoomState,
  { record, moment, before, after, isDirect }: Turn,
  details: Details,
  isFirstKey: boolean,
): Promise<void> {
  const { ledger } = state;
  const { number } = record.fields;
  const seen = seenBy(record.fields, moment);
  const isQuiet = isFirstKey || !before;
  const tell = (event: RoomEvent) =>
    addLine(state, moment, isDirect ? event : { ...event, isSummary: true });
  for (const type of SHARED_SETTINGS) {
    const { settings, ranks } = ledger.value;
    const body = { type, value: details[type] } as SettingBody;
    const isKnown = (ranks[type]?.[2] ?? 0) <= seen;
    if (!isKnown || deepEqual(settings[type], body.value)) continue;
    if (isQuiet) ledger.applySetting(moment.by, body);
    else if (
      ledger.applySetting(moment.by, body, [number, seen, placeIn(moment)])
    )
      await tell(body as RoomEvent);
  }
  // Only a reader who has missed records has to take the admin's word.
  const hasMissed = !!before && !isDirect && moment.was === undefined;
  for (const [memberId, value] of Object.entries(details.nicknames)) {
    const known = ledger.value.people[memberId]?.nickname;
    // The admin leaves blank a nickname that came under a key of another line.
    if (memberId === state.me.id) ledger.setUnnamed(!value);
    const isNews = value && value !== known && (!known || hasMissed);
    if (!after.members[memberId] || !isNews) continue;
    ledger.setNickname(memberId, value);
    if (known) await tell({ type: "nickname", value, before: known, memberId });
  }
}

/** Applies a verified epoch, given the governance that it leads to. */
export async function foldEpoch(
  state: RoomState,
  record: Signed<"epoch">,
  at: Logged,
  after: Governance,
  hasMissed = false,
): Promise<void> {
  const { ledger } = state;
  const { crypto } = state.ports;
  const { fields } = record;
  const before = ledger.value.governance;
  const hash = recordHash(crypto, record);
  const by = (before ?? after).adminId;
  const of = shortened(hash);
  const moment = { seq: at.seq, was: at.was, by, time: fields.madeAt, of };
  const isDirect =
    !!before?.members[state.me.id] &&
    !hasMissed &&
    at.was === undefined &&
    isChildOf(fields, before);
  const turn = { record, moment, before, after, isDirect };
  const isFirstKey =
    !before?.members[state.me.id] &&
    ledger.value.epochs.every(({ key, seq }) => !key || seq === null);
  const isFork = after.hash !== hash;
  const key = await learnEpoch(state, record, at, isFork ? at.seq : null);
  const details = key && openDetails(crypto, fields, key);
  const nicknames = {
    ...details?.nicknames,
    ...(key && openNicknames(crypto, record, key)),
  };
  const parents = [fields.previous ?? "", ...fields.merges];
  if (isFork) {
    ledger.passBarsOn(parents, hash);
    ledger.setGovernance(after);
    return foldFork(state, turn, hash);
  }

  const hadInvites = !!before?.invites.length;
  ledger.beginEpoch(after, at);
  if (at.was === undefined && after.forks.length === 0)
    ledger.settleDebts(after.adminId === state.me.id);
  // The epoch that merged a fork may be among those that this device never gets.
  // It would have ended every link.
  const isPastForks =
    before &&
    at.was === undefined &&
    fields.previous !== before.hash &&
    !after.invites.some(({ id }) => before.invites.some((it) => it.id === id));
  const isOlder = (fork: string) =>
    (ledger.epoch(fork)?.number ?? 0) < fields.number;
  const over = [hash, ...(isPastForks ? before.forks.filter(isOlder) : [])];
  ledger.liftBars(
    ({ stay, by }) => parents.includes(by) || (!stay && over.includes(by)),
  );
  if (key) noteActivity(state, fields.madeAt);
  const hasExits = await foldExits(state, turn);
  await foldArrivals(state, turn);
  if (details)
    await foldDetails(state, turn, { ...details, nicknames }, isFirstKey);
  if (!before) return;
  const isHandover = after.adminId !== before.adminId;
  if (isHandover)
    await addLine(state, moment, {
      type: "handed-over",
      memberId: after.adminId,
    });
  const isForced = areInvitesEnded(before) || isHandover || hasExits;
  if (hadInvites && after.invites.length === 0 && isForced)
    await addLine(state, moment, { type: "invites-ended" });
}
