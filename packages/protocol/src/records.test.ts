import { ed25519, ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import * as fc from "fast-check";
import { webPrimitives as crypto } from "./webPrimitives";
import * as protocol from ".";

const { checkControl, concatBytes, fromHex, pack, readRecord, writeEpoch } =
  protocol;
const advance = (crypto, governance, record, at = { seq: 6 }) =>
  protocol.advance(crypto, governance, record, at);
const details = { name: "Garden", retention: "off", ice: [], nicknames: {} };

async function founded(kind = "group") {
  const master = crypto.random(32);
  const first = await protocol.foundRoom(
    crypto,
    master,
    { kind, name: "Garden", nickname: "Ann" },
    1,
  );
  const { roomId, invites } = first.fields;
  const ann = await protocol.deriveMemberKeys(crypto, master, roomId);
  const bo = await protocol.deriveMemberKeys(crypto, crypto.random(32), roomId);
  const secret = protocol.deriveInviteSecret(
    crypto,
    master,
    roomId,
    invites[0].id,
  );
  const governance = advance(crypto, null, first);
  const epoch = {
    number: 1,
    hash: governance.hash,
    key: protocol.unwrapAsInvitee(crypto, first.fields, secret),
  };
  const joinAs = (keys) =>
    protocol.writeJoin(crypto, keys, {
      roomId,
      epoch,
      secret,
      nickname: "Bo",
      now: 2,
    });
  return { first, governance, roomId, ann, bo, epoch, joinAs };
}

const next = ({ hash, members, ...governance }, signer, changes) =>
  writeEpoch(
    crypto,
    {
      ...governance,
      number: governance.number + 1,
      previous: hash,
      roster: Object.values(members),
      members: Object.values(members),
      merges: [],
      after: 5,
      invites: [],
      details,
      madeAt: 3,
      ...changes,
    },
    signer,
  );

describe("signatures are strict whatever the platform accepts", () => {
  const lenient = { ...crypto, verify: async () => true };
  const keys = protocol.signingKeys(crypto.random(32));
  const message = Uint8Array.of(1);
  const signature = protocol.sign(keys, message);
  const check = (key, sig) => protocol.verify(lenient, key, message, sig);

  test.each([...ED25519_TORSION_SUBGROUP, `ee${"ff".repeat(30)}7f`])(
    "the point %s",
    async (hex) => {
      expect(await check(keys.signingKey, signature)).toBe(true);
      expect(await check(fromHex(hex), signature)).toBe(false);
      expect(
        await check(
          keys.signingKey,
          concatBytes(fromHex(hex), signature.subarray(32)),
        ),
      ).toBe(false);
    },
  );

  test("a scalar past the group's order", async () => {
    const s = bytesToNumberLE(signature.subarray(32)) + ed25519.Point.Fn.ORDER;
    const stretched = concatBytes(
      signature.subarray(0, 32),
      numberToBytesLE(s, 32),
    );
    expect(await check(keys.signingKey, stretched)).toBe(false);
  });
});

test("weak keys make a join invalid", async () => {
  const { bo, joinAs } = await founded();
  await checkControl(crypto, joinAs(bo));
  for (const exchangeKey of [
    new Uint8Array(32),
    bo.exchangeKey.with(31, bo.exchangeKey[31] | 0x80),
  ])
    await expect(
      checkControl(crypto, joinAs({ ...bo, exchangeKey })),
    ).rejects.toThrow("malformed");
  const mixed = ed25519.Point.fromBytes(bo.signingKey).add(
    ed25519.Point.fromHex(ED25519_TORSION_SUBGROUP[1]),
  );
  expect(
    await protocol.areStrongKeys(crypto, {
      ...bo,
      signingKey: mixed.toBytes(),
    }),
  ).toBe(false);
});

test("a replayed join or leave changes nothing, a leave ends the link, and a rejoin is a new stay", async () => {
  const { governance, roomId, bo, joinAs } = await founded();
  const join = joinAs(bo);
  const joined = advance(crypto, governance, join);
  expect(advance(crypto, joined, joinAs(bo))).toBe(joined);
  const leave = protocol.writeLeave(bo, roomId, joined.members[bo.id].stay, 3);
  const left = advance(crypto, joined, leave);
  expect(left).toMatchObject({
    rotationDue: true,
    members: governance.members,
  });
  expect(advance(crypto, left, join)).toBe(left);
  expect(() => advance(crypto, left, joinAs(bo))).toThrow("invite-ended");
  // As in a log of version 1.
  const back = advance(crypto, { ...left, nextVersion: 1 }, joinAs(bo));
  expect(back.members[bo.id].stay).not.toBe(leave.fields.stay);
  expect(advance(crypto, back, leave)).toBe(back);
});

test("a join is bound to its epoch, and to a room with space", async () => {
  const { governance, ann, bo, joinAs } = await founded();
  const later = advance(crypto, governance, await next(governance, ann));
  expect(() => advance(crypto, later, joinAs(bo))).toThrow("stale-epoch");
  const members = Object.fromEntries(
    Array.from({ length: 1000 }, (_, n) => [n, {}]),
  );
  expect(() => advance(crypto, { ...governance, members }, joinAs(bo))).toThrow(
    "room-full",
  );
});

test("an epoch has a higher number, the same kind, and the roster that its changes give", async () => {
  const { governance, ann, bo, joinAs } = await founded();
  const joined = advance(crypto, governance, joinAs(bo));
  for (const changes of [{ number: 1 }, { kind: "direct" }]) {
    const epoch = await next(governance, ann, changes);
    expect(() => advance(crypto, governance, epoch)).toThrow("stale-epoch");
  }
  const unaware = await next(governance, ann);
  expect(() => advance(crypto, joined, unaware)).toThrow("unaccounted");
  const skipping = await next(joined, ann, { previous: "0".repeat(64) });
  expect(() => advance(crypto, governance, skipping)).toThrow("stale-epoch");
  const roster = protocol.packRoster(Object.values(joined.members));
  const whole = protocol.withAnnex(skipping, { roster });
  expect(advance(crypto, governance, whole).members).toEqual(joined.members);
});

test("no epoch of an older version follows one that asks for a newer", async () => {
  const { governance, ann } = await founded();
  const epoch = await next(governance, ann);
  expect(() =>
    advance(crypto, { ...governance, nextVersion: 3 }, epoch),
  ).toThrow("stale-epoch");
});

test("a second epoch of one number is a fork, which ends the links until an epoch names it", async () => {
  const { governance, ann, bo, joinAs } = await founded();
  const [one, other] = [
    await next(governance, ann),
    await next(governance, ann),
  ];
  const ahead = {
    ...advance(crypto, governance, one),
    invites: governance.invites,
  };
  const forked = advance(crypto, ahead, other, { seq: 9, was: 6 });
  const forks = [protocol.recordHash(crypto, other)];
  expect(forked).toMatchObject({ hash: ahead.hash, forks });
  const lostJoin = (at) => () =>
    advance(crypto, at, joinAs(bo), { seq: 10, was: 7 });
  expect(lostJoin(ahead)).not.toThrow();
  expect(lostJoin(forked)).toThrow("invite-ended");
  expect(advance(crypto, forked, await next(forked, ann)).forks).toEqual(forks);
  const merge = await next(forked, ann, { merges: forks });
  expect(advance(crypto, forked, merge).forks).toEqual([]);
});

test("after a handover the former admin can neither sign nor fork", async () => {
  const { governance: alone, roomId, ann, bo, joinAs } = await founded();
  const governance = advance(crypto, alone, joinAs(bo));
  const succession = protocol.nameAdmin(
    roomId,
    governance.succession,
    ann,
    bo.signingKey,
    3,
  );
  const handover = await next(governance, ann, { succession });
  await checkControl(crypto, handover);
  const after = advance(crypto, governance, handover);
  await checkControl(crypto, await next(after, bo));
  await expect(checkControl(crypto, await next(after, ann))).rejects.toThrow(
    "bad-signature",
  );
  const fork = await next(after, ann, {
    succession: governance.succession,
    wipe: { number: 3, through: 5 },
  });
  // It holds the hand-over's link, and is still hers to sign.
  const twin = await next(governance, ann, { succession });
  for (const at of [{ seq: 9 }, { seq: 9, was: 6 }])
    for (const epoch of [fork, twin])
      expect(() => advance(crypto, after, epoch, at)).toThrow("stale-epoch");
  const usurped = protocol.nameAdmin(
    roomId,
    governance.succession,
    bo,
    bo.signingKey,
    2,
  );
  await expect(
    checkControl(crypto, await next(governance, bo, { succession: usurped })),
  ).rejects.toThrow("bad-signature");
});

test("a key that is not the committed one does not unwrap", async () => {
  const { first, ann, epoch } = await founded();
  const mine = protocol.withAnnex(first, { wrap: first.annex.wraps });
  expect(await protocol.unwrapAsMember(crypto, mine, ann)).toEqual(epoch.key);
  for (const changes of [{ commitment: crypto.random(32) }, { number: 2 }]) {
    const fields = { ...first.fields, ...changes };
    expect(
      await protocol.unwrapAsMember(crypto, { ...mine, fields }, ann),
    ).toBeNull();
  }
});

test("short texts, reactions and receipts are one size, and nobody can take another's id", async () => {
  const { roomId, ann, bo, epoch } = await founded();
  const input = {
    roomId,
    sender: ann,
    epoch,
    salt: crypto.random(16),
    after: 1,
    sentAt: 1,
    expiresAt: null,
  };
  const target = { id: roomId, seq: 2 ** 50 };
  const [text, ...others] = [
    { type: "text", text: "ok" },
    { type: "reaction", target, emoji: "👩🏽‍❤️‍💋‍👨🏿", on: true },
    { type: "receipt", readUpTo: target },
  ].map((body) => protocol.sealEnvelope(crypto, { ...input, body }).fields);
  expect(others.map((it) => it.ciphertext.length)).toEqual([272, 272]);
  expect([text.ciphertext.length, others[0].class, others[1].after]).toEqual([
    272,
    "content",
    null,
  ]);
  const stolen = protocol.writeRecord(
    "envelope",
    { ...text, senderMemberId: bo.id },
    bo,
  );
  await expect(
    protocol.checkEnvelope(crypto, stolen, bo.signingKey),
  ).rejects.toThrow("malformed");
  expect(protocol.openEnvelope(crypto, stolen.fields, epoch)).toBeNull();
});

test("damaged bytes are refused, and never pass as a record", async () => {
  const { first, bo, joinAs } = await founded();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(protocol.withAnnex(first).bytes, joinAs(bo).bytes),
      fc.nat(),
      fc.integer({ min: 1, max: 255 }),
      async (bytes, place, flip) => {
        const at = place % bytes.length;
        const check = async (damaged) =>
          checkControl(crypto, readRecord(damaged));
        await expect(check(bytes.with(at, bytes[at] ^ flip))).rejects.toThrow(
          protocol.Refusal,
        );
        await expect(check(bytes.subarray(0, at))).rejects.toThrow("malformed");
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test("a frame past its limits of size, count or nesting is refused", () => {
  const ping = pack({ type: "ping", ref: 1 });
  const read = (frame) => () => protocol.readClientFrame(frame);
  expect(read(concatBytes(ping, ping))()).toHaveLength(2);
  expect(read(concatBytes(...Array(257).fill(ping)))).toThrow("too-large");
  expect(read(new Uint8Array(2 ** 20 + 1))).toThrow("too-large");
  expect(read(fromHex("dcffff".repeat(300_000)))).toThrow("malformed");
  expect(read(fromHex("ddffffffff"))).toThrow("malformed");
});

test("merging backups is commutative, associative and idempotent", async () => {
  const small = fc.nat(2);
  const entry = fc.record({
    server: fc.constantFrom("a", "b"),
    standing: fc.record({ seq: small, step: small, joined: fc.boolean() }),
    title: fc.record({ seq: small, text: fc.constantFrom("x", "y") }),
  });
  const backup = fc.record({
    rooms: fc.dictionary(fc.constantFrom("r", "s"), entry),
    settings: fc.dictionary(
      fc.constant("theme"),
      fc.record({ counter: small, value: fc.constantFrom("dark", "light") }),
    ),
  });
  const merge = protocol.mergeBackups;
  const standings = ({ rooms }) =>
    ["r", "s"].map((id) => [rooms[id]?.server, rooms[id]?.standing]);
  await fc.assert(
    fc.property(backup, backup, backup, (x, y, z) => {
      const [a, b, c] = [x, y, z].map((it) => merge(it, it));
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(a, a)).toEqual(a);
      expect(standings(merge(merge(a, b), c))).toEqual(
        standings(merge(a, merge(b, c))),
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});

test("a full room's epoch fits in a frame with every name at its longest", async () => {
  const { LIMITS, TEXT_LIMITS } = protocol;
  const { governance, ann } = await founded();
  const longest = ({ bytes }) => "👨‍👩‍👧‍👦".repeat(bytes / 25);
  const roster = Array.from({ length: LIMITS.members }, (_, n) => ({
    ...governance.members[ann.id],
    id: String(n).padStart(32, "0"),
    joinedAt: Date.UTC(2030),
  }));
  const { bytes } = await next(governance, ann, {
    roster,
    members: roster,
    merges: Array(2 * LIMITS.forks).fill(governance.hash),
    succession: Array(LIMITS.admins).fill(governance.succession[0]),
    details: {
      ...details,
      name: longest(TEXT_LIMITS.roomName),
      nicknames: Object.fromEntries(
        roster.map(({ id }) => [id, longest(TEXT_LIMITS.nickname)]),
      ),
    },
  });
  expect(bytes.length).toBeLessThan(LIMITS.frameBytes - 1024);
});
