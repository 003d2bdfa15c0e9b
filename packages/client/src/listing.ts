import { deepEqual } from "fast-equals";
import { isPastExpiry } from "./room/state";
import type { ErrorCode } from "./problems";
import type { Preview } from "./room/model";
import type { Room } from "./room/room";
import type { RoomKind } from "@alcove/protocol";

/** One row of the room list. */
export interface RoomListing {
  id: string;
  server: string;
  kind: RoomKind;
  /** Empty for a one-to-one that nobody has joined. */
  title: string;
  preview: Preview | null;
  unread: number;
  /** More may be among the history that has yet to be fetched. */
  isUnreadPartial: boolean;
  activityAt: number;
  /** Why the room is read-only. */
  refusal: ErrorCode | null;
  /** How many people are in voice. */
  callers: number;
  isEntering: boolean;
  isRestoring: boolean;
}

function listingOf({ id, server, summary, host, session }: Room): RoomListing {
  const { kind, title, preview, unread, activityAt, refusal, ...progress } =
    summary.value;
  const isEntering = progress.entrance !== null;
  return {
    id,
    server,
    kind,
    title: title ?? host.backupEntry()?.title.text ?? "",
    preview: preview && !isPastExpiry(host, preview.expiresAt) ? preview : null,
    unread,
    isUnreadPartial: progress.backfill > (progress.read?.seq ?? 0),
    activityAt,
    refusal,
    callers: session?.isLive ? session.callers.length : 0,
    isEntering,
    isRestoring:
      !refusal &&
      !isEntering &&
      (progress.cursor === 0 || progress.backfill > 0),
  };
}

/** The room list. A change in one room builds that room's row only. */
export class Listings {
  private readonly built = new WeakMap<Room, RoomListing>();
  private readonly current = new Set<string>();

  constructor(private readonly rooms: Map<string, Room>) {}

  /** Marks a room's row as out of date, or without `id` every row. */
  touch(id?: string): void {
    if (id) this.current.delete(id);
    else this.current.clear();
  }

  /** By last activity. An unchanged row stays the same object. */
  rows(): RoomListing[] {
    return Array.from(this.rooms.values(), (room) => {
      const earlier = this.built.get(room);
      if (earlier && this.current.has(room.id)) return earlier;
      this.current.add(room.id);
      const listing = listingOf(room);
      if (earlier && deepEqual(listing, earlier)) return earlier;
      this.built.set(room, listing);
      return listing;
    }).sort((a, b) => b.activityAt - a.activityAt);
  }
}
