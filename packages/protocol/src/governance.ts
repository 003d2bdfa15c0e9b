import { areStrongKeys } from "./curves";
import { equalBytes } from "./encoding";
import { isWipe } from "./epochFormats";
import { checkEpoch } from "./epochs";
import { memberIdOf } from "./keys";
import { LIMITS } from "./limits";
import { isSignedBy, recordHash } from "./records";
import { isRefusal, Refusal } from "./refusals";
import { attachedRoster, changedRoster } from "./roster";
import { adminKeyOf, continues } from "./succession";
import type {
  Epoch,
  LiveInvite,
  Member,
  RoomKind,
  SuccessionLink,
  Wipe,
} from "./epochFormats";
import type { SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { ControlRecord, LogRecord, Signed } from "./records";

/** Where a record stands in the log. */
export interface Logged {
  seq: number;
  /** For one that the server lost and was given back: the `seq` that it first had. */
  was?: number;
}

/** Where a record stands in the conversation. */
export const placeIn = ({ seq, was }: Logged) => was ?? seq;

/** What has happened since the admin last signed in knowledge of the whole log. */
interface Unsettled {
  /** Hashes of the joins, leaves and settings. */
  unsettled: string[];
  joins: Record<string, { inviteId: string; place: number }>;
  leaves: { stay: string; place: number }[];
  /** How many settings each member has sent. */
  settings: Record<string, number>;
  /** The ends of other lines of epochs, which the admin has yet to merge. */
  forks: string[];
  /** An epoch was given back. */
  isRestored: boolean;
  /** Someone who is out knows the key, or a one-to-one's invite was used. */
  rotationDue: boolean;
}

export const SETTLED: Unsettled = {
  unsettled: [],
  joins: {},
  leaves: [],
  settings: {},
  forks: [],
  isRestored: false,
  rotationDue: false,
};

/** Who is in a room and who runs it. Server and client fold it alike. */
export interface Governance extends Unsettled {
  roomId: string;
  number: number;
  hash: string;
  nextVersion: number;
  kind: RoomKind;
  foundingKey: SigningKey;
  succession: SuccessionLink[];
  adminId: string;
  members: Record<string, Member>;
  invites: LiveInvite[];
  wipe: Wipe | null;
}

/** Throws a `Refusal` unless the record's own signatures and keys hold. */
export async function checkControl(
  crypto: Primitives,
  record: ControlRecord,
): Promise<void> {
  if (record.type === "epoch") return checkEpoch(crypto, record);
  const signers =
    record.type === "join"
      ? [record.fields.inviteKey, record.fields.signingKey]
      : [record.fields.signingKey];
  if (!(await isSignedBy(crypto, record, ...signers)))
    throw new Refusal("bad-signature");
  if (record.type === "join" && !(await areStrongKeys(crypto, record.fields)))
    throw new Refusal("malformed");
}

const byId = (members: Member[]) =>
  Object.fromEntries(members.map((member) => [member.id, member]));

/** The last place that an epoch's author knew of. */
export const seenBy = ({ after }: Epoch, at: Logged) =>
  after ?? placeIn(at) - 1;

export const isChildOf = (epoch: Epoch, { hash, number }: Governance) =>
  epoch.number > number &&
  (epoch.previous === hash || epoch.merges.includes(hash));

/** The room as an epoch sets it, whatever came before. */
function setBy(
  crypto: Primitives,
  record: Signed<"epoch">,
  roster: Member[] | null,
  at: Logged,
): Governance {
  const { roomId, number, nextVersion, kind, foundingKey } = record.fields;
  const { succession, invites, wipe } = record.fields;
  if (!roster) throw new Refusal("unaccounted");
  const members = byId(roster);
  const adminId = memberIdOf(crypto, adminKeyOf(record.fields));
  if (
    Object.keys(members).length !== roster.length ||
    !members[adminId] ||
    // Two lines of epochs can each be full.
    roster.length > 2 * LIMITS.members ||
    (kind === "direct" && roster.length + invites.length > 2)
  )
    throw new Refusal("malformed");
  return {
    ...{ roomId, number, nextVersion, kind, foundingKey, succession },
    ...SETTLED,
    hash: recordHash(crypto, record),
    adminId,
    members,
    invites: invites.map(({ wrap: _wrap, ...invite }) => invite),
    wipe: wipe && {
      number: wipe.number,
      through: wipe.through ?? seenBy(record.fields, at),
    },
  };
}

const forksAfter = (forks: string[], { previous, merges }: Epoch) =>
  forks.filter((hash) => hash !== previous && !merges.includes(hash));

/**
 * A lost epoch comes after records that its author never saw. Leaves still
 * hold, and so do joins by a link that it keeps.
 */
function carryOver(
  before: Governance,
  next: Governance,
  epoch: Epoch,
  at: Logged,
): Governance {
  const { unsettled, joins, leaves, settings } = before;
  const seen = seenBy(epoch, at);
  const left = new Set(leaves.map(({ stay }) => stay));
  const roster = Object.values(next.members);
  const stayed = roster.filter(
    ({ id, stay }) => id === next.adminId || !left.has(stay),
  );
  const joined = Object.values(before.members).filter(({ id }) => {
    const { place = 0, inviteId } = joins[id] ?? {};
    return place > seen && next.invites.some((it) => it.id === inviteId);
  });
  const forks = forksAfter(before.forks, epoch);
  return {
    ...next,
    ...{ unsettled, joins, leaves, settings },
    members: byId([...stayed, ...joined]),
    wipe: laterWipe(next.wipe, before.wipe),
    forks: isChildOf(epoch, before) ? forks : [...forks, before.hash],
    isRestored: true,
    rotationDue:
      stayed.length < roster.length ||
      leaves.some(({ place }) => place > seen) ||
      (next.kind === "direct" && joined.length > 0),
  };
}

export const laterWipe = (a: Wipe | null, b: Wipe | null) =>
  (b?.through ?? -1) > (a?.through ?? -1) ? b : a;

function afterEpoch(
  crypto: Primitives,
  before: Governance | null,
  record: Signed<"epoch">,
  at: Logged,
): Governance {
  const epoch = record.fields;
  const isReturned = at.was !== undefined;
  if (before && (epoch.kind !== before.kind || !continues(epoch, before)))
    throw new Refusal("stale-epoch");
  if ((epoch.after ?? 0) >= placeIn(at)) throw new Refusal("malformed");
  const members = Object.values(before?.members ?? {});
  const roster =
    attachedRoster(crypto, record) ?? changedRoster(crypto, epoch, members);
  if (!before)
    return { ...setBy(crypto, record, roster, at), isRestored: isReturned };

  const mayLead = record.version >= before.nextVersion;
  const isLater = epoch.number > before.number;
  if (!isReturned) {
    // A reader who has missed epochs goes on from a roster that comes with one.
    if (!mayLead || !isLater || !(roster || isChildOf(epoch, before)))
      throw new Refusal("stale-epoch");
    // The epochs between, which a wipe may have taken, have settled the others.
    const forks = epoch.previous === before.hash ? before.forks : [];
    return {
      ...setBy(crypto, record, roster, at),
      forks: forksAfter(forks, epoch),
    };
  }
  const next = setBy(crypto, record, roster, at);
  // A hand-over outranks all that the former admin signed without knowing of it.
  if (
    epoch.succession.length > before.succession.length ||
    (mayLead && (isChildOf(epoch, before) || (isLater && isWipe(epoch))))
  )
    return carryOver(before, next, epoch, at);
  const forks = [...forksAfter(before.forks, epoch), next.hash];
  if (forks.length > LIMITS.forks) throw new Refusal("busy");
  return { ...before, forks, isRestored: true };
}

function afterJoin(
  crypto: Primitives,
  governance: Governance,
  record: Signed<"join">,
  at: Logged,
): Governance {
  const { epochHash, inviteKey, signingKey, exchangeKey, joinedAt } =
    record.fields;
  const id = memberIdOf(crypto, signingKey);
  const hash = recordHash(crypto, record);
  if (governance.members[id] || governance.unsettled.includes(hash))
    return governance;
  if (epochHash !== governance.hash && at.was === undefined)
    throw new Refusal("stale-epoch");
  // In a log of version 1, a link went on admitting until the next epoch.
  const invite =
    governance.nextVersion === 1 && at.was === undefined
      ? inviteWith(governance, inviteKey)
      : admittingInvite(governance, inviteKey);
  if (!invite) throw new Refusal("invite-ended");
  if (Object.keys(governance.members).length >= LIMITS.members)
    throw new Refusal("room-full");
  const stay = hash.slice(0, 32);
  const isDirect = governance.kind === "direct";
  return {
    ...governance,
    unsettled: [...governance.unsettled, hash],
    joins: {
      ...governance.joins,
      [id]: { inviteId: invite.id, place: placeIn(at) },
    },
    members: {
      ...governance.members,
      [id]: { id, signingKey, exchangeKey, joinedAt, stay },
    },
    invites: isDirect ? [] : governance.invites,
    rotationDue: governance.rotationDue || isDirect,
  };
}

function afterLeave(
  crypto: Primitives,
  governance: Governance,
  record: Signed<"leave">,
  at: Logged,
): Governance {
  const { signingKey, stay } = record.fields;
  const { adminId, joins, leaves, unsettled } = governance;
  const id = memberIdOf(crypto, signingKey);
  const { [id]: leaver, ...others } = governance.members;
  const place = placeIn(at);
  const hash = recordHash(crypto, record);
  if (leaver?.stay !== stay || unsettled.includes(hash)) return governance;
  if (id === adminId && Object.keys(others).length > 0)
    throw new Refusal("hand-over-first");
  // The link ended with the leave, also for those who used it while that was lost.
  const members = Object.values(others).filter((member) => {
    const join = joins[member.id];
    const invite = governance.invites.find((it) => it.id === join?.inviteId);
    const isLate = join && join.place > place && (invite?.after ?? 0) < place;
    return !isLate || member.id === adminId;
  });
  return {
    ...governance,
    unsettled: [...unsettled, hash],
    leaves: [...leaves, { stay, place }],
    members: byId(members),
    rotationDue: true,
  };
}

/**
 * The room after a checked record: the same object if the record changes
 * nothing. Throws a `Refusal` if the record has no place here.
 */
export function advance(
  crypto: Primitives,
  governance: Governance | null,
  record: ControlRecord,
  at: Logged,
): Governance {
  if (governance && governance.roomId !== record.fields.roomId)
    throw new Refusal("unknown-room");
  if (record.type === "epoch")
    return afterEpoch(crypto, governance, record, at);
  if (!governance) throw new Refusal("unknown-room");
  return record.type === "join"
    ? afterJoin(crypto, governance, record, at)
    : afterLeave(crypto, governance, record, at);
}

/** The same object if the setting is there already. */
export function afterSetting(
  crypto: Primitives,
  governance: Governance,
  record: Signed<"envelope">,
): Governance {
  const { unsettled, settings } = governance;
  const { senderMemberId: id } = record.fields;
  const hash = recordHash(crypto, record);
  if (unsettled.includes(hash)) return governance;
  return {
    ...governance,
    unsettled: [...unsettled, hash],
    settings: { ...settings, [id]: (settings[id] ?? 0) + 1 },
  };
}

/** The room after a record that was checked before, or as it was if that has no place. */
export function replay(
  crypto: Primitives,
  governance: Governance | null,
  record: LogRecord,
  at: Logged,
): Governance | null {
  if (record.type === "envelope")
    return governance && afterSetting(crypto, governance, record);
  try {
    return advance(crypto, governance, record, at);
  } catch (error) {
    if (isRefusal(error)) return governance;
    throw error;
  }
}

/** Whoever is out may know a link, so none opens the room until the next epoch. */
export const areInvitesEnded = ({ rotationDue, forks }: Governance) =>
  rotationDue || forks.length > 0;

const inviteWith = ({ invites }: Governance, inviteKey: SigningKey) =>
  invites.find((invite) => equalBytes(invite.key, inviteKey));

export const admittingInvite = (
  governance: Governance,
  inviteKey: SigningKey,
) =>
  areInvitesEnded(governance) ? undefined : inviteWith(governance, inviteKey);
