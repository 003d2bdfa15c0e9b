import { rmSync } from "node:fs";
import { FileStorage, scratchFolder, sealByHand, World } from "@alcove/testkit";
import * as fc from "fast-check";
import { commit, SealedStore } from "../../store/sealedStore";
import { keptRecords } from "../ingest/control";
import { takeEntries } from "../ingest/verify";
import { loadRoomState } from "../store/state";
import { Summary } from "../store/summary";
import { buildRows } from "./build";

const action = fc.record({
  kind: fc.constantFrom(
    "text",
    "text",
    "reply",
    "react",
    "react",
    "react",
    "delete",
    "receipt",
  ),
  by: fc.nat(2),
  target: fc.nat(),
  emoji: fc.constantFrom("👍", "❤", "❤️"),
  on: fc.boolean(),
  behind: fc.nat(3),
  gap: fc.constantFrom(1, 1, 1, 40),
});

test("any order, repetition and paging of one set of records gives the same timeline", async () => {
  const world = await new World().start();
  const { roomId, people } = await world.group("Ann", "Bo", "Cy");
  const ann = people[0].room(roomId);
  const control = (await ann.store.read(keptRecords)).map(
    ({ seq, record }) => ({
      seq,
      record: record.bytes,
    }),
  );
  const start = ann.summary.value.cursor;

  async function write(actions) {
    const messages = [];
    const entries = [];
    let seq = start;
    for (const { kind, by, target: pick, emoji, on, behind, gap } of actions) {
      const earlier = messages[pick % messages.length];
      const target = earlier && { id: earlier.id, seq: earlier.seq };
      const body = (target &&
        {
          reply: { type: "text", text: `reply ${seq}`, replyTo: target },
          react: { type: "reaction", target, emoji, on },
          delete: {
            type: "delete",
            target,
            salt: earlier.salt,
            sentAt: earlier.sentAt,
          },
          receipt: { type: "receipt", readUpTo: target },
        }[kind]) ?? { type: "text", text: `text ${seq}` };
      const record = await sealByHand(people[by], roomId, body, {
        after: seq - behind,
      });
      if (body.type !== "receipt") seq += gap;
      if (body.type === "text") messages.push({ ...record.fields, seq });
      entries.push({ seq, record: record.bytes });
    }
    return entries;
  }

  /** Each page goes to a state freshly read from the disk, as after a restart. */
  async function timeline(pages) {
    const folder = scratchFolder();
    const ports = { ...ann.context.ports, disk: new FileStorage(folder) };
    let state;
    for (const page of [control, ...pages, []]) {
      const home = new SealedStore(ports, {
        id: "home",
        key: new Uint8Array(32),
      });
      const context = { ...ann.context, ports };
      state = await loadRoomState(
        context,
        home,
        await Summary.open(context, home),
      );
      await takeEntries(state, page);
      await commit(ports, [home, state.history.values]);
    }
    const entries = [];
    await state.history.walk(
      "newer",
      0,
      Infinity,
      (item) => entries.push(item) > 0,
    );
    const { unread, read, latest } = state.summary.value;
    const rows = await buildRows(state, {
      entries,
      reachesStart: true,
      reachesEnd: true,
    });
    rmSync(folder, { recursive: true });
    return { rows, unread, read, latest };
  }

  const features = new Set();
  try {
    await fc.assert(
      fc.asyncProperty(
        fc.array(action, { minLength: 20, maxLength: 40 }),
        fc.gen(),
        async (actions, pick) => {
          const entries = await write(actions);
          const repeated = [...entries, ...pick(fc.subarray, entries)];
          const shuffled = [
            ...pick(fc.shuffledSubarray, repeated, {
              minLength: repeated.length,
            }),
          ];
          const pages = [];
          while (shuffled.length > 0)
            pages.push(
              shuffled.splice(0, pick(fc.integer, { min: 1, max: 12 })),
            );
          const expected = await timeline([entries]);
          expect(await timeline(pages)).toEqual(expected);
          const counted = expected.rows.filter(
            (row) =>
              row.type === "text" &&
              row.author &&
              row.ref.seq > (expected.read?.seq ?? 0),
          );
          expect(expected.unread).toBe(counted.length);
          for (const row of expected.rows)
            features
              .add(row.tick)
              .add(row.quote?.state)
              .add(row.chips?.length > 0 && "chips");
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  } finally {
    await world.dispose();
  }
  expect([...features]).toEqual(
    expect.arrayContaining([
      "read-by-some",
      "read-by-all",
      "shown",
      "deleted",
      "chips",
    ]),
  );
});
