import { errorCode } from "@alcove/client";
import { hostOf, isolate, LIMITS, sanitizeLine } from "@alcove/protocol";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { recordCrash } from "./state/crashLog";
import { MISMATCH_TEXT } from "./versionWording";
import type {
  LineRow,
  MessageRow,
  ErrorCode,
  RoomListing,
} from "@alcove/client";
import type {
  AddressReading,
  Excess,
  InviteProblem,
  PhraseProblem,
  Retention,
} from "@alcove/protocol";

export const ERROR_TEXT: Record<ErrorCode, string> = {
  unreachable: "Server unreachable",
  ...MISMATCH_TEXT,
  "not-alcove": "That address answers, but it isn't an Alcove server.",
  refused:
    "The server refused the request. Ask its host to check its public address.",
  "server-failed": "The server had a problem. Try again in a moment.",
  "false-answer": "The server's answer didn't verify, so it was ignored.",
  "backup-unreadable":
    "The backup on the server is damaged, or from a newer Alcove. It has been left as it is.",
  "device-storage":
    "This device couldn't save or read Alcove's data. Free some space and try again.",
  "device-full":
    "This device has no space left for Alcove. Free some, and try again.",
  "device-erased":
    "The browser has erased Alcove's data. Reload, then restore with your phrase.",
  closed: "This room is no longer on this device.",
  unconfirmed:
    "The server didn't answer, so this may or may not have happened. Alcove won't send it again by itself.",
  wiped: "The history was wiped while it was on its way.",
  "too-late": "It's too late to cancel: the server may already have it.",
  "member-gone": "They're no longer in the room.",
  "bad-pin": "A PIN is 6 digits.",
  "wrong-pin": "Wrong PIN",
  "must-wait": "Too many wrong PINs. Wait, then try again.",
  "biometrics-changed":
    "This phone's fingerprints or face have changed. Enter your PIN, then turn biometrics on again in Settings.",
  blank: "This can't be empty.",
  "too-long": "That's too long.",
  "not-an-emoji": "A reaction is one emoji.",
  "too-many-reactions": `You can add up to ${LIMITS.reactionsPerPerson} reactions to a message.`,
  "not-admin": "Only the room's creator can do that.",
  "already-paired": "A one-to-one admits one other person, and this one has.",
  "room-too-new": "Update Alcove to make that change to this room.",
  "read-only": "This room is read-only.",
  "message-gone": "That message is no longer here.",
  "file-too-large": "File too large (max 100 MB)",
  "file-damaged":
    "This file was changed or cut short on the way, so none of it was opened.",
  "file-gone": "This file is no longer there.",
  cancelled: "Cancelled",
  "unknown-blob": "The server no longer has the uploaded file.",
  "voice-full": `Voice room full (${LIMITS.voiceSeats}/${LIMITS.voiceSeats})`,
  "token-needed":
    "This server needs a token to create rooms. Get it from the host.",
  "too-many-rooms":
    "Too many rooms were created from your network today. Alcove will try again when it next connects.",
  "too-many-settings":
    "You've changed many settings here. Try again once the room's creator has been online.",
  behind:
    "The server has lost part of this room. It comes back when the creator or an earlier member connects, and waiting messages go then. If it doesn't, leave and ask for a new invite.",
  "room-storage-full":
    "This room has used all its storage on the server. Delete some files, or wipe its history.",
  "server-full": "The server has no storage left. Tell its host.",
  "slow-down":
    "The server has asked Alcove to slow down. It will go on shortly.",
  malformed: "The server couldn't read the request.",
  "too-large": "That's more than the server accepts.",
  "bad-signature":
    "The server didn't accept this device's signature. Ask its host to check its public address.",
  "unknown-room": "The server doesn't have this room.",
  "not-member": "You're not a member of this room.",
  "not-yours": "Only its sender can delete a message.",
  "stale-epoch": "The room's key has changed. Try again.",
  unaccounted: "The room changed meanwhile. Try again.",
  "invite-ended":
    "This invite has been revoked or already used. Ask for a new link.",
  "room-full": `This room is full (${LIMITS.members.toLocaleString("en")} members).`,
  "hand-over-first":
    "Hand the room over before you leave: choose someone in the member list.",
  busy: "The server is busy. Try again in a moment.",
  storage: "The server couldn't store that. Its disk may be full.",
};

/** It may be read long after, and by someone who has come back to the room. */
export const notSentText = (code: ErrorCode) =>
  code === "not-member" ? "You were no longer in the room." : ERROR_TEXT[code];

export const cannotReach = (server: string) => `Can't reach ${hostOf(server)}`;

/** A failure that is already in words for the user. */
export class UserFacingError extends Error {}

export function explain(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const code = errorCode(error);
  if (code) return ERROR_TEXT[code];
  recordCrash(error);
  return "Something went wrong. Please try again.";
}

export const ADDRESS_PROBLEMS: Record<
  Extract<AddressReading, { ok: false }>["reason"],
  string
> = {
  empty: "Enter the server's address.",
  "not-https": "The address must use https.",
  "has-path": "Leave out everything after the server's name and port.",
  malformed: "That isn't a server address. It looks like chat.example.org.",
};

export const INVITE_PROBLEMS: Record<InviteProblem, string> = {
  "not-an-invite": "That isn't an Alcove invite link.",
  "cut-off": "This link is cut off. Ask for it again, and copy all of it.",
  damaged: "This link was changed on its way here. Ask for it again.",
  "newer-version": "This link needs a newer version of Alcove.",
  "not-https": "This link's server doesn't use https, so it can't be opened.",
};

