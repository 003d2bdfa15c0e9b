import { LIMITS } from "./limits";
import { Refusal } from "./refusals";

// MessagePack head bytes 0xc0 to 0xdf: [bytes of length, fixed bytes, children
// per unit of length]. Extension types are absent, and so refused.
const HEADS: Record<number, [number, number, number] | undefined> = {
  0xc0: [0, 0, 0],
  0xc2: [0, 0, 0],
  0xc3: [0, 0, 0],
  0xc4: [1, 0, 0],
  0xc5: [2, 0, 0],
  0xc6: [4, 0, 0],
  0xcb: [0, 8, 0],
  0xcc: [0, 1, 0],
  0xcd: [0, 2, 0],
  0xce: [0, 4, 0],
  0xcf: [0, 8, 0],
  0xd9: [1, 0, 0],
  0xda: [2, 0, 0],
  0xdb: [4, 0, 0],
  0xdc: [2, 0, 1],
  0xdd: [4, 0, 1],
  0xde: [2, 0, 2],
  0xdf: [4, 0, 2],
};

/**
 * Returns where the value at `start` ends. The decoder allocates whatever an
 * array's header claims, so a stranger's bytes are walked here first.
 */
export function endOfValue(
  bytes: Uint8Array,
  start: number,
  depth = 0,
): number {
  const head = bytes[start];
  if (head === undefined || depth > LIMITS.nesting)
    throw new Refusal("malformed");
  let at = start + 1;
  let children: number;
  if (head < 0x80) return at;
  if (head < 0x90) children = (head & 0x0f) * 2;
  else if (head < 0xa0) children = head & 0x0f;
  else if (head < 0xc0) return at + (head & 0x1f);
  else {
    const layout = HEADS[head];
    if (!layout) throw new Refusal("malformed");
    let length = 0;
    for (let i = 0; i < layout[0]; i++)
      length = length * 256 + (bytes[at++] ?? 0);
    if (layout[2] === 0) return at + layout[1] + length;
    children = length * layout[2];
  }
  while (children-- > 0) at = endOfValue(bytes, at, depth + 1);
  return at;
}
