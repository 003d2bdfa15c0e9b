import { joinByHand } from "@alcove/testkit";
import { expect, expectAccessible } from "./support/fixtures";
import { test } from "./support/reader";

const short = () => "";
const DAY = 86_400_000;

test("a finger on a message scrolls up and down", async ({ reading }) => {
  await reading.catchUp(60);
  const message = reading.message(55);
  const y = async () => (await message.boundingBox()).y;
  const start = await y();
  await reading.bo.finger.drag(message, { dy: 120 });
  await expect.poll(y).toBeGreaterThan(start + 90);
  await reading.bo.finger.drag(message, { dy: -160 });
  await expect.poll(y).toBe(start);
  await expect(reading.bo.button("Cancel reply")).toBeHidden();
});

const ABSENCES = {
  "offline in the room": {
    leave: (bo) => bo.page.context().setOffline(true),
    back: (bo) => bo.page.context().setOffline(false),
  },
  "in Room settings": {
    leave: (bo) => bo.press("Room settings"),
    back: (bo) => bo.press("Back"),
  },
  "closed, and back before sync ends": {
    leave: (bo) => bo.page.goto("about:blank"),
    async back(bo, link) {
      await bo.page.goto(bo.server);
      await bo.sees("Enter your PIN");
      link.roundTripMs = 1000;
      await bo.enterPin();
      await bo.openRoom("Garden");
    },
  },
};

for (const [absence, { leave, back }] of Object.entries(ABSENCES))
  test(`300 that arrive while I am ${absence} wait under the Unread line`, async ({
    reading,
  }) => {
    await reading.catchUp();
    await leave(reading.bo);
    const first = await reading.write(300);
    await reading.bo.page.waitForTimeout(1000);
    await back(reading.bo, reading.link);
    await reading.expectUnreadLineAt(first);
    expect(await reading.expectReadToTheFold()).toBeLessThan(first + 20);
  });

test("a room that is still restoring keeps its 1,050 unread", async ({
  reading,
}) => {
  const { bo, link } = reading;
  await reading.catchUp();
  await bo.page.goto("about:blank");
  const first = await reading.write(1050);
  await reading.restore();
  link.roundTripMs = 1000;
  await bo.sees(/^Restoring history/);
  await bo.openRoom("Garden");
  await reading.expectUnreadLineAt(first);
  expect(await reading.expectReadToTheFold()).toBeLessThan(first + 20);
});

test("of four long messages, the two below the screen stay unread", async ({
  reading,
}) => {
  const { bo } = reading;
  await reading.catchUp();
  await bo.press("Back");
  const first = await reading.write(4, () => "\nline".repeat(14));
  await expect(bo.page.getByLabel("4 unread")).toBeVisible();
  await bo.openRoom("Garden");
  await reading.expectUnreadLineAt(first);
  await expect(reading.message(first + 2)).not.toBeInViewport();
  expect(await reading.expectReadToTheFold()).toBe(first + 1);
  await expectAccessible(bo);
});

test("what arrived in a hidden tab shows on return, and so does the next", async ({
  reading,
}) => {
  await reading.catchUp();
  await reading.bo.setHidden(true);
  const first = await reading.write(1, () => "\nline".repeat(3));
  await reading.bo.page.waitForTimeout(1500);
  expect(await reading.told()).toBe(first - 1);
  await reading.bo.setHidden(false);
  await reading.expectUnreadLineAt(first);
  await reading.write(1);
  await expect(reading.message(first + 1)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => reading.told()).toBe(first + 1);
});

test("the end follows 420 arrivals, one by one and in bursts, and shows each", async ({
  reading,
}) => {
  await reading.catchUp(1);
  for (let count = 0; count < 420; count++) await reading.write(1, short);
  await expect(reading.message(420)).toBeInViewport();
  await reading.write(120);
  await expect(reading.message(540)).toBeInViewport();
  await expect.poll(() => reading.told()).toBe(540);
  expect((await reading.log()).seen).toHaveLength(541);
  await expect(reading.button).toBeHidden();

  await reading.scroll(-400);
  await reading.bo.finger.tap(reading.button);
  for (let count = 0; count < 5; count++) {
    await reading.write(1, short);
    await expect(reading.message(reading.last)).toBeInViewport({ ratio: 1 });
  }
});

