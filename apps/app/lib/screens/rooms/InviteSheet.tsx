import { hostOf, writeInvite } from "@alcove/protocol";
import { Button } from "../../components/Button";
import { Card, ErrorText, Line, Waiting } from "../../components/layout";
import { copyText, toastFailure } from "../../components/overlays";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { host } from "../../platform/host";
import { useRoom } from "../../state/useRoom";
import { useTask } from "../../state/useTask";
import { moment } from "../../wording";
import { askToRevoke } from "../settings/roomQuestions";
import { RefusalNotice } from "./RefusalNotice";
import type { RoomHandle } from "@alcove/client";
import type { Invite } from "@alcove/protocol";

const grow = { flex: 1 };

function LinkCard({
  invite,
  form,
  isMain,
}: {
  invite: Invite;
  form: "app" | "web";
  isMain: boolean;
}) {
  const link = writeInvite(invite, form);
  const { share } = host;
  const isApp = form === "app";
  return (
    <Card
      title={isApp ? "Link for the app" : "Link for a browser"}
      description={
        isApp
          ? "If tapping it does nothing, they can paste it under New room › Join from link."
          : `It loads Alcove from ${hostOf(invite.server)}, so it trusts that host with the room's key.`
      }
    >
      <Text
        testID={`${form}-link`}
        variant="note"
        tone="ink"
        numberOfLines={1}
        selectable
      >
        {link}
      </Text>
      <Line gap="sm">
        <Button
          kind={isMain ? "primary" : "outline"}
          icon="copy-outline"
          label="Copy"
          onPress={() => copyText(link, "Link copied")}
          style={grow}
        />
        {share && (
          <Button
            kind="outline"
            icon="share-outline"
            label="Share"
            onPress={() => share(link).catch(toastFailure)}
            style={grow}
          />
        )}
      </Line>
    </Card>
  );
}

export function InviteSheet({ room }: { room: RoomHandle }) {
  const { info, can, listing } = useRoom(room);
  const task = useTask();
  const live = info?.invite;

  if (!live)
    return (
      <Dialog
        isSheet
        title="Invite"
        actions={
          can.invite && (
            <Button
              label="Make a new link"
              isBusy={task.isBusy}
              onPress={() => task.run((signal) => room.makeInvite(signal))}
            />
          )
        }
      >
        {info ? (
          <Text variant="small" tone="secondary" centred>
            {info.isPaired
              ? "The link has been used. A one-to-one admits nobody else."
              : "This room has no live link. A new one opens only what is sent from now on."}
          </Text>
        ) : listing?.refusal ? (
          <RefusalNotice room={room} listing={listing} />
        ) : (
          <Waiting
            label={`The link appears once ${hostOf(room.server)} has the room…`}
          />
        )}
        <ErrorText centred>{task.error}</ErrorText>
      </Dialog>
    );

  const { secret, pin } = live;
  const invite = { server: room.server, roomId: room.id, secret, pin };
  const forms = host.isBrowser
    ? (["web", "app"] as const)
    : (["app", "web"] as const);
  return (
    <Dialog
      isSheet
      title="Invite"
      actions={
        <Button
          kind="outline"
          label="Revoke link"
          onPress={() => askToRevoke(room)}
        />
      }
    >
      <Text variant="small" tone="secondary" centred>
        Made {moment(live.createdAt)}.{" "}
        {info.kind === "direct"
          ? "The first person to use it"
          : "Anyone who has it"}{" "}
        can join, and read what was sent since then.
      </Text>
      {forms.map((form, index) => (
        <LinkCard key={form} invite={invite} form={form} isMain={index === 0} />
      ))}
    </Dialog>
  );
}
