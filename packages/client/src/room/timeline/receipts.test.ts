import { deriveMemberKeys, sealEnvelope, writeJoin } from "@alcove/protocol";
import {
  nodePrimitives as crypto,
  rowsOf,
  sealByHand,
  sendByHand,
  startTrio,
  until,
} from "@alcove/testkit";

let world, roomId, ann, bo, cy, read, receiptRows, said, unread, shows;
beforeEach(async () => {
  ({ world, roomId, ann, bo, cy, read, receiptRows, said, unread, shows } =
    await startTrio());
});
afterEach(() => world.dispose());

test("ticks go from sent to read by some to read by all; newcomers and leavers hold nothing up", async () => {
  const ref = await said("hello");
  const dee = await world.person();
  await dee.join(ann.invite(roomId), "Dee");
  const mine = await ann.open(roomId);
  const tick = () => rowsOf(mine).find((row) => row.key === ref.id).tick;
  expect(tick()).toBe("sent");
  await read(bo, ref);
  await until(() => tick() === "read-by-some");
  expect(await mine.readersOf(ref)).toMatchObject([
    { name: "Bo", readBy: expect.any(Number) },
    { name: "Cy", readBy: null },
  ]);
  await cy.messenger.membership.leave(roomId);
  await until(() => tick() === "read-by-all");
});

test("none goes in the background, when locked, or in answer to a reaction", async () => {
  const ref = await said("hello");
  bo.account.setForeground(false);
  cy.account.lock();
  await Promise.all([read(bo, ref), read(cy, ref)]);
  expect([unread(bo), unread(cy)]).toEqual([1, 1]);
  await bo.in(roomId).react(ref, "👍");
  await shows(ann, [{ chips: [{}] }]);
  await read(ann, ref);
  await said("flush");
  expect(receiptRows()).toEqual([]);
});

test("the marker clears only what was passed, and outlasts a restart and a restore", async () => {
  const [, second] = [await said("a"), await said("b"), await said("c")];
  await read(bo, second);
  await until(() => receiptRows().length === 1);
  await bo.restart();
  await bo.backedUp();
  const restored = await world.person(bo.words);
  await restored.settled(roomId);
  for (const device of [bo, restored]) {
    expect(unread(device)).toBe(1);
    const { rows, target } = (await device.open(roomId)).position;
    expect(rows.slice(-3).map((row) => row.text ?? row.kind)).toEqual([
      "b",
      "unread",
      "c",
    ]);
    expect(target).toBe("unread");
  }
});

test.each([
  ["everywhere", (device) => device.messenger.setPreference("receipts", false)],
  ["in the room", (device) => device.messenger.setRoomReceipts(roomId, false)],
])(
  "switched off %s, nothing is sent or shown, and my other device still clears",
  async (_, switchOff) => {
    await switchOff(bo);
    await bo.backedUp();
    const twin = await world.person(bo.words);
    await twin.settled(roomId);
    const [ref, own] = [await said("hello"), await said("hi", bo)];
    await read(cy, own);
    await read(bo, own);
    await until(
      () => bo.parts.backup.document.rooms[roomId].read?.seq >= ref.seq,
    );
    await bo.backedUp();
    await twin.backedUp();
    await until(() => unread(twin) === 0 && receiptRows().length === 1);
    await shows(ann, [{ tick: "read-by-some" }, {}]);
    await shows(bo, [{}, { tick: "sent" }]);
  },
);

test("in a room of 50 where everyone reads 1,000 messages, the server keeps 50 receipts", async () => {
  const { secret } = ann.invite(roomId);
  const epoch = (await ann.state(roomId)).ledger.value.epochs[0];
  const texts = await Promise.all(
    Array.from({ length: 1000 }, () =>
      sealByHand(ann, roomId, { type: "text", text: "x" }),
    ),
  );
  const seqs = await Promise.all(
    texts.map(({ bytes }) => sendByHand(ann, roomId, bytes)),
  );
  // These all join under one key, however long that takes.
  ann.ports.pace.joinsQuietMs = 60_000;
  const { servers } = (await world.person()).parts;
  await servers.visit(world.server.url, async (link) => {
    for (let n = 0; n < 48; n++) {
      const sender = await deriveMemberKeys(crypto, crypto.random(32), roomId);
      const join = writeJoin(crypto, sender, {
        roomId,
        epoch,
        secret,
        nickname: `${n}`,
        now: 1,
      });
      await link.ask({ type: "send", record: join.bytes });
      await link.ask(link.prove("subscribe", sender, roomId));
      for (let at = 99; at < 1000; at += 100) {
        const body = {
          type: "receipt",
          readUpTo: { id: texts[at].fields.id, seq: seqs[at] },
        };
        const input = {
          roomId,
          sender,
          epoch,
          salt: crypto.random(16),
          after: 0,
          sentAt: 1,
          expiresAt: null,
          body,
        };
        await link.ask({
          type: "send",
          record: sealEnvelope(crypto, input).bytes,
        });
      }
    }
  });
  for (const device of [bo, cy]) {
    await until(() => unread(device) === 1000);
    const conversation = await device.open(roomId);
    await until(async () => {
      await device.look(roomId, conversation, rowsOf(conversation).at(-1).key);
      await conversation.load("newer");
      return unread(device) === 0;
    });
  }
  await until(() => receiptRows().length === 50);
  expect(
    world.server.rows("SELECT id FROM records WHERE kind = 'content'"),
  ).toHaveLength(1000);
});
