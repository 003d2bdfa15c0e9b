import { queryIn } from "../sql";
import type { Sql, Statement } from "../sql";

export interface RoomPosition {
  head: number;
  controlHead: number;
  epochSeq: number;
  usedBytes: number;
}

export const roomsTable = (sql: Sql) => ({
  async findAll(ids: string[]): Promise<Map<string, RoomPosition>> {
    const rows = await queryIn<RoomPosition & { id: string }>(
      sql,
      `SELECT id, head, control_head AS "controlHead", epoch_seq AS "epochSeq", used_bytes AS "usedBytes"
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
    `INSERT INTO rooms (id, head, control_head, epoch_seq, used_bytes) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE
     SET head = $2, control_head = $3, epoch_seq = $4, used_bytes = rooms.used_bytes + $5`,
    ...[id, position.head, position.controlHead, position.epochSeq, addedBytes],
  ],

  addBytes: (id: string, bytes: number): Statement => [
    "UPDATE rooms SET used_bytes = used_bytes + $1 WHERE id = $2",
    bytes,
    id,
  ],

  remove: (id: string): Statement => ["DELETE FROM rooms WHERE id = $1", id],
});
