import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { readInvite } from "@alcove/protocol";
import { REPOSITORY } from "@alcove/testkit";
import { expect, test } from "../support/fixtures";
import { NEWER, without } from "../support/oldest";
import { PHONE } from "../support/person";
import type { Person } from "../support/person";

const FILES = ["Navigator.storage"];
const WRITING = ["FileSystemFileHandle.createWritable"];
const CURVES = ["Ed25519", "X25519"];

async function photoWidth(person: Person, caption: string) {
  await person.message(caption).getByAltText("Photo").click();
  const photo = person.page.getByAltText("Photo, full size");
  await photo.evaluate((image: HTMLImageElement) => image.decode());
  const width = await photo.evaluate(
    (image: HTMLImageElement) => image.naturalWidth,
  );
  await person.press("Back");
  return width;
}

for (const [what, names] of Object.entries({
  "the private file system": FILES,
  createWritable: WRITING,
  "the curves": CURVES,
  "all that is newer": [...FILES, ...WRITING, ...CURVES, ...NEWER],
}))
  test(`without ${what}, an invite leads to chat, files and a restore`, async ({
    world,
    visitor,
  }) => {
    const older = async () => {
      const person = await visitor({ ...PHONE, serviceWorkers: "block" });
      await without(person.page.context(), names);
      return person;
    };
    const ann = await (await visitor()).signUp();
    const link = await ann.createRoom("Garden", "Ann");
    const bo = await older();
    await bo.page.goto(link);
    await bo.press("Continue in the browser");
    await bo.finishCreating();
    await bo.acceptInvite("Bo");
    await bo.say("hello");
    await ann.say("welcome");
    await bo.touch(bo.message("welcome"), { holdMs: 700 });
    await bo.press("React with 👍");
    await expect(ann.page.getByTestId("chip")).toHaveText(["👍1"]);

    const buffer = randomBytes(700_000);
    for (const [from, to, name] of [
      [ann, bo, "hers"],
      [bo, ann, "his"],
    ] as const) {
      await from.field("Message").fill(name);
      await from.sendFile(
        "Photo",
        join(REPOSITORY, "apps/app/public/icon-512.png"),
      );
      expect(await photoWidth(to, name)).toBe(512);
      await from.sendFile("File", { name, mimeType: "", buffer });
      expect((await to.saveFile(new RegExp(`^${name}`))).equals(buffer)).toBe(
        true,
      );
    }
    await bo.reload();
    expect((await bo.saveFile(/^his/)).equals(buffer)).toBe(true);

    await bo.page.close();

    // Enough for the restore to check signatures in its worker.
    const cy = await world.person();
    const invite = readInvite(link);
    if (!invite.ok) throw new Error(invite.reason);
    await cy.join(invite, "Cy");
    for (let count = 1; count <= 40; count++)
      await cy.say(invite.roomId, `${count}`);
    await cy.say(invite.roomId, "the last");
    const again = await (await older()).restore(bo.words);
    await again.listed("Garden", "Cy: the last 41 unread");
  });
