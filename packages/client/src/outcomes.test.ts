// An action ends done, failed with nothing left behind, or visibly pending.
import { Device, TestServer, poll, until, World } from "@alcove/testkit";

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
const idOf = (device) => device.info(roomId).members.find((it) => it.isMe).id;
const names = (device) => device.info(roomId).members.map((it) => it.name);

async function twinOf(device) {
  await device.backedUp();
  const twin = await world.person(device.words);
  await twin.settled(roomId);
  return twin;
}

test("a wipe whose write fails does not go ahead later", async () => {
  await ann.say(roomId, "keep me");
  await ann.backedUp();
  ann.storage.beforeWrite = () => {
    throw new Error("disk full");
  };
  await expect(ann.in(roomId).wipe()).rejects.toThrow("device-storage");
  ann.storage.beforeWrite = () => {};
  await ann.say(roomId, "later");
  await sees(bo, ["keep me", "later"]);
});

test.each(["wipe", "handOver"])(
  "a %s that is cancelled on a stalled link never runs",
  async (action) => {
    await ann.say(roomId, "before");
    const heard = ann.wire.sent.length;
    ann.wire.outgoing = () => "drop";
    ann.wire.isOffline = true;
    const cancel = new AbortController();
    const room = ann.in(roomId);
    const outcome = (
      action === "wipe"
        ? room.wipe(cancel.signal)
        : room.handOver(idOf(bo), cancel.signal)
    ).catch((error) => error.code);
    await until(() => ann.wire.sent.length > heard);
    cancel.abort();
    await bo.say(roomId, "meanwhile");
    ann.wire.outgoing = () => "pass";
    await ann.restart();
    ann.setOffline(false);
    await ann.say(roomId, "back");
    await sees(bo, ["before", "meanwhile", "back"]);
    expect(ann.info(roomId).isAdmin).toBe(true);
    expect(await outcome).toBe("cancelled");
  },
);

test("a removal fails if my other device hands the room over first", async () => {
  const twin = await twinOf(ann);
  const held = [];
  ann.wire.incoming = (event) =>
    event.type === "message" ? (held.push(event), []) : [event];
  await twin.in(roomId).handOver(idOf(bo));
  await until(() => held.length > 0);
  const removal = ann.in(roomId).removeMember(idOf(cy));
  removal.catch(() => {});
  await until(() => ann.wire.sent.at(-1).type === "send");
  ann.wire.incoming = (event) => [event];
  ann.wire.inject(...held);
  await expect(removal).rejects.toThrow("not-admin");
  expect(names(ann)).toEqual(["Ann", "Bo", "Cy"]);
});

test("a reply written offline goes out without its quote after a wipe", async () => {
  const question = await ann.say(roomId, "question");
  await sees(bo, ["question"]);
  bo.setOffline(true);
  await bo.in(roomId).sendText("answer", question);
  await ann.in(roomId).wipe();
  bo.setOffline(false);
  await poll(() => ann.messages(roomId)).toMatchObject([
    { text: "answer", quote: null },
  ]);
});

test("a message that was on its way during a wipe waits for Retry", async () => {
  bo.wire.outgoing = ({ type }) => (type === "send" ? "drop" : "pass");
  const id = await bo.in(roomId).sendText("in the air");
  await until(() => bo.wire.sent.at(-1).type === "send");
  bo.setOffline(true);
  await ann.in(roomId).wipe();
  bo.wire.outgoing = () => "pass";
  bo.setOffline(false);
  await poll(() => bo.messages(roomId)).toMatchObject([{ failure: "wiped" }]);
  expect(await ann.texts(roomId)).toEqual([]);
  await bo.in(roomId).retry(id);
  await sees(ann, ["in the air"]);
});

test("a server with no space is refused, and the old one stays", async () => {
  const full = await new TestServer({
    limits: { maxTotalMb: 0.001 },
  }).start();
  try {
    await expect(ann.messenger.changeServer(full.url)).rejects.toThrow(
      "server-full",
    );
    await ann.restart();
    await ann.backedUp();
    expect(ann.view.preferences.server).toBe(world.server.url);
  } finally {
    await full.dispose();
  }
});

