import { readRecord, withAnnex } from "@alcove/protocol";
import {
  copyServer,
  nodePrimitives as crypto,
  poll,
  restoreServer,
  sendByHand,
  World,
} from "@alcove/testkit";

let world, roomId, ann, bo, cy;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo, cy],
  } = await world.group("Ann", "Bo", "Cy"));
});
afterEach(() => world.dispose());

const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);

async function connect(...devices) {
  for (const device of devices) {
    device.setOffline(false);
    await device.settled(roomId);
  }
}

test("a member cannot pass a lost epoch off as new, with wraps that open nothing", async () => {
  for (const device of [bo, cy]) device.setOffline(true);
  const copy = await copyServer(world.server);
  await connect(ann);
  await ann.in(roomId).revokeInvite();
  const epoch = readRecord(
    ann.wire.sent.findLast(({ type }) => type === "send").record,
  );
  ann.setOffline(true);
  await restoreServer(world.server, copy);

  await connect(bo, cy);
  const wraps = crypto.random(epoch.annex.wraps.length);
  const { bytes } = withAnnex(epoch, { ...epoch.annex, wraps });
  const answer = await sendByHand(bo, roomId, bytes).catch(({ code }) => code);
  await connect(ann);
  await ann.say(roomId, "can you read this?");
  await sees(cy, ["can you read this?"]);
  expect(answer).toBe("not-yours");
});
