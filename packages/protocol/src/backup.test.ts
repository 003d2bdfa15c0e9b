import * as fc from "fast-check";
import { webPrimitives as crypto } from "./webPrimitives";
import {
  deriveBackupKeys,
  emptyBackup,
  mergeBackups as merge,
  openBackup,
  sealBackup,
} from ".";

const ROOM = "00000000-0000-8000-8000-000000000000";
const anchor = {
  number: 1,
  hash: "0".repeat(64),
  key: new Uint8Array(32),
  adminLink: new Uint8Array(64),
};

/** A backup with `more` at every level. */
const backupWith = (more) => ({
  version: 1,
  rooms: {
    [ROOM]: {
      server: "https://a.invalid",
      standing: { seq: 1, step: 0, joined: true, ...more },
      title: { seq: 1, text: "Garden", ...more },
      anchor: { ...anchor, ...more },
      read: { id: ROOM, seq: 1, ...more },
      ...more,
    },
  },
  settings: { theme: { counter: 1, value: "dark", ...more } },
  ...more,
});
const LATER = { later: { bytes: Uint8Array.of(1), list: [null] }, none: null };

test("unknown fields at every level are opened, and outlast a copy that lacks them", async () => {
  const keys = await deriveBackupKeys(crypto, crypto.random(32));
  const [grown, plain] = [backupWith(LATER), backupWith({})];
  const cipher = sealBackup(crypto, keys, grown);
  expect(openBackup(crypto, keys, cipher)).toEqual(grown);
  expect(merge(grown, plain)).toEqual(grown);
  expect(merge(plain, grown)).toEqual(grown);
  expect(merge(emptyBackup(), grown)).toEqual(grown);
});

test("of two values of an unknown field, the one with the higher counter wins", () => {
  const [older, newer] = [
    backupWith({ later: { counter: 1, value: "z", again: 9 } }),
    backupWith({ later: { counter: 2, value: "a" } }),
  ];
  expect(merge(older, newer)).toEqual(newer);
  expect(merge(newer, older)).toEqual(newer);
});

test("a room that was left keeps only what was written with the leave", () => {
  const left = {
    server: "https://a.invalid",
    standing: {
      seq: 1,
      step: 1,
      joined: false,
      pendingLeave: { stay: null, how: 1 },
      why: 2,
    },
    title: { seq: 0, text: "" },
    when: 3,
  };
  const leaving = { ...emptyBackup(), rooms: { [ROOM]: left } };
  const joined = backupWith({ olderKeys: [new Uint8Array(32)] });
  expect(merge(joined, leaving).rooms[ROOM]).toEqual(left);
  expect(merge(leaving, joined).rooms[ROOM]).toEqual(left);
});

describe("merging with unknown fields", () => {
  const small = fc.nat(1);
  const unknown = fc.dictionary(
    fc.constantFrom("x", "y", "toString"),
    fc.constantFrom(
      null,
      0,
      "a",
      Uint8Array.of(1),
      { a: 1, b: 2 },
      { b: 2, a: 1 },
      { a: 1, b: 3 },
      { counter: 1 },
    ),
  );
  const grown = (required, optional = {}) =>
    fc
      .tuple(
        fc.record(
          { ...required, ...optional },
          { requiredKeys: Object.keys(required) },
        ),
        unknown,
      )
      .map(([known, more]) => ({ ...known, ...more }));
  const entry = grown(
    {
      server: fc.constantFrom("a", "b"),
      standing: grown(
        { seq: small, step: fc.constant(0), joined: fc.boolean() },
        { pendingLeave: grown({ stay: fc.constantFrom(null, "s") }) },
      ),
      title: grown({ seq: small, text: fc.constantFrom("", "x") }),
    },
    {
      anchor: grown({ number: small, hash: fc.constant("h") }),
      read: grown({ seq: small, id: fc.constant("i") }),
    },
  );
  const backup = grown({
    version: fc.constant(1),
    rooms: fc.record({ r: entry }, { requiredKeys: [] }),
    settings: fc.dictionary(
      fc.constantFrom("theme", "valueOf"),
      grown({ counter: small }, { value: fc.constantFrom("dark", null) }),
    ),
  }).map((it) => merge(it, it));
  const check = (property) =>
    fc.assert(fc.property(backup, backup, backup, property), {
      seed: 17,
      numRuns: 600,
    });

  test("is commutative and idempotent, and drops no top-level field", () =>
    check((a, b) => {
      const merged = merge(a, b);
      expect(merge(b, a)).toEqual(merged);
      expect(merge(a, a)).toEqual(a);
      expect(merge(merged, a)).toEqual(merged);
      expect(new Set(Object.keys(merged))).toEqual(
        new Set([...Object.keys(a), ...Object.keys(b)]),
      );
    }));

  test("is associative, but for notes that a leave erased before a return", () =>
    check((a, b, c) => {
      const [one, other] = [merge(merge(a, b), c), merge(a, merge(b, c))];
      const standings = [a, b, c].flatMap((it) => it.rooms.r?.standing ?? []);
      const hasReturned =
        one.rooms.r?.standing.joined &&
        standings.filter((it) => it.joined).length === 2 &&
        standings.some((it) => !it.joined);
      const withoutNotes = ({ rooms, ...rest }) => [rest, rooms.r.standing];
      if (hasReturned) expect(withoutNotes(one)).toEqual(withoutNotes(other));
      else expect(one).toEqual(other);
    }));
});
