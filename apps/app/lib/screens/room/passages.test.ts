import { splitPassages } from "./passages";

test.each([
  ["Hello\neveryone", [["ltr", "Hello\neveryone"]]],
  ["12:30", [["ltr", "12:30"]]],
  ["🙂\n1. שלום Ann\n🙂", [["rtl", "🙂\n1. שלום Ann\n🙂"]]],
  ["\u2066שלום\u2069 Ann", [["rtl", "\u2066שלום\u2069 Ann"]]],
  [
    "Hello everyone\n\nשלום לכולם!\nمرحبا\u2029bye",
    [
      ["ltr", "Hello everyone\n"],
      ["rtl", "שלום לכולם!\nمرحبا"],
      ["ltr", "bye"],
    ],
  ],
])("the lines of %j run as %j", (text, passages) =>
  expect(splitPassages(text).map((it) => [it.direction, it.text])).toEqual(
    passages,
  ),
);
