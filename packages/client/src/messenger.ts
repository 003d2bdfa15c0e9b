import { createMutex, deriveBackupKeys, Refusal } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { BackupKeeper, keptBackupCell } from "./backup/keeper";
import {
  roomReceiptsSetting,
  roomsWithoutReceipts,
  tokenSetting,
} from "./backup/preferences";
import { Listings } from "./listing";
import { Membership } from "./membership";
import { Servers } from "./net/servers";
import { LocalPushGateway } from "./push";
import { Room } from "./room/room";
import { summaryCell } from "./room/state";
import { Alarm, coalesce } from "./scheduling";
import { Slices } from "./slices";
import { HOME_SHELF, save, Shelf } from "./store/shelf";
import { Voice } from "./voice/voice";
import type { BackupStatus, KeptBackup } from "./backup/keeper";
import type { Preferences } from "./backup/preferences";
import type { RoomListing } from "./listing";
import type { Reach } from "./net/connection";
import type { Link } from "./net/link";
import type { Ports } from "./ports";
import type { Cell } from "./store/shelf";
import type { OpenVault } from "./vault/vault";
import type { Backup, BackupKeys, Bytes } from "@alcove/protocol";

const RECENT_EMOJI = 24;
/** Timers do not notice a change of the date, so deadlines are also polled. */
const DEADLINE_POLL_MS = 20_000;

interface DeviceState {
  /** The rooms that have data here, with their servers. */
  rooms: Record<string, string>;
  farewells: { roomId: string; server: string; record: Bytes }[];
  recentEmoji: string[];
}

export interface MessengerView {
  /** By last activity. */
  rooms: RoomListing[];
  reach: Record<string, Reach>;
  backup: BackupStatus;
  preferences: Preferences;
  roomsWithoutReceipts: string[];
  recentEmoji: string[];
}

export const homeShelf = (ports: Ports, { vaultKey }: OpenVault) =>
  new Shelf(ports, { id: HOME_SHELF, key: vaultKey });

/** An unlocked identity: its rooms, its servers and its backup. */
export class Messenger {
  readonly store;
  readonly master: Bytes;
  readonly rooms = new Map<string, Room>();
  readonly membership = new Membership(this);
  readonly voice = new Voice(this);
  readonly push = new LocalPushGateway();
  readonly servers: Servers;
  readonly keeper: BackupKeeper;
  private isAttended = true;
  private isClosed = false;
  private reconciled: Backup | undefined;
  private readonly listings = new Listings(this.rooms);
  private readonly roster = createMutex();
  private readonly slices: Slices;
  private readonly publisher: Alarm;
  private readonly expiry: Alarm;

  static async open(ports: Ports, vault: OpenVault): Promise<Messenger> {
    const home = homeShelf(ports, vault);
    const [backupKeys, kept, device] = await Promise.all([
      deriveBackupKeys(ports.crypto, vault.master),
      keptBackupCell(home),
      home.cell<DeviceState>("device", () => ({
        rooms: {},
        farewells: [],
        recentEmoji: [],
      })),
    ]);
    const messenger = new Messenger(
      ports,
      vault,
      home,
      device,
      backupKeys,
      kept,
    );
    await messenger.reconcile();
    await messenger.expire();
    messenger.publish();
    void messenger.keeper.sync();
    return messenger;
  }

  private constructor(
    readonly ports: Ports,
    private readonly vault: OpenVault,
    private readonly home: Shelf,
    readonly device: Cell<DeviceState>,
    backupKeys: BackupKeys,
    kept: Cell<KeptBackup>,
  ) {
    this.master = vault.master;
    this.slices = new Slices(ports.clock);
    this.publisher = new Alarm(ports, () => this.publish());
    this.expiry = new Alarm(
      ports,
      () => void this.expire().catch(ports.report),
    );
    this.servers = new Servers(ports, {
      opened: (server, link) => this.opened(server, link),
      news: (server, news) => {
        const room = this.rooms.get(news.roomId);
        if (room?.server === server) room.session?.hear(news);
      },
      changed: () => {
        this.listings.touch();
        this.publisher.within(0);
        this.expiry.within(0);
      },
    });
    this.keeper = new BackupKeeper(ports, backupKeys, home, kept, {
      rest: (server) => this.servers.rest(server),
      changed: () => void this.reconcile().catch(ports.report),
    });
    this.store = createStore<MessengerView>(() => this.view());
  }

