import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { createMutex } from "@alcove/protocol";
import type { Statement } from "./sql";

type CheckpointMode = "PASSIVE" | "TRUNCATE";

export type Job =
  | { do: "commit"; statements: Statement[] }
  | { do: "checkpoint"; mode: CheckpointMode }
  | { do: "close" };

/** A connection on a thread of its own, which starts with the first job. */
export function sqliteThread(path: string) {
  const inTurn = createMutex();
  let worker: Worker | undefined;

  const ask = (job: Job) =>
    inTurn(async () => {
      worker ??= new Worker(new URL("./sqliteWorker.ts", import.meta.url), {
        workerData: path,
      }).on("error", () => (worker = undefined));
      worker.postMessage(job);
      const [error] = (await once(worker, "message")) as [Error | null];
      if (error) throw error;
    });

  return {
    checkpoint: (mode: CheckpointMode) => ask({ do: "checkpoint", mode }),
    commit: (statements: Statement[]) => ask({ do: "commit", statements }),
    async close() {
      if (worker) await ask({ do: "close" });
      await worker?.terminate();
    },
  };
}
