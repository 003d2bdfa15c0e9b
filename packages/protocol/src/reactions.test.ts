import { reactionKey } from ".";

test.each([
  "",
  "a",
  "1",
  "#",
  ":)",
  "👍👍",
  "👍 ",
  "👍a",
  "\ufe0f",
  "\u200d",
  "🇦",
  "❤".repeat(99),
])("%j is not a reaction", (text) => expect(reactionKey(text)).toBeNull());

test("selectors make no difference; skin tones and joiners do", () => {
  expect(new Set(["❤", "❤\ufe0f", "❤\ufe0e"].map(reactionKey))).toEqual(
    new Set(["❤️"]),
  );
  expect(reactionKey("👍\ufe0f")).toBe("👍");
  expect(["👍🏽", "👩‍🔬"].map(reactionKey)).toEqual(["👍🏽", "👩‍🔬"]);
});
