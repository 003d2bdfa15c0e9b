import { simulate } from "@alcove/testkit/simulation";

test.each([1, 2, 3, 145])(
  "under the faults of seed %d, all members agree and nothing acked is lost",
  (seed) => expect(simulate(seed)).resolves.toBeUndefined(),
);
