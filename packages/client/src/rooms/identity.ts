import { deriveBackupKeys } from "@alcove/protocol";
import { LocalBackup } from "../backup/localBackup";
import { roomReceiptsSetting, tokenSetting } from "../backup/preferences";
import { BackupSync } from "../backup/sync";
import { Servers } from "../net/servers";
import { Slices } from "../slices";
import { HomeStore } from "../store/home";
import { DeviceRecord } from "./deviceRecord";
import type { Ports } from "../ports";
import type { RoomContext } from "../room/context";
import type { VaultKey } from "../store/sealedStore";
import type { MasterKey } from "@alcove/protocol";

export interface IdentityKeys {
  master: MasterKey;
  vaultKey: VaultKey;
}

/** What all the rooms of an unlocked identity share. */
export interface Identity {
  readonly ports: Ports;
  readonly master: MasterKey;
  readonly home: HomeStore;
  readonly device: DeviceRecord;
  readonly backup: LocalBackup;
  readonly backupSync: BackupSync;
  readonly servers: Servers;
  readonly slices: Slices;
  /** The app is in front and unlocked. */
  isAttended: boolean;
}

export async function openIdentity(
  ports: Ports,
  { master, vaultKey }: IdentityKeys,
): Promise<Identity> {
  const home = new HomeStore(ports, vaultKey);
  const [backupKeys, backup, device] = await Promise.all([
    deriveBackupKeys(ports.crypto, master),
    LocalBackup.open(home.values),
    DeviceRecord.open(home.values),
  ]);
  const parts = { ports, home, backup, servers: new Servers(ports) };
  return {
    ...parts,
    master,
    device,
    backupSync: new BackupSync(parts, backupKeys),
    slices: new Slices(ports.clock),
    isAttended: true,
  };
}

export function roomContext(
  identity: Identity,
  id: string,
  server: string,
): RoomContext {
  const { ports, master, slices, servers, backup, backupSync } = identity;
  const setting = (name: string) => backup.document.settings[name]?.value;
  return {
    id,
    server,
    ports,
    master,
    slices,
    rest: () => servers.rest(server),
    reach: () => servers.find(server)?.reach ?? "connecting",
    mismatch: () => servers.find(server)?.mismatch ?? null,
    serverNow: () => servers.now(server),
    knownServerTime: () => servers.find(server)?.knownTime() ?? null,
    backupEntry: () => backup.document.rooms[id],
    noteInBackup: (notes) => backupSync.note(id, notes),
    sharesReceipts: () =>
      backup.preferences.receipts && setting(roomReceiptsSetting(id)) !== false,
    creationToken: () =>
      String(setting(tokenSetting(server)) ?? "").slice(0, 256) || undefined,
    isAttended: () => identity.isAttended,
  };
}
