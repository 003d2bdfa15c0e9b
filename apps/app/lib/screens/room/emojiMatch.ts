/** What an emoji can be found by. Phrases have no spaces, so "thumbs up" meets `thumbsup`. */
export interface EmojiKeys {
  name: string[];
  /** What the name says that it is: "beach" for "beach with umbrella", "cold" for "cold face". */
  subject: string[];
  /** What people type between colons in other messengers, such as `heart`. */
  shortcodes: string[];
  words: string[];
  tags: string[];
}

const WEIGHT: Record<keyof EmojiKeys, number> = {
  name: 1.7,
  subject: 1.6,
  shortcodes: 1.5,
  words: 1.1,
  tags: 0.8,
};
/** Against the whole word, what another form of it earns, and at most its start. */
const INFLECTED = 0.9;
const UNFINISHED = 0.5;
/** Part of what people say, as in "thank you", and of hardly any tag. */
const FILLERS = new Set("a an the i im you so very much".split(" "));

/** Without case, accents or punctuation, except what names an emoji, such as "+1". */
export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .match(/(?:^[+-])?[\p{L}\p{N}]+|[#*+?!]/gu) ?? [];

const phraseOf = (text: string) => wordsOf(text).join("");

export function keysOf(
  label: string,
  shortcodes: string[],
  tags: string[],
): EmojiKeys {
  const subject = label.replace(/^flag: |^face | face$| with .*/g, "");
  return {
    name: [phraseOf(label)],
    subject: [phraseOf(subject)],
    shortcodes: shortcodes.map(phraseOf),
    words: wordsOf(label),
    tags: [...tags, ...shortcodes].flatMap(wordsOf),
  };
}

const stemOf = (word: string) => word.replace(/(.{3})(ing|ed|es|e|s)$/, "$1");

function likeness(term: string, key: string): number {
  if (key === term) return 1;
  if (key[0] !== term[0]) return 0;
  const sharesStem = stemOf(key) === stemOf(term);
  if (sharesStem && key.length > term.length) return INFLECTED;
  if (key.startsWith(term))
    return (UNFINISHED * (1 + term.length / key.length)) / 2;
  return sharesStem ? UNFINISHED : 0;
}

function bestScore(term: string, keys: EmojiKeys, kinds: (keyof EmojiKeys)[]) {
  let best = 0;
  for (const kind of kinds)
    for (const key of keys[kind])
      best = Math.max(best, WEIGHT[kind] * likeness(term, key));
  return best;
}

/** Zero unless the terms spell one of the emoji's phrases, or each that tells anything matches one of its words. */
export function matchScore(terms: string[], keys: EmojiKeys): number {
  if (terms.length === 0) return 0;
  const telling = terms.filter((term) => !FILLERS.has(term));
  const needed = telling.length > 0 ? telling : terms;
  return Math.max(
    bestScore(terms.join(""), keys, ["name", "subject", "shortcodes"]),
    Math.min(...needed.map((term) => bestScore(term, keys, ["words", "tags"]))),
  );
}
