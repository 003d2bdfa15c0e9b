import { isRelation } from "@alcove/protocol";
import type { LocalMessage } from "../ingest/relations";
import type { RoomState } from "../store/state";
import type { MessageRow } from "./rows";

type Unsent = Pick<
  MessageRow,
  "tick" | "failure" | "unsentPart" | "unsentNote"
>;

/** What a row says of my message, or my changes to it, that the log lacks. */
export function describeUnsent(
  { outbox }: RoomState,
  { unsent }: LocalMessage,
): Unsent | null {
  if (unsent.length === 0) return null;
  // A reaction that is only queued shows on its chip.
  const awaited = unsent.find(({ body }) => body.type !== "reaction");
  const entry = unsent.find(({ failure }) => failure) ?? awaited;
  if (!entry) return null;
  const { body, failure, stage } = entry;
  let unsentNote: Unsent["unsentNote"] = null;
  if (stage === "transmitted") unsentNote = "may-have-landed";
  else if (outbox.isBehindFailure(entry)) unsentNote = "behind-failure";
  return {
    tick: awaited ? (awaited.failure ? "failed" : "queued") : null,
    failure,
    unsentPart: isRelation(body) ? body.type : "message",
    unsentNote,
  };
}
