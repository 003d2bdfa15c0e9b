import { useSyncExternalStore } from "react";
import { account } from "./account";

/** No event tells of a new time zone, and a timer for midnight misses a changed clock. */
const POLL_MS = 2000;
const HALF_YEAR_MS = 182 * 86_400_000;

/** Today's date and the zone. Two zones may differ in one season only. */
function readCalendar(): string {
  const now = new Date();
  const otherSeason = new Date(now.getTime() - HALF_YEAR_MS);
  return `${now.toDateString()} ${now.getTimezoneOffset()} ${otherSeason.getTimezoneOffset()}`;
}

const listeners = new Set<() => void>();
let calendar = readCalendar();
let poll: ReturnType<typeof setInterval> | undefined;

function check(): void {
  const before = calendar;
  calendar = readCalendar();
  if (calendar === before) return;
  // An open room groups its rows by the local day.
  account.store.getState().messenger?.redraw();
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) {
    poll = setInterval(check, POLL_MS);
    check();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(poll);
  };
}

/** For whatever shows a date or a time: draws it again at midnight, and in a new time zone. */
export function useCalendar(): void {
  useSyncExternalStore(subscribe, () => calendar);
}
