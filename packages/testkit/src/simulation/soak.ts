// Runs the simulation for a range of seeds: pnpm run simulate FIRST LAST [PROCESSES]
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { simulate } from ".";
import type { Tally } from "./chronicle";

interface Result {
  counts: [string, number][];
  failure?: string;
}

/** Runs each seed that the parent process sends. */
function serve(): void {
  process.on("message", (seed: number) => {
    const tally: Tally = new Map();
    void simulate(seed, tally)
      .catch((error: Error) => error.stack)
      .then((failure) => process.send?.({ counts: [...tally], failure }));
  });
  process.on("disconnect", () => process.exit());
}

async function main(
  first = 1,
  last = first,
  processes = availableParallelism(),
): Promise<void> {
  const tally: Tally = new Map();
  const failed: number[] = [];
  let next = first;
  const work = async () => {
    const child = fork(__filename);
    child.on("exit", (code) => code && process.exit(code));
    for (let seed; (seed = next++) <= last;) {
      child.send(seed);
      const [{ counts, failure }] = (await once(child, "message")) as [Result];
      for (const [what, times] of counts)
        tally.set(what, (tally.get(what) ?? 0) + times);
      if (seed % 100 === 0) console.error(`… seed ${seed}`);
      if (!failure) continue;
      failed.push(seed);
      console.error(`Seed ${seed}: ${failure}`);
    }
    child.disconnect();
  };
  const length = Math.min(processes, last - first + 1);
  await Promise.all(Array.from({ length }, work));
  for (const what of [...tally.keys()].sort())
    console.log(`${String(tally.get(what)).padStart(6)} ${what}`);
  const passed = last - first + 1 - failed.length;
  console.log(`${passed} passed, ${failed.length} failed`, ...failed);
  process.exitCode = Number(failed.length > 0);
}

if (process.send) serve();
else void main(...process.argv.slice(2).map(Number));
