import { writeInvite } from "@alcove/protocol";
import { bytesSource } from "@alcove/testkit";
import { expect, test } from "./support/fixtures";
import { DESKTOP, SMALL_PHONE } from "./support/person";
import type { Person } from "./support/person";
import type { Locator } from "@playwright/test";

const HOLD_MS = 700;

const dialog = ({ page }: Person) => page.getByRole("dialog");
const tap = (person: Person, name: string) =>
  person.finger.tap(person.button(name).last());

/** The entries that Back would pass through, oldest first, with + for a dialog's. */
const expectHistory = ({ page }: Person, ...entries: string[]) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        navigation
          .entries()
          .slice(0, navigation.currentEntry.index + 1)
          .map(({ url }) => url.slice(location.origin.length))
          .map((path, at, all) =>
            path === all[at - 1] ? "+" : path.replace(/room\/[^/]+/, "room"),
          ),
      ),
    )
    .toEqual(entries);

/** The events carry their own times, so a busy machine does not stretch the gap. */
async function doubleTap({ page }: Person, target: Locator, gapMs: number) {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [type, at, touchPoints] of [
    ["touchStart", 0, [{ x, y }]],
    ["touchEnd", 30, []],
    ["touchStart", 30 + gapMs, [{ x: x + 4, y: y - 3 }]],
    ["touchEnd", 60 + gapMs, []],
  ] as const) {
    await page.waitForTimeout(Math.max(0, start + at - Date.now()));
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [...touchPoints],
      timestamp: (start + at) / 1000,
    });
  }
  // Whatever the second tap does is drawn by then.
  await page.evaluate(
    () =>
      new Promise((drawn) =>
        requestAnimationFrame(() => requestAnimationFrame(drawn)),
      ),
  );
}

test("Back closes the top overlay and nothing else", async ({
  world,
  visitor,
}) => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  await ann.backedUp();
  const me = await (await visitor(SMALL_PHONE)).restore(ann.words);
  const { page } = me;
  async function backTo(...entries: string[]) {
    await expectHistory(me, ...entries, "+");
    await page.goBack();
    await expect(dialog(me)).toBeHidden();
    await expectHistory(me, ...entries);
  }

  await me.openRoom("Garden");
  await me.press("Invite");
  await me.press("Revoke link");
  await me.sees("Revoke this link?");
  await page.goBack();
  await expect(me.text("Revoke this link?")).toBeHidden();
  await me.sees("Link for a browser");
  expect(await page.evaluate(() => history.state)).toEqual({
    id: expect.stringMatching(/^[\w:-]+$/),
    dialogs: 1,
  });
  await backTo("/", "/room");
  // Forward opens nothing, and leaves no entry to go back through.
  await page.goForward();
  await expectHistory(me, "/", "/room");
  await expect(dialog(me)).toBeHidden();

  const picture = await page.screenshot({ type: "jpeg", quality: 1 });
  await ann.sendFile(roomId, {
    source: bytesSource(picture),
    name: "a.jpg",
    mime: "image/jpeg",
    photo: { width: 300, height: 100, thumbnail: picture },
  });
  await me.say("hello");
  const timeline = await page.getByTestId("timeline").elementHandle();
  await me.finger.tap(me.message("hello"), HOLD_MS);
  await backTo("/", "/room");
  await me.finger.tap(me.message("hello"), HOLD_MS);
  await tap(me, "React");
  await expect(me.field("Search emoji")).toBeVisible();
  await backTo("/", "/room");
  await me.press("Open photo");
  await backTo("/", "/room");
  expect(await timeline.evaluate((node) => node.isConnected)).toBe(true);

  // Typed text goes only after a question, which Back answers with no.
  await me.press("Room settings");
  const settings = ["/", "/room", "/room/settings"];
  await me.press("Rename room");
  await me.field("Room name").fill("Orchard");
  for (const count of [1, 0, 1]) {
    await page.goBack();
    await expect(me.text("Discard what you typed?")).toHaveCount(count);
    await expectHistory(me, ...settings, "+");
  }
  await expect(me.field("Room name")).toHaveValue("Orchard");
  await me.press("Discard");
  await expectHistory(me, ...settings);

  // A dialog that is waiting gives up, as it does for Cancel.
  await page.route("**/rooms/*", () => {});
  await me.press("Wipe history");
  await me.press("Wipe");
  await expect(me.button("Wipe")).toHaveAttribute("aria-busy", "true");
  await backTo(...settings);

  // From the browser's list of past pages.
  await me.press("Wipe history");
  await expectHistory(me, ...settings, "+");
  await page.evaluate(
    () => void navigation.traverseTo(navigation.entries()[0].key),
  );
  await expect(dialog(me)).toBeHidden();
  await me.press("Settings");
  await me.press("Show recovery phrase");
  await me.enterPin();
  await expect(page.getByTestId("phrase-word")).toHaveCount(24);
  await backTo("/", "/settings");
});

