import { argon2Sync } from "node:crypto";

// The library reads its native module as it loads, and iOS does not link that.
if (process.env.EXPO_OS === "ios")
  throw new TypeError("Cannot read property 'argon2' of null");

/** With the native module's defaults, so that a missing option changes the hash. */
export default async function argon2(message, salt, options) {
  const {
    mode = "argon2id",
    memory = 32_768,
    iterations = 2,
    parallelism = 1,
    hashLength = 32,
    saltEncoding = "utf8",
  } = options;
  const nonce = Buffer.from(salt, saltEncoding);
  const hash = argon2Sync(mode, {
    message,
    nonce,
    memory,
    passes: iterations,
    parallelism,
    tagLength: hashLength,
  });
  return { rawHash: hash.toString("hex") };
}
