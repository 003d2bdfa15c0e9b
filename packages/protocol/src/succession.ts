import { sign, verify } from "./curves";
import { equalBytes, labelled } from "./encoding";
import type { SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Epoch, SuccessionLink } from "./records";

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
