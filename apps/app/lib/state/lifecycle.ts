import { AppState } from "react-native";
import { create } from "zustand";
import { closeAllDialogs } from "../dialogs/stack";
import { blockCapture } from "../platform/capture";
import { loadFonts } from "../platform/fonts";
import { host } from "../platform/host";
import { notifier } from "../platform/notifier";
import { plaintext } from "../platform/plaintext";
import { FONT_FILES } from "../theme/fontFiles";
import { account } from "./account";
import { recordCrash } from "./crashLog";
import { useDevice } from "./device";
import { lookForNewBuildIfDue, watchForNewBuild } from "./newBuild";
import { recallInvite } from "./pendingInvite";
import { ports } from "./ports";
import { requestDurableStorage } from "./storageRemedy";
import type { Messenger } from "@alcove/client";
import type { AppStateStatus } from "react-native";

interface Lifecycle {
  stage: "starting" | "elsewhere" | "running" | "failed";
  /** In front, and not under the app switcher or a system prompt. */
  isActive: boolean;
}

export const useLifecycle = create<Lifecycle>(() => ({
  stage: "starting",
  isActive: true,
}));

function followMessenger(messenger: Messenger): void {
  const mirrorTheme = () => {
    const { theme } = messenger.store.getState().preferences;
    if (theme !== useDevice.getState().theme) useDevice.setState({ theme });
  };
  mirrorTheme();
  messenger.store.subscribe(mirrorTheme);
  void requestDurableStorage();
  watchForNewBuild(messenger);
}

ports.push.onWake(() => {
  if (useDevice.getState().notifications && !useLifecycle.getState().isActive)
    notifier.show("Alcove", "New message").catch(recordCrash);
});

function followAppState(state: AppStateStatus | null | undefined): void {
  const isActive = state !== "background" && state !== "inactive";
  account.setForeground(isActive);
  useLifecycle.setState({ isActive });
  if (isActive) lookForNewBuildIfDue();
}

account.store.subscribe((now, before) => {
  if (now.phase !== before.phase || now.storageFailure === "device-erased")
    closeAllDialogs();
  if (now.phase === "empty" && before.messenger) plaintext.sweep();
  if (now.messenger && now.messenger !== before.messenger)
    followMessenger(now.messenger);
});

/** Some browsers open a database, and then cannot keep a key in it. */
async function tryStorage(): Promise<void> {
  await ports.secrets.set("trial", "");
  await ports.secrets.get("trial");
  await ports.secrets.remove("trial");
}

export async function startApp(): Promise<void> {
  const { stage } = useLifecycle.getState();
  if (stage === "running" || stage === "elsewhere") return;
  try {
    await Promise.all([blockCapture(), loadFonts(FONT_FILES)]);
    await host.claimStore({
      waiting: () => useLifecycle.setState({ stage: "elsewhere" }),
      evicted: () => account.close(),
    });
    plaintext.sweep();
    await Promise.all([account.load(), recallInvite()]);
    if (host.isBrowser && account.store.getState().phase === "empty")
      await tryStorage();
    followAppState(AppState.currentState as AppStateStatus);
    AppState.addEventListener("change", followAppState);
    host.watchNetwork((isOnline) => {
      const { messenger } = account.store.getState();
      if (isOnline) messenger?.wake();
      else messenger?.loseNetwork();
    });
    host.watchUnload(() =>
      account.store.getState().messenger?.noteUnsavedDrafts(),
    );
    useLifecycle.setState({ stage: "running" });
  } catch (error) {
    recordCrash(error);
    useLifecycle.setState({ stage: "failed" });
  }
  host.ready();
}