export function phraseCause(problem: PhraseProblem): string {
  switch (problem.reason) {
    case "unknown-word": {
      const hint = problem.near.length
        ? ` Did you mean ${problem.near.join(", ")}?`
        : "";
      return `Word ${problem.position}, “${problem.word.slice(0, 20)}”, isn't on the word list.${hint}`;
    }
    case "word-count":
      return `A phrase has 24 words, and this has ${problem.count}.`;
    case "numbering":
      return `The numbering goes wrong at ${problem.number}. Each of 1 to 24 needs one word.`;
    case "checksum":
      return "Every word is on the list, but the checksum fails. One is wrong, or two have changed places.";
  }
}

export const RETENTION_LABELS: Record<Retention, string> = {
  off: "Off",
  "1d": "1 day",
  "7d": "7 days",
  "30d": "30 days",
  "1y": "1 year",
};

/** What stands for a message that has no text of its own. */
export const STAND_INS: Record<MessageRow["type"], string> = {
  text: "",
  image: "Photo",
  file: "File",
  deleted: "Message deleted",
  unreadable: "This message can't be shown",
};

export const who = (name: string | null) =>
  name === null ? "You" : isolate(name);

export const roomTitle = ({
  title,
  kind,
}: Pick<RoomListing, "title" | "kind">) =>
  title || (kind === "direct" ? "New one-to-one" : "Unnamed room");

export const count = (amount: number, noun: string) =>
  `${amount.toLocaleString("en")} ${noun}${amount === 1 ? "" : "s"}`;

/** How much of a limit a text takes: "3,900 of 4,000 characters". */
export function describeLength({ unit, amount, most }: Excess): string {
  const share = `${amount.toLocaleString("en")} of ${most.toLocaleString("en")} ${unit}`;
  return unit === "bytes"
    ? `${share}. Emoji and some letters take several each.`
    : share;
}

export function describeLine({ actor, subject, event }: LineRow): string {
  const name = who(actor);
  const other = subject === null ? "you" : isolate(subject);
  const summary = event.isSummary && describeState(event);
  if (summary) return summary;
  switch (event.type) {
    case "joined":
    case "left":
      return `${name} ${event.type}`;
    case "added":
      return `${name} added ${other}`;
    case "arrived":
      return `${subject === null ? "You are" : `${other} is`} now in the room`;
    case "gone":
      return `${subject === null ? "You are" : `${other} is`} no longer in the room`;
    case "removed":
      return event.isByEndedLink
        ? `${who(subject)} came in by a link that had ended, and ${subject === null ? "were" : "was"} put out`
        : `${name} removed ${other}`;
    case "returned":
      return `The server had lost messages from ${name}. They are back above, starting ${moment(event.from)}`;
    case "handed-over":
      return `${name} handed the room over to ${other}`;
    case "invites-ended":
      return "The invite link ended with this change of members";
    case "name":
      return `${name} renamed the room to ${quoted(event.value)}`;
    case "nickname":
      return `${actor === null ? "You are" : `${quoted(event.before)} is`} now called ${quoted(event.value)}`;
    case "retention":
      return event.value === "off"
        ? `${name} turned off disappearing messages`
        : `${name} set new messages to disappear after ${RETENTION_LABELS[event.value]}`;
    case "ice":
      return `${name} ${event.value.length ? "shared a TURN server with" : "removed the TURN servers of"} the room`;
  }
}

/** For a change that this device knows only the outcome of. */
function describeState(event: LineRow["event"]): string | undefined {
  switch (event.type) {
    case "name":
      return `The room is now called ${quoted(event.value)}`;
    case "nickname":
      return `The room's creator now lists ${quoted(event.before)} as ${quoted(event.value)}`;
    case "retention":
      return event.value === "off"
        ? "Disappearing messages are now off"
        : `New messages now disappear after ${RETENTION_LABELS[event.value]}`;
    case "ice":
      return "The room's TURN servers have changed";
  }
}

const quoted = (text: string) => `“${isolate(sanitizeLine(text))}”`;

// A formatter keeps the zone that it was made in, so this one is given local time as UTC.
const clock = new Intl.DateTimeFormat(undefined, {
  timeZone: "UTC",
  hour: "numeric",
  minute: "2-digit",
});

export const timeOfDay = (at: number) =>
  clock.format(at - new Date(at).getTimezoneOffset() * 60_000);

export function dayLabel(at: number): string {
  if (isToday(at)) return "Today";
  if (isYesterday(at)) return "Yesterday";
  return format(at, isThisYear(at) ? "EEEE d MMMM" : "d MMMM yyyy");
}

export const moment = (at: number) =>
  `${format(at, "d MMM yyyy")}, ${timeOfDay(at)}`;

export function shortTime(at: number): string {
  if (isToday(at)) return timeOfDay(at);
  return format(at, isThisYear(at) ? "d MMM" : "d MMM yyyy");
}

export function countdown(seconds: number): string {
  if (seconds <= 300) return `${seconds} s`;
  const minutes = Math.ceil(seconds / 60);
  return minutes < 120
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function fileSize(bytes: number): string {
  if (bytes < 1024) return count(bytes, "byte");
  const [amount, unit] =
    bytes < 1024 ** 2 ? [bytes / 1024, "KB"] : [bytes / 1024 ** 2, "MB"];
  return `${amount.toFixed(amount < 10 ? 1 : 0)} ${unit}`;
}
