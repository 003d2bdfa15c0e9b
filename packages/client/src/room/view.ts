import {
  areInvitesEnded,
  deriveInviteSecret,
  isSetting,
  pinOf,
} from "@alcove/protocol";
import { partnerOf, shownSettings, titleOf } from "./ingest/settings";
import { obstacleTo } from "./send/adminRequests";
import { sealingKey } from "./send/seal";
import { memberIn } from "./store/adminLog";
import { isUpToDate } from "./store/anchor";
import type { ErrorCode } from "../errors";
import type { AdminRequest } from "./store/adminLog";
import type { RoomState } from "./store/state";
import type {
  Bytes,
  Details,
  InviteSecret,
  RoomKind,
  SettingBody,
} from "@alcove/protocol";

export interface MemberInfo {
  id: string;
  name: string;
  joinedAt: number;
  isMe: boolean;
  isAdmin: boolean;
}

/** What the header, the invite sheet and the room's settings show. */
export interface RoomInfo extends Omit<Details, "nicknames"> {
  kind: RoomKind;
  title: string;
  myNickname: string;
  isAdmin: boolean;
  members: MemberInfo[];
  /** Known to the admin only, who derives the secret. */
  invite: { secret: InviteSecret; pin: Bytes; createdAt: number } | null;
  /** A one-to-one that has had its other person. */
  isPaired: boolean;
  isKeyChangePending: boolean;
}

/** What this identity may do in the room now. */
export interface Permissions {
  /** Write, react, reply, retry, and delete its own messages. */
  send: boolean;
  call: boolean;
  changeSettings: boolean;
  rename: boolean;
  invite: boolean;
  /** Remove members, and hand the room over. */
  manageMembers: boolean;
  wipe: boolean;
  /** False for an admin who must hand the room over first. */
  leave: boolean;
}

/** A change to the room that was asked for here, and that the log does not show. */
export type PendingChange = { id: string; canRetry: boolean } & (
  | {
      type: SettingBody["type"];
      state: "queued" | "failed";
      failure: ErrorCode | null;
    }
  | {
      type: AdminRequest["type"];
      state: "unconfirmed" | "missed";
      /** Whom it would remove, or hand the room over to. */
      member: Pick<MemberInfo, "id" | "name"> | null;
    }
);

export interface RoomView {
  /** Null until the room's first epoch has come from its server. */
  info: RoomInfo | null;
  can: Permissions;
  pending: PendingChange[];
  /** Why nothing is sent: the admin has yet to change the key, or the log lacks the backup's last epoch. */
  holdup: "key-change" | "lost-epoch" | null;
}

export function holdupOf(
  state: RoomState,
  isLive: boolean,
): RoomView["holdup"] {
  const { summary, ledger } = state;
  const { refusal } = summary.value;
  const isWaiting = refusal ? refusal === "behind" : isLive;
  if (!isWaiting || !ledger.value.governance || sealingKey(state)) return null;
  if (!isUpToDate(state)) return "lost-epoch";
  return refusal ? null : "key-change";
}

export function describeRoom(state: RoomState): RoomInfo | null {
  const { ledger, me, ports, master, id: roomId } = state;
  const { governance } = ledger.value;
  if (!governance) return null;
  const { kind, adminId, members, invites } = governance;
  const { nickname, ...shared } = shownSettings(state);
  const isEnded = areInvitesEnded(governance);
  const invite = adminId === me.id && !isEnded && invites.at(-1);
  const link = governance.succession.at(-1);
  return {
    ...shared,
    kind,
    title: titleOf(state),
    myNickname: nickname,
    isAdmin: adminId === me.id,
    members: Object.values(members).map(({ id, joinedAt }) => ({
      id,
      name: ledger.names[id] ?? "",
      joinedAt,
      isMe: id === me.id,
      isAdmin: id === adminId,
    })),
    invite:
      invite && link
        ? {
            createdAt: invite.createdAt,
            secret: deriveInviteSecret(ports.crypto, master, roomId, invite.id),
            pin: pinOf(link),
          }
        : null,
    isPaired: Boolean(partnerOf(state)),
    isKeyChangePending: isEnded,
  };
}

export function permissionsOf(
  info: RoomInfo | null,
  { isReadOnly, isOffline }: { isReadOnly: boolean; isOffline: boolean },
): Permissions {
  const isAdmin = !isReadOnly && !!info?.isAdmin;
  return {
    send: !isReadOnly,
    call: !isReadOnly,
    changeSettings: !isReadOnly && !!info,
    rename: isAdmin,
    invite: isAdmin && !info?.isPaired,
    manageMembers: isAdmin,
    wipe: isAdmin,
    // With its server gone, the room could never be handed over.
    leave: !isAdmin || isOffline || info?.members.length === 1,
  };
}

/** A request that `isAwaited` still has its caller to answer. */
export function pendingChanges(
  state: RoomState,
  isAwaited: (id: string) => boolean,
): PendingChange[] {
  const { unconfirmed, missed } = state.adminLog.value;
  const isWritable = !state.summary.value.refusal;
  function describe(request: AdminRequest, stage: "unconfirmed" | "missed") {
    const id = memberIn(request);
    return {
      id: request.id,
      type: request.type,
      state: stage,
      member: id ? { id, name: state.ledger.names[id] ?? "" } : null,
      canRetry: stage === "missed" && isWritable && !obstacleTo(state, request),
    };
  }
  return [
    // A room that is read-only has no way to find out.
    ...unconfirmed
      .filter(({ request }) => isWritable && !isAwaited(request.id))
      .map(({ request }) => describe(request, "unconfirmed")),
    ...missed.map((request) => describe(request, "missed")),
    ...state.outbox.value.flatMap(({ id, body, failure }): PendingChange[] =>
      isSetting(body)
        ? [
            {
              id,
              type: body.type,
              state: failure ? "failed" : "queued",
              failure,
              canRetry: !!failure && isWritable,
            },
          ]
        : [],
    ),
  ];
}
