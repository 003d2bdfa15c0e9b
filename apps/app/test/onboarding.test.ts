import { writeInvite } from "@alcove/protocol";
import { holdsText, poll, until, World } from "@alcove/testkit";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { redirectSystemPath } from "../app/+native-intent";
import { account } from "../lib/state/account";
import { enterPin, launch, press, type } from "./phone";
import { items } from "./standIns/keychain";
import { files } from "./standIns/mmkv";
import { capture } from "./standIns/screenCapture";

let world;
beforeAll(async () => (world = await new World().start()));
afterAll(async () => {
  await account.close();
  await world.dispose();
});

test("check 11: capture is blocked before the first screen; then a new user goes from a link to chatting", async () => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  await ann.say(roomId, "welcome");
  const path = writeInvite(ann.invite(roomId), "app");
  expect(redirectSystemPath({ path, initial: true })).toBe("/");

  capture.isWindowReady = false;
  await launch();
  await until(() => capture.tries > 1);
  expect(screen.queryByText("Welcome to Alcove")).toBeNull();
  await act(() => void (capture.isWindowReady = true));
  await screen.findByText("Welcome to Alcove");
  expect(capture).toMatchObject({
    isBlocked: true,
    coversSwitcher: Platform.OS === "ios",
  });

  await press("Create identity");
  expect((await screen.findByLabelText("Server")).props.value).toBe(
    world.server.url,
  );
  await press("Continue");
  const words = (await screen.findAllByTestId("phrase-word")).map(
    (word) => word.props.children,
  );
  await press("I've written them down");
  if (Platform.OS === "android") {
    await act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await press("I've written them down");
  }
  const fields = await screen.findAllByLabelText(/^Word \d+$/);
  expect(fields[0].props).toMatchObject({
    autoCorrect: false,
    autoComplete: "off",
    importantForAutofill: "no",
  });
  expect(fields[0].props.keyboardType).toBe(
    Platform.OS === "android" ? "visible-password" : undefined,
  );
  for (const label of fields.map((field) => field.props["aria-label"]))
    await type(label, words[Number(label.slice(5)) - 1]);
  await press("Continue");
  await enterPin();
  await screen.findByText("Enter it again");
  await enterPin();
  await press("Turn on biometrics");

  await type("Your name in this room", "Bo");
  await press("Join");
  await screen.findByText("welcome");
  await type("Message", "a marker from the phone");
  await press("Send");
  await poll(() => ann.texts(roomId)).toEqual([
    "welcome",
    "a marker from the phone",
  ]);

  expect([...items.keys()].sort()).toEqual([
    "alcove.biometric/vault-key",
    "alcove.device/attempts",
    "alcove.device/device-secret",
  ]);
  expect(
    [...items.values()].map((item) => item.options.keychainAccessible),
  ).toEqual([6, 6, 6]);
  const stored = Buffer.concat([...files.values()].map(({ bytes }) => bytes));
  expect(stored.filter(Boolean).length).toBeGreaterThan(5000);
  for (const secret of ["a marker", "Garden", words.slice(0, 3).join(" ")])
    expect(holdsText(stored, secret)).toBe(false);
});
