import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  inRosterOrder,
  packRoster,
  planInvite,
  readRecord,
  withAnnex,
} from "@alcove/protocol";
import {
  bytesSource,
  copyServer,
  epochByHand,
  fileSink,
  joinByHand,
  nodePrimitives as crypto,
  poll,
  restoreServer,
  sendByHand,
  World,
} from "@alcove/testkit";

const DAY = 86_400_000;
/** The events by which a device gives the server nothing. */
const READS = ["ping", "subscribe", "unsubscribe", "invite", "page", "watch"];

let world, roomId, ann, bo, cy, devices, invite, kept, copy;
beforeEach(async () => {
  world = await new World().start();
  ({ roomId, people: devices } = await world.group("Ann", "Bo", "Cy"));
  [ann, bo, cy] = devices;
  invite = ann.invite(roomId);
  kept = await ann.say(roomId, "kept");
  await allSee(["kept"]);
});
afterEach(() => world.dispose());

const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);
const names = (device) => device.info(roomId).members.map((it) => it.name);
const idOf = (name) =>
  ann.info(roomId).members.find((it) => it.name === name).id;
const lines = async (device) =>
  (await device.rows(roomId))
    .flatMap((row) => (row.kind === "fold" ? row.lines : row))
    .filter((row) => row.kind === "line");

async function allSee(texts) {
  for (const device of devices) await sees(device, texts);
}

async function connect(...some) {
  for (const device of some) {
    device.setOffline(false);
    await device.settled(roomId);
  }
}

/** The `stale` devices go offline, and so know no more than the copy does. */
async function takeCopy({ stale = [cy], clockMs } = {}) {
  for (const device of stale) device.setOffline(true);
  copy = await copyServer(world.server, { clockMs });
  await connect(...devices.filter((device) => !stale.includes(device)));
}

/** Returns a second device of Ann's, which knows no more than the copy. */
async function copyWithStaleAdmin() {
  await ann.backedUp();
  const twin = await world.person(ann.words);
  devices.push(twin);
  await twin.settled(roomId);
  await takeCopy({ stale: [twin] });
  return twin;
}

/** Leaves every device offline. */
async function restore(options) {
  for (const device of devices) device.setOffline(true);
  await restoreServer(world.server, copy, options);
}

/** For an epoch, made by hand, that keeps the room's links. */
async function keptInvites(admin) {
  const { master, ledger } = await admin.state(roomId);
  return ledger.value.governance.invites.map(({ id, createdAt, after }) =>
    planInvite(crypto, master, roomId, { createdAt, after }, id),
  );
}

function refuseLostJoins({ wire }) {
  wire.outgoing = ({ type, record }) =>
    type === "restore" && record && readRecord(record).type === "join"
      ? "invite-ended"
      : "pass";
}

/** Has only what the server can give. */
async function newcomer(nickname = "Dee", by = invite) {
  const device = await world.person();
  await device.join(by, nickname);
  devices.push(device);
  return device;
}

