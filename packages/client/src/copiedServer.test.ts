// What someone learns of backups from a raw copy of a running server's folder.
import { cpSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { deriveBackupKeys } from "@alcove/protocol";
import {
  nodePrimitives as crypto,
  scratchFolder,
  World,
} from "@alcove/testkit";

let world, copy, files;
const joiners = [];

beforeAll(async () => {
  world = await new World().start();
  const { roomId, people } = await world.group("Ann");
  for (let n = 0; n < 7; n++) {
    const person = await world.person();
    await person.join(people[0].invite(roomId), `P${n}`);
    await person.say(roomId, "hello");
    await person.backedUp();
    joiners.push({
      memberId: (await person.state(roomId)).me.id,
      backupId: (await deriveBackupKeys(crypto, person.parts.master)).id,
    });
  }
  cpSync(world.server.dataDir, (copy = scratchFolder()), {
    recursive: true,
    preserveTimestamps: true,
  });
  files = readdirSync(copy, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => ({ path, bytes: readFileSync(path) }));
}, 60_000);
afterAll(async () => {
  await world.dispose();
  rmSync(copy, { recursive: true });
});

const backupIds = () => joiners.map(({ backupId }) => backupId);
const holders = () =>
  files.filter(({ bytes }) => backupIds().some((id) => bytes.includes(id)));
/** The backup ids in these bytes, by where each first appears. */
const idsIn = (bytes) =>
  backupIds()
    .filter((id) => bytes.includes(id))
    .sort((a, b) => bytes.indexOf(a) - bytes.indexOf(b));

test("the order of commits ties no member to a backup", () => {
  const { bytes: log } = files.find(({ path }) => path.endsWith("-wal"));
  const lastBefore = (place) =>
    idsIn(log).findLast((id) => log.indexOf(id) < place);
  expect(joiners.every(({ memberId }) => log.includes(memberId))).toBe(true);
  const tied = joiners.filter(
    ({ memberId, backupId }) => lastBefore(log.indexOf(memberId)) === backupId,
  );
  expect(tied).toHaveLength(0);
});

test("backups lie in the order of their ids, in one file that holds no member and has no date", () => {
  expect(holders()).toHaveLength(1);
  const [{ path, bytes }] = holders();
  expect(idsIn(bytes)).toEqual(backupIds().sort());
  expect(joiners.some(({ memberId }) => bytes.includes(memberId))).toBe(false);
  expect(statSync(path).mtimeMs).toBe(0);
  for (const backup of world.server.backups())
    expect(Object.keys(backup)).toEqual(["id", "cipher"]);
});
