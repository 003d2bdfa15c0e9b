import { rmSync } from "node:fs";
import {
  pack,
  readInvite,
  readRecord,
  splitFrame,
  toHex,
  unpack,
  writeInvite,
} from "@alcove/protocol";
import { bytesUnder, flood, holdsText, scratchFolder } from "@alcove/testkit";
import { chromium } from "@playwright/test";
import { launchOptions } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { DESKTOP, PHONE } from "./support/person";

const contentRows = (world) =>
  world.server.rows(
    "SELECT * FROM records WHERE kind = 'content' ORDER BY seq",
  );

test("check 4: one user's rows in two rooms share no id or key", async ({
  world,
  visitor,
}) => {
  const [ann, bo] = [await world.person(), await (await visitor()).signUp()];
  const joined = await ann.create("Y", "Ann");
  const created = readInvite(await bo.createRoom("X", "Bo")).roomId;
  await bo.say("in X");
  await bo.join(writeInvite(ann.invite(joined), "app"), "Bo");
  await bo.say("in Y");
  await expect.poll(() => contentRows(world).length).toBe(2);

  const identifiers = (value) => {
    if (value instanceof Uint8Array) return [toHex(value)];
    if (typeof value === "string") return value.length >= 16 ? [value] : [];
    return Object.values(Object(value)).flatMap(identifiers);
  };
  const [x, y] = [created, joined].map((id) =>
    world.server
      .rows("SELECT * FROM records WHERE room_id = ?", id)
      .flatMap((row) => identifiers([row, readRecord(row.bytes).fields])),
  );
  const [first, second] = contentRows(world);
  expect(first.sender_id).not.toBe(second.sender_id);
  expect(Math.min(x.length, y.length)).toBeGreaterThan(15);
  expect(x.filter((value) => y.includes(value))).toEqual([]);
  expect(
    identifiers(world.server.backups()).filter((value) =>
      [...x, ...y].includes(value),
    ),
  ).toEqual([]);
});

test("check 5: the recipient sees plain text, and no file on either side holds it", async ({
  world,
  visitor,
}) => {
  const marker = "kumquat7f3a9marker";
  const folder = scratchFolder();
  const profile = await chromium.launchPersistentContext(folder, {
    ...launchOptions,
    ...DESKTOP,
  });
  const [ann, bo] = await Promise.all([
    (await visitor()).signUp(),
    (await visitor(profile)).signUp(),
  ]);
  await bo.join(
    await ann.createRoom(`${marker} room`, `${marker} a`),
    `${marker} b`,
  );
  await ann.field("Message").fill(`${marker} text`);
  await ann.page.keyboard.press("Enter");
  await bo.seesTexts([`${marker} text`]);
  await bo.say(`${marker} back`);
  await ann.seesTexts([`${marker} text`, `${marker} back`]);

  expect(
    contentRows(world).map(
      (row) => readRecord(row.bytes).fields.ciphertext.length,
    ),
  ).toEqual([272, 272]);
  expect(holdsText(world.server.files(), marker)).toBe(false);
  expect(world.server.log.trim()).toBe(world.server.url);
  await profile.close();
  const stored = bytesUnder(folder);
  rmSync(folder, { recursive: true });
  expect(
    holdsText(stored, "device-secret") ||
      stored.includes(Buffer.from("device-secret", "utf16le").swap16()),
  ).toBe(true);
  for (const secret of [marker, bo.words.slice(0, 3).join(" ")])
    expect(holdsText(stored, secret)).toBe(false);
});

test("check 12: messages sent offline arrive in order and once, also across a reload", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo", PHONE])).people;
  await bo.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await bo.page.context().setOffline(true);
  await bo.sees("Offline. Messages will send when you reconnect.");
  await bo.say("first");
  await bo.say("second");
  await bo.field("Message").fill("a draft");
  await bo.page.waitForTimeout(600);
  await bo.reload();
  await bo.seesTexts(["first", "second"]);
  await expect(bo.page.getByLabel("Queued")).toHaveCount(2);
  await expect(bo.field("Message")).toHaveValue("a draft");
  expect(contentRows(world)).toEqual([]);

  await bo.page.context().setOffline(false);
  await ann.seesTexts(["first", "second"]);
  await expect(bo.page.getByLabel("Queued")).toHaveCount(0);
  await bo.seesTexts(["first", "second"]);
  expect(contentRows(world)).toHaveLength(2);
});

