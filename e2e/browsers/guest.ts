import { PIN, poll } from "@alcove/testkit";
import { decode } from "./photo";
import type { Photo } from "./photo";
import type { Tab } from "./tab";

const testId = (id: string) => `//*[@data-testid="${id}"]`;
const labelled = (label: string) => `//*[@aria-label="${label}"]`;
// Names are wrapped in marks that isolate their direction.
const saying = (text: string) => `[translate(., "\u2068\u2069", "")="${text}"]`;
const words = (text: string) => `//*[text()]${saying(text)}`;
const body = (text: string) => testId("message-text") + saying(text);
const holding = (id: string, inner: string) => `${testId(id)}[.${inner}]`;

// A row's label goes on with its caption.
export const button = (label: string) =>
  `//*[@role="button" or @role="switch"][@aria-label="${label}" or starts-with(@aria-label, "${label}, ")]`;
export const ring = (name: string) =>
  holding("participant", words(name)) + labelled("Speaking");

/** Someone in Firefox or WebKit, who does things the way the screens offer them. */
export class Guest {
  phrase: string[] = [];

  constructor(readonly tab: Tab) {}

  press(label: string): Promise<void> {
    return this.tab.click(button(label));
  }

  fill(label: string, text: string): Promise<void> {
    return this.tab.type(
      `${labelled(label)}[self::input or self::textarea]`,
      text,
    );
  }

  async sees(text: string): Promise<void> {
    await this.tab.find(words(text));
  }

  async seesMessage(text: string): Promise<void> {
    await this.tab.find(body(text));
  }

  async seesChip(text: string, chip: string): Promise<void> {
    const nearest = `/ancestor::*[.${testId("chip")}][1]`;
    await this.tab.find(body(text) + nearest + testId("chip") + saying(chip));
  }

  /** From the invite's page, with no identity yet, into the room. */
  async acceptInvite(nickname: string): Promise<void> {
    await this.press("Continue in the browser");
    await this.writeDownPhrase();
    await this.choosePin();
    await this.fill("Your name in this room", nickname);
    await this.press("Join");
    await this.tab.find(labelled("Message"));
  }

  async restore(phrase: string[]): Promise<void> {
    await this.press("Restore");
    for (const [index, word] of phrase.entries())
      await this.fill(`Word ${index + 1}`, word);
    await this.press("Restore");
    await this.choosePin();
  }

  async reload(): Promise<void> {
    await this.tab.driver.navigate().refresh();
    await this.enterPin("Enter your PIN");
  }

  openRoom(title: string): Promise<void> {
    return this.tab.click(holding("room-row", words(title)));
  }

  async say(text: string): Promise<void> {
    await this.fill("Message", text);
    await this.press("Send");
    await this.seesMessage(text);
  }

  async react(text: string, emoji: string): Promise<void> {
    await this.tab.rightClick(body(text));
    await this.press(`React with ${emoji}`);
  }

  async sendFile(via: "Photo" | "File", path: string): Promise<void> {
    await this.press("Attach");
    await this.tab.pick(path, () => this.press(via));
    await this.tab.find(button("Remove attachment"));
    await this.press("Send");
    await this.tab.lacks(button("Remove attachment"));
  }

  async viewPhoto(caption: string): Promise<Photo> {
    const { tab } = this;
    await tab.click(holding("message", body(caption)) + button("Open photo"));
    const image = await tab.find('//img[@alt="Photo, full size"]');
    const photo = await tab.run(decode, image);
    await this.press("Back");
    return photo;
  }

  async saveFile(name: string, size: number): Promise<Buffer> {
    await this.tab.click(testId("message") + words(name));
    const bytes = await this.tab.download(name, size, () => this.press("Save"));
    await this.press("Close");
    return bytes;
  }

  private async writeDownPhrase(): Promise<void> {
    const { tab } = this;
    await tab.find(testId("phrase-word"));
    for (const word of await tab.all(testId("phrase-word")))
      this.phrase.push(await word.getText());
    await this.press("I've written them down");
    const asked = '//input[starts-with(@aria-label, "Word ")]';
    await poll(() => tab.all(asked)).toHaveLength(3);
    for (const input of await tab.all(asked)) {
      const label = await input.getAttribute("aria-label");
      const number = Number(label?.slice("Word ".length));
      await this.fill(`Word ${number}`, this.phrase[number - 1] ?? "");
    }
    await this.press("Continue");
  }

  private async choosePin(): Promise<void> {
    await this.enterPin("Choose a PIN");
    await this.enterPin("Enter it again");
  }

  private async enterPin(heading: string): Promise<void> {
    await this.sees(heading);
    await this.tab.find(
      labelled("PIN digit 1"),
      (cell) => cell === document.activeElement,
    );
    await this.tab.driver.actions().sendKeys(PIN).perform();
    await this.tab.lacks(words(heading));
  }
}
