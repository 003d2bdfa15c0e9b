import {
  foundRoom,
  isRefusal,
  memberIdOf,
  Refusal,
  sanitizeLine,
  writeLeave,
} from "@alcove/protocol";
import { ClientError } from "./problems";
import { checkedNickname, checkedRoomName } from "./room/actions";
import { openInvite } from "./room/invitation";
import { coalesce } from "./scheduling";
import type { Messenger } from "./messenger";
import type { Entrance } from "./room/model";
import type { Invite, RoomKind, RoomOptions } from "@alcove/protocol";

export interface InvitePreview {
  kind: RoomKind;
  name: string;
  inviter: string;
}

/** Founding, joining and leaving rooms. */
export class Membership {
  constructor(private readonly messenger: Messenger) {}

  /** Works offline: the room is saved first, and founded when it can be. */
  async create({ kind, name, nickname }: RoomOptions): Promise<string> {
    const { ports, master, servers, keeper } = this.messenger;
    const { server } = keeper.preferences;
    const options = {
      kind,
      name: kind === "direct" ? "" : checkedRoomName(name),
      nickname: checkedNickname(nickname),
    };
    const epoch = await foundRoom(
      ports.crypto,
      master,
      options,
      servers.now(server),
    );
    const entrance: Entrance = { by: "founding", record: epoch.bytes };
    const { roomId } = epoch.fields;
    await this.enter(roomId, server, entrance, { kind, name: options.name });
    return roomId;
  }

  /** A link never changes the server of a room that this identity knows. */
  serverOf({ roomId, server }: Invite): string {
    return this.messenger.keeper.backup.rooms[roomId]?.server ?? server;
  }

  /** Whether the user has to agree before the invite's server is contacted. */
  leadsToNewServer(invite: Invite): boolean {
    const { backup, preferences } = this.messenger.keeper;
    const server = this.serverOf(invite);
    return (
      server !== preferences.server &&
      Object.values(backup.rooms).every((room) => room.server !== server)
    );
  }

  isMember(roomId: string): boolean {
    return this.messenger.rooms.get(roomId)?.summary.value.refusal === null;
  }

  async preview(invite: Invite): Promise<InvitePreview> {
    const { ports, servers } = this.messenger;
    const { fields, details } = await servers.visit(
      this.serverOf(invite),
      (link) => openInvite(ports.crypto, link, invite),
    );
    const adminKey = fields.succession.at(-1)?.adminKey ?? fields.foundingKey;
    const inviter = details.nicknames[memberIdOf(ports.crypto, adminKey)] ?? "";
    return {
      kind: fields.kind,
      name: sanitizeLine(details.name),
      inviter: sanitizeLine(inviter),
    };
  }

  async join(invite: Invite, nickname: string): Promise<string> {
    const { secret } = invite;
    const entrance: Entrance = {
      by: "invite",
      secret,
      nickname: checkedNickname(nickname),
    };
    if (this.isMember(invite.roomId)) return invite.roomId;
    return this.knock(invite, entrance, await this.preview(invite));
  }

  /** Tries this identity's member key, for a link that no longer works. */
  async reclaim(invite: Invite): Promise<string> {
    if (this.isMember(invite.roomId)) return invite.roomId;
    return this.knock(invite, { by: "memory" });
  }

  /** Erases the room here at once. The signed leave goes out when it can. */
  async leave(roomId: string): Promise<void> {
    const { rooms, keeper, device } = this.messenger;
    const room = rooms.get(roomId);
    if (!room) return;
    const { ledger, me, serverNow, summary } = await room.state();
    const { governance } = ledger.value;
    const stay = governance?.members[me.id]?.stay;
    if (!summary.value.refusal) {
      if (!stay || summary.value.entrance) throw new ClientError("unreachable");
      if (
        governance.adminId === me.id &&
        Object.keys(governance.members).length > 1
      )
        throw new Refusal("hand-over-first");
    }
    const { server } = room;
    if (stay) {
      const record = writeLeave(me, roomId, stay, serverNow()).bytes;
      device.edit().farewells.push({ roomId, server, record });
    }
    await keeper.setStanding(roomId, server, false);
    await this.messenger.reconcile();
    void this.sendFarewells();
  }

  readonly sendFarewells = coalesce(async () => {
    const { device, servers, keeper, ports } = this.messenger;
    for (const farewell of device.value.farewells) {
      const { roomId, server, record } = farewell;
      const outcome = await servers
        .find(server)
        ?.link?.ask({ type: "send", record })
        .catch((error: unknown) => (isRefusal(error) ? error : undefined));
      if (!outcome || isRefusal(outcome, "busy", "storage")) continue;
      const kept = device.edit();
      kept.farewells = kept.farewells.filter((other) => other !== farewell);
      // Someone joined the admin first, or my other device has joined again.
      const isStillIn = isRefusal(outcome, "hand-over-first", "stale-epoch");
      const seq = "seq" in outcome ? outcome.seq : 0;
      await keeper
        .setStanding(roomId, server, isStillIn, seq)
        .catch(ports.report);
    }
  });

  private async knock(
    invite: Invite,
    entrance: Entrance,
    preview?: InvitePreview,
  ) {
    const { roomId } = invite;
    const { servers, keeper, rooms, device } = this.messenger;
    const server = this.serverOf(invite);
    const wasHere = rooms.has(roomId);
    return servers.visit(server, async (link) => {
      await this.sendFarewells();
      if (device.value.farewells.some((it) => it.roomId === roomId))
        throw new ClientError("unreachable");
      const room = await this.enter(roomId, server, entrance, preview);
      const { standing } = keeper.backup.rooms[roomId] ?? {};
      // If the link drops first, the room stays in the list and joins later.
      await Promise.race([
        room.until(({ summary }) => !summary.value.entrance),
        link.ended,
      ]);
      const { refusal } = room.summary.value;
      if (!refusal) return roomId;
      if (!wasHere && keeper.backup.rooms[roomId]?.standing === standing) {
        await keeper.setStanding(roomId, server, false);
        await this.messenger.reconcile();
      }
      throw new Refusal(refusal);
    });
  }

  private enter(
    roomId: string,
    server: string,
    entrance: Entrance,
    preview?: Pick<InvitePreview, "kind" | "name">,
  ) {
    const { keeper, servers } = this.messenger;
    return this.messenger.withRoom(roomId, server, async (room) => {
      await room.transact(({ summary, serverNow }) => {
        Object.assign(summary.edit(), {
          ...(preview && { kind: preview.kind, title: preview.name }),
          entrance,
          refusal: null,
          activityAt: serverNow(),
        });
      });
      await keeper.setStanding(roomId, server, true);
      await keeper.noteRoom(roomId, {
        title: { seq: 1, text: preview?.name ?? "" },
      });
      const link = servers.find(server)?.link;
      if (link) room.connect(link);
    });
  }
}
