import { isRelation, RETENTION_MS, sealEnvelope } from "@alcove/protocol";
import { isInLog } from "../store/model";
import type { RoomState } from "../store/state";
import type { Body, Bytes, Signed } from "@alcove/protocol";

/** Null while this device lacks the newest epoch that it knows of, or its key. */
export function sealingKey({ ledger, backupEntry }: RoomState) {
  const key = ledger.currentKey;
  const anchor = backupEntry()?.anchor?.number ?? 0;
  return key && key.number >= anchor ? key : null;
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
  // By now its blob is uploaded, and what it refers to is in the log.
  const record = sealNow(state, body as Body, salt, expiresAt);
  const isRepeat = entry.stage === "transmitted";
  if (record) outbox.markTransmitted(id);
  return record && { record, isRepeat };
}
