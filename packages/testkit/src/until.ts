import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "expect";
import type { Matchers } from "expect";

const PATIENCE_MS = 15_000;

/** Polls until `check` returns `true`. Nothing else will do, so a renamed field fails the wait. */
export async function until(
  check: () => boolean | Promise<boolean>,
  timeoutMs = PATIENCE_MS,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  let failure: unknown;
  for (
    let pause = 2;
    performance.now() < deadline;
    pause = Math.min(pause + 2, 40)
  ) {
    try {
      const result: unknown = await check();
      if (result === true) return;
      failure = new Error(`Never became true, and was ${result}: ${check}`);
    } catch (error) {
      failure = error;
    }
    await sleep(pause);
  }
  throw failure;
}

type Polled = Pick<
  Matchers<Promise<void>>,
  "toBe" | "toEqual" | "toMatchObject" | "toHaveLength" | "toContain"
>;

/** Like `expect`, but it reads the value again until the matcher passes. */
export function poll(read: () => unknown, timeoutMs?: number): Polled {
  const by = (matcher: keyof Polled) => (expected: unknown) =>
    until(async () => {
      expect(await read())[matcher](expected as never);
      return true;
    }, timeoutMs);
  return {
    toBe: by("toBe"),
    toEqual: by("toEqual"),
    toMatchObject: by("toMatchObject"),
    toHaveLength: by("toHaveLength"),
    toContain: by("toContain"),
  };
}
