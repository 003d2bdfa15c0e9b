import { openBackup, pack, sealBackup } from "@alcove/protocol";
import { ClientError } from "../errors";
import { failureOf } from "../net/rest";
import type { Rest } from "../net/rest";
import type { Backup, BackupKeys, Bytes, Primitives } from "@alcove/protocol";

interface FetchedBackup {
  backup: Backup;
  hash: Bytes;
}

/** Null only for a 404. Every other failure throws, so nothing is written over. */
export async function fetchBackup(
  crypto: Primitives,
  rest: Rest,
  keys: BackupKeys,
  signal?: AbortSignal,
): Promise<FetchedBackup | null> {
  const path = `/backup/${keys.id}`;
  const answer = await rest.signed(keys, "GET", path, undefined, signal);
  if (answer.status === 404) return null;
  if (answer.status !== 200) throw failureOf(answer);
  const backup = openBackup(crypto, keys, answer.body);
  if (!backup) throw new ClientError("backup-unreadable");
  return { backup, hash: crypto.sha256(answer.body) };
}

/** False if another device has written since `replaces` was fetched. */
export async function putBackup(
  crypto: Primitives,
  rest: Rest,
  keys: BackupKeys,
  backup: Backup,
  replaces: Bytes | null,
  signal?: AbortSignal,
): Promise<boolean> {
  const cipher = sealBackup(crypto, keys, backup);
  const updatedAt = Math.floor(rest.now() / 86_400_000) * 86_400_000;
  const body = pack({ cipher, updatedAt, replaces });
  const path = `/backup/${keys.id}`;
  const answer = await rest.signed(keys, "PUT", path, body, signal);
  if (answer.status !== 204 && answer.status !== 412) throw failureOf(answer);
  return answer.status === 204;
}
