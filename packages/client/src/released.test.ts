// If these fail, the code needs a migration. Never record a release again.
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import {
  fileSink,
  RELEASED_FILE,
  releasedDevice,
  releasedServer,
  REPOSITORY,
  scratchFolder,
  poll,
  World,
} from "@alcove/testkit";

const RELEASES = join(REPOSITORY, "packages/testkit/released");

const ANNS_HISTORY = [
  {
    author: null,
    text: "what shall we sow?",
    chips: [{ emoji: "🌱", names: ["Bo"] }],
  },
  {
    author: "Bo",
    text: "beans",
    quote: { state: "shown", excerpt: "what shall we sow?" },
  },
  { author: "Bo", type: "deleted", text: "" },
  { type: "file", text: "the list", attachment: { name: "seeds.txt" } },
  { text: "under the new key", tick: "read-by-all" },
];

let release, roomId, pin, phrases, world;

function copyOf(part) {
  const folder = scratchFolder();
  cpSync(join(release, part), folder, { recursive: true });
  return folder;
}

async function unlockedOffline() {
  const ann = world.adopt(releasedDevice(world.server, copyOf("device")));
  ann.wire.isOffline = true;
  await ann.account.load();
  await ann.account.unlock(pin);
  return ann;
}

async function restored(phrase) {
  const device = world.adopt(releasedDevice(world.server));
  await device.setUp(phrase.split(" "));
  await device.settled(roomId);
  return device;
}

async function expectAnnsRoom(ann, rows) {
  await poll(() => ann.messages(roomId)).toMatchObject(rows);
  expect(ann.view.rooms).toMatchObject([{ id: roomId, title: "Allotment" }]);
  expect(ann.info(roomId)).toMatchObject({
    isAdmin: true,
    members: [{ name: "Ann" }, { name: "Bo" }],
  });
  expect(ann.view.preferences.skinTone).toBe(3);
  expect((await ann.state(roomId)).ledger.value.epochs).toHaveLength(2);
}

async function fileOn(device) {
  const rows = await device.messages(roomId);
  const { attachment } = rows.find((row) => row.attachment);
  const path = join(device.folder, "saved");
  await device.in(roomId).attachments.read(attachment, () => fileSink(path));
  return readFileSync(path);
}

async function start(name) {
  release = join(RELEASES, name);
  ({ roomId, pin, phrases } = JSON.parse(
    readFileSync(join(release, "secrets.json"), "utf8"),
  ));
  world = await new World(await releasedServer(copyOf("server"))).start();
}
afterEach(() => world.dispose());

test("what a device of recording 3 had left unfinished goes on, but for its wipe", async () => {
  await start("3-unfinished");
  const [ann, bo] = [await unlockedOffline(), await restored(phrases.bo)];
  const rows = [
    { text: "keep me" },
    { text: "first", chips: [{ emoji: "🌱" }] },
    { text: "second", quote: { excerpt: "first" } },
    { attachment: { name: "seeds.txt" } },
  ];
  expect(await ann.messages(roomId)).toMatchObject(rows);
  expect((await ann.draft(roomId)).replyTo.excerpt).toBe("first");
  expect(ann.view.pendingLeaves).toHaveLength(1);

  ann.setOffline(false);
  await poll(() => bo.messages(roomId)).toMatchObject(rows);
  expect(await fileOn(bo)).toEqual(RELEASED_FILE);
  expect(ann.in(roomId).store.getState().pending).toMatchObject([
    { type: "wipe", state: "missed" },
  ]);
  const shed = bo.view.rooms.find(({ title }) => title === "Shed");
  await poll(() => bo.info(shed.id).members).toHaveLength(1);
});

const numbers = readdirSync(RELEASES).filter((name) => /^\d+$/.test(name));

describe.each(numbers)("from recording %s", (number) => {
  beforeEach(() => start(number));

  test("a device unlocks offline and shows everything", async () => {
    const ann = await unlockedOffline();
    await expectAnnsRoom(ann, [
      ...ANNS_HISTORY,
      { text: "still queued", tick: "queued" },
    ]);
    expect((await ann.draft(roomId)).text).toBe("half a thou");
  });

  test("a server folder and the phrase bring back the room, its history and its file", async () => {
    const ann = await restored(phrases.ann);
    await expectAnnsRoom(ann, ANNS_HISTORY);
    expect(await fileOn(ann)).toEqual(RELEASED_FILE);
  });

  test("a room goes on: the queued message arrives, and so does an answer", async () => {
    const [ann, bo] = [await unlockedOffline(), await restored(phrases.bo)];
    ann.setOffline(false);
    await ann.settled(roomId);
    await bo.say(roomId, "got it");
    for (const device of [ann, bo]) {
      await poll(async () =>
        (await device.texts(roomId)).slice(ANNS_HISTORY.length),
      ).toEqual(["still queued", "got it"]);
      expect(await fileOn(device)).toEqual(RELEASED_FILE);
    }
  });
});
