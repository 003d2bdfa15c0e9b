import { afterEach, beforeEach, expect, mock, spyOn, test } from "bun:test";
import { foundedRoom, narrow, startScratchServer } from "../../test/harness";
import type { ScratchServer } from "../../test/harness";

const DAY = 86_400_000;

let server: ScratchServer, error: number;
beforeEach(async () => {
  spyOn(console, "warn").mockImplementation(() => {});
  // It starts two days back, so that the jump lands on the time that requests sign.
  error = -2 * DAY;
  server = await startScratchServer({ now: () => Date.now() + error });
});
afterEach(async () => {
  await server.dispose();
  mock.restore();
});

test("what only a doubted clock would expire stays in pages and can be downloaded", async () => {
  const room = await foundedRoom(server.url);
  error = 0;
  const upload = await room.upload(room.admin, Uint8Array.of(1));
  const { blobId } = await upload.json();
  const expiresAt = Date.now() - DAY;
  const { seq } = narrow(
    "ack",
    await room.line.send(room.attach(room.admin, blobId, { expiresAt })),
  );
  await server.purge();

  const page = await room.line.ask({
    ...{ type: "page", roomId: room.roomId, stream: "content" },
    ...{ after: 0, through: seq, from: "oldest", limit: 10 },
  });
  expect(narrow("records", page).entries).toMatchObject([{ seq }]);
  expect((await room.download(room.admin, blobId)).status).toBe(200);
});
