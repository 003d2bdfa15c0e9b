import { describeReactors } from "./reactors";

const said = (...names) =>
  describeReactors({
    emoji: "👍",
    names,
    isMine: names.includes(null),
  }).replace(/\p{Bidi_Control}/gu, "");

test("a chip names me first, and counts those who would not fit", () => {
  expect(said("Ann")).toBe("Ann reacted with 👍");
  expect(said("Ann", "Bo", null)).toBe("You, Ann and Bo reacted with 👍");
  expect(said(..."ABCDEFGHIJK", null)).toBe(
    "You, A, B, C, D, E, F, G and 4 others reacted with 👍",
  );
});
