import { hasFile, isMessage, isRelation, isSetting } from "@alcove/protocol";
import { z } from "zod";
import { attachmentIn } from "./fileNames";
import { isInLog } from "./model";
import type { ErrorCode } from "../../errors";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type { LocalBody, LocalRef } from "./model";
import type { Bytes, MessageRef } from "@alcove/protocol";

const entrySchema = z.object({
  id: z.string(),
  salt: z.custom<Bytes>(),
  body: z.custom<LocalBody>(),
  queuedAt: z.number(),
  /**
   * `transmitted`: the server may have it. `withdrawn`: deleted after that, so
   * if it did land, a delete must follow. `overtaken`: a wipe came after that,
   * and may have erased it.
   */
  stage: z.enum([
    "uploading",
    "ready",
    "transmitted",
    "withdrawn",
    "overtaken",
  ]),
  /** An entry that has failed waits for its user. */
  failure: z.custom<ErrorCode>().nullable().default(null),
});

type Entry = z.infer<typeof entrySchema>;
export type OutboxEntry = Readonly<Entry>;

function referenceIn(body: LocalBody): LocalRef | undefined {
  if (isRelation(body)) return body.target;
  return isMessage(body) ? body.replyTo : undefined;
}

/** Version 1 had two flags, a `seq` of 0 for "queued" and an empty `blobId`. */
function nameStages(
  entries: (Entry & { wasTransmitted: boolean; isCancelled: boolean })[],
): Entry[] {
  return entries.map(({ wasTransmitted, isCancelled, ...entry }) => {
    const reference = referenceIn(entry.body);
    const attachment = attachmentIn(entry.body);
    if (reference?.seq === 0) reference.seq = "queued";
    if (isCancelled) return { ...entry, stage: "withdrawn" };
    if (attachment?.blobId !== "")
      return { ...entry, stage: wasTransmitted ? "transmitted" : "ready" };
    delete attachment.blobId;
    return { ...entry, stage: "uploading" };
  });
}

const format = {
  schema: z.array(entrySchema).default([]),
  migrations: [nameStages],
};

const mayLand = ({ stage }: OutboxEntry) =>
  stage === "transmitted" || stage === "withdrawn";

export const isRelatedTo = (id: string, { body }: OutboxEntry) =>
  isRelation(body) && body.target.id === id;

/** What this device has yet to get into the room's log, in order. */
export class Outbox {
  static async open(roomId: string, store: SealedStore) {
    return new Outbox(await store.load(`${roomId}/outbox`, format));
  }

  private constructor(private readonly stored: StoredValue<Entry[]>) {}

  get value(): readonly OutboxEntry[] {
    return this.stored.value;
  }

  /** What is to go next. A failed entry, and whatever refers to it, holds nothing up. */
  get next(): OutboxEntry | undefined {
    return this.value.find(
      ({ failure, stage, body }) =>
        !failure &&
        stage !== "withdrawn" &&
        referenceIn(body)?.seq !== "queued",
    );
  }

  /** Whether anything waits for the send queue, rather than for the user. */
  get hasWork(): boolean {
    return this.value.some(
      ({ failure, stage }) =>
        !failure || stage === "withdrawn" || stage === "overtaken",
    );
  }

  /** Whether the entry refers, perhaps by way of others, to one that has failed. */
  isBehindFailure({ body }: OutboxEntry): boolean {
    const reference = referenceIn(body);
    const earlier = reference?.seq === "queued" && this.find(reference.id);
    return !!earlier && (!!earlier.failure || this.isBehindFailure(earlier));
  }

  find(id: string): OutboxEntry | undefined {
    return this.value.find((entry) => entry.id === id);
  }

  add(entry: Omit<Entry, "stage" | "failure">): void {
    const stage = hasFile(entry.body) ? "uploading" : "ready";
    this.stored.edit().push({ ...entry, stage, failure: null });
  }

