// What React Native's C++ and Java put in the engine before a bundle runs.
// The rest, such as WebSocket, URL and XMLHttpRequest, is the bundle's own code.
import { version } from "react-native/package.json";
import argon2 from "../standIns/argon2";
import { networking, webSockets } from "./network";
import type { Realm } from "./hermes";

const [major, minor] = version.split(".").map(Number);
const SCREEN = { width: 360, height: 800, scale: 3, fontScale: 1 };

/** As in TimerManager.cpp, a timer is a number. */
function timers() {
  const running = new Map<number, NodeJS.Timeout>();
  const starter =
    (start: typeof setTimeout) =>
    (ring: () => void, ms?: number, ...args: []) =>
      running.set(running.size + 1, start(ring, ms, ...args)).size;
  const clear = (id: number) => clearTimeout(running.get(id));
  return {
    globals: {
      setTimeout: starter(setTimeout),
      setInterval: starter(setInterval),
      clearTimeout: clear,
      clearInterval: clear,
    },
    stop: () => running.forEach((timer) => clearTimeout(timer)),
  };
}

export function installReactNative(realm: Realm) {
  const logged: string[] = [];
  const clock = timers();
  const emit = (event: string, payload: unknown) =>
    realm.__rctDeviceEventEmitter.emit(event, payload);
  const constants = (values: object) => ({ getConstants: () => values });

  const modules = {
    Networking: networking(emit),
    WebSocketModule: webSockets(emit),
    NativeMicrotasksCxx: { queueMicrotask },
    // No answer leaves each flag at its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => {} }),
    NativePerformanceCxx: { now: () => performance.now() },
    PlatformConstants: constants({
      Version: 36,
      reactNativeVersion: { major, minor },
    }),
    AppState: {
      ...constants({ initialAppState: "active" }),
      getCurrentAppState() {},
    },
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    SourceCode: constants({ scriptURL: "assets://index.android.bundle" }),
    RNArgon2: { argon2 },
    // These are looked up as their JavaScript loads, and are never called here.
    ImageLoader: {},
    QuickBase64: {},
  };
  Object.assign(realm, clock.globals, {
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException(error: unknown) {
      throw error;
    },
    RN$registerCallableModule() {},
    nativeLoggingHook: (line: string) => logged.push(line),
    nativeModuleProxy: modules,
    nativeFabricUIManager: {},
  });
  return { logged, stop: clock.stop };
}
