// Of two words on one setting or one reaction, every device takes the same.
import { readRecord } from "@alcove/protocol";
import {
  copyServer,
  epochByHand,
  flood,
  poll,
  restoreServer,
  sealByHand,
  sendByHand,
  World,
} from "@alcove/testkit";
import { change, idOf, names, sees } from "./test/roomSteps";

let world, roomId, ann, bo, cy, kept;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo, cy],
  } = await world.group("Ann", "Bo", "Cy"));
  kept = await ann.say(roomId, "kept");
  for (const device of [bo, cy]) await sees(device, roomId, ["kept"]);
});
afterEach(() => world.dispose());

const retention = (device) => device.info(roomId).retention;
const chips = async (device) =>
  (await device.messages(roomId))[0].chips.map(({ emoji }) => emoji);
const cursorOf = async (device) =>
  (await device.state(roomId)).summary.value.cursor;
const giveBack = (device, { bytes: record }, was) =>
  device
    .room(roomId)
    .session.socket.ask({ type: "restore", roomId, was, record });

async function connect(...devices) {
  for (const device of devices) {
    device.setOffline(false);
    await device.settled(roomId);
  }
}

async function newcomer() {
  const device = await world.person();
  await device.join(ann.invite(roomId), "Dee");
  return device;
}

describe("an epoch's details replace a setting", () => {
  beforeEach(async () => {
    await change(ann, roomId, "retention", "1y");
    for (const device of [bo, cy])
      await poll(() => retention(device)).toBe("1y");
  });

  test("for a member who was away for its change and a wipe", async () => {
    cy.setOffline(true);
    await change(ann, roomId, "retention", "1d");
    await ann.in(roomId).wipe();
    await connect(cy);
    expect(retention(cy)).toBe("1d");
  });

  test("for a member who was out while it changed", async () => {
    await ann.in(roomId).removeMember(await idOf(cy, roomId));
    await poll(() => cy.listing(roomId).refusal).toBe("not-member");
    await change(ann, roomId, "retention", "1d");
    await ann.in(roomId).makeInvite();
    await cy.join(ann.invite(roomId), "Cy");
    await poll(() => retention(cy)).toBe("1d");
  });

  test("when the admin writes another value into them, which a newcomer would take", async () => {
    const { settings } = (await ann.state(roomId)).ledger.value;
    const details = { ...settings, retention: "off", nicknames: {} };
    const { bytes } = await epochByHand(ann, roomId, { details });
    await sendByHand(ann, roomId, bytes);
    await poll(() => retention(bo)).toBe("off");
  });
});

test("a setting given back under a key that a newcomer lacks does not split the room", async () => {
  const epoch = (await cy.state(roomId)).ledger.currentKey;
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  const dee = await newcomer();
  await change(ann, roomId, "retention", "1d");
  for (const device of [cy, dee])
    await poll(() => retention(device)).toBe("1d");
  const body = { type: "retention", value: "off" };
  const record = await sealByHand(cy, roomId, body, { epoch });
  await giveBack(cy, record, (await cursorOf(cy)) + 1);
  await poll(() => [ann, bo, dee].map(retention)).toEqual([
    "off",
    "off",
    "off",
  ]);
});

test("an epoch that settles a late setting is signed again if it missed a record", async () => {
  const epoch = (await cy.state(roomId)).ledger.currentKey;
  await ann.in(roomId).revokeInvite();
  const numberOf = async () =>
    (await ann.state(roomId)).ledger.currentKey.number;
  const before = await numberOf();
  await poll(() => cursorOf(cy)).toBe(await cursorOf(ann));
  // Until it lands, the server holds up whatever else governs the room.
  const verdicts = ["unaccounted"];
  ann.wire.outgoing = ({ type }) =>
    (type === "send" && verdicts.pop()) || "pass";
  const body = { type: "retention", value: "1d" };
  const record = await sealByHand(cy, roomId, body, { epoch });
  await giveBack(cy, record, (await cursorOf(cy)) + 1);
  await poll(numberOf).toBe(before + 1);
  expect(verdicts).toEqual([]);
});

