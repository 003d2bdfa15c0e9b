import { holdsPin, isRefusal, Refusal, writeJoin } from "@alcove/protocol";
import { ClientError } from "../../errors";
import { keptRecords } from "../ingest/control";
import { fitsAnchor } from "../store/anchor";
import { lastSeen } from "../store/summary";
import { ControlReturn } from "./controlReturn";
import { openInvite } from "./invitation";
import type { SocketSession } from "../../net/socketSession";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { PendingJoin } from "../store/summary";

const MOST_JOIN_TRIES = 8;

export type Channel = Pick<SocketSession, "ask" | "prove">;

export const subscribe = (state: RoomState, channel: Channel) =>
  state.slices.run(() =>
    channel.ask({
      ...channel.prove("subscribe", state.me, state.id),
      cursor: lastSeen(state.summary.value),
    }),
  );

async function requestJoin(
  { id: roomId, me, ports, serverNow, noteInBackup }: RoomState,
  channel: Channel,
  { secret, pin, nickname }: Extract<PendingJoin, { by: "invite" }>,
): Promise<void> {
  for (let tries = 1; ; tries++) {
    const invite = { roomId, secret, pin };
    const { epoch, fields } = await openInvite(ports.crypto, channel, invite);
    const arrival = { roomId, epoch, secret, nickname, now: serverNow() };
    const { bytes } = writeJoin(ports.crypto, me, arrival);
    try {
      await channel.ask({ type: "send", record: bytes });
      // From here on the backup guards what the link's pin did.
      const adminLink = fields.succession.at(-1)?.signature;
      if (adminLink) noteInBackup({ anchor: { ...epoch, adminLink } });
      return;
    } catch (error) {
      if (!isRefusal(error, "stale-epoch") || tries === MOST_JOIN_TRIES)
        throw error;
    }
  }
}

/** The server may have lost the room, or this identity's join. */
async function restoreMembership(store: RoomStore, channel: Channel) {
  const state = await store.state();
  const kept = await store.read(keptRecords);
  const control = new ControlReturn(state, channel.ask, kept);
  const isWhole = await control.giveFrom(await control.countShared());
  return subscribe(state, channel).catch((error: unknown) => {
    throw !isWhole && isRefusal(error, "not-member")
      ? new Refusal("behind")
      : error;
  });
}

/** Subscribes to the room, after founding, joining or restoring it if need be. */
export async function enterRoom(
  store: RoomStore,
  channel: Channel,
  join: PendingJoin | null,
) {
  const state = await store.state();
  const { governance, debts } = state.ledger.value;
  if (join?.by === "founding") {
    const token = state.creationToken();
    await channel.ask({ type: "send", record: join.record, token });
  }
  try {
    return await subscribe(state, channel);
  } catch (error) {
    if (join?.by === "invite" && isRefusal(error, "not-member")) {
      await requestJoin(state, channel, join);
      return subscribe(state, channel);
    }
    if (!isRefusal(error, "not-member", "unknown-room")) throw error;
    if (governance?.members[state.me.id])
      return restoreMembership(store, channel);
    throw debts.strays[state.me.id] ? new Refusal("behind") : error;
  }
}

/** Throws if the log leads where the link's pin or the backup says that the room never went. */
export function requireTrueLine(state: RoomState, join: PendingJoin | null) {
  const { governance } = state.ledger.value;
  if (!governance) return;
  if (!holdsPin(governance, join?.by === "invite" ? join.pin : undefined))
    throw new ClientError("false-answer");
  if (!fitsAnchor(state, governance)) throw new Refusal("behind");
}
