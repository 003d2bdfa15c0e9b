import type { Sink, Source } from "@alcove/client";

export const sourceOfBlob = (blob: Blob): Source => ({
  size: blob.size,
  read: async (start, length) =>
    new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  close() {},
});

/** Collects what `fill` writes and closes. Built from a stream, a large Blob stays out of memory. */
export async function collectBlob(
  fill: (sink: Sink) => Promise<unknown>,
): Promise<Blob> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  // Never the sender's type: an HTML or SVG blob would run in this origin.
  const headers = { "Content-Type": "application/octet-stream" };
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
