import { publicVector } from "@alcove/testkit/files";
import { webPrimitives as crypto } from "./webPrimitives";
import {
  fromHex,
  phraseFromSeed,
  reactionKey,
  readPhrase,
  seedFromPhrase,
  sign,
  signingKeys,
  toHex,
  verify,
} from ".";

function withVector(name, check) {
  const file = publicVector(name);
  (file ? test : test.skip)(name, () => check(file.toString()));
}

withVector("rfc8032-ed25519.json", async (json) => {
  const { vectors } = JSON.parse(json);
  expect(vectors).toHaveLength(4);
  for (const { secretKey, publicKey, message, signature } of vectors) {
    const keys = signingKeys(fromHex(secretKey));
    const check = (hex) =>
      verify(crypto, keys.signingKey, fromHex(hex), fromHex(signature));
    expect(toHex(keys.signingKey)).toBe(publicKey);
    expect(toHex(sign(keys, fromHex(message)))).toBe(signature);
    expect([await check(message), await check(`${message}00`)]).toEqual([
      true,
      false,
    ]);
  }
});

withVector("xchacha20poly1305-draft03.json", (json) => {
  const { key, nonce, aad, plaintext, ciphertext, tag } = JSON.parse(json).aead;
  const inputs = [key, nonce, aad].map(fromHex);
  expect(toHex(crypto.encrypt(...inputs, fromHex(plaintext)))).toBe(
    ciphertext + tag,
  );
  expect(toHex(crypto.decrypt(...inputs, fromHex(ciphertext + tag)))).toBe(
    plaintext,
  );
});

withVector("bip39-vectors.json", (json) => {
  const rows = JSON.parse(json).english;
  expect(rows.filter(([entropy]) => entropy.length === 64)).toHaveLength(8);
  for (const [entropy, phrase] of rows) {
    const words = phrase.split(" ");
    expect(phraseFromSeed(fromHex(entropy))).toEqual(words);
    expect(toHex(seedFromPhrase(words))).toBe(entropy);
    expect(readPhrase(phrase)).toEqual(
      words.length === 24
        ? { ok: true, words }
        : { ok: false, reason: "word-count", count: words.length },
    );
  }
});

withVector("emoji-test-17.0.txt", (text) => {
  const qualified = new Set();
  const wrong = [];
  let current;
  // The file lists each emoji's other spellings straight after the full one.
  for (const [, points, status] of text.matchAll(
    /^([0-9A-F ]+?) *; ([\w-]+)/gm,
  )) {
    const emoji = String.fromCodePoint(
      ...points.split(" ").map((hex) => parseInt(hex, 16)),
    );
    if (status === "fully-qualified") qualified.add(emoji);
    if (status === "fully-qualified" || status === "component") current = emoji;
    if (reactionKey(emoji) !== current) wrong.push(points);
  }
  expect(wrong).toEqual([]);
  expect(qualified.size).toBe(3944);
});
