// What a later release adds to a shared document is carried along, unread.
import { Encoder } from "@msgpack/msgpack";
import { z } from "zod";
import { toHex } from "./encoding";

/** Keeps the fields that it doesn't name. Its type has only those that it does. */
export const growing = <S extends z.ZodRawShape>(shape: S) =>
  z.looseObject(shape) as unknown as z.ZodObject<S>;

const sorted = new Encoder({ sortKeys: true, ignoreUndefined: true });

function counterOf(value: unknown): number {
  const { counter } = Object(value) as { counter?: unknown };
  return Number.isSafeInteger(counter) ? Number(counter) : 0;
}

/**
 * One of the two, whole, and the same one on every device. A later release
 * gets a change past the devices that can't read it by raising `counter`.
 */
function greater(a: unknown, b: unknown): unknown {
  if (a === b) return a;
  const lead = counterOf(a) - counterOf(b);
  if (lead !== 0) return lead > 0 ? a : b;
  return toHex(sorted.encode(a)) >= toHex(sorted.encode(b)) ? a : b;
}

/** Every key of either. A key that both have gets what `merge` makes of its values. */
export function mergeMaps<T>(
  a: Record<string, T>,
  b: Record<string, T>,
  merge: (a: T, b: T) => T,
): Record<string, T> {
  const merged = new Map<string, T>();
  for (const [key, value] of [...Object.entries(a), ...Object.entries(b)]) {
    const other = merged.get(key);
    if (value !== undefined)
      merged.set(key, other === undefined ? value : merge(other, value));
  }
  return Object.fromEntries(merged);
}

/** Every field of either, known or not. */
export const mergeFields = <T extends Record<string, unknown>>(a: T, b: T) =>
  mergeMaps(a, b, greater) as T;
