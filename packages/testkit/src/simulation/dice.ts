import { createHash } from "node:crypto";

/** Gives a number below its argument. */
export type Dice = (below: number) => number;

export function diceFor(name: string): Dice {
  let rolls = 0;
  return (below) =>
    createHash("sha256").update(`${name} ${rolls++}`).digest().readUInt32BE() %
    below;
}

/** Always one roll, so that the length of a list changes no later one. */
export const pick = <T>(roll: Dice, items: readonly T[]): T | undefined =>
  items[roll(720_720) % items.length];

export const oneOf = <T>(roll: Dice, ...items: [T, ...T[]]) =>
  pick(roll, items) as T;
