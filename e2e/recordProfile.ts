// Keeps what today's web build stores in Chromium, for later releases to open:
// pnpm run build:web && pnpm exec tsx e2e/recordProfile.ts NAME
import { cpSync, existsSync, rmSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import {
  PIN,
  releasedServer,
  REPOSITORY,
  scratchFolder,
} from "@alcove/testkit";
import { expect } from "@playwright/test";
import { Person } from "./support/person";
import { openProfile, PROFILE_ORIGIN, RECORDED_FILES } from "./support/profile";

const STORAGE = ["IndexedDB", "File System", "Local Storage", "WebStorage"];
/** LevelDB's lock, and its diary, which names the folder that it ran in. */
const LEFT_OUT = /^(LOCK|LOG|LOG\.old)$/;

const textFile = (name: string, buffer: Buffer) => ({
  name,
  mimeType: "text/plain",
  buffer,
});

async function drawPhoto({ page }: Person) {
  const clip = { x: 0, y: 0, width: 300, height: 200 };
  const buffer = await page.screenshot({ type: "jpeg", clip });
  return { name: "shed.jpg", mimeType: "image/jpeg", buffer };
}

/** Returns the live invite link. */
async function converse(ann: Person, bo: Person): Promise<string> {
  await Promise.all([ann.signUp(), bo.signUp()]);
  await bo.join(await ann.createRoom("Garden", "Ann"), "Bo");
  await ann.say("what shall we sow?");
  await bo.choose("what shall we sow?", "Reply");
  await bo.say("beans");
  await bo.choose("what shall we sow?", "React with ❤️");
  await bo.say("regret");
  await ann.sees("regret");
  await bo.choose("regret", "Delete");
  await bo.press("Delete");
  await ann.sees("Message deleted");
  await bo.field("Message").fill("the shed");
  await bo.sendFile("Photo", await drawPhoto(bo));
  await ann.message("the shed").getByAltText("Photo").click();
  await expect(ann.page.getByAltText("Photo, full size")).toBeVisible();
  await expect.poll(() => ann.storedFiles()).toHaveLength(1);
  await ann.press("Back");
  await ann.field("Message").fill("the list");
  await ann.sendFile("File", textFile("seeds.txt", RECORDED_FILES.sent));
  await bo.sees("the list");

  await ann.press("Invite");
  await ann.press("Revoke link");
  await ann.press("Revoke");
  await ann.press("Make a new link");
  const link = await ann.page.getByTestId("web-link").innerText();
  await ann.press("Close");
  await ann.say("under the new key");
  await bo.sees("under the new key");
  for (const person of [ann, bo]) {
    await person.reload();
    await person.press("Settings");
    await person.sees("Backup is up to date");
  }

  await ann.openRoom("Garden");
  await ann.page.context().setOffline(true);
  await ann.sees("Offline. Messages will send when you reconnect.");
  await ann.say("still queued");
  await ann.field("Message").fill("the tools");
  await ann.sendFile("File", textFile("tools.txt", RECORDED_FILES.queued));
  await ann.field("Message").fill("half a thou");
  // Until the draft is saved.
  await ann.page.waitForTimeout(3000);
  return link;
}

async function record(name: string): Promise<void> {
  const target = join(REPOSITORY, "packages/testkit/released", name);
  if (!/^browser-\d+$/.test(name) || existsSync(target))
    throw new Error("Give a new name, such as browser-2.");
  const server = await releasedServer(undefined, PROFILE_ORIGIN);
  await server.start();
  const folders = [scratchFolder(), scratchFolder()] as const;
  const arrive = async (folder: string) =>
    new Person(
      await (await openProfile(folder, server.url)).newPage(),
      PROFILE_ORIGIN,
    );
  const [ann, bo] = [await arrive(folders[0]), await arrive(folders[1])];
  const closeBrowsers = () =>
    Promise.all([ann, bo].map(({ page }) => page.context().close()));
  try {
    const link = await converse(ann, bo);
    await closeBrowsers();
    await server.kill();
    server.rows("PRAGMA wal_checkpoint(TRUNCATE)");

    cpSync(server.dataDir, join(target, "server"), { recursive: true });
    for (const part of STORAGE)
      cpSync(
        join(folders[0], "Default", part),
        join(target, "profile/Default", part),
        { recursive: true, filter: (path) => !LEFT_OUT.test(basename(path)) },
      );
    const phrases = { ann: ann.words.join(" "), bo: bo.words.join(" ") };
    writeFileSync(
      join(target, "secrets.json"),
      `${JSON.stringify({ pin: PIN, link, phrases }, null, 2)}\n`,
    );
  } finally {
    await closeBrowsers();
    await server.dispose();
    for (const folder of folders) rmSync(folder, { recursive: true });
  }
}

void record(process.argv[2] ?? "");
