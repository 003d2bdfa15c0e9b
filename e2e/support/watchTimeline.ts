/** What an onlooker noted, frame by frame, of messages that begin with "#" and a number. */
export interface TimelineLog {
  /** Those whose text was in the viewport while the page was in front and uncovered. */
  seen: number[];
  /** Those that a fling carried past between two frames, more than a screen apart. */
  outrun: number[];
  /** Those in the viewport now, top first. */
  inView: number[];
  /** Each time that rows moved by more than the scroller was moved from outside. */
  jumps: string[];
  /** How many frames ago the rows last moved. */
  stillFor: number;
}

declare global {
  interface Window {
    timelineLog(): TimelineLog;
  }
}

/** Runs in the page. It goes by the DOM alone, and shares nothing with the app. */
export function watchTimeline(): void {
  const seen = new Set<number>();
  const outrun = new Set<number>();
  const jumps: string[] = [];
  let stillFor = 0;
  let before = { places: new Map<number, number>(), offset: 0 };
  let scripted = 0;

  const { scroll } = Element.prototype;
  Element.prototype.scroll = function (this: Element, ...args: unknown[]) {
    const from = this.scrollTop;
    Reflect.apply(scroll, this, args);
    scripted += this.scrollTop - from;
  };

  function look(): void {
    requestAnimationFrame(look);
    const list = [...document.querySelectorAll("[data-testid=timeline]")].find(
      (node) => node.checkVisibility({ visibilityProperty: true }),
    );
    const port = list?.getBoundingClientRect() ?? new DOMRect();
    const places = new Map<number, number>();
    const texts = list?.querySelectorAll("[data-testid=message-text]") ?? [];
    for (const text of texts) {
      const number = /^#(\d+)/.exec(text.textContent)?.[1];
      const { top, bottom } = text.getBoundingClientRect();
      if (number && bottom > port.top && top < port.bottom)
        places.set(Number(number), top - port.top);
    }
    if (
      document.visibilityState === "visible" &&
      !document.querySelector("[role=dialog]")
    )
      for (const number of places.keys()) seen.add(number);

    const offset = (list?.scrollTop ?? 0) - scripted;
    const pushed = offset - before.offset;
    if (Math.abs(pushed) >= port.height && before.places.size && places.size) {
      const ends = [...before.places.keys(), ...places.keys()];
      for (let at = Math.min(...ends); at < Math.max(...ends); at++)
        outrun.add(at);
    }
    let isStill = places.size === before.places.size;
    let isKept = Math.abs(pushed) > port.height / 2 || before.places.size === 0;
    for (const [number, y] of places) {
      const moved = y - (before.places.get(number) ?? NaN);
      isStill &&= moved === 0;
      isKept ||= before.places.has(number);
      if (Math.abs(moved + pushed) > 1.5)
        jumps.push(`#${number} moved ${moved}, scrolled ${pushed}`);
    }
    if (!isKept) jumps.push(`#${[...before.places.keys()].join()} vanished`);
    stillFor = isStill ? stillFor + 1 : 0;
    before = { places, offset };
  }
  look();

  window.timelineLog = () => ({
    seen: [...seen],
    outrun: [...outrun],
    inView: [...before.places].sort((a, b) => a[1] - b[1]).map(([it]) => it),
    jumps: jumps.splice(0),
    stillFor,
  });
}
