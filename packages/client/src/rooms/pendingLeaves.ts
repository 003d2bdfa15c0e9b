// A leave erases the room at once, and waits in the backup until the room's
// server has it. So whichever of the identity's devices reaches that server
// first signs it and sends it.
import {
  deriveMemberKeys,
  isRefusal,
  readRecord,
  writeLeave,
} from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { isWorthReporting } from "../errors";
import { Alarm } from "../scheduling";
import type { SocketSession } from "../net/socketSession";
import type { Identity } from "./identity";
import type { RoomRegistry } from "./registry";
import type { RoomEntry } from "@alcove/protocol";

/** Where this identity stands, and the place in the log that says so, if any. */
interface Answer {
  joined: boolean;
  seq?: number;
}

export class PendingLeaves {
  private readonly running = new Map<string, Promise<void>>();
  private readonly retry: Alarm;

  constructor(
    private readonly identity: Identity,
    private readonly rooms: RoomRegistry,
  ) {
    this.retry = new Alarm(identity.ports, () => this.sendAll());
  }

  get all(): { roomId: string; server: string }[] {
    return Object.entries(this.identity.backup.document.rooms).flatMap(
      ([roomId, { server, standing }]) =>
        standing.pendingLeave ? { roomId, server } : [],
    );
  }

  /** Moves the leaves that an earlier release kept on the device into the backup. */
  adoptSigned(): Promise<void> {
    const { home, device, backup } = this.identity;
    return home.transact(() => {
      for (const { type, fields } of device
        .takeSignedLeaves()
        .map(readRecord)) {
        const { roomId } = fields;
        const entry = backup.document.rooms[roomId];
        if (type !== "leave" || !entry || entry.standing.joined) continue;
        const pendingLeave = { stay: fields.stay };
        backup.intend(roomId, entry.server, { joined: false, pendingLeave });
      }
    });
  }

  sendAll(): void {
    const { ports } = this.identity;
    for (const { roomId } of this.all)
      this.send(roomId).catch((error: unknown) => {
        if (isWorthReporting(error)) ports.report(error);
      });
  }

  /** Tries once, if the room has a leave pending and its server is connected. */
  send(roomId: string): Promise<void> {
    const { ports } = this.identity;
    const running =
      this.running.get(roomId) ??
      this.deliver(roomId)
        .catch((error: unknown) => {
          this.retry.within(ports.pace.longestRetryMs);
          throw error;
        })
        .finally(() => this.running.delete(roomId));
    this.running.set(roomId, running);
    return running;
  }

  /** Stops trying to reach a server. Its rooms keep this identity on their rosters. */
  abandon(server: string): Promise<void> {
    const { backup, backupSync } = this.identity;
    return backupSync.change(() => {
      for (const leave of this.all)
        if (leave.server === server)
          backup.intend(leave.roomId, server, { joined: false });
    });
  }

  stop(): void {
    this.retry.stop();
  }

  private async deliver(roomId: string): Promise<void> {
    const { backup, backupSync, servers } = this.identity;
    const entry = backup.document.rooms[roomId];
    const socket = entry && servers.find(entry.server)?.socket;
    // A room that is still here is about to go, or is being joined again.
    if (!entry?.standing.pendingLeave || !socket || this.rooms.get(roomId))
      return;
    const answer = await this.ask(socket, roomId, entry).catch(
      (error: unknown): Answer => {
        if (isRefusal(error, "not-member", "unknown-room"))
          return { joined: false };
        // Someone joined the admin first, or my other device has joined again.
        if (isRefusal(error, "hand-over-first", "stale-epoch"))
          return { joined: true };
        throw error;
      },
    );
    if (answer)
      await backupSync.change(() => {
        const { joined, seq = 0 } = answer;
        if (seq > (backup.document.rooms[roomId]?.standing.seq ?? 0))
          backup.confirm(roomId, entry.server, joined, seq);
        else if (this.stands(roomId, entry))
          backup.intend(roomId, entry.server, { joined });
      });
    // The backup may have brought my other device's leave meanwhile.
    return this.deliver(roomId);
  }

  private async ask(
    socket: SocketSession,
    roomId: string,
    entry: RoomEntry,
  ): Promise<Answer | null> {
    const { ports, master, backupSync, servers } = this.identity;
    const me = await deriveMemberKeys(ports.crypto, master, roomId);
    let stay = entry.standing.pendingLeave?.stay;
    if (!stay) {
      // This would end any stay, so first learn if my other device has joined again.
      await backupSync.sync();
      // A false answer only voids the leave.
      if (this.stands(roomId, entry))
        ({ stay } = await socket.ask(socket.prove("subscribe", me, roomId)));
    }
    if (!this.stands(roomId, entry)) return null;
    if (!stay) return { joined: false };
    const { bytes } = writeLeave(me, roomId, stay, servers.now(entry.server));
    const { seq } = await socket.ask({ type: "send", record: bytes });
    return { joined: false, seq };
  }

  private stands(roomId: string, { standing }: RoomEntry): boolean {
    return deepEqual(
      this.identity.backup.document.rooms[roomId]?.standing,
      standing,
    );
  }
}
