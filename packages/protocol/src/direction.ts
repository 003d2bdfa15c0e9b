export type Direction = "ltr" | "rtl";

/** The blocks that Unicode sets aside for right-to-left scripts, and their mark. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const LETTER_OR_ISOLATE = /[\p{L}\u061c\u200e\u200f\u2068\u2069]/gu;
const [OPEN, CLOSE] = ["\u2068", "\u2069"];

/** Keeps a right-to-left name from turning the sentence that holds it. */
export const isolate = (text: string) =>
  RIGHT_TO_LEFT.test(text) ? OPEN + text + CLOSE : text;

/** By the first letter that is not isolated, as in UAX #9. Null without one. */
export function directionOf(text: string): Direction | null {
  let depth = 0;
  for (const [found] of text.matchAll(LETTER_OR_ISOLATE))
    if (found === OPEN) depth++;
    else if (found === CLOSE) depth = Math.max(0, depth - 1);
    else if (depth === 0) return RIGHT_TO_LEFT.test(found) ? "rtl" : "ltr";
  return null;
}

export const linesOf = (text: string) => text.split(/[\n\u2029]/);

/** One line, in which each that ran the other way still does. */
export function joinLines(text: string): string {
  const opposite = directionOf(text) === "rtl" ? "ltr" : "rtl";
  return linesOf(text)
    .map((line) =>
      directionOf(line) === opposite ? OPEN + line + CLOSE : line,
    )
    .join(" ");
}
