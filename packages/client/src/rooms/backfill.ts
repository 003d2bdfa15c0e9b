import type { Room } from "../room/room";

/** Fetches older history for one room: the open one, or any once the list is complete. */
export async function backfillNext(rooms: Room[]): Promise<void> {
  const behind = rooms.filter(
    (room) => room.link === "live" && room.summary.value.backfill > 0,
  );
  const isListComplete = rooms.every((room) => room.link !== "syncing");
  const next =
    behind.find((room) => room.isViewed) ??
    (isListComplete ? behind[0] : undefined);
  const session = next?.session;
  await next?.fetchOlder().catch((error: unknown) => session?.fail(error));
}
