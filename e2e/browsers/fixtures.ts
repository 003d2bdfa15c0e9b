import { basename } from "node:path";
import { poll } from "@alcove/testkit";
import { test as base, expect } from "../support/fixtures";
import { Guest } from "./guest";
import { Tab } from "./tab";
import { Workspace } from "./workspace";
import type { Person } from "../support/person";
import type { Launch } from "./engine";

/** Throws in the page and waits to hear of it: errors are being watched, and none is still on its way. */
async function expectNoFaults({ tab }: Guest, { faults }: Workspace) {
  const isLast = (fault: string) => fault.includes("Thrown on request");
  await tab.run(() => dispatchEvent(new Event("throw")));
  await poll(() => faults.some(isLast)).toBe(true);
  expect(faults.filter((fault) => !isLast(fault))).toEqual([]);
}

interface Fixtures {
  /** A browser of its own, with an empty profile, at this address. */
  guest(launch: Launch, url: string): Promise<Guest>;
  /** Ann's room "Garden" in Chromium, and Bo, who was new and came by its link. */
  meet(launch: Launch): Promise<{ ann: Person; bo: Guest }>;
}

export const test = base.extend<Fixtures>({
  guest: async ({ world }, use, info) => {
    const workspaces: Workspace[] = [];
    const guests = new Map<Guest, Workspace>();
    await use(async (launch, url) => {
      const workspace = new Workspace(world.server.url);
      workspaces.push(workspace);
      const guest = new Guest(new Tab(await launch(workspace), workspace));
      guests.set(guest, workspace);
      await guest.tab.driver.get(url);
      return guest;
    });
    try {
      for (const [guest, workspace] of guests) {
        if (info.status !== "passed")
          await guest.tab.keepPicture(
            info.outputPath(`${basename(workspace.home)}.png`),
          );
        await expectNoFaults(guest, workspace);
      }
    } finally {
      await Promise.all(workspaces.map((workspace) => workspace.dispose()));
    }
  },

  meet: ({ visitor, guest }, use) =>
    use(async (launch) => {
      const ann = await (await visitor()).signUp();
      const bo = await guest(launch, await ann.createRoom("Garden", "Ann"));
      await bo.acceptInvite("Bo");
      return { ann, bo };
    }),
});
