import { sanitizeText } from "@alcove/protocol";
import { find, registerCustomProtocol } from "linkifyjs";
import { maskForLinks } from "./linkMask";

registerCustomProtocol("alcove");

const OPENABLE = /^(https?:\/\/|mailto:|alcove:\/\/join)/i;

export interface Part {
  text: string;
  /** Null for plain text. */
  href: string | null;
}

/** Text as it is drawn, cut into links and what lies between them. */
export function splitLinks(text: string): Part[] {
  const parts: Part[] = [];
  let done = 0;
  function takeUpTo(end: number, href: string | null): void {
    if (end > done)
      parts.push({ text: sanitizeText(text.slice(done, end)), href });
    done = end;
  }

  // Searched before it is sanitized, which would join what an invisible mark parts.
  const found = /[.:]\S/.test(text)
    ? find(maskForLinks(text), { defaultProtocol: "https" })
    : [];
  for (const { value, href, start, end } of found) {
    if (!OPENABLE.test(href)) continue;
    const impliedScheme = href.slice(0, href.length - value.length);
    takeUpTo(start, null);
    takeUpTo(end, impliedScheme + text.slice(start, end));
  }
  takeUpTo(text.length, null);
  return parts;
}
