import { writeInvite } from "@alcove/protocol";
import { expect, test as base } from "./support/fixtures";
import { DESKTOP } from "./support/person";
import type { Person } from "./support/person";
import type { Device } from "@alcove/testkit";
import type { Locator } from "@playwright/test";

interface Scene {
  ann: Person;
  sara: Device;
  roomId: string;
}

/** Ann at a desktop, with Sara's room open. */
const test = base.extend<{ scene: Scene }>({
  scene: async ({ world, visitor }, use) => {
    const ann = await (await visitor(DESKTOP)).signUp();
    const sara = await world.person();
    const roomId = await sara.create("Garden", "שרה");
    await ann.join(writeInvite(sara.invite(roomId), "web"), "Ann");
    await use({ ann, sara, roomId });
  },
});

/** Where the first `part` of the text within `target` is drawn. */
const boxOf = (target: Locator, part: string) =>
  target.evaluate((element, part) => {
    const nodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      const at = nodes.currentNode.textContent.indexOf(part);
      if (at < 0) continue;
      const range = new Range();
      range.setStart(nodes.currentNode, at);
      range.setEnd(nodes.currentNode, at + part.length);
      const { left, right, top } = range.getBoundingClientRect();
      return { left, right, top };
    }
    throw new Error(`No "${part}" here.`);
  }, part);

async function expectLeftToRight(target: Locator, ...parts: string[]) {
  const boxes = await Promise.all(parts.map((part) => boxOf(target, part)));
  const left = (part: string) => boxes[parts.indexOf(part)].left;
  expect(parts.toSorted((a, b) => left(a) - left(b))).toEqual(parts);
}

test("each line has its own direction, and a name does not turn our sentence", async ({
  world,
  scene: { ann, sara, roomId },
}) => {
  const row = ann.page.getByTestId("room-row");
  const mixed = "Hello everyone\nשלום לכולם!";
  await sara.say(roomId, mixed);
  const message = ann.message(mixed);
  await expect(message).toBeVisible();
  await expectLeftToRight(message, "!", "לכולם", "שלום");
  const text = await message.getByTestId("message-text").boundingBox();
  expect((await boxOf(message, "Hello")).left).toBeCloseTo(text.x, 0);
  expect((await boxOf(message, "שלום")).right).toBeCloseTo(
    text.x + text.width,
    0,
  );
  await expect(row).toContainText("Hello");
  await expectLeftToRight(row, "שרה", "Hello");

  await (await world.person()).join(sara.invite(roomId), "ليلى");
  await expectLeftToRight(ann.text(/ليلى. joined/), "ليلى", "joined");

  // A preview that is cut short loses its end, which here is on the left.
  await sara.say(roomId, `ראשון ${"מילה ".repeat(20)}https://example.org/a/`);
  await expect(row).toContainText("ראשון");
  const edge = await row.boundingBox();
  expect((await boxOf(row, "ראשון")).right).toBeLessThan(edge.x + edge.width);
  const link = await ann.page.getByRole("link").boundingBox();
  expect((await boxOf(ann.page.getByRole("link"), "https")).left).toBeCloseTo(
    link.x,
    0,
  );
});

test("an input method keeps Enter and Escape while it composes", async ({
  scene: { ann, sara, roomId },
}) => {
  const { page } = ann;
  const cdp = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    cdp.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  /** The input method takes the key as it goes down, and is done before it comes up. */
  async function pressWithin(key: "Enter" | "Escape", end?: () => unknown) {
    const send = (
      type: "rawKeyDown" | "keyUp",
      windowsVirtualKeyCode: number,
    ) =>
      cdp.send("Input.dispatchKeyEvent", {
        ...{ type, key, code: key, windowsVirtualKeyCode },
      });
    await send("rawKeyDown", 229);
    await end?.();
    await send("keyUp", key === "Enter" ? 13 : 27);
  }

  await sara.say(roomId, "where?");
  await ann.choose("where?", "Reply");
  await expect(ann.field("Message")).toBeFocused();
  await compose("おおさか");
  await pressWithin("Escape", () => compose(""));
  // Safari's order: the text is committed first.
  await compose("とうきょう");
  await page.keyboard.insertText("東京");
  await pressWithin("Enter");
  await page.keyboard.type("!");
  await expect(ann.field("Message")).toHaveValue("東京!");
  await expect(ann.button("Cancel reply")).toBeVisible();
  await page.keyboard.press("Enter");
  await ann.seesTexts(["where?", "東京!"]);

  await ann.press("New room");
  await ann.press("New group");
  await ann.field("Room name").focus();
  await compose("にわ");
  await pressWithin("Escape", () => compose(""));
  await page.keyboard.type("Shed");
  await expect(ann.field("Room name")).toHaveValue("Shed");
  await page.keyboard.press("Escape");
  await expect(ann.field("Room name")).toBeHidden();
});

