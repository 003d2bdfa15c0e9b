import { useEffect } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { IconButton } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Column } from "../../components/layout";
import { Screen, Scroller } from "../../components/Screen";
import { Text } from "../../components/Text";
import {
  size,
  space,
  themedStyles,
  useIsCramped,
  useIsShort,
  width,
} from "../../theme";
import type { IconName } from "../../components/Icon";
import type { ReactNode } from "react";

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onBack?: () => void;
  /** Pinned under a hairline, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Step({ icon, title, detail, onBack, footer, children }: Props) {
  const styles = useStyles();
  const isShort = useIsShort();
  const isCramped = useIsCramped();

  // Steps share a route, so Android's Back would leave them all at once.
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);

  return (
    <Screen>
      <Scroller maxWidth={width.onboarding}>
        <Column gap="sm" style={[styles.heading, isShort && styles.belowBack]}>
          {!isShort && <Icon name={icon} size={size.stepIcon} tone="ink" />}
          <Text variant="heading" role="heading" aria-level={1} centred>
            {title}
          </Text>
          <Text variant="small" tone="secondary" centred>
            {detail}
          </Text>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label="Back"
              onPress={onBack}
              style={styles.back}
            />
          )}
        </Column>
        {children}
      </Scroller>
      {footer && (
        <View style={styles.rule}>
          <Column
            gap="sm"
            style={[styles.footer, isCramped && styles.lowFooter]}
          >
            {footer}
          </Column>
        </View>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    alignItems: "center",
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  belowBack: { paddingTop: space.xxl },
  back: { position: "absolute", left: -space.md, top: -space.md },
  rule: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  footer: {
    width: "100%",
    maxWidth: width.onboarding,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  lowFooter: { gap: space.xs, paddingVertical: space.xs },
}));
