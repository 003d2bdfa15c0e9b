import { router } from "expo-router";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space, themedStyles } from "../theme";
import { IconButton } from "./Button";
import { Column, Line } from "./layout";
import { Text } from "./Text";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

/** A page that stays clear of the system's bars and of the keyboard. */
export function Screen({
  children,
  role = "main",
}: Pick<ViewProps, "children" | "role">) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView
      role={role}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <View style={[styles.page, insets]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Goes back, or to `parent` when this screen was opened by its address. */
export const goBack = (parent: Href = "/") =>
  router.canGoBack() ? router.back() : router.replace(parent);

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, children }: HeaderProps) {
  const styles = useStyles();
  return (
    <Line style={[styles.header, !onBack && styles.indented]}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      <Column grows style={styles.titles}>
        <Text variant="label" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Line>
  );
}

interface ScrollerProps {
  maxWidth: number;
  isCentred?: boolean;
  children: ReactNode;
}

export function Scroller({ maxWidth, isCentred, children }: ScrollerProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        { maxWidth },
        isCentred && styles.centred,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    minHeight: size.header,
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  indented: { paddingLeft: space.lg },
  titles: { alignItems: "flex-start", paddingRight: space.sm },
  column: {
    flexGrow: 1,
    width: "100%",
    alignSelf: "center",
    gap: space.md,
    padding: space.lg,
  },
  centred: { justifyContent: "center" },
}));