describe("lost messages", () => {
  test("return to their place, with their quotes and reactions", async () => {
    await takeCopy();
    const question = await ann.say(roomId, "question");
    await sees(bo, ["kept", "question"]);
    await bo.in(roomId).sendText("answer", question);
    await bo.in(roomId).react(question, "👍");
    await bo.in(roomId).react(kept, "🌱");
    await bo.settled(roomId);
    await sees(ann, ["kept", "question", "answer"]);
    await ann.say(roomId, "thanks");

    await restore();
    await connect(cy);
    await cy.say(roomId, "meanwhile");
    await connect(bo, ann);
    await newcomer();
    await allSee(["kept", "question", "answer", "thanks", "meanwhile"]);
    for (const device of devices)
      await poll(() => device.messages(roomId)).toMatchObject([
        { chips: [{ emoji: "🌱" }] },
        { chips: [{ emoji: "👍" }] },
        { quote: { state: "shown", excerpt: "question" } },
        { chips: [] },
        { chips: [] },
      ]);
  });

  test("do not show as read by someone who lacks them", async () => {
    await takeCopy({ stale: [bo, cy] });
    await ann.say(roomId, "lost");
    await restore();
    await connect(bo, cy);
    await bo.say(roomId, "one");
    const last = await cy.say(roomId, "two");
    for (const device of [bo, cy]) {
      await sees(device, ["kept", "one", "two"]);
      await device.read(roomId, last);
    }

    ann.wire.outgoing = ({ type }) => (READS.includes(type) ? "pass" : "drop");
    ann.setOffline(false);
    await ann.open(roomId);
    const tickOf = async (text) =>
      (await ann.messages(roomId)).find((row) => row.text === text).tick;
    await poll(() => tickOf("kept")).toBe("read-by-all");
    expect(await bo.texts(roomId)).not.toContain("lost");
    expect(await tickOf("lost")).not.toMatch(/^read/);
  });

  test("are read by a member who never got their epoch", async () => {
    await takeCopy();
    await ann.in(roomId).revokeInvite();
    await ann.say(roomId, "under a lost key");
    await ann.in(roomId).makeInvite();
    await ann.say(roomId, "under another");
    await restore();
    await connect(cy, ann, bo);
    await allSee(["kept", "under a lost key", "under another"]);
  });

  test("bring their files back, for a member who never had them", async () => {
    const bytes = Buffer.alloc(3000, "beans, peas, leeks; ");
    await takeCopy();
    const file = { source: bytesSource(bytes), name: "a.txt", mime: "" };
    await ann.sendFile(roomId, file, "the list");
    await ann.settled(roomId);
    await restore();
    await connect(ann, cy);
    await sees(cy, ["kept", "the list"]);
    const path = join(cy.folder, "saved");
    await poll(async () => {
      const { attachment } = (await cy.messages(roomId)).at(-1);
      await cy.in(roomId).attachments.read(attachment, () => fileSink(path));
      return readFileSync(path, "utf8");
    }).toBe(bytes.toString());
  });

  test("outlast two restores in a row", async () => {
    await takeCopy();
    await ann.say(roomId, "lost twice");
    await restore();
    await connect(cy);
    await cy.say(roomId, "between");
    await connect(ann, bo);
    await allSee(["kept", "lost twice", "between"]);
    await bo.say(roomId, "lost once");

    await restore();
    await connect(bo, cy, ann);
    await newcomer();
    await allSee(["kept", "lost twice", "between", "lost once"]);
  });

  test.each([
    ["cut off", () => ann.wire.cut()],
    ["restarted", () => ann.restart()],
  ])("arrive once from a device that is %s midway", async (_, interrupt) => {
    const lost = ["one", "two", "three"];
    await takeCopy();
    for (const text of lost) await ann.say(roomId, text);
    await restore();

    // Only the first thing that Ann gives gets through, and she is not told so.
    let first;
    let hasGivenSome = false;
    ann.wire.outgoing = ({ type, ref }) =>
      READS.includes(type) || (first ??= ref) === ref ? "pass" : "drop";
    ann.wire.incoming = (event) => {
      if (first === undefined || event.ref !== first) return [event];
      hasGivenSome = true;
      return [];
    };
    ann.setOffline(false);
    await poll(() => ({ hasGivenSome })).toEqual({ hasGivenSome: true });
    ann.wire.isOffline = true;
    await interrupt();
    ann.wire.outgoing = () => "pass";
    ann.wire.incoming = (event) => [event];
    await connect(ann, bo, cy);
    await allSee(["kept", ...lost]);
  });
});

test("a deleted message is deleted again, by any device that knew", async () => {
  const regret = await bo.say(roomId, "regret");
  const [{ bytes }] = world.server.rows(
    "SELECT bytes FROM records WHERE id = ?",
    regret.id,
  );
  await allSee(["kept", "regret"]);
  await takeCopy();
  await bo.in(roomId).deleteMessage(regret);
  await sees(ann, ["kept", "<deleted>"]);
  await restore();
  await connect(ann, cy);
  await sees(await newcomer(), ["kept", "<deleted>"]);
  await sees(cy, ["kept", "<deleted>"]);
  await poll(() => world.server.files().includes(Buffer.from(bytes))).toBe(
    false,
  );
});

