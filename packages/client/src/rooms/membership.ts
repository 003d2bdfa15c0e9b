import {
  adminKeyOf,
  foundRoom,
  memberIdOf,
  Refusal,
  sanitizeLine,
} from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { tokenSetting } from "../backup/preferences";
import { ClientError, throwIfCancelled } from "../errors";
import { checkedNickname, checkedRoomName } from "../room/send/actions";
import { setRefusal } from "../room/store/state";
import { openInvite } from "../room/sync/invitation";
import { describeRoom, permissionsOf } from "../room/view";
import type { PendingJoin } from "../room/store/summary";
import type { Identity } from "./identity";
import type { PendingLeaves } from "./pendingLeaves";
import type { RoomRegistry } from "./registry";
import type { Invite, RoomKind, RoomOptions } from "@alcove/protocol";

export interface InvitePreview {
  kind: RoomKind;
  name: string;
  inviter: string;
}

/** Founding, joining and leaving rooms. */
export class Membership {
  constructor(
    private readonly identity: Identity,
    private readonly rooms: RoomRegistry,
    private readonly leaves: PendingLeaves,
  ) {}

  /** Works offline: the room is saved first, and founded when it can be. */
  async create({ kind, name, nickname }: RoomOptions): Promise<string> {
    const { ports, master, servers, backup } = this.identity;
    const { server } = backup.preferences;
    const options = {
      kind,
      name: kind === "direct" ? "" : checkedRoomName(name),
      nickname: checkedNickname(nickname),
    };
    const now = servers.now(server);
    const epoch = await foundRoom(ports.crypto, master, options, now);
    const id = epoch.fields.roomId;
    const join: PendingJoin = { by: "founding", record: epoch.bytes };
    await this.rooms.enter({ id, server }, join, options);
    return id;
  }

  /** Keeps the host's token, and tries again to found the room that needed it. */
  async offerToken(roomId: string, token: string): Promise<void> {
    const { home, backup, backupSync, servers } = this.identity;
    const room = this.rooms.get(roomId);
    if (!room) throw new ClientError("closed");
    await servers.visit(room.server, async (socket) => {
      await backupSync.change(() => {
        backup.setSetting(tokenSetting(room.server), token.trim());
        return room.store.transact((state) => setRefusal(state, null), {
          alongWith: home.values,
        });
      });
      // If the link drops halfway, the room shows as entering, and is founded later.
      await room.connect(socket)?.established;
      const { refusal } = room.summary.saved;
      if (refusal) throw new Refusal(refusal);
    });
  }

  /** A link never changes the server of a room that this identity knows. */
  serverOf({ roomId, server }: Invite): string {
    return this.identity.backup.document.rooms[roomId]?.server ?? server;
  }

  /** Whether the user has to agree before the invite's server is contacted. */
  leadsToNewServer(invite: Invite): boolean {
    const { document, preferences } = this.identity.backup;
    const server = this.serverOf(invite);
    return (
      server !== preferences.server &&
      Object.values(document.rooms).every((entry) => entry.server !== server)
    );
  }

  isMember(roomId: string): boolean {
    return this.rooms.get(roomId)?.summary.saved.refusal === null;
  }

  async preview(invite: Invite): Promise<InvitePreview> {
    const { ports, servers } = this.identity;
    const { fields, details } = await servers.visit(
      this.serverOf(invite),
      (socket) => openInvite(ports.crypto, socket, invite),
    );
    const adminKey = adminKeyOf(fields);
    const inviter = details.nicknames[memberIdOf(ports.crypto, adminKey)] ?? "";
    return {
      kind: fields.kind,
      name: sanitizeLine(details.name),
      inviter: sanitizeLine(inviter),
    };
  }

  /** If the link drops halfway, the room stays in the list and joins later. */
  async join(invite: Invite, nickname: string, signal?: AbortSignal) {
    const { secret, pin } = invite;
    const name = checkedNickname(nickname);
    return this.requestJoin(
      invite,
      { by: "invite", secret, pin, nickname: name },
      signal,
    );
  }

  /** Tries this identity's member key, for a link that no longer works. */
  reclaim(invite: Invite, signal?: AbortSignal): Promise<string> {
    return this.requestJoin(invite, { by: "memory" }, signal);
  }

  /** Erases the room here at once. Its server is told when it can be. */
  leave(roomId: string): Promise<void> {
    const { backup } = this.identity;
    return this.rooms.remove(roomId, (state) => {
      const { entrance, refusal, cursor, controlCursor } = state.summary.value;
      const { leave } = permissionsOf(describeRoom(state), {
        isReadOnly: refusal !== null,
        isOffline: state.reach() === "offline",
      });
      if (!leave) throw new Refusal("hand-over-first");
      const seq = Math.max(cursor, controlCursor);
      // My other device may have got back in, later than this one can see.
      const isCurrent = (state.backupEntry()?.standing.seq ?? 0) <= seq;
      const stay =
        (isCurrent && !entrance && state.ledger.lastStayOf(state.me.id)) ||
        null;
      const isOut =
        refusal !== null && refusal !== "bad-signature" && !stay && isCurrent;
      const intent = {
        joined: false,
        ...(!isOut && { pendingLeave: { stay } }),
      };
      backup.intend(roomId, state.server, intent, seq);
    });
  }

  /** Gives up telling a server of the rooms that were left there. */
  abandonLeaves(server: string): Promise<void> {
    return this.leaves.abandon(server);
  }

  private requestJoin(invite: Invite, join: PendingJoin, signal?: AbortSignal) {
    const { rooms } = this;
    const { servers, backup } = this.identity;
    const { roomId: id } = invite;
    const server = this.serverOf(invite);
    const standing = () => backup.document.rooms[id]?.standing;
    return servers.visit(server, async () => {
      // A room from the backup may be about to hear that it is not a member.
      await rooms.get(id)?.session?.established;
      if (this.isMember(id)) return id;
      const preview =
        join.by === "invite" ? await this.preview(invite) : undefined;
      await this.leaves.send(id);
      throwIfCancelled(signal);
      const wasHere = rooms.get(id) !== undefined;
      const room = await rooms.enter({ id, server }, join, preview);
      const intended = standing();
      await room.session?.established;
      const { refusal } = room.summary.saved;
      if (!refusal) return id;
      if (!wasHere && deepEqual(standing(), intended))
        await rooms.remove(id, () =>
          backup.intend(id, server, { joined: false }),
        );
      throw new Refusal(refusal);
    });
  }
}
