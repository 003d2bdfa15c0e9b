import { poll, startTrio, until } from "@alcove/testkit";

let world, roomId, ann, bo, said, shows;
beforeEach(
  async () => ({ world, roomId, ann, bo, said, shows } = await startTrio()),
);
afterEach(() => world.dispose());

const viewOf = (device) => device.in(roomId).store.getState();
const allowed = (device) =>
  Object.entries(viewOf(device).can).flatMap(([name, can]) =>
    can ? name : [],
  );
function refuseNext(device) {
  device.wire.outgoing = ({ type }) => {
    if (type !== "send") return "pass";
    device.wire.outgoing = () => "pass";
    return "room-storage-full";
  };
}

test("what one can do follows one's place in the room, and its server", async () => {
  const member = ["send", "call", "changeSettings"];
  const admin = [...member, "rename", "invite", "manageMembers", "wipe"];
  expect(allowed(ann)).toEqual(admin);
  expect(allowed(bo)).toEqual([...member, "leave"]);
  await ann.in(roomId).removeMember(viewOf(ann).info.members[1].id);
  await poll(() => allowed(bo)).toEqual(["leave"]);
  ann.setOffline(true);
  await poll(() => allowed(ann)).toEqual([...admin, "leave"]);
  expect(ann.listing(roomId).isOffline).toBe(true);
});

test("a setting is shown as pending, and can be cancelled until it leaves", async () => {
  bo.setOffline(true);
  await bo.in(roomId).changeSetting({ type: "nickname", value: "Bodil" });
  const { info, pending } = viewOf(bo);
  expect(info.myNickname).toBe("Bodil");
  expect(pending).toMatchObject([{ type: "nickname", state: "queued" }]);
  await bo.in(roomId).discard(pending[0].id);
  expect(viewOf(bo)).toMatchObject({ info: { myNickname: "Bo" }, pending: [] });

  bo.wire.outgoing = ({ type }) => (type === "send" ? "drop" : "pass");
  bo.setOffline(false);
  await bo.in(roomId).changeSetting({ type: "nickname", value: "Bosse" });
  await until(() => bo.wire.sent.at(-1).type === "send");
  const [{ id }] = viewOf(bo).pending;
  await expect(bo.in(roomId).discard(id)).rejects.toThrow("too-late");
});

test("a refused setting is shown with its cause, and goes on Retry", async () => {
  refuseNext(bo);
  await bo.in(roomId).changeSetting({ type: "retention", value: "7d" });
  await poll(() => viewOf(bo)).toMatchObject({
    info: { retention: "off" },
    pending: [{ state: "failed", failure: "room-storage-full" }],
  });
  await bo.in(roomId).retry(viewOf(bo).pending[0].id);
  await poll(() => ann.info(roomId).retention).toBe("7d");
});

test("a refused reaction is shown under its message, and goes on Retry", async () => {
  const ref = await said("hi");
  refuseNext(bo);
  await bo.in(roomId).react(ref, "👍");
  await shows(bo, [
    {
      chips: [],
      tick: null,
      failure: "room-storage-full",
      unsentPart: "reaction",
    },
  ]);
  await bo.in(roomId).retry(ref.id);
  await shows(ann, [{ chips: [{ emoji: "👍" }] }]);
});

test("a delete made offline can be undone", async () => {
  const ref = await said("on reflection");
  ann.setOffline(true);
  await ann.in(roomId).deleteMessage(ref);
  await shows(ann, [{ type: "deleted", tick: "queued", unsentPart: "delete" }]);
  await ann.in(roomId).discard(ref.id);
  ann.setOffline(false);
  await said("still there");
  await shows(bo, [{ text: "on reflection" }, { text: "still there" }]);
});

test("a message that the server refuses for a wipe just before it goes by itself", async () => {
  const held = [];
  bo.wire.incoming = (event) =>
    event.type === "wipe" ? (held.push(event), []) : [...held.splice(0), event];
  await ann.in(roomId).wipe();
  await until(() => held.length > 0);
  await said("just after", bo);
  await shows(ann, [{ text: "just after" }]);
});
