import { randomNickname } from "@alcove/client";
import { excessOf, sanitizeLine, TEXT_LIMITS } from "@alcove/protocol";
import { ports } from "../../state/ports";
import { describeLength } from "../../wording";
import type { TextLimit } from "@alcove/protocol";

export const NICKNAME_FIELD = {
  label: "Your name in this room",
  hint: "Only this room's members see it. Other rooms know you by other names.",
  selectTextOnFocus: true,
  autoComplete: "off",
} as const;

export const offerNickname = () => randomNickname(ports.crypto.random(2));

function problemWith(typed: string, limit: TextLimit): string | null {
  const name = sanitizeLine(typed);
  if (!name) return "Enter a name.";
  const excess = excessOf(name, limit);
  if (!excess) return null;
  return excess.unit === "characters"
    ? `Use at most ${excess.most} characters.`
    : `Too long: ${describeLength(excess)}`;
}

export const nicknameProblem = (name: string) =>
  problemWith(name, TEXT_LIMITS.nickname);
export const roomNameProblem = (name: string) =>
  problemWith(name, TEXT_LIMITS.roomName);
