import "fake-indexeddb/auto";
import {
  createMMKV,
  endRun,
  faults,
  files,
  returnToForeground,
} from "../../test/standIns/mmkv";
import { openDisk } from "./disk";
import { openDisk as openWebDisk } from "./disk.web";

const put = (shelf, name, ...bytes) => ({
  shelf,
  name,
  value: Uint8Array.from([9, ...bytes]).subarray(1),
});
const read = async (disk, shelf, name) => {
  const value = await disk.read(shelf, name);
  return value && Array.from(value);
};

const old = [7, 7, 7, 7, 7, 7];
const holdsOld = () =>
  [...files.values()].some(({ bytes }) => bytes.includes(Buffer.from(old)));

const names = Array.from({ length: 1000 }, (_, n) => `name ${n}`);
const fill = (shelf) =>
  openDisk().write(
    names.map((name, n) => put(shelf, name, n >> 8, n & 255)),
    false,
  );

describe.each([
  ["MMKV", openDisk],
  ["IndexedDB", openWebDisk],
])("the disk on %s", (_, open) => {
  beforeEach(() => open().destroyAll());

  test("keeps, replaces and removes values, in the order asked", async () => {
    const disk = open();
    void disk.write(
      [put("a", "x", 1), put("a", "y", 2), put("b", "x", 3)],
      false,
    );
    await disk.write(
      [put("a", "x", 4), { shelf: "a", name: "y", value: null }],
      true,
    );
    const values = [
      ["a", "x"],
      ["a", "y"],
      ["b", "x"],
      ["c", "x"],
    ].map((place) => read(open(), ...place));
    expect(await Promise.all(values)).toEqual([[4], undefined, [3], undefined]);
  });

  test("destroys one shelf, or all", async () => {
    const disk = open();
    await disk.write([put("a", "x", 1), put("ab", "x", 2)], false);
    await disk.destroy("a");
    expect([await read(disk, "a", "x"), await read(disk, "ab", "x")]).toEqual([
      undefined,
      [2],
    ]);
    await disk.destroyAll();
    expect(await read(disk, "ab", "x")).toBeUndefined();
  });
});

test("on MMKV, a write cut short at any point lands whole or not at all, and says which", async () => {
  const outcomes = new Set();
  for (let allowed = 0; allowed < 4; allowed++) {
    await openDisk().write([put("a", "x", 0), put("b", "x", 0)], false);
    let sets = 0;
    faults.beforeSet = () => {
      if (sets++ >= allowed) throw new Error("killed");
    };
    const answer = await openDisk()
      .write([put("a", "x", 1), put("b", "x", 1)], false)
      .then(
        () => "saved",
        () => "failed",
      );
    faults.beforeSet = () => {};
    outcomes.add(
      `${answer} ${await read(openDisk(), "a", "x")}${await read(openDisk(), "b", "x")}`,
    );
  }
  expect([...outcomes]).toEqual(["failed 00", "saved 11"]);
});

test("on MMKV, an erasing write leaves no earlier copy in any file", async () => {
  await openDisk().write([put("a", "x", ...old)], false);
  await openDisk().write([put("a", "x", 1)], false);
  expect(holdsOld()).toBe(true);
  await openDisk().write([put("a", "x", 2)], true);
  expect(holdsOld()).toBe(false);
});

test("on MMKV, erasing also reaches what the library's own rewrites left behind", async () => {
  const page = put("busy", "x", ...new Array(1000).fill(1), ...old);
  const ballast = names
    .slice(0, 36)
    .map((name) => put("busy", name, ...new Array(1000).fill(2)));
  for (let writes = 1; writes < 200; writes += 7) {
    await openDisk().write(ballast, true);
    for (let n = 0; n < writes; n++) await openDisk().write([page], false);
    await openDisk().write([put("busy", "x", 3)], true);
    expect([writes, holdsOld()]).toEqual([writes, false]);
  }
});

describe("on MMKV, a long shelf", () => {
  beforeEach(() => {
    endRun();
    files.clear();
  });
  afterEach(() => (faults.beforeSet = () => {}));

  test("is read whole, and destroyed whole", async () => {
    await fill("long");
    const disk = openDisk();
    for (const [n, name] of names.entries())
      expect(await read(disk, "long", name)).toEqual([n >> 8, n & 255]);
    await openDisk().destroy("long");
    expect([...files.keys()].filter((id) => id.includes("long"))).toEqual([]);
  });

  test("rewrites only a small part of itself to erase a value", async () => {
    await fill("long");
    await openDisk().write([put("long", names[700], ...old)], false);
    const touched = new Set();
    faults.beforeSet = (id) => touched.add(id);
    await openDisk().write([put("long", names[700], 1)], true);
    expect(holdsOld()).toBe(false);
    expect(touched).toEqual(new Set(["journal", "long", "long.7"]));
    const namesIn = (id) => names.filter((it) => files.get(id).values.has(it));
    expect([namesIn("long").length, namesIn("long.7").length]).toEqual([
      280, 64,
    ]);
  });

  test("finishes an erasure that was cut short", async () => {
    await fill("long");
    await openDisk().write([put("long", "x", ...old)], false);
    let sets = 0;
    faults.beforeSet = () => {
      if (++sets > 2) throw new Error("killed");
    };
    await openDisk().write([put("long", "x", 1)], true);
    expect(sets).toBeGreaterThan(2);
    faults.beforeSet = () => {};
    expect(await read(openDisk(), "long", "x")).toEqual([1]);
    expect(holdsOld()).toBe(false);
  });

  test("that was stored as one file opens, changes and grows", async () => {
    createMMKV({ id: "shelves" }).set("long", true);
    for (const name of names)
      createMMKV({ id: "long" }).set(name, Uint8Array.of(1).buffer);
    await openDisk().write(
      [put("long", names[999], 2), put("long", "x", 3)],
      true,
    );
    const values = [names[998], names[999], "x"].map((name) =>
      read(openDisk(), "long", name),
    );
    expect(await Promise.all(values)).toEqual([[1], [2], [3]]);
  });

  test("that is home loses its other old values too when one is erased", async () => {
    await openDisk().write([put("home", "draft", ...old)], false);
    await openDisk().write([put("home", "draft", 0)], false);
    await fill("home");
    await openDisk().write([put("home", names[700], 1)], true);
    expect(holdsOld()).toBe(false);
  });
});

test("on MMKV, an open shelf is emptied when destroyed, and its file goes in the next run", async () => {
  endRun();
  const disk = openDisk();
  await disk.write([put("gone", "x", ...old), put("home", "x", ...old)], false);
  await disk.destroy("gone");
  await disk.destroyAll();
  expect(returnToForeground).not.toThrow();
  expect(holdsOld()).toBe(false);
  await disk.write([put("home", "x", 1)], false);

  endRun();
  expect(await read(openDisk(), "home", "x")).toEqual([1]);
  expect(files.has("gone")).toBe(false);
  expect(returnToForeground).not.toThrow();
});
