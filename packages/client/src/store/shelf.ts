import {
  hash,
  labelled,
  pack,
  seal,
  shortHash,
  unpack,
  unseal,
} from "@alcove/protocol";
import { ClientError } from "../problems";
import type { DiskChange, Ports } from "../ports";
import type { Slices } from "../slices";
import type { Bytes } from "@alcove/protocol";

export const HOME_SHELF = "home";
/** The versions of a sealed value: as it is in memory, or in its own layout. */
const AS_IS = 1;
const FLATTENED = 2;

type StorePorts = Pick<Ports, "crypto" | "disk">;

export interface ShelfKey {
  id: string;
  key: Bytes;
}

/** A smaller form for a kind of value that is stored in bulk. */
export interface Layout<T, Flat = unknown> {
  flatten(value: T): Flat;
  expand(flat: Flat): T;
}

/** One stored value. Whatever is changed through `edit` or `set` gets saved. */
export class Cell<T> {
  isRemoved = false;

  constructor(
    readonly diskName: string,
    public value: T,
    private readonly changed: Set<Cell<unknown>>,
    readonly layout?: Layout<T>,
  ) {}

  get isChanged(): boolean {
    return this.changed.has(this);
  }

  edit(): T {
    this.isRemoved = false;
    this.changed.add(this);
    return this.value;
  }

  set(value: T): void {
    this.value = value;
    this.edit();
  }

  remove(): void {
    this.edit();
    this.isRemoved = true;
  }
}

/** Sealed values under blinded names, cached once they have been read. */
export class Shelf {
  readonly changed = new Set<Cell<unknown>>();
  private readonly cells = new Map<string, Cell<unknown>>();

  constructor(
    private readonly ports: StorePorts,
    readonly address: ShelfKey,
  ) {}

  async cell<T>(
    name: string,
    empty: () => T,
    layout?: Layout<T>,
  ): Promise<Cell<T>> {
    const cell = this.cells.get(name) ?? (await this.load(name, empty, layout));
    return cell as Cell<T>;
  }

  /** Frees the memory of all but the most recently loaded cells. */
  shrink(keep: number): void {
    for (const [name, cell] of this.cells) {
      if (this.cells.size <= keep) return;
      if (!cell.isChanged) this.cells.delete(name);
    }
  }

  sealed({ diskName, value, isRemoved, layout }: Cell<unknown>): DiskChange {
    const { id, key } = this.address;
    return {
      shelf: id,
      name: diskName,
      value: isRemoved
        ? null
        : seal(
            this.ports.crypto,
            key,
            labelled("stored-value", diskName),
            pack(layout ? [FLATTENED, layout.flatten(value)] : [AS_IS, value]),
          ),
    };
  }

  private async load<T>(
    name: string,
    empty: () => T,
    layout?: Layout<T>,
  ): Promise<Cell<unknown>> {
    const { crypto, disk } = this.ports;
    const { id, key } = this.address;
    const diskName = shortHash(hash(crypto, "stored-name", key, name));
    const stored = await disk.read(id, diskName);
    let value: T;
    if (stored) {
      const context = labelled("stored-value", diskName);
      const plain = unseal(crypto, key, context, stored);
      const [version, held] = plain ? unpack<[number, unknown]>(plain) : [];
      if (version === AS_IS) value = held as T;
      else if (version === FLATTENED && layout) value = layout.expand(held);
      else throw new ClientError("device-storage");
    } else value = empty();
    const cell =
      this.cells.get(name) ?? new Cell(diskName, value, this.changed, layout);
    this.cells.set(name, cell);
    return cell;
  }
}

interface SaveOptions {
  erase?: boolean;
  also?: DiskChange[];
  /** Only for a caller whose lock keeps the cells still while they are sealed. */
  slices?: Slices;
}

/** One atomic write. What fails stays marked, and goes with the next save. */
export async function save(
  { disk }: StorePorts,
  shelves: Shelf[],
  { erase = false, also = [], slices }: SaveOptions = {},
): Promise<void> {
  const taken = shelves.flatMap((shelf) =>
    Array.from(shelf.changed, (cell) => ({ shelf, cell })),
  );
  if (taken.length + also.length === 0) return;
  for (const shelf of shelves) shelf.changed.clear();
  try {
    const changes: DiskChange[] = [];
    for (const { shelf, cell } of taken)
      changes.push(
        slices
          ? await slices.run(() => shelf.sealed(cell))
          : shelf.sealed(cell),
      );
    await disk.write([...changes, ...also], erase);
  } catch {
    for (const { shelf, cell } of taken) shelf.changed.add(cell);
    throw new ClientError("device-storage");
  }
}
