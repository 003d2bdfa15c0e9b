// A character is what a reader takes for one: a grapheme cluster (UAX #29).
// The tables are bundled, so that sender and receiver count alike on any platform.
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import type { TextLimit } from "./limits";

export { countGraphemes as countCharacters, splitGraphemes as charactersOf };

const utf8 = new TextEncoder();

export const countBytes = (text: string) => utf8.encode(text).length;

export function firstCharacters(text: string, most: number): string {
  if (text.length <= most) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text))
    if (kept.push(character) === most) break;
  return kept.join("");
}

export interface Excess {
  unit: keyof TextLimit;
  amount: number;
  most: number;
}

/** The bound that `text` passes, if any. Characters come first, as people count those. */
export function excessOf(text: string, limit: TextLimit): Excess | null {
  const characters = text.length > limit.characters ? countGraphemes(text) : 0;
  if (characters > limit.characters)
    return { unit: "characters", amount: characters, most: limit.characters };
  // A UTF-16 unit takes 3 bytes at most, so short text is not encoded.
  const bytes = text.length * 3 > limit.bytes ? countBytes(text) : 0;
  return bytes > limit.bytes
    ? { unit: "bytes", amount: bytes, most: limit.bytes }
    : null;
}
