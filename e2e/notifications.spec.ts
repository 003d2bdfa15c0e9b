import { launchOptions } from "./support/chromium";
import { expect, test } from "./support/fixtures";

test.use({ launchOptions });

test("a notification says nothing of the message, and the screenshot notice shows once", async ({
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  await bo.page.context().grantPermissions(["notifications"]);
  await bo.sees(/^This browser may erase Alcove/);
  await bo.press("Dismiss");
  await bo.sees(/^Browsers can't block screenshots/);
  await bo.press("Dismiss");
  await bo.reload();
  await expect(bo.text(/^Browsers can't block screenshots/)).toHaveCount(0);
  await bo.press("Settings");
  await bo.page.getByRole("switch", { name: "Notifications" }).click();
  await expect(
    bo.page.getByRole("switch", { name: "Notifications" }),
  ).toBeChecked();
  await bo.setHidden(true);
  // Chromium can drop a notification that is listed while it is being shown.
  const showing = await bo.page.evaluateHandle(() => {
    const { prototype } = ServiceWorkerRegistration;
    const show = prototype.showNotification;
    const progress = { isDone: false };
    prototype.showNotification = async function (...args) {
      await show.apply(this, args);
      progress.isDone = true;
    };
    return progress;
  });
  await ann.say("private");
  await expect.poll(() => showing.evaluate(({ isDone }) => isDone)).toBe(true);
  const shown = () =>
    bo.page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(
        ({ title, body }) => [title, body],
      ),
    );
  await expect.poll(shown).toEqual([["Alcove", "New message"]]);
});
