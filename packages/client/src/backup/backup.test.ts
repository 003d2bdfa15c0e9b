import { deriveBackupKeys } from "@alcove/protocol";
import {
  copyServer,
  restoreServer,
  Device,
  TestServer,
  poll,
  until,
  World,
} from "@alcove/testkit";
import * as fc from "fast-check";

let world;
beforeEach(async () => (world = await new World().start()));
afterEach(() => world.dispose());

const roomIds = (device) => device.view.rooms.map((room) => room.id).sort();
const storedBackups = () => world.server.backups();
const sees = (device, roomId, texts) =>
  poll(() => device.texts(roomId)).toEqual(texts);

/** Fails or delays a device's backup requests as `fault` says. */
function meddle(device, fault) {
  device.wire.request = async (request, pass) => {
    if (!request.url.includes("/backup/")) return pass(request);
    await fault("before", request);
    return { ...(await pass(request)), ...(await fault("after", request)) };
  };
}

/** Ann's room, with Bo in it on two devices. */
async function roomWithTwins() {
  const { roomId, people } = await world.group("Ann", "Bo");
  const [ann, bo] = people;
  await bo.backedUp();
  const twin = await world.person(bo.words);
  await twin.settled(roomId);
  return { roomId, ann, bo, twin };
}

test("a stale backup restores through three rotations, with all history and admin rights", async () => {
  const {
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo");
  await ann.messenger.setPreference("theme", "sepia");
  await ann.backedUp();
  ann.parts.backupSync.stop();
  const { id } = await deriveBackupKeys(ann.ports.crypto, ann.parts.master);
  const stale = storedBackups().find((backup) => backup.id === id);
  const said = [];
  for (const change of ["revokeInvite", "makeInvite", "revokeInvite"]) {
    await ann.say(roomId, said[said.push(`before ${said.length}`) - 1]);
    await ann.in(roomId)[change]();
    await bo.say(roomId, said[said.push(`after ${said.length}`) - 1]);
  }
  await ann.account.close();
  expect(storedBackups()).toContainEqual(stale);

  const restored = await world.person(ann.words);
  expect(restored.view.rooms).toMatchObject([{ id: roomId, title: "Garden" }]);
  expect(restored.view.preferences.theme).toBe("sepia");
  await sees(restored, roomId, said);
  expect(restored.info(roomId)).toMatchObject({
    isAdmin: true,
    myNickname: "Ann",
  });
  expect(
    (await restored.messages(roomId)).map((row) => row.author).slice(0, 2),
  ).toEqual([null, "Bo"]);
  await restored.in(roomId).removeMember((await bo.state(roomId)).me.id);
  await until(() => bo.listing(roomId).refusal === "not-member");
});

test("a joiner's phrase recovers what their invite opened, newest first", async () => {
  const {
    roomId,
    people: [ann, cy],
  } = await world.group("Ann", "Cy");
  const said = Array.from({ length: 45 }, (_, n) => `message ${n}`);
  for (const text of said) await ann.in(roomId).sendText(text);
  await ann.settled(roomId);
  await ann.in(roomId).handOver((await cy.state(roomId)).me.id);
  await until(() => cy.info(roomId).isAdmin);
  await cy.backedUp();
  const restored = await world.person(cy.words);
  await sees(restored, roomId, said);
  const pages = restored.wire.sent.filter(
    (event) => event.stream === "content",
  );
  expect(pages.map((page) => page.from)).toEqual(["newest", "newest"]);
  await restored.in(roomId).makeInvite();
});

test("two devices on one phrase show each other's messages as mine, and follow joins and leaves", async () => {
  const { roomId, ann, bo, twin } = await roomWithTwins();
  await twin.say(roomId, "from the twin");
  await poll(() => bo.messages(roomId)).toMatchObject([
    { author: null, tick: "sent" },
  ]);
  expect(bo.listing(roomId).unread).toBe(0);
  const otherId = await twin.create("Other", "Bo");
  await twin.messenger.membership.leave(roomId);
  await twin.backedUp();
  await bo.backedUp();
  await poll(() => roomIds(bo)).toEqual([otherId]);
  await until(() => ann.info(roomId).members.length === 1);
  expect(roomIds(await world.person(bo.words))).toEqual([otherId]);
});

test("with no backup, a dead link gives a member their place back, and nobody else", async () => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  const dead = ann.invite(roomId);
  await ann.say(roomId, "hello");
  await ann.in(roomId).revokeInvite();
  await ann.account.close();
  world.server.loseBackups();

  const restored = await world.person(ann.words);
  const { membership } = restored.messenger;
  await expect(membership.preview(dead)).rejects.toThrow("invite-ended");
  expect(restored.wire.sent.map((event) => event.type)).not.toContain(
    "subscribe",
  );
  await membership.reclaim(dead);
  await sees(restored, roomId, ["hello"]);
  expect(restored.info(roomId).isAdmin).toBe(true);
  const stranger = await world.person();
  await expect(stranger.messenger.membership.reclaim(dead)).rejects.toThrow(
    "not-member",
  );
  expect(stranger.view.rooms).toEqual([]);
});

