import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { pack } from "@alcove/protocol";
import { REPOSITORY, scratchFolder } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE } from "./support/person";

/** Has the browser meet a server of another version, for as long as `pretence` names one. */
async function pretendVersions({ page }) {
  const pretence = { protocol: null };
  await page.routeWebSocket(/socket/, (socket) => {
    const { protocol } = pretence;
    if (!protocol) return void socket.connectToServer();
    socket.send(Buffer.from(pack({ type: "wrong-version", protocol })));
  });
  await page.route("**/health", (route) =>
    pretence.protocol
      ? route.fulfill({ json: { service: "alcove", ...pretence } })
      : route.continue(),
  );
  return pretence;
}

/** Copies the web build under another id, and lists its files for a server. */
async function nextBuild(folder, id) {
  cpSync(join(REPOSITORY, "apps/app/dist"), folder, { recursive: true });
  for (const name of ["index.html", "serviceWorker.js"]) {
    const path = join(folder, name);
    writeFileSync(path, readFileSync(path, "utf8").replaceAll(id, "next"));
  }
  const names = await readdir(folder, { recursive: true });
  return Object.fromEntries(names.map((it) => [`/${it}`, join(folder, it)]));
}

test("each screen says who has to update, and what waited goes out afterwards", async ({
  world,
  visitor,
}) => {
  const { host } = new URL(world.server.url);
  const ann = await visitor({ ...PHONE, serviceWorkers: "block" });
  const pretence = await pretendVersions(ann);
  pretence.protocol = 1;
  const bo = await world.person();
  const roomId = await bo.create("Garden", "Bo");
  await bo.backedUp();
  await ann.page.goto(`${world.server.url}/restore`);
  await ann.submitPhrase(bo.words);
  await ann.sees(/^That server is too old for this app. Ask its host/);
  pretence.protocol = null;
  await ann.press("Retry");
  await ann.choosePin();
  await ann.listed("Garden", "No messages yet");

  pretence.protocol = 1;
  await ann.reload();
  await ann.sees(`${host} needs an update.`);
  await ann.sees(`${host} needs an update`);
  await expect(ann.text(/^Offline/)).toHaveCount(0);
  await ann.press("Settings");
  await ann.sees("Ask its host to update it. Your backup waits until then.");
  await ann.press("Back");
  await ann.openRoom("Garden");
  await ann.say("it can wait");
  const redial = () =>
    ann.page.evaluate(() => dispatchEvent(new Event("online")));
  pretence.protocol = 3;
  await redial();
  await ann.sees(`This app is too old for ${host}.`);
  await expectAccessible(ann);
  expect(await bo.texts(roomId)).toEqual([]);

  pretence.protocol = null;
  await redial();
  await expect.poll(() => bo.texts(roomId)).toEqual(["it can wait"]);
  await expect(ann.text(/too old|needs an update/)).toHaveCount(0);
});

test("a page whose server has a new build offers to reload, and keeps the draft", async ({
  world: { server },
  visitor,
}) => {
  const ann = await (await visitor()).signUp();
  const { page } = ann;
  const build = () => page.locator("meta[name=build]").getAttribute("content");
  await ann.createRoom("Garden", "Ann");
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await expect(ann.button("Reload")).toHaveCount(0);

  const folder = scratchFolder();
  await server.kill();
  server.options = { webFiles: await nextBuild(folder, await build()) };
  await server.start();
  await ann.sees(/^A new version of Alcove is ready/);
  await ann.field("Message").fill("half a thou");
  await Promise.all([page.waitForEvent("load"), ann.press("Reload")]);
  expect(await build()).toBe("next");
  expect(await page.evaluate(() => caches.keys())).toEqual(["next"]);
  await ann.enterPin();
  await expect(ann.field("Message")).toHaveValue("half a thou");
  await ann.say("again");
  await expect(ann.message("again").getByLabel(/^Sent/)).toBeVisible();
  await expect(ann.button("Reload")).toHaveCount(0);
  rmSync(folder, { recursive: true });
});

test("the page names its code only by content, so no cache can mix two builds", async ({
  visitor,
}) => {
  const { page, server } = await visitor();
  const code = new Set();
  page.on("request", (request) => {
    if (["script", "stylesheet"].includes(request.resourceType()))
      code.add(new URL(request.url()).pathname);
  });
  await page.goto(server);
  await expect(page.getByText("Welcome to Alcove")).toBeVisible();
  code.add(await page.locator("meta[name=verifier]").getAttribute("content"));
  expect([...code].map((it) => it.replace(/-[0-9a-f]{32}\./, "-*."))).toEqual([
    "/page-*.css",
    "/_expo/static/js/web/index-*.js",
    "/start-*.js",
    "/verifier-*.js",
  ]);
});
