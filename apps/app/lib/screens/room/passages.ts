import { directionOf, linesOf, sanitizeText } from "@alcove/protocol";
import type { Direction } from "@alcove/protocol";

/** Neighbouring lines that run the same way. */
export interface Passage {
  direction: Direction;
  text: string;
}

const directionIn = (text: string) => directionOf(sanitizeText(text));

/** Each line runs as its first letter does. One without letters goes with its neighbour. */
export function splitPassages(text: string): Passage[] {
  const passages: Passage[] = [];
  const opening = directionIn(text) ?? "ltr";
  for (const line of linesOf(text)) {
    const last = passages.at(-1);
    const direction = directionIn(line) ?? last?.direction ?? opening;
    if (last?.direction === direction) last.text += `\n${line}`;
    else passages.push({ direction, text: line });
  }
  return passages;
}
