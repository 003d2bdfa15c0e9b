import { parentPort, workerData } from "node:worker_threads";
import { connect } from "./sqliteConnection";
import type { Job } from "./sqliteThread";

const connection = connect(workerData as string);

parentPort?.on("message", (job: Job) => {
  try {
    if (job.do === "commit") connection.commit(job.statements);
    else if (job.do === "close") connection.close();
    else connection.prepare(`PRAGMA wal_checkpoint(${job.mode})`).run();
    parentPort?.postMessage(null);
  } catch (error) {
    parentPort?.postMessage(error);
  }
});
