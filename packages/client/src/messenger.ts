import { toHex } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import {
  roomReceiptsSetting,
  roomsWithoutReceipts,
} from "./backup/preferences";
import { backfillNext } from "./rooms/backfill";
import { Expiry } from "./rooms/expiry";
import { RoomHandles } from "./rooms/handles";
import { openIdentity } from "./rooms/identity";
import { RoomList } from "./rooms/list";
import { Membership } from "./rooms/membership";
import { PendingLeaves } from "./rooms/pendingLeaves";
import { RoomRegistry } from "./rooms/registry";
import { Alarm, coalesce } from "./scheduling";
import { Voice } from "./voice/voice";
import type { Preferences } from "./backup/preferences";
import type { BackupStatus } from "./backup/sync";
import type { Mismatch } from "./errors";
import type { Reach } from "./net/connection";
import type { Ports } from "./ports";
import type { RoomHandle } from "./room/handle";
import type { RoomListing } from "./room/listing";
import type { Identity, IdentityKeys } from "./rooms/identity";

export interface MessengerView {
  /** By last activity. */
  rooms: RoomListing[];
  reach: Record<string, Reach>;
  /** The servers that are offline because they speak another version. */
  mismatches: Record<string, Mismatch>;
  backup: BackupStatus;
  preferences: Preferences;
  roomsWithoutReceipts: string[];
  /** One server for each room that was left, and that has yet to be told. */
  pendingLeaves: string[];
  recentEmoji: string[];
}

/** An unlocked identity as screens have it. It wires its parts together, and publishes one view. */
export class Messenger {
  readonly store;
  readonly membership: Membership;
  readonly voice: Voice;
  private isClosed = false;
  private readonly rooms: RoomRegistry;
  private readonly handles: RoomHandles;
  private readonly leaves: PendingLeaves;
  private readonly expiry: Expiry;
  private readonly list = new RoomList();
  private readonly publisher: Alarm;
  private readonly backfill = coalesce(() => backfillNext(this.rooms.all));

  static async open(ports: Ports, keys: IdentityKeys): Promise<Messenger> {
    const messenger = new Messenger(await openIdentity(ports, keys));
    try {
      await messenger.start();
    } catch (error) {
      await messenger.close();
      throw error;
    }
    return messenger;
  }

  private constructor(private readonly identity: Identity) {
    const { ports, backup } = identity;
    const rooms = (this.rooms = new RoomRegistry(identity, {
      changed: (id) => this.publishSoon(id),
      removed: (room) => {
        this.voice.leaveRoom(room.id);
        this.handles.forget(room);
      },
      reconciled: () => this.leaves.sendAll(),
    }));
    this.handles = new RoomHandles(identity, rooms);
    this.leaves = new PendingLeaves(identity, rooms);
    this.membership = new Membership(identity, rooms, this.leaves);
    this.expiry = new Expiry(ports, rooms, () => this.publishSoon());
    this.voice = new Voice(ports, {
      room: (id) => rooms.get(id),
      ownIceServers: () => backup.preferences.ice,
    });
    this.publisher = new Alarm(ports, () => this.publish());
    this.store = createStore<MessengerView>(() => this.view());
    this.listen();
  }

  room(id: string): RoomHandle | undefined {
    return this.handles.get(id);
  }

  setPreference<K extends Exclude<keyof Preferences, "server">>(
    name: K,
    value: Preferences[K],
  ): Promise<void> {
    return this.setSetting(name, value);
  }

  setRoomReceipts(roomId: string, on: boolean): Promise<void> {
    return this.setSetting(roomReceiptsSetting(roomId), on);
  }

  /**
   * New rooms and the backup go there from now on. Other rooms stay put. False
   * if the backup has yet to finish its move.
   */
  async changeServer(server: string, signal?: AbortSignal): Promise<boolean> {
    const { servers, backup, backupSync } = this.identity;
    await servers.rest(server).health(signal);
    return (
      server === backup.preferences.server || backupSync.moveTo(server, signal)
    );
  }

  /** The outcome shows in the view's `backup`. */
  syncBackup(): Promise<void> {
    return this.identity.backupSync.sync();
  }

  rememberEmoji(emoji: string): Promise<void> {
    const { home, device } = this.identity;
    return home.transact(() => device.rememberEmoji(emoji));
  }

