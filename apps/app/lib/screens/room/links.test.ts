import { tameText } from "@alcove/protocol";
import { splitLinks } from "./links";

const hrefs = (text: string) =>
  splitLinks(text).flatMap(({ href }) => href ?? []);

const PAGE = "https://example.org/a";
const SITE = "https://example.org";

test.each([
  [`见 ${PAGE}，然后继续`, PAGE],
  [`«${PAGE}»`, PAGE],
  [`„${PAGE}“`, PAGE],
  [`${PAGE}، ثم`, PAGE],
  [`${PAGE}।`, PAGE],
  [`${PAGE}…`, PAGE],
  [`${PAGE}.\u200f`, PAGE],
  [`${PAGE}\u200bb`, PAGE],
  [`${PAGE}\u2069b`, PAGE],
  [`${PAGE}\uffa0b`, PAGE],
  [`${SITE}。谢谢`, SITE],
  [`${SITE}😀`, SITE],
  [`${SITE}を見て`, SITE],
  [`${SITE}:8080谢谢`, `${SITE}:8080`],
  ["请看example.org谢谢", SITE],
  ["请发ann@example.org，谢谢", "mailto:ann@example.org"],
])("in %j the link is %s", (text, href) => expect(hrefs(text)).toEqual([href]));

test.each([
  `${SITE}/wiki/A_(b)`,
  `${SITE}/wiki/東京`,
  `${SITE}/wiki/हिन्दी`,
  `${SITE}/wiki/ラーメン?q=a.b中文#c`,
  "https://例え.jp/a",
  "https://www.abc中文.com",
  "https://пример.рф/a",
  "https://münchen.de",
  "alcove://join#abc",
])("%s stays whole", (link) => {
  for (const text of [link, `(${link})`, `「${link}」`, `${link}.`])
    expect(hrefs(text)).toEqual([link]);
});

test("links that only punctuation parts are two, and other schemes are none", () => {
  expect(hrefs(`${PAGE}、${SITE}`)).toEqual([PAGE, SITE]);
  expect(hrefs("javascript:alert(1) file:///etc/passwd")).toEqual([]);
});

test("the parts spell the text as it is drawn", () => {
  const pieces = [
    PAGE,
    SITE,
    "a.org",
    "@",
    "见",
    "。",
    "\n",
    "\u202e",
    "😀",
    "(",
  ];
  const longer = (texts: string[]) =>
    texts.flatMap((text) => pieces.map((piece) => text + piece));
  for (const text of longer(longer(pieces))) {
    const parts = splitLinks(text).map((part) => part.text);
    expect(parts.join("")).toBe(tameText(text));
  }
});
