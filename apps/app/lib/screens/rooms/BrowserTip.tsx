import { Button, IconButton } from "../../components/Button";
import { Banner } from "../../components/layout";
import { openDialog } from "../../dialogs/stack";
import { host } from "../../platform/host";
import { useMessengerView } from "../../state/account";
import { useDevice } from "../../state/device";
import { useStorageRemedy } from "../../state/storageRemedy";
import { space } from "../../theme";
import { ADVICE, KeepOnDevice } from "../settings/KeepOnDevice";

const Dismiss = ({ tip }: { tip: "knowsOfErasure" | "knowsOfScreenshots" }) => (
  <IconButton
    icon="close"
    tone="ink"
    label="Dismiss"
    onPress={() => useDevice.setState({ [tip]: true })}
    style={{ marginRight: -space.md }}
  />
);

/** One at a time. Erasure waits until there is a room to lose, and nothing is being restored. */
export function BrowserTip() {
  const { knowsOfErasure, knowsOfScreenshots } = useDevice();
  const remedy = useStorageRemedy();
  const isSettled = useMessengerView(
    ({ rooms }) => rooms.length > 0 && rooms.every((it) => !it.isRestoring),
  );
  if (remedy && isSettled && !knowsOfErasure)
    return (
      <Banner icon="download-outline" text={ADVICE[remedy].risk}>
        <Button
          kind="quiet"
          label="Keep it"
          onPress={() => openDialog(<KeepOnDevice remedy={remedy} />)}
        />
        <Dismiss tip="knowsOfErasure" />
      </Banner>
    );
  if (!host.isBrowser || knowsOfScreenshots) return null;
  return (
    <Banner
      icon="eye-outline"
      text="Browsers can't block screenshots. The phone app does."
    >
      <Dismiss tip="knowsOfScreenshots" />
    </Banner>
  );
}
