// What a restore must not undo, as long as any device is left that can give it back.
import assert from "node:assert/strict";
import { answerTo, epochsOf } from "./requests";
import { ends } from "./truth";
import type { Request } from "./chronicle";
import type { Ending } from "./ending";
import type { Row } from "./exposedServer";
import type { Member } from "@alcove/protocol";

/** Whether a hand-over came back that knew nothing of this epoch by the former admin. */
function wasOutranked({ allTurns }: Ending, links: number, hash?: string) {
  function leadsBackTo(id: string | null): boolean {
    const { record } = allTurns.find((turn) => turn.id === id) ?? {};
    return (
      record?.type === "epoch" &&
      (id === hash || leadsBackTo(record.fields.previous))
    );
  }
  return allTurns.some(
    ({ id, was, before, after }) =>
      was !== null &&
      before?.succession.length === links &&
      after.succession.length > links &&
      !leadsBackTo(id),
  );
}

/** A server that has lost a join turns its leave down, and the leaver has erased the room by then. */
function leftWhileLost(
  { story, allTurns }: Ending,
  owner: string,
  member: Member,
) {
  const arrivals = allTurns.filter(
    ({ before, after }) =>
      before?.members[member.id]?.stay !== member.stay &&
      after.members[member.id]?.stay === member.stay,
  );
  const back = arrivals.slice(1).at(-1);
  return story.leaves.some(
    (leave) =>
      back &&
      leave.owner === owner &&
      leave.outcome === "done" &&
      allTurns.indexOf(back) >= leave.turnsBefore,
  );
}

/** Whether the roster has someone whose exit was lost, and seen by no device that remains. */
export function isOutUnseen(ending: Ending, owner: string): boolean {
  const { roster, allTurns, story, survives } = ending;
  const member = roster.get(owner);
  const exits = allTurns.filter(
    (turn) => member && ends(turn, member.id, member.stay),
  );
  if (member && leftWhileLost(ending, owner, member)) return true;
  if (!member || exits.length === 0) return false;
  return (
    exits.every(
      ({ id, kind, after }) =>
        kind === "epoch" && wasOutranked(ending, after.succession.length, id),
    ) ||
    !story.memories.some(
      (memory) => survives(memory) && memory.endedStays.has(member.stay),
    )
  );
}

async function checkAcks(ending: Ending): Promise<void> {
  const { story, roomId, log, archive, taken, wipedThrough } = ending;
  const ids = new Set(log.map(({ id }) => id));
  assert.equal(ids.size, log.length, "A record was stored twice.");
  for (const ack of story.acks) {
    const { id, seq, device } = ack;
    const isIt = (row: Row) => row.id === id && row.place === seq;
    const isBarred = (row: Row) => row.id.startsWith(`${id} `);
    assert(taken.some(isIt) || taken.some(isBarred), "An ack was false.");
    const wasLost = !archive.some((row) => row.seq === seq);
    const fate = async () => {
      if (log.some(isIt)) return "given back";
      // With the clock behind, that takes in what was sent after the restore.
      if (seq <= wipedThrough) return "wiped";
      assert(wasLost, `The acked ${id} was lost or moved.`);
      // Its device died or failed before it had saved the ack.
      if (archive.some((row) => row.id === id)) return "sent anew";
      if (story.deleted.has(id)) return "deleted";
      if (!ending.survives(ack)) return "lost with its author";
      const { outbox } = await device.state(roomId);
      if (outbox.find(id)?.failure) return "shown as failed";
      const body = ending.opened.find((row) => row.id === id)?.body;
      const target = body && "target" in body ? body.target : undefined;
      if (target && target.seq <= wipedThrough) return "wiped";
      if (body?.type === "reaction" && story.deleted.has(body.target.id))
        return "deleted";
      // Devices keep the first delete of a message, which does the work of both.
      const isTarget = (row: Row) => row.id === target?.id && row.bytes;
      if (body?.type === "delete" && !log.some(isTarget)) return "deleted";
      assert.fail(`The acked ${body?.type} ${id} at ${seq} is lost.`);
    };
    const end = await fate();
    if (wasLost) story.count(`lost ack ends ${end}`);
  }
}

async function checkErasures(ending: Ending): Promise<void> {
  const { story, roomId, log, archive, opened, survives } = ending;
  assert(
    log.every((it) => it.kind !== "content" || it.place > ending.wipedThrough),
    "The server holds what was wiped.",
  );
  const honest = [...story.ids.values()];
  for (const id of story.deleted) {
    const deletes = opened.filter(
      ({ body, senderId }) =>
        body.type === "delete" &&
        body.target.id === id &&
        honest.includes(senderId),
    );
    const isKnown =
      deletes.some((it) => archive.some((row) => row.id === it.id)) ||
      story.memories.some((it) => survives(it) && it.deleted.has(id));
    if (deletes.some(({ seq }) => !archive.some((row) => row.seq === seq)))
      story.count(`lost delete ends ${isKnown ? "in force" : "unseen"}`);
    if (!isKnown) continue;
    assert(
      !log.some((row) => row.id === id && row.bytes),
      `The deleted ${id} is back on the server.`,
    );
    const isWiped = ending.taken.some(
      (row) => row.id === id && row.place <= ending.wipedThrough,
    );
    for (const { device, owner } of story.players) {
      const start = ending.roster.get(owner)?.start ?? Infinity;
      const isTold = deletes.some((it) => it.place > start);
      if (!isTold || !device.messenger.membership.isMember(roomId)) continue;
      // After a wipe, a sender who missed the ack has it as not sent.
      const rows = (await device.messages(roomId)).filter(
        ({ ref }) => ref.seq !== "queued" || !isWiped,
      );
      assert(
        !rows.some(({ key, text }) => key === id && text),
        `${owner}, on device ${story.players.findIndex((it) => it.device === device)}, shows the deleted ${id}.`,
      );
    }
  }
}

function stillHolds({ governance }: Ending, { wish, known }: Request) {
  if (!known) return true;
  switch (wish.type) {
    case "invite":
      return true;
    case "revoke":
      return known.invites.every(({ id }) =>
        governance.invites.every((it) => it.id !== id),
      );
    case "wipe":
      return (governance.wipe?.through ?? 0) > (known.wipe?.through ?? 0);
    case "hand-over":
      return governance.succession.length > known.succession.length;
    case "remove":
      return (
        governance.members[wish.memberId]?.stay !==
        known.members[wish.memberId]?.stay
      );
  }
}

export async function checkSurvival(ending: Ending): Promise<void> {
  await checkAcks(ending);
  await checkErasures(ending);
  for (const request of ending.story.requests) {
    if (request.outcome !== "done" || stillHolds(ending, request)) continue;
    const links = request.known?.succession.length ?? 0;
    // They had left already, and were handed the room while that was lost.
    const { wish } = request;
    const isHeir = ending.allTurns.some(
      ({ after, seq }) =>
        wish.type === "remove" &&
        after.adminId === wish.memberId &&
        seq > request.answeredAtSeq &&
        ending.story.leaves.some(({ state }) => state.me.id === after.adminId),
    );
    const answer = answerTo(ending, request);
    const wasLost = !answer || !ending.turns.includes(answer);
    const own = epochsOf(ending, request).find((hash) =>
      ending.allTurns.some(({ id }) => id === hash),
    );
    const isVoid =
      (wasLost && !ending.survives(request)) ||
      wasOutranked(ending, links, own ?? answer?.after.hash) ||
      isHeir;
    assert(
      isVoid,
      `The ${request.wish.type} of ${request.startedAt} is undone.`,
    );
    ending.story.count("lost request ends void");
  }
}
