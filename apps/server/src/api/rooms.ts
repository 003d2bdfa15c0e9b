import {
  checkControl,
  isOversized,
  isWipe,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { Router } from "express";
import { crypto } from "../crypto";
import { bodyOf, memberOf, rawBody, signerOf } from "./signed";
import type { Context } from "../context";
import type { Admission } from "../log/batch";

export const roomRoutes = (context: Context) =>
  Router().delete("/rooms/:id", rawBody, async (request, response) => {
    const key = await signerOf(context, request);
    const record = readRecord(bodyOf(request));
    const { roomId } = record.fields;
    if (
      record.type !== "epoch" ||
      !isWipe(record.fields) ||
      roomId !== request.params.id
    )
      throw new Refusal("malformed");
    if (isOversized(record)) throw new Refusal("too-large");
    const bearerId = await memberOf(context, roomId, key);
    await checkControl(crypto, record);
    const outcome = await new Promise<Admission | Refusal>((settle) =>
      context.log.submit({ roomId, record, bearerId, settle }),
    );
    if (outcome instanceof Refusal) throw outcome;
    response.json({ seq: outcome.seq });
  });
