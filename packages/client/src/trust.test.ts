// What each party cannot do, where no other test shows it.
import { randomBytes } from "node:crypto";
import {
  deriveBackupKeys,
  openEnvelope,
  pack,
  readRecord,
  toHex,
  unpack,
} from "@alcove/protocol";
import {
  holdsText,
  keysWithHostsHelp,
  nodePrimitives as crypto,
  sealByHand,
  sendByHand,
  World,
} from "@alcove/testkit";

let world;
beforeEach(async () => (world = await new World().start()));
afterEach(() => world.dispose());

const stateOf = (device, roomId) => device.state(roomId);

test("neither the server's disk nor its operator sees a room's name, a nickname or a text", async () => {
  const words = Array.from({ length: 6 }, () => randomBytes(8).toString("hex"));
  const [name, newName, admin, member, newNickname, text] = words;
  const [ann, bo] = [await world.person(), await world.person()];
  const roomId = await ann.create(name, admin);
  await bo.join(ann.invite(roomId), member);
  await ann.in(roomId).changeSetting({ type: "name", value: newName });
  await bo.in(roomId).changeSetting({ type: "nickname", value: newNickname });
  await bo.say(roomId, text);
  await ann.in(roomId).revokeInvite();
  await Promise.all([ann.backedUp(), bo.backedUp()]);

  const seen = Buffer.concat([
    world.server.files(),
    Buffer.from(world.server.log),
    ...[...ann.wire.sent, ...bo.wire.sent].map(pack),
  ]);
  expect(holdsText(seen, roomId)).toBe(true);
  expect(words.filter((word) => holdsText(seen, word))).toEqual([]);
});

test("on the server's disk no id or key ties a backup to its owner's room", async () => {
  const { roomId, people } = await world.group("Ann");
  const [ann] = people;
  await ann.say(roomId, "hello");
  await ann.backedUp();
  const { master } = ann.parts;
  const keys = await deriveBackupKeys(crypto, master);
  const { me } = await stateOf(ann, roomId);
  const bytesOf = (...tables) =>
    Buffer.from(
      pack(tables.map((it) => world.server.rows(`SELECT * FROM "${it}"`))),
    );
  const others = world.server
    .rows("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({ name }) => name);
  const holds = (bytes, hex) =>
    holdsText(bytes, hex) ||
    bytes.includes(Buffer.from(hex.replaceAll("-", ""), "hex"));
  const marks = [
    keys.id,
    toHex(keys.signingKey),
    roomId,
    me.id,
    toHex(me.signingKey),
  ];
  const foundIn = (bytes) => marks.filter((mark) => holds(bytes, mark));

  expect(foundIn(Buffer.from(pack(world.server.backups())))).toEqual([keys.id]);
  expect(foundIn(bytesOf(...others))).toEqual(marks.slice(2));
});

test.each([
  ["speak", () => ({ type: "text", text: "forged" })],
  ["react", (target) => ({ type: "reaction", target, emoji: "👍", on: true })],
  ["mark read", (readUpTo) => ({ type: "receipt", readUpTo })],
])(
  "a member cannot %s as another, even with the server's help",
  async (_, bodyAbout) => {
    const { roomId, people } = await world.group("Ann", "Bo", "Cy");
    const [ann, bo, cy] = people;
    const ref = await ann.say(roomId, "hello");
    const before = await ann.messages(roomId);
    async function annAfter({ bytes: record }) {
      const seq = ann.room(roomId).summary.value.cursor + 1;
      ann.wire.inject({ type: "message", roomId, seq, record });
      await ann.room(roomId).session.drain();
      return ann.messages(roomId);
    }
    const { id } = (await stateOf(cy, roomId)).me;
    const sender = { ...(await stateOf(bo, roomId)).me, id };
    const forged = await sealByHand(bo, roomId, bodyAbout(ref), { sender });
    await expect(sendByHand(bo, roomId, forged.bytes)).rejects.toThrow(
      "not-member",
    );
    expect(await annAfter(forged)).toEqual(before);

    // Cy's own does show, so the forgery failed on its signature alone.
    const own = await sealByHand(cy, roomId, bodyAbout(ref));
    expect(await annAfter(own)).not.toEqual(before);
  },
);

describe("with every record from the server's disk", () => {
  const stored = (type) =>
    world.server
      .rows("SELECT bytes FROM records WHERE bytes IS NOT NULL ORDER BY seq")
      .map(({ bytes }) => readRecord(Uint8Array.from(bytes)))
      .filter((record) => record.type === type)
      .map((record) => record.fields);

  /** The texts that open under any of these keys. */
  async function readableWith(keys, admin, roomId) {
    const { epochs } = (await stateOf(admin, roomId)).ledger.value;
    return stored("envelope").flatMap((envelope) => {
      const epoch = epochs.find(({ number }) => number === envelope.epoch);
      const plain = keys
        .map((key) => key && openEnvelope(crypto, envelope, { ...epoch, key }))
        .find(Boolean);
      return (plain && unpack(plain).text) || [];
    });
  }

  test("a link opens only what was sent while it was live", async () => {
    const { roomId, people } = await world.group("Ann");
    const [ann] = people;
    await ann.say(roomId, "before");
    await ann.in(roomId).revokeInvite();
    await ann.in(roomId).makeInvite();
    const { secret } = ann.invite(roomId);
    await ann.say(roomId, "during");
    await ann.in(roomId).revokeInvite();
    await ann.say(roomId, "after");
    const keys = await keysWithHostsHelp(world.server, null, [secret]);
    expect(await readableWith(keys, ann, roomId)).toEqual(["during"]);
  });

  test.each([
    ["left", (_, bo, roomId) => bo.messenger.membership.leave(roomId)],
    ["was removed", (ann, _, roomId, id) => ann.in(roomId).removeMember(id)],
  ])("a member who %s opens nothing after the key change", async (_, part) => {
    const { roomId, people } = await world.group("Ann", "Bo");
    const [ann, bo] = people;
    const { secret } = ann.invite(roomId);
    const { me } = await stateOf(bo, roomId);
    await ann.say(roomId, "during");
    await part(ann, bo, roomId, me.id);
    await ann.when(roomId, ({ ledger }) => ledger.value.epochs.length > 1);
    await ann.say(roomId, "after");
    const keys = await keysWithHostsHelp(world.server, me, [secret]);
    expect(await readableWith(keys, ann, roomId)).toEqual(["during"]);
  });
});
