import { z } from "zod";
import { pageFormat } from "./pageFormat";
import { SeenIds } from "./seen";
import type { SealedStore } from "../../store/sealedStore";
import type {
  EntryWithReactions,
  KeptEnvelope,
  Page,
  Reaction,
  StoredEntry,
  StoredLine,
  StoredMessage,
} from "./model";
import type { LogEntry, MessageRef } from "@alcove/protocol";

/** A page is a fixed span of `seq`, so arrival order cannot change the layout. */
const PAGE_SPAN = 64;
const pageOf = (seq: number) => Math.floor(seq / PAGE_SPAN);
const keyOf = ({ seq, id }: MessageRef) => `${seq} ${id}`;
const follows = (a: MessageRef, b: MessageRef) =>
  a.seq === b.seq ? a.id > b.id : a.seq > b.seq;

const directoryFormat = {
  schema: z
    .object({
      /** The pages that hold entries or envelopes, ascending. */
      pages: z.custom<number[]>().default(() => []),
      /** Those that hold envelopes of an unknown type. */
      unknown: z.custom<number[]>().default(() => []),
      /** The earliest deadline of each page that has one. */
      deadlines: z.custom<Record<number, number>>().default(() => ({})),
    })
    .prefault({}),
};
const controlFormat = { schema: z.custom<LogEntry>().nullable().default(null) };

function firstIndexFrom(sorted: number[], value: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? Infinity) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

const isEmpty = (page: Page) =>
  page.entries.length + page.envelopes.length === 0;

/** Each returns what to change in an item, if anything. */
interface Revision {
  message?(message: StoredMessage): Partial<StoredMessage> | undefined;
  envelope?(kept: KeptEnvelope): Partial<KeptEnvelope> | undefined;
}

const earliest = (deadlines: (number | null)[]) =>
  deadlines.reduce(
    (a, b) => (a === null || (b !== null && b < a) ? b : a),
    null,
  );

/** A room's messages, lines and reactions on the device. */
export class History {
  /** All envelopes taken so far, deleted and expired ones too. */
  readonly seen: SeenIds;
  /** The messages that a late wipe took out of the log, and so out of `seen`. */
  readonly wiped: SeenIds;
  /** Set when content was removed, so that the next save leaves no copy. */
  hasErased = false;
  /** Where each message was last put, by id. Built when it is first needed. */
  private places: Map<string, number> | undefined;

  constructor(readonly values: SealedStore) {
    this.seen = new SeenIds(values);
    this.wiped = new SeenIds(values, "wiped");
  }

  /** There may be reactions to a message that is not here. */
  async find(
    ref: MessageRef,
  ): Promise<EntryWithReactions<StoredMessage | undefined>> {
    const page = (await this.page(pageOf(ref.seq))).value;
    const entry = page.entries.find(
      ({ seq, id }) => seq === ref.seq && id === ref.id,
    );
    return {
      entry: entry?.kind === "message" ? entry : undefined,
      reactions: reactionsTo(ref, page),
    };
  }

  /** Any member can bring this about, so the history is walked only once. */
  async findById(id: string): Promise<StoredMessage | undefined> {
    if (!(await this.seen.has(id))) return;
    if (!this.places) {
      const places = new Map<string, number>();
      await this.walk("newer", 0, Infinity, ({ entry }) => {
        if (entry.kind === "message") places.set(entry.id, entry.seq);
        return true;
      });
      this.places = places;
    }
    const seq = this.places.get(id);
    return seq === undefined ? undefined : (await this.find({ id, seq })).entry;
  }

  async findLine({ seq, id }: MessageRef): Promise<StoredLine | undefined> {
    const { entries } = (await this.page(pageOf(seq))).value;
    return entries.find(
      (it): it is StoredLine => it.kind === "line" && it.id === id,
    );
  }

  async findNewest(
    isWanted: (entry: StoredEntry) => boolean,
  ): Promise<MessageRef | null> {
    let found: MessageRef | null = null;
    await this.walk("older", 0, Infinity, ({ entry }) => {
      if (isWanted(entry)) found = { id: entry.id, seq: entry.seq };
      return !found;
    });
    return found;
  }

