import { z } from "zod";
import { sign, verify } from "./curves";
import { field, labelled, pack, pad, tryParse, unpad } from "./encoding";
import { LIMITS } from "./limits";
import { seal, unseal } from "./primitives";
import type { SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { EpochKey } from "./envelopes";
import type { SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";

/** One seat in a call. Each entry into voice has a new `callId`. */
export const callerSchema = z.object({ memberId: field.id, callId: field.id });

const bodySchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum(["offer", "answer"]),
    round: field.count,
    sdp: z.string(),
  }),
  z.object({
    type: z.literal("candidate"),
    candidate: z.string(),
    sdpMid: z.string().nullable(),
    sdpMLineIndex: field.count.nullable(),
  }),
  z.object({ type: z.literal("state"), isMuted: z.boolean() }),
  z.object({ type: z.enum(["restart", "bye"]) }),
]);
const contentSchema = z.object({ counter: field.count, body: bodySchema });
const wrapperSchema = z.tuple([
  field.count,
  field.bytesUpTo(LIMITS.signalBytes),
  field.bytes(64),
]);

export type Caller = z.infer<typeof callerSchema>;
export type SignalBody = z.infer<typeof bodySchema>;
export type SignalContent = z.infer<typeof contentSchema>;

export interface SignalRoute {
  roomId: string;
  from: Caller;
  to: Caller;
}

const context = ({ roomId, from, to }: SignalRoute, epoch: EpochKey) =>
  labelled(
    "signal-body",
    roomId,
    epoch.hash,
    from.memberId,
    from.callId,
    to.memberId,
    to.callId,
  );

/** The signature covers the SDP, and so the DTLS fingerprint in it. */
export function sealSignal(
  crypto: Primitives,
  sender: SigningKeys,
  route: SignalRoute,
  epoch: EpochKey,
  content: SignalContent,
): Bytes {
  const bound = context(route, epoch);
  const sealed = seal(crypto, epoch.key, bound, pad(pack(content)));
  return pack([
    epoch.number,
    sealed,
    sign(sender, labelled("signal", bound, sealed)),
  ]);
}

export async function openSignal(
  crypto: Primitives,
  senderKey: SigningKey,
  route: SignalRoute,
  epochNumbered: (number: number) => EpochKey | null,
  bytes: Bytes,
): Promise<SignalContent | null> {
  const [number = 0, sealed, signature] = tryParse(wrapperSchema, bytes) ?? [];
  const epoch = epochNumbered(number);
  if (!epoch || !sealed) return null;
  const bound = context(route, epoch);
  if (
    !(await verify(
      crypto,
      senderKey,
      labelled("signal", bound, sealed),
      signature,
    ))
  )
    return null;
  return tryParse(
    contentSchema,
    unpad(unseal(crypto, epoch.key, bound, sealed)),
  );
}
