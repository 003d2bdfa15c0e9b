import { reactionKey } from "@alcove/protocol";

/** An estimate of what people react with most, in order. The catalogue has no figures for it. */
const COMMON = `
  ❤️ 👍 😂 😊 🙏 😢 😮 🎉 🔥 😍 🤣 😭 👏 😘 🥰 😄 🙂 😎 👌 🤔 😁 😉 👋 😡 👎 💯 ✅ 👀 🥳 🤗
  😅 😱 🙄 💪 🤷 🤦 🙌 😴 😋 😔 🥺 😆 😀 😃 😠 💔 💕 ✨ 🎂 😜 😇 😬 😳 🤩 😏 😞 😕 🤞 ✌️ 💀
  🤯 🤢 😩 😫 🥱 😈 💩 🙈 ⭐ ☀️ 🌹 🌸 🎁 ☕ 🍻 🍺 🍷 🥂 🍕 🐶 🐱 💰 🎶 🚀 ❌ ⚠️ ❓ 💡 🏆 🌈
  🍀 🌙 ❄️ 🌧️ 💧 🌳 🏠 🚗 ✈️ 📱 📚 ⏰ ⚽ 💃 👶 🎄 🥵 🥶 🫡 🤝`
  .trim()
  .split(/\s+/)
  .map(reactionKey);

/** From 1 for the commonest down to 0.3, and 0 for an emoji that is not listed. */
export function commonness(emoji: string): number {
  const place = COMMON.indexOf(emoji);
  return place < 0 ? 0 : 1 - (0.7 * place) / COMMON.length;
}

/** What people mean by a word that the catalogue lacks, or gives to many emoji alike. */
const MEANINGS: Record<string, string[] | undefined> = {
  "😊": ["happy"],
  "👎": ["no"],
  "🎉": ["congrats", "congratulations"],
  "👏": ["well done"],
  "🤞": ["good luck"],
  "☀️": ["good morning"],
  "💀": ["dead"],
  "✅": ["done"],
  "🧀": ["cheese"],
  "🐰": ["bunny"],
  "🇺🇸": ["usa"],
};

export const meaningsOf = (emoji: string) => MEANINGS[emoji] ?? [];
