import { message } from "./picture";
import { also, inAnnsRoom, nothingWaits, said, stage } from "./steps";
import { inRoom, nothing } from "./trial";

const adds = (name, changes, ...gains) =>
  inRoom(
    (room) => (room.messages[name] = message(changes)),
    ...gains,
    "content",
  );

/** Leaves what `queue` adds as the only entry in the outbox, and "Not sent". */
async function refused(scene, queue) {
  const { ann, roomId, room } = scene;
  const { outbox } = await ann.state(roomId);
  for (const { id, body } of [...outbox.value])
    await (body.type === "text"
      ? room.deleteMessage({ id, seq: "queued" })
      : room.discard(body.target?.id ?? id));
  await ann.settled(roomId);
  ann.wire.outgoing = ({ type }) => (type === "send" ? "server-full" : "pass");
  await queue();
  await ann.when(roomId, () => !!outbox.value[0]?.failure);
  ann.wire.outgoing = () => "pass";
  return outbox.value[0].id;
}

const setting = (type, valueFor, edit) => ({
  name: `change the ${type}`,
  covers: "RoomHandle.changeSetting",
  prepare(scene) {
    const value = valueFor(scene);
    return {
      run: () => scene.room.changeSetting({ type, value }),
      done: inRoom(
        (room) => (edit ? edit(room, value) : (room[type] = value)),
        "setting",
      ),
    };
  },
});

const reaction = (on) => ({
  name: `turn a reaction ${on ? "on" : "off"}`,
  covers: "RoomHandle.react",
  async prepare(scene) {
    const ref = await said(scene, scene.bo, "old");
    if (!on) await scene.room.react(ref, "👍");
    return {
      run: () => scene.room.react(ref, "👍"),
      done: inRoom(
        (room) => (room.messages.old.chips = on ? ["👍"] : []),
        "content",
      ),
    };
  },
});

const reading = (receipts) => ({
  name: `mark as read, with receipts ${receipts ? "on" : "off"}`,
  async begin({ ann, bo, roomId }) {
    await ann.messenger.setRoomReceipts(roomId, receipts);
    // Receipts go only to those who have the room open.
    await bo.open(roomId);
  },
  async prepare(scene) {
    const { ann, bo, roomId } = scene;
    const { id } = await said(scene, bo, "news");
    return {
      async run() {
        const failures = [];
        const conversation = scene.room.timeline((it) => failures.push(it));
        await conversation.open();
        await conversation.load(Infinity);
        await ann.look(roomId, conversation, id);
        conversation.close();
        await new Promise(setImmediate);
        if (failures.length > 0) throw failures[0];
      },
      done({ ann, twin, bo }) {
        for (const { room } of [ann, twin, ...(receipts ? [bo] : [])])
          room.messages.news.isRead = true;
      },
    };
  },
});

