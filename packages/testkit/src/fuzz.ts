import * as fc from "fast-check";

/** Bytes with one flipped, cut short, or with some put in. Never the same bytes. */
export const damaged = (bytes: Uint8Array): fc.Arbitrary<Uint8Array> => {
  const place = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc
      .tuple(place, fc.integer({ min: 1, max: 255 }))
      .map(([at, flip]) => bytes.with(at, (bytes[at] ?? 0) ^ flip)),
    place.map((at) => bytes.slice(0, at)),
    fc
      .tuple(place, fc.uint8Array({ minLength: 1, maxLength: 8 }))
      .map(([at, extra]) =>
        Uint8Array.of(...bytes.slice(0, at), ...extra, ...bytes.slice(at)),
      ),
  );
};

const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    ...[undefined, null, true, [], {}, "", "__proto__", "constructor"],
    ...[0, 1, -1, 0.5, NaN, Infinity, 2 ** 32, 2 ** 53 - 1, 2 ** 53],
  ),
  fc.string({ unit: "binary" }),
  fc.uint8Array(),
  fc.jsonValue({ maxDepth: 2 }),
);

const hasParts = (value: unknown): value is object =>
  typeof value === "object" && value !== null && !ArrayBuffer.isView(value);

/** A value with one part, at any depth, missing or swapped for something odd. */
export function misshapen(value: object): fc.Arbitrary<unknown> {
  const parts = Object.entries(value) as [string, unknown][];
  if (parts.length === 0) return oddValue;
  return fc.oneof(
    ...parts.map(([name, part]) =>
      (hasParts(part) ? fc.oneof(oddValue, misshapen(part)) : oddValue).map(
        (odd) =>
          Object.assign(Array.isArray(value) ? [] : {}, value, { [name]: odd }),
      ),
    ),
  );
}
