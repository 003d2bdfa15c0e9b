import { isRelay, LIMITS, readIceServer } from "@alcove/protocol";
import { useState } from "react";
import { Button, IconButton } from "../../components/Button";
import { Field, VERBATIM } from "../../components/Field";
import { Card, Line } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { LinkRow } from "../../components/rows";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { openDialog } from "../../dialogs/stack";
import { useMessenger, useMessengerView } from "../../state/account";
import { useTask } from "../../state/useTask";
import { UserFacingError } from "../../wording";
import type { RoomHandle } from "@alcove/client";
import type { IceProblem, IceServer } from "@alcove/protocol";

const ICE_PROBLEMS: Record<IceProblem, string> = {
  "no-scheme":
    "Start with stun:, turn: or turns:, as in turn:relay.example.org:3478.",
  malformed:
    "That isn't a STUN or TURN address. It looks like turn:relay.example.org:3478.",
  "needs-credentials": "A TURN server needs a username and a password.",
};

const addressOf = ({ urls }: IceServer) => urls.join(", ");

/** The list with `added` in it, in place of any entry with the same address. */
function withServers(list: IceServer[], added: IceServer[]): IceServer[] {
  const all = [
    ...list.filter(
      (entry) => !added.some((it) => addressOf(it) === addressOf(entry)),
    ),
    ...added,
  ];
  if (all.length > LIMITS.iceServers)
    throw new UserFacingError(
      `There is room for ${LIMITS.iceServers} servers. Remove one first.`,
    );
  return all;
}

function ServerList({
  servers,
  onChange,
}: {
  servers: IceServer[];
  onChange(servers: IceServer[]): Promise<void>;
}) {
  return servers.map((server, index) => (
    <Line key={index}>
      <Text variant="small" style={{ flex: 1 }}>
        {addressOf(server)}
      </Text>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={`Remove ${addressOf(server)}`}
        onPress={() =>
          onChange(servers.filter((it) => it !== server)).catch(toastFailure)
        }
      />
    </Line>
  ));
}

function AddServer() {
  const messenger = useMessenger();
  const close = useCloseDialog();
  const task = useTask();
  const [typed, setTyped] = useState({ url: "", username: "", password: "" });
  const add = () =>
    task.run(async () => {
      const reading = readIceServer(typed.url, typed.username, typed.password);
      if (!reading.ok) throw new UserFacingError(ICE_PROBLEMS[reading.reason]);
      await messenger.setPreference(
        "ice",
        withServers(messenger.store.getState().preferences.ice, [
          reading.server,
        ]),
      );
      close();
    });
  const bind = (name: keyof typeof typed) => ({
    ...VERBATIM,
    value: typed[name],
    onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
    onSubmitEditing: add,
  });
  return (
    <Dialog
      title="Add an ICE server"
      hasTypedText={Object.values(typed).some(Boolean)}
      actions={<Button label="Add" isBusy={task.isBusy} onPress={add} />}
    >
      <Field
        {...bind("url")}
        label="Address"
        placeholder="turn:relay.example.org:3478"
        inputMode="url"
        autoFocus
        error={task.error}
      />
      <Field {...bind("username")} label="Username" hint="For TURN only." />
      <Field {...bind("password")} label="Password" secureTextEntry />
    </Dialog>
  );
}

export function IceServersCard() {
  const messenger = useMessenger();
  const servers = useMessengerView((view) => view.preferences.ice);
  return (
    <Card
      title="ICE servers"
      description="Calls try yours first, then the room's, then the STUN service of the room's server. Add a TURN server if calls don't connect."
    >
      <ServerList
        servers={servers}
        onChange={(list) => messenger.setPreference("ice", list)}
      />
      <LinkRow
        icon="add"
        label="Add a STUN or TURN server"
        onPress={() => openDialog(<AddServer />)}
      />
    </Card>
  );
}

export function SharedIceCard({
  shared,
  room,
}: {
  shared: IceServer[];
  room: RoomHandle;
}) {
  const relays = useMessengerView((view) => view.preferences.ice).filter(
    isRelay,
  );
  const change = (value: IceServer[]) =>
    room.changeSetting({ type: "ice", value });
  async function share() {
    if (relays.length === 0)
      throw new UserFacingError(
        "Add a TURN server first, in Settings under ICE servers.",
      );
    await change(withServers(shared, relays));
  }
  return (
    <Card
      title="Voice"
      description="Every member's calls may use a shared TURN server. They can see its password, and it sees their addresses."
    >
      <ServerList servers={shared} onChange={change} />
      <LinkRow
        icon="git-network-outline"
        label="Share TURN server with room"
        onPress={() => share().catch(toastFailure)}
      />
    </Card>
  );
}
