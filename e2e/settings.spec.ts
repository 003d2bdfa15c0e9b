import { readdirSync } from "node:fs";
import { join } from "node:path";
import { readRecord } from "@alcove/protocol";
import { TestServer } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE } from "./support/person";

const NOTE = {
  name: "note.txt",
  mimeType: "text/plain",
  buffer: Buffer.from("a note"),
};
const blobs = (world) => readdirSync(join(world.server.dataDir, "blobs"));
const DAY = 86_400_000;
const LONG = "a long message ".repeat(200).trim();
const ciphertexts = (world) =>
  world.server
    .rows("SELECT bytes FROM records WHERE kind = 'content'")
    .map((row) => Buffer.from(readRecord(row.bytes).fields.ciphertext));
const total = async (person) =>
  Object.values(await person.storedBytes()).reduce((sum, size) => sum + size);
const choose = (person, name) =>
  person.page.getByRole("radio", { name }).click();

test("check 9: with retention at 1 day, a message disappears everywhere after 24 h", async ({
  world,
  gather,
}) => {
  const [ann, bo, cy] = (await gather(["Bo"], ["Cy", PHONE])).people;
  await ann.say("kept");
  await bo.press("Room settings");
  await choose(bo, "1 day");
  await bo.sees(/^This covers everyone's new messages/);
  await bo.press("Change");
  await bo.press("Back");
  await ann.sees("Bo set new messages to disappear after 1 day");
  await ann.say(LONG);
  await ann.sendFile("File", NOTE);
  await expect.poll(() => blobs(world)).toHaveLength(1);
  for (const person of [bo, cy])
    await expect(person.message(LONG)).toBeVisible();
  const [, brief] = ciphertexts(world);
  const sizes = await Promise.all([ann, bo, cy].map(total));
  await cy.page.goto("about:blank");

  await world.server.advanceClock(DAY + 60_000);
  for (const person of [ann, bo, cy])
    await person.page.clock.setSystemTime(Date.now() + DAY + 60_000);
  await cy.page.goto(cy.server);
  await cy.page.evaluate(() => {
    new MutationObserver(
      () =>
        (window.wasDrawn ||=
          document.body.innerText.includes("a long message")),
    ).observe(document.body, { childList: true, subtree: true });
  });
  await cy.enterPin();
  await cy.openRoom("Garden");
  for (const [index, person] of [ann, bo, cy].entries()) {
    await expect
      .poll(() => person.texts(), { timeout: 30_000 })
      .toEqual(["kept"]);
    expect(await person.page.content()).not.toContain("a long message");
    expect(await total(person)).toBeLessThan(sizes[index] - 2000);
  }
  expect(await cy.page.evaluate(() => window.wasDrawn)).toBe(false);
  expect(ciphertexts(world)).toHaveLength(1);
  expect([blobs(world), await ann.storedFiles()]).toEqual([[], []]);
  expect(world.server.files().includes(brief.subarray(0, 64))).toBe(false);
});

test("check 10: a wipe empties the room on both devices and on the server", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo", PHONE])).people;
  await ann.say("one");
  await bo.say("two");
  await bo.sendFile("File", NOTE);
  await ann.press(/^note.txt/);
  await Promise.all([ann.page.waitForEvent("download"), ann.press("Save")]);
  await ann.press("Close");
  expect(
    [blobs(world), await ann.storedFiles(), await bo.storedFiles()].map(
      (list) => list.length,
    ),
  ).toEqual([1, 1, 1]);
  await expect(ann.message("one").getByLabel("Read by all")).toBeVisible();
  const wiped = ciphertexts(world);
  const shelves = await Promise.all(
    [ann, bo].map(async (person) => Object.keys(await person.storedBytes())),
  );
  await bo.press("Room settings");
  await expect(bo.button("Leave room")).toBeVisible();
  for (const action of ["Wipe history", "Rename room", "Invite people"])
    await expect(bo.button(action)).toHaveCount(0);
  await bo.press("Back");
  await bo.page.context().setOffline(true);
  await ann.press("Room settings");
  await ann.press("Wipe history");
  await ann.press("Wipe");
  await ann.sees("History wiped");
  await ann.press("Back");
  await bo.page.context().setOffline(false);

  for (const [index, person] of [ann, bo].entries()) {
    await person.sees("No messages");
    await expect
      .poll(async () =>
        Object.keys(await person.storedBytes()).filter((id) =>
          shelves[index].includes(id),
        ),
      )
      .toEqual(["home"]);
  }
  expect(
    world.server.rows(
      "SELECT kind FROM records UNION ALL SELECT 'receipt' FROM receipts",
    ),
  ).toEqual([{ kind: "epoch" }]);
  expect(wiped.map((bytes) => world.server.files().includes(bytes))).toEqual([
    false,
    false,
    false,
  ]);
  expect([
    blobs(world),
    world.server.rows("SELECT id FROM blobs"),
    await ann.storedFiles(),
    await bo.storedFiles(),
  ]).toEqual([[], [], [], []]);
  await bo.say("afresh");
  await ann.seesTexts(["afresh"]);
});

