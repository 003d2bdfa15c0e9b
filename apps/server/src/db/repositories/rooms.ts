import { queryIn } from "../sql";
import type { Sql, Statement } from "../sql";

export interface RoomPosition {
  head: number;
  controlHead: number;
  /** The last epoch that was signed in knowledge of the whole log. */
  epochSeq: number;
  usedBytes: number;
  /** The latest start of a server that has written to the room. */
  boot: number;
}

export const roomsTable = (sql: Sql) => ({
  async findAll(ids: string[]): Promise<Map<string, RoomPosition>> {
    const rows = await queryIn<RoomPosition & { id: string }>(
      sql,
      `SELECT id, head, control_head AS "controlHead", epoch_seq AS "epochSeq", used_bytes AS "usedBytes", boot
       FROM rooms WHERE id`,
      ids,
    );
    return new Map(rows.map((row) => [row.id, row]));
  },

  async totalBytes(): Promise<number> {
    const [row] = await sql.query<{ bytes: number }>(
      "SELECT CAST(COALESCE(SUM(used_bytes), 0) AS BIGINT) AS bytes FROM rooms",
    );
    return row?.bytes ?? 0;
  },

  save: (id: string, position: RoomPosition, addedBytes: number): Statement => [
    `INSERT INTO rooms (id, head, control_head, epoch_seq, used_bytes, boot) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET head = $2, control_head = $3, epoch_seq = $4, used_bytes = rooms.used_bytes + $5, boot = $6`,
    ...[id, position.head, position.controlHead, position.epochSeq],
    ...[addedBytes, position.boot],
  ],

  addBytes: (id: string, bytes: number): Statement => [
    "UPDATE rooms SET used_bytes = used_bytes + $1 WHERE id = $2",
    bytes,
    id,
  ],

  remove: (id: string): Statement => ["DELETE FROM rooms WHERE id = $1", id],

  async lastBoot(): Promise<number> {
    const [row] = await sql.query<{ boot: number | null }>(
      "SELECT MAX(boot) AS boot FROM rooms",
    );
    return row?.boot ?? 0;
  },

  /** A room that its last member left must not be taken for one that was lost. */
  markEnded: (hash: string): Statement => [
    "INSERT INTO ended_rooms (hash) VALUES ($1) ON CONFLICT DO NOTHING",
    hash,
  ],

  async hasEnded(hash: string): Promise<boolean> {
    const select = "SELECT hash FROM ended_rooms WHERE hash = $1";
    return (await sql.query(select, hash)).length > 0;
  },
});
