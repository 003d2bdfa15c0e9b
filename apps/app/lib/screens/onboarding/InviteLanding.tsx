import { hostOf, readInvite, writeInvite } from "@alcove/protocol";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { Button } from "../../components/Button";
import { toastFailure } from "../../components/overlays";
import { Text } from "../../components/Text";
import { useAccount } from "../../state/account";
import { dropInvite, usePendingInvite } from "../../state/pendingInvite";
import { INVITE_PROBLEMS } from "../../wording";
import { Doorway } from "./Welcome";

/** Where an invite's browser link lands. */
export function InviteLanding() {
  const phase = useAccount((view) => view.phase);
  const reading = readInvite(
    usePendingInvite((state) => state.link) ?? "alcove://join",
  );

  if (!reading.ok) {
    const leave = () => {
      dropInvite();
      router.replace("/");
    };
    return (
      <Doorway
        title="This link doesn't work"
        detail={INVITE_PROBLEMS[reading.reason]}
      >
        <Button kind="outline" isPill label="Go to Alcove" onPress={leave} />
      </Doorway>
    );
  }
  const isNew = phase === "empty";
  return (
    <Doorway
      title="You're invited"
      detail={`to an encrypted room on ${hostOf(reading.server)}`}
    >
      <Button
        kind="outline"
        isPill
        label="Open in the app"
        onPress={() => openURL(writeInvite(reading, "app")).catch(toastFailure)}
      />
      <Button
        kind="outline"
        isPill
        label="Continue in the browser"
        onPress={() => (isNew ? router.push("/create") : router.replace("/"))}
      />
      {isNew && (
        <Button
          kind="quiet"
          label="Been here before? Restore"
          onPress={() => router.push("/restore")}
        />
      )}
      <Text variant="caption" tone="secondary" centred>
        In a browser you trust this site with the code that encrypts your
        messages.
      </Text>
    </Doorway>
  );
}