describe("a room whose server is gone can be left", () => {
  test("by its creator, and comes back if the server wants a hand-over", async () => {
    await world.server.kill();
    await until(() => ann.view.reach[world.server.url] === "offline");
    await ann.messenger.membership.leave(roomId);
    await ann.restart();
    expect(ann.view.rooms).toEqual([]);
    await world.server.start();
    await ann.settled(roomId);
    expect(ann.info(roomId).isAdmin).toBe(true);
  });

  test("before it was ever founded", async () => {
    const lost = await world.adopt(new Device("http://127.0.0.1:1")).setUp();
    const { membership } = lost.messenger;
    await membership.leave(
      await membership.create({ kind: "group", name: "Typo", nickname: "Di" }),
    );
    await lost.restart();
    expect(lost.view.rooms).toEqual([]);
  });

  test("on a restored device that never reached it, and the server hears later", async () => {
    await cy.backedUp();
    await cy.account.close();
    const restored = world.adopt();
    restored.wire.outgoing = () => "drop";
    await restored.setUp(cy.words);
    await restored.messenger.membership.leave(roomId);
    expect(restored.view.rooms).toEqual([]);
    restored.wire.outgoing = () => "pass";
    restored.wire.cut();
    await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
  });
});

test.each(["other", "restored"])(
  "a leave that was lost with its device is sent by the %s one",
  async (which) => {
    const twin = which === "other" && (await twinOf(cy));
    cy.wire.outgoing = () => "drop";
    await cy.messenger.membership.leave(roomId);
    await cy.backedUp();
    await cy.account.close();
    await (twin || (await world.person(cy.words))).backedUp();
    await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
  },
);

test("a message marked as not sent waits for Retry after a rejoin", async () => {
  cy.setOffline(true);
  const id = await cy.in(roomId).sendText("second thoughts");
  await ann.in(roomId).removeMember(idOf(cy));
  cy.setOffline(false);
  await until(async () => (await cy.messages(roomId))[0].tick === "failed");
  await ann.in(roomId).makeInvite();
  await cy.messenger.membership.join(ann.invite(roomId), "Cy");
  await cy.in(roomId).sendText("hello again");
  await sees(ann, ["hello again"]);
  await cy.in(roomId).retry(id);
  await sees(ann, ["hello again", "second thoughts"]);
});

test("the right PIN on a disk that fails names the cause, and is no wrong try", async () => {
  await ann.relaunch();
  ann.storage.beforeWrite = () => {
    throw new Error("disk full");
  };
  for (let tries = 0; tries < 6; tries++)
    await expect(ann.account.unlock("314159")).rejects.toThrow(
      "device-storage",
    );
  ann.storage.beforeWrite = () => {};
  await ann.account.unlock("314159");
});

/** Fails the next write that `isHit` picks, and no other. */
function failOnce(device, isHit = (_changes) => true) {
  device.storage.beforeWrite = (changes) => {
    if (!isHit(changes)) return;
    device.storage.beforeWrite = () => {};
    throw new Error("disk full");
  };
}

test.each(["before", "after"])(
  "a device that hears of my removal %s my other device has rejoined comes back",
  async (when) => {
    const twin = await twinOf(cy);
    const held = [];
    if (when === "after")
      twin.wire.incoming = (event) =>
        event.type === "message" ? (held.push(event), []) : [event];
    await ann.in(roomId).removeMember(idOf(cy));
    await until(() => !cy.messenger.membership.isMember(roomId));
    await ann.in(roomId).makeInvite();
    await cy.join(ann.invite(roomId), "Cy");
    await cy.backedUp();
    await twin.backedUp();
    await twin.parts.rooms.reconcile();
    twin.wire.incoming = (event) => [event];
    twin.wire.inject(...held);
    await ann.say(roomId, "welcome back");
    await sees(twin, ["welcome back"]);
  },
);

