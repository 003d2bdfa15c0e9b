import {
  concatBytes,
  derive,
  equalBytes,
  fromHex,
  hash,
  labelled,
  pack,
  seal,
  toHex,
  unpack,
  unseal,
} from "@alcove/protocol";
import { ClientError } from "../errors";
import { DRAFTS_NOTE } from "../rooms/handles";
import { HOME_SHELF } from "../store/sealedStore";
import type { DiskChange, Ports } from "../ports";
import type { VaultKey } from "../store/sealedStore";
import type { Argon2Cost, Bytes, MasterKey, Seed } from "@alcove/protocol";

const RECORD_NAME = "vault";
const SECRET_NAME = "device-secret";
const PIN_COST: Argon2Cost = { memoryKiB: 19_456, iterations: 2 };
const WRAP = labelled("vault-wrap");
const IDENTITY = labelled("vault-identity");

export interface RootKeys {
  seed: Seed;
  /** Kept beside the seed, so that unlocking costs one Argon2 run, not two. */
  master: MasterKey;
}

export interface OpenVault extends RootKeys {
  vaultKey: VaultKey;
}

interface VaultRecord {
  version: 1;
  createdAt: number;
  biometricEnabled: boolean;
  identity: Bytes;
  underPhrase: Bytes;
  underPin: Bytes;
  salt: string;
  cost: Argon2Cost;
  /** Tells a lost secure-store key from a wrong PIN. */
  secretCheck: Bytes;
}

/** The vault key, and the three ways to it: PIN, biometrics and phrase. */
export class Vault {
  private record: VaultRecord | undefined;

  constructor(private readonly ports: Ports) {}

  get biometricEnabled(): boolean {
    return this.record?.biometricEnabled ?? false;
  }

  async load(): Promise<"empty" | "locked" | "orphaned"> {
    const stored = await this.ports.disk.read(HOME_SHELF, RECORD_NAME);
    this.record = stored && unpack<VaultRecord>(stored);
    if (!this.record) return "empty";
    if (this.record.version !== 1) throw new ClientError("device-storage");
    const secret = await this.secret();
    return secret && equalBytes(this.checkOf(secret), this.record.secretCheck)
      ? "locked"
      : "orphaned";
  }

  /** `write` must store the change, together with the identity's first data. */
  async create(
    vault: OpenVault,
    pin: string,
    write: (change: DiskChange) => Promise<void>,
  ): Promise<void> {
    const { crypto, clock } = this.ports;
    const { vaultKey, seed, master } = vault;
    const record: VaultRecord = {
      version: 1,
      createdAt: clock.now(),
      biometricEnabled: false,
      identity: seal(crypto, vaultKey, IDENTITY, pack({ seed, master })),
      underPhrase: seal(crypto, this.phraseKey(master), WRAP, vaultKey),
      ...(await this.wrapUnderPin(vaultKey, pin)),
    };
    await write(changeOf(record));
    this.record = record;
  }

  async openWithPin(pin: string): Promise<OpenVault | null> {
    const secret = await this.secret();
    if (!this.record || !secret) return null;
    const key = await this.pinKey(pin, secret, this.record);
    return this.open(
      unseal(this.ports.crypto, key, WRAP, this.record.underPin),
    );
  }

  openWithPhrase(master: MasterKey): OpenVault | null {
    if (!this.record) return null;
    const key = this.phraseKey(master);
    return this.open(
      unseal(this.ports.crypto, key, WRAP, this.record.underPhrase),
    );
  }

  /** Null if the user declined the prompt. */
  async openWithBiometrics(): Promise<OpenVault | null> {
    const kept = await this.ports.biometrics.fetch().catch(() => undefined);
    if (kept === undefined) return null;
    const vault = this.open(kept === null ? null : fromHex(kept));
    if (vault) return vault;
    await this.setBiometrics(null);
    throw new ClientError("biometrics-changed");
  }

  /** One write, so a crash leaves either the old PIN or the new one. */
  async setPin(vaultKey: VaultKey, pin: string): Promise<void> {
    await this.amend(await this.wrapUnderPin(vaultKey, pin));
  }

  /** The key is in the biometric store only while the record says so. */
  async setBiometrics(vaultKey: VaultKey | null): Promise<void> {
    const { biometrics, report } = this.ports;
    try {
      if (vaultKey) await biometrics.keep(toHex(vaultKey));
      await this.amend({ biometricEnabled: vaultKey !== null });
    } finally {
      if (!this.biometricEnabled) await biometrics.forget().catch(report);
    }
  }

  /** The one write that erases the identity: the rest is unreadable without it. */
  async erase(): Promise<void> {
    await this.ports.disk.write([changeOf(null)], true);
    this.record = undefined;
  }

  /** Removes all that an erased identity left. What fails now goes before the next one. */
  async removeRemains(): Promise<void> {
    const { disk, secrets, biometrics, files, notes, report } = this.ports;
    for (const remove of [
      () => biometrics.forget(),
      () => secrets.remove(SECRET_NAME),
      async () => notes.removeItem(DRAFTS_NOTE),
      () => disk.destroyAll(),
      () => files.removeAll(),
    ])
      await remove().catch(report);
  }

  private open(vaultKey: Bytes | null): OpenVault | null {
    if (!vaultKey || !this.record) return null;
    const { crypto } = this.ports;
    const plain = unseal(crypto, vaultKey, IDENTITY, this.record.identity);
    return (
      plain && { ...unpack<RootKeys>(plain), vaultKey: vaultKey as VaultKey }
    );
  }

  private async amend(changes: Partial<VaultRecord>): Promise<void> {
    if (!this.record) return;
    const record = { ...this.record, ...changes };
    await this.ports.disk.write([changeOf(record)], true);
    this.record = record;
  }

  private async wrapUnderPin(vaultKey: VaultKey, pin: string) {
    const { crypto, secrets } = this.ports;
    let secret = await this.secret();
    if (!secret) {
      secret = crypto.random(32);
      await secrets.set(SECRET_NAME, toHex(secret));
    }
    const stretch = { salt: toHex(crypto.random(16)), cost: PIN_COST };
    const key = await this.pinKey(pin, secret, stretch);
    return {
      ...stretch,
      underPin: seal(crypto, key, WRAP, vaultKey),
      secretCheck: this.checkOf(secret),
    };
  }

  private async pinKey(
    pin: string,
    secret: Bytes,
    { salt, cost }: Pick<VaultRecord, "salt" | "cost">,
  ): Promise<Bytes> {
    const { crypto } = this.ports;
    const stretched = await crypto.argon2id(pin, salt, cost);
    return derive(crypto, concatBytes(stretched, secret), "vault-pin");
  }

  private phraseKey(master: MasterKey): Bytes {
    return derive(this.ports.crypto, master, "vault-phrase");
  }

  private checkOf(secret: Bytes): Bytes {
    return hash(this.ports.crypto, "device-secret-check", secret);
  }

  private async secret(): Promise<Bytes | null> {
    const stored = await this.ports.secrets.get(SECRET_NAME);
    return stored ? fromHex(stored) : null;
  }
}

const changeOf = (record: VaultRecord | null): DiskChange => ({
  shelf: HOME_SHELF,
  name: RECORD_NAME,
  value: record && pack(record),
});
