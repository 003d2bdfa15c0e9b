import type { Plaintext } from "./plaintext";
import type { Source } from "@alcove/client";

const DOWNLOAD_STARTS_MS = 10_000;

const sourceOfBlob = (blob: Blob): Source => ({
  size: blob.size,
  read: async (start, length) =>
    new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  close() {},
});

export const plaintext: Plaintext = {
  take: async (uri) => uri,
  open: async (uri) => sourceOfBlob(await (await fetch(uri)).blob()),
  discard: (uri) => URL.revokeObjectURL(uri),
  sweep() {},
  async save(name, decrypt) {
    const parts: Blob[] = [];
    await decrypt(async () => ({
      write: async (bytes) =>
        parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
      close: async () => {},
      abort: async () => parts.splice(0),
    }));
    // Never the sender's type: an HTML or SVG blob would run in this origin.
    const href = URL.createObjectURL(
      new Blob(parts, { type: "application/octet-stream" }),
    );
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_MS);
  },
  share: null,
};
