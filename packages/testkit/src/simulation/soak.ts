// Runs the simulation for a range of seeds: pnpm run simulate FIRST LAST
import { simulate } from ".";

async function main(first = 1, last = first): Promise<void> {
  let failed = 0;
  for (let seed = first; seed <= last; seed++)
    await simulate(seed).catch((error: Error) => {
      failed++;
      console.error(`Seed ${seed}: ${error.stack}`);
    });
  console.log(`${last - first + 1 - failed} passed, ${failed} failed`);
  process.exit(Number(failed > 0));
}

void main(...process.argv.slice(2).map(Number));
