// Runs the simulation for a range of seeds: pnpm run simulate FIRST LAST
import { simulate } from ".";
import type { Tally } from "./chronicle";

async function main(first = 1, last = first): Promise<void> {
  const tally: Tally = new Map();
  let failed = 0;
  for (let seed = first; seed <= last; seed++)
    await simulate(seed, tally).catch((error: Error) => {
      failed++;
      console.error(`Seed ${seed}: ${error.stack}`);
    });
  for (const what of [...tally.keys()].sort())
    console.log(`${String(tally.get(what)).padStart(6)} ${what}`);
  console.log(`${last - first + 1 - failed} passed, ${failed} failed`);
  process.exit(Number(failed > 0));
}

void main(...process.argv.slice(2).map(Number));
