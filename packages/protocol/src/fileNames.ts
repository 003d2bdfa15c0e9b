import { charactersOf, countBytes } from "./characters";
import { sanitizeText } from "./text";

const MOST_BYTES = 200;
const RESERVED =
  /^(con|prn|aux|nul|conin\$|conout\$|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

/** A received name that is safe to show and to save under on any system. */
export function safeFileName(name: string): string {
  const last =
    name
      .slice(-4096)
      .split(/[\\/]/)
      .filter((part) => part.trim())
      .at(-1) ?? "";
  const clean = sanitizeText(last.normalize("NFC"))
    // Joiners stay: Persian and emoji need them.
    .replace(/(?!\u200c|\u200d)[\p{Cf}\p{Cs}]/gu, "")
    .replace(/[<>:"|?*]/g, "_")
    // A run of spaces could push the true extension out of sight.
    .replace(/[\s\u115f\u1160\u2800\u3164\uffa0]+/g, " ")
    .replace(/[. ]+$/, "");
  const [extension = ""] = /\.[^. ]{1,16}$/.exec(clean) ?? [];
  const stem = Array.from(
    charactersOf(
      clean.slice(0, clean.length - extension.length).replace(/^[. ]+/, ""),
    ),
  ).slice(0, MOST_BYTES);
  const whole = () => (stem.join("").trimEnd() || "file") + extension;
  while (countBytes(whole()) > MOST_BYTES) stem.pop();
  return RESERVED.test(whole()) ? `_${whole()}` : whole();
}
