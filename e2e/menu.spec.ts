import { writeInvite } from "@alcove/protocol";
import { bytesSource, flood, sealByHand, sendByHand } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { DESKTOP, MOVING, SMALL_PHONE } from "./support/person";

const ON_ITS_SIDE = { width: 568, height: 320 };
const HOLD_MS = 700;

const dialog = ({ page }) => page.getByRole("dialog");
const chips = ({ page }) => page.getByTestId("chip");
const enter = (person, admin, roomId) =>
  person.join(writeInvite(admin.invite(roomId), "web"), "Bo");
const boxesOf = (locator) =>
  locator.evaluateAll((nodes) =>
    nodes.map((node) => node.getBoundingClientRect().toJSON()),
  );
const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;

/** Each box is a whole target for a thumb, and shares no point with another. */
function expectApart(targets, others) {
  for (const target of targets) {
    expect(Math.min(target.width, target.height)).toBeGreaterThan(43.5);
    expect(
      [...targets, ...others].filter(
        (other) => other !== target && overlap(target, other),
      ),
    ).toEqual([]);
  }
}

/** Holds the part of a message that is on screen, and checks the menu that opens. */
async function holdAndCheck(person, message) {
  await expect(message).toBeInViewport();
  const [list] = await boxesOf(person.page.getByTestId("timeline"));
  const [before] = await boxesOf(message);
  const y =
    (Math.max(before.top, list.top) + Math.min(before.bottom, list.bottom)) / 2;
  await person.finger.tap({ x: before.left + before.width / 2, y }, HOLD_MS);

  const copy = person.page.getByTestId("menu-message");
  await expect(copy).toBeInViewport({ ratio: 0.99 });
  await expect(copy).toHaveText(await message.textContent());
  const buttons = dialog(person).getByRole("button", {
    name: /^(React|Reply|Copy|Info|Delete)/,
  });
  for (const button of await buttons.all())
    await expect(button).toBeInViewport({ ratio: 0.99 });
  const [shown] = await boxesOf(copy);
  expect(shown.height).toBeGreaterThanOrEqual(Math.min(before.height, 150) - 1);
  expectApart(await boxesOf(buttons), [shown]);
  expect(await boxesOf(message)).toEqual([before]);
  return { copy, before, shown };
}

async function dismiss(person) {
  await person.finger.tap({ x: person.page.viewportSize().width - 2, y: 2 });
  await expect(dialog(person)).toBeHidden();
}

test("on a phone the menu keeps its message in sight, wherever it is and however tall", async ({
  world,
  visitor,
}) => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  const bo = await (
    await visitor({ ...SMALL_PHONE, reducedMotion: "reduce" })
  ).signUp();
  await enter(bo, ann, roomId);
  const picture = await bo.page.screenshot({ type: "jpeg", quality: 1 });

  await flood(ann, roomId, 14);
  await expect(bo.message("message 13")).toBeInViewport();
  const middle = await holdAndCheck(bo, bo.message("message 7"));
  expect(middle.shown.top).toBeCloseTo(middle.before.top, 0);
  await expect(bo.message("message 7")).toHaveCount(1);
  await expectAccessible(bo);
  await dismiss(bo);
  const [list] = await boxesOf(bo.page.getByTestId("timeline"));
  const messages = bo.page.getByTestId("message");
  const tops = (await boxesOf(messages)).map(({ top, bottom }) =>
    bottom > list.top + 10 ? top : Infinity,
  );
  await holdAndCheck(bo, messages.nth(tops.indexOf(Math.min(...tops))));
  await dismiss(bo);

  for (const size of [SMALL_PHONE.viewport, ON_ITS_SIDE]) {
    await bo.page.setViewportSize(size);
    const own = `mine, at ${size.width}`;
    await bo.say(own);
    await expect(bo.message(own).getByLabel("Sent")).toBeInViewport();
    await holdAndCheck(bo, bo.message(own));
    await dismiss(bo);

    const caption = `a photo, at ${size.width}`;
    const photo = { width: 320, height: 568, thumbnail: picture };
    await ann.sendFile(
      roomId,
      {
        source: bytesSource(picture),
        name: "a.jpg",
        mime: "image/jpeg",
        photo,
      },
      caption,
    );
    await expect(bo.text(caption)).toBeInViewport();
    const { copy } = await holdAndCheck(bo, bo.message(caption));
    await expect(copy.getByText(caption)).toBeInViewport({ ratio: 0.99 });
    await dismiss(bo);

    const tall = `${size.width} ${"and so the story goes on ".repeat(70)}end`;
    await bo.say(tall);
    await expect(bo.message(tall).getByLabel("Sent")).toBeInViewport();
    await holdAndCheck(bo, bo.message(tall));
    await dismiss(bo);
  }

  const last = await ann.say(roomId, "soon gone");
  await holdAndCheck(bo, bo.message("soon gone"));
  const [quick] = await boxesOf(bo.button("React with ❤️"));
  expect((await boxesOf(bo.button("React")))[0].top).toBe(quick.top);
  await bo.finger.tap(bo.button("React"));
  await bo.field("Search emoji").fill("heart");
  await bo.finger.tap(bo.button("red heart"));
  await expect(chips(bo)).toHaveText(["❤️1"]);

  await holdAndCheck(bo, bo.message("soon gone"));
  await ann.in(roomId).deleteMessage(last);
  await expect(dialog(bo)).toBeHidden();
  expect(await bo.page.content()).not.toContain("soon gone");
});

