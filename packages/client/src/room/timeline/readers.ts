import type { RoomState } from "../store/state";

export interface Reader {
  id: string;
  /** They had read it by this time. Null if they have not. */
  readBy: number | null;
}

/**
 * Returns who a message was for: the members who were there when it was sent
 * and still are, and those who came later and have read it.
 */
export function audienceOf({ ledger, markers, me }: RoomState) {
  const present = Object.entries(ledger.value.people).flatMap(
    ([id, { stays }]) => {
      const stay = stays.at(-1);
      return stay?.until === null && id !== me.id
        ? { id, stay, marker: markers.value[id] }
        : [];
    },
  );
  // One that a server lost counts as read only by those who have had it back.
  return (
    seq: number,
    senderId: string,
    loggedAt: number | null = seq,
  ): Reader[] => {
    const readers: Reader[] = [];
    for (const { id, stay, marker } of present) {
      const hasRead =
        marker &&
        marker.seq >= seq &&
        stay.readsFrom < seq &&
        (loggedAt === seq || (marker.cursor ?? 0) >= (loggedAt ?? Infinity));
      if (id !== senderId && (hasRead || stay.from < seq))
        readers.push({ id, readBy: hasRead ? marker.at : null });
    }
    return readers;
  };
}
