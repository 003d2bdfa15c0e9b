import { readInvite } from "@alcove/protocol";
import {
  addTurnServer,
  expectToHear,
  heardBy,
  joinVoice,
  startTalking,
} from "./support/calls";
import { callLaunchOptions } from "./support/chromium";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE } from "./support/person";

test.use({ launchOptions: callLaunchOptions });
// One at a time, since a call needs steady processor time.
test.describe.configure({ mode: "default" });

const tiles = (person) => person.page.getByTestId("participant");
const control = (person, name) => person.page.getByRole("switch", { name });

test("check 7: eight browsers hear each other, and a ninth is told the room is full", async ({
  world,
  visitor,
}) => {
  test.setTimeout(420_000);
  const small = {
    viewport: { width: 360, height: 640 },
    reducedMotion: "reduce",
    serviceWorkers: "block",
  };
  const people = [];
  let link;
  for (let n = 0; n < 9; n++) {
    const person = await (await visitor(small)).signUp();
    if (link) await person.join(link, `Guest ${n}`);
    link ??= await person.createRoom("Garden", "Ann");
    await person.page.evaluate(() => (window.isCrowded = true));
    people.push(person);
  }
  const ninth = people.pop();
  for (const person of [...people, ninth])
    await person.page.context().grantPermissions(["microphone"]);
  for (const person of [...people, ninth]) await person.press("Voice room");
  await Promise.all(
    people.map((person) => person.button("Join").dispatchEvent("click")),
  );
  await expect(ninth.text("8 of 8 in voice")).toBeVisible({ timeout: 90_000 });
  await ninth.button("Join").dispatchEvent("click");
  await expect(ninth.text("Voice room full (8/8)")).toBeVisible({
    timeout: 60_000,
  });
  await startTalking(people);
  await Promise.all(people.map((person) => expectToHear(person, 7)));
  await expect(tiles(people[0])).toHaveCount(8);
  expect(
    world.server.rows(
      "SELECT kind FROM records WHERE room_id = ? AND kind = 'content'",
      readInvite(link).roomId,
    ),
  ).toEqual([]);
});

test("check 8: a muted peer shows a badge and is silent; the call outlasts other screens and a server restart", async ({
  world,
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo", PHONE])).people;
  await joinVoice(ann);
  await ann.sees(/^Only you so far/);
  await bo.sees("2 members · 1 in voice");
  await joinVoice(bo);
  await Promise.all([expectToHear(ann, 1), expectToHear(bo, 1)]);
  await expect(
    tiles(ann).filter({ hasText: "Bo" }).getByLabel("Speaking"),
  ).toBeVisible();
  await expect(
    ann.page.getByTestId("room-row").getByLabel("2 in voice"),
  ).toBeVisible();
  expect((await heardBy(ann))[0].iceServers).toEqual([
    `stun:${new URL(ann.server).host}`,
  ]);
  await expectAccessible(bo);

  await control(bo, "Mute").click();
  await expect(
    tiles(ann).filter({ hasText: "Bo" }).getByLabel("Muted"),
  ).toBeVisible();
  await ann.page.waitForTimeout(1500);
  const [{ energy }] = await heardBy(ann);
  await ann.page.waitForTimeout(2500);
  expect((await heardBy(ann))[0].energy).toBeCloseTo(energy, 3);
  await control(bo, "Mute").click();
  const isPlaying = () =>
    ann.page.evaluate(
      () => window.connections[0].getReceivers()[0].track.enabled,
    );
  await control(ann, "Sound off").click();
  expect(await isPlaying()).toBe(false);
  await control(ann, "Sound off").click();

  const iceName = () =>
    ann.page.evaluate(
      () =>
        /ice-ufrag:(\S+)/.exec(
          window.connections[0].currentLocalDescription.sdp,
        )[1],
    );
  const before = await iceName();
  await bo.press("Back");
  await bo.press("Back");
  await world.server.kill();
  await expectToHear(ann, 1);
  await world.server.start();
  await expect.poll(iceName, { timeout: 40_000 }).not.toBe(before);
  await Promise.all([expectToHear(ann, 1), expectToHear(bo, 1)]);
  expect(await ann.page.evaluate(() => window.connections.length)).toBe(1);

  await bo.press("In voice: Garden");
  await bo.page.waitForURL(/voice$/);
  await bo.reload();
  await bo.press("Join");
  await expect(tiles(bo)).toHaveCount(2);
  await expectToHear(bo, 1);
  await bo.press("Leave");
  await expect(tiles(ann)).toHaveCount(1);
  expect(
    await bo.page.evaluate(() =>
      window.microphones
        .flatMap((it) => it.getTracks())
        .map((track) => track.readyState),
    ),
  ).toEqual(["ended"]);
});

test("sound that the browser holds back is said to be, and plays at the next tap", async ({
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo", PHONE])).people;
  const notice = "Tap anywhere to hear the call.";
  // Safari's rule: sound starts only from within the handling of a tap.
  await bo.page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.player = this;
      return /^(click|touchend)$/.test(window.event?.type)
        ? play.call(this)
        : Promise.reject(new DOMException("", "NotAllowedError"));
    };
  });
  await joinVoice(ann);
  await joinVoice(bo);
  await bo.sees(notice);
  await expectAccessible(bo);
  await tiles(bo).first().tap();
  await expect(bo.text(notice)).toBeHidden();
  expect(await bo.page.evaluate(() => window.player.paused)).toBe(false);
  await expectToHear(bo, 1);

  // As an incoming phone call does.
  await bo.page.evaluate(() => window.player.pause());
  await bo.sees(notice);
  await ann.press("Leave");
  await expect(bo.text(notice)).toBeHidden();
});

test("without a microphone one can listen; without a path the app asks for a TURN server; a removal hangs up", async ({
  gather,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  await joinVoice(ann);
  await bo.page.context().grantPermissions(["microphone"]);
  await bo.page.evaluate(() => {
    window.icePolicy = "relay";
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("", "NotAllowedError"));
  });
  await bo.press("Voice room");
  await bo.press("Join");
  await bo.press("Join listen-only");
  await expect(tiles(ann).getByLabel("Muted")).toBeVisible();
  await expect(bo.text("Couldn't connect: add a TURN server")).toBeVisible({
    timeout: 30_000,
  });

  await bo.press("Open ICE servers");
  await addTurnServer(bo, "relay.example.org", "secret");
  await bo.sees(/^Start with stun:, turn: or turns:/);
  await bo.field("Address").fill(" TURN://127.0.0.1:9 ");
  await bo.press("Add");
  await expect
    .poll(async () => (await heardBy(bo))[0].iceServers)
    .toEqual(["turn:127.0.0.1:9", `stun:${new URL(bo.server).host}`]);
  await bo.page.evaluate(() => (window.icePolicy = "all"));
  await bo.press("Remove turn:127.0.0.1:9");
  await expectToHear(bo, 1);

  await ann.press("Back");
  await ann.press("Room settings");
  await ann.press("Manage Bo");
  await ann.press("Remove from room");
  await ann.press("Remove");
  for (const person of [ann, bo])
    await expect.poll(() => heardBy(person)).toEqual([]);
});