  /** Messages and other changes that only this device has. */
  async countUnsent(): Promise<number> {
    const counts = await Promise.all(
      this.rooms.all.map(({ store }) =>
        // A room that cannot be read has nothing left to lose.
        store.read(({ outbox }) => outbox.value.length).catch(() => 0),
      ),
    );
    return counts.reduce((sum, count) => sum + count, 0);
  }

  /** Call as the page unloads, when a write to the disk would not finish. */
  noteUnsavedDrafts(): void {
    this.handles.noteUnsavedDrafts();
  }

  /** Call when the day or the time zone changes, by which rows are grouped. */
  redraw(): void {
    this.handles.redraw();
  }

  /** Receipts go out only while someone can be looking at the screen. */
  setAttended(isAttended: boolean): void {
    this.identity.isAttended = isAttended;
    this.identity.slices.setWatched(isAttended);
    for (const room of this.rooms.all) if (room.isViewed) room.sendDue();
    if (!isAttended) void this.handles.saveDrafts();
  }

  /** Call when the app or the network comes back. */
  wake(): void {
    this.identity.servers.each((connection) => connection.wake());
    this.expiry.checkSoon();
    void this.syncBackup();
  }

  /** Call when the network is known to be gone, rather than wait to find out. */
  loseNetwork(): void {
    this.identity.servers.each((connection) => connection.drop());
  }

  async close(): Promise<void> {
    const { backupSync, servers } = this.identity;
    this.isClosed = true;
    this.voice.leave();
    for (const part of [backupSync, this.leaves, this.publisher, this.expiry])
      part.stop();
    servers.stop();
    await this.handles.saveDrafts();
    await this.rooms.close();
  }

  private async start(): Promise<void> {
    const { ports, backupSync } = this.identity;
    await this.rooms.load();
    await this.rooms.reconcile();
    await this.leaves.adoptSigned().catch(ports.report);
    await this.expiry.check();
    this.handles.recoverDrafts().catch(ports.report);
    this.publish();
    void backupSync.sync();
    ports.push.register(toHex(ports.crypto.random(16))).catch(ports.report);
  }

  private listen(): void {
    const { rooms, leaves } = this;
    const { home, backup, backupSync, servers } = this.identity;
    servers.events = {
      opened: (server, socket) => {
        leaves.sendAll();
        rooms.connect(server, socket);
        if (server === backup.preferences.server) void backupSync.sync();
      },
      news: (server, news) => rooms.deliver(server, news),
      changed: () => {
        this.publishSoon();
        this.expiry.checkSoon();
      },
    };
    home.onSaved = () => {
      if (rooms.isBehindBackup) void rooms.reconcile();
      this.publish();
    };
    backupSync.onStatus = () => this.publish();
  }

  private setSetting(name: string, value: unknown): Promise<void> {
    const { backup, backupSync } = this.identity;
    return backupSync.change(() => backup.setSetting(name, value));
  }

  private publishSoon(roomId?: string): void {
    this.list.touch(roomId);
    this.publisher.within(0);
  }

  private publish(): void {
    if (this.isClosed) return;
    const { servers, backup } = this.identity;
    servers.keep([
      backup.preferences.server,
      ...[...this.rooms.all, ...this.leaves.all].map((it) => it.server),
    ]);
    const before = this.store.getState();
    const changes: Partial<MessengerView> = Object.fromEntries(
      Object.entries(this.view()).filter(
        ([name, value]) =>
          !deepEqual(value, before[name as keyof MessengerView]),
      ),
    );
    if (Object.keys(changes).length > 0) this.store.setState(changes);
    if (changes.reach) this.handles.redraw();
    if (changes.reach || changes.preferences) this.voice.refresh();
    this.expiry.schedule();
    void this.backfill();
  }

  private view(): MessengerView {
    const { backup, backupSync, servers, device } = this.identity;
    return {
      rooms: this.list.rows(this.rooms.all),
      reach: servers.reach(),
      mismatches: servers.mismatches(),
      backup: backupSync.status,
      preferences: backup.preferences,
      roomsWithoutReceipts: roomsWithoutReceipts(backup.document),
      pendingLeaves: this.leaves.all.map(({ server }) => server),
      recentEmoji: device.saved.recentEmoji,
    };
  }
}
