import { errorCode } from "@alcove/client";
import { hostOf, isolate, readInvite } from "@alcove/protocol";
import { getStringAsync } from "expo-clipboard";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "../../components/Button";
import { Field, VERBATIM } from "../../components/Field";
import { Avatar, Column, ErrorText, Line } from "../../components/layout";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { useMessenger } from "../../state/account";
import { useTask } from "../../state/useTask";
import { UserFacingError, INVITE_PROBLEMS, ERROR_TEXT } from "../../wording";
import { NICKNAME_FIELD, nicknameProblem, offerNickname } from "./nameFields";
import { openRoom } from "./navigation";
import type { InvitePreview } from "@alcove/client";
import type { Invite } from "@alcove/protocol";

type Stage =
  | { at: "link" }
  | { at: "new-server" | "ended"; invite: Invite }
  | { at: "name"; invite: Invite; preview: InvitePreview };

export function JoinDialog({ link = "" }: { link?: string }) {
  const { membership } = useMessenger();
  const close = useCloseDialog();
  const task = useTask();
  const [text, setText] = useState(link);
  const [offered] = useState(offerNickname);
  const [nickname, setNickname] = useState(offered);
  const [stage, setStage] = useState<Stage>({ at: "link" });

  function arrive(roomId: string) {
    close();
    openRoom(roomId);
  }

  async function look(invite: Invite) {
    try {
      setStage({
        at: "name",
        invite,
        preview: await membership.preview(invite),
      });
    } catch (error) {
      if (errorCode(error) !== "invite-ended") throw error;
      setStage({ at: "ended", invite });
    }
  }

  async function read(typed: string) {
    const invite = readInvite(typed);
    if (!invite.ok) throw new UserFacingError(INVITE_PROBLEMS[invite.reason]);
    if (membership.isMember(invite.roomId)) arrive(invite.roomId);
    else if (membership.leadsToNewServer(invite))
      setStage({ at: "new-server", invite });
    else await look(invite);
  }

  const readOpenedLink = useEffectEvent(
    () => void (link && task.run(() => read(link))),
  );
  useEffect(() => readOpenedLink(), []);

  const action = (
    label: string,
    act: (signal: AbortSignal) => Promise<unknown>,
    kind?: "outline",
  ) => (
    <Button
      kind={kind}
      label={task.mayRetry ? "Retry" : label}
      isBusy={task.isBusy}
      onPress={() => task.run(act)}
    />
  );

  if (stage.at === "link") {
    const paste = async () => {
      // A browser rejects when it may not read; a phone answers with nothing.
      const pasted = await getStringAsync().catch(() => "");
      if (!pasted)
        throw new UserFacingError(
          "The clipboard is empty or blocked. Copy the link, then paste it into this field.",
        );
      setText(pasted);
      await read(pasted);
    };
    return (
      <Dialog
        title="Join from link"
        isSticky={text !== ""}
        hasTypedText={text !== link}
        actions={action("Continue", () => read(text))}
      >
        <Field
          {...VERBATIM}
          label="Invite link"
          placeholder="alcove://join#…"
          autoFocus={!link}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => task.run(() => read(text))}
          error={task.error}
        />
        <Button
          kind="outline"
          icon="clipboard-outline"
          label="Paste"
          onPress={() => task.run(paste)}
        />
      </Dialog>
    );
  }

  const { invite } = stage;
  const server = hostOf(membership.serverOf(invite));
  if (stage.at !== "name") {
    const isEnded = stage.at === "ended";
    const reclaim = async (signal: AbortSignal) =>
      arrive(await membership.reclaim(invite, signal));
    return (
      <Dialog
        title={isEnded ? "This link has ended" : "Connect to a new server?"}
        actions={
          isEnded
            ? action("I was in this room before", reclaim, "outline")
            : action("Connect", () => look(invite))
        }
      >
        <Text variant="small" tone="secondary" centred>
          {isEnded
            ? ERROR_TEXT["invite-ended"]
            : `This room is on ${server}, which you haven't used before. It will see your network address, and none of your messages.`}
        </Text>
        <ErrorText centred>{task.error}</ErrorText>
      </Dialog>
    );
  }

  const { kind, name, inviter } = stage.preview;
  async function join(signal: AbortSignal) {
    const problem = nicknameProblem(nickname);
    if (problem) throw new UserFacingError(problem);
    arrive(await membership.join(invite, nickname, signal));
  }
  return (
    <Dialog
      title="Join this room?"
      isSticky
      hasTypedText={nickname !== offered}
      actions={action("Join", join)}
    >
      <Line gap="md">
        <Avatar name={name || inviter} />
        <Column grows>
          <Text variant="strong">
            {kind === "direct" ? `One-to-one with ${isolate(inviter)}` : name}
          </Text>
          <Text variant="note" tone="secondary">
            Invited by {isolate(inviter)} · {server}
          </Text>
        </Column>
      </Line>
      <Field
        {...NICKNAME_FIELD}
        autoFocus
        value={nickname}
        onChangeText={setNickname}
        onSubmitEditing={() => task.run(join)}
        error={task.error}
      />
    </Dialog>
  );
}
