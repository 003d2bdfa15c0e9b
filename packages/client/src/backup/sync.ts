import { mergeBackups } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { ClientError, errorCode, throwIfCancelled } from "../errors";
import { Alarm, coalesce, retryDelay, waitAsked } from "../scheduling";
import { withSetting } from "./localBackup";
import { fetchBackup, putBackup } from "./remote";
import type { ErrorCode } from "../errors";
import type { Servers } from "../net/servers";
import type { Ports } from "../ports";
import type { HomeStore } from "../store/home";
import type { LocalBackup } from "./localBackup";
import type { Backup, BackupKeys, RoomEntry } from "@alcove/protocol";

const MOST_CONFLICTS = 8;

export type BackupStatus =
  { state: "current" | "pending" } | { state: "failed"; problem: ErrorCode };

interface Dependencies {
  ports: Ports;
  home: HomeStore;
  backup: LocalBackup;
  servers: Servers;
}

/** Keeps the server's copy of the backup equal to the device's. */
export class BackupSync {
  /** Runs when `status` may be new. */
  onStatus = () => {};
  private failure: ErrorCode | null = null;
  private failures = 0;
  private isStopped = false;
  private readonly alarm: Alarm;
  private readonly unsavedNotes: [string, Partial<RoomEntry>][] = [];

  constructor(
    private readonly deps: Dependencies,
    private readonly keys: BackupKeys,
  ) {
    this.alarm = new Alarm(deps.ports, () => void this.sync());
  }

  get status(): BackupStatus {
    if (this.failure) return { state: "failed", problem: this.failure };
    return { state: this.deps.backup.isUploaded ? "current" : "pending" };
  }

  /** A home transaction whose changes to the backup are uploaded at once. */
  async change<T>(work: () => Promise<T> | T): Promise<T> {
    const result = await this.deps.home.transact(work);
    this.alarm.within(0);
    return result;
  }

  /** These go in batches, so that an upload matches no single event in a room. */
  note(roomId: string, notes: Partial<RoomEntry>): void {
    const { ports } = this.deps;
    this.unsavedNotes.push([roomId, notes]);
    this.saveNotes().catch(ports.report);
    this.alarm.within(ports.pace.backupBatchMs);
  }

  /**
   * Nothing changes on this device until the new server holds the backup. False
   * if its copy has yet to be told of the move, which the next sync then does.
   */
  async moveTo(server: string, signal?: AbortSignal): Promise<boolean> {
    const { backup } = this.deps;
    const former = backup.preferences.server;
    // This copy leads back, in case the move gets no further. Any older one there must lose.
    const copied = await this.exchange(
      server,
      async (remote) =>
        withSetting(
          mergeBackups(backup.document, remote ?? backup.document),
          "server",
          former,
        ),
      signal,
    );
    throwIfCancelled(signal);
    await this.change(() => {
      backup.setFormerServer(former, true);
      backup.merge(copied);
      backup.setSetting("server", server);
    });
    return this.syncWith(server, signal).then(
      () => true,
      () => false,
    );
  }

  /** Fetches, merges and uploads. The outcome shows in `status`. */
  readonly sync = coalesce(async () => {
    const { ports } = this.deps;
    if (this.isStopped) return;
    this.alarm.cancel();
    try {
      await this.saveNotes();
      await this.syncAll();
      this.failure = null;
      this.failures = 0;
      this.alarm.within(ports.pace.backupPollMs);
    } catch (error) {
      if (!errorCode(error)) ports.report(error);
      this.failure = errorCode(error) ?? "server-failed";
      this.alarm.within(waitAsked(error) || retryDelay(ports, this.failures++));
    }
    this.onStatus();
  });

  stop(): void {
    this.isStopped = true;
    this.alarm.stop();
  }

  private readonly saveNotes = coalesce(async () => {
    const { home, backup } = this.deps;
    const notes = [...this.unsavedNotes];
    if (notes.length === 0) return;
    await home.transact(() => {
      for (const note of notes) backup.noteRoom(...note);
    });
    this.unsavedNotes.splice(0, notes.length);
  });

  private async syncAll(): Promise<void> {
    const { home, backup } = this.deps;
    let server: string;
    let uploaded: Backup;
    do {
      server = backup.preferences.server;
      uploaded = await this.syncWith(server);
    } while (server !== backup.preferences.server);
    await home.transact(() => backup.markUploaded(uploaded));
    for (const former of backup.formerServers)
      // An old server that is gone must not mark the backup as failed.
      if (await this.syncWith(former).catch(() => null))
        await home.transact(() => backup.setFormerServer(former, false));
  }

  private syncWith(server: string, signal?: AbortSignal): Promise<Backup> {
    const { home, backup } = this.deps;
    return this.exchange(
      server,
      async (remote) => {
        if (remote) await home.transact(() => backup.merge(remote));
        return backup.document;
      },
      signal,
    );
  }

  /** Has the server hold what `combine` makes of its copy, and returns that. */
  private async exchange(
    server: string,
    combine: (remote: Backup | undefined) => Promise<Backup>,
    signal?: AbortSignal,
  ): Promise<Backup> {
    const { keys } = this;
    const { crypto } = this.deps.ports;
    const rest = this.deps.servers.rest(server);
    for (let conflicts = 0; conflicts < MOST_CONFLICTS; conflicts++) {
      const remote = await fetchBackup(crypto, rest, keys, signal);
      if (this.isStopped) throw new ClientError("closed");
      const wanted = await combine(remote?.backup);
      const replaces = remote?.hash ?? null;
      if (
        deepEqual(wanted, remote?.backup) ||
        (await putBackup(crypto, rest, keys, wanted, replaces, signal))
      )
        return wanted;
    }
    throw new ClientError("server-failed");
  }
}
