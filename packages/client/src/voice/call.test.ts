// Real rooms and a real server. Node has no WebRTC, so the connections are stand-ins.
import { poll, startTrio, until } from "@alcove/testkit";

let world, roomId, ann, bo, cy;
beforeEach(async () => ({ world, roomId, ann, bo, cy } = await startTrio()));
afterEach(() => world.dispose());

const callOf = (device) => device.messenger.voice.store.getState();
const sees = (device, names) =>
  poll(() => callOf(device).participants.map(({ name }) => name)).toEqual(
    names,
  );
const idOf = (device) => device.info(roomId).members.find((it) => it.isMe).id;

/** Returns the connections that the device makes. */
async function join(
  device,
  connectionState = "connected",
  isListenOnly = true,
) {
  const made = [];
  device.ports.audio.createConnection = () => {
    made.push({
      connectionState,
      addTransceiver() {},
      setConfiguration: jest.fn(),
      createOffer: async () => ({ sdp: "offer" }),
      createAnswer: async () => ({ sdp: "answer" }),
      setLocalDescription: async () => {},
      setRemoteDescription: async () => {},
      getStats: async () => new Map(),
      close: jest.fn(),
    });
    return made.at(-1);
  };
  await device.messenger.voice.join(roomId, { isListenOnly });
  return made;
}

/** Has the server say who is in voice, and waits until the device has heard. */
async function list(device, callers) {
  device.wire.inject({ type: "presence", roomId, callers });
  await device.room(roomId).store.read(() => undefined);
}
const listed = (device) => device.room(roomId).session.callers;

test("there is one connection to each other caller, for as long as they stay", async () => {
  const made = await join(ann);
  await join(bo);
  await join(cy);
  await sees(ann, ["Ann", "Bo", "Cy"]);
  bo.messenger.voice.leave();
  await sees(ann, ["Ann", "Cy"]);
  expect(made.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test("the server's list brings in no stranger, and nobody who said goodbye", async () => {
  const made = await join(ann);
  await join(bo);
  await sees(ann, ["Ann", "Bo"]);
  await until(() => callOf(bo).participants.length === 2);
  const before = listed(ann);
  bo.messenger.voice.leave();
  await sees(ann, ["Ann"]);
  const stranger = { memberId: "a".repeat(32), callId: "b".repeat(32) };
  await list(ann, [...before, stranger]);
  expect(made).toHaveLength(1);
});

test.each([
  ["connected", ["Ann", "Bo"]],
  ["connecting", ["Ann"]],
])(
  "a caller who drops off the list while %s leaves %j",
  async (state, names) => {
    await join(ann, state);
    await join(bo);
    await sees(ann, ["Ann", "Bo"]);
    await list(
      ann,
      listed(ann).filter(({ memberId }) => memberId === idOf(ann)),
    );
    expect(callOf(ann).participants.map(({ name }) => name)).toEqual(names);
  },
);

test("a caller who moves to another device gets a new connection, and the old device is told", async () => {
  await bo.backedUp();
  const twin = await world.person(bo.words);
  await twin.settled(roomId);
  const made = await join(ann);
  await join(bo);
  await sees(ann, ["Ann", "Bo"]);
  await join(twin);
  await poll(() => callOf(bo).ended).toEqual({ roomId, cause: "elsewhere" });
  await poll(() => made.map(({ close }) => close.mock.calls.length)).toEqual([
    1, 0,
  ]);
});

test("a removed member is cut off at once, even with audio flowing", async () => {
  const [toBo] = await join(bo).then(() => join(ann));
  await sees(ann, ["Ann", "Bo"]);
  bo.wire.outgoing = () => "drop";
  await ann.in(roomId).removeMember(idOf(bo));
  expect(toBo.close).toHaveBeenCalled();
  await poll(() => callOf(bo).ended).toEqual({ roomId, cause: "not-member" });
});

test("media outlives the link, and the seat is taken again on the next one", async () => {
  const made = await join(ann);
  await join(bo);
  await sees(ann, ["Ann", "Bo"]);
  ann.wire.cut();
  await poll(() =>
    ann.wire.sent.flatMap((it) => (it.type === "voice" ? it.isResuming : [])),
  ).toEqual([false, true]);
  await poll(() => listed(ann)).toHaveLength(2);
  expect(made.map(({ close }) => close.mock.calls.length)).toEqual([0]);
});

test.each([
  ["my own", (value) => ann.messenger.setPreference("ice", value)],
  [
    "the room's",
    (value) => bo.in(roomId).changeSetting({ type: "ice", value }),
  ],
])("a change of %s ICE servers reaches a running call", async (_, change) => {
  const made = await join(ann);
  await join(bo);
  await sees(ann, ["Ann", "Bo"]);
  await change([{ urls: ["stun:127.0.0.1:9"] }]);
  await poll(
    () => made[0].setConfiguration.mock.lastCall[0].iceServers[0].urls,
  ).toEqual(["stun:127.0.0.1:9"]);
});

const speakers = (device) =>
  callOf(device).participants.flatMap((it) => (it.isSpeaking ? it.name : []));

/** Statistics with running totals and no `audioLevel`, as Safari on iOS gives them. */
function sounding(connection, type) {
  const sound = { level: 0 };
  const entry = { id: "a", type, totalAudioEnergy: 9, totalSamplesDuration: 9 };
  connection.getStats = jest.fn(async () => {
    entry.totalAudioEnergy += sound.level ** 2 / 4;
    entry.totalSamplesDuration += 1 / 4;
    return new Map([[entry.id, entry]]);
  });
  return sound;
}

const microphone = { getAudioTracks: () => [] };

test.each([
  ["inbound-rtp", "Bo"],
  ["media-source", "Ann"],
])("the energy of %s rings %s, for as long as it grows", async (type, name) => {
  ann.ports.audio.openMicrophone = async () => microphone;
  bo.ports.audio.openMicrophone = async () => microphone;
  const made = await join(ann, "connected", false);
  await join(bo, "connected", false);
  await sees(ann, ["Ann", "Bo"]);
  const sound = sounding(made[0], type);
  sound.level = 0.01;
  await until(() => made[0].getStats.mock.calls.length === 2);
  expect(speakers(ann)).toEqual([]);
  sound.level = 0.05;
  await poll(() => speakers(ann)).toEqual([name]);
  sound.level = 0;
  await poll(() => speakers(ann)).toEqual([]);
});

test("a meter on the microphone rings me with nobody else there, and stops with the call", async () => {
  const meter = { level: () => 0.05, stop: jest.fn() };
  ann.ports.audio.openMicrophone = async () => microphone;
  ann.ports.audio.meter = () => meter;
  await join(ann, "connected", false);
  await poll(() => speakers(ann)).toEqual(["Ann"]);
  meter.level = () => 0.01;
  await poll(() => speakers(ann)).toEqual([]);
  ann.messenger.voice.leave();
  expect(meter.stop).toHaveBeenCalledTimes(1);
});

test("leaving the room ends its call", async () => {
  await join(bo);
  await sees(bo, ["Bo"]);
  await bo.messenger.membership.leave(roomId);
  expect(callOf(bo).roomId).toBeNull();
});
