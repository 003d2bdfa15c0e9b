import { coalesce } from "../../scheduling";
import { takeEntries } from "../ingest/verify";
import type { SocketSession } from "../../net/socketSession";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { EventOf, LogEntry } from "@alcove/protocol";

const FIRST_PAGE = 20;
const PAGE = 500;
/**
 * A save rewrites most of the seen ids however few pages it covers, and draws
 * rows that the next pages will replace.
 */
const SAVE_EVERY_MS = 1500;

type Range = Omit<EventOf<"page">, "type" | "ref" | "roomId">;

interface Page {
  entries: LogEntry[];
  /** What is left of the range. */
  rest: Range;
}

interface Session {
  readonly phase: string;
  ask: SocketSession["ask"];
  /** Throws once the session has ended. */
  requireOpen(): void;
}

const isSpent = ({ after, through }: Range) => after >= through;

/** Reads from the server the stretches of a room's log that the device lacks. */
export class Pager {
  private olderPages = 1;

  constructor(
    private readonly store: RoomStore,
    private readonly session: Session,
  ) {}

  async catchUp(stream: Range["stream"], after: number, through: number) {
    let range: Range = { stream, after, through, from: "oldest", limit: PAGE };
    while (!isSpent(range))
      range = await this.takeRun(range, Infinity, async (state, page) => {
        await takeEntries(state, page.entries);
        if (stream === "content") state.summary.advanceCursor(page.rest.after);
      });
  }

  /** Leaves it to the caller to take them, in one transaction. */
  async fetchControl(after: number, through: number): Promise<LogEntry[]> {
    const all: LogEntry[] = [];
    const stream = "control";
    let rest: Range = { stream, after, through, from: "oldest", limit: PAGE };
    while (!isSpent(rest)) {
      const page = await this.fetch(rest);
      all.push(...page.entries);
      rest = page.rest;
    }
    return all;
  }

  /** Enough of a room that is new here to draw it. */
  fetchNewest(): Promise<void> {
    return this.backfill(FIRST_PAGE, 1);
  }

  /** Fetches more of the history behind what the device holds: one page at first. */
  readonly fetchOlder = coalesce(async () => {
    await this.backfill(PAGE, this.olderPages);
    this.olderPages *= 4;
  });

  async fetchOne(seq: number): Promise<void> {
    const range = { after: seq - 1, through: seq, limit: 1 };
    await this.takeRun(
      { stream: "content", from: "oldest", ...range },
      1,
      async (state, { entries }) => void (await takeEntries(state, entries)),
    );
  }

  private async backfill(limit: number, mostPages: number): Promise<void> {
    const { summary, ledger } = await this.store.state();
    let through = summary.value.backfill;
    const after = Math.min(ledger.start, through);
    await this.takeRun(
      { stream: "content", after, through, from: "newest", limit },
      mostPages,
      async (state, { entries, rest }) => {
        // A wipe may have come in between.
        if (through === 0 || summary.value.backfill !== through) return;
        await takeEntries(state, entries);
        through = isSpent(rest) ? 0 : rest.through;
        summary.setBackfill(through);
      },
    );
  }

  /** Takes pages for a while, then saves and shows them. Returns what is left. */
  private async takeRun(
    range: Range,
    mostPages: number,
    take: (state: RoomState, page: Page) => Promise<void>,
  ): Promise<Range> {
    const { store, session } = this;
    const { clock } = store.context.ports;
    const endsAt = clock.elapsed() + SAVE_EVERY_MS;
    let page = await this.fetch(range);
    try {
      for (let count = 1; ; count++) {
        const { rest } = page;
        const goesOn =
          !isSpent(rest) && count < mostPages && clock.elapsed() < endsAt;
        // The next page travels while this one is verified.
        const [next] = await Promise.all([
          goesOn && this.fetch(rest),
          store.defer(async (state) => {
            // A rollback ends the session, and takes the pages before this one.
            if (session.phase !== "ended") await take(state, page);
          }),
        ]);
        // What follows a catch-up counts on it being whole.
        session.requireOpen();
        if (!next) return rest;
        page = next;
      }
    } finally {
      await store.flush();
    }
  }

  private async fetch(range: Range): Promise<Page> {
    if (isSpent(range)) return { entries: [], rest: range };
    const { after, through, from } = range;
    const roomId = this.store.context.id;
    const answer = await this.session.ask({ type: "page", roomId, ...range });
    const entries = answer.entries
      .filter(({ seq }) => seq > after && seq <= through)
      .sort((a, b) => a.seq - b.seq);
    const edge = answer.more && entries.at(from === "oldest" ? -1 : 0)?.seq;
    const rest =
      from === "oldest"
        ? { ...range, after: edge || through }
        : { ...range, through: edge ? edge - 1 : after };
    return { entries, rest };
  }
}
