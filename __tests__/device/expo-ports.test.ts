import { File } from "expo-file-system";
import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { expoPorts } from "../../src/device/expo-ports";

jest.mock("expo-local-authentication");
jest.mock("expo-screen-capture");
jest.mock("expo-sharing");
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
}));

const LABELS = { promptMessage: "Unlock", cancelLabel: "Cancel" };
const PDF_FILE = { fileName: "seating.pdf", mediaType: "application/pdf", base64: btoa("%PDF") };

test("secrets are stored for this device only", async () => {
  await expoPorts.secretStore.setSecret("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test.each([
  [false, false, "noHardware"],
  [true, false, "notEnrolled"],
  [true, true, "available"],
])("hardware %p and enrolment %p mean %s", async (hasHardware, isEnrolled, expected) => {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([]);

  expect(await expoPorts.biometrics.getAvailability()).toBe(expected);
});

test("a refused Face ID permission is told apart from missing hardware", async () => {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(false);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
    LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION,
  ]);

  expect(await expoPorts.biometrics.getAvailability()).toBe("denied");
});

test.each([
  [{ success: true }, "success"],
  [{ success: false, error: "user_cancel" }, "failed"],
  [{ success: false, error: "lockout" }, "failed"],
  [{ success: false, error: "not_available" }, "denied"],
])("the prompt result %j means %s", async (result, expected) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);

  expect(await expoPorts.biometrics.promptUser(LABELS)).toBe(expected);
});

test("a prompt that throws counts as failed", async () => {
  LocalAuthentication.authenticateAsync.mockRejectedValue(new Error("No current activity"));

  expect(await expoPorts.biometrics.promptUser(LABELS)).toBe("failed");
});

test("the prompt does not accept the phone's passcode", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await expoPorts.biometrics.promptUser(LABELS);

  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

test.each([
  ["ios", ScreenCapture.enableAppSwitcherProtectionAsync],
  ["android", ScreenCapture.preventScreenCaptureAsync],
])("the app switcher's preview is hidden on %s", async (platform, expectedCall) => {
  jest.replaceProperty(Platform, "OS", platform);

  await expoPorts.hideFromAppSwitcher();

  expect(expectedCall).toHaveBeenCalledTimes(1);
});

test("each Android activity asks for a secure window under a new key", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await expoPorts.hideFromAppSwitcher();
  await expoPorts.hideFromAppSwitcher();

  const [[firstKey], [secondKey]] = ScreenCapture.preventScreenCaptureAsync.mock.calls.slice(-2);
  expect(secondKey).not.toBe(firstKey);
});

test("the share sheet receives the decoded file", async () => {
  await expoPorts.shareFile(PDF_FILE);

  const [fileUri] = shareAsync.mock.lastCall;
  expect(await new File(fileUri).text()).toBe("%PDF");
});

test("a shared file can be deleted from the phone", async () => {
  await expoPorts.shareFile(PDF_FILE);

  expoPorts.deleteSharedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
