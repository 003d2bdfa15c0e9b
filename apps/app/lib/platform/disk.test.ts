import "fake-indexeddb/auto";
import {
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
  [...files.values()].some(({ log, tail }) =>
    [...log, ...tail].some(
      (value) =>
        value !== true && Buffer.from(value).includes(Buffer.from(old)),
    ),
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

test("on MMKV, a write cut short at any point lands whole or not at all", async () => {
  const outcomes = new Set();
  for (let allowed = 0; allowed < 4; allowed++) {
    await openDisk().write([put("a", "x", 0), put("b", "x", 0)], false);
    let sets = 0;
    faults.beforeSet = () => {
      if (sets++ >= allowed) throw new Error("killed");
    };
    await openDisk()
      .write([put("a", "x", 1), put("b", "x", 1)], false)
      .catch(() => {});
    faults.beforeSet = () => {};
    outcomes.add(
      `${await read(openDisk(), "a", "x")}${await read(openDisk(), "b", "x")}`,
    );
  }
  expect([...outcomes]).toEqual(["00", "11"]);
});

test("on MMKV, an erasing write leaves no earlier copy in any file", async () => {
  await openDisk().write([put("a", "x", ...old)], false);
  await openDisk().write([put("a", "x", 1)], false);
  expect(holdsOld()).toBe(true);
  await openDisk().write([put("a", "x", 2)], true);
  expect(holdsOld()).toBe(false);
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
