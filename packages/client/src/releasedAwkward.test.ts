// Rooms that release 0.1.0 left in awkward states. Never record them again.
import { cpSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fromHex } from "@alcove/protocol";
import {
  NO_RATE_LIMITS,
  poll,
  releasedDevice,
  releasedServer,
  REPOSITORY,
  scratchFolder,
  World,
} from "@alcove/testkit";
import { allHear, change, idOf, names, sees } from "./test/roomSteps";

const RECORDING = join(REPOSITORY, "packages/testkit/released/3-awkward");

let world;
afterEach(() => world.dispose());

describe("what release 0.1.0 left", () => {
  let folder, rooms, links, pin, phrases;

  function copyOf(part) {
    const copy = scratchFolder();
    cpSync(join(folder, part), copy, { recursive: true });
    return copy;
  }

  async function start(name, server = "server") {
    folder = join(RECORDING, name);
    ({ rooms, links, pin, phrases } = JSON.parse(
      readFileSync(join(folder, "secrets.json"), "utf8"),
    ));
    world = new World(await releasedServer(copyOf(server)));
    Object.assign(world.server.options, NO_RATE_LIMITS);
    await world.start();
  }

  async function upgraded(...people) {
    const devices = [];
    for (const name of people) {
      const device = world.adopt(releasedDevice(world.server, copyOf(name)));
      await device.account.load();
      await device.account.unlock(pin);
      devices.push(device);
    }
    return devices;
  }

  async function restored(name, roomId) {
    const device = world.adopt(releasedDevice(world.server));
    await device.setUp(phrases[name].split(" "));
    await device.settled(roomId);
    return device;
  }

  async function newcomer(name) {
    const device = await world.adopt(releasedDevice(world.server)).setUp();
    const secret = fromHex(links[name]);
    await device.join(
      { server: device.server, roomId: rooms[name], secret },
      "Eve",
    );
    return device;
  }

  /** Puts the recorded folder back, as a host would. */
  async function goBackTo(part) {
    const { server } = world;
    await server.kill();
    rmSync(server.dataDir, { recursive: true });
    cpSync(join(folder, part), server.dataDir, { recursive: true });
    await server.start();
  }

  describe("in awkward rooms", () => {
    beforeEach(() => start("rooms"));

    test.each([
      ["reinvited", ["first", "without Cy", "back"], ["back"]],
      ["wiped", ["after", "queued"], ["after", "queued"]],
      ["handed", ["first", "second", "third", "queued"], ["third", "queued"]],
    ])(
      "%s: the old link admits, and a removal, a restore and a wipe follow",
      async (name, history, sinceLink) => {
        const roomId = rooms[name];
        const [ann, bo, cy] = await upgraded("ann", "bo", "cy");
        const admin = name === "handed" ? cy : ann;
        for (const device of [ann, bo]) await sees(device, roomId, history);
        const eve = await newcomer(name);
        await sees(eve, roomId, sinceLink);
        await allHear([ann, bo, cy, eve], roomId, "joined");
        await admin.in(roomId).removeMember(await idOf(eve, roomId));
        await allHear([ann, bo, cy], roomId, "removed");
        const twin = await restored("bo", roomId);
        await sees(twin, roomId, await bo.texts(roomId));
        await admin.in(roomId).wipe();
        await allHear([ann, bo, cy, twin], roomId, "wiped");
        expect(await bo.texts(roomId)).toHaveLength(4);
      },
    );

    test("leaves are settled, and the other rooms go on", async () => {
      const [ann, bo, cy, dee] = await upgraded("ann", "bo", "cy", "dee");
      for (const name of ["left", "rotating", "back"])
        await poll(
          async () => (await bo.state(rooms[name])).ledger.currentKey.number,
        ).toBe(2);
      for (const name of ["left", "rotating", "direct"])
        await allHear([ann, bo], rooms[name], name);
      await allHear([ann, bo, cy], rooms.back, "back");
      await sees(
        await restored("cy", rooms.back),
        rooms.back,
        await bo.texts(rooms.back),
      );
      await ann.in(rooms.wedged).removeMember(await idOf(cy, rooms.wedged));
      await allHear([ann, bo], rooms.wedged, "wedged");
      await allHear([ann, dee], rooms.settings, "pending");
      await poll(() => dee.texts(rooms.long)).toHaveLength(31);
      await ann.settled(rooms.unfounded);
      await dee.join(ann.invite(rooms.unfounded), "Dee");
      await sees(dee, rooms.unfounded, ["queued"]);
      await ann.in(rooms.unfounded).revokeInvite();
      await allHear([ann, dee], rooms.unfounded, "founded");
    });

    test("the host goes back to the copy from before the upgrade", async () => {
      const [ann, bo, cy] = await upgraded("ann", "bo", "cy");
      const { wiped, reinvited, handed, left, back, direct, unfounded } = rooms;
      const eve = await newcomer("reinvited");
      await allHear([ann, bo, eve], reinvited, "before");
      await ann.in(reinvited).removeMember(await idOf(cy, reinvited));
      await allHear([ann, bo, cy], wiped, "before");
      await ann.in(wiped).wipe();
      await cy.in(handed).handOver(await idOf(bo, handed));
      const shared = [wiped, reinvited, handed, left, back, direct];
      for (const id of shared) await allHear([ann, bo], id, "later");
      const histories = await Promise.all(shared.map((id) => bo.texts(id)));

      await goBackTo("server");
      for (const id of shared) await allHear([ann, bo], id, "again");
      await ann.settled(unfounded);
      await allHear([ann, bo, eve], reinvited, "last");
      await bo.backedUp();
      const twin = await restored("bo", wiped);
      for (const [index, id] of shared.entries())
        await poll(async () =>
          (await twin.texts(id)).slice(0, histories[index].length),
        ).toEqual(histories[index]);
    });

    test("a member who had made 32 settings can make another", async () => {
      const [ann, cy] = await upgraded("ann", "cy");
      const roomId = rooms.settings;
      await ann.settled(roomId);
      await cy.when(roomId, ({ ledger }) => ledger.currentKey.number === 2);
      await change(cy, roomId, "nickname", "Cyril");
      await poll(() => names(ann, roomId)).toContain("Cyril");
    });

    test("a member who was away over two wipes learns a new nickname", async () => {
      const [bo] = await upgraded("bo");
      await sees(bo, rooms.wiped, ["after", "queued"]);
      expect(names(bo, rooms.wiped)).toEqual(["Ann", "Bo", "Cyril"]);
    });

    test("a member who was invited back has today's nicknames after a restore", async () => {
      const cy = await restored("cy", rooms.reinvited);
      await sees(cy, rooms.reinvited, ["first", "back"]);
      expect(names(cy, rooms.reinvited)).toEqual(["Ann", "Bob", "Cy"]);
    });
  });

  describe("after a restore", () => {
    test("a room that had been repaired goes on", async () => {
      await start("restores");
      const roomId = rooms.repaired;
      const devices = await upgraded("ann", "twin", "bo", "cy");
      const eve = await newcomer("repaired");
      await allHear([...devices, eve], roomId, "joined");
      await devices[0].in(roomId).revokeInvite();
      await allHear([...devices, eve], roomId, "revoked");
      const again = await restored("cy", roomId);
      expect(await again.texts(roomId)).toContain("before the repair");
    });

    test.each([
      [["ann", "twin", "bo", "cy"]],
      [["ann", "bo", "cy"]],
      [["twin", "bo", "cy"]],
    ])("a room that had split is joined by %j", async (people) => {
      await start("restores");
      const roomId = rooms.split;
      const devices = await upgraded(...people);
      for (const device of devices)
        await poll(
          async () => (await device.state(roomId)).ledger.currentKey.number > 3,
        ).toBe(true);
      await allHear(devices, roomId, "joined");
      await allHear([...devices, await restored("cy", roomId)], roomId, "more");
    });

    test("a room that had split is joined, though its lost half ends in a join", async () => {
      await start("restores");
      const roomId = rooms.splitJoin;
      const devices = await upgraded("ann", "twin", "bo", "cy");
      const hashOf = async (device) =>
        (await device.state(roomId)).ledger.value.governance.hash;
      await poll(
        async () => new Set(await Promise.all(devices.map(hashOf))).size,
      ).toBe(1);
      await allHear([...devices, ...(await upgraded("dee"))], roomId, "joined");
    });

    test("a room that had split keeps the removal of its lost half", async () => {
      await start("restores");
      const roomId = rooms.splitRemoval;
      const devices = await upgraded("twin", "ann", "bo");
      for (const device of devices)
        await poll(
          async () => (await device.state(roomId)).ledger.currentKey.number > 3,
        ).toBe(true);
      await allHear(devices, roomId, "joined");
      for (const device of devices)
        expect(names(device, roomId)).toEqual(["Ann", "Bo"]);
    });

    test("a key change erases nothing that followed a wipe which had been repaired", async () => {
      await start("restores");
      const roomId = rooms.rewiped;
      const [twin, bo] = await upgraded("twin", "bo");
      await twin.settled(roomId);
      await sees(bo, roomId, ["lost"]);
      await twin.in(roomId).revokeInvite();
      await twin.say(roomId, "new");
      await sees(bo, roomId, ["lost", "new"]);
    });

    test("each half of a room that had split reads the other", async () => {
      await start("restores");
      const [, , bo, cy] = await upgraded("ann", "twin", "bo", "cy");
      await poll(() => bo.texts(rooms.split)).toContain("one half");
      await poll(() => cy.texts(rooms.split)).toContain("other half");
    });

    test("an earlier copy gets back what was stored under protocol 1", async () => {
      await start("restores", "earlier");
      const roomId = rooms.repaired;
      const devices = await upgraded("ann", "bo", "cy");
      await allHear(devices, roomId, "again");
      const again = await restored("bo", roomId);
      await sees(again, roomId, await devices[1].texts(roomId));
    });
  });
});
