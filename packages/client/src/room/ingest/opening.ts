import { openEnvelope } from "@alcove/protocol";
import type { RoomState } from "../store/state";
import type { Bytes, Envelope } from "@alcove/protocol";

export interface Opened {
  epochHash: string;
  /** Null if no key of that number opens it. */
  plain: Bytes | null;
}

/** After a fork, several epochs have the number that an envelope names. */
export function openWithAnyKey(
  { ledger, ports }: RoomState,
  envelope: Envelope,
): Opened {
  for (const key of ledger.keysNumbered(envelope.epoch)) {
    const plain = openEnvelope(ports.crypto, envelope, key);
    if (plain) return { epochHash: key.hash, plain };
  }
  return { epochHash: "", plain: null };
}
