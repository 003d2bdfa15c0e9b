import { concatBytes, labelled, toHex } from "./encoding";
import type { Bytes, Part } from "./encoding";

export interface Argon2Cost {
  memoryKiB: number;
  iterations: number;
}

/** What each platform supplies. All of them give the same bytes. */
export interface Primitives {
  random(length: number): Bytes;
  seedEntropy(): Bytes;
  sha256(data: Bytes): Bytes;
  sha256Stream(): { update(data: Bytes): unknown; digest(): Bytes };
  /** SHA-256, from the library that the phone uses for the backup's id. */
  backupDigest(data: Bytes): Promise<Bytes>;
  /** HKDF-SHA-256 with no salt and 32 bytes of output. */
  hkdf(key: Bytes, info: Bytes): Bytes;
  /** XChaCha20-Poly1305; the tag follows the ciphertext. */
  encrypt(key: Bytes, nonce: Bytes, context: Bytes, plain: Bytes): Bytes;
  /** Throws if the tag is wrong. */
  decrypt(key: Bytes, nonce: Bytes, context: Bytes, cipher: Bytes): Bytes;
  /** Cofactorless Ed25519. Call it through `verify`, which adds strictness. */
  verify(publicKey: Bytes, message: Bytes, signature: Bytes): Promise<boolean>;
  /** Rejects if the peer's key has small order. */
  x25519(secretKey: Bytes, publicKey: Bytes): Promise<Bytes>;
  /** One lane and 32 bytes of output. */
  argon2id(password: string, salt: string, cost: Argon2Cost): Promise<Bytes>;
}

export const NONCE_BYTES = 24;
export const TAG_BYTES = 16;
export const SEALED_KEY_BYTES = NONCE_BYTES + 32 + TAG_BYTES;

export const hash = (crypto: Primitives, label: string, ...parts: Part[]) =>
  crypto.sha256(labelled(label, ...parts));

export const shortHash = (digest: Bytes) => toHex(digest.subarray(0, 16));

export const derive = (
  crypto: Primitives,
  key: Bytes,
  label: string,
  ...parts: Part[]
) => crypto.hkdf(key, labelled(label, ...parts));

export function tryDecrypt(
  crypto: Primitives,
  key: Bytes,
  nonce: Bytes,
  context: Bytes,
  cipher: Bytes,
): Bytes | null {
  // The phone's library skips the tag check for an empty plaintext.
  if (cipher.length <= TAG_BYTES) return null;
  try {
    return crypto.decrypt(key, nonce, context, cipher);
  } catch {
    return null;
  }
}

/** A random nonce followed by the ciphertext. */
export function seal(
  crypto: Primitives,
  key: Bytes,
  context: Bytes,
  plain: Bytes,
): Bytes {
  const nonce = crypto.random(NONCE_BYTES);
  return concatBytes(nonce, crypto.encrypt(key, nonce, context, plain));
}

export function unseal(
  crypto: Primitives,
  key: Bytes,
  context: Bytes,
  sealed: Bytes,
): Bytes | null {
  const nonce = sealed.subarray(0, NONCE_BYTES);
  return tryDecrypt(crypto, key, nonce, context, sealed.subarray(NONCE_BYTES));
}
