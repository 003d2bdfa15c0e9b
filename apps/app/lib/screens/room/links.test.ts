import { sanitizeText } from "@alcove/protocol";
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
  [`${SITE}谢谢.再见`, SITE],
  ["http://localhost:3000を", "http://localhost:3000"],
  [`${SITE}’s`, SITE],
  [`${SITE}–and`, SITE],
  [`${PAGE}’s`, PAGE],
  [`${PAGE}—and`, PAGE],
  [`${PAGE}・次へ`, PAGE],
  [`${PAGE}\u200cb`, PAGE],
  ["请看example.org谢谢", SITE],
  ["用iPhone打开example.org", SITE],
  ["请看163.com", "https://163.com"],
  ["ב-example.org", SITE],
  ["яндекс24.рф", "https://яндекс24.рф"],
  ["иван2@example.org", "mailto:иван2@example.org"],
  ["请发ann@example.org，谢谢", "mailto:ann@example.org"],
])("in %j the link is %s", (text, href) => expect(hrefs(text)).toEqual([href]));

test.each([
  `${SITE}/wiki/A_(b)`,
  `${SITE}/wiki/東京`,
  `${SITE}/wiki/हिन्दी`,
  `${SITE}/wiki/ラーメン?q=a.b中文#c`,
  `${SITE}/wiki/Michelson–Morley_(1887)`,
  `${SITE}/wiki/1939–1945`,
  `${SITE}/wiki/L’Étranger`,
  `${SITE}/wiki/列奥纳多·达·芬奇`,
  `${SITE}/wiki/レオナルド・ダ・ヴィンチ`,
  `${SITE}/wiki/צה״ל`,
  `${SITE}/wiki/བོད་ཡིག`,
  `${SITE}/wiki/ویکی\u200cپدیا`,
  `${SITE}/maps/48°51'N`,
  `${SITE}?price=10€&b=2`,
  "https://例え.jp/a",
  "https://www.abc中文.com",
  "https://пример.рф/a",
  "https://münchen.de",
  "https://www.mu\u0308nchen.de",
  "https://中文abc.com",
  "alcove://join#abc",
])("%s stays whole", (link) => {
  for (const text of [link, `(${link})`, `「${link}」`, `${link}.`])
    expect(hrefs(text)).toEqual([link]);
});

test("links that only punctuation parts are two, and other schemes are none", () => {
  expect(hrefs(`${PAGE}、${SITE}`)).toEqual([PAGE, SITE]);
  expect(hrefs(`${SITE}和example.com`)).toEqual([SITE, "https://example.com"]);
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
    expect(parts.join("")).toBe(sanitizeText(text));
  }
});
