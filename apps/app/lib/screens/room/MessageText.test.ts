import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { MessageText } from "./MessageText";

test("each passage is a text of its own, and a link in a right-to-left one is isolated", async () => {
  await render(
    createElement(MessageText, {
      text: "Hello everyone\nשלום https://example.org/a/",
      ...{ tone: "text", isJumbo: false, style: {}, onLongPress() {} },
    }),
  );
  const [first, second] = screen.getByTestId("message-text").children;
  const exactly = { normalizer: (text) => text };
  expect(first).toHaveTextContent("Hello everyone", exactly);
  expect(first).toHaveStyle({ writingDirection: "ltr" });
  expect(second).toHaveTextContent(
    "שלום \u2066https://example.org/a/\u2069",
    exactly,
  );
  expect(second).toHaveStyle({ writingDirection: "rtl", textAlign: "right" });
});
