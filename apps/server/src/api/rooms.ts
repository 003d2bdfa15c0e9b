import {
  checkControl,
  memberIdOf,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { Router } from "express";
import { crypto } from "../crypto";
import { bodyOf, rawBody, signerOf } from "./signed";
import type { Context } from "../context";

export const roomRoutes = (context: Context) =>
  Router().delete("/rooms/:id", rawBody, async (request, response) => {
    const memberId = memberIdOf(crypto, await signerOf(context, request));
    const record = readRecord(bodyOf(request));
    const { roomId } = record.fields;
    if (
      record.type !== "epoch" ||
      !record.fields.wipe ||
      roomId !== request.params.id
    )
      throw new Refusal("malformed");
    const room = await context.log.states.load(roomId);
    if (!room) throw new Refusal("unknown-room");
    if (!room.governance.members[memberId]) throw new Refusal("not-member");
    await checkControl(crypto, record);
    const outcome = await new Promise<number | Refusal>((settle) =>
      context.log.submit({ record, settle }),
    );
    if (outcome instanceof Refusal) throw outcome;
    response.json({ seq: outcome });
  });
