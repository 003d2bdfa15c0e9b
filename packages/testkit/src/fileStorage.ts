import { join } from "node:path";
import { DatabaseSync } from "./files";
import type { Disk, DiskChange, SecretStore } from "@alcove/client";

/** A device's disk and secure store, in a SQLite file. */
export class FileStorage implements Disk {
  /** Throw here to fail a write before it lands. */
  beforeWrite: (changes: DiskChange[]) => void = () => {};
  private readonly database;

  readonly secrets: SecretStore = {
    get: async (name) => {
      const value = await this.read("secrets", name);
      return value ? Buffer.from(value).toString() : null;
    },
    set: (name, value) =>
      this.write([{ shelf: "secrets", name, value: Buffer.from(value) }]),
    remove: (name) => this.write([{ shelf: "secrets", name, value: null }]),
  };

  private readonly statements;

  constructor(folder: string) {
    const database = new DatabaseSync(join(folder, "device.db"));
    database.exec(`
      PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY; PRAGMA secure_delete = ON;
      CREATE TABLE IF NOT EXISTS cells (shelf, name, value, PRIMARY KEY (shelf, name))`);
    const where = "FROM cells WHERE shelf = ? AND name = ?";
    this.database = database;
    this.statements = {
      get: database.prepare(`SELECT value ${where}`),
      remove: database.prepare(`DELETE ${where}`),
      put: database.prepare("INSERT OR REPLACE INTO cells VALUES (?, ?, ?)"),
    };
  }

  async read(shelf: string, name: string) {
    const value = this.statements.get.get(shelf, name)?.value;
    return value ? new Uint8Array(value as Uint8Array) : undefined;
  }

  async write(changes: DiskChange[]): Promise<void> {
    this.beforeWrite(changes);
    this.database.exec("BEGIN");
    for (const { shelf, name, value } of changes)
      if (value) this.statements.put.run(shelf, name, value);
      else this.statements.remove.run(shelf, name);
    this.database.exec("COMMIT");
  }

  async destroy(shelf: string): Promise<void> {
    this.database.prepare("DELETE FROM cells WHERE shelf = ?").run(shelf);
  }

  async destroyAll(): Promise<void> {
    this.database.exec("DELETE FROM cells WHERE shelf <> 'secrets'");
  }

  all() {
    return this.database.prepare("SELECT * FROM cells").all() as {
      shelf: string;
      name: string;
      value: Uint8Array;
    }[];
  }
}
