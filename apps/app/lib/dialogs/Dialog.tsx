import { useEffect, useState } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../components/Button";
import { Column, Line } from "../components/layout";
import { Text } from "../components/Text";
import {
  radius,
  size,
  space,
  springTo,
  themedStyles,
  useIsCramped,
  useIsWide,
  width,
} from "../theme";
import { Backdrop } from "./Backdrop";
import { useCloseDialog, useDialogId } from "./DialogHost";
import { DiscardQuestion } from "./DiscardQuestion";
import { handleBack } from "./stack";
import type { ReactNode } from "react";

export interface Point {
  x: number;
  y: number;
}

interface FrameProps {
  /** Rises from the bottom on a phone. */
  isSheet?: boolean;
  /** On a wide screen, opens beside this point. */
  anchor?: Point;
  /** A tap outside would lose too much, and does nothing. */
  isSticky?: boolean;
  children: ReactNode;
}

export function Frame({ isSheet, anchor, isSticky, children }: FrameProps) {
  const styles = useStyles();
  const close = useCloseDialog();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const margin = useIsCramped() ? space.xs : space.xl;
  const [arrival] = useState(() => new Animated.Value(0));
  useEffect(() => springTo(arrival, 1), [arrival]);

  const rises = isSheet && !isWide;
  const point = isWide ? anchor : undefined;
  const translateY = arrival.interpolate({
    inputRange: [0, 1],
    outputRange: [rises ? 240 : space.md, 0],
  });
  const beside = point && {
    left: Math.min(point.x, window.width - width.popover - space.lg),
    ...(point.y < window.height / 2
      ? { top: point.y }
      : { bottom: window.height - point.y }),
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, !point && styles.scrim]}
    >
      <Backdrop onTap={isSticky ? undefined : close} />
      <View
        style={[
          styles.stage,
          rises ? styles.low : [styles.middle, { paddingBottom: margin }],
          { paddingTop: top + margin },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            rises ? [styles.sheet, { paddingBottom: bottom }] : styles.window,
            beside && [styles.popover, beside],
            { transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

export function TitleBar({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <Line style={[styles.titleBar, useIsCramped() && styles.lowTitleBar]}>
      <Text
        variant="strong"
        role="heading"
        aria-level={2}
        centred
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        label="Close"
        tone="secondary"
        onPress={useCloseDialog()}
      />
    </Line>
  );
}

interface DialogProps extends Omit<FrameProps, "anchor"> {
  title: string;
  /** Pinned below the content. */
  actions?: ReactNode;
  /** Makes it sticky, and Back asks before it closes. */
  hasTypedText?: boolean;
}

export function Dialog({
  title,
  actions,
  hasTypedText,
  isSheet,
  isSticky,
  children,
}: DialogProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const id = useDialogId();
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking && !hasTypedText) setIsAsking(false);
  useEffect(() => {
    if (hasTypedText) return handleBack(id, () => setIsAsking((was) => !was));
  }, [id, hasTypedText]);
  return (
    <Frame isSheet={isSheet} isSticky={isSticky || hasTypedText}>
      <TitleBar title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          Boolean(actions) && styles.abutting,
        ]}
      >
        {children}
      </ScrollView>
      {actions && (
        <Column
          gap="sm"
          style={[styles.actions, isCramped && styles.lowActions]}
        >
          {isAsking ? (
            <DiscardQuestion onKeep={() => setIsAsking(false)} />
          ) : (
            actions
          )}
        </Column>
      )}
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  stage: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  low: { justifyContent: "flex-end" },
  middle: {
    justifyContent: "center",
    paddingHorizontal: space.lg,
  },
  panel: {
    width: "100%",
    flexShrink: 1,
    overflow: "hidden",
    backgroundColor: palette.page,
  },
  window: {
    maxWidth: width.form,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  popover: {
    position: "absolute",
    width: width.popover,
    borderColor: palette.border,
    boxShadow: `0 8px 32px -8px ${palette.scrim}`,
  },
  titleBar: {
    minHeight: size.floating,
    paddingLeft: size.touch + space.xs,
    paddingRight: space.xs,
  },
  lowTitleBar: { minHeight: size.touch },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  abutting: { paddingBottom: space.xs },
  actions: { padding: space.lg, paddingTop: space.md },
  lowActions: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
}));
