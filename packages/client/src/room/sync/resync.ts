import { gapsOf, isInGap, isRefusal, Refusal } from "@alcove/protocol";
import { keptRecords } from "../ingest/control";
import { rewind } from "../ingest/rewind";
import { lastSeen, reachOf } from "../store/summary";
import { ControlReturn } from "./controlReturn";
import { subscribe } from "./entry";
import type { RoomStore } from "../store/roomStore";
import type { Channel } from "./entry";
import type { Pager } from "./pager";
import type { EventOf } from "@alcove/protocol";

type Subscribed = EventOf<"subscribed">;

/**
 * Gives the server the records that govern the room and that it lacks, then goes
 * back to where their logs part. Until that is saved, the next session starts over.
 */
export async function resync(
  store: RoomStore,
  channel: Channel,
  pager: Pager,
  found: Subscribed,
): Promise<Subscribed> {
  const state = await store.state();
  const { id: roomId, summary, ledger, me } = state;
  const kept = await store.read(keptRecords);
  const control = new ControlReturn(state, channel.ask, kept);
  const gaps = found.gaps && gapsOf(found.gaps, found.head);
  const was = Math.max(lastSeen(summary.value), reachOf(summary.value));
  if (was > found.head) await channel.ask({ type: "restore", roomId, was });
  const count = gaps
    ? kept.findLastIndex(({ seq }) => !isInGap(gaps, seq)) + 1
    : await control.countShared();
  await control.giveFrom(count);

  const answer = await subscribe(state, channel);
  const shared = kept.slice(0, count);
  const since =
    gaps && count === kept.length
      ? undefined
      : await pager.fetchControl(shared.at(-1)?.seq ?? 0, answer.controlHead);
  const wasMember = !!ledger.value.governance?.members[me.id];
  await store
    .transact(() => rewind(state, { gaps, shared, since }))
    .catch((error: unknown) => {
      // The server has lost only that this identity is out.
      throw isRefusal(error) && !wasMember ? new Refusal("not-member") : error;
    });
  return { ...answer, gaps: undefined };
}