for (const loss of ["is wiped", "all expires"])
  test(`a room at its Unread line that ${loss} shows the next message`, async ({
    reading,
    world,
  }) => {
    const { ann, bo, roomId } = reading;
    const actions = ann.in(roomId);
    await reading.join();
    await bo.press("Back");
    await actions.changeSetting({ type: "retention", value: "1d" });
    // Leaves no line that would outlast the messages.
    await ann.settled(roomId);
    await actions.wipe();
    for (let number = 0; number < 60; number++) {
      reading.refs.push(await ann.say(roomId, `#${number}`));
      if (number !== 29) continue;
      await expect(bo.page.getByLabel("30 unread")).toBeVisible();
      await bo.openRoom("Garden");
      await bo.finger.tap(reading.button);
      await expect.poll(() => reading.told()).toBe(29);
      await bo.press("Back");
    }
    await expect(bo.page.getByLabel("30 unread")).toBeVisible();
    await bo.openRoom("Garden");
    await reading.expectUnreadLineAt(30);
    if (loss === "is wiped") await actions.wipe();
    else {
      await world.server.advanceClock(DAY + 60_000);
      ann.dateOffsetMs = DAY + 60_000;
      await ann.restart();
      await bo.page.clock.setSystemTime(Date.now() + DAY + 60_000);
      await bo.page.context().setOffline(true);
      await bo.page.context().setOffline(false);
    }
    await bo.seesTexts([]);
    await ann.say(roomId, "afresh");
    await expect(bo.message("afresh")).toBeInViewport();
  });

test("45 deleted messages before 100 unread don't hide the first of them", async ({
  reading,
}) => {
  const { ann, bo, roomId } = reading;
  await reading.catchUp();
  await bo.press("Back");
  for (let count = 0; count < 45; count++)
    await ann.in(roomId).deleteMessage(await ann.say(roomId, "oops"));
  await ann.settled(roomId);
  const first = await reading.write(100);
  await expect(bo.page.getByLabel("100 unread")).toBeVisible();
  await bo.openRoom("Garden");
  await reading.expectUnreadLineAt(first);
  expect(await reading.expectReadToTheFold()).toBeLessThan(first + 20);
});

test("joining a room of 267 messages counts all that I have not seen", async ({
  reading,
}) => {
  await reading.write(267);
  await reading.join();
  await reading.expectUnreadLineAt(0);
  const told = await reading.expectReadToTheFold();
  await reading.bo.press("Back");
  await expect(
    reading.bo.page.getByLabel(`${266 - told} unread`).first(),
  ).toBeVisible();
});

test("a run of joins and leaves is one line, which opens", async ({
  reading,
}) => {
  const { ann, bo, roomId } = reading;
  await reading.catchUp(1);
  for (let number = 1; number <= 26; number++)
    await joinByHand(ann, roomId, `Guest ${number}`);
  await bo.sees("26 people joined");
  await expect(bo.text(/Guest/)).toHaveCount(0);
  await bo.finger.tap(bo.button(/^26 people joined/));
  await bo.sees("Guest 1 joined");
  await expectAccessible(bo);
  for (let drags = 0; drags < 3; drags++) await reading.scroll(500);
  await expect(bo.text("Guest 26 joined")).toBeInViewport();
});

test("from an invite, back through 5,000 messages and down again without a jump, with true ticks", async ({
  reading,
  world,
}) => {
  test.setTimeout(600_000);
  const { ann, bo, roomId } = reading;
  await reading.write(5000);
  await ann.backedUp();
  const sender = await world.person(ann.words);
  await sender.settled(roomId, 60_000);
  await reading.join();
  await reading.expectUnreadLineAt(0);
  await reading.expectTicksUpTo(sender, await reading.expectReadToTheFold());
  await bo.finger.tap(reading.button);
  await reading.expectTicksUpTo(sender, 4999);
  await reading.atRest();

  async function scrollTo(number, by) {
    for (let drags = 0; drags < 2000; drags++) {
      await reading.scroll(by, { flings: true, stride: 270 });
      const { inView, jumps } = await reading.log();
      expect(jumps).toEqual([]);
      if (inView.includes(number)) break;
    }
    const { inView, jumps, seen, outrun } = await reading.atRest();
    expect([inView.includes(number), jumps]).toEqual([true, []]);
    return { seen, outrun };
  }
  const { seen, outrun } = await scrollTo(0, -540);
  expect(new Set([...seen, ...outrun]).size).toBe(5000);
  expect(seen.length).toBeGreaterThan(4500);
  await reading.write(40);
  await expect.poll(() => reading.counted()).toBe(40);
  await bo.finger.tap(reading.message(1), 600);
  await bo.finger.tap(bo.button("React with ❤️"));
  await expect(bo.page.getByTestId("chip")).toHaveText(["❤️1"]);
  await reading.atRest();
  await reading.expectTicksUpTo(sender, 4999);

  await scrollTo(5039, 540);
  await reading.expectTicksUpTo(sender, 5039);
  await bo.touch(reading.message(5039), { dragBy: 110 });
  await bo.field("Message").fill("all read");
  await bo.finger.tap(bo.button("Send"));
  await expect(bo.message("all read")).toBeInViewport();
  const { store } = await sender.open(roomId);
  await expect
    .poll(() => store.getState().rows.at(-1))
    .toMatchObject({ text: "all read", quote: { ref: reading.refs[5039] } });
});
