// A room's `seq` counts on by one, and jumps when its server has restarted. A
// record that a restored copy lacks therefore lies in a gap, or past the head.

/** The numbers strictly between these two were never issued, or were lost. */
export type Gap = [after: number, next: number];

export const gapsOf = (gaps: Gap[], head: number): Gap[] => [
  ...gaps,
  [head, Number.MAX_SAFE_INTEGER],
];

export const isInGap = (gaps: Gap[], seq: number) =>
  gaps.some(([after, next]) => after < seq && seq < next);