test("a room that my other device left goes once its join is turned down", async () => {
  const twin = await twinOf(cy);
  await ann.in(roomId).removeMember(idOf(cy));
  for (const { messenger } of [cy, twin])
    await until(() => !messenger.membership.isMember(roomId));
  await ann.in(roomId).makeInvite();
  cy.wire.outgoing = ({ type }) => (type === "subscribe" ? "drop" : "pass");
  const joining = cy.messenger.membership.join(ann.invite(roomId), "Cy");
  await until(() => cy.listing(roomId).isEntering);
  await cy.backedUp();
  await twin.backedUp();
  await twin.messenger.membership.leave(roomId);
  await twin.backedUp();
  await cy.backedUp();
  await ann.in(roomId).revokeInvite();
  cy.wire.outgoing = () => "pass";
  cy.wire.cut();
  await joining;
  await poll(() => cy.view.rooms).toEqual([]);
});

test("my other device sends a lost leave, even if it fails to erase the room at first", async () => {
  const twin = await twinOf(cy);
  await twin.backedUp();
  failOnce(twin, (changes) => changes.some(({ value }) => value === null));
  cy.wire.outgoing = () => "drop";
  await cy.messenger.membership.leave(roomId);
  await cy.backedUp();
  await cy.account.close();
  await twin.backedUp();
  await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
});

test("a restore whose first records are rolled back still gets all that follows a wipe", async () => {
  await ann.in(roomId).wipe();
  await ann.say(roomId, "after the wipe");
  await bo.backedUp();
  const restored = world.adopt();
  const held = [];
  restored.wire.incoming = (event) =>
    event.type === "records" ? (held.push(event), []) : [event];
  await restored.setUp(bo.words);
  await until(() => held.length > 0);
  await restored.backedUp();

  // The send takes its turn between the page and the saving of it.
  const room = restored.in(roomId);
  const { store } = restored.room(roomId);
  let release;
  void store.read(() => new Promise((resolve) => (release = resolve)));
  restored.wire.incoming = (event) => [event];
  restored.wire.inject(...held);
  await new Promise((resolve) => setTimeout(resolve));
  const sending = room.sendText("too early");
  failOnce(restored);
  release();
  await expect(sending).rejects.toThrow("device-storage");
  await sees(restored, ["after the wipe"]);
});

test("leaving a room that my other device has rejoined reaches the roster", async () => {
  const twin = await twinOf(cy);
  await ann.in(roomId).removeMember(idOf(cy));
  for (const { messenger } of [cy, twin])
    await until(() => !messenger.membership.isMember(roomId));
  twin.wire.outgoing = () => "drop";
  await ann.in(roomId).makeInvite();
  await cy.join(ann.invite(roomId), "Cy");
  await cy.backedUp();
  await twin.backedUp();
  await twin.messenger.membership.leave(roomId);
  await twin.backedUp();
  await cy.backedUp();
  await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
});

test("a message whose ack could not be saved is still deleted for everyone", async () => {
  const held = [];
  bo.wire.incoming = (event) =>
    event.type === "pong" ? [event] : (held.push(event), []);
  const id = await bo.in(roomId).sendText("regret");
  await sees(ann, ["regret"]);
  await ann.say(roomId, "next");
  await until(() => held.some(({ type }) => type === "message"));

  // One write lands, and must not move the cursor past a message that it lacks.
  let writes = 0;
  bo.storage.beforeWrite = () => {
    if (writes++ > 0) throw new Error("disk full");
  };
  bo.wire.outgoing = () => "drop";
  bo.wire.incoming = (event) => [event];
  bo.wire.inject(...held);
  await poll(() => bo.texts(roomId)).toContain("next");
  bo.setOffline(true);
  bo.storage.beforeWrite = () => {};
  await bo.in(roomId).deleteMessage({ id, seq: "queued" });
  bo.wire.outgoing = () => "pass";
  bo.setOffline(false);
  await sees(ann, ["<deleted>", "next"]);
});

test("a room that cannot be read stops the unlock, rather than hide the others", async () => {
  await ann.create("Shed", "Ann");
  const { diskName: name } = ann.room(roomId).summary["stored"];
  await ann.relaunch();
  await ann.storage.write([{ shelf: "home", name, value: new Uint8Array(80) }]);
  await expect(ann.account.unlock("314159")).rejects.toThrow("device-storage");
});