test("wrapped chips each keep their own taps", async ({ world, visitor }) => {
  const { roomId, people } = await world.group("Ann", "Cy");
  const bo = await (await visitor({ ...SMALL_PHONE, ...MOVING })).signUp();
  await enter(bo, people[0], roomId);
  const ref = await people[0].say(roomId, "which fruit shall I bring along?");
  await people[0].say(roomId, "or a vegetable of some kind?");
  await expect.poll(() => people[1].texts(roomId)).toHaveLength(2);
  for (const [index, emoji] of [..."🍎🍐🍊🍋🍌🍉🍇🍓🍒🍑"].entries())
    await people[index % 2].in(roomId).react(ref, emoji);
  await expect(chips(bo)).toHaveCount(10);

  const boxes = await boxesOf(chips(bo));
  expect(new Set(boxes.map(({ top }) => top)).size).toBeGreaterThan(1);
  expectApart(boxes, await boxesOf(bo.page.getByTestId("message")));
  await bo.finger.tap({ x: boxes[0].left + 20, y: boxes[0].bottom - 6 });
  await expect(chips(bo).first()).toBeChecked();
  await expect(bo.page.getByRole("checkbox", { checked: true })).toHaveCount(1);
});

test("a mouse learns who reacted, and Info says what is true, once", async ({
  world,
  visitor,
}) => {
  const { roomId, people } = await world.group("Ann", "Cy", "Dee");
  const [ann, cy, dee] = people;
  const bo = await (await visitor({ ...DESKTOP, ...MOVING })).signUp();
  await enter(bo, ann, roomId);
  await bo.say("lunch?");
  for (const device of [ann, cy]) {
    await expect.poll(() => device.texts(roomId)).toEqual(["lunch?"]);
    const [{ ref }] = await device.messages(roomId);
    const receipt = { type: "receipt", readUpTo: ref };
    const { bytes } = await sealByHand(device, roomId, receipt);
    await sendByHand(device, roomId, bytes);
    await device.in(roomId).react(ref, "👍");
    await device.settled(roomId);
  }

  await expect(chips(bo)).toHaveText(["👍2"]);
  await chips(bo).hover();
  const tip = bo.page.getByRole("tooltip");
  await expect(tip).toHaveText(/^.?Ann.? and .?Cy.? reacted with 👍/);
  await bo.page.mouse.move(0, 0);
  await expect(tip).toBeHidden();
  await chips(bo).click({ button: "right" });
  await expect(dialog(bo)).toContainText(/Reactions.*Ann.*Cy/);
  await bo.page.keyboard.press("Escape");
  await expect(chips(bo)).toHaveText(["👍2"]);

  async function expectInfo(text, words) {
    await bo.choose(text, "Info");
    await expect(dialog(bo)).toContainText(words);
    const said = await dialog(bo).innerText();
    await bo.press("Close");
    expect(said).not.toContain("Not read yet");
    return said;
  }
  const said = await expectInfo("lunch?", "Read by 2 of 3");
  expect(said.match(/Read by/g)).toHaveLength(1);
  expect(said.match(/\b20\d\d\b/g)).toHaveLength(1);

  await ann.say(roomId, "at one");
  await expectInfo("at one", "Read by 0 of 2 others");
  for (const device of [cy, dee])
    await device.messenger.membership.leave(roomId);
  await bo.sees(/^2 members/);
  await expectInfo("at one", "Apart from its sender, nobody else");

  const pairId = await ann.create("", "Ann", "direct");
  await enter(bo, ann, pairId);
  await ann.say(pairId, "just us");
  await expectInfo("just us", "Sent only to you");
});
