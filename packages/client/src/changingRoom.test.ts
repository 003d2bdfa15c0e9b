import {
  joinByHand,
  NO_RATE_LIMITS,
  poll,
  sealByHand,
  sendByHand,
  TestServer,
  World,
} from "@alcove/testkit";
import {
  alarms,
  allHear,
  change,
  idOf,
  lines,
  names,
  sees,
} from "./test/roomSteps";

const DAY = 86_400_000;

let world;
afterEach(() => world.dispose());

describe("a room that changes", () => {
  let roomId, ann, bo, cy;
  beforeEach(async () => {
    world = await new World(new TestServer(NO_RATE_LIMITS)).start();
    ({
      roomId,
      people: [ann, bo, cy],
    } = await world.group("Ann", "Bo", "Cy"));
  });

  const annKnows = (name) => poll(() => names(ann, roomId)).toContain(name);

  async function restored(device) {
    await device.backedUp();
    const twin = await world.person(device.words);
    await twin.settled(roomId);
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
      await poll(() => device.room(roomId).summary.saved.refusal).toBe(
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

    test("starts at the new invite on a device restored from the phrase", async () => {
      await (
        await removeBo()
      )();
      await inviteBack(bo);
      await sees(await restored(bo), roomId, ["welcome back"]);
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
      await poll(() => device.messages(roomId)).toMatchObject([
        { author: "Bob", chips: [{ names: ["Cy"] }], followsGap: false },
        { author: "Cy", quote: { excerpt: "first" }, followsGap: false },
        { text: "mine", tick: "read-by-some" },
      ]);
      await poll(() => names(device, roomId)).toEqual(names(ann, roomId));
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