test("a delete reaches the lost copy of a message that was sent anew", async () => {
  await takeCopy();
  bo.wire.incoming = () => [];
  await bo.in(roomId).sendText("regret");
  await sees(ann, ["kept", "regret"]);
  await restore();
  bo.wire.incoming = (event) => [event];
  await connect(bo);
  await bo.in(roomId).deleteMessage((await bo.messages(roomId)).at(-1).ref);
  await bo.settled(roomId);
  await connect(ann);
  await sees(ann, ["kept", "<deleted>"]);
});

test("a delete reaches a message that was sent anew, for a reader who came after its first place", async () => {
  await bo.backedUp();
  const twin = await world.person(bo.words);
  devices.push(twin);
  await takeCopy();
  bo.wire.incoming = () => [];
  await bo.in(roomId).sendText("regret");
  await sees(twin, ["kept", "regret"]);
  bo.setOffline(true);
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  const dee = await newcomer("Dee", ann.invite(roomId));
  await poll(() => names(twin)).toContain("Dee");
  for (const device of [ann, dee]) device.setOffline(true);
  await twin.in(roomId).deleteMessage((await twin.messages(roomId)).at(-1).ref);
  await twin.settled(roomId);
  await restore();
  bo.wire.incoming = (event) => [event];
  await connect(ann, dee, bo);
  await sees(dee, ["regret"]);
  await connect(twin);
  await sees(dee, ["<deleted>"]);
});

test("a delete that a reader passed over counts once an older link has shown them the message", async () => {
  const dee = await world.person();
  const [annToo, deeToo] = await Promise.all(
    [ann, dee].map((it) => it.backedUp().then(() => world.person(it.words))),
  );
  devices.push(annToo, dee);
  deeToo.setOffline(true);
  await annToo.settled(roomId);
  copy = await copyServer(world.server);
  await connect(ann, annToo);
  const regret = await ann.say(roomId, "regret");
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  await dee.join(ann.invite(roomId), "Dee");
  await ann.in(roomId).revokeInvite();
  await ann.say(roomId, "later");
  await sees(annToo, ["kept", "regret", "later"]);
  annToo.setOffline(true);
  await ann.in(roomId).deleteMessage(regret);
  await ann.say(roomId, "last");
  await sees(dee, ["later", "last"]);

  await restore();
  deeToo.setOffline(false);
  await deeToo.join(invite, "Dee");
  // Without the lost join, an epoch brings Dee back, with the older link's start.
  devices.forEach(refuseLostJoins);
  await connect(annToo, dee);
  await poll(() => dee.texts(roomId)).toContain("regret");
  await connect(ann);
  await poll(() => dee.texts(roomId)).toContain("<deleted>");
});

test("a lost setting holds for everyone, while its author stays away", async () => {
  await takeCopy();
  await bo.in(roomId).changeSetting({ type: "retention", value: "7d" });
  await poll(() => ann.info(roomId).retention).toBe("7d");
  await restore();
  await connect(cy, ann);
  for (const device of [ann, cy, await newcomer()])
    await poll(() => device.info(roomId).retention).toBe("7d");
});

test("someone who got in by a revoked link is shown and put out, with the admin offline", async () => {
  await takeCopy();
  await ann.in(roomId).revokeInvite();
  await ann.say(roomId, "revoked");
  await sees(bo, ["kept", "revoked"]);
  await restore();
  const eve = await newcomer("Eve");
  await connect(bo, cy);

  for (const device of [bo, cy]) {
    await poll(async () => (await lines(device)).slice(2)).toMatchObject([
      { event: { type: "joined" }, actor: "Eve" },
      { event: { type: "removed" }, subject: "Eve" },
    ]);
    expect(names(device)).toEqual(["Ann", "Bo", "Cy"]);
  }
  await poll(() => eve.listing(roomId).refusal).toBe("not-member");
  await expect(newcomer("Fay")).rejects.toThrow("invite-ended");
  await bo.say(roomId, "just us");
  await poll(() => cy.texts(roomId)).toContain("just us");
  expect(await eve.texts(roomId)).toEqual(["kept"]);
});

