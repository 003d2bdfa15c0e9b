import { Device } from "@alcove/testkit";
import * as fc from "fast-check";
import { commit, SealedStore } from "../../store/sealedStore";
import { History } from "./history";

const bytes = (length) =>
  fc.uint8Array({ minLength: length, maxLength: length });
const time = fc.integer({ min: 0, max: 253_402_300_799_999 });
const text = fc.string({ unit: "grapheme" });
const ref = { seq: fc.integer({ min: 1, max: 200 }), id: fc.uuid() };
const record = (model, requiredKeys = Object.keys(model)) =>
  fc.record(model, { requiredKeys, noNullPrototype: true });
const typed = (type, fields = {}, optional = {}) =>
  record({ type: fc.constant(type), ...fields, ...optional }, [
    "type",
    ...Object.keys(fields),
  ]);

const replyTo = record(ref);
const common = {
  ...ref,
  senderId: fc.constantFrom("ann", "bo", "cy"),
  sentAt: time,
};
const message = record({
  kind: fc.constant("message"),
  ...common,
  salt: bytes(16),
  expiresAt: fc.option(time),
  deadline: fc.option(time),
  body: fc.oneof(
    typed("text", { text }, { replyTo }),
    typed(
      "file",
      { attachment: record({ name: text, fileKey: bytes(32) }) },
      { text, replyTo },
    ),
    typed("deleted"),
    typed("unreadable", { bytes: fc.option(bytes(5)) }),
  ),
});
const line = record({
  kind: fc.constant("line"),
  ...common,
  event: fc.oneof(typed("joined"), typed("name", { value: text })),
});

let device;
beforeEach(() => {
  device = new Device("http://127.0.0.1");
});
afterEach(() => device.dispose());

const newHistory = () =>
  new History(
    new SealedStore(device.ports, {
      id: "room",
      key: device.ports.crypto.random(32),
    }),
  );

async function entriesAfterRestart({ values: shelf }) {
  await commit(device.ports, [shelf]);
  const entries = [];
  await new History(new SealedStore(device.ports, shelf.address)).walk(
    "newer",
    0,
    Infinity,
    ({ entry }) => entries.push(entry) > 0,
  );
  return entries;
}

test("every kind of entry comes back from the disk whole and in order", async () => {
  const entries = fc.uniqueArray(fc.oneof(message, line), {
    selector: ({ seq }) => seq,
    minLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(entries, async (written) => {
      const history = newHistory();
      for (const entry of written) await history.put({ ...entry });
      expect(await entriesAfterRestart(history)).toEqual(
        written.toSorted((a, b) => a.seq - b.seq),
      );
    }),
    { seed: 23, numRuns: 20 },
  );
});

test("a deleted message keeps its first deadline, and does not come back", async () => {
  const original = {
    kind: "message",
    seq: 7,
    id: "one",
    senderId: "ann",
    salt: new Uint8Array(16),
    sentAt: 1,
    expiresAt: 4,
    deadline: 5,
    body: { type: "text", text: "regret" },
  };
  const deleted = { ...original, body: { type: "deleted" } };
  const history = newHistory();
  expect(await history.put({ ...original })).toBeUndefined();
  expect(await history.put({ ...deleted, deadline: 9 })).toEqual(original);
  expect(await history.put({ ...original })).toEqual(deleted);
  expect(await entriesAfterRestart(history)).toEqual([deleted]);
});
