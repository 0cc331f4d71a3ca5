import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { expoBiometrics } from "./expo-biometrics";
import { deleteSharedFiles, shareFile } from "./expo-file-sharing";
import { expoSecretStore } from "./expo-secret-store";
import type { DevicePorts } from "./ports";

const MAX_BLUR_INTENSITY = 1;

export const expoPorts: DevicePorts = {
  secretStore: expoSecretStore,
  biometrics: expoBiometrics,
  shareFile,
  deleteSharedFiles,
  // Android blanks the app switcher's preview only for a window that forbids screen capture.
  // A recreated activity has a new window, and the library ignores a key that it has already seen.
  hideFromAppSwitcher: () =>
    Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(randomUUID()),
  deviceName: modelName ?? undefined,
};
