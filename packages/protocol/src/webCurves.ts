// WebCrypto's curves. Older browsers lack them, so noble answers whenever it rejects.
import { ed25519, x25519 as nobleX25519 } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, equalBytes } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import { LRUCache } from "lru-cache";
import type { Bytes } from "./encoding";
import type { Primitives } from "./primitives";

// RFC 8410, section 7: WebCrypto takes a private key only inside PKCS #8.
const X25519_PKCS8 = hexToBytes("302e020100300506032b656e04220420");

const source = (bytes: Bytes) => bytes as Uint8Array<ArrayBuffer>;

const verifyingKeys = new LRUCache<string, Promise<CryptoKey>>({
  max: 4096,
  memoMethod: (hex) =>
    crypto.subtle.importKey("raw", hexToBytes(hex), "Ed25519", false, [
      "verify",
    ]),
});

/** A member's key is one array for many messages, which spares the hex. */
const importedAs = new WeakMap<Bytes, CryptoKey>();

async function importVerifyingKey(publicKey: Bytes): Promise<CryptoKey> {
  const key = await verifyingKeys.memo(bytesToHex(publicKey));
  importedAs.set(publicKey, key);
  return key;
}

/** RFC 8032's equation without the cofactor. noble's `verify` has it, and accepts more. */
function verifyByNoble(publicKey: Bytes, message: Bytes, signature: Bytes) {
  const { Point } = ed25519;
  const [r, s] = [signature.subarray(0, 32), signature.subarray(32)];
  const digest = sha512(concatBytes(r, publicKey, message));
  const challenge = Point.Fn.create(bytesToNumberLE(digest));
  const expected = Point.BASE.multiplyUnsafe(bytesToNumberLE(s)).subtract(
    Point.fromBytes(publicKey).multiplyUnsafe(challenge),
  );
  return equalBytes(expected.toBytes(), r);
}

export const verify: Primitives["verify"] = async (
  publicKey,
  message,
  signature,
) => {
  try {
    return await crypto.subtle.verify(
      "Ed25519",
      importedAs.get(publicKey) ?? (await importVerifyingKey(publicKey)),
      source(signature),
      source(message),
    );
  } catch {
    return verifyByNoble(publicKey, message, signature);
  }
};

export const x25519: Primitives["x25519"] = async (secretKey, publicKey) => {
  const { subtle } = crypto;
  const pkcs8 = concatBytes(X25519_PKCS8, secretKey);
  try {
    const [own, peer] = await Promise.all([
      subtle.importKey("pkcs8", pkcs8, "X25519", false, ["deriveBits"]),
      subtle.importKey("raw", source(publicKey), "X25519", false, []),
    ]);
    const algorithm = { name: "X25519", public: peer };
    return new Uint8Array(await subtle.deriveBits(algorithm, own, 256));
  } catch {
    return nobleX25519.getSharedSecret(secretKey, publicKey);
  }
};
