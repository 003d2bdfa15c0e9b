import { reactionKey } from "@alcove/protocol";
import emojibase from "emojibase-data/en/compact.json";
import shortcodes from "emojibase-data/en/shortcodes/iamcal.json";
import { commonness, meaningsOf } from "./commonEmoji";
import { keysOf, matchScore, wordsOf } from "./emojiMatch";
import type { EmojiKeys } from "./emojiMatch";

export interface Emoji {
  label: string;
  group: number;
  /** By skin tone, where it has any. The first has none. */
  forms: string[];
  keys: EmojiKeys;
}

const COMPONENTS = 2;
const TONE = /[\u{1f3fb}-\u{1f3ff}]/gu;

/** Loaded when the picker first opens, so it costs nothing at start-up. */
export const CATALOG: Emoji[] = emojibase
  .filter(({ group }) => group !== undefined && group !== COMPONENTS)
  .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
  .map(({ label, group = 0, hexcode, unicode, skins = [], tags = [] }) => ({
    label,
    group,
    forms: [
      unicode,
      ...skins
        .map((skin) => skin.unicode)
        .filter((form) => new Set(form.match(TONE)).size === 1),
    ].flatMap((form) => reactionKey(form) ?? []),
    keys: keysOf(
      label,
      [
        shortcodes[hexcode] ?? [],
        meaningsOf(reactionKey(unicode) ?? ""),
      ].flat(),
      tags,
    ),
  }))
  .filter(({ forms }) => forms.length > 0);

/** With or without a nose. */
const spellingOf = (emoticon: string) => emoticon.replace(/(.)-(.)$/, "$1$2");

const EMOTICONS = new Map(
  emojibase.flatMap(({ emoticon = [], unicode }) =>
    [emoticon].flat().map((typed) => [typed, unicode]),
  ),
);

/** Best first: by how well the words match, and how much the emoji is used. */
export function searchEmoji(query: string): Emoji[] {
  const typed = query.trim();
  const pasted = reactionKey(EMOTICONS.get(spellingOf(typed)) ?? typed);
  if (pasted) return CATALOG.filter(({ forms }) => forms.includes(pasted));
  const terms = wordsOf(query);
  return CATALOG.flatMap((emoji) => {
    const match = matchScore(terms, emoji.keys);
    return match > 0
      ? { emoji, score: match * (1 + commonness(emoji.forms[0] ?? "")) }
      : [];
  })
    .sort((a, b) => b.score - a.score)
    .map(({ emoji }) => emoji);
}
