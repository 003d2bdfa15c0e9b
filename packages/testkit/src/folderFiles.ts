import { once } from "node:events";
import { createReadStream, createWriteStream, statSync } from "node:fs";
import { mkdir, open, readdir, rm } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { FilePlace, Files, Sink, Source, Transfer } from "@alcove/client";
import type { IncomingMessage } from "node:http";

export async function fileSource(path: string): Promise<Source> {
  const handle = await open(path);
  return {
    size: (await handle.stat()).size,
    async read(start, length) {
      const { buffer: bytes, bytesRead } = await handle.read(
        new Uint8Array(length),
        0,
        length,
        start,
      );
      return bytes.subarray(0, bytesRead);
    },
    close: () => void handle.close(),
  };
}

export async function fileSink(path: string): Promise<Sink> {
  const handle = await open(path, "w");
  return {
    write: (bytes) => handle.writeFile(bytes),
    close: () => handle.close(),
    abort: () => handle.close().then(() => rm(path, { force: true })),
  };
}

const counting = ({ onProgress }: Transfer) =>
  async function* (pieces: AsyncIterable<Uint8Array>) {
    let total = 0;
    for await (const piece of pieces) {
      onProgress((total += piece.length));
      yield piece;
    }
  };

/** The files port on a real folder and real HTTP. */
export function folderFiles(root: string): Files {
  const pathOf = ({ folder, name }: FilePlace) => join(root, folder, name);
  const prepare = (place: FilePlace) =>
    mkdir(join(root, place.folder), { recursive: true }).then(() =>
      pathOf(place),
    );
  return {
    create: async (place) => fileSink(await prepare(place)),
    open: (place) => fileSource(pathOf(place)).catch(() => null),
    list: (folder) => readdir(join(root, folder)).catch(() => []),
    remove: (place) => rm(pathOf(place), { force: true }),
    removeAll: () => rm(root, { recursive: true, force: true }),
    async upload(place, transfer) {
      const headers = {
        ...transfer.headers,
        "Content-Length": statSync(pathOf(place)).size,
      };
      const outgoing = request(transfer.url, {
        method: "POST",
        headers,
        signal: transfer.signal,
        agent: false,
      });
      // The answer may come, and end the upload, before the body is all sent.
      pipeline(
        createReadStream(pathOf(place)),
        counting(transfer),
        outgoing,
      ).catch(() => undefined);
      const [answer] = (await once(outgoing, "response")) as [IncomingMessage];
      return { status: answer.statusCode ?? 0, body: await buffer(answer) };
    },
    async download(place, transfer) {
      const outgoing = request(transfer.url, {
        headers: transfer.headers,
        signal: transfer.signal,
        agent: false,
      }).end();
      const [answer] = (await once(outgoing, "response")) as [IncomingMessage];
      if (answer.statusCode === 200)
        await pipeline(
          answer,
          counting(transfer),
          createWriteStream(await prepare(place)),
        );
      else answer.resume();
      return answer.statusCode ?? 0;
    },
  };
}

export const bytesSource = (bytes: Uint8Array): Source => ({
  size: bytes.length,
  read: async (start, length) => bytes.subarray(start, start + length),
  close() {},
});
