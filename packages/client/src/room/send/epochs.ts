import { LIMITS, nameAdmin, planInvite, writeEpoch } from "@alcove/protocol";
import type { AdminRequest } from "../store/adminLog";
import type { RoomState } from "../store/state";
import type { Governance } from "@alcove/protocol";

/** The epoch after `now`. Without a request, it changes only the key. */
export async function signEpoch(
  state: RoomState,
  now: Governance,
  request?: AdminRequest,
) {
  const { crypto } = state.ports;
  const { people, settings } = state.ledger.value;
  const { roomId, kind, foundingKey } = now;
  const number = now.number + 1;
  const madeAt = state.serverNow();
  const removedId = request?.type === "remove" ? request.memberId : null;
  const roster = Object.values(now.members).filter(
    ({ id }) => id !== removedId,
  );
  const heir =
    request?.type === "hand-over" ? now.members[request.memberId] : undefined;

  // Whoever is out may know a link, and only its maker can wrap for it.
  const endsAll = now.rotationDue || removedId || heir;
  const revoked = request?.type === "revoke" ? request.inviteIds : [];
  const invites = (endsAll ? [] : now.invites)
    .filter(({ id }) => !revoked.includes(id))
    .map(({ id, createdAt }) =>
      planInvite(crypto, state.master, roomId, createdAt, id),
    );
  if (request?.type === "invite")
    invites.push(planInvite(crypto, state.master, roomId, madeAt));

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
            state.me,
            heir.signingKey,
            number + 1,
          )
        : now.succession,
      kind,
      roster,
      invites,
      accounts: now.unsettled,
      details: { ...settings, nicknames },
      wipe: request?.type === "wipe",
      madeAt,
    },
    state.me,
  );
}

export const needsRotation = ({ rotationDue, unsettled }: Governance) =>
  rotationDue || unsettled.length > LIMITS.unsettledRecords / 2;
