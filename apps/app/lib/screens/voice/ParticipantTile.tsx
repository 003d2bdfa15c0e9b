import { useEffect, useState } from "react";
import { Animated, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Avatar, Column } from "../../components/layout";
import { Text } from "../../components/Text";
import { radius, size, space, springTo, themedStyles } from "../../theme";
import { who } from "../../wording";
import type { Participant } from "@alcove/client";

const STATES = {
  connecting: "Connecting…",
  failed: "No connection",
  connected: "",
};

export function ParticipantTile({ participant }: { participant: Participant }) {
  const styles = useStyles();
  const { name, isMe, isMuted, isSpeaking, connection } = participant;
  const [swell] = useState(() => new Animated.Value(0));
  useEffect(() => springTo(swell, Number(isSpeaking)), [swell, isSpeaking]);
  const scale = swell.interpolate({
    inputRange: [0, 1],
    outputRange: [0.7, 1],
  });
  return (
    <Column testID="participant" role="listitem" gap="xs" style={styles.tile}>
      <View style={styles.portrait}>
        <Animated.View
          style={[styles.halo, { opacity: swell, transform: [{ scale }] }]}
        />
        {isSpeaking && (
          <View role="img" aria-label="Speaking" style={styles.ring} />
        )}
        <Avatar name={name} />
        {isMuted && (
          <View role="img" aria-label="Muted" style={styles.badge}>
            <Icon name="mic-off" size={size.smallIcon - 2} tone="onDanger" />
          </View>
        )}
      </View>
      <Text variant="label" numberOfLines={1}>
        {who(isMe ? null : name)}
      </Text>
      {STATES[connection] !== "" && (
        <Text
          variant="caption"
          tone={connection === "failed" ? "danger" : "secondary"}
        >
          {STATES[connection]}
        </Text>
      )}
    </Column>
  );
}

const PORTRAIT = 64;
const circle = (side: number) =>
  ({
    position: "absolute",
    width: side,
    height: side,
    borderRadius: radius.round,
  }) as const;

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minWidth: 0,
    alignItems: "center",
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  portrait: {
    width: PORTRAIT,
    height: PORTRAIT,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: { ...circle(PORTRAIT), backgroundColor: palette.wash },
  ring: { ...circle(size.header), borderWidth: 2, borderColor: palette.action },
  badge: {
    ...circle(22),
    right: space.xs,
    bottom: space.xs,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
