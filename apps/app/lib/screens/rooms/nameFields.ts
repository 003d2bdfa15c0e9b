import { randomNickname } from "@alcove/client";
import { countCharacters, isBlank, LIMITS } from "@alcove/protocol";
import { account } from "../../state/account";

export const NICKNAME_FIELD = {
  label: "Your name in this room",
  hint: "Only this room's members see it. Other rooms know you by other names.",
  selectTextOnFocus: true,
  autoComplete: "off",
} as const;

export const offerNickname = () =>
  randomNickname(account.ports.crypto.random(2));

function problemWith(name: string, most: number): string | null {
  if (isBlank(name)) return "Enter a name.";
  return countCharacters(name.trim()) > most
    ? `Use at most ${most} characters.`
    : null;
}

export const nicknameProblem = (name: string) =>
  problemWith(name, LIMITS.nicknameCharacters);
export const roomNameProblem = (name: string) =>
  problemWith(name, LIMITS.roomNameCharacters);
