import { useDevice } from "./device";

const MOST_CRASHES = 20;
const MOST_FRAMES = 12;
// The script's name and a position. An error's message may quote user content.
const FRAME = /([\w.-]+\.(?:js|bundle|jsbundle|tsx?)):(\d+):(\d+)\)?$/;

export function recordCrash(error: unknown): void {
  const {
    name,
    message,
    stack = "",
  } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => FRAME.exec(line)?.slice(1).join(":") ?? [])
    .slice(0, MOST_FRAMES);
  const crash = { at: Date.now(), kind: name, frames };
  useDevice.setState(({ crashes }) => ({
    crashes: [crash, ...crashes].slice(0, MOST_CRASHES),
  }));
}
