// What the server took, read from its database and from no device.
import { advance, readRecord } from "@alcove/protocol";
import { nodePrimitives } from "../nodePrimitives";
import type { Chronicle } from "./chronicle";
import type { Epoch, Governance } from "@alcove/protocol";

interface Row {
  id: string;
  seq: number;
  kind: string;
  bytes: Uint8Array;
}

/** A control record, and the room around it. */
export interface Turn {
  seq: number;
  epoch: Epoch | null;
  before: Governance | null;
  after: Governance;
}

export type Truth = ReturnType<typeof readTruth>;

export function readTruth({ server }: Chronicle) {
  const rowsOf = (table: string) =>
    server.rows<Row>(`SELECT id, seq, kind, bytes FROM ${table} ORDER BY seq`);
  const archive = rowsOf("archive");
  const turns: Turn[] = [];
  for (const { seq, bytes } of archive) {
    const record = readRecord(bytes);
    if (record.type === "envelope") continue;
    const before = turns.at(-1)?.after ?? null;
    const epoch = record.type === "epoch" ? record.fields : null;
    const after = advance(nodePrimitives, before, record);
    turns.push({ seq, epoch, before, after });
  }
  return {
    /** Since the last wipe. */
    log: rowsOf("records"),
    /** With all that was wiped. */
    archive,
    turns,
    governance: (turns.at(-1) as Turn).after,
    lastEpoch: turns.findLast(({ epoch }) => epoch)?.epoch as Epoch,
  };
}
