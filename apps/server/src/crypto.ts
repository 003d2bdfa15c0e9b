import { webPrimitives } from "@alcove/protocol/web";
import type { Primitives } from "@alcove/protocol";

export const crypto: Primitives = {
  ...webPrimitives,
  sha256Stream: () => new Bun.CryptoHasher("sha256"),
  sha256: (data) => Bun.CryptoHasher.hash("sha256", data),
};
