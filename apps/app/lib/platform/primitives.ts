import { concatBytes, TAG_BYTES } from "@alcove/protocol";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  Ed,
  hkdfSync,
  randomBytes,
} from "react-native-quick-crypto";
import { argon2id } from "./argon2";
import type { Bytes, Primitives } from "@alcove/protocol";

const CIPHER = "xchacha20-poly1305";
const ed25519 = new Ed("ed25519", {});
const curve25519 = new Ed("x25519", {});

// A Buffer's `slice` shares memory, where callers expect a copy.
const plain = (buffer: Bytes) => new Uint8Array(buffer);

export const primitives: Primitives = {
  random: (length) => plain(randomBytes(length)),
  seedEntropy: () => getRandomValues(new Uint8Array(32)),
  sha256: (data) => plain(createHash("sha256").update(data).digest()),
  sha256Stream() {
    const hasher = createHash("sha256");
    return {
      update: (data) => hasher.update(data),
      digest: () => plain(hasher.digest()),
    };
  },
  backupDigest: async (data) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, plain(data))),
  // RFC 5869, section 2.2: no salt means a salt of zeros.
  hkdf: (key, info) =>
    plain(hkdfSync("sha256", key, new Uint8Array(32), info, 32)),
  encrypt(key, nonce, context, message) {
    const cipher = createCipheriv(CIPHER, key, nonce);
    cipher.setAAD(Buffer.from(context));
    return concatBytes(
      cipher.update(message),
      cipher.final(),
      cipher.getAuthTag(),
    );
  },
  decrypt(key, nonce, context, sealed) {
    const cipher = createDecipheriv(CIPHER, key, nonce);
    cipher.setAAD(Buffer.from(context));
    cipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)));
    return concatBytes(
      cipher.update(sealed.subarray(0, -TAG_BYTES)),
      cipher.final(),
    );
  },
  verify: (publicKey, message, signature) =>
    ed25519.verify(signature, message, publicKey),
  x25519: async (secretKey, publicKey) =>
    new Uint8Array(curve25519.getSharedSecret(secretKey, publicKey)),
  argon2id,
};
