import {
  bytesUnder,
  Device,
  echoSocket,
  holdsText,
  sealByHand,
  sendByHand,
  poll,
  Wire,
  World,
} from "@alcove/testkit";

let world;
beforeEach(async () => (world = await new World().start()));
afterEach(() => world.dispose());

const sees = (device, roomId, texts) =>
  poll(() => device.texts(roomId)).toEqual(texts);

test("two people chat, with previews and unread counts", async () => {
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  await ann.say(roomId, "hello");
  await bo.say(roomId, "hi Ann");
  await sees(ann, roomId, ["hello", "hi Ann"]);
  await sees(bo, roomId, ["hello", "hi Ann"]);
  await poll(() => ann.listing(roomId)).toMatchObject({
    title: "Garden",
    unread: 1,
    preview: { author: "Bo", text: "hi Ann" },
  });
});

test("a third person joins and chats while the creator is offline", async () => {
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  await ann.say(roomId, "since the invite");
  ann.setOffline(true);
  const cy = await world.person();
  await cy.join(ann.invite(roomId), "Cy");
  await cy.say(roomId, "made it");
  await sees(bo, roomId, ["since the invite", "made it"]);
  await sees(cy, roomId, ["since the invite", "made it"]);
  ann.setOffline(false);
  await sees(ann, roomId, ["since the invite", "made it"]);
});

test("clocks that are minutes or a year apart give everyone the same order", async () => {
  const { roomId, people } = await world.group("Ann", "Bo", "Cy");
  people[1].dateOffsetMs = 365 * 86_400_000;
  people[2].dateOffsetMs = -7 * 60_000;
  for (const person of people) await person.restart();
  const said = [];
  for (let turn = 0; turn < 6; turn++) {
    said.push(`turn ${turn}`);
    await people[(turn + 1) % 3].say(roomId, said[turn]);
  }
  for (const person of people) {
    await sees(person, roomId, said);
    await person.backedUp();
    for (const { sentAt } of await person.messages(roomId))
      expect(Math.abs(sentAt - Date.now())).toBeLessThan(60_000);
  }
});

test("after kill -9 in mid-conversation every message is there once, in order", async () => {
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  const texts = (name) => Array.from({ length: 30 }, (_, n) => `${name} ${n}`);
  let acks = 0;
  const killed = new Promise((resolve) => {
    ann.wire.incoming = (event) => {
      if (event.type === "ack" && ++acks === 10) resolve(world.server.kill());
      return [event];
    };
  });
  for (const text of texts("ann")) void ann.in(roomId).sendText(text);
  for (const text of texts("bo")) void bo.in(roomId).sendText(text);
  await killed;
  const acked = (await ann.messages(roomId)).filter(
    (row) => row.tick === "sent",
  );
  const stored = world.server
    .rows("SELECT id FROM records")
    .map((row) => row.id);
  expect(acked.length).toBeLessThan(30);
  expect(stored).toEqual(expect.arrayContaining(acked.map((row) => row.key)));

  await world.server.start();
  await Promise.all([ann.settled(roomId), bo.settled(roomId)]);
  await poll(() => ann.texts(roomId)).toHaveLength(60);
  const all = await ann.texts(roomId);
  await sees(bo, roomId, all);
  expect(all.filter((text) => text.startsWith("ann"))).toEqual(texts("ann"));
  expect(all.filter((text) => text.startsWith("bo"))).toEqual(texts("bo"));
});

test("a lost ack does not double a message", async () => {
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  ann.wire.incoming = (event) => {
    if (event.type !== "ack") return [event];
    ann.wire.incoming = (later) => [later];
    return [];
  };
  await ann.in(roomId).sendText("one");
  await ann.say(roomId, "two");
  await sees(ann, roomId, ["one", "two"]);
  await sees(bo, roomId, ["one", "two"]);
});

test("a marker is in no server file or log, and not in clear on a device", async () => {
  const marker = "kumquat-7f3a9-marker";
  const [ann, bo] = [await world.person(), await world.person()];
  const roomId = await ann.create(`${marker} room`, `${marker} a`);
  await bo.join(ann.invite(roomId), `${marker} b`);
  await ann.say(roomId, marker);
  await bo.saveDraft(roomId, marker);
  await sees(bo, roomId, [marker]);
  await ann.backedUp();
  expect(holdsText(world.server.files(), roomId)).toBe(true);
  expect(holdsText(world.server.files(), marker)).toBe(false);
  expect(world.server.log.trim()).toBe(world.server.url);
  for (const device of [ann, bo])
    for (const secret of [marker, roomId, device.words.slice(0, 3).join(" ")])
      expect(holdsText(bytesUnder(device.folder), secret)).toBe(false);
});

test("a room made offline, its messages and a draft outlast a restart", async () => {
  const ann = await world.person();
  ann.setOffline(true);
  const options = { kind: "group", name: "Shed", nickname: "Ann" };
  const roomId = await ann.messenger.membership.create(options);
  await ann.in(roomId).sendText("first");
  await ann.saveDraft(roomId, "half a thou");
  await ann.restart();
  expect(ann.listing(roomId)).toMatchObject({
    title: "Shed",
    isEntering: true,
  });
  expect(await ann.messages(roomId)).toMatchObject([{ tick: "queued" }]);
  expect((await ann.draft(roomId)).text).toBe("half a thou");
  ann.setOffline(false);
  await ann.settled(roomId);
  expect(await ann.messages(roomId)).toMatchObject([
    { text: "first", tick: "sent" },
  ]);
});