test("no dialog leaves an entry behind, however it ends", async ({
  world,
  visitor,
}) => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  const bo = await visitor(DESKTOP);
  const { page } = bo;
  await page.clock.install();

  // This dialog opens while the router is still leaving the onboarding screens.
  await page.goto(writeInvite(ann.invite(roomId), "web"));
  await bo.press("Continue in the browser");
  await bo.finishCreating();
  await bo.sees("Join this room?");
  await expectHistory(bo, "/", "+");
  await bo.acceptInvite("Bo");
  await expectHistory(bo, "/", "/room");

  await bo.createRoom("Shed", "Bo");
  await expectHistory(bo, "/", "/room");
  await expect(page.getByRole("heading", { name: "Shed" })).toBeVisible();

  await bo.openRoom("Garden");
  await bo.press("Room settings");
  await bo.press("Leave room");
  await bo.press("Leave");
  await bo.sees("Choose a room");
  await expectHistory(bo, "/");

  await bo.openRoom("Shed");
  await bo.press("Invite");
  await bo.press("Revoke link");
  await expectHistory(bo, "/", "/room", "+", "+");
  await bo.setHidden(true);
  await page.clock.fastForward(301_000);
  await bo.setHidden(false);
  await bo.enterPin();
  await expectHistory(bo, "/", "/room");

  await bo.press("Invite");
  await expectHistory(bo, "/", "/room", "+");
  await bo.reload();
  await expect(bo.field("Message")).toBeVisible();
  await expectHistory(bo, "/", "/room");
  await page.goBack();
  await bo.sees("Choose a room");
});

test("a double tap is one press", async ({ visitor }) => {
  const me = await visitor(SMALL_PHONE);
  const { page } = me;
  await page.goto(me.server);
  await doubleTap(me, me.button("Create identity"), 50);
  await expectHistory(me, "/welcome", "/create");
  await me.finishCreating();

  // The sheet's last row comes up under the finger, and then a backdrop.
  await doubleTap(me, me.button("New room"), 300);
  await expect(me.button("New group")).toBeVisible();
  await expectHistory(me, "/", "+");
  await doubleTap(me, me.button("New group"), 150);
  await expect(me.field("Room name")).toBeFocused();
  await me.field("Room name").fill("Garden");
  await me.field("Your name in this room").fill("Ann");
  await me.press("Create");
  await me.sees("Link for a browser");
  await doubleTap(me, me.button("Close"), 150);
  await expectHistory(me, "/", "/room");

  await doubleTap(me, me.button("Invite"), 50);
  await me.sees("Link for a browser");
  await me.press("Close");
  await me.button("Attach").dblclick({ delay: 20 });
  await expect(me.button("Photo")).toBeEnabled();
  await me.press("Close");
  await doubleTap(me, me.button("Room settings"), 50);
  await expectHistory(me, "/", "/room", "/room/settings");
  // These choices ask first, and the second tap must not answer.
  for (const choice of await page
    .getByRole("radio", { checked: false })
    .all()) {
    await doubleTap(me, choice, 150);
    await me.press("Cancel");
  }
  await expectHistory(me, "/", "/room", "/room/settings");
  await doubleTap(me, me.button("Back"), 300);
  await expectHistory(me, "/", "/room");

  // A switch opens nothing, so it takes both.
  await me.press("Back");
  await me.press("Settings");
  const receipts = page.getByRole("switch", { name: /^Read receipts/ });
  await receipts.evaluate((node) => {
    window.presses = 0;
    node.addEventListener("click", () => window.presses++);
  });
  await doubleTap(me, receipts, 150);
  await expect.poll(() => page.evaluate(() => window.presses)).toBe(2);
});
