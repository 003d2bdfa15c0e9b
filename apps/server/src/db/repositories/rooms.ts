import type { Sql, Statement } from "../sql";

export interface RoomPosition {
  head: number;
  controlHead: number;
  epochSeq: number;
}

export const roomsTable = (sql: Sql) => ({
  async find(id: string): Promise<RoomPosition | undefined> {
    const [row] = await sql.query<RoomPosition>(
      `SELECT head, control_head AS "controlHead", epoch_seq AS "epochSeq"
       FROM rooms WHERE id = $1`,
      id,
    );
    return row;
  },

  save: (id: string, room: RoomPosition): Statement => [
    `INSERT INTO rooms (id, head, control_head, epoch_seq) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET head = $2, control_head = $3, epoch_seq = $4`,
    id,
    room.head,
    room.controlHead,
    room.epochSeq,
  ],

  remove: (id: string): Statement => ["DELETE FROM rooms WHERE id = $1", id],
});
