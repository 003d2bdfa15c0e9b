import { holdsText, poll, World } from "@alcove/testkit";

let world, roomId, ann, draft;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann],
  } = await world.group("Ann"));
  ({ draft } = ann.in(roomId));
});
afterEach(() => world.dispose());

const failWrites = (isFailing) =>
  (ann.storage.beforeWrite = () => {
    if (isFailing) throw new Error("disk full");
  });

test("a composer that comes back has the latest text, saved or not", async () => {
  await ann.saveDraft(roomId, "long sent");
  draft.edit("one more");
  expect((await ann.draft(roomId)).text).toBe("one more");
  await ann.restart();
  expect((await ann.draft(roomId)).text).toBe("one more");
});

test("sending takes the text and the reply, and keeps what is typed meanwhile", async () => {
  await draft.setReplyTo(await ann.say(roomId, "question"));
  draft.edit("answer");
  const sending = draft.send();
  expect(draft.store.getState().text).toBe("");
  draft.edit("and also");
  await sending;
  await ann.restart();
  expect(await ann.draft(roomId)).toEqual({ text: "and also", replyTo: null });
  await poll(() => ann.messages(roomId)).toMatchObject([
    { text: "question" },
    { text: "answer", quote: { excerpt: "question" }, tick: "sent" },
  ]);
});

test("a text that cannot be queued comes back, and is not sent", async () => {
  draft.edit("careful");
  failWrites(true);
  await expect(draft.send()).rejects.toThrow("device-storage");
  expect(draft.store.getState().text).toBe("careful");
  failWrites(false);
  await ann.say(roomId, "other");
  expect(await ann.texts(roomId)).toEqual(["other"]);
});

test("what is unsaved as the page goes is sealed into a note, and used once", async () => {
  failWrites(true);
  draft.edit("kumquat");
  ann.messenger.noteUnsavedDrafts();
  await ann.relaunch();
  const [note] = ann.notes.values();
  expect(holdsText(Buffer.from(note, "base64"), "kumquat")).toBe(false);
  failWrites(false);
  await ann.restart();
  expect((await ann.draft(roomId)).text).toBe("kumquat");
  await poll(() => ann.notes.size).toBe(0);
});
