import { isBlank, isolate, tameLine, tameText } from ".";

test("overrides and piles of marks go; real scripts and markup stay as they are", () => {
  expect(tameText("a\u202egnp.exe\u202c\u0007")).toBe("agnp.exe");
  expect(tameText(`e${"\u0301".repeat(500)}!`)).toBe(`e${"\u0301".repeat(5)}!`);
  expect(tameText(`e${"\u0301\u200d".repeat(500)}`).length).toBeLessThan(12);
  for (const text of [
    "مَرْحَبًا",
    "שָׁלוֹם",
    "你好",
    "ཧྐྵྨླྺ",
    "می\u200cخواهم",
    "👩🏽‍🔬🏴󠁧󠁢󠁳󠁣󠁴󠁿",
    "<b>x</b>\n\ty",
  ])
    expect(tameText(text)).toBe(text);
  expect(tameLine(" a\n b ")).toBe("a b");
});

test("only a right-to-left name is isolated", () => {
  expect(["Ann", "שרה"].map(isolate)).toEqual(["Ann", "\u2068שרה\u2069"]);
});

test("invisible text is blank", () => {
  expect(["", " \n", "\u200b\u3164", "a", "🌱"].map(isBlank)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});
