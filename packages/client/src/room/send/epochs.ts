import {
  areInvitesEnded,
  laterWipe,
  LIMITS,
  nameAdmin,
  planInvite,
  writeEpoch,
} from "@alcove/protocol";
import { lastSeen } from "../store/summary";
import type { AdminRequest } from "../store/adminLog";
import type { RoomState } from "../store/state";
import type { Governance, Member } from "@alcove/protocol";

/**
 * A newcomer reads every join since the last epoch, at eight times the cost of a
 * place on its roster. So a few are settled once they pause, and many at once.
 */
const [FEW_JOINS, MANY_JOINS] = [32, 384];

/** Keeps the removals of every line of epochs, and the members that only another has. */
function rosterAfter(
  { ledger }: RoomState,
  { members, kind }: Governance,
  removedId: string | null,
): Member[] {
  const { strays } = ledger.value.debts;
  const isKept = (member: Member) =>
    member.id !== removedId && !ledger.bars(member);
  const kept = Object.values(members).filter(isKept);
  const places = (kind === "direct" ? 2 : LIMITS.members) - kept.length;
  const added = Object.values(strays)
    .map(({ id, signingKey, exchangeKey, joinedAt, stay }) => ({
      id,
      signingKey,
      exchangeKey,
      joinedAt,
      stay,
    }))
    .filter((member) => !members[member.id] && isKept(member));
  const roster = [...kept, ...added.slice(0, Math.max(0, places))];
  // Those who find no place must not bring on one epoch after another.
  ledger.dropStrays(({ id }) => !roster.some((member) => member.id === id));
  return roster;
}

/** The epoch after `now`. Without a request, it changes the key and settles what a restore left. */
export async function signEpoch(
  state: RoomState,
  now: Governance,
  request?: AdminRequest,
) {
  const { crypto } = state.ports;
  const { people, settings, epochs, debts, inviteBirths } = state.ledger.value;
  const { unconfirmed, refused } = state.adminLog.value;
  const { roomId, kind, foundingKey } = now;
  const anchor = state.backupEntry()?.anchor?.number ?? 0;
  const folded = epochs.filter(({ isKeyOnly }) => !isKeyOnly);
  const number = folded.reduce((a, it) => Math.max(a, it.number), anchor) + 1;
  const madeAt = state.serverNow();
  const after = lastSeen(state.summary.value);
  const members = Object.values(now.members);
  const removedId = request?.type === "remove" ? request.memberId : null;
  const roster = rosterAfter(state, now, removedId);
  const heir =
    request?.type === "hand-over" ? now.members[request.memberId] : undefined;

  // Whoever is out may know a link, and only its maker can wrap for it.
  const endsAll =
    areInvitesEnded(now) ||
    heir ||
    members.some((member) => !roster.includes(member)) ||
    (kind === "direct" && roster.length > 1);
  const revoked = request?.type === "revoke" ? request.inviteIds : [];
  const invite = (made: { createdAt: number; after: number }, id?: string) =>
    planInvite(crypto, state.master, roomId, made, id);
  const invites = (endsAll ? [] : now.invites)
    .filter(({ id }) => !revoked.includes(id))
    .map(({ id, createdAt, after }) =>
      invite({ createdAt, after: after ?? (inviteBirths[id] ?? 1) - 1 }, id),
    );
  if (request?.type === "invite")
    invites.push(invite({ createdAt: madeAt, after }));

  const givenUp = [...unconfirmed, ...refused].flatMap(
    ({ hash }) => hash || [],
  );
  // Devices may differ on where a wipe of version 1 stands, and have all applied it.
  const lastWipe =
    now.wipe && now.nextVersion === 1 ? { ...now.wipe, through: 0 } : now.wipe;
  const awaited = state.ledger.value.bars.map(({ by }) => by);
  const nicknames = Object.fromEntries(
    roster.map(({ id }) => [id, people[id]?.nickname ?? ""]),
  );
  const succession = heir
    ? nameAdmin(roomId, now.succession, state.me, heir.signingKey, number + 1)
    : now.succession;
  return writeEpoch(
    crypto,
    {
      ...{ roomId, number, foundingKey, succession, kind, after, madeAt },
      ...{ members, roster, invites },
      previous: now.hash,
      merges: [...new Set([...now.forks, ...awaited, ...givenUp])].slice(
        0,
        2 * LIMITS.forks,
      ),
      details: { ...settings, nicknames },
      wipe:
        request?.type === "wipe"
          ? { number, through: after }
          : laterWipe(lastWipe, debts.wipe),
    },
    state.me,
  );
}

/** Someone who is out may know the key. */
export const mustRotate = ({ ledger }: RoomState, governance: Governance) =>
  areInvitesEnded(governance) || ledger.isBarred;

/** The room is safe without a new epoch, and better with one. */
export const shouldRotate = ({ ledger }: RoomState, governance: Governance) =>
  governance.isRestored ||
  Object.keys(ledger.value.debts.strays).length > 0 ||
  Object.keys(governance.joins).length >= MANY_JOINS;

export const hasJoinsToSettle = ({ joins }: Governance) =>
  Object.keys(joins).length >= FEW_JOINS;

/** Any member can bring this about, so it is heeded only now and then. */
export const hasSettingsToSettle = (
  { ledger }: RoomState,
  { settings, unsettled, nextVersion }: Governance,
) =>
  ledger.value.debts.hasLateSetting ||
  // Version 1 did not count them by member.
  (nextVersion === 1 && unsettled.length >= LIMITS.settingsPerEpoch) ||
  Object.values(settings).some((count) => count >= LIMITS.settingsPerEpoch);
