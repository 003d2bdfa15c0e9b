import { Readable } from "node:stream";
import { S3Client } from "bun";
import type { BlobStore } from "../blobs/store";

const PART_BYTES = 5 * 1024 * 1024;

/** Takes `https://key:secret@host/bucket?region=name`. */
export async function openBucket(address: string): Promise<BlobStore> {
  const url = new URL(address);
  const bucket = new S3Client({
    endpoint: url.origin,
    bucket: url.pathname.slice(1),
    region: url.searchParams.get("region") ?? "us-east-1",
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
  });
  await bucket.list({ maxKeys: 1 });
  return {
    async put(id, body) {
      const writer = bucket
        .file(id)
        .writer({ partSize: PART_BYTES, queueSize: 2 });
      let unsent = 0;
      try {
        for await (const piece of body) {
          await writer.write(piece);
          if ((unsent += piece.length) < PART_BYTES) continue;
          unsent = 0;
          await writer.flush();
        }
      } finally {
        // Also after a failure, which leaves an object for the caller to remove.
        await writer.end();
      }
    },
    get: (id) => Readable.from(bucket.file(id).stream()),
    remove: (id) => bucket.delete(id),
  };
}
