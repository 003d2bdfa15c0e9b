import {
  expectToHear,
  joinVoice,
  silenceMicrophone,
  watchCalls,
} from "../support/calls";
import { expect } from "../support/fixtures";
import { firefox } from "./firefox";
import { test } from "./fixtures";
import { button, ring } from "./guest";
import { webkit } from "./webkit";

test("Firefox and Chromium hear each other, and ring whoever makes a sound", async ({
  meet,
}) => {
  const { ann, bo } = await meet(firefox({ hasSpeakers: true }));
  const { tab } = bo;
  const annSees = (name: string) =>
    ann.page
      .getByTestId("participant")
      .filter({ hasText: name })
      .getByLabel("Speaking");
  await tab.run(watchCalls);
  await bo.press("Voice room");
  await bo.press("Join");
  await joinVoice(ann);
  await Promise.all([
    expectToHear(ann, 1),
    expectToHear({ page: { evaluate: (script) => tab.run(script) } }, 1),
  ]);
  for (const name of ["Bo", "You"]) await expect(annSees(name)).toBeVisible();
  for (const name of ["Ann", "You"]) await tab.find(ring(name));

  // Not by Mute, which hides a ring whatever is measured.
  await tab.run(silenceMicrophone);
  await tab.lacks(ring("You"));
  await expect(annSees("Bo")).toBeHidden();
  await ann.page.evaluate(silenceMicrophone);
  await tab.lacks(ring("Ann"));

  await bo.press("Leave");
  await expect(ann.page.getByTestId("participant")).toHaveCount(1);
});

test("WebKit, which is built without WebRTC, says that it cannot call", async ({
  meet,
}) => {
  const { ann, bo } = await meet(webkit);
  await joinVoice(ann);
  await bo.press("Voice room");
  await bo.sees("This browser can't call");
  await bo.tab.lacks(button("Join"));
});
