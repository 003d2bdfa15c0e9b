import { readInvite } from "@alcove/protocol";
import { flood } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE, SMALL_PHONE } from "./support/person";

const chips = (person) => person.page.getByTestId("chip");
const hasChips = (person, texts) => expect(chips(person)).toHaveText(texts);
const hasTick = (person, text, label) =>
  expect(person.message(text).getByLabel(label)).toBeVisible();
const trio = async (gather, phone = PHONE) =>
  (await gather(["Bo", phone], ["Cy"])).people;

test("reactions: quick ones, the picker, toggling, the list of who, offline, and the preview", async ({
  gather,
}) => {
  const [ann, bo, cy] = await trio(gather, SMALL_PHONE);
  await ann.say("lunch?");
  await bo.touch(bo.message("lunch?"), { holdMs: 700 });
  await expect(bo.button("Delete")).toHaveCount(0);
  await expectAccessible(bo);
  await bo.press("React with ❤️");
  await hasChips(cy, ["❤️1"]);
  await chips(cy).click();
  await hasChips(ann, ["❤️2"]);
  await expect(chips(cy)).toBeChecked();
  await expect(chips(ann)).not.toBeChecked();
  await ann.listed("Garden", "Cy reacted ❤️ to “lunch?”");
  await bo.touch(chips(bo), { holdMs: 800 });
  await bo.sees("You, Cy");
  await bo.press("Close");
  await bo.touch(bo.message("lunch?"), { holdMs: 700 });
  await bo.press("React");
  await bo.press("Skin tone");
  await expect(bo.button("Dark skin tone")).toBeInViewport({ ratio: 1 });
  const flags = bo.page.getByRole("tab", { name: "Flags" });
  expect((await flags.boundingBox()).width).toBeGreaterThanOrEqual(44);
  await flags.click();
  await expect(bo.button("chequered flag")).toBeVisible();
  await bo.press("Close");

  await cy.message("lunch?").hover();
  await cy.press("Message actions");
  await cy.press("React");
  await cy.press("Skin tone");
  await cy.press("Medium skin tone");
  await cy.page.getByRole("tab", { name: "Food and drink" }).click();
  await expect(cy.button("grapes")).toBeVisible();
  await expectAccessible(cy);
  await cy.field("Search emoji").fill("zzzq");
  await cy.sees(/^No emoji match/);
  await cy.field("Search emoji").fill("Waving");
  await cy.press("waving hand");
  await hasChips(ann, ["❤️2", "👋🏽1"]);
  await cy.reload();
  await cy.choose("lunch?", "React");
  await expect(cy.button("waving hand")).toHaveText("👋🏽");
  await cy.press("Close");

  await cy.page.context().setOffline(true);
  for (let taps = 0; taps < 5; taps++) await chips(cy).first().click();
  await hasChips(cy, ["❤️1", "👋🏽1"]);
  await hasChips(ann, ["❤️2", "👋🏽1"]);
  await cy.page.context().setOffline(false);
  for (const person of [ann, bo, cy]) await hasChips(person, ["❤️1", "👋🏽1"]);
  await expectAccessible(ann);
});

