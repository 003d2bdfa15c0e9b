import type { Sql } from "../sql";
import type { Bytes } from "@alcove/protocol";

interface BackupRow {
  id: string;
  cipher: Bytes;
  cipherHash: string;
  updatedAt: number;
}

export const backupsTable = (sql: Sql) => ({
  async find(id: string): Promise<Bytes | undefined> {
    const [row] = await sql.query<{ cipher: Bytes }>(
      "SELECT cipher FROM backups WHERE id = $1",
      id,
    );
    return row?.cipher;
  },

  /** Writes only if the stored ciphertext's hash is `expected` (null: none). */
  async swap(row: BackupRow, expected: string | null): Promise<boolean> {
    const values = [row.cipher, row.cipherHash, row.updatedAt, row.id];
    const written = await (expected === null
      ? sql.query(
          `INSERT INTO backups (cipher, cipher_hash, updated_at, id)
           VALUES ($1, $2, $3, $4) ON CONFLICT (id) DO NOTHING RETURNING id`,
          ...values,
        )
      : sql.query(
          `UPDATE backups SET cipher = $1, cipher_hash = $2, updated_at = $3
           WHERE id = $4 AND cipher_hash = $5 RETURNING id`,
          ...values,
          expected,
        ));
    return written.length === 1;
  },
});
