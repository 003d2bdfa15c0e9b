import { emptyBackup, mergeBackups } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { ClientError, errorCode } from "../problems";
import { Alarm, coalesce, retryDelay, waitAsked } from "../scheduling";
import { save } from "../store/shelf";
import { readPreferences } from "./preferences";
import { fetchBackup, putBackup } from "./remote";
import type { Rest } from "../net/rest";
import type { Ports } from "../ports";
import type { ErrorCode } from "../problems";
import type { Cell, Shelf } from "../store/shelf";
import type { Preferences } from "./preferences";
import type { Backup, BackupKeys, RoomEntry } from "@alcove/protocol";

const MOST_CONFLICTS = 8;

export interface KeptBackup {
  backup: Backup;
  /** Where the backup lives until the `server` setting says otherwise. */
  firstServer: string;
  /** Servers that it moved from, where other devices have yet to be told. */
  formerServers: string[];
  isUploaded: boolean;
}

export const keptBackupCell = (home: Shelf) =>
  home.cell<KeptBackup>("backup", () => ({
    backup: emptyBackup(),
    firstServer: "",
    formerServers: [],
    isUploaded: false,
  }));

export type BackupStatus =
  { state: "current" | "pending" } | { state: "failed"; problem: ErrorCode };

export interface KeeperHost {
  rest(server: string): Rest;
  /** The document or the status is new. */
  changed(): void;
}

/** The device's copy of the backup, and the work of keeping the server's equal. */
export class BackupKeeper {
  private failure: ErrorCode | null = null;
  private failures = 0;
  private isStopped = false;
  private readonly alarm: Alarm;
  private read: { from: Backup; preferences: Preferences } | undefined;

  constructor(
    private readonly ports: Ports,
    private readonly keys: BackupKeys,
    private readonly home: Shelf,
    private readonly cell: Cell<KeptBackup>,
    private readonly host: KeeperHost,
  ) {
    this.alarm = new Alarm(ports, () => void this.sync());
  }

  get backup(): Backup {
    return this.cell.value.backup;
  }

  get preferences(): Preferences {
    const { backup, firstServer } = this.cell.value;
    if (this.read?.from !== backup) {
      const stored = readPreferences(backup);
      const preferences = { ...stored, server: stored.server || firstServer };
      this.read = { from: backup, preferences };
    }
    return this.read.preferences;
  }

  get status(): BackupStatus {
    if (this.failure) return { state: "failed", problem: this.failure };
    return { state: this.cell.value.isUploaded ? "current" : "pending" };
  }

  /** Records that this identity is, or means to be, in or out of a room. */
  async setStanding(roomId: string, server: string, joined: boolean, seq = 0) {
    const known = this.backup.rooms[roomId]?.standing ?? { seq: 0, step: 0 };
    // A late answer about an earlier place in the log undoes nothing.
    if (seq > 0 && seq < known.seq) return;
    const standing =
      seq > known.seq
        ? { seq, step: 0, joined }
        : { seq: known.seq, step: known.step + 1, joined };
    const entry = { server, standing, title: { seq: 0, text: "" } };
    return this.change({ rooms: { [roomId]: entry } }, 0);
  }

  /** These go in batches, so that an upload matches no single event in a room. */
  async noteRoom(roomId: string, notes: Partial<RoomEntry>): Promise<void> {
    const entry = this.backup.rooms[roomId];
    if (!entry?.standing.joined) return;
    const rooms = { [roomId]: { ...entry, ...notes } };
    await this.change({ rooms }, this.ports.pace.backupBatchMs);
  }

  setSetting(name: string, value: unknown): Promise<void> {
    const counter = (this.backup.settings[name]?.counter ?? 0) + 1;
    return this.change({ settings: { [name]: { counter, value } } }, 0);
  }

  async moveTo(server: string): Promise<void> {
    const former = this.preferences.server;
    // The new server may hold an older copy, whose own setting must lose.
    await this.pull(server);
    const kept = this.cell.edit();
    kept.formerServers = [...new Set([...kept.formerServers, former])];
    await this.setSetting("server", server);
    await this.sync();
  }

  /** Fetches, merges and uploads. The outcome shows in `status`. */
  readonly sync = coalesce(async () => {
    if (this.isStopped) return;
    this.alarm.cancel();
    try {
      await this.exchangeAll();
      this.failure = null;
      this.failures = 0;
      this.alarm.within(this.ports.pace.backupPollMs);
    } catch (error) {
      if (!errorCode(error)) this.ports.report(error);
      this.failure = errorCode(error) ?? "server-failed";
      this.alarm.within(
        waitAsked(error) || retryDelay(this.ports, this.failures++),
      );
    }
    if (!this.isStopped) this.host.changed();
  });

  stop(): void {
    this.isStopped = true;
    this.alarm.stop();
  }

  private async exchangeAll(): Promise<void> {
    let server: string;
    let uploaded: Backup;
    do {
      server = this.preferences.server;
      uploaded = await this.exchange(server);
    } while (server !== this.preferences.server);
    if (uploaded === this.backup && !this.cell.value.isUploaded)
      this.cell.edit().isUploaded = true;
    for (const former of this.cell.value.formerServers) {
      // An old server that is gone must not mark the backup as failed.
      if (!(await this.exchange(former).catch(() => null))) continue;
      const kept = this.cell.edit();
      kept.formerServers = kept.formerServers.filter((it) => it !== former);
    }
    await this.save();
  }

  /** Resolves with the document that the server now holds. */
  private async exchange(server: string): Promise<Backup> {
    const { crypto } = this.ports;
    for (let conflicts = 0; conflicts < MOST_CONFLICTS; conflicts++) {
      const remote = await this.pull(server);
      const { backup } = this;
      if (remote && deepEqual(backup, remote.backup)) return backup;
      const rest = this.host.rest(server);
      const replaces = remote?.hash ?? null;
      if (await putBackup(crypto, rest, this.keys, backup, replaces))
        return backup;
    }
    throw new ClientError("server-failed");
  }

  private async pull(server: string) {
    const rest = this.host.rest(server);
    const remote = await fetchBackup(this.ports.crypto, rest, this.keys);
    if (this.isStopped) throw new ClientError("unreachable");
    if (remote && this.absorb(remote.backup)) {
      this.host.changed();
      await this.save();
    }
    return remote;
  }

  private async change(part: Partial<Backup>, delayMs: number): Promise<void> {
    if (!this.absorb({ ...emptyBackup(), ...part })) return;
    this.host.changed();
    await this.save();
    this.alarm.within(delayMs);
  }

  private absorb(other: Backup): boolean {
    const backup = mergeBackups(this.backup, other);
    if (deepEqual(backup, this.backup)) return false;
    Object.assign(this.cell.edit(), { backup, isUploaded: false });
    return true;
  }

  private async save(): Promise<void> {
    if (!this.isStopped) await save(this.ports, [this.home]);
  }
}
