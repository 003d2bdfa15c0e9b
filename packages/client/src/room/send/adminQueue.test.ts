import { poll, until, World } from "@alcove/testkit";
import { change } from "../../test/roomSteps";

let world, roomId, ann, bo, room;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo"));
  await ann.say(roomId, "before");
  room = ann.in(roomId);
});
afterEach(() => world.dispose());

const pending = () => ann.in(roomId).store.getState().pending;
const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);

/** The wipe stays in the network, from where the returned function delivers it. */
async function strandWipe(signal) {
  const stranded = Promise.withResolvers();
  ann.wire.request = (request, pass) => {
    if (request.method !== "DELETE") return pass(request);
    ann.setOffline(true);
    stranded.resolve(() => pass({ ...request, signal: undefined }));
    return Promise.reject(new Error("timeout"));
  };
  const outcome = room.wipe(signal).catch((error) => error.code);
  return { deliver: await stranded.promise, outcome };
}

test("on a link that stays silent, a request fails by itself, and nothing was signed", async () => {
  Object.assign(ann.ports.pace, { adminTimeoutMs: 100 });
  const heard = ann.wire.sent.length;
  ann.wire.outgoing = () => "drop";
  await expect(room.wipe()).rejects.toThrow("unreachable");
  expect(ann.wire.sent.slice(heard).map(({ type }) => type)).not.toContain(
    "send",
  );
  expect(pending()).toEqual([]);
});

test("a wipe that left unanswered is made void, and asked about again", async () => {
  const cancel = new AbortController();
  const { deliver, outcome } = await strandWipe(cancel.signal);
  cancel.abort();
  expect(await outcome).toBe("unconfirmed");
  await poll(pending).toMatchObject([{ type: "wipe", state: "unconfirmed" }]);
  await bo.say(roomId, "meanwhile");
  await ann.restart();
  ann.setOffline(false);
  await poll(pending).toMatchObject([{ state: "missed", canRetry: true }]);

  expect((await deliver()).status).not.toBe(200);
  await ann.say(roomId, "after");
  await sees(bo, ["before", "meanwhile", "after"]);
  await ann.in(roomId).discard(pending()[0].id);
  expect(pending()).toEqual([]);
});

test("a wipe whose answer was lost is done, once the log shows it", async () => {
  const { deliver, outcome } = await strandWipe();
  expect((await deliver()).status).toBe(200);
  await bo.say(roomId, "after");
  ann.setOffline(false);
  expect(await outcome).toBeUndefined();
  await sees(ann, ["after"]);
  await poll(pending).toEqual([]);
});

test("a proxy that blocks the wipe gives a failure, and the room goes on", async () => {
  ann.wire.request = async (request, pass) =>
    request.method === "DELETE"
      ? { status: 405, body: new Uint8Array() }
      : pass(request);
  await expect(room.wipe()).rejects.toThrow("server-failed");
  await ann.say(roomId, "after");
  await sees(bo, ["before", "after"]);
  expect(pending()).toEqual([]);
});

test("a hand-over fails if the heir leaves first", async () => {
  const heir = ann.info(roomId).members[1].id;
  ann.wire.outgoing = ({ type }) => (type === "ping" ? "drop" : "pass");
  const heard = ann.wire.sent.length;
  const handing = room.handOver(heir).catch((error) => error.code);
  await until(() => ann.wire.sent.length > heard);
  await bo.messenger.membership.leave(roomId);
  await poll(() => ann.info(roomId).members).toHaveLength(1);
  for (const { type, ref } of ann.wire.sent.slice(heard))
    if (type === "ping")
      ann.wire.inject({ type: "pong", ref, time: Date.now() });
  expect(await handing).toBe("member-gone");
  expect(ann.info(roomId).isAdmin).toBe(true);
});

test("the same request is asked about once, however often it was missed", async () => {
  for (let tries = 0; tries < 2; tries++) {
    const cancel = new AbortController();
    const { outcome } = await strandWipe(cancel.signal);
    cancel.abort();
    await outcome;
    ann.setOffline(false);
    await ann.say(roomId, `back ${tries}`);
  }
  await poll(pending).toMatchObject([{ type: "wipe", state: "missed" }]);
});

test("a room that can no longer find out stops saying that it will", async () => {
  const [me, heir] = ann.info(roomId).members;
  ann.wire.incoming = (event) => (event.type === "pong" ? [event] : []);
  const cancel = new AbortController();
  const outcome = room
    .handOver(heir.id, cancel.signal)
    .catch((error) => error.code);
  await until(() => bo.info(roomId).isAdmin);
  cancel.abort();
  expect(await outcome).toBe("unconfirmed");
  ann.setOffline(true);
  await bo.in(roomId).removeMember(me.id);
  ann.wire.incoming = (event) => [event];
  ann.setOffline(false);
  await poll(() => ann.listing(roomId).refusal).toBe("not-member");
  expect(pending()).toEqual([]);
});

test("a refusal that overtakes the news makes the admin skip none of it", async () => {
  const late = [];
  ann.wire.incoming = (event) => {
    if (event.type !== "message") return [event];
    late.push(event);
    return [];
  };
  await change(bo, roomId, "nickname", "Bob");
  await bo.say(roomId, "one");
  await bo.say(roomId, "two");
  const sends = () => ann.wire.sent.filter(({ type }) => type === "send");
  const { length } = sends();
  const revoked = room.revokeInvite();
  await until(() => sends().length >= length + 2);
  ann.wire.incoming = (event) => [event];
  ann.wire.inject(...late.splice(0));
  await revoked;
  await sees(ann, ["before", "one", "two"]);
  expect(ann.info(roomId).members.map(({ name }) => name)).toContain("Bob");
});
