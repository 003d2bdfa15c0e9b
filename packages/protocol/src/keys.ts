import { exchangeKeys, signingKeys } from "./curves";
import { toHex, uuidFromHash } from "./encoding";
import { derive, hash, shortHash } from "./primitives";
import type { ExchangeKeys, SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { Argon2Cost, Primitives } from "./primitives";

/** Fixed for good: a phrase must give the same keys in every release. */
const MASTER_COST: Argon2Cost = { memoryKiB: 19_456, iterations: 2 };

export const deriveMaster = (crypto: Primitives, seed: Bytes) =>
  crypto.argon2id(toHex(seed), "alcove/1/master", MASTER_COST);

export interface MemberKeys extends SigningKeys, ExchangeKeys {
  id: string;
}

export const memberIdOf = (crypto: Primitives, signingKey: Bytes) =>
  shortHash(hash(crypto, "member-id", signingKey));

export const roomIdOf = (crypto: Primitives, foundingKey: Bytes) =>
  uuidFromHash(hash(crypto, "room-id", foundingKey));

export async function deriveMemberKeys(
  crypto: Primitives,
  master: Bytes,
  roomId: string,
): Promise<MemberKeys> {
  const signing = signingKeys(derive(crypto, master, "member-signing", roomId));
  const exchangeSecret = derive(crypto, master, "member-exchange", roomId);
  return {
    id: memberIdOf(crypto, signing.signingKey),
    ...signing,
    ...(await exchangeKeys(crypto, exchangeSecret)),
  };
}

export const deriveInviteSecret = (
  crypto: Primitives,
  master: Bytes,
  roomId: string,
  inviteId: string,
) => derive(crypto, master, "invite-secret", roomId, inviteId);

export const deriveInviteKeys = (
  crypto: Primitives,
  secret: Bytes,
  roomId: string,
) => signingKeys(derive(crypto, secret, "invite-signing", roomId));

export interface BackupKeys extends SigningKeys {
  id: string;
  encryptionKey: Bytes;
}

export const backupIdOf = async (crypto: Primitives, signingKey: Bytes) =>
  toHex(await crypto.backupDigest(signingKey));

export async function deriveBackupKeys(
  crypto: Primitives,
  master: Bytes,
): Promise<BackupKeys> {
  const signing = signingKeys(derive(crypto, master, "backup-signing"));
  return {
    ...signing,
    id: await backupIdOf(crypto, signing.signingKey),
    encryptionKey: derive(crypto, master, "backup-encryption"),
  };
}
