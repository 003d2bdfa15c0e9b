import { NO_RATE_LIMITS, TestServer } from "@alcove/testkit";
import { simulate } from "@alcove/testkit/simulation";

let server;
beforeAll(async () => (server = await new TestServer(NO_RATE_LIMITS).start()));
afterAll(() => server.dispose());

test.each([1, 2, 3, 43])(
  "under the faults of seed %d, all members agree and nothing acked is lost",
  (seed) => expect(simulate(server, seed)).resolves.toBeUndefined(),
);
