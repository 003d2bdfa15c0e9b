import { writeInvite } from "@alcove/protocol";
import { flood } from "@alcove/testkit";
import { expect, test } from "./support/fixtures";
import { PHONE, SMALL_PHONE } from "./support/person";
import type { Locator, Page } from "@playwright/test";

interface Keyboard {
  raise(): Promise<void>;
  lower(): Promise<void>;
}

/** Chrome on Android makes the whole page shorter. */
function resizingKeyboard(page: Page, left: number): Keyboard {
  const whole = page.viewportSize();
  return {
    raise: () => page.setViewportSize({ ...whole, height: left }),
    lower: () => page.setViewportSize(whole),
  };
}

/**
 * Safari on iOS leaves the page as it is, and shows a part of it. Chromium
 * cannot be made to, so the visual viewport is given Safari's figures.
 */
function coveringKeyboard(page: Page, left: number): Keyboard {
  const whole = page.viewportSize().height;
  const report = (name: string, value: number, event: string) =>
    page.evaluate(
      ({ name, value, event }) => {
        Object.defineProperty(visualViewport, name, {
          value,
          configurable: true,
        });
        visualViewport.dispatchEvent(new Event(event));
      },
      { name, value, event },
    );
  return {
    async raise() {
      await report("height", left, "resize");
      await report("offsetTop", (whole - left) / 2, "scroll");
    },
    async lower() {
      await report("offsetTop", 0, "scroll");
      await report("height", whole, "resize");
    },
  };
}

/** Whole inside the visual viewport, and clipped by nothing. */
async function expectInSight(...targets: Locator[]) {
  for (const target of targets) {
    const overhang = () =>
      target.evaluate((node) => {
        const { top, bottom } = node.getBoundingClientRect();
        const { offsetTop, height } = visualViewport;
        return Math.max(offsetTop - top, bottom - offsetTop - height);
      });
    await expect.poll(overhang, `${target} is in sight`).toBeLessThan(1);
    await expect(target).toBeInViewport({ ratio: 0.97 });
  }
}

