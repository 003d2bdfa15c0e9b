import { deepEqual } from "fast-equals";
import type { RoomListing } from "../room/listing";
import type { Room } from "../room/room";

/** The room list. A change in one room builds that room's row only. */
export class RoomList {
  private readonly built = new WeakMap<Room, RoomListing>();
  private readonly current = new Set<string>();

  /** Marks a room's row as out of date, or without `id` every row. */
  touch(id?: string): void {
    if (id) this.current.delete(id);
    else this.current.clear();
  }

  /** By last activity. An unchanged row stays the same object. */
  rows(rooms: Room[]): RoomListing[] {
    return rooms
      .map((room) => {
        const earlier = this.built.get(room);
        if (earlier && this.current.has(room.id)) return earlier;
        this.current.add(room.id);
        const { listing } = room;
        if (earlier && deepEqual(listing, earlier)) return earlier;
        this.built.set(room, listing);
        return listing;
      })
      .sort((a, b) => b.activityAt - a.activityAt);
  }
}
