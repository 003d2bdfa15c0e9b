import { act, renderHook } from "@testing-library/react-native";
import { createElement } from "react";
import { ChatContext } from "./chat";
import { useDraft } from "./useDraft";

test("a composer that comes back after a read-only spell has the latest text", async () => {
  const value = {
    messenger: { rooms: new Map() },
    room: { id: "garden" },
    conversation: { store: { getState: () => ({ savedText: "long sent" }) } },
  };
  const wrapper = ({ children }) =>
    createElement(ChatContext, { value }, children);

  const first = await renderHook(useDraft, { wrapper });
  expect(first.result.current.text).toBe("long sent");
  await act(() => first.result.current.edit("one more"));
  await first.unmount();

  const second = await renderHook(useDraft, { wrapper });
  expect(second.result.current.text).toBe("one more");
});
