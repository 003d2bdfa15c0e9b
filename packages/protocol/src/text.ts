import { charactersOf } from "./characters";

const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const CONTROLS = /(?![\n\t])\p{Cc}/gu;
// Five marks cover the tallest stacks in living scripts.
const MARK_PILE = /((?:\p{Cf}*\p{M}){5})[\p{M}\p{Cf}]+/gu;

/** Text as it is drawn: it cannot reorder or overprint what is around it. */
export const sanitizeText = (text: string) =>
  text
    .replace(DIRECTION_CONTROLS, "")
    .replace(CONTROLS, "")
    .replace(MARK_PILE, "$1");

// Fillers such as U+FFA0 count as letters, and a few symbols have empty glyphs.
const VISIBLE =
  /[^\s\p{Cc}\p{Cf}\p{Cs}\p{M}\p{Default_Ignorable_Code_Point}\u2800\u{13441}\u{13442}\u{1d159}]/u;

export const isBlank = (text: string) => !VISIBLE.test(text);

/** Sanitized text on one line. Empty if it would draw nothing. */
export const sanitizeLine = (text: string) =>
  isBlank(text) ? "" : sanitizeText(text).replace(/\s+/g, " ").trim();

/** The character that stands for a name on an avatar, if it has one. */
export const initialOf = (name: string) =>
  Array.from(charactersOf(name))
    .find(
      (character) =>
        !isBlank(character) &&
        /[\p{L}\p{N}\p{Extended_Pictographic}\p{Regional_Indicator}]/u.test(
          character,
        ),
    )
    ?.toUpperCase();
