import { readRecord } from "@alcove/protocol";
import {
  rowsOf,
  sealByHand,
  sendByHand,
  startTrio,
  until,
} from "@alcove/testkit";

let world, roomId, ann, bo, cy, receiptRows, said, unread, shows;
beforeEach(async () => {
  ({ world, roomId, ann, bo, cy, receiptRows, said, unread, shows } =
    await startTrio());
});
afterEach(() => world.dispose());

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
  const { salt } = (await (await bo.state(roomId)).history.find(target)).entry;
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
    await ann.in(roomId).deleteMessage({ id, seq: "queued" });
  expect(await ann.texts(roomId)).toEqual([]);
  ann.wire.incoming = (event) => [event];
  ann.setOffline(false);
  await ann.settled(roomId);
  await shows(bo, [{ type: "deleted" }]);
});

test("a queued message can be replied and reacted to", async () => {
  ann.setOffline(true);
  const ref = { id: await ann.in(roomId).sendText("first"), seq: "queued" };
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
  await bo.in(roomId).draft.setReplyTo(ref);
  await bo.restart();
  expect((await bo.draft(roomId)).replyTo).toMatchObject({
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
  await Promise.all(fillers.map(({ bytes }) => sendByHand(bo, roomId, bytes)));
  const id = await ann.in(roomId).sendText("reply", ref);
  await ann.settled(roomId);
  await until(() => cy.room(roomId).summary.value.latest.id === id);
  const reading = await cy.open(roomId);
  reading.attend("looking");
  await reading.goToLatest();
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
  expect(conversation.position.target).toBe("anchors");
  expect(conversation.store.getState().hasNewer).toBe(true);
  expect(rowsOf(conversation).length).toBeLessThan(90);
  expect(rowsOf(conversation).map((row) => row.text)).toContain("original");
  await conversation.goToLatest();
  expect(rowsOf(conversation).at(-1).text).toBe("reply");
});
