// The real server, which a test steers through stdin: "clock OFFSET ELAPSED" or "crash STEPS".
import { join } from "node:path";
import { listWebFiles } from "../src/api/webApp";
import { startServer } from "../src/server";
import { crashAfter } from "./crashes";

const [port, dataDir = "", offset, options = "{}"] = process.argv.slice(2);
let offsetMs = Number(offset);
let skippedMs = 0;

const server = await startServer({
  port: Number(port),
  host: "127.0.0.1",
  dataDir,
  webFiles: listWebFiles(join(import.meta.dir, "../../app/dist")),
  ...(JSON.parse(options, (_, value: unknown) =>
    value === "unlimited" ? Infinity : value,
  ) as object),
  now: () => Date.now() + offsetMs,
  monotonicNow: () => performance.now() + skippedMs,
});
console.log(server.url);

for await (const line of console) {
  const [order, amount, elapsed] = line.split(" ");
  if (order === "crash") crashAfter(Number(amount));
  if (order !== "clock") continue;
  offsetMs = Number(amount);
  skippedMs += Number(elapsed);
  await server.purge();
  console.log("moved");
}
await server.stop();
process.exit();
