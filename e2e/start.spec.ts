import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { REPOSITORY } from "@alcove/testkit";
import { parse } from "acorn";
import { expect, expectAccessible, test } from "./support/fixtures";
import { without } from "./support/oldest";
import { PHONE } from "./support/person";

const BUILD = join(REPOSITORY, "apps/app/dist");

test("every script keeps to syntax that the oldest browsers have", () => {
  const names = globSync("**/*.js", { cwd: BUILD });
  expect(names.length).toBeGreaterThan(3);
  for (const name of names)
    parse(readFileSync(join(BUILD, name), "utf8"), {
      ecmaVersion: name.startsWith("start-") ? 2015 : 2023,
    });
});

/** Or the fixture would fail the test for them. */
const silenceErrors = () =>
  addEventListener("error", (event) => event.preventDefault());

test("a browser that cannot run Alcove is told why, and keeps the invite's address", async ({
  visitor,
}) => {
  const inPage = (script) => (context) => context.addInitScript(script);
  for (const [spoil, notice] of [
    [(it) => without(it, ["Array.toSorted"]), /^This browser is too old/],
    [
      inPage(() =>
        Object.defineProperty(window, "isSecureContext", { value: false }),
      ),
      /^Alcove needs a secure address/,
    ],
    [(it) => without(it, ["Window.indexedDB"]), /^Alcove can't store/],
    [(it) => without(it, ["Navigator.locks"]), /^Alcove can't store/],
    [
      (it) => it.route("**/index-*.js", (route) => route.abort()),
      /didn't load$/,
    ],
    [
      (it) =>
        it
          .route("**/index-*.js", (route) =>
            route.fulfill({ contentType: "text/javascript", body: "null.x" }),
          )
          .then(() => it.addInitScript(silenceErrors)),
      /didn't load$/,
    ],
  ]) {
    const ann = await visitor(PHONE);
    await spoil(ann.page.context());
    await ann.page.goto(`${ann.server}/join#secret`);
    await ann.sees(notice);
    await expect(ann.page.getByRole("heading")).toHaveCount(1);
    await expect(ann.page).toHaveURL(/#secret$/);
    await ann.page.close();
  }
});

test("a first visit that is cut short offers Reload, and fonts that fail are fetched again", async ({
  visitor,
}) => {
  const ann = await visitor(PHONE);
  const { page } = ann;
  const cut = (route) => route.abort();
  await page.route("**/index-*.js", cut, { times: 1 });
  await page.route("**/*.ttf", cut, { times: 4 });
  await page.goto(ann.server);
  expect(await page.getByRole("main").boundingBox()).toMatchObject({
    x: 0,
    y: 0,
  });
  await ann.press("Reload");
  await ann.sees("Welcome to Alcove");
  const fonts = () =>
    [...document.fonts].map(({ status, display }) => `${status} ${display}`);
  await expect
    .poll(() => page.evaluate(fonts).then((all) => all.sort()))
    .toEqual(["loaded block", ...Array(3).fill("loaded swap")]);
});

test("an error in a script that the browser adds does not cover the app", async ({
  visitor,
}) => {
  const ann = await visitor(PHONE);
  await ann.page.addInitScript(silenceErrors);
  await ann.page.addInitScript(() =>
    addEventListener("DOMContentLoaded", () =>
      setTimeout(() => reportError(new Error("From an extension"))),
    ),
  );
  await ann.page.goto(ann.server);
  await ann.sees("Welcome to Alcove");
  await expect(ann.text("Alcove didn't load")).toHaveCount(0);
});

test("a browser that cannot keep a key says so before it shows any words", async ({
  visitor,
}) => {
  const ann = await visitor();
  await ann.page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("No keys here", "DataCloneError");
    };
  });
  await ann.page.goto(`${ann.server}/create`);
  await ann.sees("Alcove couldn't start");
  await expect(ann.page.getByTestId("phrase-word")).toHaveCount(0);
});

/** What Safari on an iPhone tells a page. */
function asIphone(isInstalled) {
  const define = (name, value) =>
    Object.defineProperty(navigator, name, { value });
  define("vendor", "Apple Computer, Inc.");
  define("userAgent", "Mozilla/5.0 (iPhone; CPU iPhone OS 17_2 like Mac OS X)");
  const { matchMedia } = window;
  if (!isInstalled) delete window.Notification;
  else
    window.matchMedia = (query) =>
      matchMedia(query.replace("standalone", "browser"));
}

test("an iPhone's user is led to the Home Screen, and the identity gets there", async ({
  visitor,
}) => {
  const RISK = "This browser erases Alcove after a week without a visit.";
  const ann = await visitor(PHONE);
  await ann.page.addInitScript(asIphone, false);
  await ann.signUp();
  await expect(ann.text(RISK)).toHaveCount(0);
  await ann.createRoom("Garden", "Ann");
  await ann.press("Back");
  await ann.press("Keep it");
  await ann.sees(/then Add to Home Screen/);
  await ann.sees(/choose Restore and enter your 24 words/);
  await expectAccessible(ann);
  await ann.press("Show my 24 words");
  await ann.enterPin();
  await expect(ann.page.getByTestId("phrase-word")).toHaveText(ann.words);
  await ann.reload();
  await ann.press("Dismiss");
  await expect(ann.text(RISK)).toHaveCount(0);
  await ann.press("Settings");
  await ann.sees(RISK);
  await ann.sees("Backup is up to date");
  await ann.page.getByRole("switch", { name: "Notifications" }).click();
  await ann.sees(/^Notifications work only there/);

  const installed = await visitor(PHONE);
  await installed.page.addInitScript(asIphone, true);
  await installed.page.goto(ann.server);
  await installed.sees(/^Used Alcove in the browser/);
  await installed.restore(ann.words);
  await installed.listed("Garden", "No messages yet");
  await installed.press("Settings");
  await installed.sees(/^They arrive only while the app is running/);
  await expect(installed.text(RISK)).toHaveCount(0);
});

test("the advice goes once the browser agrees to keep the data", async ({
  visitor,
}) => {
  const ann = await (await visitor()).signUp();
  await ann.createRoom("Garden", "Ann");
  await ann.press("Keep it");
  await ann.press("Ask the browser");
  await ann.sees("The browser hasn't agreed to keep it.");
  const session = await ann.page.context().newCDPSession(ann.page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.grantPermissions", {
    permissions: ["durableStorage"],
    browserContextId: targetInfo.browserContextId,
  });
  await ann.press("Ask the browser");
  await ann.sees("The browser will keep Alcove's data");
  await expect(ann.button("Keep it")).toHaveCount(0);
});
