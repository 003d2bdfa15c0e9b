import { randomBytes } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { REPOSITORY, scratchFolder } from "@alcove/testkit";
import {
  EXECUTABLE,
  freePort,
  makeCertificate,
  serve,
} from "@alcove/testkit/programs";
import {
  addTurnServer,
  expectToHear,
  heardBy,
  joinVoice,
} from "../support/calls";
import { launchOptions } from "../support/chromium";
import { expect, test } from "../support/fixtures";
import { DESKTOP, Person } from "../support/person";

test.use({ launchOptions });

let folder, running;
test.beforeEach(() => ([folder, running] = [scratchFolder(), []]));
test.afterEach(async () => {
  for (const program of running) await program.stop();
  rmSync(folder, { recursive: true });
});

test("the app works behind nginx, set up as the guide says", async ({
  visitor,
  otherServers,
}) => {
  const [outer, inner] = [await freePort(), await freePort()];
  const url = `https://localhost:${outer}`;
  const { cert, key } = makeCertificate(folder);
  const site = readFileSync(join(REPOSITORY, "deploy/nginx.conf"), "utf8")
    .replace("listen 443", `listen 127.0.0.1:${outer}`)
    .replace(":4680", `:${inner}`)
    .replace(/\S+fullchain.pem/, cert)
    .replace(/\S+privkey.pem/, key);
  const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${folder}/${name};`,
  );
  writeFileSync(
    join(folder, "nginx.conf"),
    `daemon off; master_process off; pid ${folder}/pid; events {} http { ${temporary.join(" ")} ${site} }`,
  );
  const flags = [
    "--port",
    inner,
    "--public-url",
    url,
    "--trusted-proxy",
    "loopback",
  ].map(String);
  running.push(
    await serve(inner, EXECUTABLE, ["start", ...flags], { cwd: folder }),
  );
  running.push(
    await serve(outer, "nginx", [
      "-e",
      "stderr",
      "-c",
      join(folder, "nginx.conf"),
    ]),
  );

  otherServers.push(url);
  const [ann, bo] = await Promise.all(
    [0, 1].map(async () =>
      new Person(
        (await visitor({ ...DESKTOP, ignoreHTTPSErrors: true })).page,
        url,
      ).signUp(),
    ),
  );
  await bo.join(await ann.createRoom("Garden", "Ann"), "Bo");
  const buffer = randomBytes(3_000_000);
  await ann.sendFile("File", { name: "big.bin", mimeType: "", buffer });
  expect((await bo.saveFile(/^big.bin/)).equals(buffer)).toBe(true);
  await ann.press("Settings");
  await ann.sees("Backup is up to date");
});

test("a relay-only call works through coturn, shared with the room in one tap", async ({
  gather,
}) => {
  const port = await freePort();
  const flags = `-n --listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --listening-port=${port} --allow-loopback-peers --lt-cred-mech
    --user=alcove:secret --realm=localhost --no-cli --no-tls --no-dtls --log-file=stdout --pidfile=${folder}/pid --db=${folder}/db`;
  running.push(await serve(port, "turnserver", flags.split(/\s+/)));
  const { people } = await gather(["Bo"]);
  const [ann, bo] = people;
  await ann.press("Settings");
  await addTurnServer(ann, `turn:127.0.0.1:${port}`, "secret");
  await ann.openRoom("Garden");
  await ann.press("Room settings");
  await ann.press("Share TURN server with room");
  await ann.press("Back");
  await bo.sees("Ann shared a TURN server with the room");
  for (const person of people) {
    await person.page.evaluate(() => (window.icePolicy = "relay"));
    await joinVoice(person);
  }
  for (const person of people) {
    await expectToHear(person, 1);
    expect(await heardBy(person)).toMatchObject([
      {
        path: "relay",
        iceServers: [`turn:127.0.0.1:${port}`, expect.stringMatching(/^stun:/)],
      },
    ]);
  }
});
