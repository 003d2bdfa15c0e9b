import * as fc from "fast-check";
import { phraseFromSeed, readPhrase, wordsStartingWith } from ".";

const WORDS = phraseFromSeed(Uint8Array.from({ length: 32 }, (_, n) => n * 7));
const numbered = (words, write) =>
  words.map((word, index) => write(word, index + 1));
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (it) =>
    String.fromCharCode(it.charCodeAt(0) + 0xfee0),
  );

const KEPT_AS = {
  plain: (words) => words.join(" "),
  "capitals and commas": (words) => ` ${words.join(", ").toUpperCase()}.\n`,
  "Windows lines with a BOM": (words) => `\ufeff${words.join("\r\n")}\r\n`,
  "odd spaces": (words) => words.join("\u00a0\u3000\t"),
  "hyphens and quotes": (words) => `“${words.join("-")}”`,
  JSON: (words) => JSON.stringify(words),
  "soft hyphens inside words": (words) =>
    words.map((it) => `${it[0]}\u00ad${it.slice(1)}`).join(" "),
  "zero-width spaces between words": (words) => words.join("\u200b"),
  "ligatures and full-width letters": (words) =>
    `${words.slice(0, 12).join(" ").replaceAll("fi", "ﬁ")} ${fullWidth(words.slice(12).join(" "))}`,
  numbered: (words) => numbered(words, (word, n) => `${n}. ${word}`).join("\n"),
  "numbered without spaces": (words) =>
    numbered(words, (word, n) => `${n})${word}`).join(""),
  "zero-padded stems": (words) =>
    numbered(
      words,
      (word, n) =>
        `${String(n).padStart(2, "0")} ${word.slice(0, 4).toUpperCase()}`,
    ).join(" "),
  "numbers after the words": (words) =>
    numbered(words, (word, n) => `${word} (${n})`).join(" "),
  "labelled words": (words) =>
    numbered(words, (word, n) => `Word ${n}: ${word}`).join("\n"),
  "a Markdown list": (words) => words.map((word) => `1. ${word}`).join("\n"),
  "two columns": (words) =>
    numbered(
      words.slice(0, 12),
      (word, n) => `${n}. ${word}\t${n + 12}. ${words[n + 11]}`,
    ).join("\n"),
  "numbered rows": (words) =>
    [0, 6, 12, 18]
      .map((n) => `${n + 1}-${n + 6}: ${words.slice(n, n + 6).join(" ")}`)
      .join("\n"),
  "a heading and the server": (words) =>
    `Alcove recovery phrase (24 words):\n${words.join(" ")}\nServer: chat.example.org:8443`,
};

test.each(Object.keys(KEPT_AS))(
  "any phrase kept as %s is read",
  async (form) => {
    await fc.assert(
      fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (seed) => {
        const words = phraseFromSeed(seed);
        expect(readPhrase(KEPT_AS[form](words))).toEqual({ ok: true, words });
      }),
      { seed: 24, numRuns: 60 },
    );
  },
);

test("an unknown word is named, with near matches, and never corrected", () => {
  expect(readPhrase(WORDS.with(6, "abandom").join(" "))).toEqual({
    ok: false,
    reason: "unknown-word",
    position: 7,
    word: "abandom",
    near: expect.arrayContaining(["abandon"]),
  });
  expect(readPhrase(WORDS.with(0, "aba").join(" ")).reason).toBe(
    "unknown-word",
  );
});

test("a wrong count, a wrong order and wrong numbers each give their cause", () => {
  expect(readPhrase("")).toMatchObject({ reason: "word-count", count: 0 });
  expect(readPhrase(`${WORDS.join(" ")} zoo`)).toMatchObject({
    reason: "word-count",
    count: 25,
  });
  expect(readPhrase([...WORDS].reverse().join(" ")).reason).toBe("checksum");
  const twice = numbered(WORDS, (word, n) => `${n === 9 ? 8 : n}. ${word}`);
  expect(readPhrase(twice.join("\n"))).toMatchObject({
    reason: "numbering",
    number: 8,
  });
});

test("suggestions put the exact match first", () => {
  expect(wordsStartingWith("act")).toEqual([
    "act",
    "action",
    "actor",
    "actress",
    "actual",
  ]);
});

test("no text makes it throw or succeed by accident", async () => {
  await fc.assert(
    fc.property(
      fc.string({ unit: "binary", maxLength: 300 }),
      (text) => !readPhrase(text).ok,
    ),
    { seed: 1, numRuns: 300 },
  );
  expect(readPhrase("9".repeat(1e6)).ok).toBe(false);
});
