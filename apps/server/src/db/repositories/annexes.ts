import type { Sql, Statement } from "../sql";
import type { Bytes } from "@alcove/protocol";

export interface RosterRow {
  seq: number;
  /** 1 if no reader can work the roster out from the records before it. */
  isForAll: number;
  roster: Bytes;
  nicknames: Bytes | null;
}

const ROSTER_COLUMNS = `seq, is_for_all AS "isForAll", roster, nicknames`;

/** What is kept beside each epoch: its roster and nicknames, and the members' wraps. */
export const annexesTable = (sql: Sql) => ({
  /** Those in the span that are for all, and the one at `rosterSeq`. */
  rosters: (roomId: string, [first, last]: number[], rosterSeq: number) =>
    sql.query<RosterRow>(
      `SELECT ${ROSTER_COLUMNS} FROM rosters
       WHERE room_id = $1 AND seq >= $2 AND seq <= $3 AND (is_for_all = 1 OR seq = $4)`,
      ...[roomId, first ?? 0, last ?? 0, rosterSeq],
    ),

  wrapsOfMember: (roomId: string, [first, last]: number[], memberId: string) =>
    sql.query<{ seq: number; wrap: Bytes }>(
      `SELECT records.seq, (
         SELECT wrap FROM wraps
         WHERE wraps.room_id = $1 AND wraps.seq = records.seq AND member_id = $2
       ) AS wrap
       FROM records WHERE room_id = $1 AND seq >= $3 AND seq <= $4
         AND kind <> 'content' AND kind = 'epoch'`,
      ...[roomId, memberId, first ?? 0, last ?? 0],
    ),

  async wrapsOfEpoch(roomId: string, seq: number) {
    const rows = await sql.query<{ memberId: string; wrap: Bytes }>(
      `SELECT member_id AS "memberId", wrap FROM wraps WHERE room_id = $1 AND seq = $2`,
      roomId,
      seq,
    );
    return new Map(rows.map(({ memberId, wrap }) => [memberId, wrap]));
  },

  insertRoster: (roomId: string, row: RosterRow): Statement => [
    `INSERT INTO rosters (room_id, seq, is_for_all, roster, nicknames)
     VALUES ($1, $2, $3, $4, $5)`,
    ...[roomId, row.seq, row.isForAll, row.roster, row.nicknames],
  ],

  putWrap: (
    roomId: string,
    seq: number,
    id: string,
    wrap: Bytes,
  ): Statement => [
    `INSERT INTO wraps (room_id, seq, member_id, wrap) VALUES ($1, $2, $3, $4)
     ON CONFLICT (room_id, seq, member_id) DO UPDATE SET wrap = $4`,
    ...[roomId, seq, id, wrap],
  ],

  /** Drops the roster of an epoch that is over, unless someone starts from it. */
  prune(roomId: string, seq: number): Statement[] {
    const unused = `FROM rosters WHERE room_id = $1 AND seq = $2 AND is_for_all = 0
      AND NOT EXISTS (SELECT 1 FROM horizons WHERE room_id = $1 AND roster_seq = $2)`;
    return [
      [
        `UPDATE rooms SET used_bytes = used_bytes
           - (SELECT COALESCE(SUM(length(roster) + COALESCE(length(nicknames), 0)), 0) ${unused})
         WHERE id = $1`,
        ...[roomId, seq],
      ],
      [`DELETE ${unused}`, roomId, seq],
    ];
  },

  clear: (roomId: string): Statement[] => [
    ["DELETE FROM rosters WHERE room_id = $1", roomId],
    ["DELETE FROM wraps WHERE room_id = $1", roomId],
  ],
});
