import { poll } from "@alcove/testkit";

export const idOf = async (device, roomId) =>
  (await device.state(roomId)).me.id;
export const names = (device, roomId) =>
  device
    .info(roomId)
    .members.map(({ name }) => name)
    .sort();
export const sees = (device, roomId, texts) =>
  poll(() => device.texts(roomId)).toEqual(texts);
export const alarms = async (device, roomId) =>
  (await device.messages(roomId))
    .filter((row) => row.followsGap)
    .map((row) => row.text);
export const lines = async (device, roomId) =>
  (await device.rows(roomId))
    .flatMap((row) => row.lines ?? row)
    .filter((row) => row.kind === "line");

export async function change(device, roomId, type, value) {
  await device.in(roomId).changeSetting({ type, value });
  await device.settled(roomId);
}

export async function allHear(devices, roomId, round) {
  const texts = devices.map((_, index) => `${round} ${index}`);
  for (const [index, device] of devices.entries()) {
    await device.settled(roomId);
    await device.say(roomId, texts[index]);
  }
  for (const device of devices) {
    await poll(async () =>
      (await device.texts(roomId)).slice(-texts.length),
    ).toEqual(texts);
    expect(await alarms(device, roomId)).toEqual([]);
  }
}
