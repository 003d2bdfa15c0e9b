import { checkControl, readRecord, Refusal } from "@alcove/protocol";
import { Router } from "express";
import { crypto } from "../crypto";
import { bodyOf, memberOf, rawBody, signerOf } from "./signed";
import type { Context } from "../context";

export const roomRoutes = (context: Context) =>
  Router().delete("/rooms/:id", rawBody, async (request, response) => {
    const key = await signerOf(context, request);
    const record = readRecord(bodyOf(request));
    const { roomId } = record.fields;
    if (
      record.type !== "epoch" ||
      !record.fields.wipe ||
      roomId !== request.params.id
    )
      throw new Refusal("malformed");
    await memberOf(context, roomId, key);
    await checkControl(crypto, record);
    const outcome = await new Promise<number | Refusal>((settle) =>
      context.log.submit({ record, settle }),
    );
    if (outcome instanceof Refusal) throw outcome;
    response.json({ seq: outcome });
  });
