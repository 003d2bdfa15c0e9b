import { deriveInviteSecret, sanitizeLine } from "@alcove/protocol";
import type { Names } from "./names";
import type { RoomState } from "./state";
import type { Bytes, Details, RoomKind } from "@alcove/protocol";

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
  invite: { secret: Bytes; createdAt: number } | null;
  /** A one-to-one that has had its other person. */
  isPaired: boolean;
  isKeyChangePending: boolean;
}

export function describeRoom(room: RoomState, names: Names): RoomInfo | null {
  const { governance, people, settings } = room.ledger.value;
  if (!governance) return null;
  const { kind, adminId } = governance;
  const myId = room.me.id;
  const chosen = { ...settings, nickname: people[myId]?.nickname ?? "" };
  for (const { body, failure } of room.outbox.value)
    if ("value" in body && !failure)
      Object.assign(chosen, { [body.type]: body.value });
  const { nickname, ...shared } = chosen;
  const partnerId =
    kind === "direct" && Object.keys(people).find((id) => id !== myId);
  const invite = adminId === myId && governance.invites.at(-1);
  return {
    ...shared,
    kind,
    title: sanitizeLine(shared.name) || (partnerId && names[partnerId]) || "",
    myNickname: nickname,
    isAdmin: adminId === myId,
    members: Object.values(governance.members).map(({ id, joinedAt }) => ({
      id,
      name: names[id] ?? "",
      joinedAt,
      isMe: id === myId,
      isAdmin: id === adminId,
    })),
    invite: invite
      ? {
          createdAt: invite.createdAt,
          secret: deriveInviteSecret(
            room.ports.crypto,
            room.master,
            room.id,
            invite.id,
          ),
        }
      : null,
    isPaired: Boolean(partnerId),
    isKeyChangePending: governance.rotationDue,
  };
}
