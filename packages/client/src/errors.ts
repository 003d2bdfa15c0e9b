import { isRefusal } from "@alcove/protocol";
import type { RefusalCode } from "@alcove/protocol";

const STORAGE_CODES = [
  "device-storage",
  "device-full",
  "device-erased",
] as const;

export type StorageCode = (typeof STORAGE_CODES)[number];

/** Which side has to update, when an app and a server speak different versions. */
export type Mismatch = "app-outdated" | "server-outdated";

type ClientCode =
  | "unreachable"
  | Mismatch
  | "not-alcove"
  | "refused"
  | "server-failed"
  | "false-answer"
  | "backup-unreadable"
  | StorageCode
  | "closed"
  | "unconfirmed"
  | "wiped"
  | "member-gone"
  | "too-late"
  | "bad-pin"
  | "wrong-pin"
  | "must-wait"
  | "biometrics-changed"
  | "blank"
  | "too-long"
  | "not-an-emoji"
  | "too-many-reactions"
  | "not-admin"
  | "already-paired"
  | "room-too-new"
  | "read-only"
  | "message-gone"
  | "file-too-large"
  | "file-damaged"
  | "file-gone"
  | "cancelled";

export type ErrorCode = ClientCode | RefusalCode;

export class ClientError extends Error {
  constructor(readonly code: ClientCode) {
    super(code);
    this.name = "ClientError";
  }
}

/** The code of an expected failure, or null for a fault in the program. */
export const errorCode = (error: unknown): ErrorCode | null =>
  error instanceof ClientError || isRefusal(error) ? error.code : null;

export const storageCode = (error: unknown): StorageCode | null =>
  STORAGE_CODES.find((code) => code === errorCode(error)) ?? null;

/** What a failure of the device's storage means for its user. */
export function storageError(error: unknown): ClientError {
  if (error instanceof ClientError) return error;
  const isFull = Object(error).name === "QuotaExceededError";
  return new ClientError(isFull ? "device-full" : "device-storage");
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ClientError("cancelled");
}

/** For work that will be tried again: a failure of the link or the server is no news. */
export const isWorthReporting = (error: unknown) =>
  !errorCode(error) || storageCode(error) !== null;
