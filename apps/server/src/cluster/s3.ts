import { Readable } from "node:stream";
import { S3Client } from "bun";
import type { GroupFiles } from "../backups/files";
import type { BlobStore } from "../blobs/store";

const PART_BYTES = 5 * 1024 * 1024;
const BACKUPS_PREFIX = "backups/";
const GROUP_TIMEOUT_MS = 30_000;

/** Takes `https://key:secret@host/bucket?region=name`. */
export async function openBucket(
  address: string,
): Promise<{ blobs: BlobStore; groups: GroupFiles }> {
  const url = new URL(address);
  const bucket = new S3Client({
    endpoint: url.origin,
    bucket: url.pathname.slice(1),
    region: url.searchParams.get("region") ?? "us-east-1",
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
  });
  await bucket.list({ maxKeys: 1 });
  return { blobs: blobsIn(bucket), groups: groupsIn(bucket) };
}

function blobsIn(bucket: S3Client): BlobStore {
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

function groupsIn(bucket: S3Client): GroupFiles {
  // The client has no conditional writes, so it only signs these requests.
  async function request(
    name: string,
    init: RequestInit & { method: "GET" | "PUT" },
  ) {
    const { method } = init;
    const address = bucket.presign(BACKUPS_PREFIX + name, { method });
    const signal = AbortSignal.timeout(GROUP_TIMEOUT_MS);
    const answer = await fetch(address, { ...init, signal });
    const body = Buffer.from(await answer.arrayBuffer());
    if (answer.ok) return { body, tag: answer.headers.get("etag") ?? "" };
    if (method === "GET" && answer.status === 404 && body.includes("NoSuchKey"))
      return undefined;
    throw Object.assign(new Error("The bucket refused a request."), {
      code: `S3_${answer.status}`,
    });
  }

  return {
    async open(name) {
      const found = await request(name, { method: "GET" });
      // A write that outlives its lock must not undo those that came after it.
      const headers = new Headers(
        found ? { "If-Match": found.tag } : { "If-None-Match": "*" },
      );
      return {
        bytes: found?.body,
        async replace(bytes) {
          const body = Uint8Array.from(bytes);
          await request(name, { method: "PUT", headers, body });
        },
      };
    },
    async totalBytes() {
      let total = 0;
      let continuationToken: string | undefined;
      do {
        const page = await bucket.list({
          prefix: BACKUPS_PREFIX,
          continuationToken,
        });
        for (const { size = 0 } of page.contents ?? []) total += size;
        continuationToken = page.nextContinuationToken;
      } while (continuationToken);
      return total;
    },
  };
}
