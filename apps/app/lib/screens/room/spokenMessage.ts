import { safeFileName } from "@alcove/protocol";
import { STAND_INS, timeOfDay, who } from "../../wording";
import { openAttachment } from "../files/AttachmentBlock";
import { quoteText, TICKS } from "./Bubble";
import type { Chat } from "./chat";
import type { MessageRow } from "@alcove/client";
import type { AccessibilityActionEvent } from "react-native";

/** A phone's screen reader takes a bubble as one control, so what is inside becomes its label and actions. */
export function spokenMessage(
  chat: Chat,
  row: MessageRow,
  openMenu: () => void,
) {
  const { attachment, quote } = row;
  const actions = [
    { name: "longpress", label: "Message actions", run: openMenu },
  ];
  if (attachment)
    actions.push({
      name: "activate",
      label: "Open",
      run: () => openAttachment(chat, row),
    });
  if (quote?.state === "shown")
    actions.push({
      name: "original",
      label: "Go to the original",
      run: () => void chat.show(quote.ref, row.ref),
    });
  const parts = [
    who(row.author),
    STAND_INS[row.type],
    row.type === "file" && attachment && safeFileName(attachment.name),
    row.text,
    quote && `in reply to: ${quoteText(quote)}`,
    timeOfDay(row.sentAt),
    row.tick && TICKS[row.tick].label,
  ];
  return {
    "aria-label": parts.filter(Boolean).join(", "),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
