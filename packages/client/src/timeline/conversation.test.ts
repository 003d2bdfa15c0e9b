import {
  deriveMemberKeys,
  LIMITS,
  readRecord,
  sealEnvelope,
  writeJoin,
} from "@alcove/protocol";
import {
  holdsText,
  nodePrimitives as crypto,
  sealByHand,
  sendByHand,
  until,
  World,
} from "@alcove/testkit";

let world, roomId, ann, bo, cy;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo, cy],
  } = await world.group("Ann", "Bo", "Cy"));
});
afterEach(() => world.dispose());

const shows = (device, rows) =>
  until(async () => expect(await device.messages(roomId)).toMatchObject(rows));
const rowsOf = (conversation) => conversation.store.getState().rows;
const unread = (device) => device.room(roomId).summary.value.unread;
const receiptRows = () => world.server.rows("SELECT member_id FROM receipts");
async function said(text, by = ann) {
  const ref = await by.say(roomId, text);
  for (const device of [ann, bo, cy])
    await until(
      () =>
        device.wire.isOffline ||
        device.room(roomId).summary.value.cursor >= ref.seq,
    );
  return ref;
}
async function read(device, { id }) {
  const conversation = await device.open(roomId);
  await conversation.seen(id);
  return conversation;
}

describe("reactions", () => {
  test("every spelling is one chip, and it never counts as unread", async () => {
    const ref = await said("lunch?");
    await bo.in(roomId).react(ref, "❤");
    await bo.settled(roomId);
    await cy.in(roomId).react(ref, "❤️");
    await shows(bo, [
      { chips: [{ emoji: "❤️", isMine: true, names: [null, "Cy"] }] },
    ]);
    await until(() =>
      expect(ann.listing(roomId)).toMatchObject({
        unread: 0,
        preview: { author: "Cy", emoji: "❤️", text: "lunch?" },
      }),
    );
    expect(holdsText(world.server.files(), "❤️")).toBe(false);
    await cy.in(roomId).react(ref, "❤");
    await until(() =>
      expect(ann.listing(roomId).preview).toEqual({
        author: null,
        type: "text",
        text: "lunch?",
        expiresAt: null,
      }),
    );
  });

  test("fast toggling offline shows at once and sends one envelope", async () => {
    const ref = await said("hi");
    bo.setOffline(true);
    await Promise.all(
      Array.from({ length: 7 }, () => bo.in(roomId).react(ref, "👍")),
    );
    expect(await bo.messages(roomId)).toMatchObject([
      { chips: [{ isMine: true }] },
    ]);
    bo.setOffline(false);
    await shows(cy, [{ chips: [{ emoji: "👍", names: ["Bo"] }] }]);
    expect(
      world.server.rows("SELECT id FROM records WHERE kind = 'content'"),
    ).toHaveLength(2);
  });

  test("two devices that disagree end the same for everyone", async () => {
    const ref = await said("hi");
    await bo.backedUp();
    const twin = await world.person(bo.words);
    await twin.settled(roomId);
    await Promise.all(
      [bo, twin, bo, twin, twin].map((device) =>
        device.in(roomId).react(ref, "🎉"),
      ),
    );
    await Promise.all([bo.settled(roomId), twin.settled(roomId)]);
    await said("end");
    const counts = async (device) =>
      (await device.messages(roomId))[0].chips.map((chip) => chip.names.length);
    for (const device of [bo, twin, cy])
      await until(async () =>
        expect(await counts(device)).toEqual(await counts(ann)),
      );
  });

  test("text and reactions past the limit are refused, also when sent by hand", async () => {
    const target = await said("hi");
    const emoji = [..."🍎🍊🍋🍉🍇🍓🍒"];
    for (const one of emoji.slice(0, LIMITS.reactionsPerPerson))
      await bo.in(roomId).react(target, one);
    await expect(bo.in(roomId).react(target, emoji[6])).rejects.toThrow(
      "too-many-reactions",
    );
    await expect(bo.in(roomId).react(target, "lol")).rejects.toThrow(
      "not-an-emoji",
    );
    await bo.settled(roomId);
    for (const extra of [emoji[6], "lol"])
      await sendByHand(
        bo,
        roomId,
        (
          await sealByHand(bo, roomId, {
            type: "reaction",
            target,
            emoji: extra,
            on: true,
          })
        ).bytes,
      );
    await said("end", cy);
    expect(
      (await ann.messages(roomId))[0].chips.map((chip) => chip.emoji),
    ).toEqual(emoji.slice(0, 6));
  });

  test("a reaction replaces one row and leaves the others as they are", async () => {
    const refs = [await said("a"), await said("b"), await said("c")];
    const conversation = await ann.open(roomId);
    const before = rowsOf(conversation);
    await ann.in(roomId).react(refs[1], "👍");
    await ann.settled(roomId);
    expect(
      rowsOf(conversation).filter((row) => !before.includes(row)),
    ).toMatchObject([{ text: "b" }]);
  });
});

