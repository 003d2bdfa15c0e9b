// Argon2 would be a quarter of a run. Its answers are the real ones, and are only remembered.
import { createHash } from "node:crypto";
import { nodePrimitives } from "../nodePrimitives";
import type { Bytes, Primitives } from "@alcove/protocol";

const stretched = new Map<string, Promise<Bytes>>();

/** An owner has the same phrase in every run. Their keys differ, since the room does. */
export const primitivesFor = (owner: string): Primitives => ({
  ...nodePrimitives,
  seedEntropy: () =>
    new Uint8Array(createHash("sha256").update(owner).digest()),
  async argon2id(...input) {
    const name = JSON.stringify(input);
    const answer = stretched.get(name) ?? nodePrimitives.argon2id(...input);
    stretched.set(name, answer);
    return (await answer).slice();
  },
});
