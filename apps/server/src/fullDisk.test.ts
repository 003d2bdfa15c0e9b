import { existsSync, readdirSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { readRecord, toHex } from "@alcove/protocol";
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  mock,
  spyOn,
  test,
} from "bun:test";
import {
  foundedRoom,
  narrow,
  recordIn,
  startScratchServer,
} from "../test/harness";
import * as backend from "./backend";
import { blobIdFor } from "./blobs/ids";
import { crypto } from "./crypto";
import type { ScratchServer, TestRoom } from "../test/harness";
import type { Sql } from "./db/sql";
import type { Bytes, ServerEvent } from "@alcove/protocol";
import type { Mock } from "bun:test";

const ALWAYS_FULL = "/dev/full";

describe.skipIf(Boolean(process.env.ALCOVE_TEST_CLUSTER))("a full disk", () => {
  let server: ScratchServer, room: TestRoom, sql: Sql;
  let logged: Mock<typeof console.error>;
  beforeEach(async () => {
    // A page limit binds one connection only, so it must be the server's own.
    const opening = spyOn(backend, "openBackend");
    server = await startScratchServer();
    ({ sql } = await (opening.mock.results[0]
      ?.value as Promise<backend.Backend>));
    room = await foundedRoom(server.url);
    logged = spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(async () => {
    mock.restore();
    await server.dispose();
  });

  async function leaveFreePages(count: number) {
    const [row] = await sql.query<{ page_count: number }>("PRAGMA page_count");
    const used = row?.page_count ?? 0;
    await sql.commit([[`PRAGMA max_page_count = ${used + count}`]]);
  }
  const long = () =>
    room.seal(room.admin, { type: "text", text: "x".repeat(4000) });
  function idOf(bytes: Bytes) {
    const record = readRecord(bytes);
    return record.type === "envelope" ? record.fields.id : "";
  }
  async function storedIds() {
    const page = await room.line.ask({
      ...{ type: "page", roomId: room.roomId, stream: "content" },
      ...{ after: 0, through: 2 ** 53 - 1, from: "oldest", limit: 500 },
    });
    return narrow("records", page).entries.map(({ record }) => idOf(record));
  }

  test("refuses messages in words, loses nothing acked, and takes them once there is room", async () => {
    const bo = await room.member();
    const records = Array.from({ length: 20 }, long);
    const ids = records.map(({ fields }) => fields.id);
    await leaveFreePages(12);
    const answers: ServerEvent[] = [];
    for (const record of records) answers.push(await room.line.send(record));
    const acked = answers.findIndex(({ type }) => type !== "ack");
    expect(acked).toBeGreaterThan(0);
    for (const answer of answers.slice(acked))
      expect(answer).toMatchObject({ type: "refused", code: "storage" });
    expect(logged).toHaveBeenLastCalledWith(
      expect.stringContaining("SQLITE_FULL"),
    );
    expect(await storedIds()).toEqual(ids.slice(0, acked));
    expect((await fetch(`${server.url}/health`)).status).toBe(200);

    await leaveFreePages(10_000);
    for (const record of records.slice(acked))
      expect(await room.line.send(record)).toMatchObject({ type: "ack" });
    expect(await storedIds()).toEqual(ids);
    await bo.line.ask({ type: "ping" });
    expect(
      bo.line.heard
        .filter(({ type }) => type === "message")
        .map(recordIn)
        .map(idOf)
        .filter((id) => ids.includes(id)),
    ).toEqual(ids);
  });

  test("a refused key change leaves the old key in force", async () => {
    await leaveFreePages(0);
    // Short records take up what is left inside the last page.
    const short = () => room.seal(room.admin, { type: "text", text: "x" });
    while ((await room.line.send(short())).type === "ack");
    const rotation = await room.rotation();
    expect(await room.line.send(rotation)).toMatchObject({ code: "storage" });
    await leaveFreePages(10_000);
    expect(await room.line.send(short())).toMatchObject({ type: "ack" });
    expect(await room.line.send(rotation)).toMatchObject({ type: "ack" });
  });

  test.skipIf(!existsSync(ALWAYS_FULL)).each([5000, 3_000_000])(
    "refuses an upload of %d bytes in words, and keeps nothing of it",
    async (size) => {
      const bytes = new Uint8Array(size).fill(7);
      const folder = join(server.dataDir, backend.BLOBS_FOLDER);
      const usedBytes = () => server.sql.query("SELECT used_bytes FROM rooms");
      const before = await usedBytes();
      // The next blob's file is one where the kernel answers ENOSPC.
      const salt = crypto.random(8);
      const id = blobIdFor(room.admin.id, toHex(salt));
      symlinkSync(ALWAYS_FULL, join(folder, id));
      spyOn(crypto, "random").mockReturnValueOnce(salt);

      const answer = await room.upload(room.admin, bytes);
      expect([answer.status, await answer.text()]).toEqual([
        507,
        JSON.stringify({ code: "storage" }),
      ]);
      expect(logged).toHaveBeenCalledWith(expect.stringContaining("ENOSPC"));
      expect(readdirSync(folder)).toEqual([]);
      expect(await usedBytes()).toEqual(before);

      const { blobId } = await (await room.upload(room.admin, bytes)).json();
      const copy = await room.download(room.admin, blobId);
      expect(await copy.bytes()).toEqual(bytes);
    },
  );
});
