import { World } from "@alcove/testkit";
import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { watchCalls } from "./calls";
import { DESKTOP, Person } from "./person";
import type { BrowserContext, BrowserContextOptions } from "@playwright/test";

// A click waits until a sheet's spring is at rest, which takes most of a second.
const PROFILE = { locale: "en-GB", reducedMotion: "reduce" } as const;

interface Fixtures {
  world: World;
  /** Servers other than the world's that this test's browsers may contact. */
  otherServers: string[];
  /** A browser profile of its own, that has not opened the app yet. */
  visitor(options?: BrowserContextOptions | BrowserContext): Promise<Person>;
  /** Ann's room "Garden", open in front of her and of each guest. */
  gather(
    ...guests: [nickname: string, options?: BrowserContextOptions][]
  ): Promise<{ link: string; people: Person[] }>;
}

export const test = base.extend<Fixtures>({
  world: async ({ browserName: _ }, use) => {
    const world = await new World().start();
    await use(world);
    await world.dispose();
  },

  otherServers: async ({ browserName: _ }, use) => use([]),

  // Every test also proves that the app raised no error and contacted no other host.
  visitor: async ({ browser, world, otherServers }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    const contacted = new Set<string>();
    await use(async (options = DESKTOP) => {
      const context =
        "newPage" in options
          ? options
          : await browser.newContext({ ...PROFILE, ...options });
      contexts.push(context);
      context.on(
        "request",
        (request) =>
          request.url().startsWith("data:") ||
          contacted.add(new URL(request.url()).origin),
      );
      context.on("weberror", (error) =>
        faults.push(String(error.error().stack)),
      );
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy"))
          faults.push(message.text());
      });
      await context.addInitScript(watchCalls);
      const page = await context.newPage();
      page.on("websocket", (socket) =>
        contacted.add(new URL(socket.url().replace("ws", "http")).origin),
      );
      return new Person(page, world.server.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
    expect(
      [...contacted].filter(
        (origin) =>
          origin !== world.server.url && !otherServers.includes(origin),
      ),
    ).toEqual([]);
  },

  gather: ({ visitor }, use) =>
    use(async (...guests) => {
      const people = await Promise.all(
        [DESKTOP, ...guests.map(([, options]) => options)].map(
          async (options) => (await visitor(options)).signUp(),
        ),
      );
      const link = (await people[0]?.createRoom("Garden", "Ann")) ?? "";
      for (const [index, [nickname]] of guests.entries())
        await people[index + 1]?.join(link, nickname);
      return { link, people };
    }),
});

export async function expectAccessible({ page }: Person): Promise<void> {
  // Past the springs and fades, which change what contrast is measured on.
  await page.waitForTimeout(400);
  // The same rules, without a second page to merge frames in or a list of what passed.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    ),
  ).toEqual([]);
}

export { expect };
