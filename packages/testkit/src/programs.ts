import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { REPOSITORY } from "./files";
import { until } from "./until";
import type { SpawnOptions } from "node:child_process";
import type { AddressInfo } from "node:net";

export const EXECUTABLE = join(REPOSITORY, "apps/server/dist/alcove-server");

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Starts a program, and waits until it listens on a loopback port. */
export async function serve(
  port: number,
  command: string,
  args: string[],
  options: SpawnOptions = {},
) {
  const child = spawn(command, args, { stdio: "ignore", ...options });
  const exited = once(child, "exit");
  await Promise.race([
    until(async () => {
      const socket = connect(port, "127.0.0.1");
      await once(socket, "connect").finally(() => socket.destroy());
      return true;
    }, 60_000),
    exited.then(() => Promise.reject(new Error(`${command} ended early.`))),
  ]);
  return {
    pid: child.pid ?? 0,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

/** A self-signed certificate for localhost. */
export function makeCertificate(folder: string) {
  const [cert, key] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const subject = [
    "-subj",
    "/CN=localhost",
    "-addext",
    "subjectAltName=DNS:localhost",
  ];
  execFileSync(
    "openssl",
    [
      "req",
      "-x509",
      "-newkey",
      "rsa:2048",
      "-nodes",
      "-days",
      "2",
      ...subject,
      "-out",
      cert,
      "-keyout",
      key,
    ],
    { stdio: "pipe" },
  );
  return { cert, key };
}
