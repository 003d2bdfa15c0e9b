import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { poll, until } from "@alcove/testkit";
import { By } from "selenium-webdriver";
import type { Workspace } from "./workspace";
import type { WebDriver, WebElement } from "selenium-webdriver";

const PATIENCE_MS = 30_000;

/** Runs in the page. */
const isShown = (node: Element) =>
  node.getClientRects().length > 0 &&
  getComputedStyle(node).visibility === "visible";

/** Runs in the page. Whether a press would land on it: enabled, at rest, and with nothing on top. */
async function isReady(node: Element): Promise<boolean> {
  node.scrollIntoView({ block: "nearest" });
  const place = () => JSON.stringify(node.getBoundingClientRect());
  const before = place();
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  const { x, y, width, height } = node.getBoundingClientRect();
  return (
    place() === before &&
    !node.matches(":disabled, [aria-disabled=true]") &&
    node.contains(document.elementFromPoint(x + width / 2, y + height / 2))
  );
}

/** A page under WebDriver, whose parts are named by XPath. Each action waits until it can be done, and is then done once. */
export class Tab {
  constructor(
    readonly driver: WebDriver,
    private readonly workspace: Workspace,
  ) {}

  run<Args extends unknown[], Result>(
    script: (...args: Args) => Result,
    ...args: {
      [N in keyof Args]: Args[N] extends Element ? WebElement : Args[N];
    }
  ): Promise<Awaited<Result>> {
    return this.driver.executeScript(script, ...args);
  }

  async all(path: string): Promise<WebElement[]> {
    const nodes = await this.driver.findElements(By.xpath(path));
    const shown = await Promise.all(
      nodes.map((node) => this.run(isShown, node)),
    );
    return nodes.filter((_, index) => shown[index]);
  }

  /** Waits for the last match, which is the topmost or the newest, to pass a test in the page. */
  async find(
    path: string,
    isFit: (node: Element) => boolean | Promise<boolean> = () => true,
  ): Promise<WebElement> {
    let found: WebElement | undefined;
    await until(async () => {
      found = (await this.all(path)).at(-1);
      return found !== undefined && this.run(isFit, found);
    }, PATIENCE_MS).catch(async (cause: unknown) => {
      const shown = await this.run(() => document.body.innerText);
      const state = found ? "not ready" : "missing";
      throw new Error(`${path} is ${state}. The page says:\n${shown}`, {
        cause,
      });
    });
    return found as WebElement;
  }

  async lacks(path: string): Promise<void> {
    await poll(
      async () => (await this.all(path)).map(() => path),
      PATIENCE_MS,
    ).toEqual([]);
  }

  async click(path: string): Promise<void> {
    await (await this.find(path, isReady)).click();
  }

  async rightClick(path: string): Promise<void> {
    const element = await this.find(path, isReady);
    await this.driver.actions().contextClick(element).perform();
  }

  async type(path: string, text: string): Promise<void> {
    await (await this.find(path, isReady)).sendKeys(text);
  }

  /** Answers the file picker that `open` brings up. */
  async pick(path: string, open: () => Promise<void>): Promise<void> {
    // A driven browser dismisses the picker at once, and WebDriver fills the input instead.
    await this.run(() =>
      addEventListener("cancel", (event) => event.stopPropagation(), true),
    );
    await open();
    const input = By.css("input[type=file]");
    await poll(() => this.driver.findElements(input)).toHaveLength(1);
    await this.driver.findElement(input).sendKeys(path);
  }

  /** The bytes that the browser writes to its downloads folder, as `name`, after `start`. */
  async download(
    name: string,
    size: number,
    start: () => Promise<void>,
  ): Promise<Buffer> {
    const { downloads } = this.workspace;
    const path = join(downloads, name);
    await start();
    // Until it is whole, Firefox has the bytes in a second file, and WebKit in this one.
    await until(
      () =>
        existsSync(path) &&
        readFileSync(path).length >= size &&
        readdirSync(downloads).length === 1,
      PATIENCE_MS,
    );
    const bytes = readFileSync(path);
    rmSync(path);
    return bytes;
  }
}
