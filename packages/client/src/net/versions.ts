import { PROTOCOL_VERSION } from "@alcove/protocol";
import type { Mismatch } from "../errors";

export function mismatchWith(serverVersion: number): Mismatch | null {
  if (serverVersion === PROTOCOL_VERSION) return null;
  return serverVersion > PROTOCOL_VERSION ? "app-outdated" : "server-outdated";
}
