import { parentPort, workerData } from "node:worker_threads";
import { unpack } from "@alcove/protocol";
import { connect } from "./sqliteConnection";
import type { Job } from "./sqliteThread";

const connection = connect(workerData as string);

parentPort?.on("message", (packed: Uint8Array) => {
  try {
    const job = unpack<Job>(packed);
    if (job.do === "commit")
      connection.commit(
        job.runs.map(([text, ...values]) => [job.texts[text] ?? "", ...values]),
      );
    else if (job.do === "close") connection.close();
    else connection.prepare(`PRAGMA wal_checkpoint(${job.mode})`).run();
    parentPort?.postMessage(null);
  } catch (error) {
    parentPort?.postMessage(error);
  }
});