test("a member who joined after the copy is back, with what they said", async () => {
  await takeCopy();
  const dee = await newcomer();
  await dee.say(roomId, "hello");
  await restore();
  await connect(dee, cy);
  await poll(() => names(cy)).toEqual(["Ann", "Bo", "Cy", "Dee"]);
  await sees(cy, ["kept", "hello"]);
  await connect(ann, bo);
  await allSee(["kept", "hello"]);
  expect((await lines(ann)).map((line) => line.actor)).toEqual([
    "Bo",
    "Cy",
    "Dee",
  ]);
});

test("a member whose first epoch is lost reads those who joined after the restore", async () => {
  await takeCopy({ stale: [] });
  const invites = await keptInvites(ann);
  await sendByHand(
    ann,
    roomId,
    (await epochByHand(ann, roomId, { invites })).bytes,
  );
  const dee = await newcomer();
  await restore();
  const eve = await newcomer("Eve");
  await eve.say(roomId, "hello");
  dee.setOffline(false);
  await connect(ann, dee);
  await sees(dee, ["kept", "hello"]);
});

test("a member whose join comes back after a wipe is known by name", async () => {
  await takeCopy({ stale: [ann, bo, cy] });
  const dee = await newcomer();
  await restore();
  await connect(ann);
  await ann.in(roomId).wipe();
  await connect(dee);
  await poll(() => names(ann)).toEqual(["Ann", "Bo", "Cy", "Dee"]);
});

test("what a later joiner had queued waits for an older member, and then goes by itself", async () => {
  await takeCopy({ stale: [] });
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  const dee = await world.person();
  await dee.join(ann.invite(roomId), "Dee");
  await poll(() => names(ann)).toContain("Dee");
  devices.push(dee);
  await restore();
  await dee.in(roomId).sendText("queued");
  dee.setOffline(false);
  await poll(() => dee.listing(roomId).refusal).toBe("behind");
  expect((await dee.messages(roomId)).at(-1)).toMatchObject({
    tick: "queued",
    failure: null,
  });
  await connect(ann);
  await sees(ann, ["kept", "queued"]);
});

test("a member who left after the copy stays out", async () => {
  await takeCopy({ stale: [ann] });
  await cy.messenger.membership.leave(roomId);
  await poll(() => names(bo)).toEqual(["Ann", "Bo"]);
  await restore();
  await connect(bo, ann);
  await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
  await poll(() => ann.info(roomId).invite).toBe(null);
});

test("a lost hand-over holds, and the new admin runs the room", async () => {
  await takeCopy();
  await ann.in(roomId).handOver(idOf("Bo"));
  await poll(() => bo.info(roomId).isAdmin).toBe(true);
  await bo.say(roomId, "mine now");
  await restore();
  await connect(cy);
  await cy.say(roomId, "meanwhile");
  await connect(bo, ann);
  for (const device of devices)
    await poll(
      () => device.info(roomId).members.find((it) => it.isAdmin).name,
    ).toBe("Bo");
  await allSee(["kept", "mine now", "meanwhile"]);
  await bo.in(roomId).removeMember(idOf("Ann"));
  await poll(() => names(cy)).toEqual(["Bo", "Cy"]);
});

