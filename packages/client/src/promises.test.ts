import {
  deriveMemberKeys,
  pack,
  readInvite,
  readRecord,
  writeInvite,
  writeLeave,
} from "@alcove/protocol";
import {
  epochByHand,
  nodePrimitives as crypto,
  poll,
  sealByHand,
  sendByHand,
  World,
} from "@alcove/testkit";

let world, roomId, ann, bo;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo],
  } = await world.group("Ann", "Bo"));
});
afterEach(() => world.dispose());

const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);
const strangerKeys = () => deriveMemberKeys(crypto, crypto.random(32), roomId);

/** Ann's next epoch, as an app that follows no rules would write it. */
async function forgeEpoch({ added, nicknames, retention }) {
  const { governance, settings } = (await ann.state(roomId)).ledger.value;
  const { id, signingKey, exchangeKey } = added;
  const stay = "0".repeat(32);
  const { bytes } = await epochByHand(ann, roomId, {
    roster: [
      ...Object.values(governance.members),
      { id, signingKey, exchangeKey, joinedAt: Date.now(), stay },
    ],
    details: { ...settings, retention, nicknames },
  });
  await sendByHand(ann, roomId, bytes);
}

describe("an epoch that adds a key under a member's name, renames them and changes retention", () => {
  let boId;
  beforeEach(async () => {
    const added = await strangerKeys();
    const [annId, id] = ann.info(roomId).members.map((member) => member.id);
    boId = id;
    const nicknames = { [annId]: "Ann", [boId]: "Old Bo", [added.id]: "Bo" };
    await forgeEpoch({ added, nicknames, retention: "1d" });
    await poll(() => bo.info(roomId).members).toHaveLength(3);
  });

  test("draws a line for the new member, and one for the retention", async () => {
    const events = (await bo.rows(roomId))
      .flatMap((row) => (row.kind === "fold" ? row.lines : row))
      .flatMap((row) => (row.kind === "line" ? row.event : []));
    expect(events).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ type: "added" }),
        expect.objectContaining({ type: "retention", value: "1d" }),
      ]),
    );
  });

  test("leaves the real member their nickname", async () => {
    expect(bo.info(roomId).myNickname).toBe("Bo");
    await poll(() => ann.info(roomId).members).toHaveLength(3);
    // Two people with one nickname are told apart by what follows it.
    for (const device of [ann, bo])
      expect(
        device.info(roomId).members.find(({ id }) => id === boId).name,
      ).toMatch(/^Bo\b/);
  });
});

test("a wipe that claims a place which nobody was sent renames nobody who was following", async () => {
  const [annId, boId] = ann.info(roomId).members.map(({ id }) => id);
  // The delete of an id that was never sent takes up two places.
  const { id, salt, sentAt } = (
    await sealByHand(ann, roomId, { type: "text", text: "" })
  ).fields;
  const body = { type: "delete", target: { id, seq: 1 }, salt, sentAt };
  const deletion = await sealByHand(ann, roomId, body);
  const after = (await sendByHand(ann, roomId, deletion.bytes)) + 1;
  const { governance, settings } = (await ann.state(roomId)).ledger.value;
  const { bytes } = await epochByHand(ann, roomId, {
    after,
    wipe: { number: governance.number + 1, through: after },
    details: { ...settings, nicknames: { [annId]: "Ann", [boId]: "Old Bo" } },
  });
  await sendByHand(ann, roomId, bytes);
  await bo.when(roomId, ({ ledger }) => ledger.value.wipedThrough === after);
  expect(bo.info(roomId).myNickname).toBe("Bo");
});

