// Linkify knows where a link ends in ASCII only, so it searches a stand-in for
// the text: spaces for what ends a link, and letters for what a path may hold.

/** Beyond ASCII, a link holds visible letters and digits only. */
const ENDS_A_LINK =
  /[^\p{ASCII}\p{L}\p{M}\p{N}]|[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

// A path may also hold the marks that spell a word, as in Wikipedia's titles.
/** 1939–1945 and L’Étranger, but not the ’s of an owner. */
const WITHIN_A_WORD = /([\p{L}\p{N}])(?:–|’(?!s\b))(?=[\p{L}\p{N}])/gu;
/** Name dots, Hebrew and Tibetan marks, and the joiners of Persian and Sinhala. */
const WITHIN_ITS_SCRIPT =
  /([\p{L}\p{M}])(?:[·・־׳״་]|\u200c|\u200d)(?=\p{L})/gu;
const UNIT = /[°\p{Sc}]/gu;

const START_OF_HOST = /\/\/|www\.|@|$/;
const END_OF_HOST = /[.:][\p{L}\p{M}\d-]+[/?#]/u;

// Chinese, Japanese and Thai put no space around a link, and Hebrew puts its
// prepositions on it. A word that touches a Latin host would lead to another.
const WORD_BEFORE =
  /(^|[\p{ASCII}\p{Script=Latin}])(?!\p{M})([^\p{ASCII}\p{Script=Latin}]+-?(?=[a-zA-Z])|[\p{Script=Han}\p{Script=Hiragana}\p{Script=Hangul}\p{Script=Thai}]+(?=\d))/gu;
const WORD_AFTER =
  /([.:][a-zA-Z\d-]+)(?!\p{M})([^\p{ASCII}\p{Script=Latin}]+)(?![^\p{ASCII}\p{Script=Latin}]|\.[a-zA-Z])/gu;

const blank = (text: string) => " ".repeat(text.length);
const blankWord = (_: string, kept: string, word: string) => kept + blank(word);

/** `spelt` is `run` with letters for the marks that only a path may hold. */
function maskRun(run: string, spelt: string): string {
  const end = END_OF_HOST.exec(run);
  const pathAt = end ? end.index + end[0].length : run.length;
  const upToPath = run
    .slice(0, pathAt)
    .replace(ENDS_A_LINK, blank)
    .replace(WORD_AFTER, blankWord);
  const hostAt = upToPath.search(START_OF_HOST);
  return (
    upToPath.slice(0, hostAt).replace(WORD_BEFORE, blankWord) +
    upToPath.slice(hostAt) +
    spelt.slice(pathAt)
  );
}

/** As long as the text, so that a place in one is the same place in the other. */
export const maskForLinks = (text: string) =>
  text
    .replace(WITHIN_ITS_SCRIPT, (found, letter: string) =>
      /[a-z]/i.test(letter) ? found : `${letter}x`,
    )
    .replace(WITHIN_A_WORD, "$1x")
    .replace(UNIT, (unit) => "x".repeat(unit.length))
    .replace(ENDS_A_LINK, blank)
    .replace(/\S+/g, (spelt, at: number) =>
      maskRun(text.slice(at, at + spelt.length), spelt),
    );
