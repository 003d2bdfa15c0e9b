import { useState } from "react";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { ErrorText } from "../../components/layout";
import { LinkRow } from "../../components/rows";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { openDialog } from "../../dialogs/stack";
import { useMessenger } from "../../state/account";
import { useTask } from "../../state/useTask";
import { InviteSheet } from "./InviteSheet";
import { JoinDialog } from "./JoinDialog";
import {
  NICKNAME_FIELD,
  nicknameProblem,
  offerNickname,
  roomNameProblem,
} from "./nameFields";
import { openRoom } from "./navigation";
import type { RoomKind } from "@alcove/protocol";
import type { ReactNode } from "react";

export function NewSheet() {
  const close = useCloseDialog();
  const choose = (dialog: ReactNode) => () => {
    close();
    openDialog(dialog);
  };
  return (
    <Dialog isSheet title="New room">
      <LinkRow
        icon="people-outline"
        label="New group"
        caption="For anyone you give the link to"
        onPress={choose(<NewRoomDialog kind="group" />)}
      />
      <LinkRow
        icon="person-outline"
        label="New one-to-one"
        caption="Its link admits one person"
        onPress={choose(<NewRoomDialog kind="direct" />)}
      />
      <LinkRow
        icon="link-outline"
        label="Join from link"
        caption="Paste an invite you were sent"
        onPress={choose(<JoinDialog />)}
      />
    </Dialog>
  );
}

export function NewRoomDialog({ kind }: { kind: RoomKind }) {
  const messenger = useMessenger();
  const close = useCloseDialog();
  const task = useTask();
  const [name, setName] = useState("");
  const [offered] = useState(offerNickname);
  const [nickname, setNickname] = useState(offered);
  const [hasTried, setHasTried] = useState(false);
  const isGroup = kind === "group";
  const problems = {
    name: isGroup ? roomNameProblem(name) : null,
    nickname: nicknameProblem(nickname),
  };

  const create = () =>
    task.run(async () => {
      setHasTried(true);
      if (problems.name || problems.nickname) return;
      const room = messenger.room(
        await messenger.membership.create({ kind, name, nickname }),
      );
      close();
      if (!room) return;
      openRoom(room.id);
      openDialog(<InviteSheet room={room} />);
    });

  return (
    <Dialog
      title={isGroup ? "New group" : "New one-to-one"}
      hasTypedText={name !== "" || nickname !== offered}
      actions={<Button label="Create" isBusy={task.isBusy} onPress={create} />}
    >
      {isGroup && (
        <Field
          label="Room name"
          autoFocus
          autoComplete="off"
          value={name}
          onChangeText={setName}
          onSubmitEditing={create}
          error={hasTried ? problems.name : null}
        />
      )}
      <Field
        {...NICKNAME_FIELD}
        autoFocus={!isGroup}
        value={nickname}
        onChangeText={setNickname}
        onSubmitEditing={create}
        error={hasTried ? problems.nickname : null}
      />
      <ErrorText>{task.error}</ErrorText>
    </Dialog>
  );
}
