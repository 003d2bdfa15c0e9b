import { LIMITS } from "@alcove/protocol";
import { queryIn } from "../sql";
import type { Sql, Statement } from "../sql";
import type { Bytes, EventOf, LogEntry } from "@alcove/protocol";

type RecordKind = "epoch" | "join" | "leave" | "setting" | "content";

export interface RecordRow {
  seq: number;
  /** An envelope's own id; for other records, the hash of the body. */
  id: string;
  kind: RecordKind;
  senderId: string | null;
  expiresAt: number | null;
  bytes: Bytes;
}

export type KnownRecord = Pick<RecordRow, "seq" | "kind" | "senderId"> & {
  size: number;
};

const STREAMS = {
  control: "kind <> 'content'",
  content: "kind = 'content'",
  all: "1 = 1",
};

type PageRange = Omit<EventOf<"page">, "type" | "ref" | "stream"> & {
  stream: keyof typeof STREAMS;
};

export const recordsTable = (sql: Sql) => ({
  /** May also return others, whose ids begin alike. */
  findAll: (ids: string[]) =>
    queryIn<KnownRecord & { roomId: string; id: string }>(
      sql,
      `SELECT room_id AS "roomId", id, seq, kind, sender_id AS "senderId", COALESCE(length(bytes), 0) AS size
       FROM records WHERE substr(id, 1, 8)`,
      ids.map((id) => id.slice(0, 8)),
    ),

  controlFrom: (roomId: string, first: number, last: number) =>
    sql.query<LogEntry>(
      `SELECT seq, bytes AS record FROM records
       WHERE room_id = $1 AND seq >= $2 AND seq <= $3 AND ${STREAMS.control}
       ORDER BY seq`,
      roomId,
      first,
      last,
    ),

  /** Oldest first, and cut to about a frame's worth of bytes. */
  async page(request: PageRange, now: number) {
    const { roomId, stream, after, through, from, limit } = request;
    const served = `FROM records
      WHERE room_id = $1 AND seq > $2 AND seq <= $3 AND ${STREAMS[stream]}
        AND bytes IS NOT NULL AND (expires_at IS NULL OR expires_at > $4)`;
    const sizes = await sql.query<{ seq: number; size: number }>(
      `SELECT seq, length(bytes) AS size ${served}
       ORDER BY seq ${from === "newest" ? "DESC" : "ASC"} LIMIT $5`,
      ...[roomId, after, through, now, limit + 1],
    );
    let bytesLeft = LIMITS.frameBytes;
    const seqs = sizes
      .slice(0, limit)
      .filter(({ size }, index) => (bytesLeft -= size) >= 0 || index === 0)
      .map(({ seq }) => seq);
    if (seqs.length === 0) return { entries: [], more: false };
    const entries = await sql.query<LogEntry>(
      `SELECT seq, bytes AS record ${served} ORDER BY seq`,
      ...[roomId, Math.min(...seqs) - 1, Math.max(...seqs), now],
    );
    return { entries, more: sizes.length > seqs.length };
  },

  insert: (roomId: string, row: RecordRow): Statement => [
    `INSERT INTO records (room_id, seq, id, kind, sender_id, expires_at, bytes)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    roomId,
    row.seq,
    row.id,
    row.kind,
    row.senderId,
    row.expiresAt,
    row.bytes,
  ],

  /** The id stays, so that the envelope cannot be sent again. */
  blank: (roomId: string, seq: number): Statement => [
    "UPDATE records SET bytes = NULL WHERE room_id = $1 AND seq = $2",
    roomId,
    seq,
  ],

  clear: (roomId: string): Statement => [
    "DELETE FROM records WHERE room_id = $1",
    roomId,
  ],

  /** Returns how many rows were due. */
  async removeExpired(now: number, most: number): Promise<number> {
    const rooms = await sql.query<{
      roomId: string;
      first: number;
      last: number;
      count: number;
    }>(
      `SELECT room_id AS "roomId", MIN(seq) AS first, MAX(seq) AS last, COUNT(*) AS count
       FROM (SELECT room_id, seq FROM records WHERE expires_at <= $1 ORDER BY expires_at LIMIT $2) AS due
       GROUP BY room_id ORDER BY room_id`,
      now,
      most,
    );
    const due =
      "FROM records WHERE room_id = $1 AND seq >= $2 AND seq <= $3 AND expires_at <= $4";
    const rows = rooms.reduce((sum, { count }) => sum + count, 0);
    await sql.commit(
      rooms.flatMap(({ roomId, first, last }): Statement[] => [
        [
          `UPDATE rooms SET used_bytes = used_bytes - (SELECT COALESCE(SUM(length(bytes)), 0) ${due}) WHERE id = $1`,
          ...[roomId, first, last, now],
        ],
        [`DELETE ${due}`, roomId, first, last, now],
      ]),
      rows,
    );
    return rows;
  },
});
