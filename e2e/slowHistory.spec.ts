import { expect, test } from "./support/fixtures";
import { PHONE } from "./support/person";

// The router waits 100 ms for a move through history. A busy Firefox takes longer.
test("an invite is offered once in a browser that is slow to go back", async ({
  gather,
  visitor,
}) => {
  const { link } = await gather();
  const bo = await visitor(PHONE);
  await bo.page.addInitScript(() => {
    const { go } = History.prototype;
    History.prototype.go = function (delta) {
      setTimeout(() => go.call(this, delta), 300);
    };
    addEventListener("popstate", () => (window.hasMoved = true));
  });
  await bo.page.goto(link);
  await bo.press("Continue in the browser");
  await bo.finishCreating();
  await expect.poll(() => bo.page.evaluate(() => window.hasMoved)).toBe(true);
  await expect(bo.page).toHaveURL(`${bo.server}/`);
  await bo.acceptInvite("Bo");
  await expect(bo.text("Join this room?")).toHaveCount(0);
  await bo.say("hello");
});