test.each([
  ["a timeout", "unreachable", () => Promise.reject(new Error("timeout"))],
  ["a 401", "refused", () => ({ status: 401 })],
  ["a 403", "refused", () => ({ status: 403 })],
  ["a 500", "server-failed", () => ({ status: 500, body: new Uint8Array(0) })],
  [
    "a document that won't open",
    "backup-unreadable",
    () => ({ body: new Uint8Array(99) }),
  ],
])(
  "%s is an error, and nothing is written over the backup",
  async (_, code, fault) => {
    const ann = await world.person();
    await ann.create("Garden", "Ann");
    await ann.backedUp();
    await ann.account.close();
    const before = storedBackups();
    const other = world.adopt();
    meddle(other, (when) => when === "after" && fault());
    await expect(other.setUp(ann.words)).rejects.toThrow(code);
    await (
      await other.account.examine(ann.words)
    ).install("123456", world.server.url);
    await other.messenger.syncBackup();
    expect(other.view.backup).toEqual({ state: "failed", problem: code });
    expect(storedBackups()).toEqual(before);
  },
);

test("a failed upload shows, and is retried after a restart", async () => {
  const ann = await world.person();
  let isBroken = true;
  meddle(ann, (when, { method }) => {
    if (isBroken && when === "before" && method === "PUT")
      throw new Error("reset");
  });
  const roomId = await ann.create("Garden", "Ann");
  await until(() => ann.view.backup.state === "failed");
  await ann.relaunch();
  isBroken = false;
  await ann.restart();
  await until(() => ann.view.backup.state === "current");
  expect(roomIds(await world.person(ann.words))).toEqual([roomId]);
});

test("a restore does not send under an epoch older than its backup knows", async () => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  await ann.in(roomId).revokeInvite();
  await until(
    () => ann.parts.backup.document.rooms[roomId].anchor.number === 2,
  );
  await ann.backedUp();
  const restored = world.adopt();
  const [first] = world.server.rows("SELECT MIN(seq) AS seq FROM records");
  restored.wire.incoming = (event) => [
    event.type === "records"
      ? {
          ...event,
          entries: event.entries.filter(({ seq }) => seq === first.seq),
        }
      : event,
  ];
  await restored.setUp(ann.words);
  await restored.settled(roomId);
  await restored.in(roomId).sendText("not under the old key");
  await restored.room(roomId).queue.flush();
  expect(restored.wire.sent.map((event) => event.type)).not.toContain("send");
});

test("if no device is left that has the backup's last epoch, its user can go on without it", async () => {
  const { roomId, people } = await world.group("Ann", "Bo");
  const [ann, bo] = people;
  bo.setOffline(true);
  const copy = await copyServer(world.server);
  await ann.settled(roomId);
  await ann.in(roomId).revokeInvite();
  await poll(() => ann.parts.backup.document.rooms[roomId].anchor.number).toBe(
    2,
  );
  // Only its backup reaches the server again.
  ann.wire.outgoing = () => "drop";
  await restoreServer(world.server, copy);
  await ann.backedUp();
  await ann.account.close();

  const restored = await world.person(ann.words);
  const room = restored.in(roomId);
  await room.sendText("hello");
  await poll(() => room.store.getState().holdup).toBe("lost-epoch");
  await restored.backedUp();
  bo.setOffline(false);
  await bo.settled(roomId);
  expect(await bo.texts(roomId)).toEqual([]);
  jest
    .spyOn(restored.storage, "write")
    .mockRejectedValueOnce(new Error("Full."));
  await expect(room.acceptLoss()).rejects.toThrow("device-storage");
  await poll(() => room.store.getState().holdup).toBe("lost-epoch");
  restored.reported.length = 0;
  await room.acceptLoss();
  await sees(bo, roomId, ["hello"]);
  expect(room.store.getState().holdup).toBe(null);
});

test("changing the server keeps rooms where they are, moves the backup, and other devices follow", async () => {
  const second = await new TestServer().start();
  try {
    const ann = await world.person();
    const oldId = await ann.create("Old", "Ann");
    await ann.backedUp();
    const twin = await world.person(ann.words);
    await ann.messenger.changeServer(second.url);
    const newId = await ann.create("New", "Ann");
    await ann.backedUp();
    await twin.backedUp();
    await until(() => twin.view.rooms.length === 2);
    expect(twin.view.preferences.server).toBe(second.url);
    expect([oldId, newId].map((id) => twin.listing(id).server)).toEqual([
      world.server.url,
      second.url,
    ]);
    const restored = await world.adopt(new Device(second.url)).setUp(ann.words);
    expect(roomIds(restored)).toEqual([oldId, newId].sort());

    const bo = await world.person();
    expect(bo.messenger.membership.leadsToNewServer(ann.invite(newId))).toBe(
      true,
    );
    await bo.join(ann.invite(newId), "Bo");
    await bo.say(newId, "across servers");
    await sees(twin, newId, ["across servers"]);
    const moved = { ...ann.invite(newId), server: world.server.url };
    expect(bo.messenger.membership.serverOf(moved)).toBe(second.url);
  } finally {
    await second.dispose();
  }
});

