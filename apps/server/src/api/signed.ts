import {
  authenticate,
  isRefusal,
  LIMITS,
  memberIdOf,
  Refusal,
} from "@alcove/protocol";
import express from "express";
import { crypto } from "../crypto";
import { reportFailure } from "../report";
import type { Context } from "../context";
import type { Bytes, RefusalCode, SigningKey } from "@alcove/protocol";
import type { ErrorRequestHandler, Request } from "express";

export const rawBody = express.raw({
  type: () => true,
  limit: LIMITS.backupBytes + 1024,
  inflate: false,
});

export const bodyOf = (request: Request): Bytes =>
  request.body instanceof Uint8Array ? request.body : new Uint8Array();

/** The key that signed this request. Throws a `Refusal`. */
export async function signerOf(
  context: Context,
  request: Request,
  bodyHash = crypto.sha256(bodyOf(request)),
): Promise<SigningKey> {
  const key = await authenticate(
    crypto,
    request.get("authorization") ?? "",
    { method: request.method, path: request.originalUrl, bodyHash },
    context.origins,
    context.now(),
  );
  if (!key) throw new Refusal("bad-signature");
  return key;
}

/** The member whose key this is. Throws a `Refusal` for anyone else. */
export async function memberOf(
  context: Context,
  roomId: string,
  key: SigningKey,
): Promise<string> {
  const memberId = memberIdOf(crypto, key);
  const { governance } = await context.log.states.load(roomId);
  if (!governance.members[memberId]) throw new Refusal("not-member");
  return memberId;
}

const STATUS: Partial<Record<RefusalCode, number>> = {
  malformed: 400,
  "bad-signature": 401,
  "not-member": 403,
  "not-yours": 403,
  "unknown-room": 404,
  "too-large": 413,
  "unknown-blob": 404,
  busy: 429,
  "slow-down": 429,
  "room-storage-full": 507,
  "server-full": 507,
  storage: 507,
};

function codeOf(error: unknown): RefusalCode {
  if (isRefusal(error)) return error.code;
  const { status = 500 } = Object(error) as { status?: number };
  if (status < 500) return status === 413 ? "too-large" : "malformed";
  reportFailure("A request", error);
  return "storage";
}

// Express's own handler would log the error, and with it the path.
export const answerRefusal: ErrorRequestHandler = (
  error,
  _,
  response,
  _next,
) => {
  const code = codeOf(error);
  if (response.headersSent) response.destroy();
  else
    response.status(STATUS[code] ?? 409).json({
      code,
      retryAfterMs: isRefusal(error) ? error.retryAfterMs : undefined,
    });
};
