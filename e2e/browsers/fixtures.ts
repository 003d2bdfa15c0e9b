import { poll } from "@alcove/testkit";
import { test as base, expect } from "../support/fixtures";
import { Guest } from "./guest";
import { Tab } from "./tab";
import { Workspace } from "./workspace";
import type { Person } from "../support/person";
import type { Launch } from "./session";

/** Throws in the page and waits to hear of it: errors are being watched, and none is still on its way. */
async function expectNoFaults({ tab }: Guest, { faults }: Workspace) {
  const isLast = (fault: string) => fault.includes("Thrown on request");
  await tab.run(() => dispatchEvent(new Event("throw")));
  await poll(() => faults.some(isLast)).toBe(true);
  expect(faults.filter((fault) => !isLast(fault))).toEqual([]);
}

interface Fixtures {
  workspace(): Workspace;
  /** A browser of its own, with an empty profile, at this address. */
  guest(launch: Launch, url: string): Promise<Guest>;
  /** Ann's room "Garden" in Chromium, and Bo, who was new and came by its link. */
  meet(launch: Launch): Promise<{ ann: Person; bo: Guest }>;
}

export const test = base.extend<Fixtures>({
  // Apart from `guest`, so that the processes end even if a browser no longer answers.
  workspace: async ({ world }, use) => {
    const made: Workspace[] = [];
    await use(() => {
      const workspace = new Workspace(world.server.url);
      made.push(workspace);
      return workspace;
    });
    await Promise.all(made.map((workspace) => workspace.dispose()));
  },

  guest: [
    async ({ workspace: newWorkspace }, use) => {
      const guests = new Map<Guest, Workspace>();
      await use(async (launch, url) => {
        const workspace = newWorkspace();
        const guest = new Guest(new Tab(await launch(workspace), workspace));
        await guest.tab.driver.get(url);
        guests.set(guest, workspace);
        return guest;
      });
      for (const [guest, workspace] of guests)
        await expectNoFaults(guest, workspace);
    },
    { timeout: 60_000 },
  ],

  meet: ({ visitor, guest }, use) =>
    use(async (launch) => {
      const ann = await (await visitor()).signUp();
      const bo = await guest(launch, await ann.createRoom("Garden", "Ann"));
      await bo.acceptInvite("Bo");
      return { ann, bo };
    }),
});
