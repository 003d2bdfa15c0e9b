import { SETTLED } from "@alcove/protocol";
import { z } from "zod";
import type { Rank } from "./model";
import type {
  Details,
  EpochKey,
  Governance,
  InviteSecret,
  Member,
  RoomKey,
  SigningKey,
  Wipe,
} from "@alcove/protocol";

export interface Stay {
  id: string;
  from: number;
  /** Null while it lasts. */
  until: number | null;
  /** Where the history that this member can read begins. */
  readsFrom: number;
  /** The invite that they came by, if this device saw them join. */
  inviteId?: string;
  /** It ended only because the room moved to another line of epochs. */
  isSuspended?: boolean;
}

interface Person {
  signingKey: SigningKey;
  nickname: string;
  stays: Stay[];
}

export interface KnownEpoch extends Omit<EpochKey, "key"> {
  key: RoomKey | null;
  place: number;
  /** The span of the log in which it was in force. Null if the log has lost it. */
  seq: number | null;
  until: number | null;
  madeAt: number;
  /** What its author had seen, which version 1 did not sign. */
  after?: number | null;
  isWipe: boolean;
  merges: string[];
  /** It came only for its key, and was never folded. */
  isKeyOnly?: boolean;
  /** The server had a wrap for me, which did not open. */
  hasFalseWrap?: boolean;
}

/** A member whom only a lost record, or another line of epochs, has in the room. */
export interface Stray extends Member {
  /** The epoch that lists them, if any. */
  listedBy?: string;
  /** The log has no word of them, so my other devices may know nothing. */
  isUnlogged?: boolean;
}

/** Something that one line of epochs decided, and that the line in force has yet to hear of. */
export interface Bar {
  /** A stay that has ended there. Null if this device followed that line, and so keeps all of it. */
  stay: string | null;
  /** That line's last epoch. */
  by: string;
}

const byId = <T>() => z.custom<Record<string, T>>().default(() => ({}));

// What grows with the roster is not checked member by member: it was verified, then sealed.
const schema = z
  .object({
    governance: z.custom<Governance>().nullable().default(null),
    /** From this identity's invite, or the last wipe. */
    epochs: z.array(z.custom<KnownEpoch>()).default([]),
    people: byId<Person>(),
    settings: z
      .custom<Omit<Details, "nicknames">>()
      .default(() => ({ name: "", retention: "off" as const, ice: [] })),
    /** Of the last word on each setting, from epoch number `rankedFrom` on. */
    ranks: byId<Rank>(),
    rankedFrom: z.number().default(0),
    /** Others may lack this identity's nickname, and it has not been sent since. */
    isUnnamed: z.boolean().default(false),
    /** The place at which each live invite was made. */
    inviteBirths: byId<number>(),
    /** Of the invites that this identity came in by. */
    secrets: z.array(z.custom<InviteSecret>()).default([]),
    controlCount: z.number().default(0),
    /** Nothing up to this place is kept, whatever becomes of the wipe's record. */
    wipedThrough: z.number().default(0),
    bars: z.array(z.custom<Bar>()).default([]),
    /** Where each epoch began for version 1, whose messages do not name theirs. */
    firstPlaces: z.array(z.tuple([z.number(), z.string()])).default([]),
    /** What the admin's next epoch owes to a server that went back. */
    debts: z
      .object({
        strays: byId<Stray>(),
        wipe: z.custom<Wipe>().nullable().default(null),
        /** A setting came back under a key that newcomers may lack. */
        hasLateSetting: z.boolean().default(false),
      })
      .prefault({}),
  })
  .prefault({});

export type LedgerFields = z.infer<typeof schema>;

/** Version 1 had one line of epochs, and none that came back. */
function allowForks(fields: LedgerFields): LedgerFields {
  const { governance, epochs } = fields;
  const [first] = epochs;
  const wipedThrough = first?.isWipe ? (first.seq ?? 1) - 1 : 0;
  return {
    ...fields,
    wipedThrough,
    rankedFrom: governance?.number ?? 0,
    governance: governance && {
      ...SETTLED,
      ...governance,
      nextVersion: 1,
      invites: governance.invites.map((it) => ({ ...it, after: null })),
      wipe: first?.isWipe
        ? { number: first.number, through: wipedThrough }
        : null,
    },
    firstPlaces: epochs.map(({ seq, hash }) => [seq ?? 0, hash]),
    epochs: epochs.map(({ number, hash, key, seq, madeAt, isWipe }, at) => ({
      ...{ number, hash, key, seq, madeAt, isWipe, merges: [] },
      place: seq ?? 0,
      until: epochs[at + 1]?.seq ?? null,
    })),
  };
}

export const ledgerFormat = { schema, migrations: [allowForks] };
