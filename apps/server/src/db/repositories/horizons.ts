import type { Sql, Statement } from "../sql";

/** How far back a member is shown the log. */
export interface Horizon {
  /** The place of the first epoch of their invite. */
  firstPlace: number;
  /** The epoch whose roster they start from. Of what precedes it, they get only epochs. */
  rosterSeq: number;
}

/** For those who were there at the founding or the last wipe. */
export const WHOLE_LOG: Horizon = { firstPlace: 0, rosterSeq: 0 };

export const horizonsTable = (sql: Sql) => ({
  async find(roomId: string, memberId: string): Promise<Horizon> {
    const [row] = await sql.query<Horizon>(
      `SELECT first_place AS "firstPlace", roster_seq AS "rosterSeq"
       FROM horizons WHERE room_id = $1 AND member_id = $2`,
      roomId,
      memberId,
    );
    return row ?? WHOLE_LOG;
  },

  /** Keeps the one that the member has, if any. */
  insert: (roomId: string, memberId: string, horizon: Horizon): Statement => [
    `INSERT INTO horizons (room_id, member_id, first_place, roster_seq)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    ...[roomId, memberId, horizon.firstPlace, horizon.rosterSeq],
  ],

  remove: (roomId: string, memberId: string): Statement => [
    "DELETE FROM horizons WHERE room_id = $1 AND member_id = $2",
    roomId,
    memberId,
  ],

  clear: (roomId: string): Statement => [
    "DELETE FROM horizons WHERE room_id = $1",
    roomId,
  ],
});
