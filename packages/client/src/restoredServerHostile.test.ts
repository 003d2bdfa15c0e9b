import {
  inRosterOrder,
  isRefusal,
  packRoster,
  readRecord,
  withAnnex,
} from "@alcove/protocol";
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

const lastSent = (device) =>
  device.wire.sent.findLast(
    ({ type, record }) =>
      type === "send" && readRecord(record).fields.class !== "receipt",
  ).record;

test("a member cannot pass a lost epoch off as new, with wraps that open nothing", async () => {
  for (const device of [bo, cy]) device.setOffline(true);
  const copy = await copyServer(world.server);
  await connect(ann);
  await ann.in(roomId).revokeInvite();
  const epoch = readRecord(lastSent(ann));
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

describe("a lost delete that a member brings back ahead of the others", () => {
  let dee, regret;
  beforeEach(async () => {
    await ann.in(roomId).revokeInvite();
    await ann.in(roomId).makeInvite();
    dee = await world.person();
    await dee.join(ann.invite(roomId), "Dee");
    regret = await ann.say(roomId, "regret");
    await sees(dee, ["regret"]);
  });

  /** Only Ann hears of her delete, which Bo then offers at the place that `claim` picks. */
  async function loseDelete(before, claim) {
    for (const device of [bo, cy, dee]) device.setOffline(true);
    const copy = await copyServer(world.server);
    await connect(ann);
    await before();
    await ann.in(roomId).deleteMessage(regret);
    await ann.settled(roomId);
    const { me, summary } = await ann.state(roomId);
    const offer = {
      ...{ type: "restore", roomId, senderKey: me.signingKey },
      ...{ record: lastSent(ann), was: claim(summary.value.cursor) },
    };
    ann.setOffline(true);
    await restoreServer(world.server, copy);
    await connect(bo, dee);
    await bo.room(roomId).session.socket.ask(offer).catch(isRefusal);
    await connect(ann);
  }

  test("erases the message for a member who lacks the delete's key", async () => {
    await loseDelete(
      () => ann.in(roomId).revokeInvite(),
      (place) => place,
    );
    await sees(dee, ["<deleted>"]);
  });

  test("cannot be hidden below where a member's history begins", async () => {
    await loseDelete(
      () => {},
      () => 1,
    );
    await sees(dee, ["<deleted>"]);
  });
});

test("a delete erases a message that a false place for its epoch has put before the reader's start", async () => {
  await ann.in(roomId).revokeInvite();
  for (const device of [bo, cy]) device.setOffline(true);
  const copy = await copyServer(world.server);
  await connect(ann);
  await ann.in(roomId).makeInvite();
  const epoch = readRecord(lastSent(ann));
  const { members } = (await ann.state(roomId)).ledger.value.governance;
  const roster = packRoster(inRosterOrder(Object.values(members)));
  const dee = await world.person();
  await dee.join(ann.invite(roomId), "Dee");
  const regret = await ann.say(roomId, "regret");
  await sees(dee, ["regret"]);
  dee.setOffline(true);
  await ann.in(roomId).deleteMessage(regret);
  await ann.settled(roomId);
  ann.setOffline(true);
  await restoreServer(world.server, copy);

  await connect(bo);
  await bo.room(roomId).session.socket.ask({
    ...{ type: "restore", roomId, was: regret.seq },
    record: withAnnex(epoch, { ...epoch.annex, roster }).bytes,
  });
  await connect(ann, dee);
  await sees(dee, ["<deleted>"]);
});

test("an epoch that came back with false wraps does not hold up a second restore", async () => {
  await ann.backedUp();
  const twin = await world.person(ann.words);
  await twin.settled(roomId);
  for (const device of [bo, cy, twin]) device.setOffline(true);
  const copy = await copyServer(world.server);
  await connect(ann);
  await ann.in(roomId).revokeInvite();
  const epoch = readRecord(lastSent(ann));
  const { ledger, summary } = await ann.state(roomId);
  const members = Object.values(ledger.value.governance.members);
  const record = withAnnex(epoch, {
    roster: packRoster(inRosterOrder(members)),
    wraps: crypto.random(epoch.annex.wraps.length),
  }).bytes;
  const was = summary.value.controlCursor;
  await ann.account.close();
  await restoreServer(world.server, copy);
  await connect(bo);
  await bo
    .room(roomId)
    .session.socket.ask({ type: "restore", roomId, was, record });
  await connect(twin);
  await twin.say(roomId, "under the next key");
  for (const device of [bo, twin]) device.setOffline(true);
  await restoreServer(world.server, copy);

  await connect(twin, cy);
  await sees(cy, ["under the next key"]);
});
