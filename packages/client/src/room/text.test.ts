import { bodySchemas, pack, readRecord, tryParse } from "@alcove/protocol";
import { sealByHand, sendByHand, poll, World } from "@alcove/testkit";
import { excerptOf } from "./ingest/preview";

/** One character, of 7 code points and 25 bytes. */
const FAMILY = "👨‍👩‍👧‍👦";

let world, roomId, ann, bo;
beforeEach(async () => {
  world = await new World().start();
  const group = await world.group("Ann", "Bo");
  [roomId, ann, bo] = [group.roomId, ...group.people];
});
afterEach(() => world.dispose());

const boReads = (texts) => poll(() => bo.texts(roomId), 5000).toEqual(texts);
const namesFor = (device) =>
  device
    .info(roomId)
    .members.map(({ name }) => name)
    .sort();
const sendUnchecked = async (device, body) =>
  sendByHand(device, roomId, (await sealByHand(device, roomId, body)).bytes);

test("a joined emoji counts as one character, within 30,000 bytes", async () => {
  const mostCharacters = FAMILY + "x".repeat(3999);
  const mostBytes = FAMILY.repeat(1200);
  for (const text of [mostCharacters, mostBytes]) {
    await ann.say(roomId, text);
    await expect(ann.in(roomId).sendText(`${text}x`)).rejects.toThrow(
      "too-long",
    );
    await sendUnchecked(ann, { type: "text", text: `${text}x` });
  }
  await boReads([mostCharacters, "<unreadable>", mostBytes, "<unreadable>"]);
});

test("the longest caption fits in an envelope beside the largest attachment", async () => {
  const most = Number.MAX_SAFE_INTEGER;
  const body = {
    type: "image",
    text: FAMILY.repeat(1200),
    replyTo: { id: roomId, seq: most },
    attachment: {
      ...{ blobId: "0".repeat(32), size: 100 * 1024 * 1024 },
      ...{ fileKey: new Uint8Array(32), cipherHash: new Uint8Array(32) },
      ...{ name: "🌱".repeat(255), mime: "🌱".repeat(255) },
      ...{ width: most, height: most, thumbCipher: new Uint8Array(32 * 1024) },
    },
  };
  expect(tryParse(bodySchemas.content, pack(body))).toEqual(body);
  const { bytes } = await sealByHand(ann, roomId, body);
  expect(readRecord(bytes).type).toBe("envelope");
});

test("the longest names pass through a join, a setting and a change of key", async () => {
  const [nickname, name] = [FAMILY.repeat(10), FAMILY.repeat(20)];
  const change = (type, value) => ann.in(roomId).changeSetting({ type, value });
  await expect(change("nickname", `${nickname}x`)).rejects.toThrow("too-long");
  await expect(change("name", `${name}x`)).rejects.toThrow("too-long");
  await change("name", name);
  const cy = await world.person();
  await cy.join(ann.invite(roomId), nickname);
  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).makeInvite();
  const di = await world.person();
  await di.join(ann.invite(roomId), "Di");
  expect(di.info(roomId).title).toBe(name);
  expect(namesFor(di)).toEqual(["Ann", "Bo", "Di", nickname]);
});

test("a filler is no message and no name, and hides no namesake", async () => {
  const actions = ann.in(roomId);
  await expect(actions.sendText("\uffa0")).rejects.toThrow("blank");
  for (const type of ["name", "nickname"])
    await expect(
      actions.changeSetting({ type, value: "\uffa0" }),
    ).rejects.toThrow("blank");
  for (const [value, names] of [
    ["\uffa0", [/^Bo$/, /^Member #/]],
    ["Bo\uffa0", [/^Bo #/, /^Bo\uffa0 #/]],
  ]) {
    await sendUnchecked(ann, { type: "nickname", value });
    await poll(() => namesFor(bo)).toEqual(
      names.map((it) => expect.stringMatching(it)),
    );
  }
});

test("an excerpt ends between characters", async () => {
  await ann.say(roomId, `x${FAMILY.repeat(200)}`);
  await poll(() => bo.listing(roomId).preview?.text, 5000).toBe(
    `x${FAMILY.repeat(139)}`,
  );
});

test("in an excerpt, a line that runs the other way keeps its direction", () => {
  const excerpts = ["Hello everyone\nשלום לכולם!", "שלום\n\nHello!\n🙂"].map(
    (text) => excerptOf({ type: "text", text }),
  );
  expect(excerpts).toEqual([
    "Hello everyone \u2068שלום לכולם!\u2069",
    "שלום \u2068Hello!\u2069 🙂",
  ]);
});
