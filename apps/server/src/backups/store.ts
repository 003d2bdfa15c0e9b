import { createMutex, equalBytes } from "@alcove/protocol";
import { crypto } from "../crypto";
import { bitAt, readGroup, writeGroup } from "./groups";
import type { Sql } from "../db/sql";
import type { GroupFiles } from "./files";
import type { Backup, Group } from "./groups";
import type { Bytes } from "@alcove/protocol";

/** A write holds a database connection for its lock, and rooms need the rest. */
const WRITES_AT_ONCE = 4;

export class BackupStore {
  /** A split is never undone, so it need not be read twice. */
  private readonly splits = new Set<string>();
  private readonly lanes = new Map<number, ReturnType<typeof createMutex>>();

  /** The database only lends its locks, which leave nothing in its files. */
  constructor(
    private readonly files: GroupFiles,
    private readonly sql: Sql,
  ) {}

  async find(id: string): Promise<Bytes | undefined> {
    for (;;) {
      const group = await this.read(this.prefixOf(id));
      if (group) return group.backups.find((it) => it.id === id)?.cipher;
    }
  }

  /** Writes only if the stored ciphertext's SHA-256 is `expected` (null: none). */
  async swap(backup: Backup, expected: Bytes | null): Promise<boolean> {
    let isExpected = false;
    await this.change(backup.id, (group) => {
      const stored = group.find(({ id }) => id === backup.id);
      isExpected =
        stored && expected
          ? equalBytes(crypto.sha256(stored.cipher), expected)
          : !stored && !expected;
      return isExpected
        ? [...group.filter((it) => it !== stored), backup]
        : null;
    });
    return isExpected;
  }

  /** Stores those whose ids have no backup yet, with one write for each group. */
  async addMissing(backups: Backup[]): Promise<void> {
    const left = new Set(backups);
    for (const next of left)
      await this.change(next.id, (group, prefix) => {
        const own = [...left].filter(({ id }) => this.prefixOf(id) === prefix);
        for (const backup of own) left.delete(backup);
        const stored = new Set(group.map(({ id }) => id));
        return [...group, ...own.filter(({ id }) => !stored.has(id))];
      });
  }

  totalBytes(): Promise<number> {
    return this.files.totalBytes();
  }

  /** Replaces the group of `id` with what `edit` makes of it, unless that is null. */
  private async change(
    id: string,
    edit: (group: Backup[], prefix: string) => Backup[] | null,
  ): Promise<void> {
    for (let isDone = false; !isDone;) {
      const prefix = this.prefixOf(id);
      await this.alone(prefix, async () => {
        const group = await this.read(prefix);
        if (!group) return;
        const backups = edit(group.backups, prefix);
        if (backups) await writeGroup(this.files, { ...group, backups });
        isDone = true;
      });
    }
  }

  /** Runs `task` while nothing else, in any process, writes this group. */
  private alone(prefix: string, task: () => Promise<void>): Promise<void> {
    const lane = parseInt(`0${prefix.slice(-8)}`, 2) % WRITES_AT_ONCE;
    const inTurn = this.lanes.get(lane) ?? createMutex();
    this.lanes.set(lane, inTurn);
    return inTurn(() =>
      this.sql.commitAlone([`backups ${prefix}`], () => task().then(() => [])),
    );
  }

  /** Null if the group turns out to have been split. */
  private async read(prefix: string): Promise<Group | null> {
    const group = await readGroup(this.files, prefix);
    if (!group) this.splits.add(prefix);
    return group;
  }

  private prefixOf(id: string): string {
    let prefix = "";
    while (this.splits.has(prefix)) prefix += bitAt(id, prefix.length);
    return prefix;
  }
}
