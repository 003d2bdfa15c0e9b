import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Button } from "../../components/Button";
import { Column, ErrorText } from "../../components/layout";
import { Mark } from "../../components/Mark";
import { PinCheck } from "../../components/PinCheck";
import { Screen, Scroller } from "../../components/Screen";
import { Text } from "../../components/Text";
import { account, useAccount } from "../../state/account";
import { useLifecycle } from "../../state/lifecycle";
import { useTask } from "../../state/useTask";
import { size, width } from "../../theme";
import { Restore } from "./Restore";

export function Lock() {
  const [hasForgotten, setHasForgotten] = useState(false);
  const biometricEnabled = useAccount((view) => view.biometricEnabled);
  const isActive = useLifecycle((state) => state.isActive);
  const task = useTask();
  const prompt = () => task.run(() => account.unlockWithBiometrics());

  // Once only: the prompt itself takes the app out of the foreground and back.
  const hasPrompted = useRef(false);
  const promptOnce = useEffectEvent(() => {
    if (hasPrompted.current) return;
    hasPrompted.current = true;
    void prompt();
  });
  useEffect(() => {
    if (isActive) promptOnce();
  }, [isActive]);

  if (hasForgotten) return <Restore onBack={() => setHasForgotten(false)} />;
  return (
    <Screen>
      <Scroller maxWidth={width.form} isCentred>
        <Column gap="xl">
          <Mark height={size.floating} />
          <Text variant="heading" role="heading" aria-level={1} centred>
            Enter your PIN
          </Text>
          <PinCheck check={(pin) => account.unlock(pin)} />
        </Column>
        <ErrorText centred>{task.error}</ErrorText>
        {biometricEnabled && (
          <Button
            kind="quiet"
            icon="finger-print-outline"
            label="Use biometrics"
            onPress={prompt}
          />
        )}
        <Button
          kind="quiet"
          label="Forgot PIN"
          onPress={() => setHasForgotten(true)}
        />
      </Scroller>
    </Screen>
  );
}
