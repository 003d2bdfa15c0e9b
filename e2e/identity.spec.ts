import { phraseFromSeed } from "@alcove/protocol";
import { PIN } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { Person, PHONE, SMALL_PHONE } from "./support/person";

const UNUSED = phraseFromSeed(Uint8Array.from({ length: 32 }, (_, n) => n * 5));

test("check 1: a wrong word is named, and the user cannot continue", async ({
  visitor,
}) => {
  const ann = await visitor(SMALL_PHONE);
  await ann.page.goto(ann.server);
  await ann.sees("Welcome to Alcove");
  await expectAccessible(ann);
  await ann.page.context().setOffline(true);
  await ann.press("Create identity");
  await ann.sees(new URL(ann.server).host);
  await expectAccessible(ann);
  await expect(ann.button("I've written them down")).not.toBeInViewport();
  await ann.writeDownPhrase();
  const { words } = ann;
  await ann.page.goBack();
  await ann.press("Create identity");
  const [first, wrong, third] = await ann.writeDownPhrase();
  expect(ann.words).toEqual(words);
  await ann.field(`Word ${first}`).fill(` ${words[first - 1].toUpperCase()} `);
  await ann
    .field(`Word ${wrong}`)
    .fill(words[wrong - 1] === "zoo" ? "zone" : "zoo");
  await ann.field(`Word ${third}`).fill(words[third - 1]);
  await ann.press("Continue");
  await expect(ann.text(/doesn't match/)).toHaveText([
    `Word ${wrong} doesn't match`,
  ]);
  await expect(ann.field(`Word ${wrong}`)).toBeFocused();
  await expect(ann.text("Choose a PIN")).toBeHidden();
  expect(await ann.storedBytes()).toEqual({});

  await ann.press("See the words again");
  for (const number of await ann.writeDownPhrase())
    await ann.field(`Word ${number}`).fill(words[number - 1]);
  await ann.press("Continue");
  await ann.enterPin("111111");
  await ann.sees("Enter it again");
  await ann.enterPin("222222");
  await ann.sees(/^The PINs didn't match/);
  await ann.choosePin();
  await ann.sees("No rooms yet");
  await expect(ann.page.getByText("No rooms yet")).toHaveCount(1);
  expect(await ann.page.content()).not.toContain("Welcome to Alcove");
});

test("check 2: the phrase brings the room to a second device, and both stay live", async ({
  gather,
  visitor,
}) => {
  const [ann, bo] = (await gather(["Bo"])).people;
  await ann.say("hello");
  await ann.press("Settings");
  await ann.page.getByRole("radio", { name: "Ember" }).click();
  await ann.sees("Backup is up to date");
  const twin = await (await visitor(PHONE)).restore(ann.words);
  await expect(twin.page.locator("html")).toHaveCSS(
    "background-color",
    "rgb(28, 25, 23)",
  );
  await twin.openRoom("Garden");
  await expect(twin.button("Invite")).toBeVisible();
  await twin.say("from my phone");
  await bo.seesTexts(["hello", "from my phone"]);
  await ann.openRoom("Garden");
  await expect(
    ann.message("from my phone").getByLabel("Read by all"),
  ).toBeVisible();
});

test("check 3: five wrong PINs disable input for 60 s, and a reload does not shorten it", async ({
  visitor,
}) => {
  const ann = await visitor();
  await ann.page.clock.install();
  await ann.signUp();
  await ann.page.reload();
  await ann.sees("Enter your PIN");
  await expectAccessible(ann);
  for (let tries = 1; tries <= 5; tries++) {
    await ann.enterPin("000000");
    await ann.sees(
      tries < 5
        ? "Wrong PIN"
        : /^Too many wrong PINs. Try again in (60|59|58) s/,
    );
  }
  const first = ann.page.getByLabel("PIN digit 1");
  await expect(first).not.toBeEditable();
  await ann.page.clock.setSystemTime(Date.now() + 86_400_000);
  await ann.page.reload();
  await ann.sees(/Try again in (60|5\d) s/);
  await ann.page.clock.fastForward(40_000);
  await expect(first).not.toBeEditable();
  await ann.page.clock.fastForward(20_000);
  await expect(first).toBeFocused();
  await ann.page.keyboard.insertText(`${PIN.slice(0, 3)} ${PIN.slice(3)}`);
  await ann.sees("No rooms yet");
});

test("restore suggests words, and names the cause of an invalid phrase, before any request", async ({
  visitor,
}) => {
  const ann = await visitor();
  const asked = [];
  ann.page.on(
    "request",
    (request) =>
      /health|backup/.test(request.url()) && asked.push(request.url()),
  );
  await ann.page.goto(`${ann.server}/restore`);
  await ann.field("Word 1").pressSequentially("act");
  await expect(ann.field("Word 1")).toBeFocused();
  await expect(ann.button(/^Use /).first()).toHaveText("act");
  await expectAccessible(ann);
  await ann.press("Use actor");
  await ann.page.keyboard.type("Zebra sad aban ");
  for (const [index, word] of ["actor", "zebra", "sad", "abandon"].entries())
    await expect(ann.field(`Word ${index + 1}`)).toHaveValue(word);
  for (const [name, value] of Object.entries({
    autocorrect: "off",
    autocomplete: "off",
    spellcheck: "false",
  }))
    await expect(ann.field("Word 5")).toHaveAttribute(name, value);
  await ann.press("Restore");
  await ann.sees("Invalid phrase");
  await ann.sees("A phrase has 24 words, and this has 4.");

  await ann.field("Word 5").focus();
  for (const [word, key] of [
    ["mushroom", "Enter"],
    ["category", "Tab"],
    ["act", "Tab"],
    ["add", "Enter"],
    ["tomorrow", "Backspace"],
  ]) {
    await ann.page.keyboard.type(word);
    await ann.page.keyboard.press(key);
  }
  for (const [index, word] of [
    "mushroom",
    "category",
    "act",
    "add",
    "tomorrow",
  ].entries())
    await expect(ann.field(`Word ${index + 5}`)).toHaveValue(word);
  await expect(ann.field("Word 9")).toBeFocused();

  await ann.field("Word 3").focus();
  await ann.page.keyboard.insertText(
    UNUSED.slice(0, 12)
      .map((word, n) => `${n + 1}. ${word}\t${n + 13}. ${UNUSED[n + 12]}`)
      .join("\n"),
  );
  await expect(ann.field("Word 13")).toHaveValue(UNUSED[12]);
  await ann.field("Word 7").fill("abandom");
  await ann.field("Word 24").press("Enter");
  await ann.sees(
    /^Word 7, “abandom”, isn't on the word list. Did you mean abandon/,
  );
  await ann.submitPhrase([...UNUSED].reverse());
  await ann.sees(/the checksum fails/);
  expect(asked).toEqual([]);
});

test("restore tells an unreachable server, a refusal and a missing backup apart", async ({
  world,
  visitor,
}) => {
  const ann = await visitor({ serviceWorkers: "block" });
  await ann.page.goto(`${ann.server}/restore`);
  await world.server.kill();
  await ann.submitPhrase(UNUSED);
  await ann.sees("Server unreachable");
  await world.server.start();
  await ann.page.route(
    "**/backup/*",
    (route) => route.fulfill({ status: 403 }),
    { times: 1 },
  );
  await ann.press("Retry");
  await ann.sees(/^The server refused the request/);
  await ann.press("Restore");
  await ann.sees("Backup not found: you can still join rooms again by invite");
  expect(world.server.backups()).toEqual([]);
  await ann.press("Continue without a backup");
  await ann.choosePin();
  await ann.sees("No rooms yet");
});

test("with no backup, a dead link gives the creator their room back", async ({
  world,
  visitor,
}) => {
  const ann = await (await visitor()).signUp();
  const link = await ann.createRoom("Garden", "Ann");
  await ann.say("hello");
  await ann.press("Invite");
  await ann.press("Revoke link");
  await ann.press("Revoke");
  await ann.sees(/^This room has no live link/);
  await ann.page.close();
  world.server.loseBackups();
  const again = await visitor();
  await again.page.goto(link);
  await again.press("Been here before? Restore");
  await again.submitPhrase(ann.words);
  await again.press("Continue without a backup");
  await again.choosePin();
  await again.press("I was in this room before");
  await again.seesTexts(["hello"]);
  await expect(again.button("Invite")).toBeVisible();
});

test("after five minutes away nothing shows through the lock, and the room is there again afterwards", async ({
  visitor,
}) => {
  const ann = await visitor();
  await ann.page.clock.install();
  await ann.signUp();
  await ann.createRoom("Garden", "Ann");
  await ann.say("private words");
  await ann.press("Invite");
  await ann.setHidden(true);
  await expect(ann.page.getByTestId("privacy-cover").first()).toBeVisible();
  await ann.page.clock.fastForward(301_000);
  await ann.setHidden(false);
  async function expectSealed() {
    await ann.sees("Enter your PIN");
    expect(await ann.page.content()).not.toMatch(/Garden|private words|join#/);
  }
  await expectSealed();
  const room = ann.page.url();
  await ann.page.goBack();
  await expectSealed();
  for (const address of [`${ann.server}/create`, `${room}/settings`, room]) {
    await ann.page.goto(address);
    await expectSealed();
  }
  await ann.enterPin();
  await ann.seesTexts(["private words"]);
});

test("a forgotten PIN, or a lost device key, leads to Restore, and the same phrase keeps the data", async ({
  world,
  visitor,
}) => {
  const ann = await (await visitor()).signUp();
  const { words } = ann;
  await ann.createRoom("Garden", "Ann");
  await ann.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await world.server.kill();
  await ann.say("only on this device");
  await ann.page.reload();
  await ann.press("Forgot PIN");
  await ann.submitPhrase(words);
  await ann.choosePin("271828");
  await ann.openRoom("Garden");
  await ann.seesTexts(["only on this device"]);

  await ann.page.evaluate(
    () =>
      new Promise((done) => {
        indexedDB.open("alcove").onsuccess = ({ target }) =>
          (target.result
            .transaction("secrets", "readwrite")
            .objectStore("secrets")
            .clear().onsuccess = () => done(null));
      }),
  );
  await ann.page.reload();
  await ann.sees(/^This device has lost the key/);
  await ann.submitPhrase(words);
  await ann.choosePin();
  await ann.openRoom("Garden");
  await ann.seesTexts(["only on this device"]);
});

test("Security changes the PIN, shows and checks the phrase, and removes the identity", async ({
  visitor,
}) => {
  const ann = await (await visitor(PHONE)).signUp();
  await ann.press("Settings");
  await expectAccessible(ann);
  await ann.press("Change PIN");
  await ann.enterPin();
  for (const prompt of ["Choose a new PIN", "Enter the new PIN again"]) {
    await ann.sees(prompt);
    await ann.enterPin("271828");
  }
  await ann.sees("PIN changed");

  await ann.press("Show recovery phrase");
  await ann.enterPin();
  await ann.sees("Wrong PIN");
  await ann.enterPin("271828");
  await expect(ann.page.getByTestId("phrase-word")).toHaveText(ann.words);
  await ann.setHidden(true);
  await ann.setHidden(false);
  await expect(ann.page.getByTestId("phrase-word")).toHaveCount(0);
  await ann.press("Close");

  await ann.press("Check my phrase");
  for (const [words, verdict] of [
    [UNUSED, /not this identity's/],
    [ann.words, "Your phrase is correct"],
  ]) {
    await ann.field("Word 1").fill(words.join(" "));
    await ann.press("Check");
    await ann.sees(verdict);
  }

  await ann.page.context().setOffline(true);
  await ann.page.getByRole("radio", { name: "Sepia" }).click();
  await ann.sees("Backup failed: Server unreachable");
  await ann.press("Remove this identity from the device");
  await ann.sees(/Your backup isn't up to date/);
  await ann.press("Remove");
  await ann.sees("Welcome to Alcove");
  expect(await ann.storedBytes()).toEqual({});
});

test("a second tab waits its turn, and the app can be installed", async ({
  visitor,
}) => {
  const ann = await visitor();
  await ann.page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => {
      window.askedToPersist = true;
      return persist();
    };
  });
  await ann.signUp();
  expect(await ann.page.evaluate(() => window.askedToPersist)).toBe(true);
  const session = await ann.page.context().newCDPSession(ann.page);
  const { errors, data } = await session.send("Page.getAppManifest");
  expect([errors, JSON.parse(data).display]).toEqual([[], "standalone"]);

  await ann.createRoom("Garden", "Ann");
  await ann.say("from the first tab");
  const second = new Person(await ann.page.context().newPage(), ann.server);
  await second.page.goto(ann.page.url());
  await second.press("Use it here");
  await ann.sees("Alcove is open in another tab");
  await second.enterPin();
  await second.seesTexts(["from the first tab"]);
});
