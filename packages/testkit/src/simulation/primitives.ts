// Argon2 would be a quarter of a run. Its answers are the real ones, and are only remembered.
import { createHash } from "node:crypto";
import { nodePrimitives } from "../nodePrimitives";
import type { Bytes, Primitives } from "@alcove/protocol";

const PIN_SALT_BYTES = 16;

const stretched = new Map<string, Promise<Bytes>>();

/** An owner has the same phrase and PIN salt in every run. Their keys differ, since the room does. */
export function primitivesFor(owner: string): Primitives {
  const seed = new Uint8Array(createHash("sha256").update(owner).digest());
  let hasPinSalt = false;
  return {
    ...nodePrimitives,
    seedEntropy: () => seed.slice(),
    random(length) {
      if (hasPinSalt || length !== PIN_SALT_BYTES)
        return nodePrimitives.random(length);
      hasPinSalt = true;
      return seed.slice(0, length);
    },
    async argon2id(...input) {
      const name = JSON.stringify(input);
      const answer = stretched.get(name) ?? nodePrimitives.argon2id(...input);
      stretched.set(name, answer);
      return (await answer).slice();
    },
  };
}
