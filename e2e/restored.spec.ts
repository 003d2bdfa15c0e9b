// A host puts back an earlier copy of the server's data.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { writeInvite } from "@alcove/protocol";
import { copyServer, fileSink, restoreServer } from "@alcove/testkit";
import { expect, expectAccessible, test } from "./support/fixtures";
import { PHONE } from "./support/person";

test("a browser gives back its lost message and file, and shows who got in by a revoked link", async ({
  world,
  visitor,
}) => {
  const { roomId, people } = await world.group("Ann", "Cy");
  const [ann, cy] = people;
  const invite = ann.invite(roomId);
  const bo = await (await visitor(PHONE)).signUp();
  await bo.join(writeInvite(invite, "web"), "Bo");
  await ann.say(roomId, "kept");
  cy.setOffline(true);
  const copy = await copyServer(world.server);

  await ann.settled(roomId);
  await ann.in(roomId).revokeInvite();
  await bo.say("lost");
  const buffer = Buffer.from("beans, peas, leeks");
  await bo.sendFile("File", {
    name: "seeds.txt",
    mimeType: "text/plain",
    buffer,
  });
  await expect.poll(() => ann.messages(roomId)).toHaveLength(3);
  ann.setOffline(true);
  await bo.page.context().setOffline(true);
  await restoreServer(world.server, copy);
  await (await world.person()).join(invite, "Eve");
  cy.setOffline(false);
  await cy.say(roomId, "meanwhile");

  await bo.page.context().setOffline(false);
  await bo.sees(/Eve.* came in by a link that had ended, and was put out$/);
  await bo.seesTexts(["kept", "lost", "meanwhile"]);
  await expectAccessible(bo);
  await expect
    .poll(() => cy.texts(roomId))
    .toEqual(["kept", "lost", "<file>", "meanwhile"]);
  const { attachment } = (await cy.messages(roomId))[2];
  const path = join(cy.folder, "saved");
  await expect(() =>
    cy.in(roomId).attachments.read(attachment, () => fileSink(path)),
  ).toPass();
  expect(readFileSync(path)).toEqual(buffer);
});
