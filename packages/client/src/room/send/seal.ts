import {
  isMessage,
  isRelation,
  RETENTION_MS,
  sealEnvelope,
} from "@alcove/protocol";
import { isUpToDate } from "../store/anchor";
import { isInLog } from "../store/model";
import type { RoomState } from "../store/state";
import type { Body, Bytes, Signed } from "@alcove/protocol";

/** Null while the room's key is missing, outdated, or known to someone who was put out. */
export function sealingKey(state: RoomState) {
  const { ledger } = state;
  return isUpToDate(state) && !ledger.isBarred ? ledger.currentKey : null;
}

export function sealNow(
  state: RoomState,
  body: Body,
  salt: Bytes,
  expiresAt?: number | null,
): Signed<"envelope"> | null {
  const epoch = sealingKey(state);
  const sentAt = state.serverNow();
  const retention = RETENTION_MS[state.ledger.value.settings.retention];
  return (
    epoch &&
    sealEnvelope(state.ports.crypto, {
      roomId: state.id,
      sender: state.me,
      epoch,
      salt,
      after: state.summary.value.cursor,
      sentAt,
      expiresAt:
        expiresAt === undefined ? retention && sentAt + retention : expiresAt,
      body,
    })
  );
}

/** Seals the first entry that can go, under the key of this moment. `isRepeat` if it has gone before. */
export async function sealNext(
  state: RoomState,
): Promise<{ record: Signed<"envelope">; isRepeat: boolean } | null> {
  const { outbox, history } = state;
  outbox.settleUnanswered();
  const entry = outbox.next;
  if (!entry || entry.stage === "uploading") return null;
  const { id, body, salt } = entry;
  let expiresAt: number | null | undefined;
  if (isRelation(body) && isInLog(body.target)) {
    const target = (await history.find(body.target)).entry;
    if (!target || target.body.type === "deleted") {
      outbox.drop((queued) => queued.id === id);
      return sealNext(state);
    }
    expiresAt = target.expiresAt;
  }
  const previous = state.summary.value.lastSent ?? undefined;
  // By now its blob is uploaded, and what it refers to is in the log.
  const written = (isMessage(body) ? { ...body, previous } : body) as Body;
  const record = sealNow(state, written, salt, expiresAt);
  const isRepeat = entry.stage === "transmitted";
  if (record) outbox.markTransmitted(id);
  return record && { record, isRepeat };
}
