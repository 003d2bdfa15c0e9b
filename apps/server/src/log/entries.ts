// Stored rows as readers get them: each epoch with the annex that they need.
import { readRecord, withAnnex } from "@alcove/protocol";
import type { Horizon } from "../db/repositories/horizons";
import type { StoredEntry } from "../db/repositories/records";
import type { Tables } from "../db/tables";
import type { LogEntry } from "@alcove/protocol";

/** Without `memberId`, no wrap comes along. */
export async function forReader(
  { annexes }: Tables,
  roomId: string,
  rows: StoredEntry[],
  { rosterSeq }: Pick<Horizon, "rosterSeq">,
  memberId?: string,
): Promise<LogEntry[]> {
  const epochs = rows.filter(({ kind }) => kind === "epoch");
  const span = [epochs[0]?.seq ?? 0, epochs.at(-1)?.seq ?? 0];
  const [rosters, wraps] =
    epochs.length === 0
      ? []
      : await Promise.all([
          annexes.rosters(roomId, span, rosterSeq),
          memberId ? annexes.wrapsOfMember(roomId, span, memberId) : [],
        ]);
  return rows.map(({ seq, was, kind, record: bytes }) => {
    const entry = { seq, was: was ?? undefined, record: bytes };
    const record = kind === "epoch" && readRecord(bytes);
    if (!record || record.type !== "epoch") return entry;
    const isKeyOnly = seq < rosterSeq || undefined;
    const row = isKeyOnly ? undefined : rosters?.find((it) => it.seq === seq);
    const annex = {
      wrap: wraps?.find((it) => it.seq === seq)?.wrap ?? undefined,
      roster: row?.roster,
      nicknames: row?.nicknames ?? undefined,
    };
    return { ...entry, isKeyOnly, record: withAnnex(record, annex).bytes };
  });
}
