import { areStrongKeys } from "./curves";
import { equalBytes, toHex } from "./encoding";
import { checkEpoch } from "./epochs";
import { memberIdOf } from "./keys";
import { LIMITS } from "./limits";
import { isSignedBy, recordHash } from "./records";
import { Refusal } from "./refusals";
import { holdsLink } from "./succession";
import type { SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type {
  ControlRecord,
  Epoch,
  LiveInvite,
  Member,
  RoomKind,
  Signed,
  SuccessionLink,
} from "./records";

/** Who is in a room and who runs it. Server and client fold it alike. */
export interface Governance {
  roomId: string;
  number: number;
  hash: string;
  kind: RoomKind;
  foundingKey: SigningKey;
  succession: SuccessionLink[];
  adminId: string;
  members: Record<string, Member>;
  invites: LiveInvite[];
  /** Hashes of the joins, leaves and settings since the epoch. */
  unsettled: string[];
  /** Someone has left, or used a one-to-one's invite, since the epoch. */
  rotationDue: boolean;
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

function follows(governance: Governance | null, epoch: Epoch): boolean {
  if (!governance) return epoch.number === 1 || epoch.wipe;
  const adminLink = governance.succession.at(-1);
  const isNext =
    epoch.number === governance.number + 1 &&
    epoch.previous === governance.hash;
  return (
    (isNext || (epoch.wipe && epoch.number > governance.number)) &&
    epoch.kind === governance.kind &&
    adminLink !== undefined &&
    holdsLink(epoch.succession, adminLink.signature)
  );
}

export function afterEpoch(
  crypto: Primitives,
  record: Signed<"epoch">,
): Governance {
  const { roomId, number, kind, foundingKey, succession, roster, invites } =
    record.fields;
  return {
    roomId,
    number,
    hash: recordHash(crypto, record),
    kind,
    foundingKey,
    succession,
    adminId: memberIdOf(crypto, succession.at(-1)?.adminKey ?? foundingKey),
    members: Object.fromEntries(
      roster.map(({ wrap: _wrap, ...member }) => [member.id, member]),
    ),
    invites: invites.map(({ wrap: _wrap, ...invite }) => invite),
    unsettled: [],
    rotationDue: false,
  };
}

function afterJoin(
  crypto: Primitives,
  governance: Governance,
  record: Signed<"join">,
): Governance {
  const { epochHash, inviteKey, signingKey, exchangeKey, joinedAt } =
    record.fields;
  const id = memberIdOf(crypto, signingKey);
  const hash = recordHash(crypto, record);
  if (governance.members[id] || governance.unsettled.includes(hash))
    return governance;
  if (epochHash !== governance.hash) throw new Refusal("stale-epoch");
  if (!isLiveInvite(governance, inviteKey)) throw new Refusal("invite-ended");
  if (Object.keys(governance.members).length >= LIMITS.members)
    throw new Refusal("room-full");
  const stay = hash.slice(0, 32);
  const isDirect = governance.kind === "direct";
  return {
    ...withUnsettled(governance, hash),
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
): Governance {
  const id = memberIdOf(crypto, record.fields.signingKey);
  const { [id]: leaver, ...members } = governance.members;
  if (leaver?.stay !== record.fields.stay) return governance;
  if (id === governance.adminId && Object.keys(members).length > 0)
    throw new Refusal("hand-over-first");
  const hash = recordHash(crypto, record);
  return { ...withUnsettled(governance, hash), members, rotationDue: true };
}

/**
 * The room after a checked record: the same object if the record changes
 * nothing. Throws a `Refusal` if the record has no place here.
 */
export function advance(
  crypto: Primitives,
  governance: Governance | null,
  record: ControlRecord,
): Governance {
  if (governance && governance.roomId !== record.fields.roomId)
    throw new Refusal("unknown-room");
  if (record.type === "epoch") {
    if (!follows(governance, record.fields))
      throw new Refusal(governance ? "stale-epoch" : "unknown-room");
    return afterEpoch(crypto, record);
  }
  if (!governance) throw new Refusal("unknown-room");
  return record.type === "join"
    ? afterJoin(crypto, governance, record)
    : afterLeave(crypto, governance, record);
}

export const withUnsettled = (
  governance: Governance,
  hash: string,
): Governance => ({
  ...governance,
  unsettled: [...governance.unsettled, hash],
});

export const isLiveInvite = (governance: Governance, inviteKey: SigningKey) =>
  governance.invites.some((invite) => equalBytes(invite.key, inviteKey));

/** Whether the admin had seen everything that happened since the last epoch. */
export function accountsForAll(governance: Governance, epoch: Epoch): boolean {
  const accounted = new Set(epoch.accounts.map(toHex));
  return governance.unsettled.every((hash) => accounted.has(hash));
}