describe("deletes and replies", () => {
  test("a delete takes the text, its reactions and its quotes from everyone and from the server", async () => {
    const ref = await said("regret");
    const [{ bytes }] = world.server.rows(
      "SELECT bytes FROM records WHERE id = ?",
      ref.id,
    );
    await bo.in(roomId).react(ref, "😮");
    await bo.in(roomId).sendText("really?", ref);
    await shows(cy, [
      { chips: [{}] },
      { quote: { state: "shown", author: "Ann", excerpt: "regret" } },
    ]);
    await ann.in(roomId).deleteMessage(ref);
    const dee = await world.person();
    await ann.settled(roomId);
    await dee.join(ann.invite(roomId), "Dee");
    for (const device of [ann, cy, dee])
      await shows(device, [
        { type: "deleted", text: "", chips: [] },
        { quote: { state: "deleted" } },
      ]);
    expect([unread(cy), unread(dee)]).toEqual([1, 1]);
    expect(
      world.server
        .files()
        .includes(Buffer.from(readRecord(bytes).fields.ciphertext)),
    ).toBe(false);
  });

  test("nobody else's delete is honoured, even if the server passes it on", async () => {
    const target = await said("mine");
    await expect(bo.in(roomId).deleteMessage(target)).rejects.toThrow(
      "message-gone",
    );
    const { salt } = (
      await (await bo.room(roomId).state()).history.message(target)
    ).entry;
    const { bytes } = await sealByHand(bo, roomId, {
      type: "delete",
      target,
      salt,
      sentAt: 1,
    });
    cy.wire.inject({
      type: "message",
      roomId,
      seq: target.seq + 1,
      record: bytes,
    });
    await cy.room(roomId).session.drain();
    expect(await cy.texts(roomId)).toEqual(["mine"]);
  });

  test("deleting a queued message cancels it; one that had landed unacked is deleted", async () => {
    ann.wire.incoming = (event) => (event.type === "ack" ? [] : [event]);
    const landed = await ann.in(roomId).sendText("landed");
    await shows(bo, [{ text: "landed" }]);
    ann.setOffline(true);
    const queued = await ann.in(roomId).sendText("queued");
    for (const id of [landed, queued])
      await ann.in(roomId).deleteMessage({ id, seq: 0 });
    expect(await ann.texts(roomId)).toEqual([]);
    ann.wire.incoming = (event) => [event];
    ann.setOffline(false);
    await ann.settled(roomId);
    await shows(bo, [{ type: "deleted" }]);
  });

  test("a queued message can be replied and reacted to", async () => {
    ann.setOffline(true);
    const ref = { id: await ann.in(roomId).sendText("first"), seq: 0 };
    await ann.in(roomId).sendText("second", ref);
    await ann.in(roomId).react(ref, "👍");
    const rows = [
      { chips: [{ emoji: "👍" }] },
      { quote: { state: "shown", excerpt: "first" } },
    ];
    await shows(ann, rows);
    ann.setOffline(false);
    await shows(bo, rows);
  });

  test("the reply target is kept with the draft", async () => {
    const ref = await said("question");
    await (await bo.open(roomId)).setReplyTo(ref);
    await bo.restart();
    expect((await bo.open(roomId)).store.getState().replyTo).toMatchObject({
      excerpt: "question",
    });
  });

  test("a quote from before my invite says so", async () => {
    const ref = await said("early");
    await ann.in(roomId).revokeInvite();
    await ann.in(roomId).makeInvite();
    await ann.in(roomId).sendText("as I said", ref);
    const dee = await world.person();
    await dee.join(ann.invite(roomId), "Dee");
    await shows(dee, [{ quote: { state: "before-invite" } }]);
  });

  test("an original that is not loaded yet is fetched, and a jump reaches it and returns", async () => {
    const ref = await said("original");
    const fillers = await Promise.all(
      Array.from({ length: 300 }, (_, n) =>
        sealByHand(bo, roomId, { type: "text", text: `filler ${n}` }),
      ),
    );
    await Promise.all(
      fillers.map(({ bytes }) => sendByHand(bo, roomId, bytes)),
    );
    const id = await ann.in(roomId).sendText("reply", ref);
    await ann.settled(roomId);
    await read(cy, { id }).then(
      async (it) => (await it.jumpTo(null), it.seen(id)),
    );
    await until(() => receiptRows().length === 1);
    await cy.backedUp();

    const twin = world.adopt();
    twin.wire.outgoing = (event) =>
      event.stream === "content" && event.limit === 500 ? "drop" : "pass";
    await twin.setUp(cy.words);
    await until(() => twin.room(roomId).session?.isLive === true);
    const conversation = await twin.open(roomId);
    await until(() => rowsOf(conversation).at(-1).quote.excerpt === "original");
    expect(twin.listing(roomId).isRestoring).toBe(true);
    twin.wire.outgoing = () => "pass";
    twin.wire.cut();
    await twin.settled(roomId);
    await conversation.jumpTo(ref);
    expect(conversation.store.getState()).toMatchObject({
      startKey: ref.id,
      hasNewer: true,
    });
    expect(rowsOf(conversation).length).toBeLessThan(90);
    expect(rowsOf(conversation).map((row) => row.text)).toContain("original");
    await conversation.jumpTo(null);
    expect(rowsOf(conversation).at(-1).text).toBe("reply");
  });
});