  /**
   * Adds the entry, or replaces the one with its `seq` and id, and returns that
   * one. A message keeps its first deadline, and stays deleted once it is.
   */
  async put(entry: StoredEntry): Promise<StoredEntry | undefined> {
    const number = pageOf(entry.seq);
    const stored = await this.page(number);
    const { entries } = stored.value;
    let at = entries.length;
    for (let it; (it = entries[at - 1]) && !follows(entry, it);) at--;
    const next = entries[at];
    const earlier = next && !follows(next, entry) ? next : undefined;
    if (earlier && isDeleted(earlier)) return earlier;
    const page = stored.edit();
    if (isEmpty(page)) await this.list(number);
    entries.splice(at, earlier ? 1 : 0, entry);
    if (entry.kind !== "message") return earlier;
    this.places?.set(entry.id, entry.seq);
    if (earlier?.kind === "message") entry.deadline = earlier.deadline;
    if (entry.body.type === "deleted") {
      const { length } = page.envelopes;
      delete page.reactions[keyOf(entry)];
      page.envelopes = page.envelopes.filter(({ id }) => id !== entry.id);
      this.hasErased ||= !!earlier || page.envelopes.length < length;
    }
    if (entry.deadline !== null)
      await this.noteDeadline(number, entry.deadline);
    return earlier;
  }

  async remove(ref: MessageRef): Promise<void> {
    const page = (await this.page(pageOf(ref.seq))).edit();
    page.entries = page.entries.filter((entry) => keyOf(entry) !== keyOf(ref));
    await this.unlistIfEmpty(pageOf(ref.seq));
  }

  async keepEnvelope(kept: KeptEnvelope): Promise<void> {
    const number = pageOf(kept.seq);
    const page = (await this.page(number)).edit();
    if (isEmpty(page)) await this.list(number);
    page.envelopes.push(kept);
    if (kept.deadline !== null) await this.noteDeadline(number, kept.deadline);
    const directory = await this.directory();
    if (kept.isUnknown && !directory.value.unknown.includes(number))
      directory.edit().unknown.push(number);
  }

  /** Takes out the envelopes of an unknown type, oldest first. */
  async takeUnknown(): Promise<KeptEnvelope[]> {
    const taken: KeptEnvelope[] = [];
    for (const number of (await this.directory()).edit().unknown.splice(0)) {
      const page = (await this.page(number)).edit();
      taken.push(...page.envelopes.filter(({ isUnknown }) => isUnknown));
      page.envelopes = page.envelopes.filter(({ isUnknown }) => !isUnknown);
      await this.unlistIfEmpty(number);
    }
    return taken.sort((a, b) => a.seq - b.seq);
  }

  /** Visits the messages and kept envelopes with `low <= seq <= high`. */
  async revise(low: number, high: number, revision: Revision): Promise<void> {
    for (const number of await this.pagesBetween(low, high)) {
      const stored = await this.page(number);
      const { entries, envelopes } = stored.value;
      for (const item of [...entries, ...envelopes]) {
        if (item.seq < low || item.seq > high) continue;
        const change = !("kind" in item)
          ? revision.envelope?.(item)
          : item.kind === "message" && revision.message?.(item);
        if (!change) continue;
        stored.edit();
        Object.assign(item, change);
      }
    }
  }

  /** `deadline` is for the first reaction to a message that is not here. */
  async setReactions(
    target: MessageRef,
    votes: readonly Reaction[],
    deadline: number | null,
  ): Promise<void> {
    const number = pageOf(target.seq);
    const { reactions } = (await this.page(number)).edit();
    (reactions[keyOf(target)] ??= { deadline, votes }).votes = votes;
    if (deadline !== null) await this.noteDeadline(number, deadline);
  }

  /** Visits entries with `low <= seq <= high` until `visit` returns false. */
  async walk(
    direction: "older" | "newer",
    low: number,
    high: number,
    visit: (item: EntryWithReactions) => boolean,
  ): Promise<void> {
    const { pages } = (await this.directory()).value;
    const first = firstIndexFrom(pages, pageOf(low));
    const last = firstIndexFrom(pages, pageOf(high) + 1) - 1;
    const isOlder = direction === "older";
    for (let step = 0; step <= last - first; step++) {
      const number = pages[isOlder ? last - step : first + step] ?? 0;
      const page = (await this.page(number)).value;
      const entries = withoutPiles(page.entries);
      for (const entry of isOlder ? entries.reverse() : entries)
        if (entry.seq >= low && entry.seq <= high)
          if (!visit({ entry, reactions: reactionsTo(entry, page) })) return;
    }
  }

