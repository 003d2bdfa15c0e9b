// Gives a restored server what it lost and this device may give: anyone's
// deletes, and my own messages, reactions and files. Each goes back to its place,
// under the key that it had, so that nobody new can read it.
import { isRefusal, readRecord, sealEnvelope, unpack } from "@alcove/protocol";
import { isWorthReporting } from "../../errors";
import { Alarm } from "../../scheduling";
import { loggedAt, markFound } from "../ingest/lost";
import { attachmentIn } from "../store/fileNames";
import type { SocketSession } from "../../net/socketSession";
import type { KeptEnvelope, StoredMessage } from "../store/model";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { Uploads } from "./uploads";
import type { Body, Bytes, Previous, RefusalCode } from "@alcove/protocol";

const AT_ONCE = 50;
const LASTING: RefusalCode[] = ["malformed", "too-large", "not-yours"];

type Item = KeptEnvelope | StoredMessage;

interface Session {
  readonly socket: SocketSession;
  readonly isLive: boolean;
  ask: SocketSession["ask"];
  drain(then: (state: RoomState) => Promise<void>): Promise<void>;
}

const envelopeIn = (bytes: Bytes) => {
  const record = readRecord(bytes);
  return record.type === "envelope" ? record.fields : null;
};

/** Deletes first, since the server is showing what they erased. */
async function findOwed({ history, summary, me }: RoomState): Promise<Item[]> {
  const [deletes, others]: [Item[], Item[]] = [[], []];
  let previous: Previous | undefined;
  for (const [low, high] of summary.value.lost)
    await history.revise(low, high, {
      envelope(kept) {
        const fields = kept.loggedAt === null && envelopeIn(kept.bytes);
        if (fields && fields.replaces) deletes.push(kept);
        else if (fields && fields.senderMemberId === me.id) others.push(kept);
        return undefined;
      },
      message(message) {
        const { id, seq, senderId, body, expiresAt } = message;
        if (senderId !== me.id || message.loggedAt === undefined)
          return undefined;
        // My other device may have given it back without its file.
        if (loggedAt(message) === null || attachmentIn(body))
          others.push({ ...message, previous });
        previous = [id, seq, expiresAt];
        return undefined;
      },
    });
  return [...deletes, ...others];
}

/** With the same salt, a message has the same id. */
function sealAgain(state: RoomState, message: StoredMessage): Bytes | null {
  const { id: roomId, me, ledger, ports } = state;
  const { seq, salt, sentAt, expiresAt, body, previous } = message;
  const epoch = ledger.keyThatSealed(message);
  const written =
    body.type === "unreadable"
      ? body.bytes && unpack<Body>(body.bytes)
      : ({ ...body, previous } as Body);
  if (!epoch || !written) return null;
  const input = { roomId, sender: me, epoch, salt, sentAt, expiresAt };
  return sealEnvelope(ports.crypto, { ...input, after: seq - 1, body: written })
    .bytes;
}

export class ContentReturn {
  private readonly retry: Alarm;

  constructor(
    private readonly store: RoomStore,
    private readonly session: Session,
    private readonly uploads: Uploads,
  ) {
    this.retry = new Alarm(store.context.ports, () => this.start());
  }

  start(): void {
    const { summary, context } = this.store;
    if (!summary.saved.owesLost || !this.session.isLive) return;
    this.giveAll().catch((error: unknown) => {
      if (isWorthReporting(error)) context.ports.report(error);
      this.retry.within(context.ports.pace.longestRetryMs);
    });
  }

  stop(): void {
    this.retry.stop();
  }

  private async giveAll(): Promise<void> {
    const { store, session, uploads } = this;
    const state = await store.state();
    const owed = await store.read(findOwed);
    const files: StoredMessage[] = [];
    while (owed.length > 0) {
      const items = owed.splice(0, AT_ONCE);
      const answers = await Promise.all(
        items.map((it) => this.give(state, it)),
      );
      await session.drain(async () => {
        for (const [index, item] of items.entries()) {
          const answer = answers[index];
          if (answer) await markFound(state, item, answer.seq);
          if (answer?.lostBlobs.length && "kind" in item) files.push(item);
        }
      });
    }
    for (const message of files) await uploads.restore(message, session.socket);
    await session.drain(async () => state.summary.markLostOffered());
  }

  /** Null for what no server would take. */
  private async give(state: RoomState, item: Item) {
    const { id: roomId, ledger, slices } = state;
    const record = await slices.run(() =>
      "kind" in item ? sealAgain(state, item) : item.bytes,
    );
    const senderId = record && envelopeIn(record)?.senderMemberId;
    if (!record || !senderId) return null;
    const senderKey = ledger.value.people[senderId]?.signingKey;
    return this.session
      .ask({ type: "restore", roomId, was: item.seq, record, senderKey })
      .catch((error: unknown) => {
        if (isRefusal(error, ...LASTING) || (!senderKey && isRefusal(error)))
          return null;
        throw error;
      });
  }
}
