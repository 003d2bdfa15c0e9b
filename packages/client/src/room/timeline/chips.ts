import { nameOf } from "../ingest/preview";
import { isQueuedReaction, standingReactions } from "../ingest/relations";
import type { LocalMessage } from "../ingest/relations";
import type { RoomState } from "../store/state";

export interface Chip {
  emoji: string;
  isMine: boolean;
  /** Set while the server has yet to get mine. */
  isPending?: true;
  /** In the order they reacted; null stands for this identity. */
  names: (string | null)[];
}

export function chipsFor(state: RoomState, message: LocalMessage): Chip[] {
  if (message.reactions.length === 0) return [];
  const chips = new Map<string, Chip>();
  for (const reaction of standingReactions(message)) {
    const { memberId, emoji } = reaction;
    const chip = chips.get(emoji) ?? { emoji, isMine: false, names: [] };
    chip.isMine ||= memberId === state.me.id;
    if (isQueuedReaction(reaction)) chip.isPending = true;
    chip.names.push(nameOf(state, memberId));
    chips.set(emoji, chip);
  }
  return [...chips.values()];
}
