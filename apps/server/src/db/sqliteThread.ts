import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { createLane, pack } from "@alcove/protocol";
import type { SqlValue, Statement } from "./sql";

type CheckpointMode = "PASSIVE" | "TRUNCATE";
type Run = [textIndex: number, ...values: SqlValue[]];

export type Job =
  | { do: "commit"; texts: string[]; runs: Run[] }
  | { do: "checkpoint"; mode: CheckpointMode }
  | { do: "close" };

/** A connection on a thread of its own, which starts with the first job. */
export function sqliteThread(path: string) {
  const inTurn = createLane();
  let worker: Worker | undefined;

  const ask = (job: Job) =>
    inTurn(async () => {
      worker ??= new Worker(new URL("./sqliteWorker.ts", import.meta.url), {
        workerData: path,
      }).on("error", () => (worker = undefined));
      worker.postMessage(pack(job));
      const [error] = (await once(worker, "message")) as [Error | null];
      if (error) throw error;
    });

  return {
    checkpoint: (mode: CheckpointMode) => ask({ do: "checkpoint", mode }),
    commit(statements: Statement[]) {
      // A group repeats a few texts many times, so each crosses over once.
      const texts = [...new Set(statements.map(([text]) => text))];
      const runs = statements.map(
        (run) => run.with(0, texts.indexOf(run[0])) as Run,
      );
      return ask({ do: "commit", texts, runs });
    },
    async close() {
      if (worker) await ask({ do: "close" });
      await worker?.terminate();
    },
  };
}
