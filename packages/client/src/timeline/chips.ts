import { LIMITS, outranks } from "@alcove/protocol";
import type { Vote } from "../room/model";
import type { Names } from "../room/names";
import type { RoomState } from "../room/state";

export interface Chip {
  emoji: string;
  isMine: boolean;
  /** In the order they reacted; null stands for this identity. */
  names: (string | null)[];
}

/** The reactions that count, oldest first, with my queued ones on top. */
export function effectiveVotes(
  { outbox, me }: RoomState,
  targetId: string,
  stored: Vote[],
): Pick<Vote, "memberId" | "emoji">[] {
  let votes: Omit<Vote, "rank">[] = [...stored].sort((a, b) =>
    outranks(a.rank, b.rank) ? 1 : -1,
  );
  for (const { body, failure } of outbox.value) {
    if (body.type !== "reaction" || body.target.id !== targetId || failure)
      continue;
    const { emoji, on } = body;
    votes = votes.filter((it) => it.memberId !== me.id || it.emoji !== emoji);
    votes.push({ memberId: me.id, emoji, on });
  }
  const counts = new Map<string, number>();
  return votes.filter(({ memberId, on }) => {
    const count = counts.get(memberId) ?? 0;
    if (!on || count >= LIMITS.reactionsPerPerson) return false;
    counts.set(memberId, count + 1);
    return true;
  });
}

export function chipsFor(
  state: RoomState,
  names: Names,
  targetId: string,
  stored: Vote[],
): Chip[] {
  const chips = new Map<string, Chip>();
  for (const { memberId, emoji } of effectiveVotes(state, targetId, stored)) {
    const chip = chips.get(emoji) ?? { emoji, isMine: false, names: [] };
    const isMine = memberId === state.me.id;
    chip.isMine ||= isMine;
    chip.names.push(isMine ? null : (names[memberId] ?? ""));
    chips.set(emoji, chip);
  }
  return [...chips.values()];
}
