import { authenticateAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import type { Biometrics, SecretStore } from "@alcove/client";

const PROMPT = "Unlock Alcove";
const VAULT_KEY = "vault-key";

const everyday: SecureStore.SecureStoreOptions = {
  keychainService: "alcove.device",
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// A service of its own: a new fingerprint voids it, and must not void the PIN's.
const guarded: SecureStore.SecureStoreOptions = {
  ...everyday,
  keychainService: "alcove.biometric",
  requireAuthentication: true,
  authenticationPrompt: PROMPT,
};

export const secrets: SecretStore = {
  get: (name) => SecureStore.getItemAsync(name, everyday),
  set: (name, value) => SecureStore.setItemAsync(name, value, everyday),
  remove: (name) => SecureStore.deleteItemAsync(name, everyday),
};

export const biometrics: Biometrics = {
  isAvailable: async () => SecureStore.canUseBiometricAuthentication(),
  async confirm() {
    const { success } = await authenticateAsync({
      promptMessage: PROMPT,
      cancelLabel: "Use PIN",
      biometricsSecurityLevel: "strong",
      // The fallback is Alcove's PIN, never the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    return success;
  },
  keep: (value) => SecureStore.setItemAsync(VAULT_KEY, value, guarded),
  fetch: () => SecureStore.getItemAsync(VAULT_KEY, guarded),
  forget: () => SecureStore.deleteItemAsync(VAULT_KEY, guarded),
};
