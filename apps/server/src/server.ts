import { once } from "node:events";
import { createServer } from "node:http";
import { createServer as createTlsServer } from "node:https";
import proxyAddress from "proxy-addr";
import { createHttpApp } from "./api/app";
import { openBackend } from "./backend";
import { CHECK_CLOCK_EVERY_MS, TrustedClock } from "./clock/trustedClock";
import { openTables } from "./db/tables";
import { Guard } from "./limits/guard";
import { DEFAULT_LIMITS } from "./limits/settings";
import { followOthers } from "./log/follower";
import { Hub } from "./log/hub";
import { PURGE_EVERY_MS, purgeExpired } from "./log/purge";
import { RoomLog } from "./log/roomLog";
import { reportFailure } from "./report";
import { openGateway } from "./socket/gateway";
import { upgrade } from "./upgrade";
import { Calls } from "./voice/calls";
import { startStun } from "./voice/stun";
import type { WebFiles } from "./api/webApp";
import type { BackendOptions } from "./backend";
import type { Context } from "./context";
import type { Limits } from "./limits/settings";
import type { AddressInfo } from "node:net";

const DRAIN_MS = 10_000;

export interface ServerOptions extends BackendOptions {
  port: number;
  host: string;
  publicUrls?: string[];
  tls?: { cert: string; key: string };
  trustedProxies?: string[];
  /** The same number as `port` unless given; null turns STUN off. */
  stunPort?: number | null;
  stunHost?: string;
  creationToken?: string;
  limits?: Partial<Limits>;
  webFiles?: WebFiles;
  now?: () => number;
  monotonicNow?: () => number;
}

export interface RunningServer {
  url: string;
  purge(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { port, host, tls, publicUrls = [], now = Date.now } = options;
  const { monotonicNow = () => performance.now() } = options;
  const backend = await openBackend(options);
  const { blobs, backups } = backend;
  await upgrade(backend);
  const tables = openTables(backend.sql);
  const clock = await TrustedClock.open(tables.clock, { now, monotonicNow });
  const guard = new Guard(
    async () =>
      (await tables.rooms.totalBytes()) + (await backups.totalBytes()),
    backend.counters,
    { ...DEFAULT_LIMITS, ...options.limits },
    options.creationToken,
  );
  const expiryNow = () => clock.expiryNow();
  const stores = { tables, guard, blobs, now: () => clock.now(), expiryNow };
  const hub = new Hub(backend.relay);
  const log = new RoomLog(stores, hub);

  const context: Context = {
    ...stores,
    backups,
    hub,
    log,
    calls: new Calls(backend.seats, hub),
    origins: [...publicUrls],
    stunPort: null,
    trustsProxy: proxyAddress.compile(options.trustedProxies ?? []),
  };

  const stopFollowing =
    backend.relay && (await followOthers(backend.relay, context));
  const app = createHttpApp(context, options.webFiles ?? {});
  const http = tls ? createTlsServer(tls, app) : createServer(app);
  // A 100 MB upload on a slow line takes longer than Node's five minutes.
  http.requestTimeout = 0;
  await once(http.listen(port, host), "listening");
  const bound = (http.address() as AddressInfo).port;
  for (const name of ["localhost", "127.0.0.1", "[::1]"])
    context.origins.push(
      new URL(`${tls ? "https" : "http"}://${name}:${bound}`).origin,
    );
  const stun =
    options.stunPort === null
      ? null
      : await startStun(options.stunPort ?? bound, options.stunHost ?? host);
  context.stunPort = stun?.port ?? null;
  const closeGateway = openGateway(context, http);

  const stopping = new AbortController();
  let purging = Promise.resolve();
  const purge = () =>
    (purging = purging
      .then(() => clock.check())
      .then(() => purgeExpired(stores, stopping.signal))
      .catch((error: unknown) => reportFailure("Purging", error)));
  void purge();
  const hourly = setInterval(purge, PURGE_EVERY_MS);
  let checking = Promise.resolve();
  const watch = setInterval(() => {
    checking = clock.check().then((isReleased) => {
      if (isReleased) void purge();
    });
  }, CHECK_CLOCK_EVERY_MS);

  return {
    url: context.origins[0] ?? "",
    purge,
    /** Acks what it has taken, lets uploads finish for a while, then closes. */
    async stop() {
      stopping.abort();
      clearInterval(hourly);
      clearInterval(watch);
      stun?.stop();
      http.close();
      await closeGateway();
      const deadline = performance.now() + DRAIN_MS;
      while (guard.uploads.total > 0 && performance.now() < deadline)
        await Bun.sleep(20);
      http.closeAllConnections();
      stopFollowing?.();
      await checking;
      await Promise.all([log.idle(), purging]);
      await backend.close();
    },
  };
}
