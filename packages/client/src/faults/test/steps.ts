import { bytesSource } from "@alcove/testkit";

const watcher = { signal: new AbortController().signal, onProgress() {} };

export const stage = ({ room }) =>
  room.attachments.stage(
    { source: bytesSource(new Uint8Array(100)), name: "a.txt", mime: "a/b" },
    watcher,
  );

export const also =
  (...edits) =>
  (all) =>
    edits.forEach((edit) => edit(all));

export const nothingWaits = (all) => (all.ann.waiting = []);

export async function said(scene, device, name) {
  const ref = await device.say(scene.roomId, name + scene.tag);
  await scene.settle();
  return ref;
}

/** These begin in a room of Ann's that Bo has joined. */
export const inAnnsRoom = (actions) =>
  actions.map((action) => ({
    ...action,
    async begin(scene) {
      await scene.found(scene.ann, scene.bo);
      await action.begin?.(scene);
    },
  }));