test("rename, nickname, remove, hand over and leave all show as lines", async ({
  gather,
}) => {
  const {
    link,
    people: [ann, bo, cy],
  } = await gather(["Bo", PHONE], ["Cy"]);
  await bo.press("Room settings");
  await bo.press("My nickname");
  await bo.field("Your name in this room").fill("Bodil");
  await bo.press("Save");
  await bo.press("Back");
  await ann.press("Room settings");
  await expect(ann.page.getByTestId("member")).toHaveText([
    /Ann · you · creator[0-9a-f]{32}/,
    /Bodil[0-9a-f]{32}/,
    /Cy[0-9a-f]{32}/,
  ]);
  await expectAccessible(ann);
  await ann.press("Rename room");
  await ann.field("Room name").fill("Orchard");
  await ann.press("Save");
  await ann.press("Leave room");
  await ann.sees(/^Hand the room over before you leave: choose someone/);
  await ann.press("Manage Cy");
  await ann.press("Remove from room");
  await ann.press("Remove");
  await cy.sees(/^You're not a member of this room/);
  await expect(cy.field("Message")).toHaveCount(0);
  await cy.pasteInvite(link);
  await cy.sees(/revoked or already used/);
  await ann.press("Manage Bodil");
  await ann.press("Hand the room over");
  await ann.press("Hand over");
  await expect(ann.button("Wipe history")).toHaveCount(0);
  await ann.press("Leave room");
  await ann.press("Leave");
  await ann.sees("No rooms yet");
  for (const line of [
    "You are now called “Bodil”",
    "Ann renamed the room to “Orchard”",
    "Ann removed Cy",
    "The invite link ended with this change of members",
    "Ann handed the room over to you",
    "Ann left",
  ])
    await bo.sees(line);
  await bo.press("Invite");
  await bo.press("Make a new link");
  await expect(bo.page.getByTestId("app-link")).toContainText("alcove://join#");
  await expectAccessible(bo);
});

test("a theme applies at once, and is painted before the app's code runs", async ({
  visitor,
}) => {
  const ann = await (
    await visitor({ serviceWorkers: "block", colorScheme: "dark" })
  ).signUp();
  const page = ann.page.locator("html");
  await ann.press("Settings");
  await expect(page).toHaveCSS("background-color", "rgb(15, 23, 42)");
  for (const name of ["Slate", "Ember", "Sepia"]) {
    await choose(ann, name);
    await expectAccessible(ann);
  }
  await ann.page.route("**/_expo/**", (route) => route.abort());
  await ann.page.reload();
  await expect(page).toHaveCSS("background-color", "rgb(245, 241, 232)");
});

test("the server setting is tested first, and an invite to another server asks before connecting", async ({
  gather,
  otherServers,
}) => {
  const second = await new TestServer().start();
  try {
    otherServers.push(second.url);
    const [ann, bo] = (await gather(["Bo"])).people;
    await second.kill();
    await ann.press("Settings");
    await ann.press("Server URL");
    await ann.field("Server").fill("http://chat.example.org");
    await ann.press("Test and save");
    await ann.sees("The address must use https.");
    await ann
      .field("Server")
      .fill(` ${new URL(second.url).host.toUpperCase()}/ `);
    await ann.press("Test and save");
    await ann.sees("Server unreachable");
    await second.start();
    await ann.press("Retry");
    await ann.sees("Server saved");
    expect(second.backups()).toHaveLength(1);

    const link = await ann.createRoom("Abroad", "Ann");
    const sockets = [];
    bo.page.on("websocket", (socket) => sockets.push(socket.url()));
    await bo.pasteInvite(link);
    await bo.sees(new RegExp(`^This room is on ${new URL(second.url).host}`));
    expect(sockets).toEqual([]);
    await bo.press("Connect");
    await bo.acceptInvite("Bo");
    await bo.say("hello over there");
    await ann.seesTexts(["hello over there"]);
    await ann.openRoom("Garden");
    await ann.say("still here");
    await expect(
      bo.page.getByTestId("room-row").filter({ hasText: "still here" }),
    ).toBeVisible();
  } finally {
    await second.dispose();
  }
});

test("a crash shows a way back, and its log holds no content", async ({
  visitor,
}) => {
  const ann = await (await visitor()).signUp();
  await ann.createRoom("Garden", "Ann");
  await ann.say("hello");
  await ann.page.evaluate(() => {
    const { toLocaleString } = Number.prototype;
    window.mend = () => (Number.prototype.toLocaleString = toLocaleString);
    Number.prototype.toLocaleString = () => {
      throw new TypeError("private words");
    };
    document.querySelector("[aria-label='Room settings']").click();
  });
  await ann.sees("Something broke");
  await ann.page.evaluate(() => void window.mend());
  await ann.press("Back to my rooms");
  await ann.press("Settings");
  await ann.press("Crash logs");
  await ann.sees("TypeError");
  expect(
    await ann.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain("private words");
  await ann.press("Clear logs");
  await ann.sees("Nothing has crashed.");
});
