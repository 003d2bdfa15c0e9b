import { expect } from "./support/fixtures";
import { test } from "./support/reader";

test("arrivals take no message from under a finger", async ({ reading }) => {
  const { bo } = reading;
  await reading.catchUp(60);
  const later = (count) =>
    bo.page.waitForTimeout(100).then(() => reading.write(count));
  await Promise.all([bo.finger.tap(reading.message(55), 700), later(1)]);
  await bo.finger.tap(bo.button("React with 👍"));
  await expect(reading.message(60)).toBeInViewport();
  await reading.atRest();

  const swipe = { dx: 110, stride: 2, firstStride: 24 };
  await Promise.all([bo.finger.drag(reading.message(58), swipe), later(45)]);
  await expect(bo.page.getByTestId("quote")).toContainText("#58");
  await expect(reading.message(105)).toBeInViewport();
});

test("Go to latest outlasts a fling but not the wheel, and a stalled link's backlog is not live", async ({
  reading,
}) => {
  await reading.catchUp(100);
  const { mouse } = reading.bo.page;
  await mouse.move(70, 400);
  for (let turn = 0; turn < 20; turn++) {
    await mouse.wheel(0, -40);
    if (turn === 9) await reading.button.dispatchEvent("click");
  }
  await reading.atRest();
  expect(await reading.isAtEnd()).toBe(false);

  await reading.scroll(-540, { flings: true, stride: 90 });
  // A tap would stop the fling in Chromium, which it does not on iOS.
  await reading.button.dispatchEvent("click");
  await reading.atRest();
  expect(await reading.isAtEnd()).toBe(true);

  reading.link.roundTripMs = 18_000;
  const first = await reading.write(300);
  await reading.bo.page.waitForTimeout(500);
  reading.link.roundTripMs = 150;
  await reading.expectUnreadLineAt(first);
  expect(await reading.expectReadToTheFold()).toBeLessThan(first + 20);
});

test("a room that is loading shows no count, and a send calls off a jump that waits for it", async ({
  reading,
}) => {
  const { ann, bo, link, roomId } = reading;
  await reading.write(3000);
  await ann.in(roomId).sendText("as I said", reading.refs[0]);
  await reading.join(() => (link.roundTripMs = 1500));
  await bo.sees("Loading messages…");
  await expect(reading.button).toHaveAccessibleName("Go to latest");
  await expect(
    bo.page.getByTestId("room-row").locator("[aria-label^='At least']"),
  ).toBeAttached();
  await bo.finger.tap(reading.button);
  await bo.finger.tap(bo.button(/^Go to the original/));
  await bo.sees("Fetching the original…");
  await bo.say("never mind");
  await expect(bo.text("Fetching the original…")).toBeHidden();
  link.roundTripMs = 0;
  await bo.page.waitForTimeout(4000);
  await expect(bo.message("never mind")).toBeInViewport();
});

test("focus that leaps ahead reads nothing, and the button leads back up", async ({
  reading,
}) => {
  const { bo } = reading;
  await reading.write(200, () => "");
  await reading.join();
  await reading.expectUnreadLineAt(0);
  await reading.bo.finger.tap(reading.message(3));
  await reading.atRest();
  await bo.page.mouse.move(70, 400);
  await bo.page.mouse.wheel(0, 1100);
  const told = await reading.expectReadToTheFold();
  await bo.page.setViewportSize({ width: 390, height: 260 });
  await reading.atRest();
  await bo.page.evaluate((number) => {
    const text = [...document.querySelectorAll("[data-testid=message]")].find(
      (node) => node.textContent.startsWith(`#${number}`),
    );
    text.focus({ preventScroll: true });
    document.querySelector("[data-testid=timeline]").scrollTop += 1200;
  }, told - 10);
  await reading.atRest();
  await bo.finger.tap(
    bo.button(`Go to the first unread, ${199 - told} unread`),
  );
  await reading.expectUnreadLineAt(told + 1);
});
