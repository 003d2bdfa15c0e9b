import { collectBlob, sourceOfBlob } from "./blobs.web";
import type { Plaintext } from "./plaintext";

const DOWNLOAD_STARTS_MS = 10_000;

export const plaintext: Plaintext = {
  take: async (uri) => uri,
  open: async (uri) => sourceOfBlob(await (await fetch(uri)).blob()),
  discard: (uri) => URL.revokeObjectURL(uri),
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
