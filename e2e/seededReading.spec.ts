// More seeds: SEEDS=100 pnpm run test:e2e seededReading
import { createHash } from "node:crypto";
import { sealByHand, sendByHand } from "@alcove/testkit";
import { expect } from "./support/fixtures";
import { test } from "./support/reader";

const SEEDS = Number(process.env.SEEDS ?? 3);
const STEPS_PER_SEED = 14;

function dice(seed) {
  let draws = 0;
  return (sides) =>
    createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() %
    sides;
}

const tap = ({ bo }, name) => bo.finger.tap(bo.button(name).last());

/** What is still on its way when the reader returns is live, and not missed. */
const arrived = ({ bo }) => bo.page.waitForTimeout(1500);

/** Leaves, lets messages arrive, and returns. */
const absence = (leave, back) => async (reading, roll) => {
  await leave(reading);
  await reading.write([1, 3, 25, 300][roll(4)]);
  await arrived(reading);
  await back(reading);
  return "returned";
};

/** Each says whether the reader "scrolled", "passed" all, "returned", or only "watched". */
const STEPS = {
  async drag(reading, roll) {
    await reading.scroll((roll(2) ? 1 : -1) * (30 + roll(500)));
    return "scrolled";
  },
  async fling(reading, roll) {
    const by = roll(2) ? 500 : -500;
    for (let flings = roll(3); flings >= 0; flings--)
      await reading.scroll(by, { flings: true, stride: 60 });
    return "scrolled";
  },
  async dragWhileTheyArrive(reading) {
    await reading.scroll(-200);
    await Promise.all([reading.scroll(-400), reading.write(60)]);
    return "scrolled";
  },
  async arrive(reading, roll) {
    await reading.write([1, 1, 4, 50][roll(4)]);
    return "watched";
  },
  async delete(reading) {
    const { ann, roomId } = reading;
    const ref = await ann.say(roomId, "oops");
    await reading.write(2);
    await ann.in(roomId).deleteMessage(ref);
    await ann.settled(roomId);
    return "watched";
  },
  async expire(reading) {
    const { ann, bo, roomId } = reading;
    const body = { type: "text", text: "brief" };
    const expiry = { expiresAt: Date.now() + 1500 };
    const { bytes } = await sealByHand(ann, roomId, body, expiry);
    await sendByHand(ann, roomId, bytes);
    await reading.write(2);
    await bo.page.waitForTimeout(1500);
    await expect(bo.message("brief")).toHaveCount(0);
    return "watched";
  },
  async wipe(reading) {
    const { ann, bo, roomId } = reading;
    await ann.in(roomId).wipe();
    reading.wiped = reading.last;
    await bo.seesTexts([]);
    await bo.page.context().setOffline(true);
    await reading.write(2000);
    await bo.page.context().setOffline(false);
    return "returned";
  },
  async goToLatest(reading) {
    if (!(await reading.button.isVisible())) return "watched";
    await reading.bo.finger.tap(reading.button);
    return "passed";
  },
  async send(reading) {
    await reading.bo.field("Message").fill("noted");
    await tap(reading, "Send");
    await expect(reading.bo.field("Message")).toHaveValue("");
    return "passed";
  },
  async menu(reading, roll) {
    const { inView } = await reading.log();
    const number = inView[Math.floor(inView.length / 2)];
    const { x, y, height } = await reading.message(number).boundingBox();
    await reading.bo.finger.tap(
      { x: x + 8, y: Math.min(Math.max(y + height / 2, 120), 700) },
      600,
    );
    await expect(reading.bo.button("Reply")).toBeVisible();
    await reading.write([1, 30][roll(2)]);
    await arrived(reading);
    await reading.bo.page.keyboard.press("Escape");
    return "returned";
  },
  hidden: absence(
    ({ bo }) => bo.setHidden(true),
    ({ bo }) => bo.setHidden(false),
  ),
  offline: absence(
    ({ bo }) => bo.page.context().setOffline(true),
    ({ bo }) => bo.page.context().setOffline(false),
  ),
  settings: absence(
    async (reading) => {
      await tap(reading, "Room settings");
      await reading.bo.sees("Retention");
    },
    (reading) => tap(reading, "Back"),
  ),
  list: absence(
    async (reading) => {
      await tap(reading, "Back");
      await expect(reading.bo.page.getByTestId("timeline")).toBeHidden();
    },
    ({ bo }) => bo.finger.tap(bo.page.getByTestId("room-row")),
  ),
  locked: absence(
    ({ bo }) => bo.page.reload(),
    ({ bo }) => bo.enterPin(),
  ),
  restore: absence(
    ({ bo }) => bo.page.goto("about:blank"),
    async (reading) => {
      await reading.restore();
      await reading.bo.finger.tap(reading.bo.page.getByTestId("room-row"));
    },
  ),
};
const CHOICES = [
  ...Object.keys(STEPS),
  "drag",
  "fling",
  "arrive",
  "goToLatest",
];
const STAYS = ["offline", "menu"];
const REOPENS = ["list", "locked", "restore", "wipe"];

for (let seed = 1; seed <= SEEDS; seed++)
  test(`the sender is told what was in the viewport, seed ${seed}`, async ({
    reading,
  }) => {
    test.slow();
    const roll = dice(seed);
    await reading.write(2000);
    await reading.join();
    await reading.expectUnreadLineAt(0);
    let told = await reading.expectReadToTheFold();
    let before = await reading.atRest();

    for (let count = 0; count < STEPS_PER_SEED; count++) {
      const name = CHOICES[roll(CHOICES.length)];
      await test.step(name, async () => {
        const wasAtEnd = await reading.isAtEnd();
        const mayBeAtEnd = before.inView.includes(reading.last);
        const did = await STEPS[name](reading, roll);
        // The room has it all once the count adds up.
        await expect
          .poll(async () => (await reading.told()) + (await reading.counted()))
          .toBe(reading.last);
        const now = await reading.atRest();

        told = Math.max(told, reading.wiped);
        const reopened = REOPENS.includes(name);
        if (did === "returned" && (wasAtEnd || reopened))
          await reading.expectUnreadLineAt(told + 1);
        const mayMove =
          did === "passed" ||
          (did === "watched" && mayBeAtEnd) ||
          (did === "returned" && (mayBeAtEnd || !STAYS.includes(name)));
        if (did === "returned" && !reopened && before.inView.at(-1) < told - 1)
          expect(now.inView).toEqual(before.inView);
        if (!mayMove) expect(now.jumps).toEqual([]);
        if (did === "passed" || (did === "watched" && wasAtEnd))
          expect(await reading.isAtEnd()).toBe(true);

        const fold = now.inView.at(-1) ?? -1;
        const least =
          did === "passed" ? reading.last : Math.max(told, fold - 1);
        await expect
          .poll(async () => {
            const sum = (await reading.told()) + (await reading.counted());
            return sum === reading.last ? reading.told() : -Infinity;
          })
          .toBeGreaterThanOrEqual(least);
        const unseen = [];
        for (const next = await reading.told(); told < next; told++) {
          const isPassed =
            did === "passed" || (did === "scrolled" && told < now.inView[0]);
          if (!isPassed && !now.seen.includes(told + 1)) unseen.push(told + 1);
        }
        expect(unseen).toEqual([]);
        before = now;
      });
    }
  });
