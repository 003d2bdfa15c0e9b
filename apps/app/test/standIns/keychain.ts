// expo-secure-store and expo-local-authentication, over one imagined sensor.
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export const sensor = { accepts: true, enrolment: 1, prompts: [] as string[] };
export const items = new Map();

function slot(key, { keychainService }) {
  if (!/^[\w.-]+$/.test(key))
    throw new Error("Invalid key provided to SecureStore.");
  return `${keychainService}/${key}`;
}

export const canUseBiometricAuthentication = () => true;

export async function setItemAsync(key, value, options) {
  if (value.length > 2048) throw new Error("The value is too large.");
  items.set(slot(key, options), {
    value,
    options,
    enrolment: sensor.enrolment,
  });
}

export async function getItemAsync(key, options) {
  const item = items.get(slot(key, options));
  if (!item?.options.requireAuthentication) return item?.value ?? null;
  // Both platforms answer null for an item that a new enrolment has voided.
  if (item.enrolment !== sensor.enrolment) return null;
  sensor.prompts.push("secure store");
  if (!sensor.accepts) throw new Error("User canceled the operation.");
  return item.value;
}

export const deleteItemAsync = async (key, options) =>
  void items.delete(slot(key, options));

export async function authenticateAsync({ disableDeviceFallback }) {
  sensor.prompts.push(
    disableDeviceFallback ? "local authentication" : "device passcode",
  );
  return sensor.accepts
    ? { success: true }
    : { success: false, error: "user_cancel" };
}
