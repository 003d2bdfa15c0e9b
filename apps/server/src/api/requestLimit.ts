import { Refusal } from "@alcove/protocol";
import { rateLimit } from "express-rate-limit";
import { MINUTE_MS } from "../limits/guard";
import type { Context } from "../context";
import type { AugmentedRequest } from "express-rate-limit";

export const requestLimit = ({ guard: { counters, limits } }: Context) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: limits.maxRequestsPerMinute,
    legacyHeaders: false,
    // Its warnings would put addresses in the log.
    validate: false,
    store: {
      async increment(address) {
        const { total, resetsInMs } = await counters.add(
          `requests ${address}`,
          1,
          MINUTE_MS,
        );
        return {
          totalHits: total,
          resetTime: new Date(Date.now() + resetsInMs),
        };
      },
      // Called only by options that are not set here.
      decrement() {},
      resetKey() {},
    },
    handler(request, _, next) {
      const resetsAt =
        (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? 0;
      next(new Refusal("slow-down", Math.max(0, resetsAt - Date.now())));
    },
  });
