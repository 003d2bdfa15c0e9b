import {
  flood,
  NO_RATE_LIMITS,
  TestServer,
  poll,
  until,
  World,
} from "@alcove/testkit";

const COUNT = 1300;
const ALL = Array.from({ length: COUNT }, (_, n) => `message ${n}`);

let world, roomId, ann;
beforeEach(async () => {
  world = await new World(new TestServer(NO_RATE_LIMITS)).start();
  const group = await world.group("Ann", "Bo");
  [roomId, ann] = [group.roomId, group.people[0]];
  await ann.backedUp();
  ann.setOffline(true);
  await flood(group.people[1], roomId, COUNT);
});
afterEach(() => world.dispose());

async function expectEverything(device) {
  await device.settled(roomId);
  const texts = [];
  const { history } = await device.state(roomId);
  await history.walk("newer", 0, Infinity, ({ entry }) =>
    entry.kind === "message" ? texts.push(entry.body.text) > 0 : true,
  );
  expect(texts).toEqual(ALL);
  await poll(() => device.listing(roomId)).toMatchObject({
    unread: COUNT,
    preview: { text: ALL.at(-1) },
  });
}

/** Leaves a catch-up waiting for its third page, with two taken and not saved. */
async function stallAfterTwoPages() {
  let pages = 0;
  ann.wire.outgoing = ({ stream }) =>
    stream === "content" && ++pages === 3 ? "drop" : "pass";
  // However slow the machine, no save falls due.
  ann.ports.clock.elapsed = () => 0;
  ann.ports.pace.heartbeatMs = 60_000;
  ann.setOffline(false);
  await until(() => ann.room(roomId).summary.value.unread === 1000);
}

test("a catch-up that loses its link keeps what it had, and goes on from there", async () => {
  await stallAfterTwoPages();
  ann.setOffline(true);
  await until(() => ann.listing(roomId).preview?.text === "message 999");
  await ann.restart();
  expect(ann.listing(roomId).unread).toBe(1000);
  ann.setOffline(false);
  await expectEverything(ann);
});

test("a device that dies before it saves a catch-up counts nothing twice", async () => {
  await stallAfterTwoPages();
  ann.storage.beforeWrite = () => {
    throw new Error("The device has crashed.");
  };
  ann.setOffline(true);
  await ann.account.close();
  ann.storage.beforeWrite = () => {};
  await ann.restart();
  expect(ann.listing(roomId).unread).toBe(0);
  ann.setOffline(false);
  await expectEverything(ann);
});

test("a draft is saved in the middle of a catch-up, and the list shows what has come", async () => {
  await stallAfterTwoPages();
  await ann.saveDraft(roomId, "hello");
  await until(() => ann.listing(roomId).preview?.text === "message 999");
  expect(ann.room(roomId).session.phase).toBe("syncing");
});

test("a restore that loses its link between older pages still brings them all", async () => {
  const restored = world.adopt();
  let pages = 0;
  restored.wire.outgoing = ({ from }) => {
    if (from !== "newest" || ++pages !== 4) return "pass";
    setTimeout(() => restored.wire.cut());
    return "drop";
  };
  await restored.setUp(ann.words);
  await expectEverything(restored);
  expect(pages).toBe(5);
});
