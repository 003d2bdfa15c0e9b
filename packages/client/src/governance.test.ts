import { openEnvelope, readRecord } from "@alcove/protocol";
import {
  copyServer,
  epochByHand,
  keysWithHostsHelp,
  nodePrimitives as crypto,
  restoreServer,
  sealByHand,
  sendByHand,
  poll,
  until,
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

const DAY = 86_400_000;
const stateOf = (device) => device.state(roomId);
const epochOf = async (device) =>
  (await stateOf(device)).ledger.value.governance.number;
const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);
const stored = (kind) =>
  world.server
    .rows("SELECT bytes FROM records WHERE kind = ? ORDER BY seq", kind)
    .map((row) => readRecord(row.bytes).fields);
const lines = async (device) =>
  (await device.rows(roomId))
    .flatMap((row) => (row.kind === "fold" ? row.lines : row))
    .flatMap((row) => (row.kind === "line" ? row.event.type : []));

/** With every key and secret that they held, and the server's help. */
async function expectLockedOut({ me, ledger }) {
  const [epoch, envelope] = [stored("epoch").at(-1), stored("content").at(-1)];
  expect(envelope.epoch).toBe(epoch.number);
  const keys = await keysWithHostsHelp(world.server, me, ledger.value.secrets);
  expect(keys.map(Boolean)).toEqual([true, false]);
  const { hash } = (await stateOf(ann)).ledger.value.governance;
  for (const { key } of ledger.value.epochs)
    expect(
      openEnvelope(crypto, envelope, { number: epoch.number, hash, key }),
    ).toBeNull();
}

test("a leave rotates the key once the admin is back, and ends the invite", async () => {
  const invite = ann.invite(roomId);
  const leaver = await stateOf(cy);
  ann.setOffline(true);
  await cy.messenger.membership.leave(roomId);
  expect(cy.view.rooms).toEqual([]);
  await until(() => bo.info(roomId).isKeyChangePending);
  ann.setOffline(false);
  await until(() => !bo.info(roomId).isKeyChangePending);
  await bo.say(roomId, "just us");
  await expectLockedOut(leaver);
  await expect(cy.join(invite, "Cy")).rejects.toThrow("invite-ended");
  expect(await lines(ann)).toEqual([
    "joined",
    "joined",
    "left",
    "invites-ended",
  ]);
});

test("a leave made offline erases the room at once, and is delivered after a restart", async () => {
  const { history } = cy.room(roomId).summary.value;
  cy.setOffline(true);
  await cy.messenger.membership.leave(roomId);
  expect(cy.storage.all().map((cell) => cell.shelf)).not.toContain(history.id);
  await cy.restart();
  cy.setOffline(false);
  await until(() => ann.info(roomId).members.length === 2);
  expect(cy.view.rooms).toEqual([]);
});

test("a removed member keeps what they had, and reads nothing new", async () => {
  await ann.say(roomId, "before");
  const removed = await stateOf(cy);
  await ann.in(roomId).removeMember(removed.me.id);
  await ann.say(roomId, "after");
  await until(() => cy.listing(roomId).refusal === "not-member");
  await sees(cy, ["before"]);
  await sees(bo, ["before", "after"]);
  removed.ledger.value.epochs.pop();
  await expectLockedOut(removed);
});

test("a leave from a read-only room counts if the admin has taken that member back meanwhile", async () => {
  const roster = () =>
    ann.state(roomId).then(({ ledger }) => ledger.value.governance.members);
  const everyone = Object.values(await roster());
  const { id } = (await cy.state(roomId)).me;
  await ann.in(roomId).removeMember(id);
  await until(() => cy.listing(roomId).refusal === "not-member");
  const { bytes } = await epochByHand(ann, roomId, { roster: everyone });
  await sendByHand(ann, roomId, bytes);
  await poll(async () => id in (await roster())).toBe(true);
  await cy.messenger.membership.leave(roomId);
  await poll(async () => id in (await roster())).toBe(false);
});

test("a leave from a read-only room spares a later stay, also with the backup out of reach", async () => {
  await cy.backedUp();
  const twin = await world.person(cy.words);
  await twin.settled(roomId);
  const { id } = (await cy.state(roomId)).me;
  await ann.in(roomId).removeMember(id);
  for (const device of [cy, twin])
    await until(() => device.listing(roomId).refusal === "not-member");
  cy.setOffline(true);
  await cy.messenger.membership.leave(roomId);
  await ann.in(roomId).makeInvite();
  await twin.join(ann.invite(roomId), "Cy");
  cy.wire.request = () => Promise.reject(new Error("Down."));
  cy.setOffline(false);
  await poll(() => cy.view.pendingLeaves).toEqual([]);
  await ann.say(roomId, "still in?");
  expect(ann.info(roomId).members.map((it) => it.id)).toContain(id);
});