test("check 12: a lost ack doubles nothing, and a refusal shows with a retry", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  let fault = null;
  await bo.page.routeWebSocket(/socket\?/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      const { type, ref } = unpack(splitFrame(frame)[0]);
      if (fault === "refuse" && type === "send")
        socket.send(
          Buffer.from(pack({ type: "refused", ref, code: "malformed" })),
        );
      else server.send(frame);
    });
    server.onMessage((frame) => {
      if (fault !== "lose" || !frame.includes("ack")) return socket.send(frame);
      fault = null;
      void socket.close();
    });
  });
  await bo.reload();
  fault = "lose";
  await bo.say("first");
  await bo.say("second");
  await ann.seesTexts(["first", "second"]);
  await expect(bo.page.getByLabel("Queued")).toHaveCount(0);
  expect([fault, await bo.texts(), contentRows(world).length]).toEqual([
    null,
    ["first", "second"],
    2,
  ]);

  fault = "refuse";
  await bo.say("third");
  await bo.sees(/^Not sent/);
  fault = null;
  await bo.press("Retry");
  await ann.seesTexts(["first", "second", "third"]);
});

test("after the server is killed and started again, the browsers resume by themselves", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  await ann.say("before");
  await bo.seesTexts(["before"]);
  await world.server.kill();
  await bo.say("during");
  await world.server.start();
  await ann.seesTexts(["before", "during"]);
  await expect(ann.text(/^Offline/)).toHaveCount(0);
});

test("a link opened before onboarding waits, and its secret reaches no request or history entry", async ({
  visitor,
}) => {
  const [ann, bo] = [await (await visitor()).signUp(), await visitor(PHONE)];
  const link = await ann.createRoom("Garden", "Ann");
  await ann.say("welcome");
  await ann.page.close();
  const requests = [];
  bo.page
    .context()
    .on("request", (request) =>
      requests.push(request.url(), JSON.stringify(request.headers())),
    );
  await bo.page.goto(link.slice(0, -9));
  await bo.sees(/^This link is cut off/);
  await bo.page.goto(link.replace("#", "?utm_source=mail#"));
  for (const choice of ["Open in the app", "Been here before? Restore"])
    await expect(bo.button(choice)).toBeVisible();
  await bo.page.reload();
  await bo.press("Continue in the browser");
  await bo.finishCreating();
  await bo.acceptInvite("Bo");
  await bo.seesTexts(["welcome"]);
  await bo.sees(/^Your history begins here/);

  const session = await bo.page.context().newCDPSession(bo.page);
  const { entries } = await session.send("Page.getNavigationHistory");
  const token = link.split("#")[1].slice(30, 70);
  expect(
    [...requests, ...entries.map((entry) => entry.url)].filter((text) =>
      text.includes(token),
    ),
  ).toEqual([]);
});

test("a link opened while locked is there after unlocking, and a one-to-one's works once", async ({
  visitor,
}) => {
  const [ann, bo, cy] = await Promise.all(
    [0, 1, 2].map(async () => (await visitor()).signUp()),
  );
  const link = await ann.createRoom(null, "Ann");
  await bo.page.goto(link.replace("#", "%23"));
  await bo.press("Continue in the browser");
  await bo.enterPin();
  await bo.sees("One-to-one with Ann");
  await bo.acceptInvite("Bo");
  await expect(
    ann.page.getByRole("heading", { name: "Bo", level: 1 }),
  ).toBeVisible();
  await cy.press("Paste invite");
  await cy.press("Paste");
  await cy.sees(/^The clipboard is empty or blocked/);
  await cy.press("Close");
  await cy.pasteInvite(`Join me (${link})!`);
  await cy.sees(/revoked or already used/);
});

