const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const CONTROLS = /(?![\n\t])\p{Cc}/gu;
// Five marks cover the tallest stacks in living scripts.
const MARK_PILE = /((?:\p{Cf}*\p{M}){5})[\p{M}\p{Cf}]+/gu;

/** Text as it is drawn: it cannot reorder or overprint what is around it. */
export const tameText = (text: string) =>
  text
    .replace(DIRECTION_CONTROLS, "")
    .replace(CONTROLS, "")
    .replace(MARK_PILE, "$1");

export const tameLine = (text: string) =>
  tameText(text).replace(/\s+/g, " ").trim();

export const isBlank = (text: string) =>
  !/[^\s\p{C}\p{M}\u115f\u1160\u2800\u3164]/u.test(text) &&
  !/\p{Extended_Pictographic}|\p{Cn}|\p{Co}/u.test(text);

/** Keeps a right-to-left name from turning the sentence that holds it. */
export const isolate = (text: string) =>
  /[\u0590-\u08ff\u200f\ufb1d-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u.test(
    text,
  )
    ? `\u2068${text}\u2069`
    : text;
