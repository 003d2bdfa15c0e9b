import {
  deriveMemberKeys,
  pack,
  unpack,
  writeJoin,
  writeRecord,
} from "@alcove/protocol";
import {
  epochByHand,
  nodePrimitives as crypto,
  poll,
  sealByHand,
  until,
  World,
} from "@alcove/testkit";

let world, roomId, ann, bo, stranger;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo"));
  stranger = await deriveMemberKeys(crypto, crypto.random(32), roomId);
});
afterEach(() => world.dispose());

/** Hands Ann a record as the next in the log, and returns what she then shows. */
async function lie(record, room = roomId) {
  const seq = ann.room(room).summary.value.cursor + 1;
  ann.wire.inject({ type: "message", roomId: room, seq, record });
  await ann.room(room).session.drain();
  return ann.texts(room);
}
const text = (words, changes) =>
  sealByHand(bo, roomId, { type: "text", text: words }, changes);
const stateOf = (device) => device.state(roomId);

test("a true envelope by the same route is shown", async () => {
  expect(await lie((await text("true")).bytes)).toEqual(["true"]);
});

test("a forged envelope is refused, even under the right room key", async () => {
  const sender = { ...stranger, id: (await stateOf(bo)).me.id };
  expect(await lie((await text("forged", { sender })).bytes)).toEqual([]);
});

test("an envelope with any field altered is refused", async () => {
  const record = await text("original");
  const [version, type, , signatures] = unpack(record.bytes);
  const changes = {
    sentAt: 1,
    expiresAt: Date.now() + 1e6,
    after: 0,
    senderMemberId: (await stateOf(ann)).me.id,
    ciphertext: record.fields.ciphertext.map((byte) => byte ^ 1),
    nonce: crypto.random(24),
  };
  for (const [name, value] of Object.entries(changes)) {
    const body = pack({ ...record.fields, [name]: value });
    expect(await lie(pack([version, type, body, signatures]))).toEqual([]);
  }
  expect(await lie(Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff))).toEqual([]);
});

test("a replayed envelope shows once, also after a restart", async () => {
  const record = await text("once");
  await lie(record.bytes);
  expect(await lie(record.bytes)).toEqual(["once"]);
  await ann.restart();
  await ann.settled(roomId);
  expect(await lie(record.bytes)).toEqual(["once"]);
  expect(ann.room(roomId).summary.value.unread).toBe(1);
});

test("a replayed reaction does not undo its taking back", async () => {
  const target = await ann.say(roomId, "react to me");
  await poll(() => bo.texts(roomId)).toEqual(["react to me"]);
  const chips = async () => (await ann.messages(roomId))[0].chips;
  await bo.in(roomId).react(target, "👍", true);
  await poll(chips).toHaveLength(1);
  const { record } = bo.wire.sent.findLast(({ type }) => type === "send");
  await bo.in(roomId).react(target, "👍", false);
  await poll(chips).toHaveLength(0);
  await lie(record);
  expect(await chips()).toEqual([]);
});

test("a replayed reaction is neither news nor kept again", async () => {
  const target = await ann.say(roomId, "react to me");
  await poll(() => bo.texts(roomId)).toEqual(["react to me"]);
  const records = [];
  for (const device of [ann, bo]) {
    await device.in(roomId).react(target, "👍", true);
    await device.settled(roomId);
    const sent = device.wire.sent.findLast(({ type }) => type === "send");
    records.push(sent.record);
  }
  await bo.say(roomId, "newest");
  await poll(() => ann.listing(roomId).preview.text).toBe("newest");
  for (const record of records) await lie(record);
  const { history, summary } = await stateOf(ann);
  const kept = [];
  await history.revise(0, summary.value.cursor, {
    envelope: ({ id }) => void kept.push(id),
  });
  expect(kept).toHaveLength(1);
  expect(ann.listing(roomId).preview.text).toBe("newest");
});

test("an envelope moved to another room, or past a key change, is refused", async () => {
  const otherId = await ann.create("Other", "Ann");
  await bo.join(ann.invite(otherId), "Bo");
  const record = await text("moved");
  expect(await lie(record.bytes, otherId)).toEqual([]);
  await ann.in(roomId).revokeInvite();
  expect(await lie(record.bytes)).toEqual([]);
});

