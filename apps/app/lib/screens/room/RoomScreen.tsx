import { router, useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Banner, Column, Waiting } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { goBack, Header, Screen } from "../../components/Screen";
import { openDialog, useDialogs } from "../../dialogs/stack";
import { useMessenger, useMessengerView } from "../../state/account";
import { useLifecycle } from "../../state/lifecycle";
import { useRoom, useRouteRoom } from "../../state/useRoom";
import { size, space, themedStyles, useIsWide, width } from "../../theme";
import {
  count,
  cannotReach,
  ERROR_TEXT,
  RETENTION_LABELS,
  roomTitle,
} from "../../wording";
import { InviteSheet } from "../rooms/InviteSheet";
import { ReturnToList } from "../rooms/navigation";
import { RefusalNotice } from "../rooms/RefusalNotice";
import { StorageNotice, useStorageFailure } from "../rooms/StorageNotice";
import { MismatchNotice, NewBuildNotice } from "../rooms/VersionNotices";
import { CallBar } from "../voice/CallBar";
import { Chat, ChatContext, useChat } from "./chat";
import { Composer } from "./Composer";
import { HoldupNotice } from "./HoldupNotice";
import { PendingChanges } from "./PendingChanges";
import { Timeline } from "./Timeline";
import type { RoomHandle } from "@alcove/client";

function RoomHeader({ room }: { room: RoomHandle }) {
  const { info, can, listing } = useRoom(room);
  const isWide = useIsWide();
  const facts = info && [
    info.kind === "group" ? count(info.members.length, "member") : "One-to-one",
    ...(listing?.callers ? [`${listing.callers} in voice`] : []),
    ...(info.retention === "off"
      ? []
      : [`disappears after ${RETENTION_LABELS[info.retention]}`]),
  ];
  return (
    <Header
      title={listing ? roomTitle(listing) : ""}
      subtitle={facts?.join(" · ")}
      onBack={isWide ? undefined : () => goBack()}
    >
      {can.invite && (
        <IconButton
          icon="person-add-outline"
          label="Invite"
          onPress={() => openDialog(<InviteSheet room={room} />)}
        />
      )}
      {listing && can.call && (
        <IconButton
          icon={listing.callers > 0 ? "headset" : "headset-outline"}
          tone={listing.callers > 0 ? "action" : "text"}
          label={
            listing.callers > 0
              ? `Voice room, ${listing.callers} in voice`
              : "Voice room"
          }
          onPress={() => router.push(`/room/${room.id}/voice`)}
        />
      )}
      <IconButton
        icon="options-outline"
        label="Room settings"
        onPress={() => router.push(`/room/${room.id}/settings`)}
      />
    </Header>
  );
}

function Footer({ isReady }: { isReady: boolean }) {
  const styles = useStyles();
  const { room } = useChat();
  const { can, listing } = useRoom(room);
  if (can.send || !listing) return isReady && <Composer />;
  return (
    <Column style={styles.notice}>
      <RefusalNotice room={room} listing={listing} />
    </Column>
  );
}

function Notices() {
  const styles = useStyles();
  const { room } = useChat();
  const reach = useMessengerView((view) => view.reach[room.server]);
  const mismatch = useMessengerView((view) => view.mismatches[room.server]);
  const isWide = useIsWide();
  // On a wide screen the list, which has that notice too, is in sight.
  const showsStorage = useStorageFailure() !== null && !isWide;
  const isHeldUp = reach === "offline" || reach === "waiting";
  const changes = useStore(room.store, (view) => view.pending).filter(
    ({ state }) => state !== "queued",
  );
  const holdup = useStore(room.store, (view) => view.holdup);
  if (!showsStorage && !isHeldUp && !holdup && changes.length === 0)
    return null;
  return (
    <ScrollView
      style={styles.notices}
      contentContainerStyle={styles.notice}
      keyboardShouldPersistTaps="handled"
    >
      {showsStorage && <StorageNotice />}
      <MismatchNotice server={room.server} />
      {mismatch === "app-outdated" && !isWide && <NewBuildNotice />}
      {isHeldUp && !mismatch && (
        <Banner
          isWarning
          icon="cloud-offline-outline"
          text={
            reach === "waiting"
              ? ERROR_TEXT["slow-down"]
              : "Offline. Messages will send when you reconnect."
          }
          detail={
            reach === "offline" ? `${cannotReach(room.server)}.` : undefined
          }
        />
      )}
      {holdup && !isHeldUp && <HoldupNotice room={room} holdup={holdup} />}
      <PendingChanges room={room} changes={changes} />
    </ScrollView>
  );
}

function Body() {
  const styles = useStyles();
  const { conversation } = useChat();
  const isReady = useStore(conversation.store, (view) => view.isReady);
  const isWide = useIsWide();
  return (
    <>
      {!isWide && <CallBar />}
      <Notices />
      <Column grows style={styles.messages}>
        {isReady ? <Timeline /> : <Waiting label="Opening the room…" />}
      </Column>
      <Footer isReady={isReady} />
    </>
  );
}

function OpenRoom({ room }: { room: RoomHandle }) {
  const messenger = useMessenger();
  const isFocused = useIsFocused();
  const isActive = useLifecycle((state) => state.isActive);
  const isCovered = useDialogs((state) => state.stack.length > 0);
  const chat = useMemo(
    () => new Chat(messenger, room, room.timeline(toastFailure)),
    [messenger, room],
  );

  useEffect(() => {
    if (!isFocused) return;
    chat.conversation.open().catch(toastFailure);
    return () => chat.conversation.close();
  }, [chat, isFocused]);
  const attention = !isActive ? "away" : isCovered ? "covered" : "looking";
  useEffect(() => chat.conversation.attend(attention), [chat, attention]);

  return (
    <ChatContext value={chat}>
      <Screen>
        <RoomHeader room={room} />
        <Body />
      </Screen>
    </ChatContext>
  );
}

export function RoomScreen() {
  const room = useRouteRoom();
  return room ? <OpenRoom key={room.id} room={room} /> : <ReturnToList />;
}

const useStyles = themedStyles(() => ({
  // Above a keyboard, notices give way to the newest message.
  notices: { flexGrow: 0 },
  messages: { minHeight: size.touch + space.xl },
  notice: {
    gap: space.sm,
    width: "100%",
    maxWidth: width.chat,
    alignSelf: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
