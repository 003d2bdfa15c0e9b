import { readFileSync } from "node:fs";
import { PIN } from "@alcove/testkit";
import { expect } from "@playwright/test";
import { Finger } from "./finger";
import type { FileChooser, Locator, Page } from "@playwright/test";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 568 } };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };
/** Springs and smooth scrolling, which profiles otherwise go without. */
export const MOVING = { reducedMotion: "no-preference" } as const;

/** Someone at a browser, who does things the way the screens offer them. */
export class Person {
  readonly finger: Finger;
  words: string[] = [];

  constructor(
    readonly page: Page,
    readonly server: string,
  ) {
    this.finger = new Finger(page);
  }

  button(name: string | RegExp): Locator {
    // A row's label goes on with its caption.
    const label =
      typeof name === "string"
        ? new RegExp(`^${name.replace(/[.?()]/g, "\\$&")}(, |$)`)
        : name;
    return this.page
      .getByRole("button", { name: label })
      .filter({ visible: true });
  }

  press(name: string | RegExp): Promise<void> {
    return this.button(name).last().click();
  }

  field(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  text(words: string | RegExp): Locator {
    return this.page
      .getByText(words, { exact: true })
      .filter({ visible: true });
  }

  async sees(words: string | RegExp): Promise<void> {
    await expect(this.text(words).first()).toBeVisible();
  }

  message(text: string): Locator {
    const body = this.page
      .getByTestId("message-text")
      .and(this.page.getByText(text, { exact: true }));
    return this.page.getByTestId("message").filter({ has: body });
  }

  /** From top to bottom: the list recycles its cells, so the DOM's order may differ. */
  texts(): Promise<string[]> {
    return this.page
      .getByTestId("message-text")
      .evaluateAll((nodes) =>
        nodes
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map((node) => node.textContent ?? ""),
      );
  }

  async seesTexts(texts: string[]): Promise<void> {
    await expect.poll(() => this.texts()).toEqual(texts);
  }

  async enterPin(pin = PIN): Promise<void> {
    const first = this.page.getByLabel("PIN digit 1");
    await expect(first).toHaveValue("");
    await expect(first).toBeFocused();
    await this.page.keyboard.type(pin);
  }

  async choosePin(pin = PIN): Promise<void> {
    await this.sees("Choose a PIN");
    await this.enterPin(pin);
    await this.sees("Enter it again");
    await this.enterPin(pin);
  }

  /** Reads the words, and returns the numbers of those that are asked for. */
  async writeDownPhrase(): Promise<number[]> {
    await expect(this.page.getByTestId("phrase-word")).toHaveCount(24);
    this.words = await this.page.getByTestId("phrase-word").allTextContents();
    await this.press("I've written them down");
    const fields = await this.page.getByRole("textbox").all();
    const labels = await Promise.all(
      fields.map((field) => field.getAttribute("aria-label")),
    );
    return labels.map((label) => Number(label?.slice("Word ".length)));
  }

  async finishCreating(): Promise<void> {
    for (const number of await this.writeDownPhrase())
      await this.field(`Word ${number}`).fill(this.words[number - 1] ?? "");
    await this.press("Continue");
    await this.choosePin();
  }

  async signUp(): Promise<this> {
    await this.page.goto(this.server);
    await this.press("Create identity");
    await this.finishCreating();
    await this.sees("No rooms yet");
    // The router unwinds history after it draws, which would abort a reload.
    await expect(this.page).toHaveURL(`${this.server}/`);
    return this;
  }

  async submitPhrase(words: string[]): Promise<void> {
    await this.field("Word 1").fill((this.words = words).join(" "));
    await this.press(/^(Restore|Retry)$/);
  }

  async restore(words: string[]): Promise<this> {
    await this.page.goto(`${this.server}/restore`);
    await this.submitPhrase(words);
    await this.choosePin();
    await expect(this.button("Settings")).toBeVisible();
    return this;
  }

  async reload(): Promise<void> {
    await this.page.reload();
    await this.enterPin();
    await expect(this.text("Enter your PIN")).toBeHidden();
  }

  /** Returns the invite's browser link. Without a name, the room is a one-to-one. */
  async createRoom(name: string | null, nickname: string): Promise<string> {
    await this.press("New room");
    await this.press(name ? "New group" : "New one-to-one");
    if (name) await this.field("Room name").fill(name);
    await this.field("Your name in this room").fill(nickname);
    await this.press("Create");
    const link = await this.page.getByTestId("web-link").innerText();
    await this.press("Close");
    return link;
  }

  async pasteInvite(link: string): Promise<void> {
    await this.press("New room");
    await this.press("Join from link");
    await this.field("Invite link").fill(link);
    await this.press("Continue");
  }

  async acceptInvite(nickname: string): Promise<void> {
    await this.field("Your name in this room").fill(nickname);
    const before = this.page.url();
    await this.press("Join");
    await this.page.waitForURL(
      ({ href }) => href !== before && href.includes("/room/"),
    );
    await expect(this.field("Message")).toBeVisible();
  }

  async join(link: string, nickname: string): Promise<void> {
    await this.pasteInvite(link);
    await this.acceptInvite(nickname);
  }

  /** The room list shows this, after the room's name and time. */
  async listed(title: string, news: string, timeout?: number): Promise<void> {
    const row = this.page.getByTestId("room-row").filter({ hasText: title });
    const name = new RegExp(`^${title} [\\d:]+ ${news.replace("?", "\\?")}$`);
    await expect(row).toHaveAccessibleName(name, { timeout });
  }

  async openRoom(title: string): Promise<void> {
    await this.page.getByTestId("room-row").filter({ hasText: title }).click();
  }

  async say(text: string): Promise<void> {
    await this.field("Message").fill(text);
    await this.press("Send");
    await expect(this.message(text).last()).toBeVisible();
  }

  /** Picks a file through the Attach sheet. It is sent with the next Send. */
  async attach(
    via: "Photo" | "File",
    file: Parameters<FileChooser["setFiles"]>[0],
  ): Promise<void> {
    await this.press("Attach");
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.press(via),
    ]);
    await chooser.setFiles(file);
  }

  async sendFile(...picked: Parameters<Person["attach"]>): Promise<void> {
    await this.attach(...picked);
    await expect(this.button("Remove attachment")).toBeVisible({
      timeout: 60_000,
    });
    await this.press("Send");
    await expect(this.button("Remove attachment")).toBeHidden();
  }

  /** Presses Save in the sheet or viewer that is open. */
  async save() {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.press("Save"),
    ]);
    return {
      name: download.suggestedFilename(),
      bytes: readFileSync(await download.path()),
      url: download.url(),
    };
  }

  async saveFile(name: RegExp): Promise<Buffer> {
    await this.press(name);
    const { bytes } = await this.save();
    await this.press("Close");
    return bytes;
  }

  async storedFiles(): Promise<number[]> {
    return Object.values(await this.sizesIn("files", 1));
  }

  /** With a mouse. */
  async choose(text: string, action: string): Promise<void> {
    await this.message(text).click({ button: "right" });
    await this.press(action);
  }

  /** Puts a finger down on `target`, holds or drags it, and lifts it. */
  touch(target: Locator, { holdMs = 0, dragBy = 0 }): Promise<void> {
    return this.finger.drag(target, { holdMs, dx: dragBy, stride: 10 });
  }

  /** A headless browser never hides a tab, so the page is told that it is. */
  async setHidden(isHidden: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isHidden ? "hidden" : "visible",
    );
  }

  /** The values in IndexedDB, by shelf. */
  storedBytes(): Promise<Record<string, number>> {
    return this.sizesIn("cells", 0);
  }

  /** How much an object store holds under each value of one part of its keys. */
  private sizesIn(name: string, part: number) {
    return this.page.evaluate(
      async ([name, part]) => {
        const done = <T>(request: IDBRequest<T>) =>
          new Promise<T>(
            (resolve) => (request.onsuccess = () => resolve(request.result)),
          );
        const database = await done(indexedDB.open("alcove"));
        const cells = database.transaction(name).objectStore(name);
        const [keys, values] = await Promise.all([
          done(cells.getAllKeys()),
          done(cells.getAll()),
        ]);
        const sizes: Record<string, number> = {};
        for (const [index, { [part]: group = "" }] of (
          keys as string[][]
        ).entries())
          sizes[group] =
            (sizes[group] ?? 0) + (values[index] as Uint8Array).length;
        return sizes;
      },
      [name, part] as const,
    );
  }
}
