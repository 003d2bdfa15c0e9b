import { joinByHand, until } from "@alcove/testkit";
import { countFiles } from "./picture";
import { also, inAnnsRoom, nothingWaits, said, stage } from "./steps";
import { inRoom } from "./trial";

const pendingOf = ({ room }) => room.store.getState().pending;
const idOf = ({ ann, roomId }, name) =>
  ann.info(roomId).members.find((member) => member.name.startsWith(name))?.id;

const invitesOf = async ({ ann, roomId }) =>
  (await ann.state(roomId)).ledger.value.governance.invites.length;

export const adminActions = inAnnsRoom([
  {
    name: "make an invite",
    covers: "RoomHandle.makeInvite",
    request: "invite",
    async prepare(scene) {
      if (await invitesOf(scene)) await scene.room.revokeInvite();
      return {
        run: (signal) => scene.room.makeInvite(signal),
        done: inRoom((room) => (room.invites = 1), "epoch"),
      };
    },
  },
  {
    name: "revoke the invite",
    covers: "RoomHandle.revokeInvite",
    request: "revoke",
    async prepare(scene) {
      if (!(await invitesOf(scene))) await scene.room.makeInvite();
      return {
        run: (signal) => scene.room.revokeInvite(signal),
        done: inRoom((room) => (room.invites = 0), "epoch"),
      };
    },
  },
  {
    name: "remove a member",
    covers: "RoomHandle.removeMember",
    request: "remove",
    async prepare(scene) {
      if (!idOf(scene, "Cy")) {
        if (!(await invitesOf(scene))) await scene.room.makeInvite();
        // From the twin, since a socket is not told of what it sent itself.
        await scene.settle();
        await joinByHand(scene.twin, scene.roomId, "Cy");
        scene.twin.wire.cut();
      }
      const left = { members: ["Ann", "Bo"], invites: 0 };
      return {
        run: (signal) => scene.room.removeMember(idOf(scene, "Cy"), signal),
        done: inRoom((room) => Object.assign(room, left), "epoch"),
      };
    },
  },
  {
    name: "hand the room over",
    covers: "RoomHandle.handOver",
    request: "hand-over",
    async prepare(scene) {
      const { bo, roomId } = scene;
      if (bo.info(roomId).isAdmin)
        await bo.in(roomId).handOver(idOf(scene, "Ann"));
      const handed = { admin: "Bo", invites: 0 };
      return {
        run: (signal) => scene.room.handOver(idOf(scene, "Bo"), signal),
        done: inRoom((room) => Object.assign(room, handed), "epoch"),
      };
    },
  },
  {
    name: "wipe",
    covers: "RoomHandle.wipe",
    request: "wipe",
    async prepare(scene) {
      if (countFiles(scene.ann) === 0)
        await scene.room.sendFile(await stage(scene));
      await said(scene, scene.bo, "old");
      return {
        run: (signal) => scene.room.wipe(signal),
        done: also(
          inRoom((room) => (room.messages = {}), "blob gone", "epoch"),
          (all) => (all.ann.files = 0),
        ),
      };
    },
  },
  {
    name: "dismiss a missed wipe",
    covers: "RoomHandle.discard",
    async prepare(scene) {
      const { wire } = scene.ann;
      const { request } = wire;
      const cancel = new AbortController();
      wire.request = async (it, pass) => {
        if (it.method !== "DELETE") return pass(it);
        cancel.abort();
        throw new Error("Lost.");
      };
      if (pendingOf(scene).length === 0)
        await expect(scene.room.wipe(cancel.signal)).rejects.toThrow();
      wire.request = request;
      await until(() => pendingOf(scene)[0]?.state === "missed");
      const [{ id }] = pendingOf(scene);
      return { run: () => scene.room.discard(id), done: nothingWaits };
    },
  },
]);
