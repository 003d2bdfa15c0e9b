import { collectBlob, sourceOfBlob } from "./blobs.web";
import type { Plaintext } from "./plaintext";

const DOWNLOAD_STARTS_MS = 10_000;

/** By URL. To fetch one from there, WebKit would read all of it into memory. */
const picked = new Map<string, Blob>();

export const plaintext: Plaintext = {
  async take({ uri, file }) {
    if (file) picked.set(uri, file);
    return uri;
  },
  open: async (uri) =>
    sourceOfBlob(picked.get(uri) ?? (await (await fetch(uri)).blob())),
  discard(uri) {
    picked.delete(uri);
    URL.revokeObjectURL(uri);
  },
  sweep() {},
  async save(name, decrypt) {
    const blob = await collectBlob((sink) => decrypt(async () => sink));
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_MS);
  },
  share: null,
};
