// What the server took, read from its database and from no device.
import {
  adminKeyOf,
  advance,
  afterSetting,
  memberIdOf,
  readRecord,
  withAnnex,
} from "@alcove/protocol";
import { nodePrimitives } from "../nodePrimitives";
import type { ExposedServer, Row } from "./exposedServer";
import type { Governance, LogRecord, Signed } from "@alcove/protocol";

/** A record that governs the room, and the room around it. */
export interface Turn extends Row {
  record: LogRecord;
  before: Governance | null;
  after: Governance;
}

interface Source {
  server: ExposedServer;
  turns: Map<number, Turn>;
}

export type Truth = ReturnType<typeof readTruth>;

/** An epoch comes with its roster. */
export function recordIn({ bytes, roster }: Row): LogRecord | null {
  const record = bytes && readRecord(bytes);
  return record?.type === "epoch" && roster
    ? withAnnex(record, { roster })
    : record;
}

function turnOf(row: Row, before: Governance | null): Turn {
  const record = recordIn(row) as LogRecord;
  const at = { seq: row.seq, was: row.was ?? undefined };
  const after =
    record.type === "envelope"
      ? afterSetting(nodePrimitives, before as Governance, record)
      : advance(nodePrimitives, before, record, at);
  return { ...row, record, before, after };
}

function fold({ turns: known }: Source, archive: Row[]): Turn[] {
  const turns: Turn[] = [];
  for (const row of archive) {
    if (row.kind === "content") continue;
    const turn = known.get(row.seq) ?? turnOf(row, turns.at(-1)?.after ?? null);
    known.set(row.seq, turn);
    turns.push(turn);
  }
  return turns;
}

/** A copy shares its rows with the line that it was taken from. */
const onceEach = <T extends Row>(lines: T[][]) => [
  ...new Map(lines.flat().map((row) => [row.seq, row])).values(),
];

export function readTruth(story: Source) {
  const { server } = story;
  const archive = server.read("archive");
  const archives = [...server.abandoned, archive];
  const lines = archives.map((rows) => fold(story, rows));
  const turns = lines.at(-1) as Turn[];
  return {
    /** What it holds now. */
    log: server.read("records"),
    /** With all that was wiped. */
    archive,
    /** With all that restores undid, in the order in which it came. */
    taken: onceEach(archives),
    turns,
    /** The turns up to each restore, and then the present ones. */
    lines,
    allTurns: onceEach(lines),
    governance: (turns.at(-1) as Turn).after,
  };
}

/** The epochs that a restore took, and that are not back. */
export function lostEpochs({ server }: Source) {
  const held = new Set(server.read("archive").map(({ id }) => id));
  return server.abandoned
    .flat()
    .filter(({ kind, id }) => kind === "epoch" && !held.has(id))
    .map((row) => (recordIn(row) as Signed<"epoch">).fields)
    .map((epoch) => ({
      ...epoch,
      adminId: memberIdOf(nodePrimitives, adminKeyOf(epoch)),
    }));
}

/** Whether the turn ended this stay. */
export const ends = ({ before, after }: Turn, memberId: string, stay: string) =>
  before?.members[memberId]?.stay === stay &&
  after.members[memberId]?.stay !== stay;
