import { laterWipe, placeIn } from "@alcove/protocol";
import { ledgerFormat } from "./ledgerFormat";
import { isLater } from "./model";
import { displayNames } from "./names";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type {
  Bar,
  KnownEpoch,
  LedgerFields,
  Stay,
  Stray,
} from "./ledgerFormat";
import type { Rank, StoredMessage } from "./model";
import type { Names } from "./names";
import type {
  EpochKey,
  Governance,
  InviteSecret,
  Logged,
  Member,
  SettingBody,
  SigningKey,
  Wipe,
} from "@alcove/protocol";

const blank = () => ledgerFormat.schema.parse(undefined);

const keyOf = (epoch: KnownEpoch | undefined): EpochKey | null =>
  epoch?.key
    ? { number: epoch.number, hash: epoch.hash, key: epoch.key }
    : null;

const spans = (from: number | null, until: number | null, seq: number) =>
  from !== null && from <= seq && seq < (until ?? Infinity);

/** Each envelope looks its epoch up, however many there are. */
function indexEpochs(epochs: KnownEpoch[]) {
  const byNumber = new Map<number, KnownEpoch[]>();
  let first: KnownEpoch | undefined;
  for (const epoch of epochs) {
    byNumber.set(epoch.number, [...(byNumber.get(epoch.number) ?? []), epoch]);
    if (epoch.key && epoch.place < (first?.place ?? Infinity)) first = epoch;
  }
  return { epochs, byNumber, first };
}

/** What the room's signed records add up to, as this device has verified them. */
export class Ledger {
  private named: { revision: number; names: Names } | undefined;
  private indexed = indexEpochs([]);

  static async open(roomId: string, store: SealedStore) {
    return new Ledger(await store.load(`${roomId}/ledger`, ledgerFormat));
  }

  private constructor(private readonly stored: StoredValue<LedgerFields>) {}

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

  /** The first epoch whose key this identity has. */
  get firstReadableEpoch(): Readonly<KnownEpoch> | undefined {
    return this.index.first;
  }

  /** This identity's history lies after this place. */
  get start(): number {
    const place = this.firstReadableEpoch?.place ?? Infinity;
    return Math.max(place, this.value.wipedThrough);
  }

  get currentKey(): EpochKey | null {
    const { number = 0, hash } = this.value.governance ?? {};
    return keyOf(this.numbered(number).find((it) => it.hash === hash));
  }

  /** More than one after a fork. */
  keysNumbered(number: number): EpochKey[] {
    return this.numbered(number).flatMap((epoch) => keyOf(epoch) ?? []);
  }

  hasEveryKey(number: number): boolean {
    const epochs = this.numbered(number);
    return epochs.length > 0 && epochs.every(({ key }) => key);
  }

  epoch(hash: string): Readonly<KnownEpoch> | undefined {
    return this.value.epochs.findLast((it) => it.hash === hash);
  }

  keyOf(hash: string): EpochKey | null {
    return keyOf(this.epoch(hash));
  }

  /** Never from a `seq` that a server gives now, which could pick a key that someone out knows. */
  keyThatSealed({ seq, sealedUnder }: StoredMessage): EpochKey | null {
    const { epochs, firstPlaces } = this.value;
    const start = sealedUnder ?? firstPlaces.findLast(([it]) => it <= seq)?.[1];
    return start
      ? keyOf(epochs.find(({ hash }) => hash.startsWith(start)))
      : null;
  }

  /** Whether the key in force may be known to someone whom another line has put out. */
  get isBarred(): boolean {
    const { bars, governance } = this.value;
    if (bars.length === 0) return false;
    const members = Object.values(governance?.members ?? {});
    return (
      bars.some(({ stay }) => !stay) || members.some((it) => this.bars(it))
    );
  }

  bars({ id, stay }: Member): boolean {
    const { bars, governance } = this.value;
    return id !== governance?.adminId && bars.some((it) => it.stay === stay);
  }

