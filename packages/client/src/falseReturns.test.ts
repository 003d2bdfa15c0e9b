// What nobody can gain by claiming that a server has lost something, or by a false annex.
import {
  deriveMemberKeys,
  foundRoom,
  hashRoster,
  inRosterOrder,
  isRefusal,
  labelled,
  nameAdmin,
  openEnvelope,
  pack,
  packRoster,
  readRecord,
  recordHash,
  sign,
  toHex,
  unpack,
  withAnnex,
  writeJoin,
  writeLeave,
  writeRecord,
} from "@alcove/protocol";
import {
  bytesSource,
  copyServer,
  epochByHand,
  nodePrimitives as crypto,
  poll,
  restoreServer,
  sealByHand,
  sendByHand,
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

const idOf = (device) => device.info(roomId).members.find((it) => it.isMe).id;
const names = (device) => device.info(roomId).members.map((it) => it.name);
const ledgerOf = async (device) => (await device.state(roomId)).ledger;
const governanceOf = async (device) =>
  (await ledgerOf(device)).value.governance;
const socketOf = (device, id = roomId) => device.room(id).session.socket;
const headOf = () =>
  world.server.rows("SELECT head FROM rooms WHERE id = ?", roomId)[0].head;
const strangerKeys = (id = roomId) =>
  deriveMemberKeys(crypto, crypto.random(32), id);
const asMember = ({ id, signingKey, exchangeKey }, joinedAt = Date.now()) => ({
  ...{ id, signingKey, exchangeKey, joinedAt },
  stay: toHex(crypto.random(16)),
});
const outcome = (promise) =>
  promise.then(
    () => "taken",
    (error) => (isRefusal(error) ? error.code : String(error)),
  );
const giveBack = (socket, was, record) =>
  socket.ask({ type: "restore", roomId, was, record });
const linesOf = async (device, type) =>
  (await device.rows(roomId))
    .flatMap((row) => (row.kind === "fold" ? row.lines : row))
    .flatMap((row) => (row.kind === "line" ? row.event : []))
    .filter((event) => event.type === type);

/** Everyone has all that the log held before this. */
async function flush(by, ...others) {
  const text = toHex(crypto.random(4));
  const ref = await by.say(roomId, text);
  for (const device of others)
    await poll(() => device.texts(roomId)).toContain(text);
  return ref;
}

/** A socket that has nothing to do with the room. */
async function strangerSocket() {
  const eve = await world.person();
  return socketOf(eve, await eve.create("Elsewhere", "Eve"));
}

async function restart(limits) {
  await world.server.kill();
  if (limits) world.server.options = { limits };
  await world.server.start();
  await Promise.all([ann, bo, cy].map(reconnect));
}

async function reconnect(device) {
  device.wire.cut();
  await until(() => device.room(roomId).link === "live");
}

/** The texts that a device has sent by an event of this type, and that the key opens. */
const readWith = (key, device, type) =>
  device.wire.sent
    .filter((event) => event.type === type && event.record)
    .map((event) => readRecord(event.record))
    .filter((record) => record.type === "envelope")
    .flatMap(({ fields }) => openEnvelope(crypto, fields, key) ?? [])
    .flatMap((plain) => unpack(plain).text ?? []);

/** An epoch as the device keeps it, with what a giver has to add. */
async function currentEpochInFull(device, { members } = {}) {
  const governance = await governanceOf(device);
  const [row] = world.server.rows(
    "SELECT seq, bytes FROM records WHERE id = ?",
    governance.hash,
  );
  const roster = inRosterOrder(members ?? Object.values(governance.members));
  const record = withAnnex(readRecord(Uint8Array.from(row.bytes)), {
    roster: packRoster(roster),
    wraps: crypto.random(32 + 48 * roster.length),
  });
  return { seq: row.seq, bytes: record.bytes };
}

describe("a lying server", () => {
  test("cannot get a message sealed again under a key that a removed member knows", async () => {
    const oldSeq = (await flush(ann, bo, cy)).seq;
    const oldKey = (await ledgerOf(cy)).currentKey;
    await ann.in(roomId).removeMember(idOf(cy));
    await poll(() => names(bo)).toEqual(["Ann", "Bo"]);

    // It acks the message with a number from before the removal...
    bo.wire.incoming = (event) => [
      event.type === "ack" && event.seq > 0 ? { ...event, seq: oldSeq } : event,
    ];
    await bo.in(roomId).sendText("said after Cy was removed");
    await bo.settled(roomId);
    // ...and then says that it has lost that number.
    const gaps = [[oldSeq - 1, oldSeq + 1]];
    bo.wire.incoming = (event) => {
      if (event.type === "subscribed") return [{ ...event, gaps }];
      return [event.type === "records" ? { ...event, entries: [] } : event];
    };
    await reconnect(bo);
    const { currentKey } = await ledgerOf(bo);
    await poll(() => readWith(currentKey, bo, "restore")).toHaveLength(1);
    expect(readWith(oldKey, bo, "restore")).toEqual([]);
  });

  test("cannot take a device that saw a removal back to the key before it", async () => {
    // It refuses one request, and shows it to Bo as a fork. The admin makes it void.
    await ann.in(roomId).revokeInvite();
    let refused;
    ann.wire.outgoing = (event) => {
      if (refused || event.type !== "send") return "pass";
      if (readRecord(event.record).type !== "epoch") return "pass";
      refused = readRecord(event.record);
      return "room-storage-full";
    };
    const members = inRosterOrder(
      Object.values((await governanceOf(ann)).members),
    );
    await outcome(ann.in(roomId).makeInvite());
    await until(async () => (await governanceOf(bo)).number === 3);
    const plain = await currentEpochInFull(bo);
    await until(async () => (await governanceOf(cy)).number === 3);
    const oldKey = (await ledgerOf(cy)).currentKey;
    await ann.in(roomId).removeMember(idOf(cy));
    await poll(() => names(bo)).toEqual(["Ann", "Bo"]);
    const removal = await currentEpochInFull(bo);
    const seq = removal.seq + 10;
    const fork = withAnnex(refused, { roster: packRoster(members) }).bytes;
    bo.wire.inject({
      type: "message",
      roomId,
      seq,
      was: seq - 1,
      record: fork,
    });
    await until(async () => (await governanceOf(bo)).forks.length === 1);

    // Then it claims to have lost all from epoch 2 on, and shows the rest out of order.
    const since = [
      { seq: seq + 1, was: removal.seq, record: removal.bytes },
      { seq: seq + 2, record: plain.bytes },
    ];
    const head = seq + 2;
    const lie = { head, controlHead: head, epochHash: oldKey.hash };
    const gaps = [[plain.seq - 2, seq + 1]];
    const pages = new Map();
    bo.wire.outgoing = (event) => {
      if (event.type === "page") pages.set(event.ref, event.stream);
      return "pass";
    };
    bo.wire.incoming = (event) => {
      if (event.type === "subscribed") return [{ ...event, ...lie, gaps }];
      if (event.type !== "records") return [event];
      const entries = pages.get(event.ref) === "control" ? since : [];
      return [{ ...event, entries, more: false }];
    };
    await reconnect(bo);
    expect((await governanceOf(bo)).hash).toBe(oldKey.hash);
    await bo.in(roomId).sendText("said after Cy was removed");
    await bo.room(roomId).queue.flush();
    expect(readWith(oldKey, bo, "send")).toEqual([]);
    await poll(() => bo.in(roomId).store.getState().holdup).toBe("key-change");
  });

  test("cannot, with a former admin, stop for good an admin who saw the hand-over", async () => {
    const number = Number.MAX_SAFE_INTEGER;
    const forged = await epochByHand(ann, roomId, { number });
    await ann.in(roomId).handOver(idOf(bo));
    await poll(() => bo.info(roomId).isAdmin).toBe(true);
    const { seq } = await flush(ann, bo);
    bo.wire.incoming = (event) => {
      if (event.type === "subscribed") return [{ ...event, controlHead: seq }];
      if (event.type !== "records") return [event];
      const entries = [{ seq, isKeyOnly: true, record: forged.bytes }];
      return [{ ...event, entries }];
    };
    await reconnect(bo);
    // From here on the server is honest.
    bo.wire.incoming = (event) => [event];
    await bo.restart();
    await bo.settled(roomId);
    expect(await outcome(bo.in(roomId).removeMember(idOf(ann)))).toBe("taken");
  });
});

describe("a stranger", () => {
  async function ownRoom() {
    const master = crypto.random(32);
    const options = { kind: "group", name: "Mine", nickname: "Eve" };
    const first = await foundRoom(crypto, master, options, Date.now());
    const me = await deriveMemberKeys(crypto, master, first.fields.roomId);
    return { first, me };
  }

  test("cannot fail other rooms' commits with a room whose roster is out of order", async () => {
    const { first, me } = await ownRoom();
    const id = first.fields.roomId;
    const roster = packRoster([
      asMember(me, 2),
      asMember(await strangerKeys(id), 1),
    ]);
    const rosterHash = hashRoster(crypto, roster);
    const founding = withAnnex(
      writeRecord("epoch", { ...first.fields, added: [], rosterHash }, me),
      { ...first.annex, roster, wraps: crypto.random(32 + 2 * 48) },
    );
    await outcome(socketOf(bo).ask({ type: "send", record: founding.bytes }));
    await restart();

    const socket = await strangerSocket();
    const poke = { type: "restore", roomId: id, was: 1 };
    let isOver = false;
    const pokers = Array.from({ length: 8 }, async () => {
      for (let count = 0; count < 200 && !isOver; count++)
        await outcome(socket.ask(poke));
    });
    const answers = [];
    for (let count = 0; count < 10; count++) {
      const { bytes } = await sealByHand(bo, roomId, {
        type: "text",
        text: "",
      });
      answers.push(await outcome(sendByHand(bo, roomId, bytes)));
    }
    isOver = true;
    await Promise.all(pokers);
    expect(answers).toEqual(Array(10).fill("taken"));
  });

  test("cannot store past the room's and the server's limits with epochs of their own room", async () => {
    await restart({ maxRoomMb: 0.1, maxTotalMb: 0.5 });
    const socket = socketOf(bo);
    const { first, me } = await ownRoom();
    let last = first;
    let { seq } = await socket.ask({ type: "send", record: first.bytes });
    await socket.ask(socket.prove("subscribe", me, first.fields.roomId));
    let answer;
    for (let number = 2; number < 12; number++) {
      const fields = {
        ...first.fields,
        ...{ number, previous: recordHash(crypto, last), after: seq },
        added: [],
        // Each drops an invite, by making another.
        invites: [{ ...first.fields.invites[0], id: toHex(crypto.random(16)) }],
        details: new Uint8Array(100_000),
      };
      last = withAnnex(writeRecord("epoch", fields, me), first.annex);
      answer = await socket
        .ask({ type: "send", record: last.bytes })
        .catch((error) => error);
      if (isRefusal(answer)) break;
      seq = answer.seq;
    }
    const [{ bytes }] = world.server.rows(
      "SELECT SUM(length(bytes)) AS bytes FROM records",
    );
    expect(answer.code).toBe("room-storage-full");
    expect(bytes).toBeLessThan(200 * 1024);
  });

  test("cannot find the head by giving back an empty leave", async () => {
    await flush(ann);
    const socket = await strangerSocket();
    const leave = writeLeave(await strangerKeys(), roomId, "0".repeat(32), 0);
    const head = headOf();
    const atHead = await outcome(giveBack(socket, head, leave.bytes));
    const pastHead = await outcome(giveBack(socket, head + 1, leave.bytes));
    expect(atHead).toBe(pastHead);
  });
});

describe("a member", () => {
  test("cannot change retention without a line, by giving two settings one place", async () => {
    const was = headOf() + 1;
    const give = async (value, after) => {
      const body = { type: "retention", value };
      const { bytes } = await sealByHand(bo, roomId, body, { after });
      await giveBack(socketOf(bo), was + 5, bytes);
      await flush(ann, cy);
    };
    await give("1y", was - 1);
    await give("1d", was);
    const lines = await linesOf(cy, "retention");
    expect(lines.map(({ value }) => value)).toEqual(["1y", "1d"]);
  });

  test("cannot add an ICE server without a line, by placing it before a wipe", async () => {
    await ann.in(roomId).wipe();
    await flush(ann, bo, cy);
    const value = [{ urls: ["stun:127.0.0.1:3478"] }];
    const { bytes } = await sealByHand(
      bo,
      roomId,
      { type: "ice", value },
      { after: 0 },
    );
    await giveBack(socketOf(bo), 1, bytes);
    await flush(ann, cy);
    expect(await linesOf(cy, "ice")).toMatchObject([{ value }]);
  });

  test("cannot put out those who joined before the last restart", async () => {
    await restart();
    await flush(ann, bo, cy);
    const { me } = await cy.state(roomId);
    const { stay } = (await governanceOf(cy)).members[me.id];
    const leave = writeLeave(me, roomId, stay, Date.now());
    await outcome(giveBack(socketOf(cy), 1, leave.bytes));
    await flush(ann);
    expect(names(ann)).toContain("Bo");
  });

  test("cannot move the head more than ten years past the clock, as the admin can", async () => {
    const was = (Date.now() + 11 * 365 * 86_400_000) * 1000;
    expect(await outcome(giveBack(socketOf(bo), was))).toBe("behind");
    expect(await outcome(giveBack(socketOf(ann), 2 ** 52 + 1))).toBe("behind");
    await giveBack(socketOf(ann), was);
    expect((await flush(bo, ann, cy)).seq).toBeGreaterThan(was);
  });

  test("cannot take over the id of another's lost file", async () => {
    const copy = await copyServer(world.server);
    await restart();
    const source = bytesSource(Buffer.from("seeds"));
    await ann.sendFile(roomId, { source, name: "a.txt", mime: "text/plain" });
    await poll(() => bo.texts(roomId)).toEqual(["<file>"]);
    const [{ attachment, ref }] = await bo.messages(roomId);
    ann.setOffline(true);
    await restoreServer(world.server, copy);
    await reconnect(bo);
    const body = { type: "file", attachment };
    const { fields, bytes } = await sealByHand(bo, roomId, body, { after: 0 });
    await giveBack(socketOf(bo), ref.seq, bytes);
    const { me, rest } = await bo.state(roomId);
    const junk = crypto.random(64);
    const query = `room=${roomId}&sha256=${toHex(crypto.sha256(junk))}&envelope=${fields.id}`;
    const { status } = await rest().signed(me, "POST", `/blobs?${query}`, junk);
    expect(status).toBe(403);
  });

  test("cannot keep an admin who came by a link from wiping", async () => {
    await ann.in(roomId).handOver(idOf(bo));
    await poll(() => bo.info(roomId).isAdmin).toBe(true);
    await flush(ann, bo, cy);
    const { bytes } = await sealByHand(
      cy,
      roomId,
      { type: "text", text: "" },
      { after: 0 },
    );
    await giveBack(socketOf(cy), 1, bytes);
    expect(await outcome(bo.in(roomId).wipe())).toBe("taken");
  });

  test("cannot end the admin's link with an epoch from before a wipe", async () => {
    const admin = (await governanceOf(ann)).members[idOf(ann)];
    const old = await currentEpochInFull(bo, { members: [admin] });
    await ann.in(roomId).wipe();
    await flush(ann, bo);
    const invite = ann.invite(roomId);
    await outcome(giveBack(socketOf(bo), 1, old.bytes));
    await flush(bo, ann);
    const dee = await world.person();
    expect(await outcome(dee.join(invite, "Dee"))).toBe("taken");
  });

  test("cannot have others removed with a version 1 epoch from before a wipe", async () => {
    // Stands in for an epoch that Ann signed with release 0.1.0, before Cy came.
    const { me } = await ann.state(roomId);
    const { members, foundingKey, succession } = await governanceOf(ann);
    const body = pack({
      ...{ roomId, foundingKey, succession, kind: "group", madeAt: 1 },
      ...{ number: 1, previous: null, invites: [], accounts: [], wipe: false },
      roster: [ann, bo].map((device) => ({
        ...members[idOf(device)],
        wrap: crypto.random(72),
      })),
      commitment: crypto.random(32),
      details: crypto.random(64),
      ephemeralKey: me.exchangeKey,
    });
    const old = pack([1, "epoch", body, [sign(me, labelled("epoch", body))]]);
    await ann.in(roomId).wipe();
    await flush(ann, bo, cy);
    await outcome(giveBack(socketOf(bo), headOf() + 5, old));
    await flush(bo, ann);
    await flush(ann);
    expect(names(ann)).toContain("Cy");
  });

  test("cannot make another miss messages by giving an epoch back with false wraps, unsubscribed", async () => {
    const copy = await copyServer(world.server);
    await restart();
    cy.setOffline(true);
    await ann.in(roomId).revokeInvite();
    await ann.say(roomId, "under epoch 2");
    await poll(() => bo.texts(roomId)).toContain("under epoch 2");
    const epoch = await currentEpochInFull(bo);
    for (const device of [ann, bo]) device.setOffline(true);
    await restoreServer(world.server, copy);
    await outcome(giveBack(await strangerSocket(), epoch.seq, epoch.bytes));
    cy.setOffline(false);
    await cy.settled(roomId);
    ann.setOffline(false);
    await poll(() => cy.texts(roomId)).toContain("under epoch 2");
  });
});

test("a link holder cannot join without a line, by placing the join before a wipe", async () => {
  await ann.in(roomId).wipe();
  await flush(ann, bo);
  const { secret } = ann.invite(roomId);
  const epoch = (await ledgerOf(ann)).currentKey;
  const arrival = { roomId, epoch, secret, nickname: "Eve", now: Date.now() };
  const join = writeJoin(crypto, await strangerKeys(), arrival);
  await giveBack(await strangerSocket(), 1, join.bytes);
  await flush(ann, bo);
  expect(await linesOf(bo, "joined")).toHaveLength(1);
});

test("a former member cannot read the head by sending a wiped join again", async () => {
  const [join] = world.server.rows(
    "SELECT bytes FROM records WHERE kind = 'join' ORDER BY seq",
  );
  await ann.in(roomId).wipe();
  await ann.in(roomId).removeMember(idOf(cy));
  await flush(ann);
  const answer = await (
    await strangerSocket()
  )
    .ask({ type: "send", record: Uint8Array.from(join.bytes) })
    .catch(() => null);
  expect(answer?.seq).not.toBe(headOf());
});

test("a room that its last member left cannot be founded again", async () => {
  const { record } = ann.wire.sent.find((event) => event.type === "send");
  for (const device of [bo, cy])
    await device.messenger.membership.leave(roomId);
  await poll(() => names(ann)).toEqual(["Ann"]);
  await ann.messenger.membership.leave(roomId);
  await poll(() => world.server.rows("SELECT id FROM rooms")).toEqual([]);
  const socket = await strangerSocket();
  expect(await outcome(socket.ask({ type: "send", record }))).toBe(
    "unknown-room",
  );
  expect(await outcome(giveBack(socket, 1, record))).toBe("unknown-room");
});

describe("an admin", () => {
  async function withStranger(changes) {
    const { members } = await governanceOf(ann);
    const roster = [...Object.values(members), asMember(await strangerKeys())];
    return epochByHand(ann, roomId, { roster, ...changes });
  }

  test("cannot add a member without a line, by withholding that epoch's key", async () => {
    await flush(ann, bo);
    const epoch = await withStranger();
    const wraps = crypto.random(epoch.annex.wraps.length);
    const keyless = withAnnex(epoch, { ...epoch.annex, wraps });
    await sendByHand(ann, roomId, keyless.bytes);
    await poll(() => names(ann)).toHaveLength(4);
    await sendByHand(ann, roomId, (await epochByHand(ann, roomId)).bytes);
    await flush(ann, bo);
    expect(await linesOf(bo, "added")).toHaveLength(1);
  });

  test("cannot add a member without a line, by placing the epoch before a wipe", async () => {
    await ann.in(roomId).wipe();
    await flush(ann, bo);
    const epoch = await withStranger({ after: 0, wipe: null });
    const { members } = await governanceOf(ann);
    const roster = packRoster(
      inRosterOrder([...Object.values(members), ...epoch.fields.added]),
    );
    const { bytes } = withAnnex(epoch, { ...epoch.annex, roster });
    await giveBack(socketOf(ann), 1, bytes);
    await flush(bo, ann);
    expect(await linesOf(bo, "added")).toHaveLength(1);
  });

  test.each([
    [
      "a wipe far ahead",
      { after: 2 ** 52, wipe: { number: 0, through: 2 ** 52 } },
    ],
    ["the last number", { number: Number.MAX_SAFE_INTEGER - 1 }],
  ])("cannot hand over with %s, and so be beyond removal", async (_, plan) => {
    const { succession, members, number: now } = await governanceOf(ann);
    const { me } = await ann.state(roomId);
    const heir = members[idOf(bo)].signingKey;
    const from = (plan.number ?? now + 1) + 1;
    const { bytes } = await epochByHand(ann, roomId, {
      ...plan,
      succession: nameAdmin(roomId, succession, me, heir, from),
    });
    expect(await outcome(sendByHand(ann, roomId, bytes))).toBe("malformed");
  });
});
