// Argon2 would be a third of most tests. Its answers are the real ones, and are only remembered.
import { createHash } from "node:crypto";
import { nodePrimitives } from "./nodePrimitives";
import type { Bytes, Primitives } from "@alcove/protocol";

const PIN_SALT_BYTES = 16;

const stretched = new Map<string, Promise<Bytes>>();

/** An owner's first phrase and PIN salt are always the same. Their keys differ, since the room does. */
export function primitivesFor(owner: string): Primitives {
  const seed = new Uint8Array(createHash("sha256").update(owner).digest());
  const [seeds, salts] = [[seed], [seed.slice(0, PIN_SALT_BYTES)]];
  return {
    ...nodePrimitives,
    seedEntropy: () => seeds.pop() ?? nodePrimitives.seedEntropy(),
    random: (length) =>
      (length === PIN_SALT_BYTES && salts.pop()) ||
      nodePrimitives.random(length),
    async argon2id(...input) {
      const name = JSON.stringify(input);
      const answer = stretched.get(name) ?? nodePrimitives.argon2id(...input);
      stretched.set(name, answer);
      return (await answer).slice();
    },
  };
}
