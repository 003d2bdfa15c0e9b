import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { bytesSource, poll, REPOSITORY, until, World } from "@alcove/testkit";

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const YEAR = 365 * DAY;
const WARNING = /The purge is held: the clock reads/g;

let world, server, ann, roomId, fileId;

/** A text and a file, both of which expire in a day. */
beforeEach(async () => {
  ({ server } = world = await new World().start());
  ({
    roomId,
    people: [ann],
  } = await world.group("Ann"));
  await ann.in(roomId).changeSetting({ type: "retention", value: "1d" });
  await until(() => ann.info(roomId).retention === "1d");
  await ann.say(roomId, "brief");
  const source = bytesSource(Buffer.from("seeds"));
  fileId = await ann.sendFile(roomId, { source, name: "a", mime: "" });
  await ann.settled(roomId);
  await ann.backedUp();
});
afterEach(() => world.dispose());

const stored = () => ({
  records: server.rows(
    "SELECT 1 FROM records WHERE expires_at IS NOT NULL AND bytes IS NOT NULL",
  ).length,
  files: readdirSync(join(server.dataDir, "blobs")).length,
});
const ALL = { records: 2, files: 1 };
const NOTHING = { records: 0, files: 0 };

const command = (name) =>
  spawnSync(
    "bun",
    [
      join(REPOSITORY, "apps/server/src/cli.ts"),
      ...[name, "--data-dir", server.dataDir],
    ],
    { encoding: "utf8" },
  ).stdout;
const isHeld = () => command("status").includes("The purge is held");

async function reboot(jumpMs = 0) {
  await server.kill();
  await server.jumpClock(jumpMs);
  await server.start();
  // Waits for the purge that follows a start.
  await server.advanceClock(0);
}

test("one boot a year ahead loses nothing", async () => {
  await reboot(YEAR);
  expect(stored()).toEqual(ALL);
  expect(server.log.match(WARNING)).toHaveLength(1);
  expect(isHeld()).toBe(true);
  const { time } = await (await fetch(`${server.url}/health`)).json();
  expect(time).toBeGreaterThan(Date.now() + YEAR - HOUR);

  await reboot(-YEAR);
  expect(isHeld()).toBe(false);
  expect(stored()).toEqual(ALL);
  await server.advanceClock(DAY + 1000);
  expect(stored()).toEqual(NOTHING);
});

test("a jump of one day while running holds the purge until the host confirms", async () => {
  expect(command("confirm-clock")).toMatch(/^The purge is not held/);
  await server.jumpClock(DAY);
  expect(stored()).toEqual(ALL);
  expect(command("confirm-clock")).toMatch(/^Confirmed/);
  expect(isHeld()).toBe(false);
  await poll(stored, 15_000).toEqual(NOTHING);
  expect(server.log.match(WARNING)).toHaveLength(1);
}, 30_000);

test("the hold lasts a day of running time, across crashes", async () => {
  await server.jumpClock(YEAR);
  for (const hours of [8, 8, 7]) {
    await server.advanceClock(hours * HOUR);
    await reboot();
    expect(stored()).toEqual(ALL);
  }
  expect(isHeld()).toBe(true);
  await server.advanceClock(HOUR);
  expect(isHeld()).toBe(false);
  expect(stored()).toEqual(NOTHING);
}, 30_000);

test("time that really passes is no jump", async () => {
  await server.advanceClock(YEAR);
  await reboot();
  expect(stored()).toEqual(NOTHING);
  expect(server.log).not.toMatch(WARNING);
});

test("a delete erases its file at once during the hold", async () => {
  await server.jumpClock(-2 * HOUR);
  expect(isHeld()).toBe(true);
  const { history } = await ann.state(roomId);
  const ref = await history.findNewest(({ id }) => id === fileId);
  await ann.in(roomId).deleteMessage(ref);
  await poll(() => stored().files).toBe(0);
});
