import { Button } from "../../components/Button";
import { Card, ErrorText, Line } from "../../components/layout";
import { toast } from "../../components/overlays";
import { LinkRow } from "../../components/rows";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { openDialog } from "../../dialogs/stack";
import {
  requestDurableStorage,
  useStorageRemedy,
} from "../../state/storageRemedy";
import { useTask } from "../../state/useTask";
import { space } from "../../theme";
import { UserFacingError } from "../../wording";
import { ShowPhrase } from "./securityDialogs";
import type { Remedy } from "../../platform/durability";

const AFTER_A_WEEK = "This browser erases Alcove after a week without a visit.";
const RESTORE_THERE =
  "Open it from there. It starts empty, so choose Restore and enter your 24 words. Your rooms and history follow.";
const INVITES =
  "Invite links still open in the browser. Copy one, and choose Join from link.";

export const ADVICE: Record<
  Remedy,
  { title: string; risk: string; steps: string[]; note: string }
> = {
  "home-screen": {
    title: "Add Alcove to the Home Screen",
    risk: AFTER_A_WEEK,
    steps: [
      "Tap the browser's Share button, then Add to Home Screen.",
      RESTORE_THERE,
    ],
    note: `Notifications work only there. ${INVITES}`,
  },
  dock: {
    title: "Add Alcove to the Dock",
    risk: AFTER_A_WEEK,
    steps: ["In Safari's File menu, choose Add to Dock.", RESTORE_THERE],
    note: INVITES,
  },
  install: {
    title: "Keep Alcove on this device",
    risk: "This browser may erase Alcove when space runs low.",
    steps: [
      "In the browser's menu, choose Install or Add to Home screen, if it has that. Your identity comes along.",
      "Then ask the browser to keep Alcove's data, and allow it if you're asked.",
    ],
    note: "A private window erases everything when it closes. Your 24 words bring your rooms back.",
  },
};

function AskAgain() {
  const close = useCloseDialog();
  const task = useTask();
  const ask = () =>
    task.run(async () => {
      if (await requestDurableStorage())
        throw new UserFacingError("The browser hasn't agreed to keep it.");
      close();
      toast("The browser will keep Alcove's data");
    });
  return (
    <>
      <ErrorText centred>{task.error}</ErrorText>
      <Button label="Ask the browser" isBusy={task.isBusy} onPress={ask} />
    </>
  );
}

export function KeepOnDevice({ remedy }: { remedy: Remedy }) {
  const { title, risk, steps, note } = ADVICE[remedy];
  return (
    <Dialog
      title={title}
      actions={
        remedy === "install" ? (
          <AskAgain />
        ) : (
          <Button
            kind="outline"
            label="Show my 24 words"
            onPress={() => openDialog(<ShowPhrase />)}
          />
        )
      }
    >
      <Text variant="small" tone="secondary" centred>
        {risk}
      </Text>
      {steps.map((step, index) => (
        <Line key={step} style={{ alignItems: "baseline" }}>
          <Text
            variant="label"
            tone="ink"
            style={{ minWidth: space.xl }}
          >{`${index + 1}.`}</Text>
          <Text variant="small" style={{ flex: 1 }}>
            {step}
          </Text>
        </Line>
      ))}
      <Text variant="caption" tone="secondary" centred>
        {note}
      </Text>
    </Dialog>
  );
}

export function KeepOnDeviceCard() {
  const remedy = useStorageRemedy();
  return (
    remedy && (
      <Card title="Storage" description={ADVICE[remedy].risk}>
        <LinkRow
          icon="download-outline"
          label={ADVICE[remedy].title}
          onPress={() => openDialog(<KeepOnDevice remedy={remedy} />)}
        />
      </Card>
    )
  );
}
