// The rule: an action ends as done, failed with nothing left behind, or pending
// where the user can see and cancel it. Each action meets a fault at its first
// write or frame, then at its second, and so on until it has no more.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { NO_RATE_LIMITS, PIN, TestServer } from "@alcove/testkit";
import { adminActions } from "./test/adminActions";
import { identityActions } from "./test/identityActions";
import { memberActions } from "./test/memberActions";
import { Scene, TOKEN } from "./test/scene";
import { trial } from "./test/trial";

const ACTIONS = [...memberActions, ...adminActions, ...identityActions];

const FAULTS = [
  { name: "one failure at write", part: "disk", isLasting: false },
  { name: "a dead link from frame", part: "link", isLasting: true },
  // These double the time, so they wait to be asked for.
  ...(process.env.ALL_FAULTS
    ? [
        { name: "a dead disk from write", part: "disk", isLasting: true },
        { name: "a brief cut at frame", part: "link", isLasting: false },
      ]
    : []),
];

/** Public methods that store nothing, or only repeat what an action left to do. */
const NOT_ACTIONS = {
  RoomHandle: "timeline",
  Draft: "edit",
  Membership: "serverOf leadsToNewServer isMember preview",
  Messenger: `room syncBackup countUnsent noteUnsavedDrafts redraw setAttended
    wake loseNetwork close`,
  Account: `load newPhrase examine unlock unlockWithBiometrics lock
    setForeground verifyPin isOwnPhrase close`,
  Candidate: "findBackup",
  PinProof: "phrase",
};

/** Until it is done no message can be sent, which every case needs. The backup's tests fail its write. */
const TESTED_APART = "RoomHandle.acceptLoss";

const server = new TestServer(NO_RATE_LIMITS);
const otherServer = new TestServer({ ...NO_RATE_LIMITS, creationToken: TOKEN });
let scene;

beforeAll(() => Promise.all([server.start(), otherServer.start()]));
afterAll(() => Promise.all([server.dispose(), otherServer.dispose()]));
beforeEach(() => (scene = new Scene(server, otherServer)).start());
afterEach(() => scene.dispose());

test.each(ACTIONS)(
  "$name",
  async (action) => {
    await action.begin?.(scene);
    for (const fault of FAULTS) {
      let nth = 1;
      while (await trial(scene, action, fault, nth)) nth++;
      // Every action writes, so no hit at all means that the fault is not wired in.
      if (fault.part === "disk") expect(nth).toBeGreaterThan(1);
    }
  },
  300_000,
);

/** The types' `private` is gone at run time, so it is read from the source. */
function publicMethods(object, file) {
  const source = file ? readFileSync(join(__dirname, "..", file), "utf8") : "";
  const prototype = file ? Object.getPrototypeOf(object) : {};
  return [object, prototype]
    .flatMap((it) => Object.entries(Object.getOwnPropertyDescriptors(it)))
    .filter(([, { value }]) => typeof value === "function")
    .map(([name]) => name)
    .filter((name) => name !== "constructor")
    .filter((name) => !RegExp(`private (\\w+ )?${name}\\b`).test(source));
}

test("every public method is in the table, or is no action", async () => {
  const { account, messenger, words } = scene.ann;
  await scene.found(scene.ann);
  const methods = Object.entries({
    RoomHandle: publicMethods(scene.room, "room/handle.ts"),
    Draft: publicMethods(scene.room.draft, "room/draft.ts"),
    Membership: publicMethods(messenger.membership, "rooms/membership.ts"),
    Messenger: publicMethods(messenger, "messenger.ts"),
    Account: publicMethods(account, "account/account.ts"),
    Candidate: publicMethods(await account.examine(words)),
    PinProof: publicMethods(await account.verifyPin(PIN)),
  }).flatMap(([owner, names]) => names.map((name) => `${owner}.${name}`));
  const known = new Set([
    TESTED_APART,
    ...ACTIONS.flatMap(({ covers }) => covers ?? []),
    ...Object.entries(NOT_ACTIONS).flatMap(([owner, names]) =>
      names.split(/\s+/).map((name) => `${owner}.${name}`),
    ),
  ]);
  expect(methods.sort()).toEqual([...known].sort());
});
