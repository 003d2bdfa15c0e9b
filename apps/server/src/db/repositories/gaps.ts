import type { Sql, Statement } from "../sql";
import type { Gap } from "@alcove/protocol";

export const gapsTable = (sql: Sql) => ({
  async ofRoom(roomId: string): Promise<Gap[]> {
    const rows = await sql.query<{ after: number; next: number }>(
      `SELECT after_seq AS after, next_seq AS next FROM gaps
       WHERE room_id = $1 ORDER BY after_seq`,
      roomId,
    );
    return rows.map(({ after, next }) => [after, next]);
  },

  async cover(roomId: string, seq: number): Promise<boolean> {
    const [row] = await sql.query<{ next: number }>(
      `SELECT next_seq AS next FROM gaps WHERE room_id = $1 AND after_seq < $2
       ORDER BY after_seq DESC LIMIT 1`,
      roomId,
      seq,
    );
    return seq < (row?.next ?? 0);
  },

  insert: (roomId: string, gap: Gap): Statement => [
    "INSERT INTO gaps (room_id, after_seq, next_seq) VALUES ($1, $2, $3)",
    roomId,
    ...gap,
  ],

  clear: (roomId: string): Statement => [
    "DELETE FROM gaps WHERE room_id = $1",
    roomId,
  ],
});
