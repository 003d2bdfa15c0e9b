import { reactionKey } from "@alcove/protocol";
import { searchEmoji } from "./emojiCatalog";

const found = (query) => searchEmoji(query).map(({ forms }) => forms[0]);

/** A query, and the emoji that would each be a fair first answer. */
const EVERYDAY = `
  smile: 😄 😊 🙂 😀 😃 | lol: 😂 🤣 😆 | heart: ❤️ | love: ❤️ 😍 🥰 | laugh: 😂 🤣 😆 😄
  sad: 😢 😞 😔 😭 ☹️ 🙁 | cry: 😢 😭 | angry: 😠 😡 | cool: 😎
  ok: 👌 👍 | yes: 👍 ✅ | thanks: 🙏 | please: 🙏 🥺 | party: 🎉 🥳 | fire: 🔥 | clap: 👏
  thumbs up: 👍 | thumbs down: 👎 | +1: 👍 | wave: 👋 | hi: 👋 | wink: 😉 | kiss: 😘 💋
  think: 🤔 | wow: 😮 😲 🤩 😯 | hug: 🤗 🫂 | dog: 🐶 🐕 | cat: 🐱 🐈 | sun: ☀️ | star: ⭐
  cake: 🎂 🍰 | beer: 🍺 🍻 | coffee: ☕ | car: 🚗 | check: ✅ ✔️ | 100: 💯 | eyes: 👀
  poop: 💩 | sleep: 😴 💤 | sick: 🤢 🤒 🤮 😷 | money: 💰 💵 🤑 💸 | flower: 🌸 🌹 🌼 🌷 💐
  hea: ❤️ | thu: 👍 | smil: 😄 😊 🙂 😀 😃 | lau: 😂 🤣 😆 | pizz: 🍕 | germany: 🇩🇪
  beach: 🏖️ | cold: 🥶 | vomit: 🤮 | salute: 🫡 | dogs: 🐶 | :thumbsup:: 👍 | Piñata: 🪅
  happy: 🙂 😊 😄 😀 😃 😁 | cheese: 🧀 | no: 👎 ❌ 🙅 🚫 | bunny: 🐰 🐇 | dead: 💀 😵
  thank you: 🙏 | thanks so much: 🙏 | i love you: 🤟 ❤️ 😘 🥰 | done: ✅ | good luck: 🤞 🍀 | good morning: ☀️ 🌅 | usa: 🇺🇸
  :): 🙂 | :-): 🙂 | :(: ☹️ | :D: 😄 | ;): 😉 | :P: 😛 | <3: ❤️ | xD: 😆`
  .trim()
  .split(/\s*[|\n]\s*/)
  .map((entry) => entry.split(": "));

test("the obvious emoji comes first", () => {
  const misses = EVERYDAY.flatMap(([query, fair]) => {
    const [first] = found(query);
    const isFair = fair.split(" ").map(reactionKey).includes(first);
    return isFair ? [] : `${query} gives ${first}`;
  });
  expect(misses).toEqual([]);
});

test("a whole word ranks above the start of one, and every typed word must match", () => {
  expect(found("lol").indexOf("🍭")).toBeGreaterThan(
    found("lol").indexOf("😹"),
  );
  expect(found("heart blue")[0]).toBe("💙");
  expect(found("heart zzzq")).toEqual([]);
  expect(found(" … ")).toEqual([]);
});

test("a pasted emoji finds itself, in any skin tone", () => {
  expect(found(" 👋🏽 ")).toEqual(["👋"]);
});
