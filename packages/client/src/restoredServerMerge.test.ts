import { copyServer, poll, restoreServer, World } from "@alcove/testkit";
import { idOf, names } from "./test/roomSteps";

let world;
beforeEach(async () => (world = await new World().start()));
afterEach(() => world.dispose());

test("a member who saw a fork, and missed the epoch that merged it, can send again", async () => {
  const { roomId, people } = await world.group("Ann", "Bo");
  const [ann, bo] = people;
  const connect = (device) => {
    device.setOffline(false);
    return device.settled(roomId);
  };
  const governanceOf = async (device) =>
    (await device.state(roomId)).ledger.value.governance;
  await ann.backedUp();
  const twin = await world.person(ann.words);
  await twin.settled(roomId);
  twin.setOffline(true);
  const copy = await copyServer(world.server);
  await connect(ann);
  await ann.in(roomId).revokeInvite();
  await poll(() => governanceOf(bo)).toMatchObject({ number: 2 });
  for (const device of [ann, bo]) device.setOffline(true);
  await restoreServer(world.server, copy);

  await connect(twin);
  await twin.in(roomId).revokeInvite();
  twin.setOffline(true);
  await connect(bo);
  expect((await governanceOf(bo)).forks).toHaveLength(1);
  bo.setOffline(true);
  await connect(twin);
  await poll(() => governanceOf(twin)).toMatchObject({ number: 3 });
  await twin.in(roomId).wipe();

  await connect(bo);
  await bo.in(roomId).sendText("still here");
  await poll(() => twin.texts(roomId)).toEqual(["still here"]);
});

test("two lost wipes of one number both come back", async () => {
  const { roomId, people } = await world.group("Ann");
  const [ann] = people;
  await ann.backedUp();
  const twin = await world.person(ann.words);
  await twin.settled(roomId);
  twin.setOffline(true);
  const copy = await copyServer(world.server);
  for (const device of [ann, twin]) {
    device.setOffline(false);
    await device.say(roomId, "to be wiped");
    await device.in(roomId).wipe();
    await device.in(roomId).revokeInvite();
    device.setOffline(true);
    await restoreServer(world.server, copy);
  }

  for (const device of [ann, twin]) {
    device.setOffline(false);
    await device.settled(roomId);
  }
  await twin.say(roomId, "one room again");
  await poll(() => ann.texts(roomId)).toEqual(["one room again"]);
});

describe("an heir whom the creator's stale device had removed", () => {
  let roomId, ann, bo, cy;
  beforeEach(async () => {
    ({
      roomId,
      people: [ann, bo, cy],
    } = await world.group("Ann", "Bo", "Cy"));
    const boId = (await bo.state(roomId)).me.id;
    await ann.backedUp();
    const twin = await world.person(ann.words);
    await twin.settled(roomId);
    for (const device of [twin, cy]) device.setOffline(true);
    const copy = await copyServer(world.server);
    await ann.settled(roomId);
    await ann.in(roomId).handOver(boId);
    await poll(() => bo.info(roomId).isAdmin).toBe(true);
    for (const device of [ann, bo]) device.setOffline(true);
    await restoreServer(world.server, copy);
    for (const device of [twin, cy]) device.setOffline(false);
    await twin.settled(roomId);
    await twin.in(roomId).removeMember(boId);
    await cy.say(roomId, "not for Bo");
    bo.setOffline(false);
    await poll(() => bo.room(roomId).link).toBe("live");
    await bo.say(roomId, "back");
    await poll(() => cy.texts(roomId)).toEqual(["not for Bo", "back"]);
  });

  test("has no placeholder for what was not for them", async () => {
    expect(await bo.texts(roomId)).toEqual(["back"]);
  });

  test("does not keep a member who skips epochs from following the room", async () => {
    cy.setOffline(true);
    await bo.in(roomId).makeInvite();
    await bo.in(roomId).wipe();
    await bo.say(roomId, "after");
    cy.setOffline(false);
    await poll(() => cy.texts(roomId)).toEqual(["after"]);
  });
});

describe("someone whose join was lost, and who was removed since", () => {
  let roomId, ann, bo, dee, invite;
  beforeEach(async () => {
    ({
      roomId,
      people: [ann, bo],
    } = await world.group("Ann", "Bo"));
    invite = ann.invite(roomId);
  });

  function connect(device) {
    device.setOffline(false);
    return device.settled(roomId);
  }

  async function staleTwinOf(device) {
    await device.backedUp();
    const twin = await world.person(device.words);
    await twin.settled(roomId);
    twin.setOffline(true);
    return twin;
  }

  async function loseJoin(andThen) {
    const copy = await copyServer(world.server);
    for (const device of [ann, bo]) await connect(device);
    dee = await world.person();
    await dee.join(invite, "Dee");
    for (const device of [ann, bo])
      await poll(() => names(device, roomId)).toContain("Dee");
    await andThen?.();
    for (const device of [ann, bo, dee]) device.setOffline(true);
    await restoreServer(world.server, copy);
  }

  /** Its next epoch adds whoever it thinks that the log has lost. */
  async function expectNoReturnBy(admin) {
    await connect(admin);
    await admin.in(roomId).makeInvite();
    expect(names(admin, roomId)).toEqual(["Ann", "Bo"]);
  }

  test.each([
    ["the join", undefined],
    ["an epoch that lists them", () => ann.in(roomId).revokeInvite()],
  ])(
    "stays out, though they had joined anew and the admin's other device has %s",
    async (_, andThen) => {
      const twin = await staleTwinOf(ann);
      await loseJoin(andThen);
      await connect(twin);
      const again = await world.person(dee.words);
      await again.join(invite, "Dee");
      await poll(() => names(twin, roomId)).toContain("Dee");
      await twin.in(roomId).removeMember(await idOf(again, roomId));
      await expectNoReturnBy(ann);
    },
  );

  test("stays out, though the new admin was out of the room at the time", async () => {
    await loseJoin();
    await connect(ann);
    const boId = await idOf(bo, roomId);
    await ann.in(roomId).removeMember(await idOf(dee, roomId));
    await ann.in(roomId).removeMember(boId);
    await ann.in(roomId).makeInvite();
    bo.setOffline(false);
    await poll(() => bo.messenger.membership.isMember(roomId)).toBe(false);
    await bo.join(ann.invite(roomId), "Bo");
    await poll(() => names(ann, roomId)).toContain("Bo");
    await ann.in(roomId).handOver(boId);
    await poll(() => bo.info(roomId).isAdmin).toBe(true);
    await expectNoReturnBy(bo);
  });
});