describe("when a lost hand-over comes back", () => {
  let twin;
  /** Ann's stale device is the first to connect, and goes on as the admin. */
  beforeEach(async () => {
    await ann.backedUp();
    twin = await world.person(ann.words);
    devices.push(twin);
    await twin.settled(roomId);
    await takeCopy({ stale: [cy, twin] });
    await ann.in(roomId).handOver(idOf("Bo"));
    await poll(() => bo.info(roomId).isAdmin).toBe(true);
    await restore();
    await connect(twin);
  });

  test("someone whom it turned away can leave, once the admin has taken them back", async () => {
    await twin.in(roomId).wipe();
    const dee = await newcomer();
    await connect(ann);
    await poll(() => dee.messenger.membership.isMember(roomId)).toBe(false);
    dee.setOffline(true);
    await connect(bo);
    await poll(() => names(bo)).toHaveLength(4);

    await dee.messenger.membership.leave(roomId);
    dee.setOffline(false);
    await poll(() => names(bo)).toHaveLength(3);
  });

  test("a nickname that the admin never learnt is sent again by its owner", async () => {
    await twin.in(roomId).removeMember(idOf("Bo"));
    await twin.in(roomId).makeInvite();
    const dee = await newcomer("Dee", twin.invite(roomId));
    dee.setOffline(true);
    await connect(ann);
    await connect(bo);
    await poll(() => names(bo)).toHaveLength(4);
    await bo.say(roomId, "welcome back");
    await connect(dee);
    await poll(() => dee.texts(roomId)).toContain("welcome back");
    for (const device of [dee, bo, ann])
      await poll(() => names(device)).toEqual(["Ann", "Bo", "Cy", "Dee"]);
    const all = [...(await lines(dee)), ...(await lines(bo))];
    expect(all.map(({ event }) => event.type)).not.toContain("nickname");
  });

  test("the epochs that it outranked do not hold up a second restore", async () => {
    await twin.in(roomId).revokeInvite();
    await twin.in(roomId).makeInvite();
    await connect(bo);
    await bo.in(roomId).removeMember(idOf("Cy"));
    await restore();
    await connect(ann, bo);
    await poll(() => names(ann)).toHaveLength(2);
  });

  test("the former admin can send, though the room's epoch now has a lower number", async () => {
    await twin.in(roomId).revokeInvite();
    await twin.in(roomId).makeInvite();
    await twin.in(roomId).revokeInvite();
    await connect(ann);
    await poll(() => twin.info(roomId).isAdmin).toBe(false);
    await twin.in(roomId).sendText("still here");
    await sees(ann, ["kept", "still here"]);
  });

  test("a setting and a reaction can be changed, though they were made under a higher number", async () => {
    const set = async (value, isOn) => {
      await cy.in(roomId).changeSetting({ type: "nickname", value });
      await cy.in(roomId).react(kept, "👍", isOn);
      await cy.settled(roomId);
    };
    await twin.in(roomId).revokeInvite();
    await twin.in(roomId).makeInvite();
    await connect(cy);
    await set("Cyril", true);
    await connect(ann);
    await poll(() => twin.info(roomId).isAdmin).toBe(false);
    await set("Cyrus", false);
    for (const device of [ann, cy]) {
      await poll(() => names(device)).toContain("Cyrus");
      await poll(async () => (await device.messages(roomId))[0].chips).toEqual(
        [],
      );
    }
  });

  test("the heir's wipe is not taken for done by an earlier one with a higher number", async () => {
    await twin.in(roomId).revokeInvite();
    await twin.in(roomId).wipe();
    await twin.say(roomId, "since");
    bo.wire.outgoing = ({ type }) => (type === "send" ? "busy" : "pass");
    bo.setOffline(false);
    await sees(bo, ["since"]);
    const wiped = bo.in(roomId).wipe();
    bo.wire.outgoing = () => "pass";
    await wiped;
    expect(await bo.texts(roomId)).toEqual([]);
  });

  test("the heir erases what was deleted under a key that was not for them", async () => {
    await twin.in(roomId).removeMember(idOf("Bo"));
    await twin.in(roomId).deleteMessage(kept);
    await twin.settled(roomId);
    bo.setOffline(false);
    await sees(bo, ["<deleted>"]);
  });
});

