import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Button } from "../components/Button";
import { takesSecondTap } from "../components/doubleTap";
import { EmptyState } from "../components/layout";
import { Overlays } from "../components/overlays";
import { Screen } from "../components/Screen";
import { DialogHost } from "../dialogs/DialogHost";
import { host } from "../platform/host";
import { MessengerContext, useAccount } from "../state/account";
import { useDevice } from "../state/device";
import { startApp, useLifecycle } from "../state/lifecycle";
import { PaletteContext, PALETTES } from "../theme";
import type { Palette } from "../theme";
import type { ReactNode } from "react";

export function Themed({ children }: { children: ReactNode }) {
  const name = useDevice((state) => state.theme);
  const system = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
  const chosen = (PALETTES as Record<string, Palette>)[name];
  const palette = chosen ?? system;
  useEffect(() => host.paint(palette, Boolean(chosen)), [palette, chosen]);
  const navigation = useMemo(() => {
    const base = palette.isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? "light" : "dark"} />
      <ThemeProvider value={navigation}>{children}</ThemeProvider>
    </PaletteContext>
  );
}

/** A screen that the phase rules out is dropped from history, and cannot be linked to. */
function Routes() {
  const phase = useAccount((view) => view.phase);
  const entrance =
    phase === "empty"
      ? "(onboarding)/welcome"
      : phase === "orphaned"
        ? "(onboarding)/restore"
        : "(main)";
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={entrance === "(main)"} redirectTo={entrance}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === "empty"} redirectTo={entrance}>
        <Stack.Screen name="(onboarding)/welcome" />
        <Stack.Screen name="(onboarding)/create" />
      </Stack.Protected>
      <Stack.Protected guard={phase !== "open"} redirectTo={entrance}>
        <Stack.Screen name="(onboarding)/join" />
      </Stack.Protected>
      <Stack.Protected guard={entrance !== "(main)"} redirectTo={entrance}>
        <Stack.Screen name="(onboarding)/restore" />
      </Stack.Protected>
    </Stack>
  );
}

function Stage() {
  const stage = useLifecycle((state) => state.stage);
  const failure = useAccount((view) => view.storageFailure);
  if (failure === "device-erased" && host.reload)
    return (
      <Screen>
        <EmptyState
          icon="trash-outline"
          title="The browser erased Alcove's data"
          detail="Your rooms and backup are still on the server. Your 24 words bring them back."
        >
          <Button isPill label="Reload" onPress={host.reload} />
        </EmptyState>
      </Screen>
    );
  if (stage === "running") return <Routes />;
  if (stage === "starting") return null;
  return (
    <Screen>
      {stage === "elsewhere" ? (
        <EmptyState
          icon="browsers-outline"
          title="Alcove is open in another tab"
          detail="It runs in one tab at a time, which keeps your messages safe."
        >
          <Button isPill label="Use it here" onPress={host.takeOverStore} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title="Alcove couldn't start"
          detail={
            host.isBrowser
              ? "This browser won't let it store data. Allow cookies and site data for this site, free some space, or use another browser. Nothing has been erased."
              : "Its storage couldn't be opened. Nothing has been erased."
          }
        >
          <Button isPill label="Try again" onPress={startApp} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function RootShell() {
  const messenger = useAccount((view) => view.messenger);
  useEffect(() => void startApp(), []);
  return (
    <GestureHandlerRootView onStartShouldSetResponderCapture={takesSecondTap}>
      <Themed>
        <MessengerContext value={messenger}>
          <Stage />
          <Overlays />
          <DialogHost />
        </MessengerContext>
      </Themed>
    </GestureHandlerRootView>
  );
}
