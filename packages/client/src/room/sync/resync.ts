import {
  gapsOf,
  isInGap,
  isRefusal,
  readRecord,
  Refusal,
  unwrapAsMember,
} from "@alcove/protocol";
import { keptRecords } from "../ingest/control";
import { rewind } from "../ingest/rewind";
import { lastSeen, reachOf } from "../store/summary";
import { ControlReturn } from "./controlReturn";
import { subscribe } from "./entry";
import type { ControlEntry } from "../ingest/control";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { Channel } from "./entry";
import type { Pager } from "./pager";
import type { EventOf } from "@alcove/protocol";

type Subscribed = EventOf<"subscribed">;

interface Link {
  store: RoomStore;
  channel: Channel;
  pager: Pager;
}

/** The epochs that someone gave back with a false wrap for me. The admin's device puts those right. */
export const spoiledEpochs = ({ ledger }: RoomState) =>
  ledger.value.epochs.flatMap(({ hasFalseWrap, seq, place }) =>
    hasFalseWrap && seq !== null && seq !== place ? seq : [],
  );

/** The `seq` of the first of those whose wrap opens now. */
async function findMended(state: RoomState, pager: Pager) {
  for (const seq of spoiledEpochs(state)) {
    const [entry] = await pager.fetchControl(seq - 1, seq);
    const record = entry && readRecord(entry.record);
    if (record?.type !== "epoch") continue;
    if (await unwrapAsMember(state.ports.crypto, record, state.me)) return seq;
  }
}

/**
 * Gives the server the records that govern the room and that it lacks, then goes
 * back to where their logs part. Until that is saved, the next session starts over.
 * With `from`, it only reads the log again from that `seq` on.
 */
async function resync(
  { store, channel, pager }: Link,
  found: Subscribed,
  from?: number,
): Promise<Subscribed> {
  const state = await store.state();
  const { id: roomId, summary, ledger, me } = state;
  const kept = await store.read(keptRecords);
  const control = new ControlReturn(state, channel.ask, kept);
  const gaps = found.gaps && gapsOf(found.gaps, found.head);
  const was = Math.max(lastSeen(summary.value), reachOf(summary.value));
  if (was > found.head) await channel.ask({ type: "restore", roomId, was });
  // What follows an epoch that came only for its key may now rest on its roster.
  const isShared = ({ seq, isKeyOnly }: ControlEntry) =>
    !isKeyOnly && (gaps ? !isInGap(gaps, seq) : seq < (from ?? 0));
  const count =
    (gaps ?? from)
      ? kept.findLastIndex(isShared) + 1
      : await control.countShared();
  if (!from) await control.giveFrom(count);

  const answer = await subscribe(state, channel);
  const shared = kept.slice(0, count);
  const since =
    gaps && count === kept.length
      ? undefined
      : await pager.fetchControl(shared.at(-1)?.seq ?? 0, answer.controlHead);
  const wasMember = !!ledger.value.governance?.members[me.id];
  await store.transact(() =>
    rewind(state, { gaps, shared, since }).catch((error: unknown) => {
      // The server has lost only that this identity is out.
      throw isRefusal(error) && !wasMember ? new Refusal("not-member") : error;
    }),
  );
  return { ...answer, gaps: undefined };
}

/** Brings the ledger to where the server's log is, however the two differ. */
export async function followControl(link: Link, found: Subscribed) {
  const { store, pager } = link;
  const state = await store.state();
  const { summary, ledger } = state;
  let answer = found.gaps ? await resync(link, found) : found;
  await pager.catchUp(
    "control",
    summary.value.controlCursor,
    answer.controlHead,
  );
  const { governance } = ledger.value;
  if (governance && governance.hash !== answer.epochHash)
    answer = await resync(link, answer);
  const mended = await findMended(state, pager);
  return mended ? resync(link, answer, mended) : answer;
}