test("two devices joining and leaving, with failed and racing uploads, never lose a room or revive one", async () => {
  const host = await world.person();
  const step = fc.record({
    device: fc.nat(1),
    room: fc.nat(2),
    joins: fc.boolean(),
    syncs: fc.boolean(),
  });
  const faults = fc.array(
    fc.constantFrom("fine", "fine", "before", "after", "slow"),
    { minLength: 40, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 14 }),
      faults,
      async (steps, plan) => {
        const rooms = [];
        for (const name of "abc") rooms.push(await host.create(name, "Host"));
        const first = await world.person();
        const devices = [first, await world.person(first.words)];
        let turn = 0;
        let isStormy = true;
        for (const device of devices)
          meddle(device, async (when) => {
            const fault = isStormy && plan[turn++ % plan.length];
            if (fault === when) throw new Error("lost");
            if (fault === "slow")
              await new Promise((resolve) => setTimeout(resolve, 30));
          });
        const isMember = (id) => host.info(id).members.length === 2;

        for (const { device: which, room, joins, syncs } of steps) {
          const [device, id] = [devices[which], rooms[room]];
          const { membership } = device.messenger;
          const { rooms: held } = device.parts;
          if (syncs) await device.messenger.syncBackup();
          await until(() => held.get(id)?.session?.phase !== "syncing");
          if (joins) {
            await until(() => !host.info(id).isKeyChangePending);
            await host.in(id).makeInvite();
            await until(() => isMember(id) || !membership.isMember(id));
            await membership.join(host.invite(id), "Guest");
            await until(() => isMember(id));
          } else if (isMember(id) && membership.isMember(id)) {
            await membership.leave(id);
            await until(
              () => !isMember(id) && device.view.pendingLeaves.length === 0,
            );
          }
        }

        isStormy = false;
        for (const device of [...devices, ...devices]) await device.backedUp();
        for (const device of [...devices, await world.person(first.words)]) {
          await poll(() => roomIds(device)).toEqual(
            rooms.filter(isMember).sort(),
          );
          await until(() =>
            device.view.rooms.every((listing) => !listing.refusal),
          );
          await device.account.close();
        }
      },
    ),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );
});

test.each(["its own leave", "the other device's"])(
  "a leave that arrives late does not undo a later join, after %s ended the stay",
  async (ender) => {
    const { roomId, ann, bo, twin } = await roomWithTwins();
    const isOwn = ender === "its own leave";
    bo.wire.incoming = () => [];
    bo.wire.outgoing = () => (isOwn ? "pass" : "drop");
    if (!isOwn) twin.parts.backupSync.stop();
    await bo.messenger.membership.leave(roomId);
    if (!isOwn) await twin.messenger.membership.leave(roomId);
    await until(() => ann.info(roomId).members.length === 1);
    await until(() => !ann.info(roomId).isKeyChangePending);
    await twin.restart();
    await twin.messenger.syncBackup();
    await ann.in(roomId).makeInvite();
    await twin.join(ann.invite(roomId), "Bo");
    await twin.backedUp();
    await bo.messenger.syncBackup();

    bo.wire.incoming = (event) => [event];
    bo.wire.outgoing = () => "pass";
    bo.wire.cut();
    await until(() => bo.view.pendingLeaves.length === 0);
    await bo.backedUp();
    expect(bo.parts.backup.document.rooms[roomId].standing.joined).toBe(true);
    await bo.say(roomId, "still here");
  },
);

test("a leave holds although my other device, whose join changed nothing, has read further", async () => {
  const { roomId, people } = await world.group("Ann");
  const [ann] = people;
  const bo = await world.person();
  await bo.backedUp();
  const twin = await world.person(bo.words);
  meddle(twin, () => Promise.reject(new Error("No way to the backup.")));
  await bo.join(ann.invite(roomId), "Bo");
  bo.setOffline(true);
  await ann.say(roomId, "meanwhile");
  await twin.join(ann.invite(roomId), "Bo");
  meddle(twin, () => {});
  await twin.backedUp();
  await bo.messenger.membership.leave(roomId);
  bo.wire.outgoing = () => "drop";
  bo.setOffline(false);
  await bo.backedUp();
  await twin.backedUp();
  await poll(() => ann.info(roomId).members).toHaveLength(1);
});
