import type { Tables } from "./db/tables";
import type { Hub } from "./log/hub";
import type { RoomLog } from "./log/roomLog";

/** What every route and socket shares. */
export interface Context {
  tables: Tables;
  hub: Hub;
  log: RoomLog;
  /** From the configuration, never from a request's headers. */
  origins: string[];
  now(): number;
}
