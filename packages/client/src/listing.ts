import { isPastExpiry } from "./room/state";
import type { ProblemCode } from "./problems";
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
  activityAt: number;
  /** Why the room is read-only. */
  refusal: ProblemCode | null;
  /** How many people are in voice. */
  callers: number;
  isEntering: boolean;
  isRestoring: boolean;
}

export function listingOf({
  id,
  server,
  summary,
  host,
  session,
}: Room): RoomListing {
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
