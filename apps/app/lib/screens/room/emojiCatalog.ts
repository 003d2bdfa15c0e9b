import { reactionKey } from "@alcove/protocol";
import emojibase from "emojibase-data/en/compact.json";

export interface Emoji {
  label: string;
  group: number;
  /** By skin tone, where it has any. The first has none. */
  forms: string[];
  words: string;
}

const COMPONENTS = 2;
const TONE = /[\u{1f3fb}-\u{1f3ff}]/gu;

/** Loaded when the picker first opens, so it costs nothing at start-up. */
export const CATALOG: Emoji[] = emojibase
  .filter(({ group }) => group !== undefined && group !== COMPONENTS)
  .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
  .map(({ label, group = 0, unicode, skins = [], tags = [] }) => ({
    label,
    group,
    forms: [
      unicode,
      ...skins
        .map((skin) => skin.unicode)
        .filter((form) => new Set(form.match(TONE)).size === 1),
    ].flatMap((form) => reactionKey(form) ?? []),
    words: ` ${[label, ...tags].join(" ").toLowerCase()}`,
  }))
  .filter(({ forms }) => forms.length > 0);

/** Every typed word must begin one of the emoji's words. Names rank above tags. */
export function searchEmoji(query: string): Emoji[] {
  const typed = query.trim().toLowerCase();
  const pasted = reactionKey(typed);
  const terms = typed.split(/[\s:_]+/).filter(Boolean);
  const rank = ({ label }: Emoji) =>
    label === typed ? 0 : label.includes(typed) ? 1 : 2;
  return CATALOG.filter(({ words, forms }) =>
    pasted
      ? forms.includes(pasted)
      : terms.every((term) => words.includes(` ${term}`)),
  ).sort((a, b) => rank(a) - rank(b));
}
