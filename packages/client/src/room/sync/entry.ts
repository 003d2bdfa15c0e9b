import { isRefusal, writeJoin } from "@alcove/protocol";
import { keptRecords } from "../ingest/control";
import { openInvite } from "./invitation";
import type { SocketSession } from "../../net/socketSession";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { PendingJoin } from "../store/summary";

const MOST_JOIN_TRIES = 8;

type Channel = Pick<SocketSession, "ask" | "prove">;

async function requestJoin(
  { id: roomId, me, ports, serverNow }: RoomState,
  channel: Channel,
  { secret, nickname }: Extract<PendingJoin, { by: "invite" }>,
): Promise<void> {
  for (let tries = 1; ; tries++) {
    const { epoch } = await openInvite(ports.crypto, channel, {
      roomId,
      secret,
    });
    const arrival = { roomId, epoch, secret, nickname, now: serverNow() };
    const { bytes } = writeJoin(ports.crypto, me, arrival);
    try {
      await channel.ask({ type: "send", record: bytes });
      return;
    } catch (error) {
      if (!isRefusal(error, "stale-epoch") || tries === MOST_JOIN_TRIES)
        throw error;
    }
  }
}

/** Gives a server that was restored from an old copy the records it lacks. */
async function repair(store: RoomStore, channel: Channel, fromEpoch: number) {
  let epoch = 0;
  for (const { record } of await store.read(keptRecords)) {
    if (record.type === "epoch") epoch = record.fields.number;
    if (epoch < fromEpoch || record.type === "envelope") continue;
    await channel
      .ask({ type: "send", record: record.bytes, repair: true })
      .catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
      });
  }
}

/** Subscribes to the room, after founding, joining or repairing it if need be. */
export async function enterRoom(
  store: RoomStore,
  channel: Channel,
  join: PendingJoin | null,
) {
  const state = await store.state();
  const subscribe = () =>
    state.slices.run(() =>
      channel.ask(channel.prove("subscribe", state.me, state.id)),
    );
  const known = state.ledger.value.governance;
  if (join?.by === "founding") {
    const token = state.creationToken();
    await channel.ask({ type: "send", record: join.record, token });
  }
  try {
    const answer = await subscribe();
    const isBehind =
      known &&
      (answer.epoch < known.number ||
        (answer.epoch === known.number &&
          answer.unsettled < known.unsettled.length));
    if (!isBehind) return answer;
    await repair(store, channel, answer.epoch);
  } catch (error) {
    if (!isRefusal(error, "not-member")) throw error;
    if (join?.by === "invite") await requestJoin(state, channel, join);
    else if (known?.members[state.me.id]) await repair(store, channel, 0);
    else throw error;
  }
  return subscribe();
}
