import { isWebKit } from "./engine.web";
import type { Sink, Source } from "@alcove/client";

export const sourceOfBlob = (blob: Blob): Source => ({
  size: blob.size,
  read: async (start, length) =>
    new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  close() {},
});

type Fill = (sink: Sink) => Promise<unknown>;

// Never the sender's type: an HTML or SVG blob would run in this origin.
const TYPE = "application/octet-stream";

async function collectStream(fill: Fill): Promise<Blob> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const headers = { "Content-Type": TYPE };
  const blob = new Response(readable, { headers }).blob();
  // If `fill` fails, its error names the cause.
  blob.catch(() => undefined);
  const writer = writable.getWriter();
  await fill(writer).catch(async (error: unknown) => {
    await writer.abort();
    throw error;
  });
  return blob;
}

async function collectParts(fill: Fill): Promise<Blob> {
  const parts: Blob[] = [];
  await fill({
    write: async (bytes) => parts.push(new Blob([bytes as BlobPart])),
    close: async () => undefined,
    abort: async () => parts.splice(0),
  });
  return new Blob(parts, { type: TYPE });
}

/**
 * Collects what `fill` writes and closes. Built from a stream, a large Blob stays
 * out of memory, except in WebKit, where it then takes five times its size.
 */
export const collectBlob = isWebKit ? collectParts : collectStream;
