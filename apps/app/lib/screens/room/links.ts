import { tameText } from "@alcove/protocol";
import { find, registerCustomProtocol } from "linkifyjs";

registerCustomProtocol("alcove");

const OPENABLE = /^(https?:\/\/|mailto:|alcove:\/\/join)/i;

/** Beyond ASCII, whose rules linkify knows, a link holds visible letters and digits only. */
const ENDS_A_LINK =
  /[^\p{ASCII}\p{L}\p{M}\p{N}]|[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

// Chinese, Japanese and Thai put no space around a link. A word that touches
// the first or last label of a Latin address would lead to another host.
const WORD_BEFORE = /^[^\p{ASCII}\p{Script=Latin}]+(?=[a-zA-Z\d])/u;
const UP_TO_WORD_AFTER =
  /^[^/?#]*\/\/[^/?#]*\.[a-zA-Z\d:]+(?=[^\p{ASCII}\p{Script=Latin}][^./?#]*(?:[/?#]|$))/u;

export interface Part {
  text: string;
  /** Null for plain text. */
  href: string | null;
}

const linksIn = (text: string) => find(text, { defaultProtocol: "https" });

/** Text as it is drawn, cut into links and what lies between them. */
export function splitLinks(text: string): Part[] {
  const parts: Part[] = [];
  let done = 0;
  function takeUpTo(end: number, href: string | null): void {
    if (end > done) parts.push({ text: tameText(text.slice(done, end)), href });
    done = end;
  }

  // Searched before it is tamed, which would join what an invisible mark parts.
  const found = /[.:]\S/.test(text)
    ? linksIn(text.replace(ENDS_A_LINK, (it) => " ".repeat(it.length)))
    : [];
  for (const { value, start } of found) {
    const from = WORD_BEFORE.exec(value)?.[0].length ?? 0;
    const to = UP_TO_WORD_AFTER.exec(value)?.[0].length;
    const [link] = linksIn(value.slice(from, to));
    if (!link || !OPENABLE.test(link.href)) continue;
    takeUpTo(start + from + link.start, null);
    takeUpTo(start + from + link.end, link.href);
  }
  takeUpTo(text.length, null);
  return parts;
}
