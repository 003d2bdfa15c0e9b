import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { standardPorts } from "@alcove/client";
import {
  bytesSource,
  Device,
  REPOSITORY,
  scratchFolder,
  poll,
  until,
  Wire,
} from "@alcove/testkit";
import { startCluster } from "@alcove/testkit/cluster";
import { EXECUTABLE, freePort, serve } from "@alcove/testkit/programs";
import { expect, test } from "../support/fixtures";

test.describe.configure({ mode: "default" });

let cluster, folder, running;
test.beforeAll(async () => (cluster = await startCluster()));
test.afterAll(() => cluster.stop());
test.beforeEach(() => ([folder, running] = [scratchFolder(), []]));
test.afterEach(async () => {
  for (const program of running) await program.stop();
  rmSync(folder, { recursive: true });
});

/** Two processes under one address. `route` is the load balancer. */
async function twoProcesses(world) {
  const ports = [await freePort(), await freePort()];
  const url = `http://localhost:${ports[0]}`;
  for (const port of ports) {
    const flags = [
      "--port",
      String(port),
      "--public-url",
      url,
      "--data-dir",
      String(port),
      ...cluster.flags,
    ];
    running.push(
      await serve(port, EXECUTABLE, ["start", ...flags], { cwd: folder }),
    );
  }
  const route = [...ports];
  function person(side) {
    const routed = (address) =>
      address.replace(`:${ports[0]}`, `:${route[side]}`);
    const device = world.adopt(
      new Device(
        url,
        new Wire(
          (address, handlers) =>
            standardPorts().openSocket(routed(address), handlers),
          (request) =>
            standardPorts().http({ ...request, url: routed(request.url) }),
        ),
      ),
    );
    const { files } = device.ports;
    for (const [name, transfer] of Object.entries({
      upload: files.upload,
      download: files.download,
    }))
      files[name] = (place, request) =>
        transfer(place, { ...request, url: routed(request.url) });
    return device.setUp();
  }
  async function group(size) {
    const people = await Promise.all(
      Array.from({ length: size }, (_, n) => person(n % 2)),
    );
    const roomId = await people[0].create("Garden", "P0");
    for (const [n, it] of people.entries())
      if (n > 0) await it.join(people[0].invite(roomId), `P${n}`);
    return { people, roomId };
  }
  return { route, group };
}

async function sendFile(device, roomId, bytes) {
  await device.sendFile(roomId, {
    source: bytesSource(bytes),
    name: "a",
    mime: "",
  });
  await device.settled(roomId);
}

async function receiveFile(device, roomId) {
  await until(async () =>
    (await device.messages(roomId)).some((row) => row.attachment),
  );
  const parts = [];
  const { attachment } = (await device.messages(roomId)).find(
    (row) => row.attachment,
  );
  await device.in(roomId).attachments.read(attachment, async () => ({
    write: async (part) => parts.push(part),
    close: async () => {},
  }));
  return Buffer.concat(parts);
}

test("the server's own tests pass on two servers that share PostgreSQL, Redis and S3", () => {
  const env = {
    ...process.env,
    ALCOVE_TEST_CLUSTER: JSON.stringify(cluster.urls),
  };
  const { status, stderr } = spawnSync("bun", ["test", "--timeout", "30000"], {
    cwd: join(REPOSITORY, "apps/server"),
    env,
    encoding: "utf8",
  });
  expect(status, stderr).toBe(0);
});

test("members on two processes chat, share a file and fill a voice room to exactly 8", async ({
  world,
}) => {
  const { people, roomId } = await (await twoProcesses(world)).group(10);
  const [ann, bo] = people;
  const bytes = randomBytes(12_000_000);
  await bo.say(roomId, "hello");
  await sendFile(ann, roomId, bytes);
  expect((await receiveFile(bo, roomId)).equals(bytes)).toBe(true);
  expect(await ann.texts(roomId)).toEqual(["hello", "<file>"]);
  const enter = (person) =>
    person.room(roomId).session.socket.ask({
      type: "voice",
      roomId,
      callId: randomBytes(16).toString("hex"),
      isResuming: false,
    });
  const outcomes = await Promise.allSettled(people.map(enter));
  expect(outcomes.flatMap((it) => it.reason?.code ?? [])).toEqual([
    "voice-full",
    "voice-full",
  ]);
  await until(() =>
    people.every((person) => person.listing(roomId).callers === 8),
  );
});

test("with notifications lost and one process killed under load, nothing is lost, doubled or reordered", async ({
  world,
}) => {
  const { route, group } = await twoProcesses(world);
  const { people, roomId } = await group(4);
  const redis = (...command) =>
    expect(
      spawnSync("redis-cli", ["-u", cluster.urls.redisUrl, ...command]).status,
    ).toBe(0);
  redis("ACL", "SETUSER", "default", "-publish");
  await people[0].say(roomId, "unannounced");
  await poll(() => people[1].texts(roomId)).toEqual(["unannounced"]);
  redis("ACL", "SETUSER", "default", "+publish");

  const texts = (sender) =>
    Array.from({ length: 80 }, (_, n) => `${sender} ${n}`);
  let acks = 0;
  people[1].wire.incoming = (event) => {
    if (event.type === "ack" && ++acks === 25) {
      route[1] = route[0];
      void running.pop().stop("SIGKILL");
    }
    return [event];
  };
  await Promise.all(
    people.flatMap((person, n) =>
      texts(n).map((text) => person.in(roomId).sendText(text)),
    ),
  );
  await Promise.all(people.map((person) => person.settled(roomId, 60_000)));
  expect(running).toHaveLength(1);
  await poll(() => people[0].texts(roomId)).toHaveLength(321);
  const all = await people[0].texts(roomId);
  for (const [n, person] of people.entries()) {
    await poll(() => person.texts(roomId)).toEqual(all);
    expect(all.filter((text) => text.startsWith(`${n} `))).toEqual(texts(n));
  }
});

test("a data folder moves into the cluster whole", async ({ world }) => {
  const {
    roomId,
    people: [ann],
  } = await world.group("Ann", "Bo");
  const bytes = randomBytes(5000);
  await ann.say(roomId, "from SQLite");
  await sendFile(ann, roomId, bytes);
  await ann.backedUp();
  await world.server.kill();
  expect(
    spawnSync(
      EXECUTABLE,
      ["import", "--data-dir", world.server.dataDir, ...cluster.flags],
      { encoding: "utf8" },
    ),
  ).toMatchObject({ status: 0, stderr: "" });
  world.server.options = cluster.urls;
  await world.server.start();
  const restored = await world.person(ann.words);
  expect((await receiveFile(restored, roomId)).equals(bytes)).toBe(true);
  await restored.say(roomId, "on PostgreSQL");
  await poll(() => ann.texts(roomId)).toEqual([
    "from SQLite",
    "<file>",
    "on PostgreSQL",
  ]);
});

test("the host sees and confirms a held purge through PostgreSQL", async ({
  world,
}) => {
  const command = (name) =>
    spawnSync(EXECUTABLE, [name, "--database-url", cluster.urls.databaseUrl], {
      cwd: folder,
      encoding: "utf8",
    }).stdout;
  await world.server.kill();
  world.server.options = cluster.urls;
  await world.server.start();
  await world.server.jumpClock(86_400_000);
  expect(command("status")).toContain("The purge is held");
  expect(command("confirm-clock")).toMatch(/^Confirmed/);
  await world.server.advanceClock(0);
  expect(command("status")).not.toContain("The purge is held");
});
