import { writeInvite } from "@alcove/protocol";
import { bytesSource, NO_RATE_LIMITS, PIN } from "@alcove/testkit";
import { expect, test } from "./support/fixtures";
import { SMALL_PHONE } from "./support/person";

const UPRIGHT = SMALL_PHONE.viewport;
/** Less the browser's own bars. Short screens overflow only here. */
const ON_ITS_SIDE = { width: 568, height: 260 };
/** Short dialogs still fit there. */
const LOWER = { width: 568, height: 200 };
const PHONE = { ...SMALL_PHONE, reducedMotion: "reduce" };
const DRAG = 48;

const dialog = ({ page }) => page.getByRole("dialog");

/** Runs in the page: the nearest element around `node` that overflows along `axis`. */
function scrollerAround(node, axis) {
  for (let at = node; at; at = at.parentElement) {
    const style = getComputedStyle(at);
    const [overflow, excess] =
      axis === "x"
        ? [style.overflowX, at.scrollWidth - at.clientWidth]
        : [style.overflowY, at.scrollHeight - at.clientHeight];
    if (/auto|scroll/.test(overflow) && excess > 0) return at;
  }
  throw new Error("Nothing around this scrolls.");
}

/** What a press or a long press would change. */
const stateOf = ({ page }) =>
  page.evaluate(() => ({
    clicks: window.clicks,
    address: location.href,
    dialog: document.querySelector("[role=dialog] h2")?.textContent,
    hasDialog: document.querySelector("[role=dialog]") !== null,
    field: document.querySelector("input:focus, textarea:focus")?.ariaLabel,
  }));

/** Drags from the control, then back from the margin beside it. Both must scroll, and press nothing. */
async function dragFrom(person, control, axis = "y") {
  await control.evaluate((node) => node.scrollIntoView({ block: "nearest" }));
  const scroller = await control.evaluateHandle(scrollerAround, axis);
  const offset = () =>
    scroller.evaluate((node) => node.scrollTop + node.scrollLeft);
  const { frame, isNearerStart } = await scroller.evaluate((node) => ({
    frame: node.getBoundingClientRect().toJSON(),
    isNearerStart:
      2 * (node.scrollTop + node.scrollLeft) <
      node.scrollHeight -
        node.clientHeight +
        node.scrollWidth -
        node.clientWidth,
  }));
  const margin =
    axis === "x"
      ? { x: frame.left + frame.width / 2, y: frame.top + 1 }
      : { x: frame.left + 3, y: frame.top + frame.height / 2 };
  const before = await stateOf(person);

  let forward = isNearerStart ? 1 : -1;
  for (const start of [control, margin]) {
    const from = await offset();
    await person.finger.drag(start, { [`d${axis}`]: -forward * DRAG });
    await expect
      .poll(async () => forward * ((await offset()) - from), `${control} moves`)
      .toBeGreaterThan(0);
    forward = -forward;
  }
  expect(await stateOf(person)).toEqual(before);
}

async function arrive(visitor) {
  const person = await visitor(PHONE);
  await person.page.addInitScript(() => {
    window.clicks = 0;
    addEventListener("click", () => window.clicks++, true);
  });
  return person;
}

