import { formatUuid, fromHex, toHex } from "@alcove/protocol";
import { Device } from "@alcove/testkit";
import * as fc from "fast-check";
import { z } from "zod";
import { commit, SealedStore } from "../../store/sealedStore";
import { SeenIds } from "./seen";

test("an id is new once, until it is deleted, across saves, freed memory and restarts", async () => {
  const device = new Device("http://127.0.0.1");
  const { ports } = device;
  // One bucket and few byte values, so that fingerprints overlap at every offset.
  const id = fc
    .uint8Array({ minLength: 8, maxLength: 8, max: 1 })
    .map((tail) => formatUuid(Uint8Array.of(...new Uint8Array(8), ...tail)));
  const step = fc.oneof(
    { arbitrary: id, weight: 60 },
    { arbitrary: fc.record({ deleted: id }), weight: 20 },
    { arbitrary: fc.constantFrom("restart", "shrink"), weight: 2 },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 150 }), async (steps) => {
      const address = { id: "room", key: ports.crypto.random(32) };
      let shelf = new SealedStore(ports, address);
      let seen = new SeenIds(shelf);
      const known = new Set();
      for (const next of steps) {
        if (next === "restart") {
          await commit(ports, [shelf]);
          seen = new SeenIds((shelf = new SealedStore(ports, address)));
        } else if (next === "shrink") {
          await commit(ports, [shelf]);
          shelf.shrink(0);
        } else if (next.deleted) {
          await seen.delete(next.deleted);
          known.delete(next.deleted);
        } else {
          expect(await seen.add(next)).toBe(!known.has(next));
          known.add(next);
        }
      }
    }),
    { seed: 17, numRuns: 20 },
  );
  await device.dispose();
});

test("a stored bucket is the last eight bytes of each id, under the id's first byte", async () => {
  const device = new Device("http://127.0.0.1");
  const shelf = new SealedStore(device.ports, {
    id: "room",
    key: new Uint8Array(32),
  });
  const bucket = await shelf.load("seen/0a", { schema: z.custom() }, () =>
    fromHex("8899aabbccddeeff"),
  );
  const seen = new SeenIds(shelf);
  expect(await seen.add("0a112233-4455-6677-8899-aabbccddeeff")).toBe(false);
  expect(await seen.add("0a112233-4455-6677-f1e2-d3c4b5a69788")).toBe(true);
  expect(toHex(bucket.value)).toBe("8899aabbccddeefff1e2d3c4b5a69788");
  await device.dispose();
});