test("a leave that is refused in the middle of a catch-up leaves the room as it was", async () => {
  ann.setOffline(true);
  for (const text of ["one", "two"]) await bo.say(roomId, text);
  const held = [];
  let pages = 0;
  ann.wire.incoming = (event) => {
    if (event.type !== "records" || event.entries.length === 0) return [event];
    if (++pages === 1)
      return [{ ...event, entries: event.entries.slice(0, 1), more: true }];
    return (held.push(event), []);
  };
  ann.setOffline(false);
  await until(
    () => held.length > 0 && ann.room(roomId).summary.value.unread === 1,
  );
  await expect(ann.messenger.membership.leave(roomId)).rejects.toThrow(
    "hand-over-first",
  );
  ann.wire.incoming = (event) => [event];
  ann.wire.inject(...held);
  await ann.say(roomId, "three");
  await sees(ann, ["one", "two", "three"]);
});

test("a room that cannot save says so, though smaller writes land", async () => {
  ann.storage.beforeWrite = (changes) => {
    if (changes.some(({ value }) => value?.length > 3000))
      throw new DOMException("", "QuotaExceededError");
  };
  await bo.say(roomId, "x".repeat(4000));
  await poll(() => ann.listing(roomId).storageFailure).toBe("device-full");
  await ann.saveDraft(roomId, "small");
  expect(ann.listing(roomId).storageFailure).toBe("device-full");
  ann.storage.beforeWrite = () => {};
  await poll(() => ann.listing(roomId)).toMatchObject({
    storageFailure: null,
    unread: 1,
  });
});

test("a message that may have landed before my removal is not called unsent", async () => {
  cy.wire.incoming = () => [];
  await cy.in(roomId).sendText("landed");
  await sees(ann, ["landed"]);
  cy.setOffline(true);
  await cy.in(roomId).sendText("never left");
  await ann.in(roomId).removeMember(idOf(cy));
  cy.wire.incoming = (event) => [event];
  cy.setOffline(false);
  await poll(() => cy.messages(roomId)).toMatchObject([
    { failure: "not-member", unsentNote: "may-have-landed" },
    { failure: "not-member", unsentNote: null },
  ]);
});

test("a reply to a failed message says what it waits for", async () => {
  bo.wire.outgoing = ({ type }) => (type === "send" ? "malformed" : "pass");
  const id = await bo.in(roomId).sendText("question");
  await bo.in(roomId).sendText("answer", { id, seq: "queued" });
  await poll(() => bo.messages(roomId)).toMatchObject([
    { tick: "failed" },
    { tick: "queued", unsentNote: "behind-failure" },
  ]);
});

test("a rename that is cancelled does not reach the backup", async () => {
  ann.setOffline(true);
  const room = ann.in(roomId);
  await room.changeSetting({ type: "name", value: "Regretted" });
  await room.discard(room.store.getState().pending[0].id);
  ann.setOffline(false);
  await ann.backedUp();
  expect(ann.parts.backup.document.rooms[roomId].title.text).toBe("Garden");
});

test("a join fails while the leave before it cannot be sent", async () => {
  cy.wire.outgoing = ({ type }) => (type === "send" ? "busy" : "pass");
  const { membership } = cy.messenger;
  await membership.leave(roomId);
  await expect(membership.join(ann.invite(roomId), "Cyril")).rejects.toThrow(
    "busy",
  );
  expect(cy.view.rooms).toEqual([]);
});

test("a server change whose answer is lost leaves a copy that leads back", async () => {
  const other = await new TestServer().start();
  try {
    ann.wire.request = async (request, pass) => {
      const answer = await pass(request);
      if (request.method === "PUT" && request.url.startsWith(other.url))
        throw new Error("reset");
      return answer;
    };
    await expect(ann.messenger.changeServer(other.url)).rejects.toThrow(
      "unreachable",
    );
    const restored = await world.adopt(new Device(other.url)).setUp(ann.words);
    expect(restored.view.preferences.server).toBe(world.server.url);
  } finally {
    await other.dispose();
  }
});

