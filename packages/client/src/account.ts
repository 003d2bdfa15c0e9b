import {
  createMutex,
  deriveBackupKeys,
  deriveMaster,
  emptyBackup,
  equalBytes,
  phraseFromSeed,
  seedFromPhrase,
} from "@alcove/protocol";
import { createStore } from "zustand/vanilla";
import { keptBackupCell } from "./backup/keeper";
import { fetchBackup } from "./backup/remote";
import { homeShelf, Messenger } from "./messenger";
import { Rest } from "./net/rest";
import { ClientError } from "./problems";
import { Alarm } from "./scheduling";
import { save } from "./store/shelf";
import { Lockout } from "./vault/lockout";
import { Vault } from "./vault/vault";
import type { Ports } from "./ports";
import type { Identity, OpenVault } from "./vault/vault";
import type { Backup } from "@alcove/protocol";

export const PIN_DIGITS = 6;
export const LOCK_AFTER_MS = 5 * 60_000;

export interface AccountView {
  /** `orphaned`: there is data, but the secure store has lost its key. */
  phase: "loading" | "empty" | "orphaned" | "locked" | "open";
  /** Goes on working behind the lock, once it has been unlocked in this run. */
  messenger: Messenger | null;
  biometricEnabled: boolean;
}

/** A phrase that has been turned into keys. Nothing has been stored yet. */
export interface Candidate extends Identity {
  /** Whose data is on this device now. */
  device: "nobody's" | "its own" | "another's";
}

/** The identity on this device, and the lock in front of it. */
export class Account {
  readonly store = createStore<AccountView>(() => ({
    phase: "loading",
    messenger: null,
    biometricEnabled: false,
  }));
  readonly lockout: Lockout;
  private readonly vault: Vault;
  private readonly autoLock: Alarm;
  private readonly mutex = createMutex();
  private opened: OpenVault | null = null;
  private leftAt: { date: number; elapsed: number } | null = null;

  constructor(readonly ports: Ports) {
    this.vault = new Vault(ports);
    this.lockout = new Lockout(ports);
    this.autoLock = new Alarm(ports, () => this.lock());
  }

  async load(): Promise<void> {
    const [phase] = await Promise.all([this.vault.load(), this.lockout.load()]);
    this.update({ phase });
  }

  newPhrase(): string[] {
    return phraseFromSeed(this.ports.crypto.seedEntropy());
  }

  async examine(words: string[]): Promise<Candidate> {
    const seed = seedFromPhrase(words);
    const master = await deriveMaster(this.ports.crypto, seed);
    if (this.store.getState().phase === "empty")
      return { seed, master, device: "nobody's" };
    const isOwn = this.vault.openWithPhrase(master) !== null;
    return { seed, master, device: isOwn ? "its own" : "another's" };
  }

  /** Null if the server says that it has none. It writes nothing. */
  async findBackup(
    { master }: Identity,
    server: string,
  ): Promise<Backup | null> {
    const { crypto } = this.ports;
    const keys = await deriveBackupKeys(crypto, master);
    const found = await fetchBackup(crypto, new Rest(this.ports, server), keys);
    return found?.backup ?? null;
  }

  /** Puts an identity on this device. The same identity keeps its data. */
  install(
    identity: Identity,
    pin: string,
    server: string,
    backup?: Backup | null,
  ) {
    return this.mutex(async () => {
      const { ports, vault } = this;
      checkPin(pin);
      let opened = vault.openWithPhrase(identity.master);
      if (opened) await vault.setPin(opened.vaultKey, pin);
      else {
        await this.wipeDevice();
        const { seed, master } = identity;
        opened = { seed, master, vaultKey: ports.crypto.random(32) };
        const home = homeShelf(ports, opened);
        Object.assign((await keptBackupCell(home)).edit(), {
          backup: backup ?? emptyBackup(),
          firstServer: server,
        });
        await vault.create(opened, pin, (record) =>
          save(ports, [home], { also: [record] }),
        );
      }
      await this.lockout.reset();
      await this.open(opened);
    });
  }

