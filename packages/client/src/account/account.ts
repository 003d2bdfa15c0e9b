import {
  createMutex,
  deriveBackupKeys,
  deriveMaster,
  emptyBackup,
  equalBytes,
  phraseFromSeed,
  randomKey,
  seedFromPhrase,
} from "@alcove/protocol";
import { createStore } from "zustand/vanilla";
import { LocalBackup } from "../backup/localBackup";
import { fetchBackup } from "../backup/remote";
import { ClientError } from "../errors";
import { Messenger } from "../messenger";
import { Rest } from "../net/rest";
import { Alarm } from "../scheduling";
import { guardStorage } from "../store/guard";
import { HomeStore } from "../store/home";
import { commit } from "../store/sealedStore";
import { Lockout } from "./lockout";
import { Vault } from "./vault";
import type { StorageCode } from "../errors";
import type { Ports } from "../ports";
import type { VaultKey } from "../store/sealedStore";
import type { OpenVault, RootKeys } from "./vault";
import type { Backup, Seed } from "@alcove/protocol";

export const PIN_DIGITS = 6;
export const LOCK_AFTER_MS = 5 * 60_000;

export interface AccountView {
  /** `orphaned`: there is data, but the secure store has lost its key. */
  phase: "loading" | "empty" | "orphaned" | "locked" | "open";
  /** Goes on working behind the lock, once it has been unlocked in this run. */
  messenger: Messenger | null;
  biometricEnabled: boolean;
  /** Why the device's storage last failed, until a write lands again. */
  storageFailure: StorageCode | null;
}

/** Stands for a phrase that has been turned into keys. Nothing has been stored yet. */
export interface Candidate {
  /** Whose data is on this device now. */
  device: "nobody's" | "its own" | "another's";
  /** False if the server says that it has none. It writes nothing. */
  findBackup(server: string): Promise<boolean>;
  /** Puts the identity here, with the backup found. The same identity keeps its data. */
  install(pin: string, server: string): Promise<void>;
}

/** What the present PIN allows, once it has been given. */
export interface PinProof {
  changePin(pin: string): Promise<void>;
  phrase(): string[];
}

/** The identity on this device, and the lock in front of it. */
export class Account {
  readonly store = createStore<AccountView>(() => ({
    phase: "loading",
    messenger: null,
    biometricEnabled: false,
    storageFailure: null,
  }));
  readonly lockout: Pick<Lockout, "store">;
  private readonly attempts: Lockout;
  private readonly vault: Vault;
  private readonly autoLock: Alarm;
  private readonly mutex = createMutex();
  private opened: OpenVault | null = null;
  private leftAt: { date: number; elapsed: number } | null = null;

  private readonly ports: Ports;

  constructor(given: Ports) {
    const ports = (this.ports = guardStorage(given, (storageFailure) => {
      if (storageFailure !== this.store.getState().storageFailure)
        this.store.setState({ storageFailure });
    }));
    this.vault = new Vault(ports);
    this.lockout = this.attempts = new Lockout(ports);
    this.autoLock = new Alarm(ports, () => this.lock());
  }

  async load(): Promise<void> {
    const [phase] = await Promise.all([
      this.vault.load(),
      this.attempts.load(),
    ]);
    this.update({ phase });
  }

  newPhrase(): string[] {
    return phraseFromSeed(this.ports.crypto.seedEntropy() as Seed);
  }

  async examine(words: string[]): Promise<Candidate> {
    const { ports } = this;
    const seed = seedFromPhrase(words);
    const master = await deriveMaster(ports.crypto, seed);
    const isEmpty = this.store.getState().phase === "empty";
    const isOwn = this.vault.openWithPhrase(master) !== null;
    const found = new Map<string, Backup>();
    return {
      device: isEmpty ? "nobody's" : isOwn ? "its own" : "another's",
      async findBackup(server) {
        const keys = await deriveBackupKeys(ports.crypto, master);
        const remote = await fetchBackup(
          ports.crypto,
          new Rest(ports, server),
          keys,
        );
        if (remote) found.set(server, remote.backup);
        return remote !== null;
      },
      install: (pin, server) =>
        this.mutex(() =>
          this.install({ seed, master }, pin, server, found.get(server)),
        ),
    };
  }

  async unlock(pin: string): Promise<void> {
    const opened = await this.openWithPin(pin);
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
  async verifyPin(pin: string): Promise<PinProof> {
    const { seed, vaultKey } = await this.openWithPin(pin);
    return {
      phrase: () => phraseFromSeed(seed),
      changePin: async (next) => {
        checkPin(next);
        await this.mutex(() => this.vault.setPin(vaultKey, next));
      },
    };
  }

  isOwnPhrase(words: string[]): boolean {
    return !!this.opened && equalBytes(seedFromPhrase(words), this.opened.seed);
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
    return this.mutex(() => this.wipeDevice());
  }

  async close(): Promise<void> {
    this.attempts.stop();
    this.autoLock.stop();
    await this.store.getState().messenger?.close();
  }

  private async openWithPin(pin: string): Promise<OpenVault> {
    checkPin(pin);
    return this.attempts.attempt(() => this.vault.openWithPin(pin));
  }

  private async install(
    keys: RootKeys,
    pin: string,
    server: string,
    backup?: Backup,
  ) {
    const { ports, vault } = this;
    checkPin(pin);
    let opened = vault.openWithPhrase(keys.master);
    if (!opened) await this.wipeDevice();
    await this.attempts.reset();
    if (opened) await vault.setPin(opened.vaultKey, pin);
    else {
      opened = { ...keys, vaultKey: randomKey<VaultKey>(ports.crypto) };
      const { values } = new HomeStore(ports, opened.vaultKey);
      (await LocalBackup.open(values)).begin(backup ?? emptyBackup(), server);
      await vault.create(opened, pin, (record) =>
        commit(ports, [values], { also: [record] }),
      );
    }
    await this.open(opened);
  }

  private async wipeDevice(): Promise<void> {
    await this.vault.erase();
    await this.store.getState().messenger?.close();
    this.opened = null;
    await this.vault.removeRemains();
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
