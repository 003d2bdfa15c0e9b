import { seqOf } from "./rows";
import type { Row } from "./rows";

/** How much of a row must be in view for a line of its text to show. */
const GLIMPSE = 64;
/** A row's own margins, which may be cut off. */
const ROW_MARGIN = 8;

export interface Box {
  row: Row;
  top: number;
  height: number;
  /** False while the list has only guessed the height. */
  isMeasured: boolean;
}

/** Where a list has put its rows. */
export interface Layout {
  rows: readonly Row[];
  boxes: Box[];
  contentHeight: number;
  viewportHeight: number;
}

/** A row, and how far below the viewport's top edge it stays. */
export interface Anchor {
  key: string;
  seq: number;
  y: number;
}

/** The viewport's top when it shows the very end. */
export const endOf = ({ contentHeight, viewportHeight }: Layout) =>
  contentHeight - viewportHeight;

/** Where the viewport must be for the first anchor that is left to stay still. */
export function topFor(layout: Layout, anchors: Anchor[]): number {
  for (const { key, y } of anchors) {
    const box = layout.boxes.find(({ row }) => row.key === key);
    if (box) return box.top - y;
  }
  const lost = Math.min(...anchors.map(({ seq }) => seq));
  const next = layout.boxes.find(({ row }) => (seqOf(row) ?? 0) >= lost);
  return next?.top ?? endOf(layout);
}

/** A layout, and the part of it that is on screen. */
export class Viewport {
  /** The indices of the first and last row in view, or else of the nearest. */
  readonly first: number;
  readonly last: number;

  constructor(
    readonly layout: Layout,
    readonly top: number,
  ) {
    const { boxes, viewportHeight } = layout;
    const indexAt = (y: number) =>
      Math.max(0, boxes.filter((box) => box.top < y).length - 1);
    this.first = indexAt(top + 1);
    this.last = indexAt(top + viewportHeight);
  }

  get distanceToEnd(): number {
    return endOf(this.layout) - this.top;
  }

  get boxes(): Box[] {
    return this.layout.boxes.slice(this.first, this.last + 1);
  }

  get isDrawn(): boolean {
    return this.boxes.every(
      (box) => box.isMeasured || this.heightShown(box) <= 0,
    );
  }

  /** The rows that show enough to be read. */
  get legible(): Row[] {
    const most = Math.min(GLIMPSE, this.layout.viewportHeight / 2);
    return this.boxes
      .filter((box) => {
        const shown = this.heightShown(box);
        return shown > 0 && shown >= Math.min(most, box.height - ROW_MARGIN);
      })
      .map(({ row }) => row);
  }

  /** The `seq` from which rows can be read. */
  get firstLegible(): number | undefined {
    return this.legible.map(seqOf).find((seq) => seq !== null);
  }

  /** The rows to hold on to, the steadiest first. */
  get anchors(): Anchor[] {
    const eye = this.top + this.layout.viewportHeight / 4;
    // Messages arrive above a queued one, and a guessed height will change.
    const rank = ({ row, top, height, isMeasured }: Box) =>
      Number(top + height < eye) +
      2 * Number(seqOf(row) === Infinity) +
      4 * Number(!isMeasured);
    // Headers come and go, so where only they show, the next rows serve.
    return this.layout.boxes
      .slice(this.first, Math.max(this.last, this.first + 3) + 1)
      .sort((a, b) => rank(a) - rank(b))
      .flatMap(({ row, top }) => {
        const seq = seqOf(row);
        return seq === null ? [] : { key: row.key, seq, y: top - this.top };
      });
  }

  showsAllOf(key: string): boolean {
    const box = this.boxes.find(({ row }) => row.key === key);
    return box !== undefined && this.heightShown(box) >= box.height;
  }

  private heightShown({ top, height }: Box): number {
    const bottom = this.top + this.layout.viewportHeight;
    return Math.min(top + height, bottom) - Math.max(top, this.top);
  }
}
