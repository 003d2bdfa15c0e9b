import { randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import { expect } from "../support/fixtures";
import { firefox } from "./firefox";
import { test } from "./fixtures";
import { decode, drawJpeg } from "./photo";
import { webkit } from "./webkit";
import type { Guest } from "./guest";
import type { Photo } from "./photo";

const ANNS_PHOTO: Photo = {
  size: [1200, 400],
  halves: [
    [1, 0, 0],
    [0, 0, 1],
  ],
};
const BOS_PHOTO: Photo = {
  size: [1000, 500],
  halves: [
    [0, 1, 0],
    [1, 1, 0],
  ],
};
// Each is several chunks long, and ends within one.
const ANNS_FILE = randomBytes(2_500_001);
const BOS_FILE = randomBytes(2_200_003);

// Guests type in lower case: after a right click, WebKit's driver loses Shift.
const BROWSERS = {
  WebKit: webkit,
  Firefox: firefox(),
  "a private Firefox window": firefox({ isPrivate: true }),
};

for (const [name, launch] of Object.entries(BROWSERS))
  test(`${name} goes from an invite to a restore, talking to Chromium`, async ({
    meet,
    guest,
  }, info) => {
    const { ann, bo } = await test.step("invite", () => meet(launch));
    const onDisk = (file: string, bytes: Buffer) => {
      writeFileSync(info.outputPath(file), bytes);
      return info.outputPath(file);
    };

    await test.step("chat", async () => {
      await ann.say("Hello from Chromium");
      await bo.seesMessage("Hello from Chromium");
      await bo.say("grüße from here");
      await ann.seesTexts(["Hello from Chromium", "grüße from here"]);
    });

    await test.step("reactions", async () => {
      await bo.react("Hello from Chromium", "❤️");
      await expect(ann.page.getByTestId("chip")).toHaveText(["❤️1"]);
      await ann.choose("grüße from here", "React with 😮");
      await bo.seesChip("grüße from here", "😮1");
    });

    await test.step("photos", async () => {
      await ann.field("Message").fill("the shed");
      await ann.sendFile(
        "Photo",
        onDisk("shed.jpg", await drawJpeg(ann, ANNS_PHOTO)),
      );
      expect(await bo.viewPhoto("the shed")).toEqual(ANNS_PHOTO);

      await bo.fill("Message", "the lawn");
      await bo.sendFile(
        "Photo",
        onDisk("lawn.jpg", await drawJpeg(ann, BOS_PHOTO)),
      );
      const thumbnail = ann.message("the lawn").getByAltText("Photo");
      expect(await thumbnail.evaluate(decode)).toEqual({
        ...BOS_PHOTO,
        size: [480, 240],
      });
      await thumbnail.click();
      expect(
        await ann.page.getByAltText("Photo, full size").evaluate(decode),
      ).toEqual(BOS_PHOTO);
      await ann.press("Back");
    });

    await test.step("files", async () => {
      await ann.sendFile("File", onDisk("seeds.bin", ANNS_FILE));
      expect(
        (await bo.saveFile("seeds.bin", ANNS_FILE.length)).equals(ANNS_FILE),
      ).toBe(true);

      await bo.sendFile("File", onDisk("tools.bin", BOS_FILE));
      expect((await ann.saveFile(/^tools.bin/)).equals(BOS_FILE)).toBe(true);
    });

    /** The room is all there, and still goes both ways. */
    async function carryOn(device: Guest, news: string) {
      expect(
        (await device.saveFile("tools.bin", BOS_FILE.length)).equals(BOS_FILE),
      ).toBe(true);
      expect(await device.viewPhoto("the lawn")).toEqual(BOS_PHOTO);
      await device.seesChip("Hello from Chromium", "❤️1");
      await device.say(news);
      await expect(ann.message(news)).toBeVisible();
      await ann.say(`${news}? Good`);
      await device.seesMessage(`${news}? Good`);
    }

    await test.step("reload", async () => {
      await bo.reload();
      await carryOn(bo, "reloaded");
    });

    await test.step("restore", async () => {
      const again = await guest(launch, ann.server);
      await again.restore(bo.phrase);
      await again.openRoom("Garden");
      await carryOn(again, "restored");
    });
  });
