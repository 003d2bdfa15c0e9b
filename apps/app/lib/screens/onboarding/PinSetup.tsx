import { useState } from "react";
import { Button } from "../../components/Button";
import { ErrorText, Waiting } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { PinEntry } from "../../components/PinEntry";
import { useNewPin } from "../../components/useNewPin";
import { account } from "../../state/account";
import { ports } from "../../state/ports";
import { useTask } from "../../state/useTask";
import { Step } from "./Step";

interface Props {
  /** The first moment at which anything is stored. */
  install(pin: string): Promise<void>;
  onBack(): void;
}

export function PinSetup({ install, onBack }: Props) {
  const task = useTask();
  const [chosen, setChosen] = useState<string | null>(null);

  const finish = (pin: string, wantsBiometrics: boolean) =>
    task.run(async () => {
      await install(pin);
      await account.setBiometrics(wantsBiometrics).catch(toastFailure);
    });

  const entry = useNewPin(async (pin) => {
    if (await ports.biometrics.isAvailable()) setChosen(pin);
    else await finish(pin, false);
  });

  const progress = task.isBusy ? (
    <Waiting label="Locking your keys…" />
  ) : (
    <ErrorText centred>{task.error ?? entry.mismatch}</ErrorText>
  );

  if (chosen)
    return (
      <Step
        icon="finger-print-outline"
        title="Unlock with biometrics?"
        detail="Use your fingerprint or face to open Alcove. Your PIN always works too."
        onBack={() => setChosen(null)}
        footer={
          <>
            <Button
              isPill
              label="Turn on biometrics"
              disabled={task.isBusy}
              onPress={() => finish(chosen, true)}
            />
            <Button
              isPill
              kind="quiet"
              label="Not now"
              disabled={task.isBusy}
              onPress={() => finish(chosen, false)}
            />
          </>
        }
      >
        {progress}
      </Step>
    );

  return (
    <Step
      icon="keypad-outline"
      title={entry.isRepeat ? "Enter it again" : "Choose a PIN"}
      detail="Six digits that lock Alcove on this device. If you forget them, your phrase lets you choose new ones."
      onBack={onBack}
    >
      <PinEntry onComplete={entry.take} />
      {progress}
    </Step>
  );
}