test("a finger scrolls onboarding, restore, the lock and settings", async ({
  world,
  visitor,
}) => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  const bo = await arrive(visitor);
  const { page } = bo;

  await page.setViewportSize(ON_ITS_SIDE);
  await page.goto(writeInvite(ann.invite(roomId), "web"));
  await dragFrom(bo, bo.button("Open in the app"));
  await page.goto(bo.server);
  await dragFrom(bo, bo.button("Create identity"));

  await page.setViewportSize(UPRIGHT);
  await bo.press("Restore");
  await dragFrom(bo, bo.field("Word 5"));
  await bo.field("Word 1").fill("co");
  await dragFrom(bo, bo.button(/^Use /).nth(1), "x");
  await bo.press("Back");
  await bo.press("Create identity");
  await dragFrom(bo, bo.button("I've written them down"));
  await page.setViewportSize(ON_ITS_SIDE);
  await bo.press("Change");
  await dragFrom(bo, bo.text("Choose your server"));
  await bo.press("Continue");
  const asked = await bo.writeDownPhrase();
  await dragFrom(bo, bo.field(`Word ${asked[1]}`));
  for (const number of asked)
    await bo.field(`Word ${number}`).fill(bo.words[number - 1]);
  await bo.press("Continue");
  await bo.choosePin();
  await bo.sees("Join this room?");
  await page.setViewportSize(LOWER);
  await dragFrom(bo, bo.text(/^Only this room's members/));
  await bo.press("Close");
  await page.setViewportSize(ON_ITS_SIDE);
  await expect(page).toHaveURL(`${bo.server}/`);
  await dragFrom(bo, bo.button("Paste invite"));

  await page.reload();
  await dragFrom(bo, bo.button("Forgot PIN"));
  await page.keyboard.type(PIN);
  await page.setViewportSize(UPRIGHT);
  await bo.press("Settings");
  await dragFrom(bo, page.getByRole("radio", { name: "Sepia" }));
  await dragFrom(bo, page.getByRole("switch", { name: /^Read receipts/ }));
  await bo.press("Show recovery phrase");
  await bo.enterPin();
  await dragFrom(bo, page.getByTestId("phrase-word").nth(8));
  await bo.press("Close");
  await page.setViewportSize(ON_ITS_SIDE);
  await bo.press("Add a STUN or TURN server");
  await dragFrom(bo, bo.field("Address"));
});

test("a finger scrolls the room list, and every screen and sheet of a room", async ({
  world,
  visitor,
}) => {
  await world.server.kill();
  world.server.options = NO_RATE_LIMITS;
  await world.server.start();
  const names = Array.from({ length: 11 }, (_, index) => `Guest ${index}`);
  const { roomId, people } = await world.group("Ann", ...names);
  const [ann] = people;
  for (let index = 0; index < 8; index++)
    await ann.create(`Room ${index}`, "Ann");
  const story = `${"and so the story goes on ".repeat(70)}end`;
  await ann.backedUp();
  const me = await (await arrive(visitor)).restore(ann.words);
  const { page, finger } = me;

  await expect(me.text(/^Restoring/)).toHaveCount(0);
  await dragFrom(me, page.getByTestId("room-row").nth(2));
  await page.setViewportSize(LOWER);
  await me.press("New room");
  await dragFrom(me, me.button("New one-to-one"));
  await me.press("Close");
  await page.setViewportSize(UPRIGHT);
  await ann.say(roomId, "hello");
  await me.openRoom("Garden");
  await me.press("Invite");
  await dragFrom(me, me.button("Copy").first());
  await dragFrom(me, page.getByTestId("web-link"));
  await me.press("Close");
  await me.press("Room settings");
  await dragFrom(me, me.button("Manage Guest 6"));
  await dragFrom(me, page.getByRole("radio", { name: "7 days" }));
  await me.press("Back");

  await finger.tap(me.message("hello"), 700);
  await me.press("Info");
  await dragFrom(me, dialog(me).getByText("Guest 1", { exact: true }));
  // Outside a sheet a drag does nothing, and a tap only closes it: Back is under here.
  const withInfo = await stateOf(me);
  await finger.drag({ x: 160, y: 8 }, { dy: DRAG });
  expect(await stateOf(me)).toEqual(withInfo);
  await finger.tap({ x: 26, y: 16 });
  await expect(dialog(me)).toBeHidden();
  expect(await stateOf(me)).toMatchObject({
    clicks: withInfo.clicks,
    address: withInfo.address,
  });

  await finger.tap(me.message("hello"), 700);
  await me.press("React");
  await dragFrom(me, me.button("winking face"));
  await dragFrom(me, page.getByRole("tab", { name: "Nature" }), "x");
  await me.press("Close");

  await page.setViewportSize(ON_ITS_SIDE);
  await me.press("Voice room");
  await dragFrom(me, me.button("Join"));
  await me.press("Join");
  await me.press("Join listen-only");
  await dragFrom(me, page.getByTestId("participant"));
  await me.press("Leave");
  await me.press("Back");

  await page.setViewportSize(UPRIGHT);
  await me.say(story);
  await expect(me.message(story).getByLabel("Sent")).toBeInViewport();
  await finger.tap({ x: 200, y: 300 }, 700);
  await dragFrom(me, page.getByTestId("menu-message"));
  await page.keyboard.press("Escape");

  // The viewer fits the screen, so a drag has only to leave it as it is.
  const picture = await page.screenshot({ type: "jpeg", quality: 1 });
  await ann.sendFile(roomId, {
    source: bytesSource(picture),
    name: "a.jpg",
    mime: "image/jpeg",
    photo: { ...UPRIGHT, thumbnail: picture },
  });
  await me.press("Open photo");
  const photo = page.getByAltText("Photo, full size");
  await expect(photo).toBeVisible();
  const before = [await stateOf(me), await photo.boundingBox()];
  for (const start of [photo, me.button("Save")])
    await finger.drag(start, { dy: DRAG });
  expect([await stateOf(me), await photo.boundingBox()]).toEqual(before);
});
