import type { BackupStore } from "./backups/store";
import type { Hub } from "./log/hub";
import type { RoomLog } from "./log/roomLog";
import type { Stores } from "./log/stores";
import type { Calls } from "./voice/calls";

/** What every route and socket shares. */
export interface Context extends Stores {
  backups: BackupStore;
  hub: Hub;
  log: RoomLog;
  calls: Calls;
  /** From the configuration, never from a request's headers. */
  origins: string[];
  stunPort: number | null;
  /** Whether `X-Forwarded-For` from this address is believed. */
  trustsProxy(address: string, hop: number): boolean;
}
