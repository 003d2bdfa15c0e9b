// `released/3-awkward` was recorded with f9e181f. Never record it again.
import { cpSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fromHex } from "@alcove/protocol";
import {
  joinByHand,
  NO_RATE_LIMITS,
  poll,
  releasedDevice,
  releasedServer,
  REPOSITORY,
  scratchFolder,
  sealByHand,
  sendByHand,
  TestServer,
  World,
} from "@alcove/testkit";

const RECORDING = join(REPOSITORY, "packages/testkit/released/3-awkward");
const DAY = 86_400_000;
const SOON = 5000;

let world;
afterEach(() => world.dispose());

const soon = (read) => poll(read, SOON);
const idOf = async (device, roomId) => (await device.state(roomId)).me.id;
const names = (device, roomId) =>
  device
    .info(roomId)
    .members.map(({ name }) => name)
    .sort();
const sees = (device, roomId, texts) =>
  soon(() => device.texts(roomId)).toEqual(texts);
const alarms = async (device, roomId) =>
  (await device.messages(roomId))
    .filter((row) => row.followsGap)
    .map((row) => row.text);
const lines = async (device, roomId) =>
  (await device.rows(roomId))
    .flatMap((row) => row.lines ?? row)
    .filter((row) => row.kind === "line");

async function change(device, roomId, type, value) {
  await device.in(roomId).changeSetting({ type, value });
  await device.settled(roomId, SOON);
}

async function allHear(devices, roomId, round) {
  const texts = devices.map((_, index) => `${round} ${index}`);
  for (const [index, device] of devices.entries()) {
    await device.settled(roomId, SOON);
    await device.say(roomId, texts[index]);
  }
  for (const device of devices) {
    await soon(async () =>
      (await device.texts(roomId)).slice(-texts.length),
    ).toEqual(texts);
    expect(await alarms(device, roomId)).toEqual([]);
  }
}

