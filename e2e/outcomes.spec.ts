// What the screens say when an action cannot end well.
import { PIN, TestServer } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE } from "./support/person";

/** Ann's room with Bo in it: she in a phone's browser, he on a test device. */
async function garden({ world, visitor }, prepare = async (_page) => {}) {
  const first = await world.person();
  const roomId = await first.create("Garden", "Ann");
  const bo = await world.person();
  await bo.join(first.invite(roomId), "Bo");
  await bo.say(roomId, "before");
  await first.backedUp();
  await first.account.close();
  const ann = await visitor(PHONE);
  await prepare(ann.page);
  await ann.restore(first.words);
  await ann.openRoom("Garden");
  await ann.seesTexts(["before"]);
  return { ann, bo, roomId };
}

test("a wipe is never replayed: not after Cancel on a stalled link, and not after a lost request", async ({
  world,
  visitor,
}) => {
  const link = { isStalled: false, held: [], close: async () => {} };
  const { ann, bo, roomId } = await garden({ world, visitor }, (page) =>
    page.routeWebSocket(/socket/, (near) => {
      const far = near.connectToServer();
      link.close = () => near.close();
      near.onMessage((frame) =>
        link.isStalled
          ? link.held.push(() => far.send(frame))
          : far.send(frame),
      );
    }),
  );
  const release = () => {
    link.isStalled = false;
    for (const send of link.held.splice(0)) send();
  };
  await ann.press("Room settings");
  link.isStalled = true;
  await ann.press("Wipe history");
  await ann.press("Wipe");
  await expect.poll(() => link.held.length).toBeGreaterThan(0);
  await ann.press("Cancel");
  await bo.say(roomId, "meanwhile");
  release();

  // This time the link stalls just as the request leaves.
  await ann.page.route("**/rooms/*", () => void (link.isStalled = true));
  await ann.press("Wipe history");
  await ann.press("Wipe");
  await expect.poll(() => link.isStalled).toBe(true);
  await ann.press("Cancel");
  await ann.sees(/^The wipe may or may not have happened/);
  release();
  await ann.sees("The wipe didn't go through.");
  await expectAccessible(ann);
  await ann.press("Back");
  await ann.say("after");
  await expect
    .poll(() => bo.texts(roomId))
    .toEqual(["before", "meanwhile", "after"]);

  await ann.page.unrouteAll({ behavior: "ignoreErrors" });
  await ann.press("Try again");
  await ann.press("Wipe");
  await ann.sees("History wiped");
  await expect(ann.text("The wipe didn't go through.")).toHaveCount(0);
  await expect.poll(() => bo.texts(roomId)).toEqual([]);
});

test("a full server is refused, and a room whose server is gone names it and can be left by its creator", async ({
  world,
  visitor,
  otherServers,
}) => {
  const { ann } = await garden({ world, visitor });
  const { host } = new URL(world.server.url);
  const full = await new TestServer({ limits: { maxTotalMb: 0.001 } }).start();
  otherServers.push(full.url);
  await ann.press("Back");
  await ann.press("Settings");
  await ann.press("Server URL");
  await ann.field("Server").fill(full.url);
  await ann.press("Test and save");
  await ann.sees("The server has no storage left. Tell its host.");
  await full.dispose();
  await ann.press("Close");
  await expect(ann.button("Server URL")).toContainText(host);
  await ann.press("Back");

  await world.server.kill();
  await expect(ann.page.getByTestId("room-row")).toContainText(
    `Can't reach ${host}`,
  );
  await expectAccessible(ann);
  await ann.openRoom("Garden");
  await ann.sees(`Can't reach ${host}.`);
  await ann.press("Room settings");
  await ann.press("Leave room");
  await ann.sees(/the room returns to your list/);
  await ann.press("Leave");
  await ann.sees("No rooms yet");
  await ann.press("Settings");
  await ann.sees("Leaves not yet sent");
  await ann.press(host);
  await ann.press("Stop trying");
  await expect(ann.text("Leaves not yet sent")).toHaveCount(0);
});

/** Takes all of the origin's quota, in a database of its own. */
async function fillQuota() {
  const opening = indexedDB.open("filler");
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore("bytes", { autoIncrement: true });
  await new Promise((opened) => (opening.onsuccess = opened));
  for (let size = 2 ** 15; size > 1;) {
    const transaction = opening.result.transaction("bytes", "readwrite");
    transaction
      .objectStore("bytes")
      .add(crypto.getRandomValues(new Uint8Array(size)));
    await new Promise(
      (ended) => (transaction.oncomplete = transaction.onabort = ended),
    );
    if (transaction.error) size /= 8;
  }
  opening.result.close();
}

test("a full quota is named, a closed database is opened again, and an erased one is not", async ({
  world,
  visitor,
}) => {
  const origin = world.server.url;
  let browser;
  const setQuota = (quotaSize) =>
    browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
  const { ann, bo, roomId } = await garden({ world, visitor }, async (page) => {
    browser = await page.context().newCDPSession(page);
    await setQuota(2 ** 22);
    await page.addInitScript(() => {
      const { open } = IDBFactory.prototype;
      IDBFactory.prototype.open = function (...names) {
        const request = open.apply(this, names);
        window.closeDatabase = () => request.result.close();
        return request;
      };
    });
  });
  const { page } = ann;
  const noSpace = /^This device has no space left for Alcove/;

  await page.evaluate(() => window.closeDatabase());
  await bo.say(roomId, "after closing");
  await ann.seesTexts(["before", "after closing"]);

  // Chromium counts down the space that it last saw, so a lower quota alone would not show.
  await setQuota(1);
  await page.evaluate(fillQuota);
  await bo.say(roomId, "while full");
  await ann.sees(noSpace);
  await expectAccessible(ann);
  await page.reload();
  await ann.enterPin(PIN);
  await ann.sees(noSpace);
  await setQuota(undefined);
  await ann.enterPin(PIN);
  await ann.seesTexts(["before", "after closing", "while full"]);
  await expect(ann.text(noSpace)).toHaveCount(0);

  await browser.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "indexeddb",
  });
  await bo.say(roomId, "after erasing");
  await ann.sees("The browser erased Alcove's data");
  await ann.press("Reload");
  await expect(ann.button("Create identity")).toBeVisible();
});
