import {
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync as hkdf,
  verify,
} from "node:crypto";
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";

export { Buffer } from "node:buffer";
export { argon2, createHash, randomBytes } from "node:crypto";

export const hkdfSync = (...args: Parameters<typeof hkdf>) =>
  Buffer.from(hkdf(...args));

/** As in XChaCha20Poly1305Cipher.cpp: `update` only buffers, and an empty input skips the tag. */
function cipher(
  isSealing: boolean,
  name: string,
  key: Uint8Array,
  nonce: Uint8Array,
) {
  if (name !== "xchacha20-poly1305")
    throw new TypeError(`Unsupported cipher ${name}`);
  let [data, context, tag]: Uint8Array[] = [Buffer.alloc(0), Buffer.alloc(0)];
  return {
    setAAD: (bytes: Buffer) => void (context = bytes),
    setAuthTag: (bytes: Buffer) => void (tag = bytes),
    getAuthTag() {
      if (!tag) throw new Error("getAuthTag must be called after final()");
      return Buffer.from(tag);
    },
    update(bytes: Uint8Array) {
      data = Buffer.concat([data, bytes]);
      return Buffer.alloc(0);
    },
    final() {
      const aead = xchacha20poly1305(key, nonce, context);
      if (!isSealing)
        return Buffer.from(
          data.length ? aead.decrypt(Buffer.concat([data, tag])) : data,
        );
      const sealed = aead.encrypt(data);
      tag = sealed.subarray(-16);
      return Buffer.from(sealed.subarray(0, -16));
    },
  };
}

export const createCipheriv = cipher.bind(null, true);
export const createDecipheriv = cipher.bind(null, false);

const der = (prefix: string, raw: Uint8Array) => ({
  key: Buffer.concat([Buffer.from(prefix, "hex"), raw]),
  format: "der" as const,
});

/** Takes raw keys, as HybridEdKeyPair.cpp does, and runs on OpenSSL like it. */
export class Ed {
  private readonly oid: string;

  constructor(curve: "ed25519" | "x25519") {
    this.oid = curve === "ed25519" ? "2b6570" : "2b656e";
  }

  async verify(signature: Uint8Array, message: Uint8Array, key: Uint8Array) {
    return verify(null, message, this.publicKey(key), signature);
  }

  getSharedSecret(secretKey: Uint8Array, publicKey: Uint8Array) {
    const privateKey = createPrivateKey({
      ...der(`302e02010030050603${this.oid}04220420`, secretKey),
      type: "pkcs8",
    });
    return new Uint8Array(
      diffieHellman({ privateKey, publicKey: this.publicKey(publicKey) }),
    ).buffer;
  }

  private publicKey(raw: Uint8Array) {
    return createPublicKey({
      ...der(`302a30050603${this.oid}032100`, raw),
      type: "spki",
    });
  }
}
