import { readFileSync } from "node:fs";
import { join } from "node:path";
import { bytesUnder, holdsText, poll, until, World } from "@alcove/testkit";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SHARED_KEPT_MS, SHARING } from "../lib/platform/sharing";
import { account } from "../lib/state/account";
import { ports } from "../lib/state/ports";
import { enterPin, install, launch, press } from "./phone";
import { File, Paths } from "./standIns/fileSystem";
import inCall from "./standIns/inCallManager";
import notifee from "./standIns/notifyKit";
import { library } from "./standIns/pickers";
import { microphone } from "./standIns/webrtc";

let world, ann, roomId;
beforeAll(async () => {
  world = await new World().start();
  ann = await world.person();
  roomId = await ann.create("Garden", "Ann");
  await install(world.server.url, ({ store }) =>
    store.getState().messenger.membership.join(ann.invite(roomId), "Bo"),
  );
});
beforeEach(async () => {
  await launch();
  if (account.store.getState().phase !== "open") await enterPin();
  await fireEvent.press(await screen.findByTestId("room-row"));
});
afterAll(async () => {
  await account.close();
  await world.dispose();
});

test("a photo goes redrawn and a file as it is, and no copy in the clear stays behind", async () => {
  library.next = Buffer.from("kumquat-marker, with a location");
  for (const via of [/^Photo,/, /^File,/]) {
    await press("Attach");
    await press(via);
    await screen.findByLabelText("Remove attachment");
    await press("Send");
    await waitFor(() =>
      expect(screen.queryByLabelText("Remove attachment")).toBeNull(),
    );
  }
  await poll(() => ann.messages(roomId)).toHaveLength(2);
  const received = [];
  for (const { attachment } of await ann.messages(roomId)) {
    const sink = {
      write: async (bytes) =>
        received.push([attachment.name, String(Buffer.from(bytes))]),
      close: async () => {},
    };
    await ann.in(roomId).attachments.read(attachment, async () => sink);
  }
  expect(received).toEqual([
    ["IMG_1.jpg", "jpeg of 3000"],
    ["notes.txt", String(library.next)],
  ]);

  expect(holdsText(bytesUnder(Paths.document.path), "kumquat-marker")).toBe(
    false,
  );
  await ports.files.removeAll();
  await fireEvent.press(screen.getByText("notes.txt"));
  const timers = jest.spyOn(globalThis, "setTimeout");
  await press("Share");
  await waitFor(() => expect(library.shared).toHaveLength(1));
  expect(library.shared[0]()).toEqual(library.next);
  await press("Save");
  await waitFor(() =>
    expect(readFileSync(join(Paths.chosen.path, "notes.txt"))).toEqual(
      library.next,
    ),
  );
  timers.mock.calls.forEach(([ring, delay], index) => {
    if (delay !== SHARED_KEPT_MS) return;
    clearTimeout(timers.mock.results[index].value);
    ring();
  });
  timers.mockRestore();
  expect(bytesUnder(Paths.cache.path)).toHaveLength(0);
  expect(bytesUnder(Paths.temporary.path)).toHaveLength(0);
  await press("Close");
});

test("check 8: Earpiece changes the route, Mute silences the track, and Leave frees the microphone", async () => {
  microphone.isAllowed = false;
  await press("Voice room");
  await press("Join");
  await screen.findByLabelText("Open system settings");
  await screen.findByLabelText("Join listen-only");
  microphone.isAllowed = true;
  await press("Join");
  await waitFor(() =>
    expect(inCall.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true),
  );
  await until(() => ann.listing(roomId).callers === 1);
  expect(inCall.start).toHaveBeenCalledWith({ media: "audio" });
  const services = notifee.displayNotification.mock.calls.map(
    ([{ android }]) => android.foregroundServiceTypes,
  );
  expect(services).toEqual(Platform.OS === "android" ? [[128]] : []);

  const onIos = Number(Platform.OS === "ios");
  expect(inCall.stopProximitySensor).toHaveBeenCalledTimes(onIos);
  await press("Earpiece");
  expect(inCall.startProximitySensor).toHaveBeenCalledTimes(onIos);
  expect(inCall.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);
  await press("Mute");
  expect(microphone.track.enabled).toBe(false);
  await screen.findByLabelText("Muted");
  await press("Leave");
  expect(
    [microphone.release, inCall.stop].map((call) => call.mock.calls.length),
  ).toEqual([1, 1]);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(services.length);
  await until(() => ann.listing(roomId).callers === 0);
});

test("removing the identity removes a shared copy that is still waiting", async () => {
  const copy = new File(Paths.cache, SHARING, "notes.txt");
  copy.create({ intermediates: true });
  await account.erase();
  expect(copy.exists).toBe(false);
});
