import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Account } from "@alcove/client";
import { PIN } from "@alcove/testkit";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { createElement } from "react";
import { AppState } from "react-native";
import { ports } from "../lib/state/ports";

const folder = join(__dirname, "../app");
const routes = Object.assign(
  (id: string) => jest.requireActual(join(folder, id)),
  {
    keys: () =>
      readdirSync(folder, { recursive: true }).flatMap((name) =>
        /\.tsx?$/.test(String(name)) ? `./${name}` : [],
      ),
  },
);

// Not `renderRouter`, which freezes the timers that the real client runs on.
export const launch = () =>
  render(
    createElement(ExpoRoot, {
      context: routes,
      location: "/",
    }),
  );

export const press = async (label: string | RegExp) =>
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const enterPin = (pin = PIN) => type("PIN digit 1", pin);

export const setAppState = (state: string) =>
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock
      .calls)
      if (event === "change") listener(state);
  });

/** Leaves an identity on the phone, as an earlier run of the app would. */
export async function install(
  server: string,
  prepare: (earlier: Account) => Promise<unknown>,
) {
  const earlier = new Account(ports);
  await earlier.load();
  await (await earlier.examine(earlier.newPhrase())).install(PIN, server);
  await prepare(earlier);
  await earlier.close();
}
