import { areInvitesEnded, RECORD_VERSIONS } from "@alcove/protocol";
import { ClientError } from "../../errors";
import { partnerOf } from "../ingest/settings";
import type { AdminRequest } from "../store/adminLog";
import type { RoomState } from "../store/state";
import type { Governance } from "@alcove/protocol";

/** What the admin asks for. A request also holds what was so at that moment. */
export type AdminAction =
  | { type: "invite" | "revoke" | "wipe" }
  | { type: "remove" | "hand-over"; memberId: string };

export function requireAdmin({ ledger, me }: RoomState): Governance {
  const { governance } = ledger.value;
  if (governance?.adminId !== me.id) throw new ClientError("not-admin");
  return governance;
}

/** An older release would drop from the next epoch what it doesn't understand. */
export const maySign = ({ nextVersion }: Governance) =>
  nextVersion <= RECORD_VERSIONS.epoch;

export function requestFor(
  state: RoomState,
  id: string,
  action: AdminAction,
): AdminRequest {
  const { invites, members, number, adminId, wipe } = requireAdmin(state);
  switch (action.type) {
    case "invite":
      if (partnerOf(state)) throw new ClientError("already-paired");
      return { id, type: "invite" };
    case "revoke":
      return { id, type: "revoke", inviteIds: invites.map((it) => it.id) };
    case "wipe":
      // The last wipe may be of a line that a hand-over has outranked.
      return {
        id,
        type: "wipe",
        afterEpoch: Math.max(number, wipe?.number ?? 0),
      };
    default: {
      const { type, memberId } = action;
      const stay = memberId !== adminId && members[memberId]?.stay;
      if (!stay) throw new ClientError("member-gone");
      return type === "remove"
        ? { id, type, memberId, stay }
        : { id, type, memberId };
    }
  }
}

/** Whether the log shows what was asked for, by whichever device or member. */
export function isMet(
  { ledger, me }: RoomState,
  request: AdminRequest,
): boolean {
  const { governance, debts } = ledger.value;
  if (!governance) return false;
  const { invites, members, adminId } = governance;
  switch (request.type) {
    case "invite":
      return (
        adminId === me.id && invites.length > 0 && !areInvitesEnded(governance)
      );
    case "revoke":
      return !invites.some(({ id }) => request.inviteIds.includes(id));
    case "remove":
      // The next epoch would take back someone whom a restore has dropped.
      return [members, debts.strays].every(
        (listed) => listed[request.memberId]?.stay !== request.stay,
      );
    case "hand-over":
      return adminId === request.memberId;
    case "wipe":
      return (governance.wipe?.number ?? 0) > request.afterEpoch;
  }
}

/** Why a request that is not met can no longer be. */
export function obstacleTo(
  state: RoomState,
  request: AdminRequest,
): Error | null {
  const { governance } = state.ledger.value;
  if (governance?.adminId !== state.me.id) return new ClientError("not-admin");
  if (!maySign(governance)) return new ClientError("room-too-new");
  if (request.type === "invite" && partnerOf(state))
    return new ClientError("already-paired");
  if (request.type !== "hand-over") return null;
  const heir = governance.members[request.memberId];
  const isIn = heir && !state.ledger.bars(heir);
  return isIn ? null : new ClientError("member-gone");
}
