import { hostOf } from "@alcove/protocol";
import { Redirect } from "expo-router";
import { useEffect } from "react";
import { Banner, Card } from "../../components/layout";
import { toast, toastFailure } from "../../components/overlays";
import { Choices, LinkRow, SwitchRow } from "../../components/rows";
import { goBack, Header, Screen, Scroller } from "../../components/Screen";
import { askForText, askToConfirm } from "../../dialogs/prompts";
import { openDialog } from "../../dialogs/stack";
import { useMessenger, useMessengerView } from "../../state/account";
import { useRoom, useRouteRoom } from "../../state/useRoom";
import { width } from "../../theme";
import {
  UserFacingError,
  ERROR_TEXT,
  RETENTION_LABELS,
  roomTitle,
} from "../../wording";
import { InviteSheet } from "../rooms/InviteSheet";
import {
  NICKNAME_FIELD,
  nicknameProblem,
  roomNameProblem,
} from "../rooms/nameFields";
import { SharedIceCard } from "./IceCards";
import { MembersCard } from "./MembersCard";
import type { Room, RoomActions, RoomInfo } from "@alcove/client";
import type { Retention } from "@alcove/protocol";

const RETENTIONS = Object.entries(RETENTION_LABELS) as [Retention, string][];

interface Props {
  room: Room;
  info: RoomInfo;
  actions: RoomActions;
}

function NamesCard({ room, info, actions }: Props) {
  const rename = (type: "name" | "nickname") => () => {
    const isRoom = type === "name";
    askForText({
      title: isRoom ? "Rename room" : "My nickname",
      initial: isRoom ? info.name : info.myNickname,
      field: isRoom ? { label: "Room name" } : NICKNAME_FIELD,
      onSubmit(value) {
        const problem = (isRoom ? roomNameProblem : nicknameProblem)(value);
        if (problem) throw new UserFacingError(problem);
        return actions.changeSetting({ type, value });
      },
    });
  };
  return (
    <Card title={roomTitle(info)} description={`On ${hostOf(room.server)}`}>
      {info.isAdmin && (
        <LinkRow
          icon="create-outline"
          label="Rename room"
          onPress={rename("name")}
        />
      )}
      <LinkRow
        icon="person-circle-outline"
        label="My nickname"
        caption={info.myNickname}
        onPress={rename("nickname")}
      />
      {info.isAdmin && !info.isPaired && (
        <LinkRow
          icon="person-add-outline"
          label="Invite people"
          caption={info.invite ? "A link is live" : "No link is live"}
          onPress={() => openDialog(<InviteSheet room={room} />)}
        />
      )}
    </Card>
  );
}

function RetentionCard({ info, actions }: Props) {
  const change = (value: Retention) =>
    value !== info.retention &&
    askToConfirm({
      title:
        value === "off"
          ? "Keep new messages?"
          : `Erase new messages after ${RETENTION_LABELS[value]}?`,
      message:
        "This covers everyone's new messages in the room, on the server and on every device. Messages already sent keep their own time.",
      action: "Change",
      onConfirm: () => actions.changeSetting({ type: "retention", value }),
    });
  return (
    <Card
      title="Retention"
      description="How long after it is sent a message disappears."
    >
      <Choices
        label="Retention"
        options={RETENTIONS}
        value={info.retention}
        onChange={change}
      />
    </Card>
  );
}

function ReceiptsCard({ room }: Pick<Props, "room">) {
  const messenger = useMessenger();
  const isOnEverywhere = useMessengerView((view) => view.preferences.receipts);
  const isOffHere = useMessengerView((view) =>
    view.roomsWithoutReceipts.includes(room.id),
  );
  return (
    <Card>
      <SwitchRow
        label="Read receipts in this room"
        caption={
          isOnEverywhere
            ? "When off, you send none here and see none."
            : "They are off for every room, in Settings."
        }
        isOn={isOnEverywhere && !isOffHere}
        disabled={!isOnEverywhere}
        onChange={(on) =>
          messenger.setRoomReceipts(room.id, on).catch(toastFailure)
        }
      />
    </Card>
  );
}

function Sections({ room }: { room: Room }) {
  const { membership } = useMessenger();
  const { info, listing, actions } = useRoom(room);
  const refusal = listing?.refusal;
  const props = info && !refusal && { room, info, actions };
  const mayManage = Boolean(props && info.isAdmin);
  // Opened by its address, the room has not been read from storage yet.
  useEffect(() => void room.state().catch(toastFailure), [room]);

  const wipe = () =>
    askToConfirm({
      title: "Wipe history?",
      message:
        "Every message and file goes from the server and from every member's devices, also those that are offline now. The room and its members stay. This can't be undone.",
      action: "Wipe",
      isDanger: true,
      async onConfirm() {
        await actions.wipe();
        toast("History wiped");
      },
    });
  const leave = () =>
    mayManage && (info?.members.length ?? 0) > 1
      ? toastFailure(new UserFacingError(ERROR_TEXT["hand-over-first"]))
      : askToConfirm({
          title: "Leave this room?",
          message: mayManage
            ? "You are its last member, so the room and all its history are deleted."
            : "Its history, and anything not yet sent, goes from your devices. You need a new invite to come back.",
          action: "Leave",
          isDanger: true,
          onConfirm: () => membership.leave(room.id),
        });

  return (
    <Scroller maxWidth={width.settings}>
      {refusal && (
        <Banner icon="lock-closed-outline" text={ERROR_TEXT[refusal]} />
      )}
      {!info && !refusal && (
        <Banner
          icon="cloud-download-outline"
          text="This room's settings appear once its server has been reached."
        />
      )}
      {props && props.info.isKeyChangePending && (
        <Banner
          icon="key-outline"
          text="A key change is pending. It happens when the creator's device is next online."
        />
      )}
      {props && <NamesCard {...props} />}
      {info && (
        <MembersCard info={info} actions={actions} mayManage={mayManage} />
      )}
      {props && <RetentionCard {...props} />}
      {props && <ReceiptsCard room={room} />}
      {props && <SharedIceCard shared={props.info.ice} actions={actions} />}
      <Card>
        {mayManage && (
          <LinkRow
            isDanger
            icon="flame-outline"
            label="Wipe history"
            onPress={wipe}
          />
        )}
        <LinkRow
          isDanger
          icon="exit-outline"
          label="Leave room"
          onPress={leave}
        />
      </Card>
    </Scroller>
  );
}

export function RoomSettings() {
  const room = useRouteRoom();
  if (!room) return <Redirect href="/" />;
  return (
    <Screen>
      <Header title="Room settings" onBack={() => goBack(`/room/${room.id}`)} />
      <Sections room={room} />
    </Screen>
  );
}
