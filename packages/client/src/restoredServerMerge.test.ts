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
