import { webPrimitives } from "@alcove/protocol/web";
import { verify } from "./verifier.web";
import type { Primitives } from "@alcove/protocol";

export const primitives: Primitives = { ...webPrimitives, verify };
