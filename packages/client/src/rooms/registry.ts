import { deepEqual } from "fast-equals";
import { folderOf } from "../room/files/transfers";
import { Room } from "../room/room";
import { noteActivity, setRefusal } from "../room/store/state";
import { Alarm, coalesce } from "../scheduling";
import { roomContext } from "./identity";
import type { SocketSession } from "../net/socketSession";
import type { RoomState } from "../room/store/state";
import type { PendingJoin } from "../room/store/summary";
import type { Identity } from "./identity";
import type { Backup, RoomKind, RoomNews } from "@alcove/protocol";

interface RegistryEvents {
  /** Without an id, any room may have changed, come or gone. */
  changed(id?: string): void;
  removed(room: Room): void;
  /** The rooms are now those that the backup names. */
  reconciled(): void;
}

/** The rooms on this device. They come and go only under the home store's lock. */
export class RoomRegistry {
  private readonly rooms = new Map<string, Room>();
  private reconciled: Backup | undefined;
  private readonly retry: Alarm;

  constructor(
    private readonly identity: Identity,
    private readonly events: RegistryEvents,
  ) {
    this.retry = new Alarm(identity.ports, () => void this.reconcile());
  }

  get all(): Room[] {
    return [...this.rooms.values()];
  }

  get(id: string): Room | undefined {
    return this.rooms.get(id);
  }

  get isBehindBackup(): boolean {
    return this.reconciled !== this.identity.backup.document;
  }

  /** Reads the rooms' summaries. It writes nothing, so a full disk cannot fail it. */
  load(): Promise<void> {
    return this.identity.home.transact(async () => {
      for (const room of await this.openAll())
        if (!this.isLeft(room)) this.rooms.set(room.id, room);
    });
  }

  /** Makes the rooms on this device those that the backup says we are in. */
  readonly reconcile = coalesce(async () => {
    const { home, ports } = this.identity;
    try {
      await home.transact(() => this.matchBackup());
      this.events.reconciled();
      await home.transact(() => this.destroyRemains());
    } catch (error) {
      ports.report(error);
      this.retry.within(ports.pace.longestRetryMs);
    }
  });

  /** Saves, in one write, that this identity means to be in the room, and connects it. */
  enter(
    { id, server }: { id: string; server: string },
    join: PendingJoin,
    preview?: { kind: RoomKind; name: string },
  ): Promise<Room> {
    const { home, backup, backupSync, device, servers } = this.identity;
    return backupSync.change(async () => {
      await this.destroyRemains();
      const room = this.rooms.get(id) ?? (await this.open(id, server));
      device.addRoom(id, server);
      backup.intend(id, server, { joined: true });
      backup.noteRoom(id, { title: { seq: 1, text: preview?.name ?? "" } });
      const begin = (state: RoomState) => {
        const { summary } = state;
        if (preview) summary.setTitle(preview.kind, preview.name);
        summary.setPendingJoin(join);
        noteActivity(state, state.serverNow());
        setRefusal(state, null);
      };
      await room.store.transact(begin, { alongWith: home.values });
      this.rooms.set(id, room);
      const socket = servers.find(server)?.socket;
      if (socket) room.connect(socket);
      return room;
    });
  }

  /** Erases a room, in one write with what `record` changes in the backup. */
  async remove(id: string, record: (state: RoomState) => void): Promise<void> {
    await this.identity.backupSync.change(async () => {
      const room = this.rooms.get(id);
      if (room) await this.erase(room, record);
    });
    await this.reconcile();
  }

  /** Connects the rooms of a server that has just answered, the busiest first. */
  connect(server: string, socket: SocketSession): void {
    const activityOf = (room: Room) => room.summary.saved.activityAt;
    const rooms = this.all.filter((room) => room.server === server);
    rooms.sort((a, b) => activityOf(b) - activityOf(a));
    for (const room of rooms) room.connect(socket);
  }

  deliver(server: string, news: RoomNews): void {
    const room = this.rooms.get(news.roomId);
    if (room?.server === server) room.session?.hear(news);
  }

  async close(): Promise<void> {
    this.retry.stop();
    await this.identity.home.close();
    await Promise.all(this.all.map((room) => room.close()));
  }

  /** Those that have data here, and those that the backup says we are in. */
  private openAll(): Promise<Room[]> {
    const { backup, device } = this.identity;
    const joined = Object.entries(backup.document.rooms).flatMap(
      ([id, entry]) =>
        entry.standing.joined ? [[id, entry.server] as const] : [],
    );
    const wanted = { ...Object.fromEntries(joined), ...device.saved.rooms };
    return Promise.all(
      Object.entries(wanted).map(
        ([id, server]) => this.rooms.get(id) ?? this.open(id, server),
      ),
    );
  }

  private async matchBackup(): Promise<void> {
    const { backup, device } = this.identity;
    const before = this.reconciled;
    this.reconciled = backup.document;
    const rooms = await this.openAll();
    const left = rooms.filter((room) => {
      if (this.isLeft(room)) return true;
      this.rooms.set(room.id, room);
      device.addRoom(room.id, room.server);
      this.follow(room, before);
      return false;
    });
    this.events.changed();
    for (const room of left) await this.erase(room);
  }

  /** A join that is under way decides for itself. */
  private isLeft({ context, summary }: Room): boolean {
    const { entrance, refusal } = summary.saved;
    return !context.backupEntry()?.standing.joined && (!entrance || !!refusal);
  }

  private follow(room: Room, before: Backup | undefined): void {
    const { backup, servers, ports } = this.identity;
    const { document } = backup;
    const socket = servers.find(room.server)?.socket;
    if (socket && room.session?.socket !== socket) room.connect(socket);
    if (document !== before) room.adoptBackup().catch(ports.report);
    if (room.isViewed && !deepEqual(document.settings, before?.settings))
      room.redraw();
  }

  private async open(id: string, server: string): Promise<Room> {
    const { identity, events, rooms } = this;
    const { home, backup, backupSync } = identity;
    const context = roomContext(identity, id, server);
    const room: Room = await Room.open(context, home.separate(), {
      changed: () => {
        events.changed(id);
        // Its join has ended, and the backup moved on meanwhile.
        if (this.isLeft(room)) this.retry.within(0);
      },
      joined: (seq) =>
        backupSync.change(() => {
          // It may have been left while the server's answer was on its way.
          if (rooms.get(id) === room) backup.confirm(id, server, true, seq);
        }),
    });
    return room;
  }

  private async erase(room: Room, record?: (state: RoomState) => void) {
    const { home, device } = this.identity;
    const { id, session } = room;
    await room.store.erase(home.values, (state) => {
      const { history, discarded } = state.summary.saved;
      const shelves = [
        history.id,
        state.history.values.address.id,
        ...discarded,
      ];
      device.removeRoom(id, {
        shelves: [...new Set(shelves)],
        folder: folderOf(state),
      });
      record?.(state);
    });
    this.rooms.delete(id);
    this.events.removed(room);
    await room.close();
    session?.socket
      .ask({ type: "unsubscribe", roomId: id })
      .catch(() => undefined);
  }

  /** Their keys are gone already, so this only frees the space. */
  private async destroyRemains(): Promise<void> {
    const { device, ports } = this.identity;
    const { remains } = device.saved;
    for (const { shelves, folder } of remains) {
      for (const id of shelves) await ports.disk.destroy(id);
      for (const name of await ports.files.list(folder))
        await ports.files.remove({ folder, name });
    }
    if (remains.length > 0) device.forgetRemains();
  }
}
