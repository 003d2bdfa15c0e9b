import { deriveBackupKeys } from "@alcove/protocol";
import { poll, World } from "@alcove/testkit";
import { fetchBackup, putBackup } from "./remote";

let world, ann, roomId;
beforeEach(async () => {
  world = await new World().start();
  ann = await world.person();
  roomId = await ann.create("Garden", "Ann");
  await ann.backedUp();
});
afterEach(() => world.dispose());

/** The backup on the server, as a device with a later release has it. */
async function onServer() {
  const { crypto } = ann.ports;
  const keys = await deriveBackupKeys(crypto, ann.parts.master);
  const rest = ann.parts.servers.rest(ann.server);
  const { backup, hash } = await fetchBackup(crypto, rest, keys);
  const put = (next) => putBackup(crypto, rest, keys, next, hash);
  return { backup, put };
}

test("a later release's fields outlast this device's restart and its own changes", async () => {
  const { backup: plain, put } = await onServer();
  const entry = plain.rooms[roomId];
  const later = { later: { counter: 1, value: "kept" } };
  const grown = {
    ...plain,
    ...later,
    rooms: {
      [roomId]: {
        ...entry,
        ...later,
        standing: { ...entry.standing, ...later },
        title: { ...entry.title, ...later },
        anchor: { ...entry.anchor, ...later },
        read: { id: roomId, seq: 1, ...later },
      },
    },
    settings: { font: { counter: 1, value: "large", ...later } },
  };
  expect(await put(grown)).toBe(true);
  await ann.backedUp();
  // A device of protocol 1 writes them away, so only this one's disk has them.
  expect(await (await onServer()).put(plain)).toBe(true);
  ann.wire.isOffline = true;
  await ann.restart();
  expect(ann.parts.backup.document).toEqual(grown);

  ann.setOffline(false);
  await ann.messenger.setPreference("theme", "sepia");
  await ann.backedUp();
  expect((await onServer()).backup).toEqual({
    ...grown,
    settings: { ...grown.settings, theme: { counter: 1, value: "sepia" } },
  });
});

test("a later release's fields on a room that was left outlast the sending of its leave", async () => {
  const { backup, put } = await onServer();
  const { server, standing } = backup.rooms[roomId];
  const left = {
    server,
    standing: {
      ...standing,
      step: standing.step + 1,
      joined: false,
      pendingLeave: { stay: null },
    },
    title: { seq: 0, text: "" },
    later: "kept",
  };
  await put({ ...backup, rooms: { [roomId]: left } });
  await ann.backedUp();
  const entry = () => ann.parts.backup.document.rooms[roomId];
  await poll(() => entry().standing.pendingLeave).toBe(undefined);
  expect(entry()).toMatchObject({ later: "kept", standing: { joined: false } });
});
