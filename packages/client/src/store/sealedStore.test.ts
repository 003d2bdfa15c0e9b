import { Device } from "@alcove/testkit";
import * as fc from "fast-check";
import { z } from "zod";
import { commit, SealedStore } from "./sealedStore";

let device;
beforeEach(() => {
  device = new Device("http://127.0.0.1");
});
afterEach(() => device.dispose());

const newAddress = () => ({ id: "shelf", key: device.ports.crypto.random(32) });
const schema = z.object({ list: z.array(z.number()).default([]) }).prefault({});

test("after any edits, commits and rollbacks, the saved value is the disk's", async () => {
  const step = fc.constantFrom("edit", "share", "peek", "commit", "rollBack");
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20 }), async (steps) => {
      const address = newAddress();
      const store = new SealedStore(device.ports, address);
      const stored = await store.load("value", { schema });
      const onDisk = async () =>
        (await new SealedStore(device.ports, address).load("value", { schema }))
          .value;
      for (const [index, next] of steps.entries()) {
        if (next === "edit") stored.edit().list.push(index);
        else if (next === "share") stored.set({ ...stored.value });
        else if (next === "peek") expect(stored.saved).toEqual(await onDisk());
        else {
          if (next === "commit") await commit(device.ports, [store]);
          else store.rollBack();
          expect(stored.value).toEqual(await onDisk());
        }
      }
    }),
    { seed: 5, numRuns: 50 },
  );
});

test("a value gains defaults, passes each later migration, and is refused by an older release", async () => {
  const address = newAddress();
  async function reopen(format) {
    const store = new SealedStore(device.ports, address);
    const stored = await store.load("value", format);
    stored.edit();
    await commit(device.ports, [store]);
    return stored.value;
  }
  const append = (item) => (old) => ({ list: [...old.list, item] });
  const wider = z.object({
    list: z.array(z.number()),
    on: z.boolean().default(true),
  });
  const [second, third, fourth] = [2, 3, 4].map(append);

  expect(await reopen({ schema })).toEqual({ list: [] });
  expect(await reopen({ schema, migrations: [second] })).toEqual({ list: [2] });
  expect(
    await reopen({ schema: wider, migrations: [second, third, fourth] }),
  ).toEqual({ list: [2, 3, 4], on: true });
  await expect(reopen({ schema })).rejects.toThrow("device-storage");
});
