import { pipeline } from "node:stream/promises";
import {
  equalBytes,
  field,
  fromHex,
  LARGEST_BLOB,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { Router } from "express";
import { z } from "zod";
import { blobIdFor, isBlobOf } from "../blobs/ids";
import { crypto } from "../crypto";
import { collect } from "../log/purge";
import { memberOf, signerOf } from "./signed";
import type { Context } from "../context";
import type { Bytes } from "@alcove/protocol";

const UNCLAIMED_MS = 86_400_000;
const STALL_MS = 60_000;

// The hash is declared, so that the signature is checked before a byte is taken.
const uploadSchema = z.object({
  room: field.uuid,
  sha256: field.hash,
  /** For a file that the server lost: its message, which was given back. */
  envelope: field.uuid.optional(),
  size: z.coerce.number().int().positive(),
});

async function* verified(
  body: AsyncIterable<Bytes>,
  size: number,
  sha256: Bytes,
) {
  const hasher = crypto.sha256Stream();
  let left = size;
  for await (const piece of body) {
    if ((left -= piece.length) < 0) throw new Refusal("too-large");
    hasher.update(piece);
    yield piece;
  }
  if (left > 0 || !equalBytes(hasher.digest(), sha256))
    throw new Refusal("malformed");
}

/** The envelope's blob, if the uploader sent it and it is still there. */
async function claimOf(
  { tables, log }: Context,
  roomId: string,
  envelopeId: string,
  uploaderId: string,
) {
  const row = await tables.records.read(roomId, envelopeId);
  const record = row && readRecord(row.record);
  const fields = record?.type === "envelope" ? record.fields : null;
  const [id] = fields?.blobIds ?? [];
  if (!fields || !id) throw new Refusal("unknown-blob");
  const { members } = (await log.states.load(roomId)).governance;
  const owner = Object.keys(members).find((it) => isBlobOf(it, id));
  if (
    fields.senderMemberId !== uploaderId ||
    (owner ?? uploaderId) !== uploaderId
  )
    throw new Refusal("not-yours");
  return { id, claim: tables.blobs.claim(id, envelopeId, fields.expiresAt) };
}

export function blobRoutes(context: Context) {
  const { tables, blobs, guard } = context;
  return Router()
    .post("/blobs", async (request, response) => {
      const upload = uploadSchema.safeParse({
        ...request.query,
        size: request.get("content-length"),
      });
      if (!upload.success) throw new Refusal("malformed");
      const { room: roomId, size, envelope } = upload.data;
      const sha256 = fromHex(upload.data.sha256);
      if (size > LARGEST_BLOB) throw new Refusal("too-large");
      const uploaderId = await memberOf(
        context,
        roomId,
        await signerOf(context, request, sha256),
      );

      using _slot = guard.uploads.enter(request.ip ?? "");
      await guard.storage.take(
        (await tables.rooms.findAll([roomId])).get(roomId)?.usedBytes ?? 0,
        size,
      );
      const id = envelope
        ? (await claimOf(context, roomId, envelope, uploaderId)).id
        : blobIdFor(uploaderId);
      // The sender's other device may be uploading it.
      if (envelope && (await tables.blobs.findLive(id, -1)))
        throw new Refusal("busy");
      // The row comes first, so that no file is ever without one.
      await tables.sql.commit([
        tables.rooms.addBytes(roomId, size),
        tables.blobs.insert(
          { id, roomId, uploaderId, size },
          context.now() + UNCLAIMED_MS,
        ),
      ]);
      try {
        request.setTimeout(STALL_MS, () => request.destroy());
        // The request must outlive a failed write, or the refusal has no way out.
        const body = request.iterator({ destroyOnReturn: false });
        await blobs.put(id, verified(body, size, sha256));
        if (!(await tables.blobs.findLive(id, context.expiryNow())))
          throw new Refusal("unknown-blob");
        // Between commits, so that no delete comes after the check.
        if (envelope)
          await context.log.between(() =>
            tables.sql.commitAlone([roomId], async () => [
              (await claimOf(context, roomId, envelope, uploaderId)).claim,
            ]),
          );
      } catch (error) {
        await blobs.remove(id);
        await tables.sql.commit([tables.blobs.condemn(id)]);
        await collect(context);
        if (request.readableAborted && !(error instanceof Refusal)) return;
        response.set("Connection", "close");
        throw error;
      }
      response.status(201).json({ blobId: id });
    })
    .get("/blobs/:id", async (request, response) => {
      const key = await signerOf(context, request);
      const blob = await tables.blobs.findLive(
        request.params.id,
        context.expiryNow(),
      );
      if (!blob) throw new Refusal("unknown-blob");
      await memberOf(context, blob.roomId, key);
      response
        .type("application/octet-stream")
        .set("Content-Length", String(blob.size));
      await pipeline(blobs.get(blob.id), response).catch(() =>
        response.destroy(),
      );
    });
}
