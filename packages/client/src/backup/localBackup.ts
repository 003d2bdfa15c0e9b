import { emptyBackup, mergeBackups } from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { z } from "zod";
import { readPreferences } from "./preferences";
import type { SealedStore } from "../store/sealedStore";
import type { StoredValue } from "../store/storedValue";
import type { Preferences } from "./preferences";
import type { Backup, RoomEntry } from "@alcove/protocol";

const schema = z
  .object({
    backup: z.custom<Backup>().default(emptyBackup),
    /** Where the backup lives until the `server` setting says otherwise. */
    firstServer: z.string().default(""),
    /** Servers that it moved from, where other devices have yet to be told. */
    formerServers: z.array(z.string()).default([]),
    isUploaded: z.boolean().default(false),
  })
  .prefault({});

type Stored = z.infer<typeof schema>;
type Standing = RoomEntry["standing"];

export const withSetting = (backup: Backup, name: string, value: unknown) =>
  mergeBackups(backup, {
    ...emptyBackup(),
    settings: {
      [name]: { counter: (backup.settings[name]?.counter ?? 0) + 1, value },
    },
  });

/**
 * The one writer of the device's copy of the backup. Its methods belong inside
 * a home transaction, and its getters give only what has been saved.
 */
export class LocalBackup {
  private read: { from: Backup; preferences: Preferences } | undefined;

  static async open(store: SealedStore): Promise<LocalBackup> {
    return new LocalBackup(await store.load("backup", { schema }));
  }

  private constructor(private readonly stored: StoredValue<Stored>) {}

  get document(): Backup {
    return this.stored.saved.backup;
  }

  get isUploaded(): boolean {
    return this.stored.saved.isUploaded;
  }

  get formerServers(): string[] {
    return this.stored.saved.formerServers;
  }

  get preferences(): Preferences {
    const { backup, firstServer } = this.stored.saved;
    if (this.read?.from !== backup) {
      const chosen = readPreferences(backup);
      const preferences = { ...chosen, server: chosen.server || firstServer };
      this.read = { from: backup, preferences };
    }
    return this.read.preferences;
  }

  begin(backup: Backup, firstServer: string): void {
    this.change({ backup, firstServer });
  }

  merge(other: Backup): void {
    const backup = mergeBackups(this.stored.value.backup, other);
    if (!deepEqual(backup, this.stored.value.backup))
      this.change({ backup, isUploaded: false });
  }

  setSetting(name: string, value: unknown): void {
    this.merge(withSetting(this.stored.value.backup, name, value));
  }

  /** Records a change of mind, made in knowledge of the log up to `seq`. */
  intend(
    roomId: string,
    server: string,
    intent: Pick<Standing, "joined" | "pendingLeave">,
    seq = 0,
  ): void {
    const known = this.standing(roomId);
    this.setStanding(roomId, server, {
      ...intent,
      seq: Math.max(seq, known.seq),
      step: known.step + 1,
    });
  }

  /** Records that the log, at `seq`, has this identity in or out. */
  confirm(roomId: string, server: string, joined: boolean, seq: number): void {
    const known = this.standing(roomId);
    if (seq > known.seq)
      this.setStanding(roomId, server, { seq, step: 0, joined });
    // A late answer about an earlier place in the log undoes nothing.
    else if (seq === known.seq && joined !== known.joined)
      this.intend(roomId, server, { joined });
  }

  noteRoom(roomId: string, notes: Partial<RoomEntry>): void {
    const entry = this.stored.value.backup.rooms[roomId];
    if (entry?.standing.joined) this.mergeRoom(roomId, { ...entry, ...notes });
  }

  markUploaded(uploaded: Backup): void {
    const { backup, isUploaded } = this.stored.value;
    if (uploaded === backup && !isUploaded) this.change({ isUploaded: true });
  }

  setFormerServer(server: string, isUntold: boolean): void {
    const others = this.stored.value.formerServers.filter(
      (it) => it !== server,
    );
    this.change({ formerServers: isUntold ? [...others, server] : others });
  }

  private standing(roomId: string) {
    const entry = this.stored.value.backup.rooms[roomId];
    return entry?.standing ?? { seq: 0, step: 0, joined: false };
  }

  private setStanding(roomId: string, server: string, standing: Standing) {
    const known = this.stored.value.backup.rooms[roomId];
    // The merge takes a left room's entry whole, so a later release's fields come along.
    const kept = known?.standing.joined === standing.joined && known;
    const title = { seq: 0, text: "" };
    this.mergeRoom(roomId, { title, ...kept, server, standing });
  }

  private mergeRoom(roomId: string, entry: RoomEntry): void {
    this.merge({ ...emptyBackup(), rooms: { [roomId]: entry } });
  }

  private change(changes: Partial<Stored>): void {
    this.stored.set({ ...this.stored.value, ...changes });
  }
}