  async nextDeadline(): Promise<number | null> {
    return earliest(Object.values((await this.directory()).value.deadlines));
  }

  /** Erases what is past its deadline, and returns the messages among it. */
  async expire(now: number): Promise<StoredMessage[]> {
    const { deadlines } = (await this.directory()).value;
    const due = Object.keys(deadlines).map(Number);
    return this.erase(
      due.filter((number) => (deadlines[number] ?? Infinity) <= now),
      ({ deadline }) => (deadline ?? Infinity) <= now,
    );
  }

  /** Erases all up to a place, and returns the messages among it. */
  async eraseThrough(place: number): Promise<StoredMessage[]> {
    const pages = await this.pagesBetween(0, place);
    return this.erase(pages, ({ seq }) => seq <= place);
  }

  /** The signed records that govern the room, in the order they were taken. */
  async controlRecord(index: number): Promise<Readonly<LogEntry> | null> {
    return (await this.control(index)).value;
  }

  async keepControlRecord(index: number, entry: LogEntry): Promise<void> {
    (await this.control(index)).set(entry);
  }

  private async erase(numbers: number[], isErased: (item: Dated) => boolean) {
    const erased: StoredMessage[] = [];
    for (const number of numbers) {
      const next = dropFrom((await this.page(number)).edit(), isErased, erased);
      const { deadlines } = (await this.directory()).edit();
      if (next === null) delete deadlines[number];
      else deadlines[number] = next;
      await this.unlistIfEmpty(number);
      this.hasErased = true;
    }
    return erased;
  }

  private async pagesBetween(low: number, high: number): Promise<number[]> {
    const { pages } = (await this.directory()).value;
    return pages.slice(
      firstIndexFrom(pages, pageOf(low)),
      firstIndexFrom(pages, pageOf(high) + 1),
    );
  }

  private async list(number: number): Promise<void> {
    const { pages } = (await this.directory()).edit();
    pages.splice(firstIndexFrom(pages, number), 0, number);
  }

  private async unlistIfEmpty(number: number): Promise<void> {
    const stored = await this.page(number);
    if (!isEmpty(stored.value)) return;
    const { pages } = (await this.directory()).edit();
    const at = firstIndexFrom(pages, number);
    if (pages[at] === number) pages.splice(at, 1);
    if (Object.keys(stored.value.reactions).length === 0) stored.remove();
  }

  private async noteDeadline(page: number, deadline: number) {
    const directory = await this.directory();
    if (deadline < (directory.value.deadlines[page] ?? Infinity))
      directory.edit().deadlines[page] = deadline;
  }

  private page(number: number) {
    return this.values.load(`page/${number}`, pageFormat);
  }

  private directory() {
    return this.values.load("directory", directoryFormat);
  }

  private control(index: number) {
    return this.values.load(`control/${index}`, controlFormat);
  }
}

const reactionsTo = (ref: MessageRef, page: Page) =>
  page.reactions[keyOf(ref)]?.votes ?? [];

const isDeleted = (entry: StoredEntry) =>
  entry.kind === "message" && entry.body.type === "deleted";

/** A member can claim any number of deleted messages at one place. One stands for all. */
const withoutPiles = (entries: StoredEntry[]) =>
  entries.filter((entry, at) => {
    const before = entries[at - 1];
    return !(before?.seq === entry.seq && [before, entry].every(isDeleted));
  });

interface Dated {
  seq: number;
  deadline?: number | null;
}

/** Returns the earliest deadline that is left on the page. */
function dropFrom(
  page: Page,
  isErased: (item: Dated) => boolean,
  erased: StoredMessage[],
) {
  const left: (number | null)[] = [];
  const stays = (item: Dated) =>
    !isErased(item) && left.push(item.deadline ?? null) > 0;
  page.envelopes = page.envelopes.filter(stays);
  page.entries = page.entries.filter((entry) => {
    if (stays(entry)) return true;
    delete page.reactions[keyOf(entry)];
    if (entry.kind === "message") erased.push(entry);
    return false;
  });
  const present = new Set(page.entries.map(keyOf));
  for (const [target, { deadline }] of Object.entries(page.reactions))
    if (!present.has(target) && !stays({ seq: parseInt(target), deadline }))
      delete page.reactions[target];
  return earliest(left);
}
