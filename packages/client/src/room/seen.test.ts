import { formatUuid } from "@alcove/protocol";
import { Device } from "@alcove/testkit";
import * as fc from "fast-check";
import { save, Shelf } from "../store/shelf";
import { SeenIds } from "./seen";

test("an id is new exactly once, across saves and restarts", async () => {
  const device = new Device("http://127.0.0.1");
  const { ports } = device;
  // One bucket and few byte values, so that fingerprints overlap at every offset.
  const id = fc
    .uint8Array({ minLength: 8, maxLength: 8, max: 1 })
    .map((tail) => formatUuid(Uint8Array.of(...new Uint8Array(8), ...tail)));
  const step = fc.oneof(
    { arbitrary: id, weight: 60 },
    { arbitrary: fc.constant("restart"), weight: 1 },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 150 }), async (steps) => {
      const address = { id: "room", key: ports.crypto.random(32) };
      let shelf = new Shelf(ports, address);
      let seen = new SeenIds(shelf);
      const known = new Set();
      for (const next of steps) {
        if (next === "restart") {
          await save(ports, [shelf]);
          seen = new SeenIds((shelf = new Shelf(ports, address)));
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