test("hostile text disturbs nothing, other scripts read the right way, and links fetch nothing", async ({
  world,
  visitor,
}) => {
  const ann = await (await visitor(PHONE)).signUp();
  const invite = readInvite(await ann.createRoom("Garden", "Ann"));
  const eve = await world.person();
  await eve.join(invite, `\u202eEve${"\u0301".repeat(30)}`);
  const markup = '<img src=x onerror="alert(1)"> **b**';
  for (const text of [
    markup,
    `Z${"\u0301\u0316".repeat(900)}`,
    "مرحبا بكم!",
    "你好，世界",
    "see https://example.org/a?b=1, or javascript:alert(1)",
  ])
    await eve.say(invite.roomId, text);
  await ann.sees(markup);
  await ann.sees(/^Eve\p{M}{5} joined$/u);
  const zalgo = await ann.page
    .getByTestId("message")
    .filter({ hasText: /^Z/ })
    .boundingBox();
  expect(zalgo.height).toBeLessThan(45);
  await expect(ann.text("مرحبا بكم!")).toHaveCSS("direction", "rtl");
  await ann.sees("你好，世界");
  await expect(ann.page.getByRole("link")).toHaveAttribute(
    "href",
    "https://example.org/a?b=1",
  );
  await expect(ann.page.locator("#root img[src=x]")).toHaveCount(0);

  await ann.field("Message").fill("x".repeat(4001));
  await ann.sees("Too long to send: 4,001 of 4,000 characters");
  await expect(ann.button("Send")).toBeDisabled();
});

test("the list orders rooms by activity, and older history loads on scroll without a jump", async ({
  world,
  visitor,
}) => {
  const ann = await (await visitor()).signUp();
  const invite = readInvite(await ann.createRoom("Garden", "Ann"));
  const bo = await world.person();
  await bo.join(invite, "Bo");
  await flood(bo, invite.roomId, 200);
  await expect(ann.message("message 199")).toBeInViewport();
  await ann.listed("Garden", "Bo: message 199");
  await ann.press("Room settings");
  // Long enough for a list that has lost its layout to measure itself again.
  await ann.page.waitForTimeout(400);
  await ann.press("Back");
  await expect(ann.message("message 199")).toBeInViewport();
  await expect(ann.button(/^Go to latest/)).toBeHidden();
  await ann.createRoom("Shed", "Ann");
  await bo.say(invite.roomId, "news");
  await ann.listed("Garden", "Bo: news 1 unread");
  const top = async (title) =>
    (
      await ann.page
        .getByTestId("room-row")
        .filter({ hasText: title })
        .boundingBox()
    ).y;
  expect(await top("Garden")).toBeLessThan(await top("Shed"));

  await ann.openRoom("Garden");
  await ann.message("news").hover();
  const firstShown = () =>
    ann.page.getByTestId("message-text").evaluateAll((nodes) =>
      Math.min(
        ...nodes
          .filter((node) => node.getBoundingClientRect().y > 48)
          .map((node) => Number(node.textContent.slice(8)) || 0)
          .filter(Boolean),
      ),
    );
  for (let before = await firstShown(), turns = 0; before > 1; turns++) {
    expect(turns).toBeLessThan(60);
    await ann.page.mouse.wheel(0, -400);
    await ann.page.waitForTimeout(250);
    const now = await firstShown();
    expect(before - now).toBeLessThan(14);
    before = now;
  }
  await ann.page.mouse.wheel(0, -400);
  await ann.sees("Today");
});

for (const worker of ["runs", "does not load"])
  test(`a catch-up passes over a bad signature and keeps the rest, when the verifier ${worker}`, async ({
    world,
    visitor,
  }) => {
    const ann = await (await visitor({ serviceWorkers: "block" })).signUp();
    const invite = readInvite(await ann.createRoom("Garden", "Ann"));
    const bo = await world.person();
    await bo.join(invite, "Bo");
    await ann.press("Settings");
    await bo.say(invite.roomId, "hello");
    await ann.listed("Garden", "Bo: hello 1 unread");
    await ann.page.context().setOffline(true);
    await flood(bo, invite.roomId, 100);
    const { seq, bytes } = contentRows(world).at(-1);
    bytes[bytes.length - 32] ^= 1;
    world.server.rows(
      `UPDATE records SET bytes = x'${toHex(bytes)}' WHERE seq = ${seq}`,
    );

    const isBlocked = worker !== "runs";
    const asked = [];
    await ann.page.context().route("**/verifier*.js", (route) => {
      asked.push(route);
      return isBlocked ? route.abort() : route.continue();
    });
    await ann.page.context().setOffline(false);
    await ann.listed("Garden", "Bo: message 98 100 unread");
    expect(asked).toHaveLength(1);
    await expect.poll(() => ann.page.workers()).toHaveLength(isBlocked ? 0 : 1);
  });