  /** Whether the room's governance has taken the epoch in, as its own or as a fork. */
  isFolded(hash: string): boolean {
    const epoch = this.epoch(hash);
    return !!epoch && epoch.seq !== null && !epoch.isKeyOnly;
  }

  isMerged(hash: string): boolean {
    return this.value.epochs.some(({ merges }) => merges.includes(hash));
  }

  epochAt(seq: number): Readonly<KnownEpoch> | undefined {
    return this.value.epochs.findLast((it) => spans(it.seq, it.until, seq));
  }

  wasInForce(number: number, seq: number): boolean {
    return this.numbered(number).some((it) => spans(it.seq, it.until, seq));
  }

  /** Their key, if they were in the room at `seq`. */
  memberAt(memberId: string, seq: number): SigningKey | null {
    const person = this.value.people[memberId];
    return person?.stays.some(({ from, until }) => spans(from, until, seq))
      ? person.signingKey
      : null;
  }

  stayOf({ id, stay }: Member): Readonly<Stay> | undefined {
    return this.value.people[id]?.stays.findLast((it) => it.id === stay);
  }

  /** The stay that a leave names. One that has ended may be taken back after a restore. */
  lastStayOf(memberId: string): string | undefined {
    const { governance, people } = this.value;
    return (
      governance?.members[memberId]?.stay ?? people[memberId]?.stays.at(-1)?.id
    );
  }

  /** Whether this device has seen the stay end, by a leave or an epoch, and not come back. */
  hasEnded(member: Member): boolean {
    const stay = this.stayOf(member);
    return !!stay && stay.until !== null && !stay.isSuspended;
  }

  /** Whether a stay that held at `place` has ended, or a later one has superseded it. */
  isOver(member: Member, place: number): boolean {
    const { stays = [] } = this.value.people[member.id] ?? {};
    return this.hasEnded(member) || stays.some(({ from }) => from > place);
  }

  /** Forgets what the records said, to fold `controlCount` of them again. Keys and names stay. */
  rewind(controlCount: number): void {
    const {
      epochs,
      people,
      settings,
      secrets,
      wipedThrough,
      bars,
      firstPlaces,
    } = this.stored.edit();
    for (const person of Object.values(people)) person.stays = [];
    this.stored.set({
      ...blank(),
      ...{ people, settings, secrets, wipedThrough, controlCount },
      ...{ bars, firstPlaces },
      epochs: epochs.map((epoch) => ({ ...epoch, seq: null, until: null })),
    });
  }

  /** For a wipe that leaves nothing: only the present members and this identity are remembered. */
  forgetPast(myId: string): void {
    const fields = this.stored.edit();
    const { members = {} } = fields.governance ?? {};
    const present = Object.entries(fields.people).filter(
      ([id]) => members[id] || id === myId,
    );
    for (const [, person] of present) person.stays = person.stays.slice(-1);
    Object.assign(fields, {
      people: Object.fromEntries(present),
      epochs: [],
      firstPlaces: [],
      controlCount: 0,
    });
  }

  remove(): void {
    this.stored.remove();
  }

  /** Returns the index under which the next control record is kept. */
  countControl(): number {
    return this.stored.edit().controlCount++;
  }

  addSecret(secret: InviteSecret): void {
    this.stored.edit().secrets.push(secret);
  }

  markWiped(through: number): void {
    this.stored.edit().wipedThrough = through;
  }

  setGovernance(governance: Governance): void {
    this.stored.edit().governance = governance;
  }

  /** Notes an epoch that the log has, and its key. */
  addEpoch(epoch: KnownEpoch): void {
    const fields = this.stored.edit();
    const others = fields.epochs.filter(({ hash }) => hash !== epoch.hash);
    fields.epochs = [...others, epoch];
  }