test("someone who is removed while the server lacks their join is not taken back", async () => {
  const twin = await copyWithStaleAdmin();
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  await newcomer("Dee", ann.invite(roomId));
  await poll(() => names(ann)).toContain("Dee");
  const deeId = idOf("Dee");
  await restore();
  await connect(twin);
  await twin.in(roomId).revokeInvite();
  twin.setOffline(true);
  let removing;
  ann.wire.outgoing = ({ type }) => {
    if (type === "subscribe") removing ??= ann.in(roomId).removeMember(deeId);
    return "pass";
  };
  await connect(ann);
  await removing;
  await ann.say(roomId, "after");
  expect(names(ann)).toEqual(["Ann", "Bo", "Cy"]);
});

test("a host cannot pass a later epoch of the stale line off as the merge", async () => {
  const twin = await copyWithStaleAdmin();
  await newcomer();
  await poll(() => names(ann)).toContain("Dee");
  await ann.in(roomId).removeMember(idOf("Dee"));
  await ann.say(roomId, "Dee is out");
  await sees(bo, ["kept", "Dee is out"]);
  await restore();
  await connect(twin);
  await twin.in(roomId).wipe();
  twin.setOffline(true);
  refuseLostJoins(bo);
  await connect(bo);
  const { ledger } = await bo.state(roomId);
  expect(ledger.isBarred).toBe(true);

  // It skips an epoch, and keeps the link that Dee knows.
  const { members, number } = (await twin.state(roomId)).ledger.value
    .governance;
  const epoch = await epochByHand(twin, roomId, {
    number: number + 2,
    previous: "0".repeat(64),
    invites: await keptInvites(twin),
  });
  const roster = packRoster(inRosterOrder(Object.values(members)));
  const { bytes: record } = withAnnex(epoch, { ...epoch.annex, roster });
  const seq = bo.room(roomId).summary.value.cursor + 1;
  bo.wire.inject({ type: "message", roomId, seq, record });
  await poll(() => ledger.value.governance.number).toBe(number + 2);
  await bo.room(roomId).session.drain();
  expect(ledger.isBarred).toBe(true);
});

test("a device that missed how a fork was settled can send after the wipe that follows", async () => {
  const twin = await copyWithStaleAdmin();
  await ann.in(roomId).revokeInvite();
  await ann.say(roomId, "seen");
  await sees(cy, ["kept", "seen"]);
  cy.setOffline(true);
  await ann.in(roomId).handOver(idOf("Bo"));
  await poll(() => bo.info(roomId).isAdmin).toBe(true);
  await restore();
  await connect(twin);
  await twin.in(roomId).revokeInvite();
  await twin.in(roomId).makeInvite();
  twin.setOffline(true);
  cy.setOffline(false);
  await cy.when(
    roomId,
    ({ ledger }) => ledger.value.governance.forks.length > 0,
  );
  cy.setOffline(true);
  // Asked for before Bo has caught up, the wipe is the epoch that merges.
  let wiping;
  bo.wire.outgoing = ({ type }) => {
    if (type === "subscribe") wiping ??= bo.in(roomId).wipe();
    return "pass";
  };
  await connect(bo);
  await wiping;
  cy.setOffline(false);
  await cy.in(roomId).sendText("still here");
  await sees(bo, ["still here"]);
  expect(cy.info(roomId).isKeyChangePending).toBe(false);
});

test("an heir who left while the hand-over was lost comes back by an old link, and the room goes on", async () => {
  await takeCopy();
  await ann.in(roomId).handOver(idOf("Cy"));
  await restore();
  await connect(cy);
  await cy.messenger.membership.leave(roomId);
  await poll(() => cy.view.pendingLeaves).toEqual([]);
  await connect(ann, bo);
  await cy.messenger.membership.reclaim(invite);
  await poll(() => cy.info(roomId).isAdmin).toBe(true);
  await bo.say(roomId, "welcome back");
  await sees(ann, ["kept", "welcome back"]);
  await sees(cy, ["welcome back"]);
});

