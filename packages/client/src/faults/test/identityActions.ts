import { until } from "@alcove/testkit";
import { tokenSetting } from "../../backup/preferences";
import { look, markServer, NO_ROOM } from "./picture";
import { isOpen, TOKEN } from "./scene";
import { stage } from "./steps";
import { nothing, onBoth } from "./trial";

const GARDEN = { kind: "group", name: "Garden", nickname: "Ann" };

const shared = (scene) => scene.found(scene.ann, scene.bo);

const founds = (all) => {
  const room = {
    name: "Garden",
    retention: "off",
    ice: [],
    members: ["Ann"],
    admin: "Ann",
    invites: 1,
    messages: {},
  };
  onBoth((it) => Object.assign(it, { rooms: ["member"], room }))(all);
  all.server = ["room", "epoch"];
};

const joins =
  (...gains) =>
  (all) => {
    const { room } = all.bo;
    room.members = ["Ann", "Bo"];
    onBoth((it) => Object.assign(it, { rooms: ["member"], room }))(all);
    all.server = gains;
  };

const isOut = onBoth((it) => Object.assign(it, NO_ROOM, { waiting: [] }));

function leavesBo(all) {
  isOut(all);
  Object.assign(all.bo.room, { members: ["Bo"], invites: 0 });
  all.server = ["leave", "epoch"];
}

/** Has Ann in Bo's room, unless the last case left her there. */
async function visit(scene) {
  if (!scene.members.includes(scene.ann))
    await scene.found(scene.bo, scene.ann);
}

/** Each entry into a room reads its whole log, which every case lengthens. */
async function visitShortRoom(scene) {
  const { head } = markServer(scene);
  if (head === 0 || head > 20) await scene.found(scene.bo, scene.ann);
}

const membershipActions = [
  {
    name: "create a room",
    covers: "Membership.create",
    async prepare(scene) {
      await scene.forgetRooms();
      scene.roomId = null;
      return {
        run: async () => (scene.roomId = await scene.membership.create(GARDEN)),
        done: founds,
      };
    },
  },
  {
    name: "offer a token",
    covers: "Membership.offerToken",
    begin: ({ ann, otherServer }) =>
      ann.messenger.changeServer(otherServer.url),
    async prepare(scene) {
      const { ann, otherServer, membership } = scene;
      const { backup, backupSync } = ann.parts;
      await scene.forgetRooms();
      await backupSync.change(() =>
        backup.setSetting(tokenSetting(otherServer.url), ""),
      );
      const id = (scene.roomId = await membership.create(GARDEN));
      await until(() => ann.listing(id)?.refusal === "token-needed");
      return { run: () => membership.offerToken(id, TOKEN), done: founds };
    },
  },
  {
    name: "join",
    covers: "Membership.join",
    async prepare(scene) {
      const { ann, bo } = scene;
      if (!scene.roomId || scene.members.includes(ann)) await scene.found(bo);
      const invite = bo.invite(scene.roomId);
      return {
        run: (signal) => scene.membership.join(invite, "Ann", signal),
        done: joins("join"),
      };
    },
  },
  {
    name: "join again after a removal",
    covers: "Membership.join",
    async prepare(scene) {
      await visitShortRoom(scene);
      const { ann, bo, roomId } = scene;
      const member = bo.info(roomId).members.find(({ isMe }) => !isMe);
      if (member) {
        await bo.in(roomId).removeMember(member.id);
        await bo.in(roomId).makeInvite();
        await until(() => !scene.members.includes(ann));
      }
      const invite = bo.invite(roomId);
      return {
        run: (signal) => scene.membership.join(invite, "Ann", signal),
        done: joins("join"),
      };
    },
  },
  {
    name: "reclaim a room that the backup lost",
    covers: "Membership.reclaim",
    async prepare(scene) {
      await visitShortRoom(scene);
      await scene.forgetRooms([scene.ann, scene.twin]);
      const invite = scene.bo.invite(scene.roomId);
      return {
        run: (signal) => scene.membership.reclaim(invite, signal),
        done: joins(),
      };
    },
  },
  {
    name: "leave",
    covers: "Membership.leave",
    async prepare(scene) {
      await visit(scene);
      return {
        run: () => scene.membership.leave(scene.roomId),
        done: leavesBo,
      };
    },
  },
  {
    name: "leave as the last member",
    covers: "Membership.leave",
    async prepare(scene) {
      if (!scene.members.includes(scene.ann)) {
        await scene.found(scene.ann);
        await scene.room.sendFile(await stage(scene));
      }
      return {
        run: () => scene.membership.leave(scene.roomId),
        done(all) {
          isOut(all);
          all.ann.files = 0;
          all.server = ["room gone", "blob gone"];
        },
      };
    },
  },
  {
    name: "abandon a leave",
    covers: "Membership.abandonLeaves",
    async prepare(scene) {
      await visit(scene);
      scene.ann.setOffline(true);
      await scene.membership.leave(scene.roomId);
      return {
        run: () =>
          scene.membership
            .abandonLeaves(scene.server.url)
            .finally(() => scene.reconnect()),
        done: isOut,
        failed: [leavesBo],
      };
    },
  },
];

