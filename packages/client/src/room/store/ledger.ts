import { outranks, withUnsettled } from "@alcove/protocol";
import { z } from "zod";
import { displayNames } from "./names";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type { Rank } from "./model";
import type { Names } from "./names";
import type {
  Details,
  Envelope,
  EpochKey,
  Governance,
  InviteSecret,
  Member,
  RoomKey,
  SettingBody,
  SigningKey,
} from "@alcove/protocol";

interface Stay {
  id: string;
  from: number;
  /** Null while it lasts. */
  until: number | null;
  /** Where the history that this member can read begins. */
  readsFrom: number;
}

interface Person {
  signingKey: SigningKey;
  nickname: string;
  stays: Stay[];
}

interface KnownEpoch extends Omit<EpochKey, "key"> {
  key: RoomKey | null;
  seq: number;
  madeAt: number;
  isWipe: boolean;
  /** Where a server that had lost this epoch logged it again. */
  reloggedAt: number;
}

const byId = <T>() => z.custom<Record<string, T>>().default(() => ({}));

// What grows with the roster is not checked member by member: it was verified, then sealed.
const schema = z
  .object({
    governance: z.custom<Governance>().nullable().default(null),
    /** Consecutive, from the founding or the last wipe. */
    epochs: z.array(z.custom<KnownEpoch>()).default([]),
    people: byId<Person>(),
    settings: z
      .custom<Omit<Details, "nicknames">>()
      .default(() => ({ name: "", retention: "off" as const, ice: [] })),
    /** Of the settings changed in this epoch. */
    ranks: byId<Rank>(),
    /** The `seq` at which each live invite was made. */
    inviteBirths: byId<number>(),
    /** Of the invites that this identity came in by. */
    secrets: z.array(z.custom<InviteSecret>()).default([]),
    controlCount: z.number().default(0),
  })
  .prefault({});

type Fields = z.infer<typeof schema>;

/** What the room's signed records add up to, as this device has verified them. */
export class Ledger {
  private named: { revision: number; names: Names } | undefined;

  static async open(roomId: string, store: SealedStore) {
    return new Ledger(await store.load(`${roomId}/ledger`, { schema }));
  }

  private constructor(private readonly stored: StoredValue<Fields>) {}

  get value() {
    return this.stored.value;
  }

  get revision(): number {
    return this.stored.revision;
  }

  get names(): Names {
    const { revision } = this;
    if (this.named?.revision !== revision)
      this.named = { revision, names: displayNames(this.value.people) };
    return this.named.names;
  }

  /** Where this identity's history begins. */
  get firstReadableEpoch(): Readonly<KnownEpoch> | undefined {
    return this.value.epochs.find((epoch) => epoch.key);
  }

  get currentKey(): EpochKey | null {
    return this.keyOf(this.value.epochs.at(-1)?.number ?? 0);
  }

  epoch(number: number): Readonly<KnownEpoch> | undefined {
    const { epochs } = this.value;
    return epochs[number - (epochs[0]?.number ?? 0)];
  }

  keyOf(number: number): EpochKey | null {
    const epoch = this.epoch(number);
    return epoch?.key ? { number, hash: epoch.hash, key: epoch.key } : null;
  }

  /** The sender's key, if both sender and epoch were in force at `seq`. */
  senderInForce(envelope: Envelope, seq: number): SigningKey | null {
    const epoch = this.epoch(envelope.epoch);
    const next = this.epoch(envelope.epoch + 1);
    const sender = this.value.people[envelope.senderMemberId];
    if (!epoch || !sender || seq < epoch.seq || (envelope.after ?? 0) >= seq)
      return null;
    const stay = sender.stays.find(
      ({ from, until }) => from <= seq && seq < (until ?? Infinity),
    );
    // A restored server ran on an old epoch until a member repaired it. That
    // grace is for present members only, so nobody who is out can use it.
    const ends = !next
      ? Infinity
      : Math.max(next.seq, stay?.until === null ? next.reloggedAt : 0);
    return stay && seq < ends ? sender.signingKey : null;
  }

  /** Forgets all but `kept`, to fold the records again or after a wipe. */
  reset(kept: Partial<Pick<Fields, "secrets" | "controlCount">>): void {
    this.stored.set(schema.parse(kept));
  }

  remove(): void {
    this.stored.remove();
  }

  /** Returns the index under which the next control record is kept. */
  countControl(): number {
    return this.stored.edit().controlCount++;
  }

  setGovernance(governance: Governance): void {
    this.stored.edit().governance = governance;
  }

  /** `details` is null for an epoch that this identity cannot open. */
  beginEpoch(
    governance: Governance,
    epoch: Pick<KnownEpoch, "key" | "seq" | "madeAt" | "isWipe">,
    details: Details | null,
  ): void {
    const fields = this.stored.edit();
    const { number, hash, invites, members } = governance;
    const { nicknames = {}, ...settings } = details ?? {};
    fields.governance = governance;
    fields.epochs.push({ number, hash, ...epoch, reloggedAt: 0 });
    fields.ranks = {};
    fields.inviteBirths = Object.fromEntries(
      invites.map(({ id }) => [id, fields.inviteBirths[id] ?? epoch.seq]),
    );
    Object.assign(fields.settings, settings);
    for (const member of Object.values(members))
      this.beginStay(member, epoch.seq, nicknames[member.id]);
  }

  markRelogged(number: number, seq: number): void {
    const epoch = this.stored.edit().epochs.find((it) => it.number === number);
    if (epoch) epoch.reloggedAt = seq;
  }

  beginStay(
    { id, signingKey, stay }: Member,
    seq: number,
    nickname: string | undefined,
    readsFrom = seq,
  ): void {
    const { people } = this.stored.edit();
    const person = (people[id] ??= { signingKey, nickname: "", stays: [] });
    person.nickname = nickname ?? person.nickname;
    const last = person.stays.at(-1);
    if (last?.id === stay && last.until === null) return;
    this.endStay(id, seq);
    person.stays.push({ id: stay, from: seq, until: null, readsFrom });
  }

  endStay(memberId: string, seq: number): void {
    const stay = this.stored.edit().people[memberId]?.stays.at(-1);
    if (stay) stay.until ??= seq;
  }

  /** The admin's next epoch must account for the record with this hash. */
  addUnsettled(hash: string): void {
    const { governance } = this.value;
    if (governance) this.setGovernance(withUnsettled(governance, hash));
  }

  /** False if a later word on the same subject holds. */
  applySetting(memberId: string, body: SettingBody, rank: Rank): boolean {
    const { ranks, people, settings } = this.stored.edit();
    const topic = body.type === "nickname" ? memberId : body.type;
    if (!outranks(rank, ranks[topic] ?? [0, 0, 0])) return false;
    ranks[topic] = rank;
    const subject = body.type === "nickname" ? people[memberId] : settings;
    Object.assign(subject ?? {}, { [body.type]: body.value });
    return true;
  }
}
