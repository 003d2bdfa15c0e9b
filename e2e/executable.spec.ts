import { spawnSync } from "node:child_process";
import { copyFileSync, existsSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import {
  Device,
  fileSink,
  bytesSource,
  flood,
  scratchFolder,
  poll,
  until,
} from "@alcove/testkit";
import {
  EXECUTABLE,
  freePort,
  makeCertificate,
  serve,
} from "@alcove/testkit/programs";
import { expect, test } from "./support/fixtures";
import { DESKTOP, Person } from "./support/person";

let folder, program;
test.beforeEach(() =>
  copyFileSync(
    EXECUTABLE,
    (program = join((folder = scratchFolder()), "alcove-server")),
  ),
);
test.afterEach(() => rmSync(folder, { recursive: true }));

const run = (...args) =>
  spawnSync(program, args, {
    cwd: folder,
    env: {},
    encoding: "utf8",
    timeout: 20_000,
  });
const start = (port, env = {}) =>
  serve(port, program, ["start", "--port", String(port)], { cwd: folder, env });

test("the executable runs alone, over its own TLS, and asks for the host's token", async ({
  visitor,
  otherServers,
}) => {
  const port = await freePort();
  const { cert, key } = makeCertificate(folder);
  const server = await start(port, {
    ALCOVE_TLS_CERT: cert,
    ALCOVE_TLS_KEY: key,
    ALCOVE_CREATION_TOKEN: "open sesame",
  });
  otherServers.push(`https://localhost:${port}`);
  try {
    const [ann, bo] = await Promise.all(
      [0, 1].map(async () =>
        new Person(
          (await visitor({ ...DESKTOP, ignoreHTTPSErrors: true })).page,
          otherServers[0],
        ).signUp(),
      ),
    );
    await ann.press("Create room");
    await ann.field("Room name").fill("Garden");
    await ann.press("Create");
    await ann.sees(
      "This server needs a token to create rooms. Get it from the host.",
    );
    await ann.press("Enter token");
    for (const token of ["open barley", " open sesame "]) {
      await ann.field("Token").fill(token);
      await ann.press("Create room");
      if (token === "open barley")
        await ann.sees(/^The server didn't accept that token/);
    }
    await bo.join(await ann.page.getByTestId("web-link").innerText(), "Bo");
    await bo.say("over TLS");
    await ann.seesTexts(["over TLS"]);
  } finally {
    expect(await server.stop()).toBe(0);
  }
});

test("a bad setting, a busy port or an unwritable folder gives one clear line", async () => {
  const port = await freePort();
  const server = await start(port);
  writeFileSync(join(folder, "file"), "");
  try {
    for (const [args, line] of [
      [["--port", "http"], /A port is a number/],
      [["--public-url", "http://chat.example.org"], /must be an https address/],
      [["--host", "0.0.0.0"], /needs --public-url/],
      [["--max-room-mb", "lots"], /a number above 0/],
      [["--trusted-proxy", "nginx"], /an IP address, a CIDR range/],
      [["--trusted-proxy", "loopback"], /proxy needs --public-url/],
      [["--tls-cert", "file"], /go together/],
      [
        ["--tls-cert", "file", "--tls-key", "file"],
        /as a PEM certificate and key/,
      ],
      [
        ["--data-dir", "other", "--port", String(port)],
        /port \d+ is already in use/,
      ],
      [
        ["--data-dir", "other", "--port", "0", "--stun-port", String(port)],
        /UDP port \d+ is already in use/,
      ],
      [
        ["--data-dir", "file/data"],
        /Cannot write to the data folder file\/data/,
      ],
      [["--port", "0"], /already running/],
    ]) {
      const { status, stderr } = run("start", ...args);
      expect([status, stderr.trim().split("\n")]).toEqual([
        1,
        [expect.stringMatching(line)],
      ]);
    }
  } finally {
    await server.stop();
  }
});

test("a server restored from an older backup is repaired by its members, and nobody misses a new message", async ({
  world,
}) => {
  const port = await freePort();
  let server = await start(port);
  try {
    const person = () =>
      world.adopt(new Device(`http://localhost:${port}`)).setUp();
    const [ann, bo, cy] = [await person(), await person(), await person()];
    const roomId = await ann.create("Garden", "Ann");
    await bo.join(ann.invite(roomId), "Bo");
    const source = bytesSource(Buffer.from("kept by the backup"));
    await ann.sendFile(roomId, { source, name: "a", mime: "" }, "file");
    await ann.settled(roomId);
    expect(run("status").stdout).toMatch(
      /^Running at .*\nrooms: 1\nrecords: 3\nblobs: 1\n/,
    );
    expect(run("backup", "copy").status).toBe(0);

    await ann.in(roomId).revokeInvite();
    await ann.in(roomId).makeInvite();
    await cy.join(ann.invite(roomId), "Cy");
    await cy.say(roomId, "lost by the server");
    await until(async () => (await bo.texts(roomId)).length === 2);
    expect(await server.stop()).toBe(0);
    expect(run("status")).toMatchObject({
      status: 3,
      stdout: expect.stringMatching(/^Not running/),
    });

    await cy.in(roomId).sendText("new 0");
    server = await start(port, { ALCOVE_DATA_DIR: "copy" });
    await poll(() => ann.texts(roomId)).toContain("new 0");
    await ann.say(roomId, "new 1");
    await bo.say(roomId, "new 2");
    for (const device of [ann, bo, cy])
      await poll(async () => (await device.texts(roomId)).slice(-4)).toEqual([
        "lost by the server",
        "new 0",
        "new 1",
        "new 2",
      ]);
    await bo
      .room(roomId)
      .attachments.read((await bo.messages(roomId))[0].attachment, () =>
        fileSink(join(folder, "got")),
      );
    expect(existsSync(join(folder, "got"))).toBe(true);
    // A burst is committed on another thread, which the executable must hold too.
    expect(await flood(cy, roomId, 400)).toHaveLength(400);
  } finally {
    await server.stop();
  }
});
