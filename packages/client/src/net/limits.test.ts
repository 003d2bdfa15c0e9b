import { TestServer, poll, until, World } from "@alcove/testkit";

let world;
const start = async (options) =>
  (world = await new World(new TestServer(options)).start());
afterEach(() => world.dispose());

test("told to slow down, the client says so, waits, and then sends in order", async () => {
  await start();
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  ann.wire.outgoing = ({ type, ref }) => {
    if (type !== "send") return "pass";
    ann.wire.outgoing = () => "pass";
    setTimeout(() =>
      ann.wire.inject({
        type: "refused",
        ref,
        code: "slow-down",
        retryAfterMs: 600,
      }),
    );
    return "drop";
  };
  for (const text of ["one", "two"]) await ann.in(roomId).sendText(text);
  await until(() => ann.view.reach[world.server.url] === "waiting");
  expect(await bo.texts(roomId)).toEqual([]);
  await poll(() => bo.texts(roomId)).toEqual(["one", "two"]);
  await until(() => ann.view.reach[world.server.url] === "online");
});

test("a room that the server will not found keeps its place, and can be left", async () => {
  await start({ limits: { maxRoomsPerDay: 1 } });
  const ann = await world.person();
  await ann.create("First", "Ann");
  const id = await ann.messenger.membership.create({
    kind: "group",
    name: "Second",
    nickname: "Ann",
  });
  await until(() => ann.listing(id).refusal === "too-many-rooms");
  await world.server.kill();
  await world.server.start();
  await ann.settled(id);
  const third = await ann.messenger.membership.create({
    kind: "group",
    name: "Third",
    nickname: "Ann",
  });
  await until(() => ann.listing(third).refusal === "too-many-rooms");
  await ann.messenger.membership.leave(third);
  expect(ann.view.rooms.map((room) => room.title).sort()).toEqual([
    "First",
    "Second",
  ]);
});

test("a full room refuses messages in words, and a delete or a wipe makes space", async () => {
  await start({ limits: { maxRoomMb: 0.02 } });
  const {
    roomId,
    people: [ann],
  } = await world.group("Ann");
  const long = "x".repeat(4000);
  const sent = [];
  for (let n = 0; n < 4; n++) sent.push(await ann.say(roomId, long));
  const id = await ann.in(roomId).sendText(long);
  await poll(async () => (await ann.messages(roomId)).at(-1).failure).toBe(
    "room-storage-full",
  );
  await ann.in(roomId).deleteMessage(sent[0]);
  await until(
    () =>
      world.server.rows("SELECT id FROM records WHERE bytes IS NULL").length ===
      1,
  );
  await ann.in(roomId).retry(id);
  await ann.settled(roomId);
  const isCountRight = `SELECT used_bytes = (SELECT SUM(length(bytes)) FROM records)
      + (SELECT SUM(length(roster) + length(nicknames)) FROM rosters)
      + (SELECT SUM(length(wrap)) FROM wraps) AS right FROM rooms`;
  expect(world.server.rows(isCountRight)).toEqual([{ right: 1 }]);
  await ann.in(roomId).wipe();
  await ann.say(roomId, long);
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  expect(world.server.rows(isCountRight)).toEqual([{ right: 1 }]);
});

test("a pong that was held up does not set the server's time back", async () => {
  await start();
  const bo = await world.person();
  let wasHeld = false;
  bo.wire.incoming = (event) => {
    if (event.type !== "pong") return [event];
    bo.elapsedOffsetMs += 9000;
    wasHeld = true;
    return [{ ...event, time: event.time - 9000 }];
  };
  await until(() => wasHeld);
  const behindMs = Date.now() - bo.parts.servers.now(world.server.url);
  expect(behindMs).toBeLessThan(8000);
});