describe("receipts", () => {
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
      const { rows, startKey } = (await device.open(roomId)).store.getState();
      expect(rows.slice(-3).map((row) => row.text ?? row.kind)).toEqual([
        "b",
        "unread",
        "c",
      ]);
      expect(startKey).toBe("unread");
    }
  });

  test.each([
    [
      "everywhere",
      (device) => device.messenger.setPreference("receipts", false),
    ],
    [
      "in the room",
      (device) => device.messenger.setRoomReceipts(roomId, false),
    ],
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
        () => bo.messenger.keeper.backup.rooms[roomId].read?.seq >= ref.seq,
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
    const epoch = (await ann.room(roomId).state()).ledger.value.epochs[0];
    const texts = await Promise.all(
      Array.from({ length: 1000 }, () =>
        sealByHand(ann, roomId, { type: "text", text: "x" }),
      ),
    );
    const seqs = await Promise.all(
      texts.map(({ bytes }) => sendByHand(ann, roomId, bytes)),
    );
    const { servers } = (await world.person()).messenger;
    await servers.visit(world.server.url, async (link) => {
      for (let n = 0; n < 48; n++) {
        const sender = await deriveMemberKeys(
          crypto,
          crypto.random(32),
          roomId,
        );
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
          const letter = {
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
            record: sealEnvelope(crypto, letter).bytes,
          });
        }
      }
    });
    for (const device of [bo, cy]) {
      await until(() => unread(device) === 1000);
      const conversation = await device.open(roomId);
      while (unread(device) > 0) {
        await conversation.seen(rowsOf(conversation).at(-1).key);
        await conversation.loadNewer();
      }
    }
    await until(() => receiptRows().length === 50);
    expect(
      world.server.rows("SELECT id FROM records WHERE kind = 'content'"),
    ).toHaveLength(1000);
  });
});