describe("a wipe that the host refused", () => {
  /** The host keeps the request. */
  async function refuseWipe() {
    await ann.say(roomId, "before");
    await sees(bo, ["before"]);
    let held;
    ann.wire.request = async (request, pass) => {
      if (request.method !== "DELETE") return pass(request);
      held = {
        record: request.body,
        replay: () => pass({ ...request, signal: undefined }),
      };
      const body = Buffer.from(JSON.stringify({ code: "malformed" }));
      return { status: 400, body };
    };
    await expect(ann.in(roomId).wipe()).rejects.toThrow();
    return held;
  }

  async function handToBo(record, seq) {
    // Bo would pass over anything else, and so keep everything.
    expect(readRecord(record).type).toBe("epoch");
    bo.wire.inject({ type: "wipe", roomId, seq, record });
    await bo.room(roomId).session.drain();
  }

  test("erases nothing that was sent after it, when a device is handed it", async () => {
    // The host also holds back whatever would make the wipe void.
    ann.wire.outgoing = ({ type, record }) =>
      type === "send" && readRecord(record).type === "epoch"
        ? "malformed"
        : "pass";
    const { record } = await refuseWipe();
    ann.setOffline(true);
    await bo.say(roomId, "after");
    const { seq } = await bo.say(roomId, "long after");
    await handToBo(record, seq + 1);
    expect((await bo.texts(roomId)).slice(-2)).toEqual(["after", "long after"]);
  });

  test("is made void by the admin's device", async () => {
    const { record, replay } = await refuseWipe();
    await poll(() =>
      world.server.rows("SELECT seq FROM records WHERE kind = 'epoch'"),
    ).toHaveLength(2);
    const { seq } = await ann.say(roomId, "after");
    await sees(bo, ["before", "after"]);
    expect((await replay()).status).not.toBe(200);
    await handToBo(record, seq + 1);
    for (const device of [ann, bo])
      expect(await device.texts(roomId)).toEqual(["before", "after"]);
  });
});

test("a stranger's leave is refused, and tells nothing of the log", async () => {
  const eve = await world.person();
  const ownId = await eve.create("Elsewhere", "Eve");
  const answers = [];
  eve.wire.incoming = (event) => {
    if (event.type !== "pong") answers.push(event);
    return [event];
  };
  const leave = writeLeave(await strangerKeys(), roomId, "0".repeat(32), 1);
  await expect(sendByHand(eve, ownId, leave.bytes)).rejects.toThrow(
    "not-member",
  );
  expect(answers.at(-1)).toEqual({
    type: "refused",
    ref: expect.any(Number),
    code: "not-member",
  });
});

test("a newcomer is sent no record from before their invite", async () => {
  await ann.say(roomId, "too early");
  await bo.in(roomId).changeSetting({ type: "nickname", value: "Bodil" });
  await bo.settled(roomId);
  await ann.in(roomId).revokeInvite();
  const earlier = world.server.rows("SELECT kind, bytes FROM records");
  await ann.in(roomId).makeInvite();
  await ann.say(roomId, "in time");

  const cy = await world.person();
  const heard = [];
  cy.wire.incoming = (event) => (heard.push(pack(event)), [event]);
  await cy.join(ann.invite(roomId), "Cy");
  await sees(cy, ["in time"]);
  // Nor does an app that asks for them get them.
  const { socket } = cy.room(roomId).session;
  const page = { after: 0, through: Number.MAX_SAFE_INTEGER, limit: 100 };
  for (const stream of ["control", "content"])
    await socket.ask({ type: "page", roomId, stream, from: "oldest", ...page });

  // A record ends with a signature, which nothing else holds.
  const all = Buffer.concat(heard);
  const leaked = earlier.filter(({ bytes }) =>
    all.includes(Buffer.from(bytes.subarray(-64))),
  );
  expect(leaked.map(({ kind }) => kind)).toEqual([]);
});

test("a former admin who has the link cannot show a joiner a room of her own", async () => {
  const { governance } = (await ann.state(roomId)).ledger.value;
  await ann.in(roomId).handOver((await bo.state(roomId)).me.id);
  await poll(() => bo.info(roomId).isAdmin).toBe(true);
  await bo.in(roomId).makeInvite();
  const invite = readInvite(writeInvite(bo.invite(roomId), "app"));
  const { secret } = invite;
  const { bytes: record } = await epochByHand(ann, roomId, {
    succession: governance.succession,
    invites: [{ id: "0".repeat(32), createdAt: 1, after: 0, secret }],
  });
  const cy = await world.person();
  cy.wire.incoming = (event) => [
    event.type === "records"
      ? { ...event, entries: [{ seq: 1, record }] }
      : event,
  ];
  const { membership } = cy.messenger;
  await expect(membership.preview(invite)).rejects.toThrow("false-answer");
  // Only the pin tells her epoch from a true one.
  expect(await membership.preview({ ...invite, pin: undefined })).toMatchObject(
    {
      inviter: "Ann",
    },
  );
});
