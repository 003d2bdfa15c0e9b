import { writeInvite } from "@alcove/protocol";
import { flood, SlowLink } from "@alcove/testkit";
import { test as base, expect } from "./fixtures";
import { MOVING, Person, PHONE } from "./person";
import { watchTimeline } from "./watchTimeline";
import type { TimelineLog } from "./watchTimeline";
import type { MessageRef } from "@alcove/protocol";
import type { Device } from "@alcove/testkit";

const ROUND_TRIP_MS = 150;
const WORDS = "and then the beans came up all at once ";

/** Mostly a line, often a few, and now and then most of a screen. */
function uneven(number: number): string {
  const chance = (number * 7919) % 100;
  return WORDS.repeat(chance < 75 ? 0 : chance < 98 ? 1 + (chance % 3) : 14);
}

/** Ann writes numbered messages, and Bo reads them by touch over a slow link. */
export class Reading {
  /** By number. */
  readonly refs: MessageRef[] = [];
  /** The last number that a wipe has taken. */
  wiped = -1;

  constructor(
    readonly ann: Device,
    readonly roomId: string,
    readonly bo: Person,
    readonly link: SlowLink,
  ) {}

  get last(): number {
    return this.refs.length - 1;
  }

  get button() {
    return this.bo.button(/^Go to latest/);
  }

  message(number: number) {
    return this.bo.page
      .getByTestId("message")
      .filter({
        has: this.bo.page
          .getByTestId("message-text")
          .filter({ hasText: new RegExp(`^#${number}\\b`) }),
      })
      .filter({ visible: true });
  }

  /** Returns the number of the first. */
  async write(count: number, words = uneven): Promise<number> {
    const first = this.refs.length;
    const text = (at: number) => `#${first + at} ${words(first + at)}`.trim();
    this.refs.push(...(await flood(this.ann, this.roomId, count, text)));
    return first;
  }

  /** Bo opens the invite, with no identity yet. */
  async join(beforeEntering = () => {}): Promise<void> {
    const { bo } = this;
    const invite = { ...this.ann.invite(this.roomId), server: this.link.url };
    await bo.page.goto(writeInvite(invite, "web"));
    await bo.press("Continue in the browser");
    await bo.finishCreating();
    await expect(bo.field("Your name in this room")).toBeVisible();
    beforeEntering();
    await bo.acceptInvite("Bo");
  }

  /** Bo joins, reads `count` messages as they arrive, and is at the end. */
  async catchUp(count = 30): Promise<void> {
    await this.join();
    await this.bo.sees("You joined");
    await this.write(count);
    await expect.poll(() => this.told()).toBe(this.last);
    await this.atRest();
  }

  /** Bo's browser loses its data, and he restores from the phrase. */
  async restore(): Promise<void> {
    const { page, server, words } = this.bo;
    await page.goto(`${server}/manifest.json`);
    const session = await page.context().newCDPSession(page);
    await session.send("Storage.clearDataForOrigin", {
      origin: server,
      storageTypes: "indexeddb,local_storage",
    });
    await this.bo.restore(words);
  }

  /** The last message that Ann is told Bo has read; -1 for none. */
  async told(): Promise<number> {
    const { markers } = await this.ann.state(this.roomId);
    const seq = Object.values(markers.value)[0]?.seq ?? 0;
    return Math.max(
      this.wiped,
      this.refs.findLastIndex((ref) => ref.seq <= seq),
    );
  }

  /** The number on the button. */
  async counted(): Promise<number> {
    const [label] = await this.button.evaluateAll((nodes) =>
      nodes.map((node) => node.ariaLabel),
    );
    return Number(/\d+/.exec(label ?? "")?.[0] ?? 0);
  }

  isAtEnd(): Promise<boolean> {
    return this.bo.page
      .getByTestId("timeline")
      .evaluate((it) => it.scrollHeight - it.scrollTop - it.clientHeight <= 8);
  }

  log(): Promise<TimelineLog> {
    return this.bo.page.evaluate(() => window.timelineLog());
  }

  /** The log once the rows have come to rest, with every jump since the last. */
  async atRest(): Promise<TimelineLog> {
    const jumps: string[] = [];
    for (;;) {
      await this.bo.page.waitForTimeout(100);
      const log = await this.log();
      jumps.push(...log.jumps);
      if (log.stillFor > 15) return { ...log, jumps };
    }
  }

  /** The sender's own screen shows Bo as having read exactly up to `number`. */
  async expectTicksUpTo(sender: Device, number: number): Promise<void> {
    const screen = await sender.open(this.roomId);
    const edge = this.refs.slice(number, number + 2);
    await screen.load(edge[0]?.seq);
    const ticks = () =>
      screen.position.rows.flatMap((row) =>
        row.kind === "message" && edge.some(({ id }) => id === row.key)
          ? row.tick
          : [],
      );
    await expect
      .poll(ticks)
      .toEqual(["read-by-all", "sent"].slice(0, edge.length));
    screen.close();
  }

  /** Drags a finger over the messages. Positive is towards the newer ones. */
  scroll(by: number, options?: { flings?: boolean; stride?: number }) {
    const from = { x: 70, y: by > 0 ? 690 : 140 };
    return this.bo.finger.drag(from, { dy: -by, ...options });
  }

  /** Ann is told of all but the last in view, which may only be peeking. Returns it. */
  async expectReadToTheFold(): Promise<number> {
    const { inView } = await this.atRest();
    const fold = inView.at(-1) ?? -1;
    await expect
      .poll(async () => {
        const told = await this.told();
        const isCounted = told + (await this.counted()) === this.last;
        return told >= fold - 1 && told <= fold && isCounted ? "true" : told;
      })
      .toBe("true");
    return this.told();
  }

  async expectUnreadLineAt(number: number): Promise<void> {
    const line = this.bo.text("Unread");
    await expect(this.message(number)).toBeInViewport();
    await expect(line).toBeInViewport();
    await this.atRest();
    const [above, below] = [
      await line.boundingBox(),
      await this.message(number).boundingBox(),
    ];
    const gap = (below?.y ?? NaN) - (above?.y ?? NaN);
    expect(gap).toBeGreaterThan(0);
    expect(gap).toBeLessThan(40);
  }
}

export const test = base.extend<{ reading: Reading }>({
  reading: async ({ world, visitor, otherServers }, use) => {
    const { server } = world;
    const link = await new SlowLink(server.url, ROUND_TRIP_MS).start();
    await server.kill();
    server.options = { publicUrls: [server.url, link.url] };
    await server.start();
    otherServers.push(link.url);
    const ann = await world.person();
    const roomId = await ann.create("Garden", "Ann");
    // Receipts reach only those who have the room open.
    await ann.open(roomId);
    const { page } = await visitor({ ...PHONE, ...MOVING });
    await page.addInitScript(watchTimeline);
    await use(new Reading(ann, roomId, new Person(page, link.url), link));
    await page.close();
    link.dispose();
  },
});
