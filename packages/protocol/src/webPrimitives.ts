import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { argon2idAsync } from "@noble/hashes/argon2.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  randomBytes,
} from "@noble/hashes/utils.js";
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

/** WebCrypto and noble: for browsers, the server and tests. */
export const webPrimitives: Primitives = {
  random: randomBytes,
  seedEntropy: () => randomBytes(32),
  sha256,
  sha256Stream: () => sha256.create(),
  backupDigest: async (data) => sha256(data),
  hkdf: (key, info) => hkdf(sha256, key, undefined, info, 32),
  encrypt: (key, nonce, context, plain) =>
    xchacha20poly1305(key, nonce, context).encrypt(plain),
  decrypt: (key, nonce, context, cipher) =>
    xchacha20poly1305(key, nonce, context).decrypt(cipher),
  verify: async (publicKey, message, signature) =>
    crypto.subtle.verify(
      "Ed25519",
      importedAs.get(publicKey) ?? (await importVerifyingKey(publicKey)),
      source(signature),
      source(message),
    ),
  async x25519(secretKey, publicKey) {
    const { subtle } = crypto;
    const pkcs8 = concatBytes(X25519_PKCS8, secretKey);
    const [own, peer] = await Promise.all([
      subtle.importKey("pkcs8", pkcs8, "X25519", false, ["deriveBits"]),
      subtle.importKey("raw", source(publicKey), "X25519", false, []),
    ]);
    const algorithm = { name: "X25519", public: peer };
    return new Uint8Array(await subtle.deriveBits(algorithm, own, 256));
  },
  argon2id: (password, salt, { memoryKiB, iterations }) =>
    argon2idAsync(password, salt, {
      m: memoryKiB,
      t: iterations,
      p: 1,
      dkLen: 32,
    }),
};
