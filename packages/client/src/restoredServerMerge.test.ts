import { copyServer, poll, restoreServer, World } from "@alcove/testkit";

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
