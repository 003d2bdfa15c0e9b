import { z } from "zod";
import { pageFormat } from "./pageFormat";
import { SeenIds } from "./seen";
import type { SealedStore } from "../../store/sealedStore";
import type {
  EntryWithReactions,
  Page,
  Reaction,
  StoredEntry,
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
      /** The pages that hold entries, ascending. */
      pages: z.custom<number[]>().default(() => []),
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

const earliest = (deadlines: (number | null)[]) =>
  deadlines.reduce(
    (a, b) => (a === null || (b !== null && b < a) ? b : a),
    null,
  );

/** A room's messages, lines and reactions on the device. */
export class History {
  readonly seen: SeenIds;
  /** Set when content was removed, so that the next save leaves no copy. */
  hasErased = false;

  constructor(readonly values: SealedStore) {
    this.seen = new SeenIds(values);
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
    const { reactions } = stored.edit();
    entries.splice(at, earlier ? 1 : 0, entry);
    if (entries.length === 1 && !earlier) {
      const { pages } = (await this.directory()).edit();
      pages.splice(firstIndexFrom(pages, number), 0, number);
    }
    if (entry.kind !== "message") return earlier;
    if (earlier?.kind === "message") entry.deadline = earlier.deadline;
    if (entry.body.type === "deleted") {
      delete reactions[keyOf(entry)];
      this.hasErased ||= !!earlier;
    }
    if (entry.deadline !== null)
      await this.noteDeadline(number, entry.deadline);
    return earlier;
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
    const directory = (await this.directory()).edit();
    const expired: StoredMessage[] = [];
    for (const [name, due] of Object.entries(directory.deadlines)) {
      if (due > now) continue;
      const number = Number(name);
      const stored = await this.page(number);
      const page = stored.edit();
      const next = dropExpired(page, now, expired);
      if (next === null) delete directory.deadlines[number];
      else directory.deadlines[number] = next;
      if (page.entries.length > 0) continue;
      const at = firstIndexFrom(directory.pages, number);
      if (directory.pages[at] === number) directory.pages.splice(at, 1);
      if (Object.keys(page.reactions).length === 0) stored.remove();
    }
    this.hasErased = true;
    return expired;
  }

  /** The signed records that govern the room, in the order they were taken. */
  async controlRecord(index: number): Promise<Readonly<LogEntry> | null> {
    return (await this.control(index)).value;
  }

  async keepControlRecord(index: number, entry: LogEntry): Promise<void> {
    (await this.control(index)).set(entry);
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

/** Returns the earliest deadline that is left on the page. */
function dropExpired(page: Page, now: number, expired: StoredMessage[]) {
  const left: (number | null)[] = [];
  page.entries = page.entries.filter((entry) => {
    if (entry.kind !== "message") return true;
    if ((entry.deadline ?? Infinity) > now) return left.push(entry.deadline);
    delete page.reactions[keyOf(entry)];
    expired.push(entry);
    return false;
  });
  const present = new Set(page.entries.map(keyOf));
  for (const [target, { deadline }] of Object.entries(page.reactions)) {
    if (present.has(target)) continue;
    if ((deadline ?? Infinity) > now) left.push(deadline);
    else delete page.reactions[target];
  }
  return earliest(left);
}