  setPreference<K extends Exclude<keyof Preferences, "server">>(
    name: K,
    value: Preferences[K],
  ): Promise<void> {
    return this.keeper.setSetting(name, value);
  }

  setRoomReceipts(roomId: string, on: boolean): Promise<void> {
    return this.keeper.setSetting(roomReceiptsSetting(roomId), on);
  }

  /** Keeps the host's token, and tries again to found the room that needed it. */
  async offerToken(room: Room, token: string): Promise<void> {
    await this.keeper.setSetting(tokenSetting(room.server), token.trim());
    await this.servers.visit(room.server, async (link) => {
      await room.transact(
        ({ summary }) => void (summary.edit().refusal = null),
      );
      room.connect(link);
      await Promise.race([
        room.until(
          ({ summary: { value } }) => !value.entrance || !!value.refusal,
        ),
        link.ended,
      ]);
    });
    const { refusal } = room.summary.value;
    if (refusal) throw new Refusal(refusal);
  }

  /** New rooms and the backup go there from now on. Other rooms stay put. */
  async changeServer(server: string): Promise<void> {
    await this.servers.rest(server).health();
    if (server !== this.keeper.preferences.server)
      await this.keeper.moveTo(server);
  }

  async rememberEmoji(emoji: string): Promise<void> {
    const device = this.device.edit();
    device.recentEmoji = [...new Set([emoji, ...device.recentEmoji])].slice(
      0,
      RECENT_EMOJI,
    );
    this.publish();
    await save(this.ports, [this.home]);
  }

  /** Messages and leaves that no server has yet. */
  async countUnsent(): Promise<number> {
    const states = await Promise.all(
      Array.from(this.rooms.values(), (room) => room.state()),
    );
    return states.reduce(
      (count, { outbox }) => count + outbox.value.length,
      this.device.value.farewells.length,
    );
  }

  /** Receipts go out only while someone can be looking at the screen. */
  setAttended(isAttended: boolean): void {
    this.isAttended = isAttended;
    this.slices.setWatched(isAttended);
    for (const room of this.rooms.values()) if (room.viewers > 0) room.poke();
  }

  /** Call when the app or the network comes back. */
  wake(): void {
    this.servers.each((connection) => connection.wake());
    this.expiry.within(0);
    void this.keeper.sync();
  }

  /** Call when the network is known to be gone, rather than wait to find out. */
  loseNetwork(): void {
    this.servers.each((connection) => connection.drop());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.voice.leave();
    for (const part of [this.keeper, this.publisher, this.expiry]) part.stop();
    this.servers.each((connection) => connection.stop());
    await this.roster(() =>
      Promise.all(Array.from(this.rooms.values(), (room) => room.close())),
    );
  }

  /** Makes the rooms on this device those that the backup says we are in. */
  readonly reconcile = coalesce(() =>
    this.roster(async () => {
      const { backup } = this.keeper;
      const before = this.reconciled;
      if (this.isClosed) return;
      this.reconciled = backup;
      const joined = Object.entries(backup.rooms).flatMap(([id, entry]) =>
        entry.standing.joined ? [[id, entry.server] as const] : [],
      );
      const all = { ...Object.fromEntries(joined), ...this.device.value.rooms };
      const rooms = await Promise.all(
        Object.entries(all).map(([id, server]) => this.adopt(id, server)),
      );
      for (const room of rooms) {
        const entry = backup.rooms[room.id];
        // A join that is under way decides for itself.
        const { entrance, refusal } = room.summary.value;
        if (!entry?.standing.joined && (!entrance || refusal))
          await this.drop(room);
        else this.follow(room, before);
      }
      await save(this.ports, [this.home]);
      this.listings.touch();
      this.publish();
    }),
  );

  /** Runs `work` on a room that `reconcile` cannot erase meanwhile. */
  withRoom(id: string, server: string, work: (room: Room) => Promise<void>) {
    return this.roster(async () => {
      const room = await this.adopt(id, server);
      await work(room);
      this.publish();
      return room;
    });
  }

  private follow(room: Room, before: Backup | undefined): void {
    const { backup } = this.keeper;
    const link = this.servers.find(room.server)?.link;
    const standing = backup.rooms[room.id]?.standing;
    // My other device may have got in, after this one was turned away.
    const mayBeBack =
      room.summary.value.refusal &&
      room.session?.phase !== "syncing" &&
      !deepEqual(standing, before?.rooms[room.id]?.standing);
    if (link && (room.session?.link !== link || mayBeBack)) room.connect(link);
    if (backup !== before) room.adoptBackup().catch(this.ports.report);
    if (!deepEqual(backup.settings, before?.settings)) room.redraw();
  }

