import { count, who } from "../../wording";
import type { Chip } from "@alcove/client";

const MOST_NAMES = 8;

/** Who is behind a chip, in one sentence however many they are. */
export function describeReactors({ emoji, names, isMine }: Chip): string {
  const others = names.filter((name) => name !== null);
  const all = (isMine ? [null, ...others] : others).map(who);
  const named = all.slice(0, MOST_NAMES);
  const last =
    all.length > MOST_NAMES
      ? count(all.length - MOST_NAMES, "other")
      : named.pop();
  const people = named.length > 0 ? `${named.join(", ")} and ${last}` : last;
  return `${people} reacted with ${emoji}`;
}
