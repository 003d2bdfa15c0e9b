import type { Sql, Statement } from "../sql";
import type { LogEntry } from "@alcove/protocol";

export const receiptsTable = (sql: Sql) => ({
  ofRoom: (roomId: string, firstSeq: number) =>
    sql.query<LogEntry>(
      "SELECT seq, bytes AS record FROM receipts WHERE room_id = $1 AND seq >= $2",
      roomId,
      firstSeq,
    ),

  ofMember: (roomId: string, memberId: string) =>
    sql.query<LogEntry>(
      `SELECT seq, bytes AS record FROM receipts
       WHERE room_id = $1 AND member_id = $2`,
      roomId,
      memberId,
    ),

  replace: (roomId: string, memberId: string, entry: LogEntry): Statement => [
    `INSERT INTO receipts (room_id, member_id, seq, bytes) VALUES ($1, $2, $3, $4)
     ON CONFLICT (room_id, member_id) DO UPDATE SET seq = $3, bytes = $4`,
    ...[roomId, memberId, entry.seq, entry.record],
  ],

  remove: (roomId: string, memberId: string): Statement => [
    "DELETE FROM receipts WHERE room_id = $1 AND member_id = $2",
    roomId,
    memberId,
  ],

  clear: (roomId: string): Statement => [
    "DELETE FROM receipts WHERE room_id = $1",
    roomId,
  ],
});
