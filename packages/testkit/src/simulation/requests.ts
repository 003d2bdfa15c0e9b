// The admin's requests that were called done are in the log, and no others are.
import assert from "node:assert/strict";
import { areInvitesEnded, isWipe } from "@alcove/protocol";
import { ends } from "./truth";
import type { Request } from "./chronicle";
import type { Ending } from "./ending";
import type { Turn } from "./truth";

/** What an epoch does beyond changing the key, as `wishOf` spells it. */
function effectOf({ allTurns }: Ending, turn: Turn): string | null {
  const { record, before, after } = turn;
  if (record.type !== "epoch" || !before) return null;
  const exits = Object.values(before.members).filter(
    ({ id }) => !after.members[id],
  );
  // Unasked, it puts out whomever another line of epochs has put out, or never let in.
  const removed = exits.find(
    ({ id, stay }) =>
      !allTurns.some((it) => it.id !== turn.id && ends(it, id, stay)) &&
      before.forks.length === 0,
  )?.id;
  const earlier = before.invites.map(({ id }) => id);
  if (isWipe(record.fields)) return "wipe";
  if (removed) return `remove ${removed}`;
  if (after.adminId !== before.adminId) return `hand-over ${after.adminId}`;
  if (after.invites.some(({ id }) => !earlier.includes(id))) return "invite";
  // After a leave, any key change ends the invites.
  const isRevoked = after.invites.length < earlier.length;
  const isForced =
    areInvitesEnded(before) || exits.length > 0 || before.isRestored;
  return isRevoked && !isForced ? "revoke" : null;
}

const wishOf = ({ wish }: Request) =>
  "memberId" in wish ? `${wish.type} ${wish.memberId}` : wish.type;

function grants({ after }: Turn, { wish, known }: Request): boolean {
  if (!known) return false;
  switch (wish.type) {
    case "invite":
      return after.invites.length > 0;
    case "revoke":
      return known.invites.every(({ id }) =>
        after.invites.every((it) => it.id !== id),
      );
    case "wipe":
      return (after.wipe?.number ?? 0) > known.number;
    case "hand-over":
      return after.adminId === wish.memberId;
    case "remove":
      return (
        after.members[wish.memberId]?.stay !==
        known.members[wish.memberId]?.stay
      );
  }
}

/** The last record that the device had read when it answered. */
export const answerTo = ({ allTurns }: Ending, { answeredAtSeq }: Request) =>
  allTurns.find(({ seq }) => seq === answeredAtSeq);

/** The epochs that left its device while it waited. */
export const epochsOf = ({ story }: Ending, request: Request) =>
  story.epochs.flatMap(({ hash, device, at }) =>
    device === request.device && request.startedAt < at && at < request.endedAt
      ? hash
      : [],
  );

/** Whether the room was as asked at some point between the question and the answer. */
function wasGranted(turns: Turn[], request: Request): boolean {
  const { known, answeredAtSeq } = request;
  const answered = turns.findIndex(({ seq }) => seq === answeredAtSeq);
  const asked = turns.findIndex(
    ({ after }) =>
      after.hash === known?.hash &&
      after.unsettled.length === known.unsettled.length,
  );
  // After a restore, what the device knew need not be a point of this line.
  const from = asked < 0 || asked > answered ? answered : asked;
  return turns.slice(from, answered + 1).some((it) => grants(it, request));
}

export function checkRequests(ending: Ending): void {
  const { story, lines, allTurns } = ending;
  const { requests, epochs } = story;
  for (const request of requests) {
    if (request.outcome !== "done") continue;
    // Its own epoch may have been undone before the answer, or lost and back as a fork.
    const own = epochsOf(ending, request);
    assert(
      lines.some((turns) => wasGranted(turns, request)) ||
        allTurns.some(
          (turn) =>
            (!ending.turns.includes(turn) ||
              turn.seq <= request.answeredAtSeq) &&
            own.includes(turn.id) &&
            grants(turn, request),
        ),
      `A ${request.wish.type} was called done, and is not in the log.`,
    );
  }

  // Each change needs a request of its own, whose user was still waiting when it left.
  const unused = new Set(
    requests
      .filter(({ outcome }) => outcome === "done" || outcome === "unconfirmed")
      .sort((a, b) => a.endedAt - b.endedAt),
  );
  const undone = new Set(
    requests.filter((request) => {
      const answer = answerTo(ending, request);
      const isDead =
        request.wish.type === "invite" &&
        answer &&
        areInvitesEnded(answer.after);
      const holds = answer && grants(answer, request) && !isDead;
      return !unused.has(request) && !holds;
    }),
  );
  const wipedAt = allTurns
    .filter((turn) => effectOf(ending, turn) === "wipe")
    .flatMap(({ id }) => epochs.findLast(({ hash }) => hash === id)?.at ?? []);
  for (const turn of allTurns) {
    if (allTurns.find(({ id }) => id === turn.id) !== turn) continue;
    const effect = effectOf(ending, turn);
    if (!effect) continue;
    const left = epochs.findLast(({ hash }) => hash === turn.id);
    // One that a restore or a wipe took before its device had heard is called failed.
    const takenAt = ending.turns.includes(turn)
      ? wipedAt
      : [...wipedAt, ...story.restoredAt];
    const voided = [...undone].filter(({ endedAt }) =>
      takenAt.some((at) => left && left.at < at && at < endedAt),
    );
    const cause = [...unused, ...voided].find(
      (request) =>
        wishOf(request) === effect &&
        request.device === left?.device &&
        request.startedAt < left.at &&
        left.at < request.endedAt,
    );
    assert(
      cause,
      `A ${effect} that failed, or was replayed, left at ${left?.at} and landed.`,
    );
    unused.delete(cause);
    undone.delete(cause);
    if (cause.outcome === "unconfirmed") story.count("unconfirmed, and landed");
  }
}
