import { sha256 } from "@noble/hashes/sha2.js";
import { sign, verify } from "./curves";
import { equalBytes, labelled } from "./encoding";
import type { SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { Epoch, SuccessionLink } from "./epochFormats";
import type { SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";

const statement = (
  roomId: string,
  before: SuccessionLink | undefined,
  adminKey: SigningKey,
  from: number,
) => labelled("succession", roomId, before?.signature ?? null, adminKey, from);

/** The chain with `adminKey` named as admin from epoch `from` on. */
export function nameAdmin(
  roomId: string,
  succession: SuccessionLink[],
  signer: SigningKeys,
  adminKey: SigningKey,
  from: number,
): SuccessionLink[] {
  const message = statement(roomId, succession.at(-1), adminKey, from);
  return [...succession, { adminKey, from, signature: sign(signer, message) }];
}

/** The key that must sign this epoch, or null if its chain is broken. */
export async function epochSigner(
  crypto: Primitives,
  { roomId, number, foundingKey, succession }: Epoch,
): Promise<SigningKey | null> {
  let before: SuccessionLink | undefined;
  let signer: SigningKey | null = null;
  for (const link of succession) {
    const message = statement(roomId, before, link.adminKey, link.from);
    const author = before?.adminKey ?? foundingKey;
    const inOrder = before ? link.from > before.from : link.from === 1;
    // A handover is announced one epoch ahead, by the outgoing admin.
    if (!inOrder || link.from > number + 1) return null;
    if (!(await verify(crypto, author, message, link.signature))) return null;
    if (link.from <= number) signer = link.adminKey;
    before = link;
  }
  return signer;
}

/** Each link signs the one before, so holding one means holding all before. */
export const holdsLink = (succession: SuccessionLink[], signature: Bytes) =>
  succession.some((link) => equalBytes(link.signature, signature));

type Chain = Pick<Epoch, "succession" | "foundingKey">;

export const adminKeyOf = ({ succession, foundingKey }: Chain) =>
  succession.at(-1)?.adminKey ?? foundingKey;

/** Whether the epoch was signed by the known admin, or by one who came after. */
export function continues(epoch: Epoch, known: Chain): boolean {
  const last = known.succession.at(-1);
  return (
    last !== undefined &&
    epoch.number >= last.from &&
    holdsLink(epoch.succession, last.signature)
  );
}

export const PIN_BYTES = 16;

/** What an invite link carries of the latest succession link. */
export const pinOf = ({ signature }: SuccessionLink) =>
  sha256(labelled("succession-pin", signature)).slice(0, PIN_BYTES);

/** A link of version 1 has no pin. */
export const holdsPin = ({ succession }: Chain, pin: Bytes | undefined) =>
  !pin || succession.some((link) => equalBytes(pinOf(link), pin));
