import { argon2 } from "react-native-quick-crypto";
import type { Primitives } from "@alcove/protocol";

// On iOS, react-native-argon2 does not compile beside quick-crypto's libsodium:
// both have an argon2.h. package.json leaves it out of that build.
export const argon2id: Primitives["argon2id"] = (
  password,
  salt,
  { memoryKiB, iterations },
) =>
  new Promise((resolve, reject) =>
    argon2(
      "argon2id",
      {
        message: password,
        nonce: salt,
        memory: memoryKiB,
        passes: iterations,
        parallelism: 1,
        tagLength: 32,
      },
      (error, hash) => (error ? reject(error) : resolve(new Uint8Array(hash))),
    ),
  );
