import { Conversation } from "@alcove/client";
import { Redirect, router, useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Banner, Column, Waiting } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { goBack, Header, Screen } from "../../components/Screen";
import { openDialog } from "../../dialogs/stack";
import { useMessenger, useMessengerView } from "../../state/account";
import { useRoom, useRouteRoom } from "../../state/useRoom";
import { space, themedStyles, useIsWide, width } from "../../theme";
import { count, PROBLEMS, RETENTION_LABELS, roomTitle } from "../../wording";
import { InviteSheet } from "../rooms/InviteSheet";
import { Chat, ChatContext, useChat } from "./chat";
import { Composer } from "./Composer";
import { Timeline } from "./Timeline";
import type { Room } from "@alcove/client";

function RoomHeader({ room }: { room: Room }) {
  const { info, listing } = useRoom(room);
  const isWide = useIsWide();
  const facts = info && [
    info.kind === "group" ? count(info.members.length, "member") : "One-to-one",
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
      {info?.isAdmin && !info.isPaired && !listing?.refusal && (
        <IconButton
          icon="person-add-outline"
          label="Invite"
          onPress={() => openDialog(<InviteSheet room={room} />)}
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

function Body() {
  const styles = useStyles();
  const { room, conversation } = useChat();
  const isReady = useStore(conversation.store, (view) => view.isReady);
  const generation = useStore(conversation.store, (view) => view.generation);
  const isOffline = useMessengerView(
    (view) => view.reach[room.server] === "offline",
  );
  const refusal = useMessengerView(
    (view) => view.rooms.find(({ id }) => id === room.id)?.refusal,
  );
  return (
    <>
      {isOffline && (
        <Column style={styles.notice}>
          <Banner
            isWarning
            icon="cloud-offline-outline"
            text="Offline. Messages will send when you reconnect."
          />
        </Column>
      )}
      <Column grows>
        {isReady ? (
          <Timeline key={generation} />
        ) : (
          <Waiting label="Opening the room…" />
        )}
      </Column>
      {refusal ? (
        <Column style={styles.notice}>
          <Banner
            icon="lock-closed-outline"
            text={`${PROBLEMS[refusal]} What is on this device stays, read-only.`}
          />
        </Column>
      ) : (
        isReady && <Composer />
      )}
    </>
  );
}

function OpenRoom({ room }: { room: Room }) {
  const messenger = useMessenger();
  const { actions } = useRoom(room);
  const isFocused = useIsFocused();
  const chat = useMemo(
    () => new Chat(messenger, room, actions, new Conversation(room)),
    [messenger, room, actions],
  );

  useEffect(() => {
    if (!isFocused) return;
    chat.conversation.open().catch(toastFailure);
    return () => chat.conversation.close();
  }, [chat, isFocused]);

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
  return room ? <OpenRoom key={room.id} room={room} /> : <Redirect href="/" />;
}

const useStyles = themedStyles(() => ({
  notice: {
    width: "100%",
    maxWidth: width.chat,
    alignSelf: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
