import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { dirname, join, relative } from "node:path";
import type { TestServer } from "./testServer";

/** A data folder's files, by their path within it. In memory, so nothing needs cleaning up. */
export type ServerCopy = Map<string, Buffer>;

/** `clockMs` is how far the clock jumps before the next boot. */
async function whileStopped<T>(
  server: TestServer,
  clockMs: number,
  work: () => T,
): Promise<T> {
  await server.kill();
  const result = work();
  await server.jumpClock(clockMs);
  await server.start();
  return result;
}

/** Stops the server, copies its data, and starts it again. */
export const copyServer = (
  server: TestServer,
  { clockMs = 0 } = {},
): Promise<ServerCopy> =>
  whileStopped(server, clockMs, () => {
    const { dataDir } = server;
    const paths = readdirSync(dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    return new Map(
      paths.map((path) => [relative(dataDir, path), readFileSync(path)]),
    );
  });

/** Stops the server, puts the copy in place of its data, and starts it again. */
export const restoreServer = (
  server: TestServer,
  copy: ServerCopy,
  { clockMs = 0 } = {},
): Promise<void> =>
  whileStopped(server, clockMs, () => {
    rmSync(server.dataDir, { recursive: true });
    for (const [name, bytes] of copy) {
      const path = join(server.dataDir, name);
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
      writeFileSync(path, bytes);
    }
  });
