import { FlashList } from "@shopify/flash-list";
import { usePathname } from "expo-router";
import { Button, IconButton } from "../../components/Button";
import { Banner, Column, EmptyState } from "../../components/layout";
import { Header, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { openDialog } from "../../dialogs/stack";
import { useMessengerView } from "../../state/account";
import { radius, size, space, themedStyles } from "../../theme";
import { isMismatch } from "../../versionWording";
import { ERROR_TEXT } from "../../wording";
import { CallBar } from "../voice/CallBar";
import { BrowserTip } from "./BrowserTip";
import { JoinDialog } from "./JoinDialog";
import { openFromList } from "./navigation";
import { NewRoomDialog, NewSheet } from "./NewRoom";
import { RoomRow } from "./RoomRow";
import { StorageNotice } from "./StorageNotice";
import { MismatchNotice, NewBuildNotice } from "./VersionNotices";

export function NoRooms() {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No rooms yet"
      detail="Start one and invite people, or join with a link that someone sent you."
    >
      <Button
        isPill
        label="Create room"
        onPress={() => openDialog(<NewRoomDialog kind="group" />)}
      />
      <Button
        isPill
        kind="outline"
        label="Paste invite"
        onPress={() => openDialog(<JoinDialog />)}
      />
    </EmptyState>
  );
}

function Notices() {
  const { rooms, reach, mismatches, backup } = useMessengerView((view) => view);
  const isOffline = Object.values(reach).every((state) => state === "offline");
  const mismatched = Object.keys(mismatches);
  const reachable = rooms.filter((room) => !room.isOffline);
  const restored = reachable.filter((room) => !room.isRestoring).length;
  return (
    <Column gap="sm" style={useStyles().notices}>
      <StorageNotice />
      {mismatched.map((server) => (
        <MismatchNotice key={server} server={server} />
      ))}
      <NewBuildNotice />
      {isOffline && mismatched.length === 0 && (
        <Banner
          isWarning
          icon="cloud-offline-outline"
          text="Offline. Trying to reconnect…"
        />
      )}
      {Object.values(reach).includes("waiting") && (
        <Banner
          isWarning
          icon="hourglass-outline"
          text={ERROR_TEXT["slow-down"]}
        />
      )}
      {!isOffline &&
        backup.state === "failed" &&
        !isMismatch(backup.problem) && (
          <Banner
            isWarning
            icon="cloud-upload-outline"
            text="Your backup isn't up to date. Settings says why."
          />
        )}
      {restored < reachable.length && (
        <Banner
          icon="cloud-download-outline"
          text={`Restoring history: ${restored} of ${reachable.length} rooms done`}
        />
      )}
      <BrowserTip />
    </Column>
  );
}

export function RoomList({ isSidebar }: { isSidebar?: boolean }) {
  const styles = useStyles();
  const rooms = useMessengerView((view) => view.rooms);
  const path = usePathname();
  return (
    <Screen role={isSidebar ? "navigation" : "main"}>
      <Header title="Alcove">
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => openFromList("/settings")}
        />
      </Header>
      <CallBar />
      <Notices />
      <Column grows>
        {rooms.length > 0 ? (
          <FlashList
            data={rooms}
            extraData={path}
            keyExtractor={(room) => room.id}
            renderItem={({ item }) => (
              <RoomRow
                room={item}
                isOpen={Boolean(isSidebar) && path.includes(item.id)}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        ) : isSidebar ? (
          <Text variant="small" tone="secondary" centred style={styles.hint}>
            Your rooms will be listed here.
          </Text>
        ) : (
          <NoRooms />
        )}
        <Column style={styles.floating}>
          <IconButton
            icon="add"
            tone="ink"
            label="New room"
            onPress={() => openDialog(<NewSheet />)}
            style={styles.plus}
          />
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  notices: { paddingHorizontal: space.md, paddingTop: space.sm },
  list: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: size.floating + space.xxl,
  },
  hint: { padding: space.xl },
  floating: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.page,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
  plus: {
    width: size.floating,
    height: size.floating,
    backgroundColor: palette.wash,
  },
}));
