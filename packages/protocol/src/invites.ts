import { sha256 } from "@noble/hashes/sha2.js";
import { base32nopad, utf8 } from "@scure/base";
import { readServerAddress } from "./address";
import { concatBytes, formatUuid, labelled, uuidBytes } from "./encoding";
import { PIN_BYTES } from "./succession";
import type { Bytes } from "./encoding";
import type { InviteSecret } from "./keyTypes";

export interface Invite {
  server: string;
  roomId: string;
  secret: InviteSecret;
  /** Names the latest succession link. A link of version 1 has none. */
  pin?: Bytes;
}

export type InviteProblem =
  "not-an-invite" | "cut-off" | "damaged" | "newer-version" | "not-https";

export type InviteReading =
  ({ ok: true } & Invite) | { ok: false; reason: InviteProblem };

const NEWEST_VERSION = 2;
const HEADER_BYTES = 3;
const SECRET_END = HEADER_BYTES + 16 + 32;
const CHECK_BYTES = 4;
const LONGEST_TEXT = 20_000;

// Base32 has no punctuation for a chat app to trim, and survives a change of case.
function writeToken({ roomId, secret, pin }: Invite, server: string): string {
  const address = utf8.decode(server);
  const payload = concatBytes(
    Uint8Array.of(pin ? 2 : 1, address.length >> 8, address.length & 0xff),
    uuidBytes(roomId),
    secret,
    pin ?? new Uint8Array(),
    address,
  );
  const check = sha256(labelled("invite-check", payload));
  return base32nopad
    .encode(concatBytes(payload, check.subarray(0, CHECK_BYTES)))
    .toLowerCase();
}

export const writeInvite = (invite: Invite, form: "app" | "web") =>
  form === "app"
    ? `alcove://join#${writeToken(invite, invite.server)}`
    : `${invite.server}/join#${writeToken(invite, "")}`;

// The place, a query that a tracker put before the fragment, and the token,
// which mail programs may have wrapped over several lines.
const LINK =
  /(?:alcove:\/{2,3}|((?:https?:\/\/)?(?:[a-z0-9][a-z0-9._-]{0,252}|\[[0-9a-f:]+\])(?::\d+)?)\/)join(?![a-z0-9])\/?(?:\?[^#\s]*?(?=#|%23|%2523))?(?:#|%23|%2523)?((?:[a-z0-9]|[ \t]*\r?\n[> \t]*)*)/gi;

const decode = (token: string) =>
  base32nopad.decode(token.padEnd(Math.ceil(token.length / 8) * 8, "A"));

function readToken(token: string, origin: string | undefined): InviteReading {
  if (token.length < 8) return { ok: false, reason: "cut-off" };
  try {
    const [version = 0, high = 0, low = 0] = decode(token.slice(0, 8));
    if (version === 0 || version > NEWEST_VERSION)
      return {
        ok: false,
        reason: version > 0 && version < 8 ? "newer-version" : "damaged",
      };
    const pinEnd = SECRET_END + (version === 1 ? 0 : PIN_BYTES);
    const addressEnd = pinEnd + (high << 8) + low;
    const length = Math.ceil(((addressEnd + CHECK_BYTES) * 8) / 5);
    if (token.length < length) return { ok: false, reason: "cut-off" };
    const written = token.slice(0, length);
    const bytes = decode(written);
    const embedded = utf8.encode(bytes.subarray(pinEnd, addressEnd));
    const invite = {
      server: embedded || (origin ?? ""),
      roomId: formatUuid(bytes.subarray(HEADER_BYTES, HEADER_BYTES + 16)),
      secret: bytes.slice(
        HEADER_BYTES + 16,
        SECRET_END,
      ) as Bytes as InviteSecret,
      ...(version > 1 && { pin: bytes.slice(SECRET_END, pinEnd) }),
    };
    if (writeToken(invite, embedded) !== written.toLowerCase())
      return { ok: false, reason: "damaged" };
    const address = readServerAddress(invite.server);
    if (address.ok) return { ok: true, ...invite, server: address.server };
    return {
      ok: false,
      reason: address.reason === "not-https" ? "not-https" : "damaged",
    };
  } catch {
    return { ok: false, reason: "damaged" };
  }
}

/** Finds an invite in whatever text it was passed on in. */
export function readInvite(text: string): InviteReading {
  const visible = text.slice(0, LONGEST_TEXT).replace(/\p{Cf}/gu, "");
  let problem: InviteReading | undefined;
  for (const [, origin, token = ""] of visible.matchAll(LINK)) {
    const reading = readToken(
      token.replace(/[>\s]/g, "").toUpperCase(),
      origin,
    );
    if (reading.ok) return reading;
    problem ??= reading;
  }
  return problem ?? { ok: false, reason: "not-an-invite" };
}
