import type { Sql, Statement } from "../sql";

export interface BlobRow {
  id: string;
  roomId: string;
  uploaderId: string;
  envelopeId: string | null;
  size: number;
}

const COLUMNS = `id, room_id AS "roomId", uploader_id AS "uploaderId", envelope_id AS "envelopeId", size`;

export const blobsTable = (sql: Sql) => ({
  async findLive(id: string, now: number): Promise<BlobRow | undefined> {
    const [row] = await sql.query<BlobRow>(
      `SELECT ${COLUMNS} FROM blobs WHERE id = $1 AND (expires_at IS NULL OR expires_at > $2)`,
      id,
      now,
    );
    return row;
  },

  expired: (now: number, most: number) =>
    sql.query<BlobRow>(
      `SELECT ${COLUMNS} FROM blobs WHERE expires_at <= $1 LIMIT $2`,
      now,
      most,
    ),

  insert: (blob: Omit<BlobRow, "envelopeId">, expiresAt: number): Statement => [
    "INSERT INTO blobs (id, room_id, uploader_id, size, expires_at) VALUES ($1, $2, $3, $4, $5)",
    ...[blob.id, blob.roomId, blob.uploaderId, blob.size, expiresAt],
  ],

  claim: (
    id: string,
    envelopeId: string,
    expiresAt: number | null,
  ): Statement => [
    "UPDATE blobs SET envelope_id = $1, expires_at = $2 WHERE id = $3",
    ...[envelopeId, expiresAt, id],
  ],

  // Marked in the record's own commit, so that a crash leaves the rest to the purge.
  condemn: (id: string): Statement => [
    "UPDATE blobs SET expires_at = 0 WHERE id = $1",
    id,
  ],

  condemnEnvelope: (roomId: string, envelopeId: string): Statement => [
    "UPDATE blobs SET expires_at = 0 WHERE room_id = $1 AND envelope_id = $2",
    ...[roomId, envelopeId],
  ],

  /** The room's count starts again from zero, so these no longer weigh on it. */
  condemnRoom: (roomId: string): Statement => [
    "UPDATE blobs SET expires_at = 0, size = 0 WHERE room_id = $1",
    roomId,
  ],

  remove: ({ id, roomId }: BlobRow): Statement[] => [
    [
      `UPDATE rooms SET used_bytes = used_bytes - (SELECT COALESCE(SUM(size), 0) FROM blobs WHERE id = $1)
       WHERE id = $2`,
      ...[id, roomId],
    ],
    ["DELETE FROM blobs WHERE id = $1", id],
  ],
});
