import { randomUUID } from "node:crypto";
import { pack, Refusal } from "@alcove/protocol";
import { reportFailure } from "../report";
import type { Hub, Subscription } from "../log/hub";
import type { VoiceSeats } from "./seats";
import type { Bytes } from "@alcove/protocol";

/** Admits members to voice, says who is there, and passes sealed signals on. */
export class Calls {
  constructor(
    private readonly seats: VoiceSeats,
    private readonly hub: Hub,
  ) {
    hub.onUnsubscribed = (roomId, subscription) =>
      void this.leave(roomId, subscription).catch((error: unknown) =>
        reportFailure("Freeing a voice seat", error),
      );
  }

  async presence(roomId: string) {
    return {
      type: "presence",
      roomId,
      callers: await this.seats.list(roomId),
    } as const;
  }

  async enter(
    roomId: string,
    subscription: Subscription,
    callId: string,
    isResuming: boolean,
  ): Promise<void> {
    const call = { callId, holder: randomUUID() };
    if (
      !(await this.seats.take(
        roomId,
        { memberId: subscription.memberId, ...call },
        isResuming,
      ))
    )
      throw new Refusal("voice-full");
    for (const other of this.hub.subscriptionsTo(roomId))
      if (other.memberId === subscription.memberId) other.call = null;
    subscription.call = call;
    if (subscription.listener.subscriptions.get(roomId) === subscription)
      await this.announce(roomId);
    else await this.leave(roomId, subscription);
  }

  async leave(roomId: string, subscription: Subscription): Promise<void> {
    const { memberId, call } = subscription;
    if (!call) return;
    subscription.call = null;
    await this.seats.free(roomId, { memberId, ...call });
    await this.announce(roomId);
  }

  signal(
    roomId: string,
    subscription: Subscription,
    callerId: string,
    sealed: Bytes,
  ): void {
    if (!subscription.call) return;
    const news = {
      type: "signal",
      roomId,
      from: subscription.memberId,
      sealed,
    } as const;
    this.hub.tell(news, callerId);
    this.hub.relay?.send({
      about: "signal",
      event: Buffer.from(pack(news)).toString("base64"),
      callerId,
    });
  }

  // Each process reads the list for itself: lists passed between them could cross.
  private async announce(roomId: string): Promise<void> {
    this.hub.relay?.send({ about: "presence", roomId });
    this.hub.tell(await this.presence(roomId));
  }
}
