import { LIMITS } from "@alcove/protocol";
import { queryIn } from "../sql";
import type { Sql, Statement } from "../sql";
import type { Horizon } from "./horizons";
import type { Bytes, EventOf } from "@alcove/protocol";

type RecordKind = "epoch" | "join" | "leave" | "setting" | "content";

export interface RecordRow {
  seq: number;
  /** For a record that was given back: the `seq` that it first had. */
  was: number | null;
  /** An envelope's own id; for other records, the hash of the body. */
  id: string;
  kind: RecordKind;
  senderId: string | null;
  expiresAt: number | null;
  bytes: Bytes | null;
}

export type StoredEntry = Pick<RecordRow, "seq" | "was" | "kind"> & {
  record: Bytes;
};

export type KnownRecord = Pick<
  RecordRow,
  "seq" | "was" | "kind" | "senderId"
> & {
  size: number;
};

const PLACE = "COALESCE(was, seq)";
const ENTRY = "seq, was, kind, bytes AS record";
const CONTROL = "kind <> 'content'";

const STREAMS = {
  control: CONTROL,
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
      `SELECT room_id AS "roomId", id, seq, was, kind, sender_id AS "senderId", COALESCE(length(bytes), 0) AS size
       FROM records WHERE substr(id, 1, 8)`,
      ids.map((id) => id.slice(0, 8)),
    ),

  controlFrom: (roomId: string, first: number, last: number) =>
    sql.query<StoredEntry>(
      `SELECT ${ENTRY} FROM records
       WHERE room_id = $1 AND seq >= $2 AND seq <= $3 AND ${CONTROL}
       ORDER BY seq`,
      roomId,
      first,
      last,
    ),

  /** Undefined if there is none, or if it was deleted. */
  async read(roomId: string, id: string): Promise<StoredEntry | undefined> {
    const [row] = await sql.query<StoredEntry>(
      `SELECT ${ENTRY} FROM records
       WHERE substr(id, 1, 8) = $1 AND id = $2 AND room_id || '' = $3 AND bytes IS NOT NULL`,
      ...[id.slice(0, 8), id, roomId],
    );
    return row;
  },

  /** The place of the first epoch after `place`. */
  async epochAfter(roomId: string, place: number): Promise<number | null> {
    const [row] = await sql.query<{ place: number | null }>(
      `SELECT MIN(${PLACE}) AS place FROM records
       WHERE room_id = $1 AND seq > $2 AND ${CONTROL} AND kind = 'epoch' AND ${PLACE} > $2`,
      ...[roomId, place],
    );
    return row?.place ?? null;
  },

  /** Oldest first, and cut to about a frame's worth of bytes. */
  async page(request: PageRange, horizon: Horizon, now: number) {
    const { roomId, stream, after, through, from, limit } = request;
    const { firstPlace, rosterSeq } = horizon;
    const served = `FROM records
      WHERE room_id = $1 AND seq > $2 AND seq <= $3 AND ${STREAMS[stream]}
        AND bytes IS NOT NULL AND (expires_at IS NULL OR expires_at > $4)
        AND ((${PLACE} >= $5 AND kind IN ('content', 'epoch')) OR (seq >= $6 AND ${CONTROL}))`;
    const shown = [now, firstPlace, rosterSeq];
    const start = Math.max(after, Math.min(firstPlace, rosterSeq) - 1);
    const sizes = await sql.query<{ seq: number; size: number }>(
      `SELECT seq, length(bytes) AS size ${served}
       ORDER BY seq ${from === "newest" ? "DESC" : "ASC"} LIMIT $7`,
      ...[roomId, start, through, ...shown, limit + 1],
    );
    let bytesLeft = LIMITS.frameBytes;
    const seqs = sizes
      .slice(0, limit)
      .filter(({ size }, index) => (bytesLeft -= size) >= 0 || index === 0)
      .map(({ seq }) => seq);
    if (seqs.length === 0) return { entries: [], more: false };
    const entries = await sql.query<StoredEntry>(
      `SELECT ${ENTRY} ${served} ORDER BY seq`,
      ...[roomId, Math.min(...seqs) - 1, Math.max(...seqs), ...shown],
    );
    return { entries, more: sizes.length > seqs.length };
  },

  insert: (roomId: string, row: RecordRow): Statement => [
    `INSERT INTO records (room_id, seq, id, kind, sender_id, expires_at, bytes, was)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    roomId,
    row.seq,
    row.id,
    row.kind,
    row.senderId,
    row.expiresAt,
    row.bytes,
    row.was,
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

  /** Erases the content up to a place, with its blobs, and leaves the rest. */
  wipeThrough(roomId: string, place: number): Statement[] {
    const wiped = `FROM records WHERE room_id = $1 AND kind = 'content' AND ${PLACE} <= $2`;
    return [
      `UPDATE rooms SET used_bytes = used_bytes - (SELECT COALESCE(SUM(length(bytes)), 0) ${wiped}) WHERE id = $1`,
      `UPDATE blobs SET expires_at = 0 WHERE room_id = $1 AND envelope_id IN (SELECT id ${wiped})`,
      `DELETE ${wiped}`,
    ].map((text) => [text, roomId, place]);
  },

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
