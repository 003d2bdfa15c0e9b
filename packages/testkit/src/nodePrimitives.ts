import { argon2Sync, createHash } from "node:crypto";
import { webPrimitives } from "@alcove/protocol/web";
import type { Primitives } from "@alcove/protocol";

/** The browser's primitives, with Node's Argon2 and file hashing: the same bytes, sooner. */
export const nodePrimitives: Primitives = {
  ...webPrimitives,
  sha256Stream: () => createHash("sha256"),
  argon2id: async (message, nonce, { memoryKiB, iterations }) =>
    new Uint8Array(
      argon2Sync("argon2id", {
        message,
        nonce,
        memory: memoryKiB,
        passes: iterations,
        parallelism: 1,
        tagLength: 32,
      }),
    ),
};
