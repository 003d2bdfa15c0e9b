import { create } from "zustand";
import { host } from "../platform/host";
import { newBuild } from "../platform/newBuild";
import type { Messenger } from "@alcove/client";

const FRESH_FOR_MS = 60 * 60_000;

export const useHasNewBuild = create<boolean>(() => false);

let lookedAt = Date.now();

async function look(): Promise<void> {
  const isServed = await newBuild.isServed();
  if (isServed === null) return;
  lookedAt = Date.now();
  useHasNewBuild.setState(isServed, true);
}

/** A new build means a restart, so the time to look is when the page's server is back. */
export function watchForNewBuild({ store }: Messenger): void {
  const server = host.defaultServer;
  const answerIn = ({ reach, mismatches } = store.getState()) =>
    mismatches[server] ?? reach[server] === "online";
  if (answerIn()) void look();
  store.subscribe((now, before) => {
    if (answerIn(now) && answerIn(now) !== answerIn(before)) void look();
  });
}

/** For a page that has no connection to the server that it came from. */
export function lookForNewBuildIfDue(): void {
  if (Date.now() - lookedAt > FRESH_FOR_MS) void look();
}