test("replies by swipe and menu, copy, and deletes that take quotes and reactions along", async ({
  world,
  gather,
}) => {
  const [ann, bo, cy] = await trio(gather);
  await ann.say("the secret plan");
  await bo.touch(bo.message("the secret plan"), { dragBy: 30 });
  await expect(bo.text("Replying to Ann")).toBeHidden();
  await bo.touch(bo.message("the secret plan"), { dragBy: 110 });
  await bo.sees("Replying to Ann");
  await bo.reload();
  await bo.sees("Replying to Ann");
  await bo.say("tell me more");
  await expect(cy.message("tell me more").getByTestId("quote")).toHaveText(
    "Annthe secret plan",
  );
  await cy.choose("the secret plan", "Reply");
  await cy.press("Cancel reply");
  await expect(cy.text("Replying to Ann")).toBeHidden();
  await cy.page
    .context()
    .grantPermissions(["clipboard-read", "clipboard-write"]);
  await cy.choose("the secret plan", "Copy");
  await cy.sees("Copied");
  expect(await cy.page.evaluate(() => navigator.clipboard.readText())).toBe(
    "the secret plan",
  );
  await cy.page.evaluate(() => {
    navigator.clipboard.writeText = document.execCommand = () => {
      throw new Error("denied");
    };
  });
  await cy.choose("the secret plan", "Copy");
  await cy.sees(/^Couldn't copy/);
  await cy.choose("the secret plan", "React with 😮");
  await hasChips(ann, ["😮1"]);

  await ann.choose("the secret plan", "Delete");
  await ann.sees("Delete this message?");
  await ann.press("Delete");
  for (const person of [ann, bo, cy]) {
    await expect(person.text("Message deleted")).toHaveCount(2);
    await hasChips(person, []);
    expect(await person.page.content()).not.toContain("secret plan");
  }
  await expect
    .poll(
      () =>
        world.server.rows("SELECT id FROM records WHERE bytes IS NULL").length,
    )
    .toBe(1);

  await ann.page.context().setOffline(true);
  for (const text of ["never mind", "queued"]) await ann.say(text);
  await ann.choose("never mind", "Delete");
  await ann.press("Delete");
  await ann.choose("queued", "Reply");
  await ann.sees("Replying to yourself");
  await ann.say("about that");
  await ann.page.context().setOffline(false);
  await cy.seesTexts(["tell me more", "queued", "about that"]);
  await expect(cy.message("about that").getByTestId("quote")).toHaveText(
    "Annqueued",
  );
});

test("ticks follow what was really on screen, and the switches turn receipts off", async ({
  world,
  gather,
}) => {
  const [ann, bo, cy] = await trio(gather);
  await bo.setHidden(true);
  await cy.press("New room");
  await ann.say("anyone?");
  await expect(cy.message("anyone?")).toBeAttached();
  await expect(bo.message("anyone?")).toBeAttached();
  await ann.page.waitForTimeout(1500);
  await hasTick(ann, "anyone?", "Sent");
  expect(world.server.rows("SELECT seq FROM receipts")).toEqual([]);
  await bo.setHidden(false);
  await hasTick(ann, "anyone?", "Read by some");
  await ann.choose("anyone?", "Info");
  await ann.sees("Read by 1 of 2");
  await ann.sees("Not read, or sends no receipts");
  await expectAccessible(ann);
  await cy.press("Close");
  await ann.sees("Read by 2 of 2");
  await ann.press("Close");
  await hasTick(ann, "anyone?", "Read by all");

  await bo.press("Room settings");
  await bo.page
    .getByRole("switch", { name: "Read receipts in this room" })
    .click();
  await bo.press("Back");
  await cy.press("Settings");
  await cy.page.getByRole("switch", { name: "Read receipts" }).click();
  await cy.openRoom("Garden");
  await cy.say("quietly");
  await ann.say("hello?");
  await expect(cy.message("hello?")).toBeVisible();
  await ann.page.waitForTimeout(1500);
  await hasTick(ann, "hello?", "Sent");
  await hasTick(cy, "quietly", "Sent");
  await bo.press("Back");
  for (const person of [bo, cy]) await person.listed("Garden", "Ann: hello?");
});

test("a room opens at Unread, stays put while I read, and a quote jumps 5,000 back and returns", async ({
  world,
  gather,
}) => {
  const {
    link,
    people: [ann, bo],
  } = await gather(["Bo", PHONE]);
  const invite = readInvite(link);
  const { roomId } = invite;
  const cy = await world.person();
  await cy.join(invite, "Cy");
  await ann.say("the original");
  await hasTick(ann, "the original", "Read by some");
  const [{ ref: original }] = await cy.messages(roomId);
  await bo.press("Back");
  await ann.press("Settings");
  await flood(cy, roomId, 5000);
  await bo.listed("Garden", "Cy: message 4999 5000 unread", 60_000);

  await bo.openRoom("Garden");
  await expect(bo.text("Unread")).toBeInViewport();
  await expect(bo.message("message 0")).toBeInViewport();
  const counted = async () =>
    Number(
      /\d+/.exec(await bo.button(/^Go to latest/).getAttribute("aria-label")),
    );
  await expect.poll(counted).toBeLessThan(5000);
  const [before, place] = [
    await counted(),
    await bo.message("message 3").boundingBox(),
  ];
  expect(before).toBeGreaterThan(4975);
  await bo.press("Room settings");
  await bo.sees("Retention");
  await expect(bo.message("message 3")).toBeHidden();
  await bo.press("Back");
  await cy.in(roomId).sendText("as you said", original);
  await expect.poll(counted).toBe(before + 1);
  expect(await bo.message("message 3").boundingBox()).toEqual(place);
  await bo.press(/^Go to latest/);
  await expect(bo.message("as you said")).toBeInViewport();

  await bo.press("Go to the original. Ann: the original");
  await expect(bo.page.getByTestId("highlighted")).toContainText(
    "the original",
  );
  await expect(bo.message("the original")).toBeInViewport();
  await bo.press("Back to the reply");
  await expect(bo.message("as you said")).toBeInViewport();

  await bo.page.mouse.move(200, 400);
  await bo.page.mouse.wheel(0, -500);
  await expect(bo.button(/^Go to latest$/)).toBeVisible();
  const reading = await bo.message("message 4980").boundingBox();
  const last = await cy.say(roomId, "one more");
  await expect(bo.button("Go to latest, 1 unread")).toBeVisible();
  expect(await bo.message("message 4980").boundingBox()).toEqual(reading);
  await cy.in(roomId).deleteMessage(last);
  await expect(bo.button(/^Go to latest$/)).toBeVisible();
  await bo.page.goto(bo.server);
  await bo.enterPin();
  await bo.listed("Garden", "Message deleted");
});

test("reacting, replying and deleting work by keyboard alone", async ({
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  const { keyboard } = ann.page;
  async function use(control, key = "Tab") {
    for (let presses = 0; presses < 20; presses++) {
      if (
        await control.evaluateAll((nodes) =>
          nodes.includes(document.activeElement),
        )
      )
        return keyboard.press("Enter");
      await keyboard.press(key);
    }
    throw new Error("The control cannot be reached by keyboard.");
  }
  async function fromMenu(action) {
    await ann.field("Message").focus();
    await use(ann.button("Message actions"), "Shift+Tab");
    await use(ann.button(action));
  }
  await ann.field("Message").pressSequentially("one");
  await keyboard.press("Shift+Enter");
  await keyboard.type("two");
  await keyboard.press("Enter");
  await bo.seesTexts(["one\ntwo"]);

  await fromMenu("React");
  await expect(ann.field("Search emoji")).toBeFocused();
  const nature = ann.page.getByRole("tab", { name: "Nature" });
  await use(nature);
  await expect(nature).toHaveAttribute("aria-selected", "true");
  await ann.field("Search emoji").focus();
  await keyboard.type("rocket");
  await expect(ann.button("rocket")).toBeVisible();
  await keyboard.press("Enter");
  await hasChips(bo, ["🚀1"]);
  await use(chips(ann));
  await hasChips(bo, []);
  await fromMenu("Info");
  await ann.sees("Read by 1 of 1");
  await keyboard.press("Escape");
  await fromMenu("Reply");
  await expect(ann.field("Message")).toBeFocused();
  await keyboard.type("three");
  await keyboard.press("Enter");
  await expect(bo.message("three").getByTestId("quote")).toBeVisible();
  await fromMenu("Delete");
  await ann.sees("Delete this message?");
  await use(ann.button("Delete"));
  await bo.seesTexts(["one\ntwo"]);
});