test("an invite opens what was sent since it was made, and no more", async () => {
  const old = ann.invite(roomId);
  await ann.say(roomId, "too early");
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  await ann.say(roomId, "in time");
  const dee = await world.person();
  await expect(dee.join(old, "Dee")).rejects.toThrow("invite-ended");
  await dee.join(ann.invite(roomId), "Dee");
  await sees(dee, ["in time"]);
  expect((await dee.rows(roomId))[0]).toMatchObject({
    kind: "start",
    cause: "invited",
  });
  expect(dee.info(roomId).members.map((member) => member.name)).toEqual([
    "Ann",
    "Bo",
    "Cy",
    "Dee",
  ]);
});

test("someone offline through several rotations reads all, and their queued message keeps its id", async () => {
  bo.setOffline(true);
  const id = await bo.in(roomId).sendText("queued");
  for (const text of ["one", "two"]) {
    await ann.in(roomId).revokeInvite();
    await ann.say(roomId, text);
    await ann.in(roomId).makeInvite();
  }
  bo.setOffline(false);
  await sees(bo, ["one", "two", "queued"]);
  await sees(ann, ["one", "two", "queued"]);
  expect(stored("content").at(-1)).toMatchObject({ id, epoch: 5 });
});

test("a one-to-one admits exactly one other person, then rotates", async () => {
  const pairId = await ann.create("", "Ann", "direct");
  const invite = ann.invite(pairId);
  const outcomes = await Promise.allSettled([
    bo.join(invite, "Bo"),
    cy.join(invite, "Bo"),
  ]);
  expect(outcomes.map((it) => it.reason?.code ?? "in").sort()).toEqual([
    "in",
    "invite-ended",
  ]);
  expect(bo.view.rooms.length + cy.view.rooms.length).toBe(3);
  const { ledger } = await ann.state(pairId);
  await until(
    () =>
      ledger.value.governance.number === 2 &&
      ann.listing(pairId).title === "Bo",
  );
  await expect(ann.in(pairId).makeInvite()).rejects.toThrow("already-paired");
});

test("the admin must hand over before leaving, and the last leave deletes the room", async () => {
  await expect(ann.messenger.membership.leave(roomId)).rejects.toThrow(
    "hand-over-first",
  );
  await ann.in(roomId).handOver((await stateOf(bo)).me.id);
  await expect(ann.in(roomId).wipe()).rejects.toThrow("not-admin");
  await ann.messenger.membership.leave(roomId);
  await cy.messenger.membership.leave(roomId);
  await until(() => bo.info(roomId).members.length === 1);
  await bo.in(roomId).makeInvite();
  await bo.messenger.membership.leave(roomId);
  await until(
    () =>
      world.server.rows("SELECT id FROM rooms UNION SELECT id FROM records")
        .length === 0,
  );
});

test("settings show as lines, and ride through a rotation to a new member", async () => {
  await ann.in(roomId).changeSetting({ type: "name", value: " Orchard " });
  await ann.settled(roomId);
  await bo.in(roomId).changeSetting({ type: "nickname", value: "Bodil" });
  await bo.in(roomId).changeSetting({ type: "retention", value: "7d" });
  await bo.settled(roomId);
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  expect((await lines(ann)).slice(2)).toEqual([
    "name",
    "nickname",
    "retention",
  ]);
  const dee = await world.person();
  await dee.join(ann.invite(roomId), "Dee");
  expect(dee.info(roomId)).toMatchObject({ title: "Orchard", retention: "7d" });
  expect(dee.info(roomId).members[1].name).toBe("Bodil");
});

