import { hostOf } from "@alcove/protocol";
import { Button } from "../../components/Button";
import { Card, ErrorText } from "../../components/layout";
import { toast, toastFailure } from "../../components/overlays";
import { Choices, LinkRow, SwitchRow } from "../../components/rows";
import { goBack, Header, Screen, Scroller } from "../../components/Screen";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { askForText, askToConfirm } from "../../dialogs/prompts";
import { openDialog } from "../../dialogs/stack";
import { durability } from "../../platform/durability";
import { notifier } from "../../platform/notifier";
import { useMessenger, useMessengerView } from "../../state/account";
import { useDevice } from "../../state/device";
import { useTask } from "../../state/useTask";
import { THEME_NAMES, useIsWide, width } from "../../theme";
import { UserFacingError, moment, count, ERROR_TEXT } from "../../wording";
import { SERVER_FIELD, serverIn } from "../onboarding/server";
import { MismatchNotice } from "../rooms/VersionNotices";
import { CallBar } from "../voice/CallBar";
import { IceServersCard } from "./IceCards";
import { KeepOnDevice, KeepOnDeviceCard } from "./KeepOnDevice";
import { SecurityCard } from "./SecurityCard";

const THEMES = THEME_NAMES.map((name): [string, string] => [
  name,
  name.charAt(0).toUpperCase() + name.slice(1),
]);

function ServerCard() {
  const messenger = useMessenger();
  const server = useMessengerView((view) => view.preferences.server);
  const backup = useMessengerView((view) => view.backup);
  const mismatch = useMessengerView((view) => view.mismatches[server]);
  const task = useTask();
  const change = () =>
    askForText({
      title: "Server URL",
      initial: server,
      action: "Test and save",
      field: {
        ...SERVER_FIELD,
        hint: "Your backup moves there. Write the new address down with your phrase.",
      },
      async onSubmit(text, signal) {
        const isMoved = await messenger.changeServer(serverIn(text), signal);
        toast(
          isMoved
            ? "Server saved"
            : "Server saved. The backup is still moving.",
        );
      },
    });
  return (
    <Card
      title="Server and backup"
      description="New rooms and your encrypted backup go here. Each room you're in stays on its own server."
    >
      <LinkRow
        icon="server-outline"
        label="Server URL"
        caption={hostOf(server)}
        onPress={change}
      />
      {mismatch ? (
        <MismatchNotice server={server} waiting="Your backup waits" />
      ) : backup.state === "failed" ? (
        <>
          <ErrorText>{`Backup failed: ${ERROR_TEXT[backup.problem]}`}</ErrorText>
          <Button
            kind="outline"
            label="Retry backup"
            isBusy={task.isBusy}
            onPress={() => task.run(() => messenger.syncBackup())}
          />
        </>
      ) : (
        <Text role="status" variant="small" tone="secondary">
          {backup.state === "current" ? "Backup is up to date" : "Backing up…"}
        </Text>
      )}
    </Card>
  );
}

function PendingLeavesCard() {
  const { membership } = useMessenger();
  const leaves = useMessengerView((view) => view.pendingLeaves);
  const stopTrying = (server: string) =>
    askToConfirm({
      title: `Stop trying to reach ${hostOf(server)}?`,
      message:
        "If it comes back, you stay on the member list of the rooms that you left there, until their creators remove you.",
      action: "Stop trying",
      onConfirm: () => membership.abandonLeaves(server),
    });
  if (leaves.length === 0) return null;
  return (
    <Card
      title="Leaves not yet sent"
      description="These servers have yet to hear that you left. Any of your devices tells them once they answer."
    >
      {[...new Set(leaves)].map((server) => (
        <LinkRow
          key={server}
          icon="time-outline"
          label={hostOf(server)}
          caption={count(leaves.filter((it) => it === server).length, "room")}
          onPress={() => stopTrying(server)}
        />
      ))}
    </Card>
  );
}

async function setNotifications(on: boolean) {
  if (on && durability.notifiesOnlyApart)
    return void openDialog(<KeepOnDevice remedy="home-screen" />);
  if (on && !notifier.isAvailable)
    throw new UserFacingError("This browser or window has no notifications.");
  if (on && !(await notifier.askPermission()))
    throw new UserFacingError(
      "Notifications are blocked for Alcove. Allow them in the system's or browser's settings.",
    );
  useDevice.setState({ notifications: on });
}

function CrashLogs() {
  const crashes = useDevice((state) => state.crashes);
  return (
    <Dialog
      title="Crash logs"
      actions={
        crashes.length > 0 && (
          <Button
            kind="outline"
            label="Clear logs"
            onPress={() => useDevice.setState({ crashes: [] })}
          />
        )
      }
    >
      <Text variant="small" tone="secondary" centred>
        {crashes.length > 0
          ? "They stay on this device, and hold places in the code only."
          : "Nothing has crashed."}
      </Text>
      {crashes.map(({ at, kind, frames }, index) => (
        <Card key={index} title={kind} description={moment(at)}>
          <Text variant="caption" selectable>
            {frames.join("\n")}
          </Text>
        </Card>
      ))}
    </Dialog>
  );
}

export function AppSettings() {
  const messenger = useMessenger();
  const { theme, receipts } = useMessengerView((view) => view.preferences);
  const { notifications, crashes } = useDevice();
  const isWide = useIsWide();
  return (
    <Screen>
      <Header title="Settings" onBack={isWide ? undefined : () => goBack()} />
      {!isWide && <CallBar />}
      <Scroller maxWidth={width.settings}>
        <Card title="Theme">
          <Choices
            label="Theme"
            options={THEMES}
            value={theme}
            onChange={(name) =>
              messenger.setPreference("theme", name).catch(toastFailure)
            }
          />
        </Card>
        <SecurityCard />
        <KeepOnDeviceCard />
        <Card>
          <SwitchRow
            label="Read receipts"
            caption="When off, nobody sees what you've read, and you don't see what they have."
            isOn={receipts}
            onChange={(on) =>
              messenger.setPreference("receipts", on).catch(toastFailure)
            }
          />
          <SwitchRow
            label="Notifications"
            caption={
              durability.notifiesOnlyApart
                ? "They need Alcove on the Home Screen."
                : "They arrive only while the app is running, and never show a message, room or name."
            }
            isOn={notifications}
            onChange={(on) => setNotifications(on).catch(toastFailure)}
          />
        </Card>
        <ServerCard />
        <PendingLeavesCard />
        <IceServersCard />
        <Card
          title="About"
          description="Alcove is open source, with no ads, analytics or tracking."
        >
          <LinkRow
            icon="bug-outline"
            label="Crash logs"
            caption={`${count(crashes.length, "log")} on this device`}
            onPress={() => openDialog(<CrashLogs />)}
          />
        </Card>
      </Scroller>
    </Screen>
  );
}
