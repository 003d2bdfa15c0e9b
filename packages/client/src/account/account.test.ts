import { PIN, poll, World } from "@alcove/testkit";
import { LOCK_AFTER_MS } from "./account";
import { waitAfter } from "./lockout";

let world, ann;
beforeEach(async () => {
  world = await new World().start();
  ann = await world.person();
});
afterEach(() => world.dispose());

const phase = () => ann.account.store.getState().phase;
const wait = () => ann.account.lockout.store.getState().waitSeconds;
async function guess(times) {
  for (let n = 0; n < times; n++)
    await expect(ann.account.unlock("000000")).rejects.toThrow("wrong-pin");
}

test("wrong PINs 5 to 10 cost a minute each, and then the wait doubles", async () => {
  await ann.relaunch();
  const waits = [];
  for (let n = 1; n <= 13; n++) {
    await guess(1);
    waits.push(wait());
    if (wait() > 0)
      await expect(ann.account.unlock(PIN)).rejects.toThrow("must-wait");
    ann.elapsedOffsetMs += waitAfter(n);
  }
  expect(waits).toEqual([0, 0, 0, 0, 60, 60, 60, 60, 60, 60, 120, 240, 480]);
  await ann.account.unlock(PIN);
  await ann.relaunch();
  await guess(4);
  expect(wait()).toBe(0);
});

test.each([365, -365])(
  "a restart with the date moved %d days leaves the wait as it was",
  async (days) => {
    await ann.relaunch();
    await guess(5);
    ann.dateOffsetMs = days * 86_400_000;
    await ann.relaunch();
    expect(wait()).toBeGreaterThan(50);
    expect(wait()).toBeLessThanOrEqual(60);
    await expect(ann.account.unlock(PIN)).rejects.toThrow("must-wait");
    ann.elapsedOffsetMs += 60_000;
    await ann.account.unlock(PIN);
  },
);

test("killing the app during the check counts the try", async () => {
  await ann.relaunch();
  await guess(4);
  const { crypto } = ann.ports;
  const reached = Promise.withResolvers();
  ann.ports.crypto = {
    ...crypto,
    argon2id: () => new Promise(reached.resolve),
  };
  await ann.relaunch();
  void ann.account.unlock("111111");
  await reached.promise;
  ann.ports.crypto = crypto;
  await ann.relaunch();
  expect(wait()).toBeGreaterThan(50);
});

test("guesses made side by side cannot outrun the count", async () => {
  await ann.relaunch();
  const tries = Array.from({ length: 9 }, () =>
    ann.account.unlock("000000").catch((error) => error.code),
  );
  expect(
    (await Promise.all(tries)).filter((code) => code === "wrong-pin"),
  ).toHaveLength(5);
});

test("showing the phrase needs the PIN, under the same lockout", async () => {
  expect((await ann.account.verifyPin(PIN)).phrase()).toEqual(ann.words);
  await guess(4);
  await expect(ann.account.verifyPin("000000")).rejects.toThrow("wrong-pin");
  await expect(ann.account.verifyPin(PIN)).rejects.toThrow("must-wait");
  expect(ann.account.isOwnPhrase(ann.words)).toBe(true);
  expect(ann.account.isOwnPhrase(ann.account.newPhrase())).toBe(false);
});

test("five minutes in the background lock the app, by either clock, and the outbox goes on", async () => {
  const roomId = await ann.create("Notes", "Ann");
  async function after(change) {
    await ann.account.unlock(PIN);
    ann.account.setForeground(false);
    change();
    ann.account.setForeground(true);
    return phase();
  }
  expect(await after(() => (ann.elapsedOffsetMs += LOCK_AFTER_MS - 5000))).toBe(
    "open",
  );
  expect(await after(() => (ann.elapsedOffsetMs += LOCK_AFTER_MS))).toBe(
    "locked",
  );
  expect(await after(() => (ann.dateOffsetMs += LOCK_AFTER_MS))).toBe("locked");
  expect(await after(() => (ann.dateOffsetMs -= LOCK_AFTER_MS))).toBe("locked");
  expect((await ann.say(roomId, "behind the lock")).seq).toBeGreaterThan(0);
});

test("a PIN change that fails leaves the old PIN; one that lands, only the new", async () => {
  const proof = await ann.account.verifyPin(PIN);
  ann.storage.beforeWrite = (changes) => {
    if (changes[0].name === "vault") throw new Error("crash");
  };
  await expect(proof.changePin("271828")).rejects.toThrow("device-storage");
  ann.storage.beforeWrite = () => {};
  await ann.restart();
  await expect(proof.changePin("27182a")).rejects.toThrow("bad-pin");
  await proof.changePin("271828");
  await ann.relaunch();
  await expect(ann.account.unlock(PIN)).rejects.toThrow("wrong-pin");
  await ann.account.unlock("271828");
});

test("with the secure store's key gone, the same phrase keeps what is on the device", async () => {
  const roomId = await ann.create("Notes", "Ann");
  ann.setOffline(true);
  await ann.in(roomId).sendText("never sent");
  await ann.storage.secrets.remove("device-secret");
  await ann.relaunch();
  expect(phase()).toBe("orphaned");
  const before = ann.storage.all();
  expect((await ann.account.examine(ann.account.newPhrase())).device).toBe(
    "another's",
  );
  const identity = await ann.account.examine(ann.words);
  expect(identity.device).toBe("its own");
  expect(ann.storage.all()).toEqual(before);
  await identity.install(PIN, world.server.url);
  await ann.restart();
  expect(await ann.texts(roomId)).toEqual(["never sent"]);
});

test("removing the identity leaves nothing of it, and the phrase brings it back", async () => {
  const roomId = await ann.create("Notes", "Ann");
  await ann.say(roomId, "hello");
  await ann.backedUp();
  await ann.account.erase();
  expect(ann.storage.all().map((cell) => cell.name)).toEqual(["attempts"]);
  await ann.relaunch();
  expect(phase()).toBe("empty");
  await ann.setUp(ann.words);
  await poll(() => ann.texts(roomId)).toEqual(["hello"]);
});
