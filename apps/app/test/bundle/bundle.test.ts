import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { writeInvite } from "@alcove/protocol";
import vectors from "@alcove/protocol/vectors.json";
import { PIN, poll, until, World } from "@alcove/testkit";
import { computeVectors } from "@alcove/testkit/vectors";
import { dependencies } from "react-native/package.json";
import { File, Paths } from "../standIns/fileSystem";
import { loadBundle } from "./bundle";
import builtIns from "./hermesBuiltIns.json";

const phone = loadBundle();
const { exported } = phone;
const protocol = phone.packageOf("deriveMaster");
afterAll(phone.stop);

const FILE = randomBytes(1_500_000);

test("the built-ins are those of the Hermes that React Native ships", () => {
  expect(builtIns.version).toBe(dependencies["hermes-compiler"]);
});

test("the context has neither Node's built-ins nor those that only V8 has", () => {
  const lacking = [
    "crypto",
    "Buffer",
    "require",
    "WebAssembly",
    "SharedArrayBuffer",
    "Intl.Segmenter",
    "[].toSorted",
  ];
  expect(
    lacking.filter((name) => phone.run(`typeof ${name}`) !== "undefined"),
  ).toEqual([]);
});

test("the bundle's protocol and crypto adapter give every pinned byte", async () => {
  expect(await computeVectors(protocol, exported("primitives"))).toEqual(
    vectors,
  );
});

describe("the bundle's account, with the real server", () => {
  const account = exported("account");
  const messenger = () => account.store.getState().messenger;
  const world = new World();
  let ann, roomId, words;

  async function messages() {
    const conversation = messenger().room(roomId).timeline();
    await conversation.open();
    await until(() => conversation.store.getState().isReady);
    await conversation.load(Infinity);
    conversation.close();
    const { rows } = conversation.store.getState();
    return Array.from(rows).filter(({ kind }) => kind === "message");
  }
  const texts = async () => (await messages()).map(({ text }) => text);

  const SAID = ["Grüße, שלום 👩‍👩‍👧", "こんにちは 🌱"];

  beforeAll(async () => {
    await world.start();
    ann = await world.person();
    roomId = await ann.create("Garden", "Ann");
    await account.load();
    words = account.newPhrase();
    await (await account.examine(words)).install(PIN, world.server.url);
  });
  // The app keeps what it cannot show anybody in its crash log.
  afterEach(() => {
    expect(exported("useDevice").getState().crashes).toEqual([]);
    expect(phone.logged).toEqual([]);
  });
  afterAll(async () => {
    await account.close();
    await world.dispose();
  });

  test("joins by a link, and chats and reacts both ways", async () => {
    const link = writeInvite(ann.invite(roomId), "app");
    await messenger().membership.join(protocol.readInvite(link), "Bo");
    await messenger().room(roomId).sendText(SAID[0]);
    await poll(() => ann.texts(roomId)).toEqual([SAID[0]]);
    await ann.say(roomId, SAID[1]);
    await poll(texts).toEqual(SAID);

    const [hers, his] = [await ann.messages(roomId), await messages()];
    await ann.in(roomId).react(hers[0].ref, "👍");
    await messenger().room(roomId).react(his[1].ref, "🎉");
    const reacted = ["👍", "🎉"].map((emoji) => ({ chips: [{ emoji }] }));
    await poll(messages).toMatchObject(reacted);
    await poll(() => ann.messages(roomId)).toMatchObject(reacted);
  });

  test("sends a file", async () => {
    const picked = new File(Paths.cache, "notes.bin");
    writeFileSync(picked.path, FILE);
    const room = messenger().room(roomId);
    const source = await exported("plaintext").open(picked.uri);
    const staged = await room.attachments.stage(
      { source, name: "notes.bin", mime: "application/octet-stream" },
      phone.run("({ signal: new AbortController().signal, onProgress() {} })"),
    );
    await room.sendFile(staged);
    await poll(() => ann.messages(roomId)).toHaveLength(3);
    const [, , { attachment }] = await ann.messages(roomId);
    const parts = [];
    await ann.in(roomId).attachments.read(attachment, async () => ({
      write: async (part) => parts.push(part),
      close: async () => {},
    }));
    expect(Buffer.concat(parts).equals(FILE)).toBe(true);
  });

  test("opens its vault by the PIN, and reads what it stored", async () => {
    account.lock();
    await expect(account.unlock("000001")).rejects.toThrow("wrong-pin");
    await account.unlock(PIN);
    await poll(texts).toEqual([...SAID, ""]);
  });

  test("restores the room from the phrase, and downloads and saves the file", async () => {
    await messenger().syncBackup();
    await account.erase();
    const candidate = await account.examine(words);
    expect(await candidate.findBackup(world.server.url)).toBe(true);
    await candidate.install(PIN, world.server.url);
    await poll(texts).toEqual([...SAID, ""]);
    const [, , { attachment }] = await messages();
    await exported("plaintext").save("notes.bin", (openSink) =>
      messenger().room(roomId).attachments.read(attachment, openSink),
    );
    const saved = new File(Paths.chosen, "notes.bin");
    expect(readFileSync(saved.path).equals(FILE)).toBe(true);
  });
});