test("a delete reaches a message whose session was replaced, twice, before its ack", async () => {
  const { socket } = bo.room(roomId).session;
  const held = [];
  bo.wire.outgoing = (event) =>
    event.type === "send" ? (held.push(event), "drop") : "pass";
  const id = await bo.in(roomId).sendText("regret");
  await until(() => held.length > 0);
  bo.wire.outgoing = () => "pass";
  await bo.in(roomId).deleteMessage({ id, seq: "queued" });
  bo.room(roomId).connect(socket);
  bo.room(roomId).connect(socket);
  await ann.say(roomId, "first");
  // The frame gets through only now.
  const ack = await socket.ask({ type: "send", record: held[0].record });
  bo.wire.inject({ ...ack, ref: held[0].ref });
  await sees(ann, ["first", "<deleted>"]);
});

test("a room stops saying that it cannot save once it is read-only", async () => {
  cy.storage.beforeWrite = () => {
    throw new Error("disk full");
  };
  await ann.in(roomId).removeMember(idOf(cy));
  await poll(() => cy.listing(roomId).storageFailure).toBe("device-storage");
  cy.storage.beforeWrite = () => {};
  await poll(() => cy.listing(roomId)).toMatchObject({
    refusal: "not-member",
    storageFailure: null,
  });
});

test("a join goes ahead when my other device has already sent the leave before it", async () => {
  const twin = await twinOf(cy);
  await cy.account.close();
  const restored = world.adopt();
  restored.ports.pace.longestRetryMs = 60_000;
  restored.wire.outgoing = ({ type }) =>
    type === "subscribe" ? "busy" : "pass";
  await restored.setUp(cy.words);
  await restored.messenger.membership.leave(roomId);
  await restored.backedUp();
  await twin.backedUp();
  await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
  await poll(() => twin.view.pendingLeaves).toEqual([]);
  await twin.backedUp();
  await until(() => !ann.info(roomId).isKeyChangePending);
  await ann.in(roomId).makeInvite();
  restored.wire.outgoing = () => "pass";
  await restored.join(ann.invite(roomId), "Cyril");
  await poll(() => names(ann)).toEqual(["Ann", "Bo", "Cyril"]);
});

test("a leave stops waiting, though my other device's took its place while it was on its way", async () => {
  const twin = await twinOf(cy);
  cy.setOffline(true);
  await ann.say(roomId, "later");
  await sees(twin, ["later"]);
  twin.wire.outgoing = () => "drop";
  await twin.messenger.membership.leave(roomId);
  await twin.backedUp();
  await twin.account.close();
  await ann.in(roomId).removeMember(idOf(cy));
  await cy.messenger.membership.leave(roomId);

  const held = [];
  cy.wire.incoming = (event) =>
    event.type === "refused" && held.push(event) ? [] : [event];
  cy.wire.request = (request, pass) =>
    until(() => held.length > 0).then(() => pass(request));
  cy.setOffline(false);
  await cy.backedUp();
  cy.wire.incoming = (event) => [event];
  cy.wire.inject(...held);
  await poll(() => cy.view.pendingLeaves).toEqual([]);
});

test("a leave counts on a device that has heard only from the backup of my return", async () => {
  const twin = await twinOf(cy);
  twin.wire.incoming = () => [];
  twin.ports.pace.heartbeatMs = 60_000;
  twin.parts.backupSync.stop();
  await cy.messenger.membership.leave(roomId);
  await until(
    () => names(ann).length === 2 && !ann.info(roomId).isKeyChangePending,
  );
  await ann.in(roomId).makeInvite();
  await cy.join(ann.invite(roomId), "Cy");
  await cy.backedUp();
  await twin.restart();
  await twin.backedUp();
  await twin.messenger.membership.leave(roomId);
  twin.wire.incoming = (event) => [event];
  twin.wire.cut();
  await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
});

test("a damaged note of drafts does not stop the unlock", async () => {
  ann.notes.set("unsaved-drafts", "not base64!");
  await ann.restart();
  expect(ann.reported.splice(0)).toHaveLength(1);
  expect(ann.notes.size).toBe(0);
});
