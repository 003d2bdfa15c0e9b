const SLICE_MS = 12;

/** Cuts long work into slices, between which the screen can draw. */
export class Slices {
  private slice: { endsAt: number; over: Promise<void>; end(): void } | null =
    null;
  private isWatched = true;

  constructor(private readonly clock: { elapsed(): number }) {}

  /** Starts `work` at once, unless this slice is spent. */
  async run<T>(work: () => T | Promise<T>): Promise<T> {
    while (this.isSpent) await this.slice?.over;
    return work();
  }

  /** Works through `items` in order, and waits only for a slice or a promise. */
  async each<T>(
    items: Iterable<T>,
    work: (item: T) => Promise<void> | void,
  ): Promise<void> {
    for (const item of items) {
      while (this.isSpent) await this.slice?.over;
      const pending = work(item);
      if (pending) await pending;
    }
  }

  /** Out of sight, timers slow down or stop, and nothing needs drawing. */
  setWatched(isWatched: boolean): void {
    this.isWatched = isWatched;
    this.slice?.end();
  }

  private get isSpent(): boolean {
    if (!this.isWatched) return false;
    const { endsAt } = (this.slice ??= this.begin());
    return this.clock.elapsed() >= endsAt;
  }

  private begin() {
    let release = () => {};
    const over = new Promise<void>((resolve) => (release = resolve));
    const end = () => {
      clearTimeout(timer);
      this.slice = null;
      release();
    };
    const timer = setTimeout(end);
    return { endsAt: this.clock.elapsed() + SLICE_MS, over, end };
  }
}
