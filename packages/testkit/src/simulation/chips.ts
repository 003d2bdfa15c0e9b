// The chips that a message must have, worked out from the log and from no device.
import { outranks, reactionKey } from "@alcove/protocol";
import { isForAll } from "./ending";
import type { Ending } from "./ending";
import type { MessageRow } from "@alcove/client";

/** Once its envelope is lost, a sender can use the id again. Each device keeps the first that it had. */
const isTwoFaced = ({ opened }: Ending, id: string) =>
  new Set(
    opened.flatMap((row) => (row.id === id ? JSON.stringify(row.body) : [])),
  ).size > 1;

/** Each member's last word on each emoji, of all that the server ever took. */
function lastWords(ending: Ending, { ref }: MessageRow) {
  const words = ending.opened.flatMap(({ body, ...row }) =>
    body.type === "reaction" && body.target.id === ref.id
      ? { ...row, ...body, emoji: reactionKey(body.emoji) }
      : [],
  );
  const rankOf = ({ rank, on }: (typeof words)[0]) => [...rank, Number(!on)];
  return words.filter((word, index) =>
    words.every(
      (other, otherIndex) =>
        other.senderId !== word.senderId ||
        other.emoji !== word.emoji ||
        !outranks([...rankOf(other), otherIndex], [...rankOf(word), index]),
    ),
  );
}

/** The emoji whose chip counts another number of people than it should. */
export function wrongChips(ending: Ending, row: MessageRow): string[] {
  const words = row.type === "deleted" ? [] : lastWords(ending, row);
  const isSettled = ({ id, seq, target, isFleeting }: (typeof words)[0]) =>
    target.seq === row.ref.seq &&
    !isFleeting &&
    isForAll(ending, id) &&
    !isTwoFaced(ending, id) &&
    ending.log.some((it) => it.seq === seq && it.bytes);
  const all = [...words, ...row.chips].flatMap(({ emoji }) => emoji ?? []);
  return [...new Set(all)].filter((emoji) => {
    const votes = words.filter((word) => word.emoji === emoji);
    const open = votes.filter((vote) => !isSettled(vote)).length;
    const sure = votes.filter((vote) => vote.on && isSettled(vote)).length;
    const shown = row.chips.find((it) => it.emoji === emoji)?.names.length ?? 0;
    ending.story.count(open > 0 ? "chip in doubt" : "chip checked");
    return shown < sure || shown > sure + open;
  });
}
