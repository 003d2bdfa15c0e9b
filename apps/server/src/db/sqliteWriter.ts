import { parentPort, workerData } from "node:worker_threads";
import { unpack } from "@alcove/protocol";
import { connect } from "./sqliteConnection";
import type { Statement } from "./sql";

const connection = connect(workerData as string);

parentPort?.on("message", (packed: Uint8Array | null) => {
  try {
    if (packed) connection.commit(unpack<Statement[]>(packed));
    else connection.close();
    parentPort?.postMessage(null);
  } catch (error) {
    parentPort?.postMessage(error);
  }
});
