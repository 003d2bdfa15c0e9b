import { setTimeout as sleep } from "node:timers/promises";

/** Polls until `check` stops returning false or throwing. */
export async function until(
  check: () => unknown,
  timeoutMs = 15_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  let failure: unknown = new Error(`Never became true: ${String(check)}`);
  for (
    let pause = 2;
    performance.now() < deadline;
    pause = Math.min(pause + 2, 40)
  ) {
    try {
      if ((await check()) !== false) return;
    } catch (error) {
      failure = error;
    }
    await sleep(pause);
  }
  throw failure;
}
