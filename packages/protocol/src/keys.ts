import { exchangeKeys, signingKeys } from "./curves";
import { toHex, uuidFromHash } from "./encoding";
import { derive, hash, shortHash } from "./primitives";
import type { ExchangeKeys, SigningKeys } from "./curves";
import type {
  BackupKey,
  InviteSecret,
  MasterKey,
  Seed,
  SigningKey,
} from "./keyTypes";
import type { Argon2Cost, Primitives } from "./primitives";

/** Fixed for good: a phrase must give the same keys in every release. */
const MASTER_COST: Argon2Cost = { memoryKiB: 19_456, iterations: 2 };

export const deriveMaster = (crypto: Primitives, seed: Seed) =>
  crypto.argon2id(
    toHex(seed),
    "alcove/1/master",
    MASTER_COST,
  ) as Promise<MasterKey>;

export interface MemberKeys extends SigningKeys, ExchangeKeys {
  id: string;
}

export const memberIdOf = (crypto: Primitives, signingKey: SigningKey) =>
  shortHash(hash(crypto, "member-id", signingKey));

export const roomIdOf = (crypto: Primitives, foundingKey: SigningKey) =>
  uuidFromHash(hash(crypto, "room-id", foundingKey));

export async function deriveMemberKeys(
  crypto: Primitives,
  master: MasterKey,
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
  master: MasterKey,
  roomId: string,
  inviteId: string,
) => derive(crypto, master, "invite-secret", roomId, inviteId) as InviteSecret;

export const deriveInviteKeys = (
  crypto: Primitives,
  secret: InviteSecret,
  roomId: string,
) => signingKeys(derive(crypto, secret, "invite-signing", roomId));

export interface BackupKeys extends SigningKeys {
  id: string;
  encryptionKey: BackupKey;
}

export const backupIdOf = async (crypto: Primitives, signingKey: SigningKey) =>
  toHex(await crypto.backupDigest(signingKey));

export async function deriveBackupKeys(
  crypto: Primitives,
  master: MasterKey,
): Promise<BackupKeys> {
  const signing = signingKeys(derive(crypto, master, "backup-signing"));
  return {
    ...signing,
    id: await backupIdOf(crypto, signing.signingKey),
    encryptionKey: derive(crypto, master, "backup-encryption") as BackupKey,
  };
}
