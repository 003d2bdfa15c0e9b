import { isRefusal } from "@alcove/protocol";
import type { RefusalCode } from "@alcove/protocol";

type ClientCode =
  | "unreachable"
  | "not-alcove"
  | "refused"
  | "server-failed"
  | "false-answer"
  | "backup-unreadable"
  | "device-storage"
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
