import {
  admittingInvite,
  memberIdOf,
  Refusal,
  socketStatement,
  verify,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import { forReader } from "../log/entries";
import type { Context } from "../context";
import type { Listener, Subscription } from "../log/hub";
import type {
  Bytes,
  ClientEvent,
  EventOf,
  ServerEvent,
  SigningKey,
} from "@alcove/protocol";

/** The connection that a request came on. */
export interface Requester extends Listener {
  readonly challenge: Bytes;
  readonly isOpen: boolean;
  send(event: ServerEvent): void;
  /** Throws a `Refusal` if there is none. */
  subscriptionTo(roomId: string): Subscription;
}

type Proof = EventOf<"subscribe" | "invite">;

async function checkProof(context: Context, peer: Requester, proof: Proof) {
  const { type, origin, roomId, key, signature } = proof;
  const statement = socketStatement(type, peer.challenge, origin, roomId);
  if (
    !context.origins.includes(origin) ||
    !(await verify(crypto, key, statement, signature))
  )
    throw new Refusal("bad-signature");
}

async function subscribe(
  context: Context,
  peer: Requester,
  proof: EventOf<"subscribe">,
): Promise<ServerEvent> {
  const { ref, roomId, key, cursor = 0 } = proof;
  const { horizons, gaps, receipts } = context.tables;
  await checkProof(context, peer, proof);
  const memberId = memberIdOf(crypto, key);
  // Every record after `head` then arrives live.
  const { head, controlHead, governance } = await context.log.between(
    async () => {
      const state = await context.log.states.load(roomId);
      if (!state.governance.members[memberId]) throw new Refusal("not-member");
      const subscription = {
        listener: peer,
        memberId,
        // A copy, since a view would keep its whole frame alive.
        key: Uint8Array.from(key) as SigningKey,
        horizon: await horizons.find(roomId, memberId),
        watching: false,
        call: null,
      };
      await context.log.deliverUpTo(roomId, state.head);
      if (peer.isOpen) context.hub.subscribe(roomId, subscription, state.head);
      return state;
    },
  );
  const presence = await context.calls.presence(roomId);
  if (presence.callers.length > 0) peer.send(presence);
  const isCut = cursor > head || (await gaps.cover(roomId, cursor));
  return {
    type: "subscribed",
    ref,
    head,
    controlHead,
    epochHash: governance.hash,
    stay: governance.members[memberId]?.stay ?? "",
    gaps: isCut ? await gaps.ofRoom(roomId) : undefined,
    receipts: await receipts.ofMember(roomId, memberId),
  };
}

/** An invite's key gets the current epoch, which is all that joining needs. */
async function showInvite(
  context: Context,
  peer: Requester,
  proof: EventOf<"invite">,
): Promise<ServerEvent> {
  const { ref, roomId, key } = proof;
  await checkProof(context, peer, proof);
  const { governance } = await context.log.states.load(roomId);
  if (!admittingInvite(governance, key)) throw new Refusal("invite-ended");
  const row = await context.tables.records.read(roomId, governance.hash);
  if (!row) throw new Refusal("stale-epoch");
  const entries = [{ seq: row.seq, record: row.record }];
  return { type: "records", ref, entries, more: false };
}

/** Answers every event that writes nothing. Throws a `Refusal`. */
export async function answer(
  context: Context,
  peer: Requester,
  event: Exclude<ClientEvent, { type: "send" | "restore" }>,
): Promise<ServerEvent> {
  const { ref } = event;
  switch (event.type) {
    case "ping":
      return { type: "pong", ref, time: context.now() };
    case "subscribe":
      return subscribe(context, peer, event);
    case "invite":
      return showInvite(context, peer, event);
    case "unsubscribe":
      context.hub.unsubscribe(event.roomId, peer);
      return { type: "ack", ref, seq: 0 };
    case "watch": {
      const subscription = peer.subscriptionTo(event.roomId);
      const { horizon } = subscription;
      subscription.watching = event.on;
      const { receipts } = context.tables;
      const entries = event.on
        ? await receipts.ofRoom(event.roomId, horizon.firstPlace)
        : [];
      return { type: "records", ref, entries, more: false };
    }
    case "voice": {
      const { roomId, callId, isResuming } = event;
      const subscription = peer.subscriptionTo(roomId);
      await (callId
        ? context.calls.enter(roomId, subscription, callId, isResuming)
        : context.calls.leave(roomId, subscription));
      return { type: "ack", ref, seq: 0 };
    }
    case "signal":
      context.calls.signal(
        event.roomId,
        peer.subscriptionTo(event.roomId),
        event.to,
        event.sealed,
      );
      return { type: "ack", ref, seq: 0 };
    case "page": {
      const { tables } = context;
      const { roomId } = event;
      const { memberId } = peer.subscriptionTo(roomId);
      // Read afresh, since a wipe moves it.
      const horizon = await tables.horizons.find(roomId, memberId);
      const page = await tables.records.page(
        event,
        horizon,
        context.expiryNow(),
      );
      const entries = await forReader(
        tables,
        roomId,
        page.entries,
        horizon,
        memberId,
      );
      return { type: "records", ref, entries, more: page.more };
    }
  }
}
