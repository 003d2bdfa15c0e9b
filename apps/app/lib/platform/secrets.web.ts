import { withDatabase } from "./database.web";
import type { Biometrics, SecretStore } from "@alcove/client";

/** Each value is under a WebCrypto key that scripts can use and cannot export. */
export const secrets: SecretStore = {
  async get(name) {
    const stored = await withDatabase((database) =>
      database.get("secrets", name),
    );
    if (!stored) return null;
    const { key, iv, cipher } = stored;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, cipher),
    );
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey(
      { name: "AES-GCM", length: 256 },
      false,
      ["encrypt", "decrypt"],
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const cipher = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv },
      key,
      new TextEncoder().encode(value),
    );
    await withDatabase((database) => {
      const transaction = database.transaction("secrets", "readwrite", {
        durability: "strict",
      });
      // The transaction's own failure names the cause.
      transaction.store.put({ key, iv, cipher }, name).catch(() => undefined);
      return transaction.done;
    });
  },
  remove: (name) =>
    withDatabase((database) => database.delete("secrets", name)),
};

/** A browser has no store that only a fingerprint opens, so the PIN is the one way. */
export const biometrics: Biometrics = {
  isAvailable: async () => false,
  confirm: async () => false,
  keep: () => Promise.reject(new Error("A browser has no biometric store.")),
  fetch: async () => null,
  forget: async () => {},
};
