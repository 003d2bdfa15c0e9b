import { Account, LOCK_AFTER_MS } from "@alcove/client";
import { PIN, World } from "@alcove/testkit";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { account } from "../lib/state/account";
import { ports } from "../lib/state/ports";
import { enterPin, install, launch, press, setAppState } from "./phone";
import { sensor } from "./standIns/keychain";

let world;
beforeAll(async () => {
  world = await new World().start();
  await install(world.server.url, (earlier) => earlier.setBiometrics(true));
});
afterAll(async () => {
  await account.close();
  await world.dispose();
});

async function goAway() {
  const { clock } = ports;
  const { now } = clock;
  await setAppState("inactive");
  expect(screen.getByTestId("privacy-cover")).toHaveStyle({
    backgroundColor: Platform.OS === "android" ? "#e2e8f0" : "transparent",
  });
  clock.now = () => now() + LOCK_AFTER_MS;
  sensor.prompts = [];
  await setAppState("active");
  clock.now = now;
}

test("biometrics open a cold start and the idle lock, with the PIN as fallback", async () => {
  sensor.accepts = false;
  await launch();
  await screen.findByText("Enter your PIN");
  await waitFor(() => expect(sensor.prompts).toEqual(["secure store"]));
  expect(account.store.getState().messenger).toBeNull();
  sensor.accepts = true;
  await press("Use biometrics");
  await screen.findByText("No rooms yet");

  await goAway();
  await waitFor(() => expect(sensor.prompts).toEqual(["local authentication"]));
  await screen.findByText("No rooms yet");

  sensor.accepts = false;
  await goAway();
  await screen.findByText("Enter your PIN");
  expect(
    screen.queryByText("No rooms yet", { includeHiddenElements: true }),
  ).toBeNull();
  await enterPin();
  await press("Settings");
  await press("Unlock with biometrics");
  await waitFor(() =>
    expect(account.store.getState().biometricEnabled).toBe(false),
  );
  await goAway();
  await screen.findByText("Enter your PIN");
  expect(sensor.prompts).toEqual([]);
  await enterPin();
  await press("Unlock with biometrics");
  await waitFor(() =>
    expect(account.store.getState().biometricEnabled).toBe(true),
  );
});

test("a changed fingerprint leaves the PIN working", async () => {
  await account.close();
  Object.assign(sensor, { accepts: true, enrolment: 2 });
  const later = new Account(ports);
  await later.load();
  await expect(later.unlockWithBiometrics()).rejects.toThrow(
    "biometrics-changed",
  );
  await later.unlock(PIN);
  expect(later.store.getState()).toMatchObject({
    phase: "open",
    biometricEnabled: false,
  });
  await later.close();
});
