import { isSetting, sanitizeLine } from "@alcove/protocol";
import { enqueue } from "../store/state";
import type { RoomState } from "../store/state";

/** The room's settings as they are shown: the log's, with my queued changes on top. */
export function shownSettings({ ledger, outbox, me }: RoomState) {
  const { settings, people } = ledger.value;
  const shown = { ...settings, nickname: people[me.id]?.nickname ?? "" };
  for (const { body, failure } of outbox.value)
    if (isSetting(body) && !failure)
      Object.assign(shown, { [body.type]: body.value });
  return shown;
}

/** For a device that has caught up, since an old epoch would bring back an old nickname. */
export function repeatNickname(state: RoomState): void {
  if (!state.ledger.value.isUnnamed) return;
  state.ledger.setUnnamed(false);
  const value = shownSettings(state).nickname;
  if (value) enqueue(state, { type: "nickname", value });
}

/** The other person of a one-to-one, once there has been one. */
export function partnerOf({ ledger, me }: RoomState): string | undefined {
  const { governance, people } = ledger.value;
  if (governance?.kind !== "direct") return;
  const others = Object.keys(people).filter((id) => id !== me.id);
  return others.find((id) => governance.members[id]) ?? others[0];
}

export const titleOf = (state: RoomState) =>
  sanitizeLine(shownSettings(state).name) ||
  (state.ledger.names[partnerOf(state) ?? ""] ?? "");
