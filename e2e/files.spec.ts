import { randomBytes } from "node:crypto";
import {
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { holdsText, publicVector, scratchFolder } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE } from "./support/person";

const blobs = (world) => readdirSync(join(world.server.dataDir, "blobs"));

/** A JPEG, 300 by 200 as stored, whose EXIF says to turn it and holds a GPS position. */
async function taggedPhoto({ page }) {
  const url = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), {
      width: 300,
      height: 200,
    });
    canvas.getContext("2d").fillRect(0, 0, 99, 99);
    return canvas.toDataURL("image/jpeg");
  });
  const jpeg = Buffer.from(url.split(",")[1], "base64");
  const tiff = [
    "4d4d002a00000008",
    "0002 011200030000000100060000 882500040000000100000026 00000000",
    "0002 00010002000000024e000000 001b00070000000c00000044 00000000",
  ];
  const exif = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(tiff.join("").replaceAll(" ", ""), "hex"),
    Buffer.from("GPS-at-home!"),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}

const naturalSize = (person) =>
  person.page
    .getByAltText("Photo, full size")
    .evaluate(
      async (image) => (
        await image.decode(),
        [image.naturalWidth, image.naturalHeight]
      ),
    );

test("check 6: a 120 MB file is refused, and nothing is uploaded", async ({
  world,
  visitor,
}) => {
  const folder = scratchFolder();
  const path = join(folder, "big.bin");
  writeFileSync(path, "");
  truncateSync(path, 120 * 1024 * 1024);
  const ann = await (await visitor()).signUp();
  await ann.createRoom("Garden", "Ann");
  const uploads = [];
  ann.page.on(
    "request",
    (request) => request.url().includes("/blobs") && uploads.push(request),
  );
  await ann.attach("File", path);
  await ann.sees("File too large (max 100 MB)");
  expect([uploads, blobs(world), await ann.storedFiles()]).toEqual([
    [],
    [],
    [],
  ]);
  rmSync(folder, { recursive: true });
});

test("photos arrive upright and without metadata through either picker, and can be quoted and deleted", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo", PHONE])).people;
  const photo = {
    name: "shed.jpg",
    mimeType: "image/jpeg",
    buffer: await taggedPhoto(ann),
  };
  const rotated = publicVector("orientation-Portrait_6.jpg");
  const cases = [
    ["Photo", photo, [200, 300]],
    ["File", photo, [200, 300]],
    ...(rotated
      ? [["Photo", { ...photo, buffer: rotated }, [1200, 1800]]]
      : []),
  ];
  for (const [index, [via, file, size]] of cases.entries()) {
    await ann.field("Message").fill(`photo ${index}`);
    await ann.sendFile(via, file);
    const thumbnail = bo.message(`photo ${index}`).getByAltText("Photo");
    await expect(thumbnail).toBeInViewport();
    const { width, height } = await thumbnail.boundingBox();
    expect(width / height).toBeCloseTo(2 / 3, 1);
    await thumbnail.click();
    expect(await naturalSize(bo)).toEqual(size);
    const { bytes } = await bo.save();
    expect([bytes.includes("Exif"), bytes.includes("GPS-at-home")]).toEqual([
      false,
      false,
    ]);
    await bo.press("Back");
  }
  const last = `photo ${cases.length - 1}`;
  await bo.touch(bo.message(last), { holdMs: 700 });
  await bo.press("Reply");
  await bo.say("lovely");
  await expect(
    ann.message("lovely").getByTestId("quote").getByAltText("Photo"),
  ).toBeVisible();
  await expectAccessible(ann);
  await ann.choose(last, "Delete");
  await ann.press("Delete");
  await expect(bo.message("lovely").getByAltText("Photo")).toHaveCount(0);
  const left = async () =>
    [blobs(world), await ann.storedFiles(), await bo.storedFiles()].map(
      (list) => list.length,
    );
  await expect.poll(left).toEqual(Array(3).fill(cases.length - 1));

  await ann.attach("Photo", {
    name: "raw.heic",
    mimeType: "image/heic",
    buffer: Buffer.from("not an image"),
  });
  await expect(ann.button("Remove attachment")).toHaveCount(0);
  await ann.press("Send original, may include location");
  await ann.press("Send");
  await expect(bo.button(/^raw.heic/)).toBeVisible();
});

test("files arrive byte for byte, never run, and never open when changed", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  const buffer = Buffer.concat([
    Buffer.from("<script>opener.hacked = 'kumquat-marker'</script>"),
    randomBytes(700_000),
  ]);
  await ann.page.context().setOffline(true);
  await ann.sendFile("File", {
    name: "pa\u202egnp.html",
    mimeType: "text/html",
    buffer,
  });
  await ann.say("after the file");
  await ann.reload();
  await ann.page.context().setOffline(false);
  await bo.seesTexts(["after the file"]);
  expect((await bo.button(/^pagnp.html/).boundingBox()).y).toBeLessThan(
    (await bo.message("after the file").boundingBox()).y,
  );
  expect(holdsText(world.server.files(), "kumquat-marker")).toBe(false);

  const path = join(world.server.dataDir, "blobs", blobs(world)[0]);
  const stored = readFileSync(path);
  writeFileSync(path, Buffer.from(stored).fill(0, 500_000, 500_001 + 8));
  await bo.press(/^pagnp.html/);
  await bo.press("Save");
  await bo.sees(/^This file was changed or cut short/);
  writeFileSync(path, stored);
  const saved = await bo.save();
  expect([saved.name, saved.bytes.equals(buffer)]).toEqual([
    "pagnp.html",
    true,
  ]);
  expect(
    await bo.page.evaluate(
      async (url) => (await (await fetch(url)).blob()).type,
      saved.url,
    ),
  ).toBe("application/octet-stream");
  await bo.press("Close");

  await ann.page.context().route("**/blobs?*", () => {});
  await ann.sendFile("File", { name: "slow.bin", mimeType: "", buffer });
  await ann.sees(/^Uploading…/);
  await ann.press("Cancel upload");
  await ann.say("never mind");
  await bo.seesTexts(["after the file", "never mind"]);
  expect(await ann.storedFiles()).toHaveLength(1);
});
