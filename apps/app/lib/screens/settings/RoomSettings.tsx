import { hostOf, Refusal } from "@alcove/protocol";
import { Banner, Card } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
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
  cannotReach,
  roomTitle,
} from "../../wording";
import { PendingChanges } from "../room/PendingChanges";
import { InviteSheet } from "../rooms/InviteSheet";
import {
  NICKNAME_FIELD,
  nicknameProblem,
  roomNameProblem,
} from "../rooms/nameFields";
import { ReturnToList } from "../rooms/navigation";
import { SharedIceCard } from "./IceCards";
import { MembersCard } from "./MembersCard";
import { askToWipe } from "./roomQuestions";
import type { RoomHandle, RoomInfo } from "@alcove/client";
import type { Retention } from "@alcove/protocol";

const RETENTIONS = Object.entries(RETENTION_LABELS) as [Retention, string][];

interface Props {
  room: RoomHandle;
  info: RoomInfo;
}

function NamesCard({ room, info }: Props) {
  const { can } = useRoom(room);
  const rename = (type: "name" | "nickname") => () => {
    const isRoom = type === "name";
    askForText({
      title: isRoom ? "Rename room" : "My nickname",
      initial: isRoom ? info.name : info.myNickname,
      field: isRoom ? { label: "Room name" } : NICKNAME_FIELD,
      onSubmit(value) {
        const problem = (isRoom ? roomNameProblem : nicknameProblem)(value);
        if (problem) throw new UserFacingError(problem);
        return room.changeSetting({ type, value });
      },
    });
  };
  return (
    <Card title={roomTitle(info)} description={`On ${hostOf(room.server)}`}>
      {can.rename && (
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
      {can.invite && (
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

function RetentionCard({ room, info }: Props) {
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
      onConfirm: () => room.changeSetting({ type: "retention", value }),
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

function leaveMessage(
  server: string,
  { info, can, listing }: ReturnType<typeof useRoom>,
) {
  const members = (can.manageMembers && info?.members.length) || 0;
  const erased =
    "Its history, and anything not yet sent, goes from your devices.";
  const offline = listing?.isOffline ? `\n\n${cannotReach(server)}.` : "";
  if (members > 1)
    return `${erased}${offline} If it answers again, the room returns to your list, for you to hand it over.`;
  const effect =
    members === 1
      ? "You are its last member, so the room and all its history are deleted."
      : `${erased} You need a new invite to come back.`;
  return effect + (offline && `${offline} It will be told when it answers.`);
}

function Sections({ room }: { room: RoomHandle }) {
  const { membership } = useMessenger();
  const view = useRoom(room);
  const { info, can, pending, listing } = view;
  const refusal = listing?.refusal;
  const props = info && can.changeSettings && { room, info };

  const leave = () =>
    can.leave
      ? askToConfirm({
          title: "Leave this room?",
          message: leaveMessage(room.server, view),
          action: "Leave",
          isDanger: true,
          onConfirm: () => membership.leave(room.id),
        })
      : toastFailure(new Refusal("hand-over-first"));

  return (
    <Scroller maxWidth={width.settings}>
      {refusal && (
        <Banner icon="lock-closed-outline" text={ERROR_TEXT[refusal]} />
      )}
      {!info && !refusal && (
        <Banner
          icon="cloud-download-outline"
          text={`This room's settings appear once ${hostOf(room.server)} has been reached.`}
        />
      )}
      <PendingChanges room={room} changes={pending} />
      {props && props.info.isKeyChangePending && (
        <Banner
          icon="key-outline"
          text="A key change is pending. It happens when the creator's device is next online."
        />
      )}
      {props && <NamesCard {...props} />}
      {info && <MembersCard room={room} info={info} />}
      {props && <RetentionCard {...props} />}
      {props && <ReceiptsCard room={room} />}
      {props && <SharedIceCard shared={props.info.ice} room={room} />}
      <Card>
        {can.wipe && (
          <LinkRow
            isDanger
            icon="flame-outline"
            label="Wipe history"
            onPress={() => askToWipe(room)}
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
  if (!room) return <ReturnToList />;
  return (
    <Screen>
      <Header title="Room settings" onBack={() => goBack(`/room/${room.id}`)} />
      <Sections room={room} />
    </Screen>
  );
}
