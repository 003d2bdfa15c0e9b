import { base64 } from "@scure/base";

export const toBase64 = base64.encode;