test("text is limited to 4,000 characters", async () => {
  const {
    roomId,
    people: [ann],
  } = await world.group("Ann");
  await ann.say(roomId, "🌱".repeat(4000));
  const send = (text) => ann.in(roomId).sendText(text);
  await expect(send("x".repeat(4001))).rejects.toThrow("too-long");
  await expect(send(" \n\u200b")).rejects.toThrow("blank");
  expect(await ann.texts(roomId)).toEqual(["🌱".repeat(4000)]);
});

test("a message that the device cannot store is refused, and never sent", async () => {
  const {
    roomId,
    people: [ann],
  } = await world.group("Ann");
  await ann.backedUp();
  ann.storage.beforeWrite = () => {
    throw new Error("disk full");
  };
  await expect(ann.in(roomId).sendText("lost")).rejects.toThrow(
    "device-storage",
  );
  ann.storage.beforeWrite = () => {};
  await ann.say(roomId, "kept");
  expect(await ann.texts(roomId)).toEqual(["kept"]);
});

test("a body that cannot be read is a row, and blocks nothing", async () => {
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  for (const body of [{ type: "poll" }, { type: "text", text: 7 }])
    await sendByHand(bo, roomId, (await sealByHand(bo, roomId, body)).bytes);
  await bo.say(roomId, "still here");
  await sees(ann, roomId, ["<unreadable>", "<unreadable>", "still here"]);
});

test("two members with one name are told apart", async () => {
  const {
    roomId,
    people: [ann],
  } = await world.group("Ann", "Bo", "bo", "You");
  expect(ann.info(roomId).members.map((member) => member.name)).toEqual([
    "Ann",
    expect.stringMatching(/^Bo #[0-9a-f]{6}$/),
    expect.stringMatching(/^bo #[0-9a-f]{6}$/),
    expect.stringMatching(/^You #[0-9a-f]{6}$/),
  ]);
});

describe("over the in-memory socket", () => {
  async function alone() {
    const echo = echoSocket();
    const wire = new Wire(echo.openSocket);
    const ann = await world.adopt(new Device(world.server.url, wire)).setUp();
    return { ann, echo, roomId: await ann.create("Notes", "Ann") };
  }
  const failFirstSend = (wire, verdict) => {
    wire.outgoing = (event) => {
      if (event.type !== "send") return "pass";
      wire.outgoing = () => "pass";
      return verdict;
    };
  };

  test.each(["drop", "busy"])(
    "after a %s, the same ids go in order",
    async (verdict) => {
      const { ann, echo, roomId } = await alone();
      failFirstSend(ann.wire, verdict);
      const ids = [
        await ann.in(roomId).sendText("a"),
        await ann.in(roomId).sendText("b"),
      ];
      await ann.settled(roomId);
      expect(echo.acked).toEqual(ids);
    },
  );

  test("a refused message fails, blocks nothing, and can be retried", async () => {
    const { ann, roomId } = await alone();
    failFirstSend(ann.wire, "malformed");
    const id = await ann.in(roomId).sendText("a");
    await ann.in(roomId).sendText("b");
    await poll(() => ann.messages(roomId)).toMatchObject([
      { text: "b", tick: "sent" },
      { text: "a", tick: "failed", failure: "malformed" },
    ]);
    await ann.in(roomId).retry(id);
    await ann.settled(roomId);
    expect((await ann.messages(roomId))[1]).toMatchObject({
      key: id,
      tick: "sent",
    });
  });

  test("a silent link is dropped by the heartbeat, and dialled again", async () => {
    const { ann, roomId } = await alone();
    const { socket } = ann.room(roomId).session;
    ann.wire.outgoing = () => (socket.isClosed ? "pass" : "drop");
    await socket.ended;
    await ann.settled(roomId);
    expect(ann.room(roomId).session.socket).not.toBe(socket);
  });
});

test("a first sync that is started again half-way still brings the history", async () => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  await ann.say(roomId, "early");
  await ann.backedUp();
  const restored = world.adopt();
  let hasRestarted = false;
  restored.wire.incoming = (event) => {
    if (event.type === "subscribed" && !hasRestarted) {
      hasRestarted = true;
      const room = restored.room(roomId);
      room.connect(room.session.socket);
    }
    return [event];
  };
  await restored.setUp(ann.words);
  await restored.settled(roomId);
  await sees(restored, roomId, ["early"]);
});

test("a socket that opens while the rooms are still being saved is not missed", async () => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  await ann.backedUp();
  const restored = world.adopt();
  const greeted = Promise.withResolvers();
  restored.wire.incoming = (event) => (greeted.resolve(), [event]);
  const { storage } = restored;
  const write = storage.write.bind(storage);
  // The first write of a single sealed value is the device's list of rooms.
  storage.write = async (changes) => {
    if (changes.length === 1 && /^[0-9a-f]{32}$/.test(changes[0].name))
      await greeted.promise;
    return write(changes);
  };
  await restored.setUp(ann.words);
  await restored.settled(roomId);
  expect(restored.info(roomId).title).toBe("Garden");
});
