import { useEffect, useState } from "react";
import { Card } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { LinkRow, SwitchRow } from "../../components/rows";
import { askToConfirm } from "../../dialogs/prompts";
import { openDialog } from "../../dialogs/stack";
import { account, useAccount, useMessenger } from "../../state/account";
import { useDevice } from "../../state/device";
import { ports } from "../../state/ports";
import { count } from "../../wording";
import { ChangePin, CheckPhrase, ShowPhrase } from "./securityDialogs";
import type { Messenger } from "@alcove/client";

async function offerRemoval(messenger: Messenger) {
  const unsent = await messenger.countUnsent();
  const warnings = [
    unsent > 0 && `${count(unsent, "unsent item")} will be lost.`,
    messenger.store.getState().backup.state !== "current" &&
      "Your backup isn't up to date, so recent rooms and settings may not come back.",
    "Everything on this device is erased. You stay in your rooms, and only your 24 words and your server's address bring them back.",
  ];
  askToConfirm({
    title: "Remove this identity?",
    message: warnings.filter(Boolean).join("\n\n"),
    action: "Remove",
    isDanger: true,
    async onConfirm() {
      await account.erase();
      useDevice.setState(useDevice.getInitialState());
    },
  });
}

export function SecurityCard() {
  const messenger = useMessenger();
  const biometricEnabled = useAccount((view) => view.biometricEnabled);
  const [hasBiometrics, setHasBiometrics] = useState(false);
  useEffect(
    () => void ports.biometrics.isAvailable().then(setHasBiometrics),
    [],
  );
  return (
    <Card
      title="Security"
      description="Alcove locks on launch, and after 5 minutes in the background."
    >
      {(hasBiometrics || biometricEnabled) && (
        <SwitchRow
          label="Unlock with biometrics"
          isOn={biometricEnabled}
          onChange={(on) => account.setBiometrics(on).catch(toastFailure)}
        />
      )}
      <LinkRow
        icon="keypad-outline"
        label="Change PIN"
        onPress={() => openDialog(<ChangePin />)}
      />
      <LinkRow
        icon="key-outline"
        label="Show recovery phrase"
        caption="Needs your PIN"
        onPress={() => openDialog(<ShowPhrase />)}
      />
      <LinkRow
        icon="checkmark-done-outline"
        label="Check my phrase"
        caption="Test the copy you wrote down"
        onPress={() => openDialog(<CheckPhrase />)}
      />
      <LinkRow
        isDanger
        icon="log-out-outline"
        label="Remove this identity from the device"
        onPress={() => offerRemoval(messenger).catch(toastFailure)}
      />
    </Card>
  );
}
