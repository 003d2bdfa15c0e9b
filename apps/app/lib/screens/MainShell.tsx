import { Stack } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { openDialog } from "../dialogs/stack";
import { useAccount } from "../state/account";
import { dropInvite, usePendingInvite } from "../state/pendingInvite";
import { themedStyles, useIsWide, width } from "../theme";
import { Lock } from "./onboarding/Lock";
import { JoinDialog } from "./rooms/JoinDialog";
import { RoomList } from "./rooms/RoomList";
import type { ReactNode } from "react";

// Behind the lock the navigator keeps its place, and holds no screen at all.
function WhileOpen({ children }: { children: ReactNode }) {
  return useAccount((view) => view.phase) === "open" ? children : null;
}

const gate = ({ children }: { children: ReactNode }) => (
  <WhileOpen>{children}</WhileOpen>
);

export function MainShell() {
  const styles = useStyles();
  const phase = useAccount((view) => view.phase);
  const link = usePendingInvite((state) => state.link);
  const isWide = useIsWide();
  // The two panes clear a notch together, so neither leaves a gap at the seam.
  const { left, right, ...vertical } = useSafeAreaInsets();
  const isOpen = phase === "open";

  useEffect(() => {
    if (isOpen && link) openDialog(<JoinDialog link={link} />, dropInvite);
  }, [isOpen, link]);

  return (
    <View style={[styles.shell, { paddingLeft: left, paddingRight: right }]}>
      <SafeAreaInsetsContext value={{ ...vertical, left: 0, right: 0 }}>
        {isOpen && isWide && (
          <View style={styles.sidebar}>
            <RoomList isSidebar />
          </View>
        )}
        <View style={styles.content}>
          <Stack
            screenLayout={gate}
            screenOptions={{
              headerShown: false,
              animation: isWide ? "none" : "default",
              // From iOS 26 any swipe to the right goes back. Here it replies.
              fullScreenGestureEnabled: false,
            }}
          />
        </View>
      </SafeAreaInsetsContext>
      {phase === "locked" && (
        <View style={StyleSheet.absoluteFill}>
          <Lock />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  shell: { flex: 1, flexDirection: "row" },
  sidebar: {
    width: width.sidebar,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  content: { flex: 1 },
}));
