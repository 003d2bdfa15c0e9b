// The Kotlin halves of Expo's modules. Their JavaScript is in the bundle.
import { createHash, randomFillSync } from "node:crypto";
import { Directory, File, Paths } from "../standIns/fileSystem";
import { startActivityAsync } from "../standIns/intentLauncher";
import * as keychain from "../standIns/keychain";
import { bytesIn } from "./hermes";
import type { Realm } from "./hermes";

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
}

function fileSystem(realm: Realm) {
  const unwatched = { signal: new AbortController().signal, onProgress() {} };
  return Object.assign(new EventEmitter(), {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    FileSystemDirectory: class extends Directory {
      validatePath() {}
      listAsRecords() {
        return super.list().map(({ uri }) => ({ uri, isDirectory: false }));
      }
    },
    FileSystemFile: class extends File {
      validatePath() {}
      open(mode: string) {
        const handle = super.open(mode);
        const read = handle.readBytes.bind(handle);
        handle.readBytes = async (length) => bytesIn(realm, await read(length));
        return handle;
      }
    },
    FileSystemUploadTask: class extends EventEmitter {
      start(url, { uri }, { headers }) {
        return new File(uri).upload(url, { headers, ...unwatched });
      }
      release() {}
    },
    async downloadFileAsync(url, { uri }, { headers }) {
      await File.downloadFileAsync(url, new File(uri), {
        headers,
        ...unwatched,
      });
      return uri;
    },
  });
}

export const expoModules = (realm: Realm) => ({
  EventEmitter,
  uuidv4: () => crypto.randomUUID(),
  modules: {
    // These are looked up as their libraries load, and are never called here.
    ExpoAsset: {},
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoLocalAuthentication: {},
    ExpoSharing: {},
    ExponentConstants: {},
    ExpoFetchModule: { NativeResponse: class {} },

    ExpoCrypto: {
      getRandomValues: randomFillSync,
      digest: (algorithm, output, data) =>
        output.set(createHash(algorithm).update(data).digest()),
    },
    ExpoIntentLauncher: { startActivity: startActivityAsync },
    ExpoSecureStore: {
      canUseBiometricAuthentication: keychain.canUseBiometricAuthentication,
      getValueWithKeyAsync: keychain.getItemAsync,
      setValueWithKeyAsync: (value, key, options) =>
        keychain.setItemAsync(key, value, options),
      deleteValueWithKeyAsync: keychain.deleteItemAsync,
    },
    FileSystem: fileSystem(realm),
  },
});