  /** The epoch that was added last is in force from `at` on. */
  beginEpoch(governance: Governance, at: Logged): void {
    const fields = this.stored.edit();
    const { epochs, inviteBirths } = fields;
    for (const epoch of epochs)
      if (epoch.seq !== null && epoch.hash !== governance.hash)
        epoch.until ??= at.seq;
    const birthAfter = (after: number) =>
      epochs.reduce(
        (first, { place }) => (place > after ? Math.min(first, place) : first),
        placeIn(at),
      );
    fields.inviteBirths = Object.fromEntries(
      governance.invites.map(({ id, after }) => [
        id,
        after === null ? (inviteBirths[id] ?? placeIn(at)) : birthAfter(after),
      ]),
    );
    if (!fields.governance) fields.rankedFrom = governance.number;
    fields.governance = governance;
  }

  beginStay(
    { id, signingKey, stay }: Member,
    start: Pick<Stay, "from" | "readsFrom" | "inviteId">,
  ): void {
    const { people, debts } = this.stored.edit();
    const person = (people[id] ??= { signingKey, nickname: "", stays: [] });
    person.stays.push({ id: stay, until: null, ...start });
    delete debts.strays[id];
  }

  endStay(memberId: string, seq: number, isSuspended = false): void {
    const stay = this.stored.edit().people[memberId]?.stays.at(-1);
    if (stay?.until === null)
      Object.assign(stay, { until: seq }, isSuspended && { isSuspended });
  }

  setNickname(memberId: string, nickname: string): void {
    const person = this.stored.edit().people[memberId];
    if (person) person.nickname = nickname;
  }

  setUnnamed(isUnnamed: boolean): void {
    this.stored.edit().isUnnamed = isUnnamed;
  }

  /** False if a later word on the same subject holds. Without a rank, it is only where things stand. */
  applySetting(memberId: string, body: SettingBody, rank?: Rank): boolean {
    const { ranks, settings } = this.stored.edit();
    const topic = body.type === "nickname" ? memberId : body.type;
    if (rank && !isLater(rank, ranks[topic] ?? [0, 0, 0])) return false;
    if (rank) ranks[topic] = rank;
    if (body.type === "nickname") this.setNickname(memberId, body.value);
    else Object.assign(settings, { [body.type]: body.value });
    return true;
  }

  bar(bar: Bar): void {
    this.stored.edit().bars.push(bar);
  }

  liftBars(isLifted: (bar: Bar) => boolean): void {
    const fields = this.stored.edit();
    fields.bars = fields.bars.filter((bar) => !isLifted(bar));
  }

  /** An epoch's author knew all that its parents decided. */
  passBarsOn(parents: string[], heir: string): void {
    for (const bar of this.stored.edit().bars)
      if (parents.includes(bar.by)) bar.by = heir;
  }

  addStray(stray: Stray): void {
    const { people, debts } = this.stored.edit();
    people[stray.id] ??= {
      signingKey: stray.signingKey,
      nickname: "",
      stays: [],
    };
    debts.strays[stray.id] = stray;
  }

  dropStrays(isDropped: (stray: Stray) => boolean): void {
    for (const stray of Object.values(this.value.debts.strays))
      if (isDropped(stray)) delete this.stored.edit().debts.strays[stray.id];
  }

  /** For an epoch that has settled all that the log shows. */
  settleDebts(isAdmin: boolean): void {
    this.dropStrays(({ isUnlogged }) => !(isAdmin && isUnlogged));
    const fields = this.stored.edit();
    fields.debts = { ...blank().debts, strays: fields.debts.strays };
  }

  oweWipe(wipe: Wipe): void {
    const { debts } = this.stored.edit();
    debts.wipe = laterWipe(debts.wipe, wipe);
  }

  noteLateSetting(): void {
    this.stored.edit().debts.hasLateSetting = true;
  }

  private numbered(number: number): KnownEpoch[] {
    return this.index.byNumber.get(number) ?? [];
  }

  private get index() {
    const { epochs } = this.value;
    if (this.indexed.epochs !== epochs) this.indexed = indexEpochs(epochs);
    return this.indexed;
  }
}
