import { Refusal } from "@alcove/protocol";
import { reportFailure } from "../report";
import type { Hub, Seat } from "../log/hub";
import type { VoiceSeats } from "./seats";
import type { Bytes } from "@alcove/protocol";

/** Admits members to voice, says who is there, and passes sealed signals on. */
export class Calls {
  constructor(
    private readonly seats: VoiceSeats,
    private readonly hub: Hub,
  ) {
    hub.onUnseated = (roomId, seat) =>
      void this.leave(roomId, seat).catch((error: unknown) =>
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
    seat: Seat,
    callId: string,
    isResuming: boolean,
  ): Promise<void> {
    if (
      !(await this.seats.take(
        roomId,
        { memberId: seat.memberId, callId },
        isResuming,
      ))
    )
      throw new Refusal("voice-full");
    // After a change of network the dead socket lingers, and must not free this seat.
    for (const other of this.hub.seatsIn(roomId))
      if (other.memberId === seat.memberId) other.callId = null;
    seat.callId = callId;
    if (seat.listener.seats.get(roomId) === seat)
      this.hub.tell(await this.presence(roomId));
    else await this.leave(roomId, seat);
  }

  async leave(roomId: string, seat: Seat): Promise<void> {
    const { memberId, callId } = seat;
    if (!callId) return;
    seat.callId = null;
    await this.seats.free(roomId, { memberId, callId });
    this.hub.tell(await this.presence(roomId));
  }

  signal(roomId: string, seat: Seat, to: string, sealed: Bytes): void {
    if (seat.callId)
      this.hub.tell(
        { type: "signal", roomId, from: seat.memberId, sealed },
        to,
      );
  }
}
