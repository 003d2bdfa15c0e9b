import { LIMITS } from "@alcove/protocol";
import type { Caller } from "@alcove/protocol";

/** Who is in each room's call. Nothing of it is stored. */
export interface VoiceSeats {
  list(roomId: string): Promise<Caller[]>;
  /** One seat for each member, decided atomically. False if there is none to have. */
  take(roomId: string, caller: Caller, isResuming: boolean): Promise<boolean>;
  /** Does nothing if the member's newer device has the seat. */
  free(roomId: string, caller: Caller): Promise<void>;
}

export function memorySeats(): VoiceSeats {
  const rooms = new Map<string, Map<string, string>>();
  return {
    list: async (roomId) =>
      Array.from(rooms.get(roomId) ?? [], ([memberId, callId]) => ({
        memberId,
        callId,
      })),
    async take(roomId, { memberId, callId }, isResuming) {
      const seats = rooms.get(roomId) ?? new Map<string, string>();
      const held = seats.get(memberId);
      if (
        held ? isResuming && held !== callId : seats.size >= LIMITS.voiceSeats
      )
        return false;
      rooms.set(roomId, seats.set(memberId, callId));
      return true;
    },
    async free(roomId, { memberId, callId }) {
      const seats = rooms.get(roomId);
      if (seats?.get(memberId) === callId) seats.delete(memberId);
      if (seats?.size === 0) rooms.delete(roomId);
    },
  };
}
