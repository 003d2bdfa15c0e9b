import * as ed25519 from "@noble/ed25519";
import { sha512 } from "@noble/hashes/sha2.js";
import { fromHex } from "./encoding";
import type { Bytes } from "./encoding";
import type {
  ExchangeKey,
  ExchangeSecret,
  SigningKey,
  SigningSecret,
} from "./keyTypes";
import type { Primitives } from "./primitives";

ed25519.hashes.sha512 = sha512;

export interface SigningKeys {
  signingSecret: SigningSecret;
  signingKey: SigningKey;
}

export interface ExchangeKeys {
  exchangeSecret: ExchangeSecret;
  exchangeKey: ExchangeKey;
}

export const signingKeys = (secret: Bytes): SigningKeys => ({
  signingSecret: secret as SigningSecret,
  signingKey: ed25519.getPublicKey(secret) as Bytes as SigningKey,
});

export const sign = (keys: SigningKeys, message: Bytes): Bytes =>
  ed25519.sign(message, keys.signingSecret);

const X25519_BASE_POINT = fromHex("09".padEnd(64, "0"));

export const exchangeKeys = async (
  crypto: Primitives,
  secret: Bytes,
): Promise<ExchangeKeys> => ({
  exchangeSecret: secret as ExchangeSecret,
  exchangeKey: (await crypto.x25519(secret, X25519_BASE_POINT)) as ExchangeKey,
});

// Little-endian, as on the wire: the field's prime, the group's order, and the
// five y coordinates that the eight points of small order share.
const PRIME = fromHex(`ed${"ff".repeat(30)}7f`);
const ORDER = fromHex(`edd3f55c1a631258d69cf7a2def9de14${"00".repeat(15)}10`);
const SMALL_ORDER_Y = [
  "00".repeat(32),
  "01".padEnd(64, "0"),
  `ec${"ff".repeat(30)}7f`,
  "26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05",
  "c7176a703d4dd84fba3c0b760d10670f2a2053fa2c39ccc64ec7fd7792ac037a",
].map(fromHex);

function compare(value: Bytes, other: Bytes, topMask = 0xff, at = 0): number {
  let difference = ((value[at + 31] ?? 0) & topMask) - (other[31] ?? 0);
  for (let i = 30; difference === 0 && i >= 0; i--)
    difference = (value[at + i] ?? 0) - (other[i] ?? 0);
  return difference;
}

const isPlainPoint = (point: Bytes) =>
  compare(point, PRIME, 0x7f) < 0 &&
  SMALL_ORDER_Y.every((y) => compare(point, y, 0x7f) !== 0);

/**
 * Libraries differ on non-canonical and small-order inputs, so those are
 * refused here: every platform must reach the same verdict on a record.
 */
export async function verify(
  crypto: Primitives,
  publicKey: SigningKey,
  message: Bytes,
  signature: Bytes | undefined,
): Promise<boolean> {
  return (
    publicKey.length === 32 &&
    signature?.length === 64 &&
    isPlainPoint(publicKey) &&
    isPlainPoint(signature) &&
    compare(signature, ORDER, 0xff, 32) < 0 &&
    crypto.verify(publicKey, message, signature).catch(() => false)
  );
}

/** Too slow for every envelope, so it runs once, when a member joins. */
export async function areStrongKeys(
  crypto: Primitives,
  keys: { signingKey: SigningKey; exchangeKey: ExchangeKey },
): Promise<boolean> {
  try {
    await crypto.x25519(X25519_BASE_POINT, keys.exchangeKey);
    return (
      compare(keys.exchangeKey, PRIME) < 0 &&
      isPlainPoint(keys.signingKey) &&
      ed25519.Point.fromBytes(keys.signingKey).isTorsionFree()
    );
  } catch {
    return false;
  }
}