  markUploaded(id: string, blobId: string): void {
    this.change(id, (entry) => {
      if (!hasFile(entry.body)) return;
      entry.body.attachment.blobId = blobId;
      entry.stage = "ready";
    });
  }

  /** The server has dropped the blob, which waited too long to be claimed. */
  markBlobLost(id: string): void {
    this.change(id, (entry) => {
      if (!hasFile(entry.body)) return;
      delete entry.body.attachment.blobId;
      entry.stage = "uploading";
    });
  }

  markTransmitted(id: string): void {
    if (this.find(id)?.stage === "ready")
      this.change(id, (entry) => (entry.stage = "transmitted"));
  }

  /** The server has refused the only copy that it was given. */
  markReturned(id: string): void {
    const stage = this.find(id)?.stage;
    if (stage === "transmitted" || stage === "overtaken")
      this.change(id, (entry) => (entry.stage = "ready"));
  }

  /**
   * For a caught-up device with nothing on its way. What was withdrawn never
   * landed. What a wipe overtook may have, so only its sender can send it again.
   */
  settleUnanswered(): void {
    this.drop(({ stage }) => stage === "withdrawn");
    for (const { id, stage } of this.value)
      if (stage === "overtaken")
        this.change(id, (entry) => {
          entry.stage = "ready";
          if (!isSetting(entry.body)) entry.failure ??= "wiped";
        });
  }

  /** Whatever refers to it learns its place. Returns the entry, if it was here. */
  markLogged({ id, seq }: MessageRef): OutboxEntry | undefined {
    const logged = this.find(id);
    if (!logged) return;
    this.drop((entry) => entry === logged);
    this.follow({ id, seq });
    return logged;
  }

  follow({ id, seq }: MessageRef): void {
    for (const { body } of this.stored.edit()) {
      const reference = referenceIn(body);
      if (reference?.id === id) reference.seq = seq;
    }
  }

  fail(failure: ErrorCode, isFailed: (entry: OutboxEntry) => boolean): void {
    this.setFailure(failure, (entry) => !entry.failure && isFailed(entry));
  }

  retry(isRetried: (entry: OutboxEntry) => boolean): void {
    this.setFailure(null, isRetried);
  }

  drop(isDropped: (entry: OutboxEntry) => boolean): void {
    const kept = this.stored.value.filter((entry) => !isDropped(entry));
    if (kept.length < this.value.length) this.stored.set(kept);
  }

  /** Takes back a queued message, with what relates to it and the quotes of it. */
  withdraw(id: string): void {
    this.drop(
      (entry) => isRelatedTo(id, entry) || (entry.id === id && !mayLand(entry)),
    );
    this.change(id, (entry) => {
      entry.body = { type: "text", text: "" };
      entry.stage = "withdrawn";
    });
    this.unquote((quoted) => quoted.id === id);
  }

  /** Relations and quotes go with what they spoke of. */
  adjustToWipe(through: number): void {
    const isWiped = (ref: LocalRef) => isInLog(ref) && ref.seq <= through;
    this.drop(
      ({ body, stage }) =>
        stage === "withdrawn" || (isRelation(body) && isWiped(body.target)),
    );
    this.unquote(isWiped);
    for (const entry of this.stored.edit())
      if (entry.stage === "transmitted") entry.stage = "overtaken";
  }

  remove(): void {
    this.stored.remove();
  }

  private unquote(isGone: (quoted: LocalRef) => boolean): void {
    for (const { body } of this.stored.edit())
      if (isMessage(body) && body.replyTo && isGone(body.replyTo))
        delete body.replyTo;
  }

  private setFailure(
    failure: ErrorCode | null,
    applies: (entry: OutboxEntry) => boolean,
  ): void {
    if (!this.value.some(applies)) return;
    for (const entry of this.stored.edit())
      if (applies(entry)) entry.failure = failure;
  }

  private change(id: string, change: (entry: Entry) => unknown): void {
    const entry = this.stored.edit().find((it) => it.id === id);
    if (entry) change(entry);
  }
}