test("dates follow a change of time zone, and midnight", async ({
  scene: { ann, sara, roomId },
}) => {
  const { page } = ann;
  const cdp = await page.context().newCDPSession(page);
  const row = page.getByTestId("room-row");
  await sara.say(roomId, "hello");
  const [{ sentAt }] = await sara.messages(roomId);
  await page.clock.setFixedTime(sentAt);
  await ann.choose("hello", "Info");

  // These are 25 hours apart, so the message moves to another day.
  for (const timeZone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
    await cdp.send("Emulation.setTimezoneOverride", { timezoneId: timeZone });
    const time = new Date(sentAt).toLocaleTimeString("en-GB", {
      ...{ timeZone, hour: "numeric", minute: "2-digit" },
    });
    await expect(ann.message("hello")).toContainText(time);
    await expect(row).toContainText(time);
    await expect(page.getByRole("dialog")).toContainText(time);
    await ann.sees("Today");
  }

  await page.clock.setFixedTime(sentAt + 86_400_000);
  await ann.sees("Yesterday");
  await expect(ann.text("Today")).toBeHidden();
  await expect(row).toContainText(/\d+ [A-Z][a-z]{2}/);
});

test("a draft survives a reload at its last keystroke, even while the store is busy", async ({
  scene: { ann },
}) => {
  const { page } = ann;
  // Holds every write back until the page goes, as a long catch-up can.
  await page.evaluate(() => {
    const opening = indexedDB.open("alcove");
    return new Promise((held) => {
      opening.onsuccess = () => {
        const transaction = opening.result.transaction("cells", "readwrite");
        const hold = () =>
          (transaction.objectStore("cells").count().onsuccess = hold);
        held(void hold());
      };
    });
  });
  await ann.field("Message").pressSequentially("half a thou");
  await page.reload();
  await ann.sees("Enter your PIN");
  const kept = () => page.evaluate(() => ({ ...localStorage }));
  const note = (await kept())["unsaved-drafts"];
  expect(note + atob(note)).not.toContain("half a");
  await ann.enterPin();
  await expect(ann.field("Message")).toHaveValue("half a thou");

  await ann.field("Message").press("End");
  await page.keyboard.type("ght\n");
  await expect(ann.message("half a thought").getByLabel("Sent")).toBeVisible();
  await ann.reload();
  await expect(ann.field("Message")).toHaveValue("");
  expect(await kept()).not.toHaveProperty("unsaved-drafts");
});

test("limits count a joined emoji as one, and say when only the bytes are too many", async ({
  scene: { ann },
}) => {
  const family = "👨‍👩‍👧‍👦";
  await ann.field("Message").fill(family + "x".repeat(3999));
  await ann.sees("4,000 of 4,000 characters");
  await expect(ann.button("Send")).toBeEnabled();
  await ann.field("Message").fill(family.repeat(1201));
  await ann.sees(/^Too long to send: 30,025 of 30,000 bytes/);
  await expect(ann.button("Send")).toBeDisabled();

  await ann.press("Room settings");
  await ann.press("My nickname");
  await ann.field("Your name in this room").fill(family.repeat(11));
  await ann.press("Save");
  await ann.sees(/^Too long: 275 of 250 bytes/);
});

test("the composer is as tall as its text, up to a limit, also without field-sizing", async ({
  gather,
}) => {
  const [ann] = (await gather()).people;
  const field = ann.field("Message");
  await field.evaluate((it) => (it.style.fieldSizing = "fixed"));
  const fit = async (text) => {
    await field.fill(text);
    return field.evaluate((it) => [
      it.offsetHeight,
      it.scrollHeight > it.clientHeight,
    ]);
  };
  const [line] = await fit("one");
  const three = await fit("one\ntwo\n");
  expect(three).toEqual([expect.any(Number), false]);
  expect(three[0]).toBeGreaterThan(line + 30);
  expect(await fit("word ".repeat(40))).toEqual(three);
  expect(await fit("long\n".repeat(20))).toEqual([120, true]);
  expect(await fit("")).toEqual([line, false]);
});
