import { simulate } from "@alcove/testkit/simulation";

// Two restores under a hostile member, two under honest members, and none.
test.each([2, 9, 15])(
  "under the faults of seed %d, all members agree and nothing acked is lost",
  (seed) => expect(simulate(seed)).resolves.toBeUndefined(),
);
