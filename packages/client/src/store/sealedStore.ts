import { hash, labelled, seal, shortHash, unseal } from "@alcove/protocol";
import { ClientError } from "../errors";
import { StoredValue } from "./storedValue";
import type { DiskChange, Ports } from "../ports";
import type { Slices } from "../slices";
import type { Format } from "./storedValue";
import type { Bytes, Key } from "@alcove/protocol";

export const HOME_SHELF = "home";

export type VaultKey = Key<"vault">;
export type HistoryKey = Key<"history">;

type StorePorts = Pick<Ports, "crypto" | "disk">;
type AnyValue = Pick<
  StoredValue<unknown>,
  "diskName" | "isChanged" | "encode" | "markSaved" | "rollBack"
>;

const contextOf = (diskName: string) => labelled("stored-value", diskName);

/** Encrypted values under blinded names on one shelf, cached once read. */
export class SealedStore {
  /** How many commits have changed it. */
  commits = 0;
  readonly changed = new Set<AnyValue>();
  private readonly cache = new Map<string, AnyValue>();

  constructor(
    private readonly ports: StorePorts,
    readonly address: { id: string; key: VaultKey | HistoryKey },
  ) {}

  /** `initial` gives what a new value needs beyond its schema's defaults. */
  async load<T>(
    name: string,
    format: Format<T>,
    initial?: () => Partial<T>,
  ): Promise<StoredValue<T>> {
    if (!this.cache.has(name)) {
      const { crypto, disk } = this.ports;
      const { id, key } = this.address;
      const diskName = shortHash(hash(crypto, "stored-name", key, name));
      const sealed = await disk.read(id, diskName);
      const plain = sealed && unseal(crypto, key, contextOf(diskName), sealed);
      if (plain === null) throw new ClientError("device-storage");
      if (!this.cache.has(name))
        this.cache.set(
          name,
          new StoredValue(
            diskName,
            format,
            plain ?? null,
            this.changed,
            initial,
          ),
        );
    }
    return this.cache.get(name) as StoredValue<T>;
  }

  /** Frees the memory of all but the most recently loaded values. */
  shrink(keep: number): void {
    for (const [name, value] of this.cache) {
      if (this.cache.size <= keep) return;
      if (!value.isChanged) this.cache.delete(name);
    }
  }

  rollBack(): void {
    for (const value of this.changed) value.rollBack();
  }

  sealed(name: string, plain: Bytes | null): DiskChange {
    const { id: shelf, key } = this.address;
    const value = plain && seal(this.ports.crypto, key, contextOf(name), plain);
    return { shelf, name, value };
  }
}

interface CommitOptions {
  /** Replaced values are to leave no copy. */
  erase?: boolean;
  also?: DiskChange[];
  slices?: Slices;
}

/** Saves what has changed in one atomic write. The caller holds the stores' locks. */
export async function commit(
  { disk }: StorePorts,
  stores: SealedStore[],
  { erase = false, also = [], slices }: CommitOptions = {},
): Promise<void> {
  const changes = [...also];
  const encoded = new Map<AnyValue, Bytes | null>();
  for (const store of stores)
    for (const value of store.changed) {
      const add = () => {
        const plain = value.encode();
        encoded.set(value, plain);
        changes.push(store.sealed(value.diskName, plain));
      };
      if (slices) await slices.run(add);
      else add();
    }
  if (changes.length === 0) return;
  await disk.write(changes, erase);
  for (const store of stores) if (store.changed.size > 0) store.commits++;
  for (const [value, plain] of encoded) value.markSaved(plain);
}