describe("what f9e181f left", () => {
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
    await device.settled(roomId, SOON);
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
        await soon(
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
      await soon(() => dee.texts(rooms.long)).toHaveLength(31);
      await ann.settled(rooms.unfounded, SOON);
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
      await ann.settled(unfounded, SOON);
      await allHear([ann, bo, eve], reinvited, "last");
      await bo.backedUp();
      const twin = await restored("bo", wiped);
      for (const [index, id] of shared.entries())
        await soon(async () =>
          (await twin.texts(id)).slice(0, histories[index].length),
        ).toEqual(histories[index]);
    });

    test("a member who had made 32 settings can make another", async () => {
      const [ann, cy] = await upgraded("ann", "cy");
      const roomId = rooms.settings;
      await ann.settled(roomId);
      const rename = async () => {
        await cy.in(roomId).changeSetting({ type: "nickname", value: "Cyril" });
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return names(ann, roomId);
      };
      await soon(rename).toContain("Cyril");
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
      [["twin", "cy", "bo", "ann"]],
      [["ann", "bo", "cy"]],
      [["twin", "bo", "cy"]],
    ])("a room that had split is joined by %j", async (people) => {
      await start("restores");
      const roomId = rooms.split;
      const devices = await upgraded(...people);
      for (const device of devices)
        await soon(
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
      await soon(
        async () => new Set(await Promise.all(devices.map(hashOf))).size,
      ).toBe(1);
      await allHear([...devices, ...(await upgraded("dee"))], roomId, "joined");
    });

    test("a room that had split keeps the removal of its lost half", async () => {
      await start("restores");
      const roomId = rooms.splitRemoval;
      const devices = await upgraded("twin", "ann", "bo");
      for (const device of devices)
        await soon(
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
      await soon(() => bo.texts(rooms.split)).toContain("one half");
      await soon(() => cy.texts(rooms.split)).toContain("other half");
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

describe("in ordinary life", () => {
  let roomId, ann, bo, cy;
  beforeEach(async () => {
    world = await new World(new TestServer(NO_RATE_LIMITS)).start();
    ({
      roomId,
      people: [ann, bo, cy],
    } = await world.group("Ann", "Bo", "Cy"));
  });

  const annKnows = (name) => soon(() => names(ann, roomId)).toContain(name);

  async function restored(device) {
    await device.backedUp();
    const twin = await world.person(device.words);
    await twin.settled(roomId, SOON);
    return twin;
  }

  describe("a member who was away over a wipe", () => {
    beforeEach(async () => {
      bo.setOffline(true);
      await change(cy, roomId, "nickname", "Cyril");
      await change(cy, roomId, "retention", "7d");
      await joinByHand(ann, roomId, "Dee");
      await annKnows("Dee");
      await ann.in(roomId).wipe();
      await cy.say(roomId, "after");
      bo.setOffline(false);
      await sees(bo, roomId, ["after"]);
    });

    test("learns the nicknames that changed meanwhile", () => {
      expect(names(bo, roomId)).toEqual(["Ann", "Bo", "Cyril", "Dee"]);
    });

    test("is not told that the admin did what others did", async () => {
      const blamed = (await lines(bo, roomId))
        .map(({ event }) => event)
        .filter(
          ({ type, isSummary }) =>
            type === "added" || (type === "retention" && !isSummary),
        );
      expect(blamed).toEqual([]);
    });
  });

  describe("a removed member who is invited back", () => {
    async function removeBo() {
      await cy.say(roomId, "before");
      await sees(bo, roomId, ["before"]);
      return async () => ann.in(roomId).removeMember(await idOf(bo, roomId));
    }

    async function inviteBack(device) {
      await ann.in(roomId).makeInvite();
      await cy.say(roomId, "welcome back");
      device.setOffline(false);
      await soon(() => device.room(roomId).summary.saved.refusal).toBe(
        "not-member",
      );
      await device.join(ann.invite(roomId), "Bo");
    }

    test("learns the nicknames that changed meanwhile", async () => {
      await (
        await removeBo()
      )();
      await change(cy, roomId, "nickname", "Cyril");
      await annKnows("Cyril");
      await inviteBack(bo);
      await sees(bo, roomId, ["before", "welcome back"]);
      expect(names(bo, roomId)).toEqual(["Ann", "Bo", "Cyril"]);
    });

    test.each(["online", "offline"])(
      "is told of nothing withheld, having been %s at the removal",
      async (how) => {
        const remove = await removeBo();
        bo.setOffline(how === "offline");
        await remove();
        await cy.say(roomId, "not for Bo");
        await inviteBack(bo);
        await sees(bo, roomId, ["before", "welcome back"]);
        await allHear([ann, bo, cy], roomId, "again");
      },
    );

    test("has the same history on a device restored from the phrase", async () => {
      await (
        await removeBo()
      )();
      await inviteBack(bo);
      await sees(await restored(bo), roomId, ["before", "welcome back"]);
    });
  });

  test("a newcomer after a checkpoint has names, history, quotes and ticks, also after a restore", async () => {
    ann.ports.pace.joinsQuietMs = 50;
    const first = await bo.say(roomId, "first");
    await cy.in(roomId).react(first, "🌱");
    await change(bo, roomId, "nickname", "Bob");
    await change(ann, roomId, "name", "Allotment");
    for (let index = 0; index < 31; index++)
      await joinByHand(ann, roomId, `Guest ${index}`);
    await cy.when(roomId, ({ ledger }) => ledger.currentKey.number === 2);
    await cy.in(roomId).sendText("answer", first);
    await cy.settled(roomId);
    const dee = await world.person();
    await dee.join(ann.invite(roomId), "Dee");
    const mine = await dee.say(roomId, "mine");
    await sees(bo, roomId, ["first", "answer", "mine"]);
    await bo.read(roomId, mine);
    await ann.in(roomId).removeMember(await idOf(cy, roomId));
    for (const device of [dee, await restored(dee)]) {
      await device.open(roomId);
      await soon(() => device.messages(roomId)).toMatchObject([
        { author: "Bob", chips: [{ names: ["Cy"] }], followsGap: false },
        { author: "Cy", quote: { excerpt: "first" }, followsGap: false },
        { text: "mine", tick: "read-by-some" },
      ]);
      await soon(() => names(device, roomId)).toEqual(names(ann, roomId));
      expect(device.listing(roomId).title).toBe("Allotment");
    }
  });

  test("reading passed-over bodies again changes nothing that was known", async () => {
    await bo.say(roomId, "first");
    await change(cy, roomId, "nickname", "Cyril");
    await change(cy, roomId, "retention", "7d");
    await annKnows("Cyril");
    await ann.in(roomId).revokeInvite();
    await change(cy, roomId, "retention", "off");
    await cy.say(roomId, "second");
    const vote = await sealByHand(cy, roomId, { type: "vote", quiet: true });
    const seq = await sendByHand(cy, roomId, vote.bytes);
    await bo.when(roomId, ({ summary }) => summary.value.cursor >= seq);
    const shown = async () => [await bo.rows(roomId), bo.info(roomId)];
    const before = await shown();
    await bo.room(roomId).store.transact(({ summary }) => {
      summary.stored.edit().passedOverBy = "an earlier release";
    });
    await bo.restart();
    await bo.settled(roomId);
    expect(await shown()).toEqual(before);
  });

  test("a body that an earlier release passed over is read after the upgrade", async () => {
    const first = await cy.say(roomId, "first");
    const bodies = [
      { type: "text", text: "was unknown" },
      { type: "reaction", target: first, emoji: "🌱", on: true },
    ];
    const kept = [];
    await sees(bo, roomId, ["first"]);
    bo.setOffline(true);
    for (const body of bodies) {
      const { fields, bytes } = await sealByHand(cy, roomId, body);
      const seq = await sendByHand(cy, roomId, bytes);
      kept.push({ id: fields.id, seq, loggedAt: seq, bytes, deadline: null });
    }
    await bo.room(roomId).store.transact(async ({ summary, history }) => {
      for (const it of kept) {
        await history.seen.add(it.id);
        await history.keepEnvelope({ ...it, isUnknown: true });
        summary.advanceCursor(it.seq);
      }
      summary.stored.edit().passedOverBy = "an earlier release";
    });
    await bo.restart();
    bo.setOffline(false);
    await soon(() => bo.messages(roomId)).toMatchObject([
      { text: "first", chips: [{ emoji: "🌱" }] },
      { text: "was unknown" },
    ]);
  });

  test("a message sent while the server's clock was behind outlasts its correction", async () => {
    await change(cy, roomId, "retention", "7d");
    bo.setOffline(true);
    await world.server.jumpClock(-30 * DAY);
    await cy.restart();
    await cy.settled(roomId);
    await cy.say(roomId, "a moment ago");
    await world.server.jumpClock(30 * DAY);
    bo.setOffline(false);
    await sees(bo, roomId, ["a moment ago"]);
  });

  test("an expired message is not called withheld by an offline device whose clock is slow", async () => {
    bo.setOffline(true);
    await change(cy, roomId, "retention", "1d");
    await cy.say(roomId, "brief");
    await change(cy, roomId, "retention", "off");
    await cy.say(roomId, "lasting");
    await world.server.advanceClock(DAY + 1000);
    bo.setOffline(false);
    await sees(bo, roomId, ["lasting"]);
    expect(await alarms(bo, roomId)).toEqual([]);
    bo.setOffline(true);
    await bo.restart();
    expect(await alarms(bo, roomId)).toEqual([]);
  });
});
