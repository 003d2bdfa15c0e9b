import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { LIMIT_SETTINGS } from "../limits/settings";
import { startServer } from "../server";
import { markRunning, runningAt } from "./status";
import type { WebFiles } from "../api/webApp";
import type { Limits } from "../limits/settings";
import type { ServerOptions } from "../server";

export interface StartFlags extends Limits, Omit<ServerOptions, "stunPort"> {
  publicUrl?: string[];
  trustedProxy?: string[];
  tlsCert?: string;
  tlsKey?: string;
  stunPort?: number | "off";
}

function readTls({ tlsCert, tlsKey }: StartFlags) {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey)
    throw new Error("--tls-cert and --tls-key go together.");
  try {
    const [cert, key] = [
      readFileSync(tlsCert, "utf8"),
      readFileSync(tlsKey, "utf8"),
    ];
    if (new X509Certificate(cert).checkPrivateKey(createPrivateKey(key)))
      return { cert, key };
  } catch (cause) {
    throw new Error(
      `Cannot read ${tlsCert} and ${tlsKey} as a PEM certificate and key.`,
      { cause },
    );
  }
  throw new Error(
    `The key in ${tlsKey} does not belong to the certificate in ${tlsCert}.`,
  );
}

function explain(
  error: unknown,
  { host, port, stunPort, dataDir }: StartFlags,
): unknown {
  const { code = "", syscall } = Object(error) as NodeJS.ErrnoException;
  const isNetwork = syscall === "listen" || syscall === "bind";
  const place =
    syscall === "bind" ? `UDP port ${stunPort ?? port}` : `port ${port}`;
  if (code === "EADDRINUSE")
    return new Error(`Cannot listen: ${place} is already in use.`);
  if (isNetwork)
    return new Error(`Cannot listen on ${host}, ${place} (${code}).`);
  if (/^(EACCES|EPERM|EROFS|ENOTDIR|EEXIST|ENOENT|ENOSPC|SQLITE_)/.test(code))
    return new Error(`Cannot write to the data folder ${dataDir} (${code}).`);
  return error;
}

export async function start(
  flags: StartFlags,
  webFiles: WebFiles,
): Promise<void> {
  const { publicUrl, trustedProxy, stunPort, host, dataDir } = flags;
  // Clients sign the address they use, and an unknown one would refuse them all.
  if (!publicUrl && !/^(127\.|::1$)/.test(host))
    throw new Error(
      `Listening on ${host} needs --public-url, the https address that clients use.`,
    );
  if (!publicUrl && trustedProxy)
    throw new Error(
      "Running behind a proxy needs --public-url, the https address that clients use.",
    );
  const tls = readTls(flags);
  if (runningAt(dataDir))
    throw new Error(
      `A server is already running on the data folder ${dataDir}.`,
    );
  const limits = Object.fromEntries(
    Object.keys(LIMIT_SETTINGS).map((name) => [
      name,
      flags[name as keyof Limits],
    ]),
  );
  const server = await startServer({
    ...flags,
    limits,
    webFiles,
    tls,
    publicUrls: publicUrl,
    trustedProxies: trustedProxy,
    stunPort: stunPort === "off" ? null : stunPort,
  }).catch((error: unknown) => {
    throw explain(error, flags);
  });
  const unmark = markRunning(dataDir, server.url);
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, async () => {
      await server.stop();
      unmark();
      process.exit();
    });
  console.log(`Alcove is running at ${server.url}`);
}
