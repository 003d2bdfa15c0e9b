import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, mock, spyOn, test } from "bun:test";
import { migrate } from "../db/migrate";
import { clockTable } from "../db/repositories/clock";
import { openSqlite } from "../db/sqlite";
import { TrustedClock } from "./trustedClock";
import type { ClockTable } from "../db/repositories/clock";
import type { Sql } from "../db/sql";

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const YEAR = 365 * DAY;

let folder: string, sql: Sql, table: ClockTable, realTime: number;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "alcove-"));
  sql = openSqlite(join(folder, "test.db"));
  await migrate(sql);
  table = clockTable(sql);
  realTime = Date.UTC(2030, 0);
  spyOn(console, "warn").mockImplementation(() => {});
});
afterEach(async () => {
  mock.restore();
  await sql.close();
  rmSync(folder, { recursive: true });
});

/** A process whose wall clock is off by `error`. */
async function boot(error = 0) {
  const bootedAt = realTime;
  const machine = { error };
  const clock = await TrustedClock.open(table, {
    now: () => realTime + machine.error,
    monotonicNow: () => realTime - bootedAt,
  });
  return Object.assign(machine, { clock });
}

async function run(hours: number, ...machines: { clock: TrustedClock }[]) {
  for (let hour = 0; hour < hours; hour++) {
    realTime += HOUR;
    for (const { clock } of machines) await clock.check();
  }
}
const isHeld = async () => (await table.find())?.holdEndsAt !== null;

test("a jump counts at once, before any check, and a small one is followed", async () => {
  const it = await boot();
  it.error = DAY;
  expect(it.clock.expiryNow()).toBe(realTime);
  it.error = HOUR;
  expect(it.clock.expiryNow()).toBe(realTime + HOUR);
});

test("after a jump back, nothing expires that the wall clock calls alive", async () => {
  await boot(YEAR);
  const it = await boot();
  expect(console.warn).toHaveBeenCalledTimes(1);
  expect(it.clock.expiryNow()).toBe(realTime);
  await run(24, it);
  expect([await isHeld(), it.clock.expiryNow()]).toEqual([false, realTime]);
});

test("time spent stopped does not count towards the day", async () => {
  await boot();
  await run(1, await boot(YEAR));
  const stoppedAt = realTime;
  realTime += 3 * DAY;
  const it = await boot(YEAR);
  expect(it.clock.expiryNow()).toBe(stoppedAt);
  await run(22, it);
  expect(it.clock.expiryNow()).toBe(stoppedAt + 22 * HOUR);
});

test("a server that is off every night purges late, but not ever later", async () => {
  for (let day = 0; day < 30; day++) {
    const it = await boot();
    await run(8, it);
    expect(realTime - it.clock.expiryNow()).toBeLessThan(4 * DAY);
    realTime += 16 * HOUR;
  }
});

test("a second jump late in the hold waits a day of its own", async () => {
  await boot();
  realTime += 2 * DAY;
  const it = await boot();
  await run(23, it);
  it.error = YEAR;
  await run(24, it);
  expect([await isHeld(), it.clock.expiryNow()]).toEqual([true, realTime]);
  await run(1, it);
  expect(it.clock.expiryNow()).toBe(realTime + YEAR);
});

test("processes share one day, and one confirmation reaches them all", async () => {
  const all = [await boot(), await boot(), await boot()];
  for (const it of all) it.error = YEAR;
  await run(23, ...all);
  expect(await isHeld()).toBe(true);
  expect(await table.confirm()).toBe(realTime + YEAR);
  for (const { clock } of all) {
    expect(await clock.check()).toBe(true);
    expect(clock.expiryNow()).toBe(realTime + YEAR);
  }
  expect(await isHeld()).toBe(false);
});

test("a confirmation does not cover a jump that came after it", async () => {
  const it = await boot();
  it.error = DAY;
  await it.clock.check();
  await table.confirm();
  it.error = YEAR;
  await it.clock.check();
  expect([await isHeld(), it.clock.expiryNow()]).toEqual([
    true,
    realTime + DAY,
  ]);
});

test("a process with the right time does not end another's hold, unless that one has gone", async () => {
  const [right, wrong] = [await boot(), await boot(YEAR)];
  await run(2, wrong, right);
  expect([await isHeld(), wrong.clock.expiryNow()]).toEqual([true, realTime]);
  await run(23, right);
  expect(await isHeld()).toBe(false);
});

test("the time goes on while it cannot be saved", async () => {
  const it = await boot();
  spyOn(console, "error").mockImplementation(() => {});
  spyOn(table, "saveTime").mockImplementation(() =>
    Promise.reject(new Error()),
  );
  await run(3, it);
  expect(console.error).toHaveBeenCalled();
  expect(it.clock.expiryNow()).toBe(realTime);
});
