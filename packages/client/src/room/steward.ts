import {
  LIMITS,
  nameAdmin,
  planInvite,
  readRecord,
  writeEpoch,
} from "@alcove/protocol";
import { sealingKey } from "./outbox";
import type { RoomState } from "./state";
import type { Governance, Signed } from "@alcove/protocol";

/** Something that the admin wants, put so that the log can tell if it is so. */
export type Aim = { id: string } & (
  | { type: "invite" }
  | { type: "revoke"; inviteIds: string[] }
  | { type: "remove"; memberId: string; stay: string }
  | { type: "hand-over"; memberId: string }
  | { type: "wipe"; afterEpoch: number }
);

function isUnmet(room: RoomState, now: Governance, aim: Aim): boolean {
  switch (aim.type) {
    case "invite":
      return (
        now.invites.length === 0 &&
        (now.kind === "group" || Object.keys(now.members).length === 1)
      );
    case "revoke":
      return now.invites.some(({ id }) => aim.inviteIds.includes(id));
    case "remove":
      return now.members[aim.memberId]?.stay === aim.stay;
    case "hand-over":
      return aim.memberId in now.members;
    case "wipe":
      return (room.ledger.value.epochs[0]?.number ?? 0) <= aim.afterEpoch;
  }
}

async function signEpoch(room: RoomState, now: Governance, aim?: Aim) {
  const { crypto } = room.ports;
  const { people, settings } = room.ledger.value;
  const { roomId, kind, foundingKey } = now;
  const number = now.number + 1;
  const madeAt = room.serverNow();
  const removedId = aim?.type === "remove" ? aim.memberId : null;
  const roster = Object.values(now.members).filter(
    ({ id }) => id !== removedId,
  );
  const heir =
    aim?.type === "hand-over" ? now.members[aim.memberId] : undefined;

  // Whoever is out may know a link, and only its maker can wrap for it.
  const endsAll = now.rotationDue || removedId || heir;
  const revoked = aim?.type === "revoke" ? aim.inviteIds : [];
  const invites = (endsAll ? [] : now.invites)
    .filter(({ id }) => !revoked.includes(id))
    .map(({ id, createdAt }) =>
      planInvite(crypto, room.master, roomId, createdAt, id),
    );
  if (aim?.type === "invite")
    invites.push(planInvite(crypto, room.master, roomId, madeAt));

  const nicknames = Object.fromEntries(
    roster.map(({ id }) => [id, people[id]?.nickname ?? ""]),
  );
  return writeEpoch(
    crypto,
    {
      roomId,
      number,
      previous: now.hash,
      foundingKey,
      succession: heir
        ? nameAdmin(
            roomId,
            now.succession,
            room.me,
            heir.signingKey,
            number + 1,
          )
        : now.succession,
      kind,
      roster,
      invites,
      accounts: now.unsettled,
      details: { ...settings, nicknames },
      wipe: aim?.type === "wipe",
      madeAt,
    },
    room.me,
  );
}

export const needsRotation = ({ rotationDue, unsettled }: Governance) =>
  rotationDue || unsettled.length > LIMITS.unsettledRecords / 2;

/** The epoch that the admin's device should send now, if any. */
export async function nextEpoch(
  room: RoomState,
): Promise<Signed<"epoch"> | null> {
  const now = room.ledger.value.governance;
  if (!now) return null;
  const isAdmin = now.adminId === room.me.id;
  const { aims, signed } = room.agenda.value;
  const unmet = aims.filter((aim) => isAdmin && isUnmet(room, now, aim));
  if (unmet.length < aims.length) room.agenda.edit().aims = unmet;

  const earlier = signed && readRecord(signed);
  if (earlier?.type === "epoch" && earlier.fields.previous === now.hash)
    return earlier;
  if (signed) room.agenda.edit().signed = null;
  if (!isAdmin || !sealingKey(room) || !(unmet[0] || needsRotation(now)))
    return null;
  const record = await signEpoch(room, now, unmet[0]);
  room.agenda.edit().signed = record.bytes;
  return record;
}
