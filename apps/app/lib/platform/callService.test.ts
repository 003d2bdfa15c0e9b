import { AppState } from "react-native";
import notifee from "../../test/standIns/notifyKit";
import { startCallService } from "./callService";
import { SMALL_ICON } from "./smallIcon";

const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => jest.clearAllMocks());

test("the service waits for the app to be in front", async () => {
  AppState.currentState = "background";
  const starting = startCallService(true);
  await settle();
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  AppState.currentState = "active";
  const [[, listener]] = jest.mocked(AppState.addEventListener).mock.calls;
  listener("active");
  await starting;
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ android: { asForegroundService: true, smallIcon: SMALL_ICON } }],
  ]);
});

test("the service's task lasts as long as the call, and no longer", async () => {
  AppState.currentState = "active";
  const stop = await startCallService(true);
  const [[runner]] = notifee.registerForegroundService.mock.calls;
  const finished = jest.fn();
  void runner().then(finished);
  await settle();
  expect(finished).not.toHaveBeenCalled();

  stop();
  await settle();
  expect(finished).toHaveBeenCalled();
});
