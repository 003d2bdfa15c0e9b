import { initialOf } from "@alcove/protocol";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { radius, size, space, themedStyles, usePalette } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { IconName } from "./Icon";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  grows?: boolean;
}

export function Column({ gap, grows, style, ...props }: FlowProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[gap && { gap: space[gap] }, grows && styles.grows, style]}
    />
  );
}

export function Line({ style, ...props }: FlowProps) {
  return <Column {...props} style={[useStyles().line, style]} />;
}

interface CardProps {
  title?: string;
  description?: string;
  isBordered?: boolean;
  children?: ReactNode;
}

export function Card({ title, description, isBordered, children }: CardProps) {
  const styles = useStyles();
  return (
    <Column gap="md" style={[styles.card, isBordered && styles.bordered]}>
      {title && (
        <Column gap="xs">
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
          {description && (
            <Text variant="note" tone="secondary">
              {description}
            </Text>
          )}
        </Column>
      )}
      {children}
    </Column>
  );
}

export function Avatar({ name }: { name: string }) {
  const initial = initialOf(name);
  return (
    <View aria-hidden style={useStyles().avatar}>
      {initial ? (
        <Text variant="strong" tone="ink" maxFontSizeMultiplier={1.2}>
          {initial}
        </Text>
      ) : (
        <Icon name="person-outline" size={size.smallIcon + 2} tone="ink" />
      )}
    </View>
  );
}

export function Badge({
  count,
  isPartial,
}: {
  count: number;
  isPartial?: boolean;
}) {
  return (
    <View
      role="img"
      aria-label={`${isPartial ? "At least " : ""}${count} unread`}
      style={useStyles().badge}
    >
      <Text variant="tag" style={{ color: usePalette().page }}>
        {count > 999 || isPartial ? `${Math.min(count, 999)}+` : count}
      </Text>
    </View>
  );
}

export function Waiting({ label }: { label: string }) {
  return (
    <Line gap="sm" role="status" style={useStyles().waiting}>
      <ActivityIndicator aria-hidden color={usePalette().secondary} />
      <Text variant="small" tone="secondary">
        {label}
      </Text>
    </Line>
  );
}

export function ErrorText({
  children,
  centred,
}: {
  children?: string | null;
  centred?: boolean;
}) {
  if (!children) return null;
  return (
    <Text
      role="alert"
      aria-live="assertive"
      variant="small"
      tone="danger"
      centred={centred}
    >
      {children}
    </Text>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Fills its parent, and scrolls on a screen too short for it. */
export function EmptyState({ icon, title, detail, children }: EmptyProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}
    >
      <Icon name={icon} size={size.stepIcon} tone="secondary" />
      <Text variant="heading" role="heading" aria-level={2} centred>
        {title}
      </Text>
      {detail && (
        <Text variant="small" tone="secondary" centred style={styles.detail}>
          {detail}
        </Text>
      )}
      <Column gap="md" style={styles.choices}>
        {children}
      </Column>
    </ScrollView>
  );
}

interface BannerProps {
  icon: IconName;
  text: string;
  /** A second line. */
  detail?: string;
  isWarning?: boolean;
  /** Buttons: beside the text, or below it where they would squeeze it. */
  children?: ReactNode;
}

export function Banner({
  icon,
  text,
  detail,
  isWarning,
  children,
}: BannerProps) {
  const styles = useStyles();
  const tone = isWarning ? "onWarning" : "ink";
  return (
    <Line role="status" style={[styles.banner, isWarning && styles.warning]}>
      <Line gap="sm" style={styles.bannerMessage}>
        <Icon name={icon} size={size.smallIcon + 2} tone={tone} />
        <View style={styles.bannerText}>
          {[text, detail].map(
            (line) =>
              line && (
                <Text key={line} variant="note" tone={tone}>
                  {line}
                </Text>
              ),
          )}
        </View>
      </Line>
      {children && <Line>{children}</Line>}
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  grows: { flex: 1, minWidth: 0 },
  line: { flexDirection: "row", alignItems: "center" },
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: `0 2px 16px ${palette.glow}`,
  },
  bordered: { borderWidth: 1, borderColor: palette.line },
  avatar: {
    width: size.avatar,
    height: size.avatar,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.wash,
  },
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    alignItems: "center",
    borderRadius: radius.round,
    backgroundColor: palette.ink,
  },
  waiting: { justifyContent: "center", padding: space.md },
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
  detail: { maxWidth: 340 },
  choices: { width: "100%", maxWidth: 260, marginTop: space.md },
  banner: {
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.wash,
  },
  bannerText: { flex: 1, paddingVertical: space.sm },
  bannerMessage: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  warning: { backgroundColor: palette.warning },
}));
