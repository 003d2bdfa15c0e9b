import { memberIdOf } from "@alcove/protocol";
import { nodePrimitives } from "../nodePrimitives";
import type { Ending } from "./ending";
import type { Turn } from "./truth";

const leaverOf = ({ record }: Turn) =>
  record.type === "leave" &&
  memberIdOf(nodePrimitives, record.fields.signingKey);

/** Shows that the restores bring about what they are there for. */
export function countRestores(ending: Ending): void {
  const { story, allTurns, taken, opened, log, roster } = ending;
  for (const { kind, was } of taken)
    if (was !== null) story.count(`given back: ${kind}`);
  for (const turn of allTurns) {
    const { kind, was, before, after } = turn;
    if (!before) continue;
    if (after.forks.some((hash) => !before.forks.includes(hash)))
      story.count("fork");
    if (before.forks.length > 0 && after.forks.length === 0)
      story.count("fork merged");
    if (was === null || kind === "join") continue;
    const first = allTurns.find(({ id }) => id === turn.id);
    const isMadeUp =
      kind === "leave" && (first === turn || first?.place !== was);
    for (const [id, { place }] of Object.entries(before.joins))
      if (
        place > was &&
        before.members[id] &&
        !after.members[id] &&
        id !== leaverOf(turn)
      )
        story.count(
          isMadeUp
            ? "joiner put out by a leave that claims a false place"
            : "join by an ended link, put out",
        );
  }
  const epochs = allTurns.filter(({ kind }) => kind === "epoch");
  for (const row of opened) {
    if (row.was !== null || row.body.type !== "text") continue;
    const at = taken.findIndex(({ seq }) => seq === row.seq);
    const isOld = epochs.some(
      ({ record, seq }) =>
        record.type === "epoch" &&
        record.fields.previous === row.epochHash &&
        taken.findIndex((it) => it.seq === seq) < at,
    );
    if (isOld) story.count("message under an old key");
    const isMissed = [...roster.values()].some(
      ({ id, start }) => row.place > start && !ending.canRead(id, row.id),
    );
    if (isMissed && log.some(({ id }) => id === row.id))
      story.count("message under a key that was never for a member");
  }
}
