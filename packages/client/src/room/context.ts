import type { Mismatch } from "../errors";
import type { Reach } from "../net/connection";
import type { Rest } from "../net/rest";
import type { Ports } from "../ports";
import type { Slices } from "../slices";
import type { MasterKey, RoomEntry } from "@alcove/protocol";

/** What a room needs from the identity that it belongs to. */
export interface RoomContext {
  id: string;
  server: string;
  ports: Ports;
  master: MasterKey;
  slices: Slices;
  rest(): Rest;
  reach(): Reach;
  mismatch(): Mismatch | null;
  serverNow(): number;
  /** Null until the server has told its time. */
  knownServerTime(): number | null;
  backupEntry(): RoomEntry | undefined;
  noteInBackup(notes: Partial<RoomEntry>): void;
  sharesReceipts(): boolean;
  creationToken(): string | undefined;
  /** The app is in front and unlocked. */
  isAttended(): boolean;
}
