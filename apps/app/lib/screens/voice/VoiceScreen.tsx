import { LIMITS } from "@alcove/protocol";
import { openSettings } from "expo-linking";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Banner, EmptyState, ErrorText, Line } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { goBack, Header, Screen, Scroller } from "../../components/Screen";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { host } from "../../platform/host";
import { useMessenger } from "../../state/account";
import { ports } from "../../state/ports";
import { useRoom, useRouteRoom } from "../../state/useRoom";
import { useTask } from "../../state/useTask";
import { radius, size, space, themedStyles, width } from "../../theme";
import { ERROR_TEXT, roomTitle } from "../../wording";
import { ReturnToList } from "../rooms/navigation";
import { ParticipantTile } from "./ParticipantTile";
import type { IconName } from "../../components/Icon";
import type { RoomHandle } from "@alcove/client";

const ADDRESSES =
  "Audio is end-to-end encrypted. People in a call can see each other's network address.";
const ENDINGS = {
  ...ERROR_TEXT,
  elsewhere: "You joined this call on another device.",
};

interface ControlProps {
  icon: IconName;
  label: string;
  isOn?: boolean;
  isDanger?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function Control({ icon, isOn, isDanger, ...tap }: ControlProps) {
  const styles = useStyles();
  const tone = isDanger ? "onDanger" : isOn ? "onAction" : "ink";
  return (
    <Tap
      {...tap}
      {...(isOn !== undefined && { role: "switch", "aria-checked": isOn })}
      style={styles.control}
    >
      <Line style={[styles.disc, isOn && styles.on, isDanger && styles.danger]}>
        <Icon name={icon} tone={tone} />
      </Line>
      <Text variant="caption">{tap.label}</Text>
    </Tap>
  );
}

function InCall() {
  const styles = useStyles();
  const { voice } = useMessenger();
  const {
    participants,
    isMuted,
    isSoundOff,
    isListenOnly,
    isHeldBack,
    output,
  } = useStore(voice.store);
  const isEarpiece = output === "earpiece";
  return (
    <>
      <Scroller maxWidth={width.settings}>
        {participants.some(({ connection }) => connection === "failed") && (
          <>
            <Banner
              isWarning
              icon="warning-outline"
              text="Couldn't connect: add a TURN server"
            />
            <Button
              kind="outline"
              label="Open ICE servers"
              onPress={() => router.push("/settings")}
            />
          </>
        )}
        {isHeldBack && (
          <Banner
            isWarning
            icon="volume-mute-outline"
            text="Tap anywhere to hear the call."
          />
        )}
        {isListenOnly && (
          <Banner
            icon="ear-outline"
            text="You're listening only. Nobody can hear you."
          />
        )}
        <Line role="list" aria-label="In the call" gap="md" style={styles.grid}>
          {participants.map((participant) => (
            <ParticipantTile key={participant.id} participant={participant} />
          ))}
        </Line>
        {participants.length === 1 && (
          <Text role="status" variant="small" centred>
            Only you so far. The room's members can see that you're here.
          </Text>
        )}
        <Text variant="caption" tone="secondary" centred>
          {ADDRESSES}
        </Text>
      </Scroller>
      <Line gap="sm" style={styles.controls}>
        <Control
          icon={isMuted ? "mic-off" : "mic-outline"}
          label="Mute"
          isOn={isMuted}
          disabled={isListenOnly}
          onPress={() => voice.setMuted(!isMuted)}
        />
        <Control
          icon={isSoundOff ? "volume-mute" : "volume-mute-outline"}
          label="Sound off"
          isOn={isSoundOff}
          onPress={() => voice.setSoundOff(!isSoundOff)}
        />
        {ports.audio.route && (
          <Control
            icon={isEarpiece ? "volume-high-outline" : "ear-outline"}
            label={isEarpiece ? "Speaker" : "Earpiece"}
            onPress={() => voice.setOutput(isEarpiece ? "speaker" : "earpiece")}
          />
        )}
        <Control
          isDanger
          icon="exit-outline"
          label="Leave"
          onPress={() => voice.leave()}
        />
      </Line>
    </>
  );
}

function Lobby({ room, callers }: { room: RoomHandle; callers: number }) {
  const { voice } = useMessenger();
  const ended = useStore(voice.store, (view) =>
    view.ended?.roomId === room.id ? view.ended.cause : null,
  );
  const task = useTask();
  const [isDenied, setIsDenied] = useState(false);
  const join = (isListenOnly: boolean) =>
    task.run(async () =>
      setIsDenied(!(await voice.join(room.id, { isListenOnly }))),
    );
  const howToAllow = host.isBrowser
    ? "Allow it for this site from the icon in the address bar, or just listen."
    : "Allow it in the system's settings, or just listen.";
  return (
    <EmptyState
      icon={isDenied ? "mic-off-outline" : "headset-outline"}
      title={
        isDenied
          ? "The microphone is off limits"
          : callers === 0
            ? "Nobody is in voice"
            : `${callers} of ${LIMITS.voiceSeats} in voice`
      }
      detail={isDenied ? howToAllow : ADDRESSES}
    >
      <Button
        isPill
        label="Join"
        isBusy={task.isBusy}
        onPress={() => join(false)}
      />
      {isDenied && (
        <Button
          isPill
          kind="outline"
          label="Join listen-only"
          onPress={() => join(true)}
        />
      )}
      {isDenied && !host.isBrowser && (
        <Button
          kind="quiet"
          role="link"
          label="Open system settings"
          onPress={() => openSettings().catch(toastFailure)}
        />
      )}
      <ErrorText centred>{task.error ?? (ended && ENDINGS[ended])}</ErrorText>
    </EmptyState>
  );
}

function VoiceRoom({ room }: { room: RoomHandle }) {
  const { listing } = useRoom(room);
  const isInCall = useStore(
    useMessenger().voice.store,
    (view) => view.roomId === room.id,
  );
  return (
    <Screen>
      <Header
        title="Voice room"
        subtitle={listing && roomTitle(listing)}
        onBack={() => goBack(`/room/${room.id}`)}
      />
      {isInCall ? (
        <InCall />
      ) : ports.audio.canCall ? (
        <Lobby room={room} callers={listing?.callers ?? 0} />
      ) : (
        <EmptyState
          icon="headset-outline"
          title="This browser can't call"
          detail="It has no WebRTC, or has it turned off. Messages and files still work. To talk, restore your identity in another browser or in the app."
        />
      )}
    </Screen>
  );
}

export function VoiceScreen() {
  const room = useRouteRoom();
  return room ? <VoiceRoom room={room} /> : <ReturnToList />;
}

const useStyles = themedStyles((palette) => ({
  grid: { flexWrap: "wrap", alignItems: "stretch" },
  controls: {
    justifyContent: "center",
    padding: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  control: { width: 72, alignItems: "center", gap: space.xs },
  disc: {
    width: size.floating,
    height: size.floating,
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: palette.wash,
  },
  on: { backgroundColor: palette.action },
  danger: { backgroundColor: palette.danger },
}));
