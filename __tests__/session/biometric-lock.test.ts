import AsyncStorage from "@react-native-async-storage/async-storage";

import { setBiometricUnlock, unlockSession } from "../../src/session/biometric-lock";
import { signOut, startSession } from "../../src/session/session";
import { buildSession, getSessionStatus, setUpPhone } from "../../test-utils/phone";

const phone = setUpPhone();

beforeEach(async () => {
  await startSession(buildSession());
  await setBiometricUnlock(true);
  await phone.loadResults("child", { score: 82 });
});

test("neither the token nor the cache is read before the prompt", async () => {
  jest.clearAllMocks();

  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("locked");
  expect(phone.ports.secretStore.getSecret).not.toHaveBeenCalled();
  expect(AsyncStorage.getItem.mock.calls).toEqual([["preferences"]]);
});

test("a successful prompt opens the session and the cache", async () => {
  await phone.relaunchApp();

  await unlockSession();

  expect(getSessionStatus()).toBe("signedIn");
  expect(phone.getCachedResults("child")).toEqual({ score: 82 });
});

test.each(["failed", "denied"])("a %s prompt leads to sign-in", async (result) => {
  await phone.relaunchApp();
  phone.ports.biometrics.promptUser.mockResolvedValue(result);

  await unlockSession();

  expect(getSessionStatus()).toBe("signedOut");
  expect(phone.getCachedResults("child")).toBeUndefined();
});

test.each([
  [299, "signedIn"],
  [300, "locked"],
  [-3600, "locked"],
])("after %i seconds in the background the status is %s", (seconds, expectedStatus) => {
  phone.stayInBackground(seconds * 1000);

  expect(getSessionStatus()).toBe(expectedStatus);
});

test("the next user does not inherit the setting", async () => {
  await signOut();
  await startSession(buildSession({ userId: crypto.randomUUID() }));

  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("signedIn");
});
