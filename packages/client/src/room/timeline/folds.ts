import type { StoredEntry } from "../store/model";
import type { FoldRow, LineRow, Row } from "./rows";

const FEWEST_FOLDED = 3;
// The end of a link comes with a leave, and would cut the run in two.
const FOLDED_EVENTS = ["joined", "left", "invites-ended"];

export const isFoldable = (item: Row | StoredEntry) =>
  item.kind === "line" && FOLDED_EVENTS.includes(item.event.type);

function fold(lines: LineRow[]): (LineRow | FoldRow)[] {
  const [joins, leaves] = ["joined", "left"].map((type) =>
    lines.filter((line) => line.event.type === type),
  ) as [LineRow[], LineRow[]];
  const [first] = lines;
  if (!first || joins.length + leaves.length < FEWEST_FOLDED) return lines;
  const people = (some: LineRow[]) =>
    new Set(some.map((line) => line.actorId)).size;
  const { key, seq } = first;
  return [
    {
      kind: "fold",
      key,
      seq,
      lines,
      joined: people(joins),
      left: people(leaves),
    },
  ];
}

/** Makes one row of each run of joins and leaves. */
export function foldRuns(rows: Row[]): Row[] {
  const folded: Row[] = [];
  const run: LineRow[] = [];
  for (const row of rows)
    if (row.kind === "line" && isFoldable(row)) run.push(row);
    else folded.push(...fold(run.splice(0)), row);
  return [...folded, ...fold(run)];
}
