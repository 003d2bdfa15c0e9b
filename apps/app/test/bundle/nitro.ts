// The C++ objects behind quick-crypto and MMKV, as their *.nitro.ts specs have
// them. The libraries' own JavaScript is in the bundle, and calls these.
import { randomFillSync } from "node:crypto";
import { version } from "react-native-nitro-modules/package.json";
import { createMMKV, deleteMMKV } from "../standIns/mmkv";
import * as crypto from "../standIns/quickCrypto";
import { bytesIn } from "./hermes";
import type { Realm } from "./hermes";

export function nitroModules(realm: Realm) {
  const out = (bytes: Uint8Array) => bytesIn(realm, bytes).buffer;
  function bytes(buffer: ArrayBuffer) {
    if (!(buffer instanceof realm.ArrayBuffer))
      throw new TypeError("Nitro takes an ArrayBuffer here.");
    return Buffer.from(buffer);
  }

  function createCipher({ isCipher, cipherType, cipherKey, iv }) {
    const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
    const cipher = create(cipherType, bytes(cipherKey), bytes(iv));
    return {
      setAAD: (data) => (cipher.setAAD(bytes(data)), true),
      setAuthTag: (tag) => (cipher.setAuthTag(bytes(tag)), true),
      getAuthTag: () => out(cipher.getAuthTag()),
      update: (data) => out(cipher.update(bytes(data))),
      final: () => out(cipher.final()),
    };
  }

  const hybrids = {
    CipherFactory: () => ({ createCipher }),
    EdKeyPair() {
      let ed: crypto.Ed;
      return {
        setCurve: (curve) => (ed = new crypto.Ed(curve)),
        verify: (signature, message, key) =>
          ed.verify(bytes(signature), bytes(message), bytes(key)),
        diffieHellman: (secret, theirs) =>
          out(Buffer.from(ed.getSharedSecret(bytes(secret), bytes(theirs)))),
      };
    },
    Hash() {
      let hash: ReturnType<typeof crypto.createHash>;
      return {
        createHash: (name) => (hash = crypto.createHash(name)),
        update: (data) => hash.update(bytes(data)),
        digest: () => out(hash.digest()),
      };
    },
    Hkdf: () => ({
      deriveKeySync: (name, key, salt, info, length) =>
        out(
          crypto.hkdfSync(name, bytes(key), bytes(salt), bytes(info), length),
        ),
    }),
    Random: () => ({
      randomFillSync(buffer, offset, size) {
        randomFillSync(bytes(buffer), offset, size);
        return buffer;
      },
    }),
    Utils: () => ({}),
    MMKVFactory: () => ({ initializeMMKV() {}, createMMKV, deleteMMKV }),
    MMKVPlatformContext: () => ({ getBaseDirectory: () => "mmkv" }),
  };
  return {
    version,
    createHybridObject: (name: string) => hybrids[name]?.() ?? {},
  };
}