test("a non-creator's rename, invite and wipe are refused even when sent by hand", async () => {
  const rename = await sealByHand(bo, roomId, { type: "name", value: "Mine" });
  await sendByHand(bo, roomId, rename.bytes);
  await bo.say(roomId, "done");
  await sees(cy, ["done"]);
  expect(cy.info(roomId).title).toBe("Garden");

  const { me, summary } = await stateOf(bo);
  const after = summary.value.cursor;
  const invite = await epochByHand(bo, roomId, {
    invites: [
      { id: "0".repeat(32), createdAt: 1, after, secret: crypto.random(32) },
    ],
  });
  await expect(sendByHand(bo, roomId, invite.bytes)).rejects.toThrow(
    "bad-signature",
  );
  const wipe = await epochByHand(bo, roomId, {
    wipe: { number: 2, through: after },
  });
  const rest = bo.room(roomId).context.rest();
  expect(
    (await rest.signed(me, "DELETE", `/rooms/${roomId}`, wipe.bytes)).status,
  ).toBe(401);
  expect(stored("content")).toHaveLength(1);
  await ann.in(roomId).revokeInvite();
  expect(ann.info(roomId).title).toBe("Garden");
});

test("the admin's two devices racing to revoke make one rotation", async () => {
  await ann.backedUp();
  const twin = await world.person(ann.words);
  await twin.settled(roomId);
  await Promise.all([
    ann.in(roomId).revokeInvite(),
    twin.in(roomId).revokeInvite(),
  ]);
  expect(stored("epoch")).toHaveLength(2);
});

test("a wipe reaches a member who returns several epochs later, and the room goes on", async () => {
  const old = await ann.say(roomId, "old");
  await sees(cy, ["old"]);
  const { history } = cy.room(roomId).summary.value;
  cy.setOffline(true);
  await cy.in(roomId).sendText("about the old", old);
  await cy.in(roomId).sendText("unrelated");
  await ann.in(roomId).revokeInvite();
  const [{ ciphertext }] = stored("content");
  await ann.in(roomId).wipe();
  expect(world.server.rows("SELECT kind FROM records")).toEqual([
    { kind: "epoch" },
  ]);
  expect(world.server.files().includes(Buffer.from(ciphertext))).toBe(false);
  await poll(() => bo.rows(roomId)).toEqual([]);
  await ann.in(roomId).makeInvite();
  await ann.say(roomId, "new");
  cy.setOffline(false);
  await sees(cy, ["new", "about the old", "unrelated"]);
  await sees(bo, ["new", "about the old", "unrelated"]);
  expect(cy.storage.all().map((cell) => cell.shelf)).not.toContain(history.id);
  await cy.messenger.membership.leave(roomId);
  await until(() => ann.info(roomId).members.length === 2);
});

test("an expired message leaves the room, preview, quotes, count, device and server", async () => {
  await ann.say(roomId, "forever");
  await bo.in(roomId).changeSetting({ type: "retention", value: "1d" });
  await until(() => ann.info(roomId).retention === "1d");
  const brief = await ann.say(roomId, "brief");
  await sees(bo, ["forever", "brief"]);
  await bo.in(roomId).react(brief, "👍");
  await bo.in(roomId).changeSetting({ type: "retention", value: "off" });
  await bo.in(roomId).sendText("a reply", brief);
  await sees(cy, ["forever", "brief", "a reply"]);
  await cy.account.close();

  await world.server.advanceClock(DAY + 1000);
  for (const device of [ann, bo, cy]) device.dateOffsetMs = DAY + 1000;
  bo.messenger.wake();
  await until(() => bo.listing(roomId).unread === 1);
  cy.wire.isOffline = true;
  await cy.restart();
  expect(cy.listing(roomId).unread).toBe(2);
  expect(await cy.messages(roomId)).toMatchObject([
    { text: "forever" },
    { quote: { state: "gone" } },
  ]);
  expect(stored("content")).toHaveLength(2);
  cy.dateOffsetMs = 0;
  await cy.restart();
  expect(await cy.texts(roomId)).toEqual(["forever", "a reply"]);
});

test("members repair a server restored from an old copy, and miss nothing new", async () => {
  cy.setOffline(true);
  const copy = await copyServer(world.server);
  await ann.settled(roomId);
  await ann.in(roomId).revokeInvite();
  await ann.say(roomId, "lost by the server");
  await sees(bo, ["lost by the server"]);

  for (const device of [ann, bo]) device.setOffline(true);
  await restoreServer(world.server, copy);
  cy.setOffline(false);
  await cy.say(roomId, "before the repair");
  bo.setOffline(false);
  await bo.say(roomId, "after the repair");
  ann.setOffline(false);
  for (const device of [ann, bo, cy])
    await sees(device, [
      "lost by the server",
      "before the repair",
      "after the repair",
    ]);
  // The admin follows the epoch that came back with one of her own.
  await poll(() => epochOf(cy)).toBe(3);
});
