import { useState } from "react";
import { Button } from "../components/Button";
import { Field } from "../components/Field";
import { ErrorText, Line } from "../components/layout";
import { Text } from "../components/Text";
import { useTask } from "../state/useTask";
import { Dialog } from "./Dialog";
import { useCloseDialog } from "./DialogHost";
import { openDialog } from "./stack";
import type { InputProps } from "../components/Field";

interface Question {
  title: string;
  message: string;
  action: string;
  isDanger?: boolean;
  /** The dialog waits for it, and shows its failure. Closing it aborts the signal. */
  onConfirm(signal: AbortSignal): Promise<unknown> | unknown;
}

const half = { flex: 1 };

function Confirmation({
  title,
  message,
  action,
  isDanger,
  onConfirm,
}: Question) {
  const close = useCloseDialog();
  const task = useTask();
  const accept = () =>
    task.run(async (signal) => {
      await onConfirm(signal);
      close();
    });
  return (
    <Dialog
      title={title}
      actions={
        <Line gap="md">
          <Button kind="outline" label="Cancel" onPress={close} style={half} />
          <Button
            kind={isDanger ? "danger" : "primary"}
            label={action}
            isBusy={task.isBusy}
            onPress={accept}
            style={half}
          />
        </Line>
      }
    >
      <Text variant="small" tone="secondary" centred>
        {message}
      </Text>
      <ErrorText centred>{task.error}</ErrorText>
    </Dialog>
  );
}

export const askToConfirm = (question: Question) =>
  openDialog(<Confirmation {...question} />);

interface TextQuestion {
  title: string;
  initial: string;
  action?: string;
  field: InputProps & { hint?: string };
  onSubmit(text: string, signal: AbortSignal): Promise<unknown> | unknown;
}

function TextPrompt({
  title,
  initial,
  action = "Save",
  field,
  onSubmit,
}: TextQuestion) {
  const close = useCloseDialog();
  const task = useTask();
  const [text, setText] = useState(initial);
  const submit = () =>
    task.run(async (signal) => {
      await onSubmit(text, signal);
      close();
    });
  const label = task.mayRetry ? "Retry" : action;
  return (
    <Dialog
      title={title}
      hasTypedText={text !== initial}
      actions={<Button label={label} isBusy={task.isBusy} onPress={submit} />}
    >
      <Field
        autoFocus
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={task.error}
      />
    </Dialog>
  );
}

export const askForText = (question: TextQuestion) =>
  openDialog(<TextPrompt {...question} />);
