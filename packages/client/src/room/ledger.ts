import type { Rank } from "./model";
import type {
  Bytes,
  Details,
  Envelope,
  EpochKey,
  Governance,
} from "@alcove/protocol";

export interface Stay {
  id: string;
  from: number;
  /** Null while it lasts. */
  until: number | null;
  /** Where the history that this member can read begins. */
  readsFrom: number;
}

export interface Person {
  signingKey: Bytes;
  nickname: string;
  stays: Stay[];
}

export interface KnownEpoch extends Omit<EpochKey, "key"> {
  key: Bytes | null;
  seq: number;
  madeAt: number;
  isWipe: boolean;
  /** Where a server that had lost this epoch logged it again. */
  reloggedAt: number;
}

/** What the room's signed records add up to, as this device has verified them. */
export interface Ledger {
  governance: Governance | null;
  /** Consecutive, from the founding or the last wipe. */
  epochs: KnownEpoch[];
  people: Record<string, Person>;
  settings: Omit<Details, "nicknames">;
  /** Of the settings changed in this epoch. */
  ranks: Record<string, Rank>;
  /** The `seq` at which each live invite was made. */
  inviteBirths: Record<string, number>;
  /** Of the invites that this identity came in by. */
  secrets: Bytes[];
  controlCount: number;
}

export const emptyLedger = (): Ledger => ({
  governance: null,
  epochs: [],
  people: {},
  settings: { name: "", retention: "off", ice: [] },
  ranks: {},
  inviteBirths: {},
  secrets: [],
  controlCount: 0,
});

export const epochNumbered = ({ epochs }: Ledger, number: number) =>
  epochs[number - (epochs[0]?.number ?? 0)];

export const keyOfEpoch = (epoch: KnownEpoch | undefined): EpochKey | null =>
  epoch?.key
    ? { number: epoch.number, hash: epoch.hash, key: epoch.key }
    : null;

/** Where this identity's history begins. */
export const firstReadableEpoch = (ledger: Ledger) =>
  ledger.epochs.find((epoch) => epoch.key);

/** The sender's key, if both sender and epoch were in force at `seq`. */
export function senderInForce(
  ledger: Ledger,
  envelope: Envelope,
  seq: number,
): Bytes | null {
  const epoch = epochNumbered(ledger, envelope.epoch);
  const next = epochNumbered(ledger, envelope.epoch + 1);
  const sender = ledger.people[envelope.senderMemberId];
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