  private async adopt(id: string, server: string): Promise<Room> {
    const known = this.rooms.get(id);
    if (known) return known;
    const { ports, master, slices, keeper, servers } = this;
    // Its own view of the shelf, so that one room's save never takes another's.
    const shelf = homeShelf(ports, this.vault);
    const room = new Room(
      id,
      server,
      {
        ports,
        master,
        slices,
        serverNow: () => servers.now(server),
        knownServerTime: () => servers.find(server)?.knownTime() ?? null,
        backupEntry: () => keeper.backup.rooms[id],
        sharesReceipts: () =>
          keeper.preferences.receipts &&
          keeper.backup.settings[roomReceiptsSetting(id)]?.value !== false,
        creationToken: () =>
          keeper.backup.settings[tokenSetting(server)]?.value,
        rest: () => servers.rest(server),
        isAttended: () => this.isAttended,
        changed: () => {
          this.listings.touch(id);
          this.publisher.within(0);
        },
        announce: () => this.push.wake(),
        confirmJoined: (seq) => keeper.setStanding(id, server, true, seq),
        note: (notes) => keeper.noteRoom(id, notes),
      },
      shelf,
      await summaryCell(ports, shelf, id),
    );
    this.rooms.set(id, room);
    if (!this.device.value.rooms[id]) this.device.edit().rooms[id] = server;
    return room;
  }

  private async drop(room: Room): Promise<void> {
    this.rooms.delete(room.id);
    if (this.voice.call?.room === room) this.voice.leave();
    room.session?.link
      .ask({ type: "unsubscribe", roomId: room.id })
      .catch(() => undefined);
    await room.erase();
    delete this.device.edit().rooms[room.id];
  }

  private opened(server: string, link: Link): void {
    void this.membership.sendFarewells();
    const rooms = [...this.rooms.values()].filter(
      (room) => room.server === server,
    );
    rooms.sort(
      (a, b) => b.summary.value.activityAt - a.summary.value.activityAt,
    );
    for (const room of rooms) room.connect(link);
    if (server === this.keeper.preferences.server) void this.keeper.sync();
  }

  private async expire(): Promise<void> {
    const now = this.ports.clock.now();
    const due = [...this.rooms.values()].filter(({ summary, viewers }) => {
      const deadline = summary.value.nextDeadline;
      // An open room also hides by the server's time.
      return deadline !== null && (deadline <= now || viewers > 0);
    });
    await Promise.all(due.map((room) => room.transact(() => undefined)));
    this.listings.touch();
    this.publisher.within(0);
  }

  /** One room at a time, the open one first, once the list is complete. */
  private readonly backfill = coalesce(async () => {
    const rooms = [...this.rooms.values()];
    const behind = rooms.filter(
      (it) => it.session?.isLive && it.summary.value.backfill > 0,
    );
    const isListComplete = rooms.every(
      ({ session }) => session?.phase !== "syncing" || session.link.isClosed,
    );
    const next =
      behind.find((room) => room.viewers > 0) ?? (isListComplete && behind[0]);
    const session = next ? next.session : null;
    await session?.pager
      .fetchOlder()
      .catch((error: unknown) => session.fail(error));
  });

  private publish(): void {
    if (this.isClosed) return;
    const { rooms, farewells } = this.device.value;
    const { server } = this.keeper.preferences;
    this.servers.keep([
      server,
      ...Object.values(rooms),
      ...farewells.map((it) => it.server),
    ]);
    const before = this.store.getState();
    const changes = Object.entries(this.view()).filter(
      ([name, value]) => !deepEqual(value, before[name as keyof MessengerView]),
    );
    if (changes.length > 0) this.store.setState(Object.fromEntries(changes));
    for (const { summary } of this.rooms.values()) {
      if (summary.value.nextDeadline === null) continue;
      const wait = summary.value.nextDeadline - this.ports.clock.now();
      this.expiry.within(Math.max(0, Math.min(wait, DEADLINE_POLL_MS)));
    }
    void this.backfill();
  }

  private view(): MessengerView {
    const { backup, status, preferences } = this.keeper;
    return {
      rooms: this.listings.rows(),
      reach: this.servers.reach(),
      backup: status,
      preferences,
      roomsWithoutReceipts: roomsWithoutReceipts(backup),
      recentEmoji: this.device.value.recentEmoji,
    };
  }
}
