import { entropyToMnemonic, mnemonicToEntropy } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";
import { distance } from "fastest-levenshtein";
import type { Bytes } from "./encoding";
import type { Seed } from "./keyTypes";

export const PHRASE_WORDS = 24;
const STEM_LETTERS = 4;
const LONGEST_TEXT = 10_000;

export type PhraseProblem =
  | { reason: "unknown-word"; position: number; word: string; near: string[] }
  | { reason: "word-count"; count: number }
  | { reason: "numbering"; number: number }
  | { reason: "checksum" };

export type PhraseReading =
  { ok: true; words: string[] } | ({ ok: false } & PhraseProblem);

export const phraseFromSeed = (seed: Seed) =>
  entropyToMnemonic(seed, wordlist).split(" ");

export const seedFromPhrase = (words: string[]): Seed =>
  mnemonicToEntropy(words.join(" "), wordlist) as Bytes as Seed;

/** The list is sorted, so an exact match comes first. */
export const wordsStartingWith = (letters: string) =>
  letters ? wordlist.filter((word) => word.startsWith(letters)) : [];

/** The word that `letters` spells, or that only it can begin. */
export function completeWord(letters: string): string | undefined {
  const [first] = wordsStartingWith(letters);
  return first === letters || letters.length >= STEM_LETTERS
    ? first
    : undefined;
}

function nearWords(letters: string): string[] {
  const stem = letters.slice(0, STEM_LETTERS);
  return wordlist
    .map((word) => ({
      word,
      cost: distance(letters, word) - (word.startsWith(stem) ? 1.5 : 0),
    }))
    .filter(({ cost }) => cost <= 2)
    .sort((a, b) => a.cost - b.cost)
    .slice(0, 3)
    .map(({ word }) => word);
}

const INVISIBLE = /[\p{Cf}\ufe00-\ufe0f]|\u034f/gu;
// People are told to keep the server's address with the words.
const ADDRESS =
  /\bserver\b[^\n\r,;]*?[.:]\S*[a-z0-9]\S*|\bhttps?:\/\/\S+|\blocalhost\S*/g;
const HEADING = /^[^:\n]{0,40}\b(phrase|seed|words|alcove)\b[^:\n]{0,20}:/;
const WORD_LABEL = /\bword(?=\s*#?\s*\d)/g;

function tokenize(text: string, invisible: string): string[] {
  let plain = text
    .slice(0, LONGEST_TEXT)
    .replace(INVISIBLE, invisible)
    // Circled digits would otherwise fuse with a neighbour's.
    .replace(/[\u2460-\u249b]/g, " $& ")
    .normalize("NFKC")
    .toLowerCase()
    .trim()
    .replace(ADDRESS, " ")
    .trim()
    .replace(HEADING, " ")
    .replace(/(\d)(?:st|nd|rd|th)\b|(\d)[-–]\d+/g, "$1$2");
  // "word" is on the list, so it is a label only when it labels most of them.
  if ((plain.match(WORD_LABEL)?.length ?? 0) > PHRASE_WORDS / 2)
    plain = plain.replace(WORD_LABEL, " ");
  return plain.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

const isNumber = (token = "") => /^\d/.test(token);

export type Placement =
  | { ok: true; slots: string[]; numbered: boolean }
  | { ok: false; reason: "numbering"; number: number };

function place(found: string[]): Placement {
  const numbers = found.filter(isNumber);
  const words = found.filter((token) => !isNumber(token));
  // A Markdown list numbers every line 1.
  if (numbers.length > 1 ? new Set(numbers).size === 1 : !numbers.length)
    return { ok: true, slots: words, numbered: false };
  const numbersTrail = found.every(
    (token, index) => isNumber(token) === (index % 2 === 1),
  );
  const tokens =
    numbersTrail && numbers.length === words.length
      ? words.flatMap((word, index) => [numbers[index] ?? "", word])
      : found;
  const slots: string[] = [];
  let number = 1;
  for (const token of tokens) {
    if (isNumber(token)) number = Number(token);
    else if (number < 1 || number > 2 * PHRASE_WORDS || slots[number - 1])
      return { ok: false, reason: "numbering", number };
    else slots[number++ - 1] = token;
  }
  const filled = Array.from(slots, (word = "") => word);
  return { ok: true, slots: filled, numbered: true };
}

/** Puts each word in its place, whether or not it is on the list. */
export function placeWords(text: string): Placement {
  // An invisible character may sit inside a word or stand between two.
  const joined = place(tokenize(text, ""));
  if (joined.ok && joined.slots.every(completeWord)) return joined;
  const split = place(tokenize(text, " "));
  return split.ok && split.slots.length === PHRASE_WORDS ? split : joined;
}

export function readWords(slots: string[]): PhraseReading {
  const words: string[] = [];
  for (const [index, letters] of slots.entries()) {
    if (!letters) continue;
    const word = completeWord(letters);
    if (!word)
      return {
        ok: false,
        reason: "unknown-word",
        position: index + 1,
        word: letters,
        near: nearWords(letters),
      };
    words.push(word);
  }
  if (words.length !== PHRASE_WORDS)
    return { ok: false, reason: "word-count", count: words.length };
  if (slots.length !== PHRASE_WORDS)
    return { ok: false, reason: "numbering", number: slots.length };
  try {
    seedFromPhrase(words);
    return { ok: true, words };
  } catch {
    return { ok: false, reason: "checksum" };
  }
}

/** Reads a phrase as people keep it. It completes stems, and never corrects. */
export function readPhrase(text: string): PhraseReading {
  const placement = placeWords(text);
  return placement.ok ? readWords(placement.slots) : placement;
}
