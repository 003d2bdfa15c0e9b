import { annexesTable } from "./repositories/annexes";
import { blobsTable } from "./repositories/blobs";
import { clockTable } from "./repositories/clock";
import { gapsTable } from "./repositories/gaps";
import { horizonsTable } from "./repositories/horizons";
import { receiptsTable } from "./repositories/receipts";
import { recordsTable } from "./repositories/records";
import { roomsTable } from "./repositories/rooms";
import type { Sql } from "./sql";

export const openTables = (sql: Sql) => ({
  sql,
  rooms: roomsTable(sql),
  records: recordsTable(sql),
  annexes: annexesTable(sql),
  horizons: horizonsTable(sql),
  gaps: gapsTable(sql),
  receipts: receiptsTable(sql),
  blobs: blobsTable(sql),
  clock: clockTable(sql),
});

export type Tables = ReturnType<typeof openTables>;