for (const [browser, phone, makeKeyboard, left] of [
  ["Safari", SMALL_PHONE, coveringKeyboard, 240],
  ["Chrome", PHONE, resizingKeyboard, 400],
] as const) {
  test(`forms and dialogs stay above ${browser}'s keyboard`, async ({
    world,
    visitor,
  }) => {
    const ann = await world.person();
    const roomId = await ann.create("Garden", "Ann");
    const bo = await world.person();
    await bo.create("Shed", "Bo");
    await bo.backedUp();
    const me = await visitor(phone);
    const { page } = me;
    const keyboard = makeKeyboard(page, left);
    const focused = page.locator("input:focus");
    /** Each field in turn has the focus, with the button in sight. */
    async function expectUsable(button: string, ...fields: string[]) {
      await page.getByLabel(fields[0], { exact: true }).focus();
      await keyboard.raise();
      for (const name of fields) {
        await page.getByLabel(name, { exact: true }).focus();
        await expectInSight(focused, me.button(button).last());
      }
    }
    async function close() {
      await me.finger.tap(me.button("Close"));
      await expect(page.getByRole("dialog")).toBeHidden();
      await keyboard.lower();
    }

    await page.goto(`${me.server}/restore`);
    await expectUsable("Restore", "Word 9", "Word 24");
    await page.keyboard.type("co");
    await expectInSight(focused, me.button("Use coach"), me.button("Restore"));
    await page.keyboard.press("Enter");
    await expectInSight(
      focused,
      me.text("Invalid phrase"),
      me.button("Restore"),
    );
    await me.field("Word 24").clear();
    await me.submitPhrase(bo.words);
    await me.sees("Choose a PIN");
    await expectInSight(focused);
    await me.choosePin();
    await keyboard.lower();

    await me.press("New room");
    await me.press("New group");
    await expectUsable("Create", "Your name in this room", "Room name");
    await close();
    await me.press("New room");
    await me.press("Join from link");
    await expectUsable("Continue", "Invite link");
    await focused.fill(writeInvite(ann.invite(roomId), "web"));
    await me.press("Continue");
    await expectUsable("Join", "Your name in this room");
    await close();

    await me.press("Settings");
    await me.press("Check my phrase");
    await expectUsable("Check", "Word 24");
    await page.keyboard.type("co");
    await expectInSight(focused, me.button("Use coach"), me.button("Check"));
    await page.keyboard.press("Enter");
    await expectInSight(focused, me.text("Invalid phrase"), me.button("Check"));
    await close();
    await me.press("Change PIN");
    await expectUsable("Close", "PIN digit 1");
    await close();
    await me.press("Add a STUN or TURN server");
    await expectUsable("Add", "Password", "Address");
    await close();
    await me.press("Server URL");
    await keyboard.raise();
    await expectInSight(
      focused,
      page.getByRole("dialog").getByRole("button").last(),
    );
    await close();

    await page.reload();
    await me.sees("Enter your PIN");
    await keyboard.raise();
    await expectInSight(focused);
  });

  test(`a room stays above ${browser}'s keyboard, and reads only what shows`, async ({
    world,
    visitor,
  }) => {
    const ann = await world.person();
    const roomId = await ann.create("Garden", "Ann");
    await ann.open(roomId);
    const me = await (await visitor(phone)).signUp();
    const { page } = me;
    const keyboard = makeKeyboard(page, left);
    await me.join(writeInvite(ann.invite(roomId), "web"), "Bo");
    const refs = await flood(ann, roomId, 20);
    const told = async () => {
      const { markers } = await ann.state(roomId);
      const seq = Object.values(markers.value)[0]?.seq ?? 0;
      return refs.findLastIndex((ref) => ref.seq <= seq);
    };
    await expect.poll(told).toBe(19);

    const composer = [me.field("Message"), me.button("Send")];
    await me.finger.tap(me.field("Message"));
    await keyboard.raise();
    await expectInSight(
      ...composer,
      me.message("message 19"),
      me.button("Back"),
    );

    // Under a dialog these arrive unread, and then the room goes to the first.
    await me.finger.tap(me.message("message 19"), 700);
    await me.press("React");
    await me.field("Search emoji").fill("tulip");
    await expectInSight(me.field("Search emoji"), me.button("tulip"));
    refs.push(...(await flood(ann, roomId, 20, (at) => `message ${20 + at}`)));
    await expect(me.button(/^Go to latest, 20/)).toBeAttached();
    await me.press("Close");
    await expect.poll(told).toBeGreaterThan(19);
    await expect(async () => {
      const name = `Go to latest, ${39 - (await told())} unread`;
      expect(await me.button(name).count()).toBe(1);
    }).toPass({ timeout: 15_000 });
    const fold = (await me.field("Message").boundingBox()).y;
    const lastRead = await me.message(`message ${await told()}`).boundingBox();
    expect(lastRead.y).toBeLessThan(fold);
    expect(fold).toBeLessThan(
      await page.evaluate(
        () => visualViewport.offsetTop + visualViewport.height,
      ),
    );

    // A notice and a long draft give way too.
    await me.say("mine");
    await page.context().setOffline(true);
    await expect(page.getByText(/^Offline\. Messages/)).toBeAttached();
    await me.field("Message").fill("a line\n".repeat(9));
    await expectInSight(...composer, me.message("mine"));

    await keyboard.lower();
    const { height } = phone.viewport;
    const bottom = async () => (await composer[1].boundingBox()).y;
    await expect.poll(bottom).toBeGreaterThan(height - 60);
    await expectInSight(...composer, me.message("mine"));
  });
}

test("a pinch magnifies the page, and lays nothing out anew", async ({
  visitor,
}) => {
  const me = await visitor(SMALL_PHONE);
  const { page } = me;
  await page.goto(`${me.server}/restore`);
  const place = () =>
    me.button("Restore").evaluate((it) => it.getBoundingClientRect().toJSON());
  const before = await place();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step++)
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 160 + side * (40 + 12 * step),
        y: 300,
      })),
    });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await expect
    .poll(() => page.evaluate(() => visualViewport.offsetTop))
    .toBeGreaterThan(50);
  expect(await place()).toEqual(before);
});