  async unlock(pin: string): Promise<void> {
    const opened = await this.verifyPin(pin);
    await this.mutex(() => this.open(opened));
  }

  /** False if the user declined, or was not recognised. */
  async unlockWithBiometrics(): Promise<boolean> {
    const { vault, ports } = this;
    if (!vault.biometricEnabled) return false;
    try {
      // Behind the idle lock the key is in memory, and a prompt is enough.
      const opened = this.opened
        ? (await ports.biometrics.confirm()) && this.opened
        : await vault.openWithBiometrics();
      if (opened) await this.mutex(() => this.open(opened));
      return Boolean(opened);
    } finally {
      this.update({});
    }
  }

  lock(): void {
    if (this.store.getState().phase === "open")
      this.update({ phase: "locked" });
  }

  setForeground(isForeground: boolean): void {
    const { clock } = this.ports;
    const { leftAt } = this;
    if (!isForeground) {
      this.leftAt ??= { date: clock.now(), elapsed: clock.elapsed() };
      this.autoLock.within(LOCK_AFTER_MS);
    } else if (leftAt) {
      this.leftAt = null;
      this.autoLock.cancel();
      // The monotonic clock stops in sleep, and the date can be set back.
      const byDate = clock.now() - leftAt.date;
      const away = Math.max(byDate, clock.elapsed() - leftAt.elapsed);
      if (away >= LOCK_AFTER_MS || byDate < -1000) this.lock();
      this.store.getState().messenger?.wake();
    }
    this.update({});
  }

  /** Counts towards the same lockout as unlocking. */
  async verifyPin(pin: string): Promise<OpenVault> {
    checkPin(pin);
    return this.lockout.attempt(() => this.vault.openWithPin(pin));
  }

  async revealPhrase(pin: string): Promise<string[]> {
    return phraseFromSeed((await this.verifyPin(pin)).seed);
  }

  isOwnPhrase(words: string[]): boolean {
    return !!this.opened && equalBytes(seedFromPhrase(words), this.opened.seed);
  }

  /** `proof` comes from `verifyPin`. */
  async changePin(proof: OpenVault, pin: string): Promise<void> {
    checkPin(pin);
    await this.mutex(() => this.vault.setPin(proof.vaultKey, pin));
  }

  async setBiometrics(on: boolean): Promise<void> {
    const { opened } = this;
    if (opened)
      await this.mutex(() =>
        this.vault.setBiometrics(on ? opened.vaultKey : null),
      );
    this.update({});
  }

  /** Removes the identity from this device. Rooms and backup stay on the server. */
  erase(): Promise<void> {
    return this.mutex(async () => {
      await this.wipeDevice();
      await this.lockout.reset();
    });
  }

  async close(): Promise<void> {
    this.lockout.stop();
    this.autoLock.stop();
    await this.store.getState().messenger?.close();
  }

  private async wipeDevice(): Promise<void> {
    await this.store.getState().messenger?.close();
    this.opened = null;
    await this.vault.erase();
    this.update({ phase: "empty", messenger: null });
  }

  private async open(vault: OpenVault): Promise<void> {
    const messenger =
      this.store.getState().messenger ??
      (await Messenger.open(this.ports, vault));
    this.opened = vault;
    this.update({ phase: "open", messenger });
  }

  private update(changes: Partial<AccountView>): void {
    const { biometricEnabled } = this.vault;
    this.store.setState({ ...changes, biometricEnabled });
    const { phase, messenger } = this.store.getState();
    messenger?.setAttended(phase === "open" && !this.leftAt);
  }
}

function checkPin(pin: string): void {
  if (pin.length !== PIN_DIGITS || /\D/.test(pin))
    throw new ClientError("bad-pin");
}
