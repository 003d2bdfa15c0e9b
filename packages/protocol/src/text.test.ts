import {
  directionOf,
  initialOf,
  isBlank,
  isolate,
  sanitizeLine,
  sanitizeText,
} from ".";

test("overrides and piles of marks go; real scripts and markup stay as they are", () => {
  expect(sanitizeText("a\u202egnp.exe\u202c\u0007")).toBe("agnp.exe");
  expect(sanitizeText(`e${"\u0301".repeat(500)}!`)).toBe(
    `e${"\u0301".repeat(5)}!`,
  );
  expect(sanitizeText(`e${"\u0301\u200d".repeat(500)}`).length).toBeLessThan(
    12,
  );
  for (const text of [
    "مَرْحَبًا",
    "שָׁלוֹם",
    "你好",
    "ཧྐྵྨླྺ",
    "می\u200cخواهم",
    "👩🏽‍🔬🏴󠁧󠁢󠁳󠁣󠁴󠁿",
    "<b>x</b>\n\ty",
  ])
    expect(sanitizeText(text)).toBe(text);
  expect(sanitizeLine(" a\n b ")).toBe("a b");
});

test("only a right-to-left name is isolated", () => {
  expect(["Ann", "שרה"].map(isolate)).toEqual(["Ann", "\u2068שרה\u2069"]);
});

test.each([
  ["🫠 1. שלום Ann", "rtl"],
  ["«مرحبا»", "rtl"],
  ["你好 שרה", "ltr"],
  [`${isolate("שרה")} joined`, "ltr"],
  [`${isolate("שרה")}: ${isolate("שלום")}`, null],
  [`${isolate(`${isolate("שרה")} שלום`)} joined`, "ltr"],
  ["١٢:٣٠ ❤️", null],
])("the direction of %j is %s", (text, direction) =>
  expect(directionOf(text)).toBe(direction),
);

test.each([
  ["(ann)", "A"],
  ["👨‍👩‍👧‍👦 family", "👨‍👩‍👧‍👦"],
  ["🇳🇴 trip", "🇳🇴"],
  ["e\u0301mile", "E\u0301"],
  ["प्रिया", "प्रि"],
  ["\uffa0Bo", "B"],
  ["…", undefined],
])("the initial of %j is %s", (name, initial) =>
  expect(initialOf(name)).toBe(initial),
);

test("invisible text is blank", () => {
  expect(["", " \n", "\u200b\u3164", "a", "🌱"].map(isBlank)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  "\uffa0",
  " \uffa0\uffa0\n",
  "\u115f\u1160",
  "\u2065",
  "\u{e0080}",
  "\u{1d159}",
])("%j draws nothing, as a message or as a name", (text) => {
  expect(isBlank(text)).toBe(true);
  expect(sanitizeLine(text)).toBe("");
  expect(isBlank(`${text}ﾡ`)).toBe(false);
});
