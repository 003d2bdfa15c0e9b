// Lets a test kill this process at a chosen write.
import { Database } from "bun:sqlite";

let stepsLeft = Infinity;

/** Each commit has two steps: its rows are written, and it is on disk. */
export function crashAfter(steps: number): void {
  stepsLeft = steps;
}

function step(): void {
  if (stepsLeft-- === 0) process.kill(process.pid, "SIGKILL");
}

const { transaction } = Database.prototype;
Object.assign(Database.prototype, {
  transaction(this: Database, write: (...values: unknown[]) => void) {
    const { immediate } = transaction.call(this, (...values) => {
      write(...values);
      step();
    });
    return {
      immediate(...values: unknown[]) {
        immediate(...values);
        step();
      },
    };
  },
});
