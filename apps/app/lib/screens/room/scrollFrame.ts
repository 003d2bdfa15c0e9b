/** Empty space above the rows, which older ones fill as they load. */
const RUNWAY = 12_000;

export interface Placement {
  /** Where the viewport's top must be, among the rows. */
  top: number;
  contentHeight: number;
  viewportHeight: number;
  hasOlder: boolean;
}

/** What the scroller draws. */
export interface Frame {
  /** From the top of the scrolling area to the rows. */
  lead: number;
  /** The height of the scrolling area. */
  extent: number;
  offset: number;
  /** How far the offset has been set, in all, by anything but the reader. */
  shift: number;
  viewportHeight: number;
}

/**
 * Puts a place among the rows on screen by moving the rows, not the scroller.
 * Setting a scroller's offset ends a fling on iOS, so that waits for a rest, or
 * until the reader would run out of space above.
 */
export class ScrollFrame {
  private offset = 0;
  private extent = 0;
  private shift = 0;
  private viewportHeight = 0;
  /** A phone may still report offsets from before a long shift. */
  private staleOffset: number | null = null;
  private ignored: number | null = null;

  /** A scroller that is not on screen yet cannot be shifted. */
  fit(placement: Placement, motion: "unseen" | "moving" | "resting"): Frame {
    const { top, contentHeight, viewportHeight, hasOlder } = placement;
    this.viewportHeight = viewportHeight;
    // A scroller that grew has pulled its own offset back.
    const before = (this.offset = this.clamped(this.offset));
    const rest = hasOlder
      ? RUNWAY
      : Math.max(0, viewportHeight - contentHeight);
    const shift = Math.round(rest + top - before);
    const isNearTop = hasOlder
      ? before < 2 * viewportHeight
      : Math.min(top, before) < viewportHeight;
    const isDue = hasOlder
      ? shift > RUNWAY / 2 && (motion === "resting" || isNearTop)
      : motion === "resting" || isNearTop;
    if (isDue && motion !== "unseen" && before + shift >= 0) {
      this.offset += shift;
      this.shift += shift;
      if (Math.abs(shift) > viewportHeight) this.staleOffset = before;
    }
    const lead = this.offset - top;
    // Android would clamp the old offset to a shorter area before it shifts.
    this.extent = Math.max(lead + contentHeight, before + viewportHeight);
    return {
      lead,
      extent: this.extent,
      offset: this.offset,
      shift: this.shift,
      viewportHeight,
    };
  }

  /** Returns how far the reader has scrolled. */
  scrolledTo(reported: number, viewportHeight: number): number {
    const { offset, staleOffset } = this;
    if (
      staleOffset !== null &&
      Math.abs(reported - staleOffset) < Math.abs(reported - offset)
    ) {
      this.ignored = reported;
      return 0;
    }
    this.staleOffset = this.ignored = null;
    // Clamping leaves out the bounce at either end.
    const distance = this.clamped(reported) - offset;
    if (Math.abs(distance) < 1) return 0;
    this.offset += distance;
    return Math.abs(viewportHeight - this.viewportHeight) > 1 ? 0 : distance;
  }

  /** Nothing is on its way any more, so a report that seemed stale was true. */
  rest(): number {
    this.staleOffset = null;
    return this.scrolledTo(this.ignored ?? this.offset, this.viewportHeight);
  }

  private clamped(offset: number): number {
    return Math.max(0, Math.min(offset, this.extent - this.viewportHeight));
  }
}
