import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { argon2idAsync } from "@noble/hashes/argon2.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { verify, x25519 } from "./webCurves";
import type { Primitives } from "./primitives";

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
  verify,
  x25519,
  argon2id: (password, salt, { memoryKiB, iterations }) =>
    argon2idAsync(password, salt, {
      m: memoryKiB,
      t: iterations,
      p: 1,
      dkLen: 32,
    }),
};