test("a lost wipe holds, and spares what was sent after the restore", async () => {
  await takeCopy();
  await ann.in(roomId).wipe();
  await ann.say(roomId, "after the wipe");
  await sees(bo, ["after the wipe"]);
  await restore();
  await connect(cy);
  await cy.say(roomId, "after the restore");
  await connect(bo, ann);
  await allSee(["after the wipe", "after the restore"]);
});

test.each(["lacks", "has"])(
  "a lost wipe does not hide a message that its sender has tried again, if the copy %s it",
  async (holding) => {
    if (holding === "lacks") await takeCopy({ stale: [] });
    bo.wire.incoming = () => [];
    const id = await bo.in(roomId).sendText("again");
    await sees(cy, ["kept", "again"]);
    if (holding === "has") await takeCopy({ stale: [bo] });
    cy.setOffline(true);
    await ann.in(roomId).wipe();
    await restore();
    bo.wire.incoming = (event) => [event];
    await connect(ann);
    bo.setOffline(false);
    await bo.when(roomId, ({ outbox }) => !!outbox.find(id).failure);
    await bo.in(roomId).retry(id);
    await sees(ann, ["again"]);
    await connect(cy);
    await sees(cy, ["again"]);
  },
);

test("a room made after the copy comes back, though a member connects before its creator", async () => {
  await takeCopy();
  const shedId = await ann.create("Shed", "Ann");
  const link = ann.invite(shedId);
  await bo.join(link, "Bo");
  await ann.say(shedId, "one");
  await bo.say(shedId, "two");
  await restore();
  await connect(bo);
  await poll(() => bo.listing(shedId).refusal).toBe(null);
  await bo.say(shedId, "three");
  await connect(ann, cy);
  await cy.join(link, "Cy");
  for (const device of devices) {
    await poll(() => device.texts(shedId)).toEqual(["one", "two", "three"]);
    expect(device.listing(shedId)).toMatchObject({
      title: "Shed",
      refusal: null,
    });
  }
});

test("a fork by the admin's stale device is joined, with the removals and messages of both halves", async () => {
  for (const name of ["Xan", "Yul"]) await joinByHand(ann, roomId, name);
  await ann.backedUp();
  const twin = await world.person(ann.words);
  await twin.settled(roomId);
  devices.push(twin);
  for (const device of devices) await poll(() => names(device)).toHaveLength(5);
  const [xan, yul] = [idOf("Xan"), idOf("Yul")];

  await takeCopy({ stale: [twin, cy] });
  await ann.in(roomId).removeMember(xan);
  await bo.say(roomId, "first half");
  await restore();
  await connect(twin, cy);
  await twin.in(roomId).removeMember(yul);
  await cy.say(roomId, "second half");
  for (const device of [bo, ann]) device.setOffline(false);

  for (const device of devices)
    await poll(() => names(device)).toEqual(["Ann", "Bo", "Cy"]);
  await allSee(["kept", "first half", "second half"]);
  await bo.say(roomId, "from Bo");
  await cy.say(roomId, "from Cy");
  await allSee(["kept", "first half", "second half", "from Bo", "from Cy"]);
});

test("after a clock that was a day ahead, new messages are heard, unread and last", async () => {
  await takeCopy({ clockMs: DAY });
  const ahead = await ann.say(roomId, "a day ahead");
  await sees(bo, ["kept", "a day ahead"]);
  (await bo.read(roomId, ahead)).close();
  await poll(() => bo.listing(roomId).unread).toBe(0);
  await restore({ clockMs: -DAY });
  await connect(ann, bo, cy);

  await cy.say(roomId, "today");
  await sees(bo, ["kept", "a day ahead", "today"]);
  await ann.say(roomId, "today too");
  await allSee(["kept", "a day ahead", "today", "today too"]);
  await poll(() => bo.listing(roomId)).toMatchObject({
    unread: 2,
    preview: { text: "today too" },
  });
});
