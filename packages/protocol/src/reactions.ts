import emojiRegex from "emoji-regex";

const ONE_EMOJI = new RegExp(`^(?:${emojiRegex().source})$`);
const TEXT_BY_DEFAULT =
  /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** The fully-qualified spelling (UTS #51) of one emoji; null for anything else. */
export function reactionKey(text: string): string | null {
  if (text.length > 64) return null;
  const bare = text.replace(/\ufe0e|\ufe0f/g, "");
  return ONE_EMOJI.test(bare)
    ? bare.replace(TEXT_BY_DEFAULT, "$&\ufe0f")
    : null;
}