test("a removed member's envelope is refused, even if the epoch is logged again", async () => {
  const record = await text("from outside");
  await ann.in(roomId).removeMember((await stateOf(bo)).me.id);
  const [{ bytes }] = world.server.rows(
    "SELECT bytes FROM records WHERE kind = 'epoch' ORDER BY seq DESC",
  );
  const seq = ann.room(roomId).summary.value.cursor + 1;
  ann.wire.inject(
    { type: "message", roomId, seq, record: record.bytes },
    { type: "message", roomId, seq: seq + 1, record: bytes },
  );
  expect(await lie(record.bytes)).toEqual([]);
});

test("an uninvited member is refused, and so is what they say", async () => {
  const epoch = (await stateOf(ann)).ledger.value.epochs.at(-1);
  const arrival = {
    roomId,
    epoch,
    secret: crypto.random(32),
    nickname: "Eve",
    now: 1,
  };
  const join = writeJoin(crypto, stranger, arrival);
  const inviteKey = (await stateOf(ann)).ledger.value.governance.invites[0].key;
  await lie(join.bytes);
  await lie(
    writeRecord("join", { ...join.fields, inviteKey }, stranger, stranger)
      .bytes,
  );
  expect(await lie((await text("hello", { sender: stranger })).bytes)).toEqual(
    [],
  );
  expect(ann.info(roomId).members).toHaveLength(2);
});

test("a wipe signed by anyone but the admin erases nothing", async () => {
  await ann.say(roomId, "keep me");
  const through = ann.room(roomId).summary.value.cursor;
  const wipe = { number: 2, through };
  const { bytes } = await epochByHand(bo, roomId, { after: through, wipe });
  expect(await lie(bytes)).toEqual(["keep me"]);
  expect((await stateOf(ann)).ledger.value.governance.number).toBe(1);
});

test("a wipe that is passed off as late does not let what it erased be replayed", async () => {
  const records = [];
  ann.wire.incoming = (event) => {
    if (event.type === "message") records.push(event.record);
    return [event.type === "wipe" ? { ...event, was: event.seq } : event];
  };
  await bo.say(roomId, "wiped");
  await bo.in(roomId).deleteMessage(await bo.say(roomId, "deleted"));
  await poll(() => ann.texts(roomId)).toEqual(["wiped", "<deleted>"]);
  await ann.in(roomId).wipe();
  await ann.settled(roomId);
  expect(await ann.texts(roomId)).toEqual([]);

  for (const record of records.slice(0, 2)) {
    const seq = ann.room(roomId).summary.value.cursor + 1;
    ann.wire.inject({ type: "message", roomId, seq, was: seq, record });
    await ann.room(roomId).session.drain();
  }
  expect(await ann.texts(roomId)).toEqual([]);
});

test("a refusal makes the room read-only, erases nothing, and can pass", async () => {
  await ann.say(roomId, "keep me");
  ann.wire.outgoing = (event) =>
    event.type === "subscribe" ? "unknown-room" : "pass";
  ann.wire.cut();
  await until(() => ann.listing(roomId).refusal === "unknown-room");
  expect(await ann.texts(roomId)).toEqual(["keep me"]);
  await expect(ann.in(roomId).sendText("x")).rejects.toThrow("read-only");
  ann.wire.outgoing = () => "pass";
  ann.wire.cut();
  await until(() => ann.listing(roomId).refusal === null);
});

test("a false time hides an expiring message, and does not erase it", async () => {
  await ann.in(roomId).changeSetting({ type: "retention", value: "1d" });
  await ann.say(roomId, "for a day");
  ann.wire.inject({ type: "pong", ref: 0, time: Date.now() + 2 * 86_400_000 });
  expect(await ann.texts(roomId)).toEqual([]);
  await ann.restart();
  expect(await ann.texts(roomId)).toEqual(["for a day"]);
});

test("an invite answered with another room's epoch is refused before any member key is used", async () => {
  const otherId = await ann.create("Other", "Ann");
  const [{ bytes }] = world.server.rows(
    "SELECT bytes FROM records WHERE room_id = ?",
    otherId,
  );
  const cy = await world.person();
  cy.wire.incoming = (event) => [
    event.type === "records"
      ? { ...event, entries: [{ seq: 1, record: bytes }] }
      : event,
  ];
  await expect(cy.join(ann.invite(roomId), "Cy")).rejects.toThrow(
    "false-answer",
  );
  expect(cy.wire.sent.map((event) => event.type)).not.toContain("subscribe");
});
