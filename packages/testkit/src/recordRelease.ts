// Keeps what today's code writes, for later releases to open:
// pnpm exec tsx packages/testkit/src/recordRelease.ts NUMBER
import { cpSync, existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { PIN } from "./device";
import { REPOSITORY } from "./files";
import { bytesSource } from "./folderFiles";
import { RELEASED_FILE, releasedDevice, releasedServer } from "./released";
import { until } from "./until";
import { World } from "./world";
import type { Device } from "./device";

async function converse(ann: Device, bo: Device): Promise<string> {
  const roomId = await ann.create("Garden", "Ann");
  const shows = (device: Device, text: string) =>
    until(async () => (await device.texts(roomId)).includes(text));
  await bo.join(ann.invite(roomId), "Bo");
  const question = await ann.say(roomId, "what shall we sow?");
  await shows(bo, "what shall we sow?");
  await bo.in(roomId).sendText("beans", question);
  await bo.in(roomId).react(question, "🌱");
  await bo.in(roomId).deleteMessage(await bo.say(roomId, "regret"));
  await shows(ann, "<deleted>");

  await ann.in(roomId).revokeInvite();
  await ann.in(roomId).changeSetting({ type: "name", value: "Allotment" });
  const source = bytesSource(RELEASED_FILE);
  const file = { source, name: "seeds.txt", mime: "text/plain" };
  await ann.sendFile(roomId, file, "the list");
  const last = await ann.say(roomId, "under the new key");
  await shows(bo, "under the new key");
  await bo.read(roomId, last);
  await until(
    async () => (await ann.messages(roomId)).at(-1)?.tick === "read-by-all",
  );
  await ann.messenger.setPreference("skinTone", 3);
  await Promise.all([ann.backedUp(), bo.backedUp()]);

  ann.setOffline(true);
  await ann.in(roomId).sendText("still queued");
  await ann.saveDraft(roomId, "half a thou");
  return roomId;
}

async function record(release: string): Promise<void> {
  const target = join(REPOSITORY, "packages/testkit/released", release);
  if (!/^\d+$/.test(release) || existsSync(target))
    throw new Error("Give a new number: a release is recorded only once.");
  const world = await new World(await releasedServer()).start();
  const { server } = world;
  try {
    const ann = await world.adopt(releasedDevice(server)).setUp();
    const bo = await world.adopt(releasedDevice(server)).setUp();
    const roomId = await converse(ann, bo);
    await Promise.all([ann.account.close(), bo.account.close()]);
    await server.kill();
    server.rows("PRAGMA wal_checkpoint(TRUNCATE)");

    mkdirSync(target, { recursive: true });
    cpSync(server.dataDir, join(target, "server"), { recursive: true });
    cpSync(ann.folder, join(target, "device"), { recursive: true });
    const phrases = { ann: ann.words.join(" "), bo: bo.words.join(" ") };
    writeFileSync(
      join(target, "secrets.json"),
      `${JSON.stringify({ roomId, pin: PIN, phrases }, null, 2)}\n`,
    );
  } finally {
    await world.dispose();
  }
}

void record(process.argv[2] ?? "");
