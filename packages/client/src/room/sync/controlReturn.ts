import {
  attachedNicknames,
  attachedRoster,
  inRosterOrder,
  isRefusal,
  packRoster,
  placeIn,
  randomKey,
  recordHash,
  replay,
  withAnnex,
  wrapForMembers,
} from "@alcove/protocol";
import type { SocketSession } from "../../net/socketSession";
import type { ControlEntry } from "../ingest/control";
import type { RoomState } from "../store/state";
import type {
  Governance,
  LogRecord,
  RefusalCode,
  RoomKey,
  Signed,
} from "@alcove/protocol";

/** The record no longer has a place. Any other refusal may pass. */
const LASTING: RefusalCode[] = [
  "malformed",
  "too-large",
  "not-member",
  "stale-epoch",
  "unaccounted",
  "invite-ended",
  "room-full",
  "hand-over-first",
  "too-many-settings",
];

/** Gives a server the records that govern a room, which it has lost. */
export class ControlReturn {
  private replayed = { count: 0, governance: null as Governance | null };

  constructor(
    private readonly state: RoomState,
    private readonly ask: SocketSession["ask"],
    private readonly kept: ControlEntry[],
  ) {}

  /** Asks how many of the kept records the log has, as far as it will say. */
  async countShared(): Promise<number> {
    const last = this.kept.findLastIndex((it) => it.record.type !== "envelope");
    for (let index = last; index >= 0; index--) {
      const entry = this.kept[index];
      if (!entry || (index < last && entry.record.type !== "epoch")) continue;
      const { record } = entry;
      const bare = record.type === "epoch" ? withAnnex(record) : record;
      const answer = await this.offer(entry, bare).catch((error: unknown) => {
        if (!isRefusal(error, "behind", ...LASTING)) throw error;
      });
      if (answer?.seq === entry.seq) return index + 1;
      // The room has been wiped since, and this identity is not in it.
      if (answer?.seq === 0 && record.type === "epoch") return this.kept.length;
    }
    return 0;
  }

  /** Offers each record from `first` on. False if the log would not take one. */
  async giveFrom(first: number): Promise<boolean> {
    let isWhole = true;
    for (const [index, entry] of this.kept.entries()) {
      if (index < first || entry.isKeyOnly) continue;
      const { record } = entry;
      await (
        record.type === "epoch"
          ? this.giveEpoch(entry, record, index)
          : this.offer(entry, record)
      ).catch((error: unknown) => {
        if (!isRefusal(error, ...LASTING)) throw error;
        // Settings and leaves wait until this device has subscribed.
        if (record.type === "epoch" || record.type === "join") isWhole = false;
      });
    }
    return isWhole;
  }

  /** Only the first to bring an epoch, and the admin, wrap its key for everyone. */
  private async giveEpoch(
    entry: ControlEntry,
    record: Signed<"epoch">,
    index: number,
  ) {
    const { ledger, me, ports } = this.state;
    if (record.version === 1) return this.offer(entry, record);
    const { crypto } = ports;
    const hash = recordHash(crypto, record);
    const key = ledger.keyOf(hash)?.key;
    // Without its key nobody could read under it. One that was spoiled already
    // goes back as it was, if later epochs rest on it.
    const { hasFalseWrap, until = null } = ledger.epoch(hash) ?? {};
    if (!key && (!hasFalseWrap || until === null)) return;
    if (!key || ledger.value.governance?.adminId !== me.id)
      try {
        const annex = key && {
          wrap: await wrapForMembers(crypto, record.fields, key, [me]),
        };
        return await this.offer(entry, withAnnex(record, annex));
      } catch (error) {
        if (!isRefusal(error, "unaccounted")) throw error;
      }
    const full = await this.inFull(record, index, key ?? randomKey(crypto));
    return this.offer(entry, full);
  }

  private async inFull(record: Signed<"epoch">, index: number, key: RoomKey) {
    const { crypto } = this.state.ports;
    const { replayed } = this;
    for (const entry of this.kept.slice(replayed.count, index + 1))
      if (!entry.isKeyOnly)
        replayed.governance = replay(
          crypto,
          replayed.governance,
          entry.record,
          entry,
        );
    replayed.count = index + 1;
    const roster =
      attachedRoster(crypto, record) ??
      inRosterOrder(Object.values(replayed.governance?.members ?? {}));
    return withAnnex(record, {
      roster: packRoster(roster),
      wraps: await wrapForMembers(crypto, record.fields, key, roster),
      nicknames: attachedNicknames(crypto, record) ?? undefined,
    });
  }

  private offer(entry: ControlEntry, record: LogRecord) {
    const { id: roomId, ledger, creationToken } = this.state;
    const sender =
      record.type === "envelope"
        ? ledger.value.people[record.fields.senderMemberId]
        : undefined;
    return this.ask({
      type: "restore",
      roomId,
      was: placeIn(entry),
      record: record.bytes,
      senderKey: sender?.signingKey,
      token: creationToken(),
    });
  }
}
