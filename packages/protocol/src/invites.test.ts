import * as fc from "fast-check";
import { readInvite, readServerAddress, writeInvite } from ".";

const invite = {
  server: "https://chat.example.org:8443",
  roomId: "3f2b8c1e-9a4d-8e7f-a1b2-c3d4e5f60718",
  secret: Uint8Array.from({ length: 32 }, (_, n) => 255 - n * 3),
};

describe.each(["app", "web"])("a link for the %s", (form) => {
  const link = writeInvite(invite, form);

  test.each([
    ["as it is", link],
    ["in a sentence", `Come and join us: ${link}. See you!`],
    ["in brackets", `(<${link}>),`],
    ["in Markdown", `[our room](${link})_`],
    ["run into CJK text", `加入${link}谢谢`],
    ["above a signature", `${link}\nThanks`],
    [
      "with a query before the fragment",
      link.replace("#", "?utm_source=a%20b&fbclid=X#"),
    ],
    ["with a query after it", `${link}?utm_source=mail`],
    ["with # as %23", link.replace("#", "%23")],
    ["with a slash added", link.replace("#", "/#")],
    ["in capitals", link.toUpperCase()],
    [
      "wrapped and quoted by mail",
      `> ${link.slice(0, 60)}\r\n> ${link.slice(60)}`,
    ],
    ["with a zero-width space", `${link.slice(0, 50)}\u200b${link.slice(50)}`],
    ["after another link", `https://example.com/join or ${link}`],
  ])("is read %s", (_, text) => {
    expect(readInvite(text)).toEqual({ ok: true, ...invite });
  });

  test("says so wherever it is cut off", () => {
    for (let end = link.indexOf("#"); end < link.length; end++)
      expect(readInvite(`${link.slice(0, end)}…`)).toEqual({
        ok: false,
        reason: "cut-off",
      });
  });

  test("is refused with any one character changed", () => {
    for (let at = link.indexOf("#") + 1; at < link.length; at++) {
      const changed = [...link].with(at, link[at] === "a" ? "b" : "a").join("");
      expect(readInvite(changed).ok).toBe(false);
    }
  });

  test("cannot name a server without https", () => {
    const plain = writeInvite(
      { ...invite, server: "http://example.org" },
      form,
    );
    expect(readInvite(plain)).toEqual({ ok: false, reason: "not-https" });
  });
});

test("other text is no invite", async () => {
  await fc.assert(
    fc.property(fc.string(), (text) => !readInvite(`alcove://join#${text}`).ok),
    { seed: 2 },
  );
  for (const text of ["", "https://example.org/joined", "a".repeat(1e6)])
    expect(readInvite(text)).toEqual({ ok: false, reason: "not-an-invite" });
});

test.each([
  [" Chat.Example.ORG/ ", "https://chat.example.org"],
  ["HTTPS:// chat.example.org:443", "https://chat.example.org"],
  ["chat.example.org:8443", "https://chat.example.org:8443"],
  ["localhost:4680", "http://localhost:4680"],
  ["http://[::1]:4680/", "http://[::1]:4680"],
  ["http://chat.example.org", "not-https"],
  ["http://127.0.0.1.example.org", "not-https"],
  ["ftp://localhost", "not-https"],
  ["example.org/alcove", "has-path"],
  ["user:pass@example.org", "malformed"],
  ["https://", "malformed"],
  ["  ", "empty"],
])("the address %j reads as %s", (typed, expected) => {
  const reading = readServerAddress(typed);
  expect(reading.server ?? reading.reason).toBe(expected);
});
