import { LIMITS, pack, readClientFrame, REFUSALS } from "@alcove/protocol";
import { afterAll, beforeAll, expect, spyOn, test } from "bun:test";
import * as fc from "fast-check";
import { damaged, misshapen } from "../../../../packages/testkit/src/fuzz";
import {
  foundedRoom,
  refusalCode,
  startScratchServer,
} from "../../test/harness";
import type { Line, ScratchServer, TestRoom } from "../../test/harness";
import type { Bytes, MemberKeys } from "@alcove/protocol";

let server: ScratchServer;
beforeAll(async () => {
  server = await startScratchServer({
    limits: { maxEventsPerMinute: Infinity },
  });
});
afterAll(() => server.dispose());

const text = (room: TestRoom, by: MemberKeys) =>
  room.seal(by, { type: "text", text: "hi" });

function trueEvents(
  room: TestRoom,
  { line, keys }: { line: Line; keys: MemberKeys },
) {
  const { roomId } = room;
  return [
    { type: "ping" },
    line.prove("subscribe", keys, roomId),
    line.prove("invite", keys, roomId),
    { type: "watch", roomId, on: true },
    { type: "send", record: text(room, keys).bytes, repair: false, token: "" },
    { type: "voice", roomId, callId: keys.id, isResuming: false },
    { type: "signal", roomId, to: room.admin.id, sealed: Uint8Array.of(1) },
    {
      ...{ type: "page", roomId, stream: "content", from: "oldest" },
      ...{ after: 0, through: 9, limit: LIMITS.pageRecords },
    },
  ].map((event) => ({ ...event, ref: 1_000_000 }));
}

/** One for each event, or one null for a frame that cannot be read. */
function refsOwed(frame: Bytes) {
  try {
    return readClientFrame(frame).map(({ ref }) => ref);
  } catch {
    return [null];
  }
}

test.each<[string, (event: object) => fc.Arbitrary<Bytes>]>([
  ["noise", () => fc.uint8Array({ maxLength: 64 })],
  ["damaged bytes", (event) => damaged(pack(event))],
  ["a misshapen event", (event) => misshapen(event).map(pack)],
])(
  "any frame of %s gets a typed answer, and the server goes on",
  async (_, framesLike) => {
    const room = await foundedRoom(server.url);
    const bo = await room.member();
    using logged = spyOn(console, "error");
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(...trueEvents(room, bo).map(framesLike)),
        async (frame) => {
          bo.line.socket.send(Uint8Array.from(frame));
          for (const ref of refsOwed(frame)) {
            const answer = await bo.line.hear(
              (it) => "ref" in it && it.ref === ref,
            );
            const code = refusalCode(answer);
            if (ref === null) expect(code).toMatch(/^(malformed|too-large)$/);
            if (answer.type === "refused")
              expect(REFUSALS).toContain(answer.code);
            // That code stands for an error that no rule foresaw.
            expect(code).not.toBe("storage");
          }
        },
      ),
      { seed: 11, numRuns: 400, endOnFailure: true },
    );
    expect(logged).not.toHaveBeenCalled();
    for (const { line, keys } of [bo, { line: room.line, keys: room.admin }])
      expect(await line.send(text(room, keys))).toMatchObject({ type: "ack" });
  },
  30_000,
);