test("a setting that claims to have seen nothing counts alike for a newcomer and the others", async () => {
  await change(ann, roomId, "retention", "1d");
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  const dee = await newcomer();
  await poll(() => names(cy, roomId)).toContain("Dee");
  const body = { type: "retention", value: "off" };
  const { bytes } = await sealByHand(cy, roomId, body, { after: 0 });
  await sendByHand(cy, roomId, bytes);
  await poll(() => [ann, dee].map(retention)).toEqual(["off", "off"]);
});

test("a host that shifts an epoch's place cannot play an old setting again", async () => {
  const records = [];
  bo.wire.incoming = (event) => {
    if (event.type !== "message") return [event];
    records.push(event.record);
    return [{ ...event, seq: event.seq + 1000 }];
  };
  await ann.in(roomId).revokeInvite();
  for (const value of ["1y", "1d"])
    await change(ann, roomId, "retention", value);
  await ann.in(roomId).makeInvite();
  await poll(() => records).toHaveLength(4);
  const { session, summary } = bo.room(roomId);
  await session.drain();
  const seq = summary.value.cursor + 1;
  bo.wire.inject({
    type: "message",
    roomId,
    seq,
    was: seq,
    record: records[1],
  });
  await session.drain();
  expect([summary.value.cursor, retention(bo)]).toEqual([seq, "1d"]);
});

test("a repeat that is acked with the first copy's place counts as that copy", async () => {
  await bo.backedUp();
  const twin = await world.person(bo.words);
  await twin.settled(roomId);
  const isContent = ({ type, record }) =>
    type === "send" && readRecord(record).fields.class === "content";
  const copies = () => bo.wire.sent.filter(isContent);
  bo.wire.outgoing = (event) => (isContent(event) ? "drop" : "pass");
  await bo.in(roomId).react(kept, "👍", true);
  await poll(copies).toHaveLength(1);
  bo.setOffline(true);
  for (const isOn of [true, false]) {
    await twin.in(roomId).react(kept, "👍", isOn);
    await twin.settled(roomId);
  }
  bo.setOffline(false);
  await poll(copies).toHaveLength(2);
  // The first copy was only slow, and lands just ahead of the repeat.
  const [first, repeat] = copies();
  const { socket } = twin.room(roomId).session;
  await socket.ask({ type: "send", record: first.record });
  const ack = await socket.ask({ type: "send", record: repeat.record });
  await poll(() => cursorOf(bo)).toBe(ack.seq);
  bo.wire.outgoing = () => "pass";
  bo.wire.inject({ ...ack, ref: repeat.ref });
  await bo.say(roomId, "last");
  await sees(ann, roomId, ["kept", "last"]);
  expect([await chips(ann), await chips(bo)]).toEqual([[], []]);
});

test("two reactions of one rank end alike, whichever a device meets first", async () => {
  const after = await cursorOf(cy);
  async function give(on) {
    const body = { type: "reaction", target: kept, emoji: "👍", on };
    const record = await sealByHand(cy, roomId, body, { after });
    await giveBack(cy, record, after + 5);
  }
  await give(true);
  // A newcomer gets the newest page first.
  await flood(bo, roomId, 30);
  await give(false);
  await bo.say(roomId, "last");
  await poll(() => ann.texts(roomId)).toContain("last");
  expect([await chips(ann), await chips(await newcomer())]).toEqual([[], []]);
});

test("a reaction that is sent anew after a restore counts for those who had it before", async () => {
  await bo.backedUp();
  const twin = await world.person(bo.words);
  const devices = [ann, bo, twin, cy];
  await twin.settled(roomId);
  cy.setOffline(true);
  const copy = await copyServer(world.server);
  await connect(ann, bo, twin);
  bo.wire.incoming = () => [];
  await bo.in(roomId).react(kept, "👍", true);
  for (const device of [twin, ann])
    await poll(() => chips(device)).toEqual(["👍"]);
  bo.setOffline(true);
  await twin.in(roomId).react(kept, "👍", false);
  await twin.settled(roomId);
  await poll(() => chips(ann)).toEqual([]);
  for (const device of devices) device.setOffline(true);
  await restoreServer(world.server, copy);
  await connect(ann);
  await ann.say(roomId, "back");
  bo.wire.incoming = (event) => [event];
  await connect(bo, twin, cy);
  for (const device of devices) await poll(() => chips(device)).toEqual(["👍"]);
});
