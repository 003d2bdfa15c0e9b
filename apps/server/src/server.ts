import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { createHttpApp } from "./api/app";
import { migrate } from "./db/migrate";
import { openSqlite } from "./db/sqlite";
import { openTables } from "./db/tables";
import { Hub } from "./log/hub";
import { PURGE_EVERY_MS, purgeExpired } from "./log/purge";
import { RoomLog } from "./log/roomLog";
import { reportFailure } from "./report";
import { openGateway } from "./socket/gateway";
import type { WebFiles } from "./api/webApp";
import type { Context } from "./context";
import type { AddressInfo } from "node:net";

export interface ServerOptions {
  port: number;
  host: string;
  dataDir: string;
  publicUrls?: string[];
  webFiles?: WebFiles;
  now?: () => number;
}

export interface RunningServer {
  url: string;
  purge(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { port, host, dataDir, publicUrls = [], now = Date.now } = options;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sql = openSqlite(join(dataDir, "alcove.db"));
  await migrate(sql);
  const tables = openTables(sql);
  const hub = new Hub();
  const log = new RoomLog(tables, hub, now());
  const context: Context = { tables, hub, log, now, origins: [...publicUrls] };

  const http = createServer(createHttpApp(context, options.webFiles ?? {}));
  await once(http.listen(port, host), "listening");
  const bound = (http.address() as AddressInfo).port;
  context.origins.push(
    ...["localhost", "127.0.0.1", "[::1]"].map(
      (name) => new URL(`http://${name}:${bound}`).origin,
    ),
  );
  const closeGateway = openGateway(context, http);

  const stopping = new AbortController();
  let purging = Promise.resolve();
  const purge = () =>
    (purging = purging
      .then(() => purgeExpired(tables, now(), stopping.signal))
      .catch((error: unknown) => reportFailure("Purging", error)));
  void purge();
  const hourly = setInterval(purge, PURGE_EVERY_MS);

  return {
    url: context.origins[0] ?? "",
    purge,
    async stop() {
      stopping.abort();
      clearInterval(hourly);
      http.close();
      await log.idle();
      closeGateway();
      http.closeAllConnections();
      await Promise.all([log.idle(), purging]);
      await sql.close();
    },
  };
}
