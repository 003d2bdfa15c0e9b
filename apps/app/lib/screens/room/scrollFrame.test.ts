import * as fc from "fast-check";
import { ScrollFrame } from "./scrollFrame";

const viewportHeight = 700;
const long = { contentHeight: 9000, viewportHeight, hasOlder: true };

function resting(placement) {
  const scroller = new ScrollFrame();
  scroller.fit(placement, "unseen");
  const frame = scroller.fit(placement, "resting");
  scroller.scrolledTo(frame.offset, viewportHeight);
  return { scroller, frame };
}

test("whatever the rows do, the place is on screen, and at rest all of them can be reached", async () => {
  const step = fc.record({
    contentHeight: fc.integer({ min: 100, max: 30_000 }),
    share: fc.nat(100),
    hasOlder: fc.boolean(),
    motion: fc.constantFrom("moving", "resting"),
    drag: fc.integer({ min: -3000, max: 3000 }),
  });
  await fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { scroller } = resting({ ...long, top: 0 });
      for (const { contentHeight, share, hasOlder, motion, drag } of steps) {
        const end = contentHeight - viewportHeight;
        const top = Math.min(end, Math.round((end * share) / 100));
        const placement = { top, contentHeight, viewportHeight, hasOlder };
        scroller.fit(placement, motion);
        const { offset, lead, extent } = scroller.fit(placement, motion);
        expect(offset - lead).toBe(top);
        expect(extent - lead).toBe(contentHeight);
        if (motion === "resting") expect(lead).toBeGreaterThanOrEqual(0);
        scroller.scrolledTo(offset, viewportHeight);
        const to = Math.max(
          0,
          Math.min(offset + drag, extent - viewportHeight),
        );
        expect(scroller.scrolledTo(offset + drag, viewportHeight)).toBe(
          to - offset,
        );
      }
    }),
    { seed: 15 },
  );
});

test("rows that load above during a fling leave the scroller alone", () => {
  const { scroller, frame } = resting({ ...long, top: 1500 });
  scroller.scrolledTo(frame.offset - 400, viewportHeight);
  const grown = { ...long, contentHeight: 12_000, top: 4100 };
  expect(scroller.fit(grown, "moving").shift).toBe(frame.shift);
});

test("a phone's late report of the offset before a shift is no scrolling", () => {
  const scroller = new ScrollFrame();
  const placement = { ...long, top: 1500 };
  scroller.fit(placement, "unseen");
  const { offset } = scroller.fit(placement, "resting");
  expect(scroller.scrolledTo(0, viewportHeight)).toBe(0);
  expect(scroller.scrolledTo(offset - 30, viewportHeight)).toBe(-30);
  expect(scroller.rest()).toBe(0);
});

test("a viewport that grows at the end has not been scrolled", () => {
  const { scroller, frame } = resting({ ...long, top: 8300 });
  expect(scroller.scrolledTo(frame.offset - 300, 1000)).toBe(0);
  const taller = { ...long, viewportHeight: 1000, top: 8000 };
  expect(scroller.fit(taller, "resting")).toEqual({
    ...frame,
    offset: frame.offset - 300,
    viewportHeight: 1000,
  });
});
