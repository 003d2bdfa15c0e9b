import {
  backupIdOf,
  backupUploadSchema,
  parse,
  Refusal,
  toHex,
} from "@alcove/protocol";
import { Router } from "express";
import { crypto } from "../crypto";
import { bodyOf, rawBody, signerOf } from "./signed";
import type { Context } from "../context";
import type { Request } from "express";

const DAY_MS = 86_400_000;

export function backupRoutes(context: Context) {
  const { backups } = context.tables;

  async function ownId(request: Request): Promise<string> {
    const id = await backupIdOf(crypto, await signerOf(context, request));
    if (id !== request.params.backupId) throw new Refusal("not-yours");
    return id;
  }

  return Router()
    .get("/backup/:backupId", async (request, response) => {
      const cipher = await backups.find(await ownId(request));
      if (cipher) response.type("application/octet-stream").end(cipher);
      else response.status(404).end();
    })
    .put("/backup/:backupId", rawBody, async (request, response) => {
      const id = await ownId(request);
      const { cipher, replaces } = parse(backupUploadSchema, bodyOf(request));
      const before = (await backups.find(id))?.length;
      if (before === undefined) await context.guard.newBackup(request.ip ?? "");
      if (cipher.length > (before ?? 0))
        await context.guard.storage.take(
          -Infinity,
          cipher.length - (before ?? 0),
          before !== undefined,
        );
      const cipherHash = toHex(crypto.sha256(cipher));
      // To the day only, so that it matches no join.
      const updatedAt = Math.floor(context.now() / DAY_MS) * DAY_MS;
      const written = await backups.swap(
        { id, cipher, cipherHash, updatedAt },
        replaces && toHex(replaces),
      );
      response.status(written ? 204 : 412).end();
    });
}
