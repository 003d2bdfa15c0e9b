import { LRUCache } from "lru-cache";

interface Count {
  total: number;
  resetsInMs: number;
}

/** Counts in fixed windows. */
export interface Counters {
  add(key: string, amount: number, windowMs: number): Promise<Count>;
}

export function memoryCounters(): Counters {
  const windows = new LRUCache<string, { total: number; endsAt: number }>({
    max: 100_000,
  });
  return {
    async add(key, amount, windowMs) {
      const now = performance.now();
      let window = windows.get(key);
      if (!window || window.endsAt <= now)
        windows.set(key, (window = { total: 0, endsAt: now + windowMs }));
      return {
        total: (window.total += amount),
        resetsInMs: Math.ceil(window.endsAt - now),
      };
    },
  };
}