export const memberActions = inAnnsRoom([
  {
    name: "send a text",
    covers: "RoomHandle.sendText",
    prepare: (scene) => ({
      run: () => scene.room.sendText(`new${scene.tag}`),
      done: adds("new"),
    }),
  },
  {
    name: "reply",
    covers: "RoomHandle.sendText",
    async prepare(scene) {
      const ref = await said(scene, scene.bo, "old");
      return {
        run: () => scene.room.sendText(`new${scene.tag}`, ref),
        done: adds("new", { quote: "old" }),
      };
    },
  },
  {
    name: "attach a file",
    prepare: (scene) => ({
      run: () => stage(scene),
      done: (all) => all.ann.files++,
    }),
  },
  {
    name: "send a file",
    covers: "RoomHandle.sendFile",
    async prepare(scene) {
      const file = await stage(scene);
      return {
        run: () => scene.room.sendFile(file, `new${scene.tag}`),
        done: adds("new", { type: "file" }, "blob"),
      };
    },
  },
  {
    name: "send the draft",
    covers: "Draft.send",
    async prepare(scene) {
      const { ann, bo, roomId, room, tag } = scene;
      await room.draft.setReplyTo(await said(scene, bo, "old"));
      await ann.saveDraft(roomId, "ne");
      return {
        run() {
          room.draft.edit(`new${tag}`);
          return room.draft.send();
        },
        done: also(
          adds("new", { quote: "old" }),
          (all) => (all.ann.draft = { text: "", replyTo: null }),
        ),
        // The field gets its text back, and keeps it if the disk allows.
        failed: [(all) => (all.ann.draft.text = `new${tag}`), nothing],
      };
    },
  },
  {
    name: "save the draft",
    covers: "Draft.save",
    prepare({ ann, roomId, tag }) {
      const done = (all) => (all.ann.draft.text = tag);
      // What was typed stays in the field, for the next save.
      const failed = [done, nothing];
      return { run: () => ann.saveDraft(roomId, tag), done, failed };
    },
  },
  {
    name: "choose what to reply to",
    covers: "Draft.setReplyTo",
    async prepare(scene) {
      const ref = await said(scene, scene.bo, "old");
      return {
        run: () => scene.room.draft.setReplyTo(ref),
        done: (all) => (all.ann.draft.replyTo = ref.id),
      };
    },
  },
  reaction(true),
  reaction(false),
  {
    name: "delete a sent file",
    covers: "RoomHandle.deleteMessage",
    async prepare(scene) {
      const file = await stage(scene);
      const id = await scene.room.sendFile(file, `old${scene.tag}`);
      return {
        run: () => scene.room.deleteMessage({ id, seq: "queued" }),
        done: also(
          inRoom((room) => delete room.messages.old, "blob gone", "content"),
          (all) => all.ann.files--,
        ),
      };
    },
  },
  {
    name: "delete a queued message",
    covers: "RoomHandle.deleteMessage",
    async prepare(scene) {
      scene.ann.setOffline(true);
      const id = await scene.room.sendText(`old${scene.tag}`);
      return {
        run: () =>
          scene.room
            .deleteMessage({ id, seq: "queued" })
            .finally(() => scene.reconnect()),
        done: also(nothingWaits, (all) => (all.ann.room.messages = {})),
        failed: [also(nothingWaits, adds("old"))],
      };
    },
  },
  {
    name: "delete a message whose ack was lost",
    covers: "RoomHandle.deleteMessage",
    async prepare(scene) {
      const { ann, bo, twin, roomId, tag } = scene;
      const { incoming } = ann.wire;
      ann.wire.incoming = () => [];
      const id = await scene.room.sendText(`old${tag}`);
      for (const device of [bo, twin])
        await device.when(roomId, (it) => it.summary.value.latest?.id === id);
      ann.setOffline(true);
      ann.wire.incoming = incoming;
      return {
        run: () =>
          scene.room
            .deleteMessage({ id, seq: "queued" })
            .finally(() => scene.reconnect()),
        done: also(
          nothingWaits,
          inRoom((room) => delete room.messages.old, "content"),
        ),
        failed: [nothingWaits],
      };
    },
  },
  setting("name", ({ tag }) => `Garden${tag}`),
  setting(
    "nickname",
    ({ tag }) => `Ann${tag}`,
    (room, name) => Object.assign(room, { admin: name, members: [name, "Bo"] }),
  ),
  setting("retention", ({ ann, roomId }) =>
    ann.info(roomId).retention === "7d" ? "30d" : "7d",
  ),
  setting("ice", ({ tag }) => [{ urls: [`stun:127.0.0.1:${tag.slice(2)}`] }]),
  {
    name: "retry a message",
    covers: "RoomHandle.retry",
    async prepare(scene) {
      const { room, tag } = scene;
      const id = await refused(scene, () => room.sendText(`new${tag}`));
      return {
        run: () => room.retry(id),
        done: also(adds("new"), nothingWaits),
      };
    },
  },
  {
    name: "discard a setting",
    covers: "RoomHandle.discard",
    async prepare(scene) {
      const id = await refused(scene, () =>
        scene.room.changeSetting({ type: "name", value: "Yard" }),
      );
      return { run: () => scene.room.discard(id), done: nothingWaits };
    },
  },
  reading(true),
  reading(false),
]);
