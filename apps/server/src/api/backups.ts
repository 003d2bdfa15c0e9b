import {
  backupIdOf,
  backupUploadSchema,
  parse,
  Refusal,
} from "@alcove/protocol";
import { Router } from "express";
import { crypto } from "../crypto";
import { bodyOf, rawBody, signerOf } from "./signed";
import type { Context } from "../context";
import type { Request } from "express";

export function backupRoutes(context: Context) {
  const { backups } = context;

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
      // `updatedAt` is not kept: on a quiet server even the day would match a join.
      const written = await backups.swap({ id, cipher }, replaces);
      response.status(written ? 204 : 412).end();
    });
}
