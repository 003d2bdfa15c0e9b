import { Slices } from "./slices";

let now, slices, done;
beforeEach(() => {
  jest.useFakeTimers();
  [now, done] = [0, []];
  slices = new Slices({ now: () => 0, elapsed: () => now });
});
afterEach(() => jest.useRealTimers());

const startJobs = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, n) =>
      slices.run(() => {
        now += 5;
        done.push(n);
      }),
    ),
  );

test("work past the end of a slice waits for the next, and keeps its order", async () => {
  const all = startJobs(8);
  expect(done).toEqual([0, 1, 2]);
  await jest.runAllTimersAsync();
  await all;
  expect(done).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test("work that is waiting goes on, with no timer, once nobody is looking", async () => {
  const all = startJobs(8);
  slices.setWatched(false);
  await all;
  expect(done).toHaveLength(8);
});

test("a list is worked through in order, across slices and waits", async () => {
  const all = slices.each([0, 1, 2, 3, 4, 5], (n) => {
    now += 5;
    if (n !== 4) return void done.push(n);
    return new Promise((wake) => setTimeout(wake, 50)).then(() => done.push(n));
  });
  await Promise.resolve();
  expect(done).toEqual([0, 1, 2]);
  await jest.runAllTimersAsync();
  await all;
  expect(done).toEqual([0, 1, 2, 3, 4, 5]);
});
