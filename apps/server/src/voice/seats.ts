import { LIMITS } from "@alcove/protocol";
import type { Caller } from "@alcove/protocol";

/** `holder` names the connection, so that a dead one cannot free a seat that was resumed. */
type SeatedCaller = Caller & { holder: string };

/** Who is in each room's call. Nothing of it is stored. */
export interface VoiceSeats {
  list(roomId: string): Promise<Caller[]>;
  /** One seat for each member, decided atomically. False if there is none to have. */
  take(
    roomId: string,
    caller: SeatedCaller,
    isResuming: boolean,
  ): Promise<boolean>;
  /** Does nothing if the member's newer device has the seat. */
  free(roomId: string, caller: SeatedCaller): Promise<void>;
}

export function memorySeats(): VoiceSeats {
  const rooms = new Map<string, Map<string, SeatedCaller>>();
  return {
    list: async (roomId) =>
      Array.from(rooms.get(roomId)?.values() ?? [], ({ memberId, callId }) => ({
        memberId,
        callId,
      })),
    async take(roomId, caller, isResuming) {
      const seats = rooms.get(roomId) ?? new Map<string, SeatedCaller>();
      const held = seats.get(caller.memberId);
      if (
        held
          ? isResuming && held.callId !== caller.callId
          : seats.size >= LIMITS.voiceSeats
      )
        return false;
      rooms.set(roomId, seats.set(caller.memberId, caller));
      return true;
    },
    async free(roomId, { memberId, holder }) {
      const seats = rooms.get(roomId);
      if (seats?.get(memberId)?.holder === holder) seats.delete(memberId);
      if (seats?.size === 0) rooms.delete(roomId);
    },
  };
}
