import { findPreview } from "./ingest/preview";
import { titleOf } from "./ingest/settings";
import { isExpired, latestBelievable } from "./store/state";
import { hasUnreadToFetch } from "./store/summary";
import type { ErrorCode, StorageCode } from "../errors";
import type { RoomStore } from "./store/roomStore";
import type { RoomState } from "./store/state";
import type { Preview } from "./store/summary";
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
  /** Its server cannot be reached. */
  isOffline: boolean;
  /** Why it cannot save what arrives, and so has stopped. */
  storageFailure: StorageCode | null;
  isEntering: boolean;
  isRestoring: boolean;
}

/** Copies into the summary what the list shows, so that it needs nothing else. */
export async function summarize(state: RoomState): Promise<void> {
  const { summary, ledger } = state;
  const kind = ledger.value.governance?.kind;
  if (kind && ledger.firstReadableEpoch) summary.setTitle(kind, titleOf(state));
  summary.setPreview(await findPreview(state));
}

export function listingOf({
  context,
  summary,
}: RoomStore): Omit<RoomListing, "callers" | "storageFailure"> {
  const { kind, title, preview, unread, activityAt, refusal, ...progress } =
    summary.saved;
  const isEntering = progress.entrance !== null;
  const isOffline = context.reach() === "offline";
  const isHidden =
    preview &&
    isExpired(context, { ...preview, deadline: progress.nextDeadline });
  return {
    id: context.id,
    server: context.server,
    kind,
    title: title ?? context.backupEntry()?.title.text ?? "",
    preview: isHidden ? null : preview,
    unread,
    isUnreadPartial: hasUnreadToFetch(summary.saved),
    activityAt: Math.min(activityAt, latestBelievable(context)),
    refusal,
    isOffline,
    isEntering,
    isRestoring:
      !(refusal || isEntering || isOffline) &&
      (progress.cursor === 0 || progress.backfill > 0),
  };
}
