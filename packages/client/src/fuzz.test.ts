import {
  deriveBackupKeys,
  deriveInviteKeys,
  deriveMemberKeys,
  envelopeFields,
  envelopeId,
  mergeBackups,
  openBackup,
  pack,
  pad,
  Refusal,
  sealBackup,
  writeJoin,
  writeRecord,
} from "@alcove/protocol";
import {
  epochByHand,
  nodePrimitives as crypto,
  NO_RATE_LIMITS,
  rowsOf,
  sealByHand,
  sendByHand,
  TestServer,
  until,
  World,
} from "@alcove/testkit";
import { damaged, misshapen } from "@alcove/testkit/fuzz";
import * as fc from "fast-check";
import { readPreferences } from "./backup/preferences";
import { errorCode } from "./errors";
import { SocketSession } from "./net/socketSession";

let world, roomId, ann, bo, first;
beforeEach(async () => {
  world = await new World(new TestServer(NO_RATE_LIMITS)).start();
  ({
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo"));
  first = await ann.say(roomId, "first");
});
// This also fails if a device met an error that it could only report.
afterEach(() => world.dispose());

/** Misshapen, damaged and random encodings of some true values. */
const spoiled = (...values) =>
  fc.oneof(
    fc.uint8Array(),
    ...values.flatMap((value) => [
      misshapen(value).map(pack),
      damaged(pack(value)),
    ]),
  );

/** Primitives that seal these bytes, whatever they are asked to seal. */
const sealing = (plain) => ({
  ...crypto,
  encrypt: (key, nonce, context) =>
    crypto.encrypt(key, nonce, context, pad(plain)),
});

async function expectRoomGoesOn(...devices) {
  await ann.say(roomId, "last");
  for (const device of devices)
    await until(async () => {
      const texts = await device.texts(roomId);
      expect([texts[0], texts.at(-1)]).toEqual(["first", "last"]);
      return true;
    });
}

describe("a member's signed and sealed, but spoiled", () => {
  const attachment = {
    ...{ blobId: "0".repeat(32), mime: "image/png", name: "a.png", size: 1 },
    ...{ fileKey: new Uint8Array(32), cipherHash: new Uint8Array(32) },
    ...{ width: 1, height: 1, thumbCipher: new Uint8Array(40) },
  };
  const content = (target) => [
    { type: "text", text: "hi", replyTo: target },
    { type: "image", attachment, text: "hi" },
    { type: "reaction", target, emoji: "👍", on: true },
    { type: "delete", target, salt: new Uint8Array(16), sentAt: 1 },
  ];
  const settings = () => [
    { type: "name", value: "Shed" },
    { type: "nickname", value: "Bob" },
    { type: "retention", value: "off" },
    { type: "ice", value: [{ urls: ["stun:127.0.0.1"] }] },
  ];
  const receipts = (readUpTo) => [{ type: "receipt", readUpTo }];

  /** Also for a device that restarts, a new member and a key change. */
  async function expectNobodyHarmedBy(mischief) {
    const onScreen = await ann.open(roomId);
    await mischief();
    await expectRoomGoesOn(ann, bo);
    onScreen.close();

    const cy = await world.person();
    await cy.join(ann.invite(roomId), "Cy");
    await ann.restart();
    await ann.settled(roomId);
    await ann.in(roomId).revokeInvite();
    await expectRoomGoesOn(ann, cy);
    expect(cy.listing(roomId).title).toBe("Garden");
    return cy.info(roomId).members;
  }

  async function inputWith(body) {
    const { me, ledger } = await bo.state(roomId);
    return {
      ...{ roomId, sender: me, epoch: ledger.value.epochs.at(-1), body },
      ...{ after: first.seq, sentAt: Date.now(), expiresAt: null },
      salt: crypto.random(16),
    };
  }

  async function renewQuota() {
    const { ledger, summary } = await ann.state(roomId);
    const [{ head }] = world.server.rows("SELECT head FROM rooms");
    await until(() => summary.value.cursor === head);
    const { number, invites } = ledger.value.governance;
    const { secret } = ann.invite(roomId);
    const epoch = await epochByHand(ann, roomId, {
      invites: invites.map(({ id, createdAt, after }) => ({
        id,
        createdAt,
        after,
        secret,
      })),
    });
    await sendByHand(ann, roomId, epoch.bytes);
    await bo.when(roomId, ({ ledger }) => ledger.currentKey.number > number);
  }

  /** Whether the server took it. */
  const offer = ({ bytes }) =>
    sendByHand(bo, roomId, bytes).then(Boolean, (error) => {
      expect(error).toBeInstanceOf(Refusal);
      expect(error.code).not.toBe("storage");
      return false;
    });

  test.each([
    ["message", content, 300],
    ["setting", settings, 100],
    ["receipt", receipts, 100],
  ])("%s breaks the room for nobody", async (kind, bodiesAbout, numRuns) => {
    const bodies = bodiesAbout(first);
    const plains = await fc.sample(spoiled(...bodies), { seed: 12, numRuns });
    const members = await expectNobodyHarmedBy(async () => {
      for (const [index, plain] of plains.entries()) {
        if (kind === "setting" && index % 25 === 24) await renewQuota();
        const input = await inputWith(bodies[0]);
        const fields = envelopeFields(sealing(plain), input);
        const { bytes } = writeRecord("envelope", fields, input.sender);
        await sendByHand(bo, roomId, bytes);
      }
    });
    expect(members).toHaveLength(3);
  });

  const LAST_TIME = 253_402_300_799_999;
  const oddNumber = fc.constantFrom(0, 1, 2, LAST_TIME, 2 ** 53 - 1, null);

  test("envelope around a true body breaks the room for nobody", async () => {
    const bodies = [...content(first), ...settings(), ...receipts(first)];
    const outside = fc.record(
      {
        ...{ sentAt: oddNumber, expiresAt: oddNumber, after: oddNumber },
        class: fc.constantFrom("content", "setting", "receipt"),
      },
      { requiredKeys: [] },
    );
    const cases = await fc.sample(
      fc.tuple(fc.constantFrom(...bodies), outside),
      {
        seed: 18,
        numRuns: 600,
      },
    );
    let taken = 0;
    await expectNobodyHarmedBy(async () => {
      for (const [body, odd] of cases) {
        const input = await inputWith(body);
        const fields = {
          ...envelopeFields(crypto, input),
          blobIds: [],
          ...odd,
        };
        taken += await offer(writeRecord("envelope", fields, input.sender));
      }
    });
    expect(taken).toBeGreaterThan(50);
  });

  test("deletes, piled on one place, hide nothing there or before", async () => {
    const { seq } = await bo.say(roomId, "second");
    for (let n = 0; n < 450; n++) {
      const { sender, salt } = await inputWith(null);
      const target = { id: envelopeId(crypto, roomId, sender.id, salt), seq };
      const body = { type: "delete", target, salt, sentAt: 1 };
      await offer(await sealByHand(bo, roomId, body));
    }
    await ann.say(roomId, "last");
    const view = await ann.open(roomId);
    await view.load(Infinity);
    const texts = rowsOf(view).map((row) => row.text);
    expect(texts).toEqual(expect.arrayContaining(["first", "second", "last"]));
  });

  test("join breaks the room for nobody", async () => {
    const { secret } = ann.invite(roomId);
    const { epoch } = await inputWith(null);
    const odds = fc.record(
      {
        joinedAt: oddNumber,
        exchangeKey: fc.uint8Array({ minLength: 32, maxLength: 32 }),
        sealedSecret: fc.uint8Array({ minLength: 72, maxLength: 72 }),
      },
      { requiredKeys: [] },
    );
    const cases = await fc.sample(fc.tuple(odds, spoiled(["Eve"])), {
      seed: 19,
      numRuns: 60,
    });
    let taken = 0;
    const members = await expectNobodyHarmedBy(async () => {
      for (const [odd, nickname] of cases) {
        const keys = await deriveMemberKeys(crypto, crypto.random(32), roomId);
        const arrival = { roomId, epoch, secret, nickname: "Eve", now: 1 };
        const { fields } = writeJoin(crypto, keys, arrival);
        const { sealedNickname } = writeJoin(
          sealing(nickname),
          keys,
          arrival,
        ).fields;
        const signers = [deriveInviteKeys(crypto, secret, roomId), keys];
        taken += await offer(
          writeRecord(
            "join",
            { ...fields, sealedNickname, ...odd },
            ...signers,
          ),
        );
      }
    });
    expect(taken).toBeGreaterThan(10);
    expect(members).toHaveLength(3 + taken);
  });
});

describe("a server's spoiled frames", () => {
  async function trueEvents() {
    const { bytes } = await sealByHand(bo, roomId, { type: "text", text: "x" });
    const [ref, entry] = [1, { seq: first.seq, record: bytes }];
    const { id } = (await bo.state(roomId)).me;
    return [
      {
        type: "hello",
        protocol: 2,
        challenge: new Uint8Array(32),
        time: Date.now(),
      },
      { type: "pong", ref, time: Date.now() },
      { type: "ack", ref, seq: 1 },
      { type: "refused", ref, code: "busy", retryAfterMs: 1 },
      { type: "records", ref, entries: [entry], more: false },
      { type: "presence", roomId, callers: [{ memberId: id, callId: id }] },
      { type: "signal", roomId, from: id, sealed: new Uint8Array(64) },
      { type: "message", roomId, ...entry },
      { type: "wipe", roomId, ...entry },
    ];
  }

  test("answer a question truly, or fail it with a known problem", async () => {
    const ignore = () => {};
    const events = Object.fromEntries(
      ["opened", "time", "news", "waiting", "closed"].map((it) => [it, ignore]),
    );
    await fc.assert(
      fc.asyncProperty(spoiled(...(await trueEvents())), async (frame) => {
        let handlers;
        const openSocket = (_, given) => {
          handlers = given;
          return { send: ignore, close: ignore };
        };
        const link = new SocketSession(
          { ...ann.ports, openSocket },
          ann.server,
          events,
        );
        const outcome = link.ask({ type: "unsubscribe", roomId }).then(
          ({ seq }) => Number.isSafeInteger(seq) && seq >= 0,
          (error) => errorCode(error) !== null,
        );
        try {
          handlers.frame(frame);
        } finally {
          link.close();
        }
        return outcome;
      }),
      { seed: 13, numRuns: 1000 },
    );
  });

  test("erase nothing on a device, which goes on afterwards", async () => {
    let handlers;
    const { openSocket } = ann.ports;
    ann.ports.openSocket = (url, given) => openSocket(url, (handlers = given));
    await ann.restart();
    const frames = spoiled(...(await trueEvents()));
    for (const frame of await fc.sample(frames, { seed: 14, numRuns: 200 })) {
      await ann.settled(roomId);
      // Else each unreadable frame would lengthen the wait before a new dial.
      ann.messenger.wake();
      handlers.frame(frame);
      await ann.room(roomId).session?.drain();
    }
    await expectRoomGoesOn(ann, bo);
  });
});

describe("a backup", () => {
  let keys, backup;
  beforeEach(async () => {
    await ann.messenger.setPreference("skinTone", 2);
    await ann.backedUp();
    const { master } = ann.parts;
    keys = await deriveBackupKeys(crypto, master);
    backup = ann.parts.backup.document;
  });

  test("with damaged ciphertext never opens", async () => {
    const cipher = sealBackup(crypto, keys, backup);
    expect(openBackup(crypto, keys, cipher)).toEqual(backup);
    await fc.assert(
      fc.property(
        fc.oneof(damaged(cipher), fc.uint8Array()),
        (bytes) => openBackup(crypto, keys, bytes) === null,
      ),
      { seed: 15, numRuns: 300 },
    );
  });

  test("with spoiled plaintext is unreadable, or safe to use and to write again", async () => {
    let opened = 0;
    await fc.assert(
      fc.property(spoiled(backup), (plain) => {
        const cipher = sealBackup(sealing(plain), keys, backup);
        const read = openBackup(crypto, keys, cipher);
        if (!read) return;
        opened++;
        expect([0, 1, 2, 3, 4, 5]).toContain(readPreferences(read).skinTone);
        const again = sealBackup(crypto, keys, mergeBackups(backup, read));
        expect(openBackup(crypto, keys, again)).not.toBeNull();
      }),
      { seed: 16, numRuns: 1000 },
    );
    expect(opened).toBeGreaterThan(0);
  });
});
