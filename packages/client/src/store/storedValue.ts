import { pack, unpack } from "@alcove/protocol";
import { ClientError } from "../errors";
import type { Bytes } from "@alcove/protocol";
import type { z } from "zod";

/** How one kind of value is stored, as the pair `[version, value]`. */
export interface Format<T> {
  /** Fills in defaults, also for a value that was never stored. */
  schema: z.ZodType<T>;
  /** The first takes version 1 to 2, and so on. Adding one raises the version. */
  migrations?: ((earlier: never) => unknown)[];
  /** For a stored form that differs from the one in memory. `schema` reads it. */
  encode?(value: T): unknown;
}

/** One value in memory, with the way back to what the disk has. */
export class StoredValue<T> {
  /** Grows whenever `value` may have changed. */
  revision = 0;
  private current: T;
  private earlier: { value: T } | undefined;
  private isRemoved = false;

  constructor(
    readonly diskName: string,
    private readonly format: Format<T>,
    private onDisk: Bytes | null,
    private readonly changed: Set<unknown>,
    private readonly initial?: () => Partial<T>,
  ) {
    this.current = this.decode();
  }

  /** With the changes of the transaction that is under way. */
  get value(): Readonly<T> {
    return this.current;
  }

  /** Without them: safe to show, or to act on, from outside the lock. */
  get saved(): Readonly<T> {
    if (!this.isChanged) return this.current;
    return (this.earlier ??= { value: this.decode() }).value;
  }

  get isChanged(): boolean {
    return this.changed.has(this);
  }

  edit(): T {
    // It may share parts with the value that is about to change in place.
    this.earlier = undefined;
    this.markChanged();
    return this.current;
  }

  set(value: T): void {
    if (!this.isChanged) this.earlier = { value: this.current };
    this.current = value;
    this.markChanged();
  }

  remove(): void {
    this.set(this.current);
    this.isRemoved = true;
  }

  /** Null for a value that is removed. */
  encode(): Bytes | null {
    const { migrations = [], encode } = this.format;
    if (this.isRemoved) return null;
    const form = encode ? encode(this.current) : this.current;
    return pack([migrations.length + 1, form]);
  }

  markSaved(encoded: Bytes | null): void {
    this.onDisk = encoded;
    this.settle();
  }

  rollBack(): void {
    this.current = this.saved;
    this.revision++;
    this.settle();
  }

  private markChanged(): void {
    this.isRemoved = false;
    this.revision++;
    this.changed.add(this);
  }

  private settle(): void {
    this.earlier = undefined;
    this.changed.delete(this);
  }

  private decode(): T {
    const { schema, migrations = [] } = this.format;
    if (!this.onDisk) return schema.parse(this.initial?.());
    const [version, stored] = unpack<[number, unknown]>(this.onDisk);
    const read =
      version <= migrations.length + 1 &&
      schema.safeParse(
        migrations
          .slice(version - 1)
          .reduce((value, migrate) => migrate(value as never), stored),
      );
    if (!read || !read.success) throw new ClientError("device-storage");
    return read.data;
  }
}