const messengerActions = [
  {
    name: "set a preference",
    covers: "Messenger.setPreference",
    prepare: ({ ann, tag }) => ({
      run: () => ann.messenger.setPreference("theme", tag),
      done: onBoth((it) => (it.preferences.theme = tag)),
    }),
  },
  {
    name: "switch a room's receipts",
    covers: "Messenger.setRoomReceipts",
    begin: shared,
    prepare({ ann, roomId }) {
      const on = ann.view.roomsWithoutReceipts.length > 0;
      return {
        run: () => ann.messenger.setRoomReceipts(roomId, on),
        done: onBoth((it) => (it.roomsWithoutReceipts = on ? [] : [roomId])),
      };
    },
  },
  {
    name: "change the server",
    covers: "Messenger.changeServer",
    async prepare({ ann, server, otherServer }) {
      const isHome = ann.view.preferences.server === server.url;
      const { url } = isHome ? otherServer : server;
      return {
        run: (signal) => ann.messenger.changeServer(url, signal),
        done: onBoth((it) => (it.preferences.server = url)),
      };
    },
  },
  {
    name: "remember an emoji",
    covers: "Messenger.rememberEmoji",
    prepare: ({ ann, tag }) => ({
      run: () => ann.messenger.rememberEmoji(tag),
      done: (all) => all.ann.recentEmoji.unshift(tag),
    }),
  },
];

async function candidateFor({ ann, server }) {
  const candidate = await ann.account.examine(ann.words);
  await candidate.findBackup(server.url);
  return candidate;
}

let newWords;

const accountActions = [
  {
    name: "restore an identity",
    covers: "Candidate.install",
    begin: shared,
    async prepare(scene) {
      const { ann, twin, pin, server } = scene;
      await ann.account.erase();
      const candidate = await candidateFor(scene);
      const restored = {
        ...(await look(scene, twin)),
        pin,
        hasBiometricKey: false,
      };
      return {
        run: () => candidate.install(pin, server.url),
        done: (all) => (all.ann = restored),
      };
    },
  },
  {
    name: "put a new identity in place of another",
    covers: "Candidate.install",
    async prepare(scene) {
      const { ann, pin, server, tag } = scene;
      if (!isOpen(ann) || !ann.account.isOwnPhrase(ann.words))
        await (await candidateFor(scene)).install(pin, server.url);
      await ann.messenger.rememberEmoji(tag);
      const candidate = await ann.account.examine(
        (newWords ??= ann.account.newPhrase()),
      );
      return {
        run: () => candidate.install(pin, server.url),
        done: (all) => (all.ann.recentEmoji = []),
        // Two steps: the erasure, which its user has confirmed, can end alone.
        failed: [nothing, (all) => (all.ann = { phase: "empty" })],
      };
    },
  },
  {
    name: "replace a forgotten PIN",
    covers: "Candidate.install",
    begin: shared,
    async prepare(scene) {
      const { nextPin, server } = scene;
      const candidate = await candidateFor(scene);
      return {
        run: () => candidate.install(nextPin, server.url),
        done: (all) => (all.ann.pin = nextPin),
      };
    },
  },
  {
    name: "change the PIN",
    covers: "PinProof.changePin",
    prepare: ({ ann, pin, nextPin }) => ({
      run: async () => (await ann.account.verifyPin(pin)).changePin(nextPin),
      done: (all) => (all.ann.pin = nextPin),
    }),
  },
  ...[true, false].map((on) => ({
    name: `turn biometrics ${on ? "on" : "off"}`,
    covers: "Account.setBiometrics",
    async prepare({ ann }) {
      await ann.account.setBiometrics(!on);
      return {
        run: () => ann.account.setBiometrics(on),
        done: (all) =>
          Object.assign(all.ann, { biometricEnabled: on, hasBiometricKey: on }),
      };
    },
  })),
  {
    name: "erase the device",
    covers: "Account.erase",
    begin: shared,
    async prepare(scene) {
      const { ann, pin, server } = scene;
      if (!isOpen(ann))
        await (await candidateFor(scene)).install(pin, server.url);
      return {
        run: () => ann.account.erase(),
        done: (all) => (all.ann = { phase: "empty" }),
      };
    },
  },
];

export const identityActions = [
  ...membershipActions,
  ...messengerActions,
  ...accountActions,
];
