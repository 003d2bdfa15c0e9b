import { fromHex } from "@alcove/protocol";
import argon2 from "react-native-argon2";
import type { Primitives } from "@alcove/protocol";

export const argon2id: Primitives["argon2id"] = async (
  password,
  salt,
  { memoryKiB, iterations },
) => {
  const { rawHash } = await argon2(password, salt, {
    mode: "argon2id",
    memory: memoryKiB,
    iterations,
    parallelism: 1,
    hashLength: 32,
    saltEncoding: "utf8",
  });
  return fromHex(rawHash);
};
