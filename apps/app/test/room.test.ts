import { poll, World } from "@alcove/testkit";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Keyboard } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { SMALL_ICON } from "../lib/platform/smallIcon";
import { account } from "../lib/state/account";
import { enterPin, install, launch, press, setAppState, type } from "./phone";
import notifee from "./standIns/notifyKit";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));

let world;
beforeAll(async () => (world = await new World().start()));
afterAll(async () => {
  await account.close();
  await world.dispose();
});

const swipe = (id, translationX) =>
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );

test("a long press reacts, a swipe replies, and a notification names nothing", async () => {
  const ann = await world.person();
  const roomId = await ann.create("Garden", "Ann");
  await install(world.server.url, ({ store }) =>
    store.getState().messenger.membership.join(ann.invite(roomId), "Bo"),
  );
  const { id } = await ann.say(roomId, "lunch?");
  await launch();
  await enterPin();
  await press("Settings");
  await press(/^Notifications/);
  await press("Back");
  await fireEvent.press(await screen.findByTestId("room-row"));

  await fireEvent(await screen.findByText("lunch?"), "longPress");
  await press("React with 👍");
  await poll(() => ann.messages(roomId)).toMatchObject([
    { chips: [{ emoji: "👍", names: ["Bo"] }] },
  ]);
  await fireEvent(await screen.findByTestId("chip"), "longPress");
  await screen.findByText("Reactions");
  await press("Close");

  await swipe(id, 20);
  expect(screen.queryByLabelText("Cancel reply")).toBeNull();
  await swipe(id, 90);
  await screen.findByText("Replying to Ann");
  await type("Message", "yes");
  await press("Send");
  await poll(async () => (await ann.messages(roomId))[1]).toMatchObject({
    text: "yes",
    quote: { excerpt: "lunch?" },
  });

  const reply = await screen.findByLabelText(/^You, yes, in reply to: lunch\?/);
  await fireEvent(reply, "accessibilityAction", {
    nativeEvent: { actionName: "original" },
  });
  await screen.findByTestId("highlighted");

  const link = "https://example.org/menu";
  await ann.say(roomId, link);
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  // Not `fireEvent`, which bubbles: on a phone the span keeps the touch.
  await act((await screen.findByText(link)).props.onLongPress);
  expect(dismiss).toHaveBeenCalled();
  await press("Copy");
  expect(setStringAsync).toHaveBeenCalledWith(link, {
    android: { isSensitive: true },
    ios: { localOnly: true },
  });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
  await setAppState("background");
  await ann.say(roomId, "private");
  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1),
  );
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ android: { smallIcon: SMALL_ICON } }],
  ]);
  expect(JSON.stringify(notifee.displayNotification.mock.calls)).not.toMatch(
    /private|Garden|Ann/,
  );
});
