import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";

import { authApi } from "../../src/api/auth.api";
import { signOut, startSession } from "../../src/session/session";
import {
  buildRefusal,
  buildSession,
  DAY_MS,
  getSessionStatus,
  setUpPhone,
} from "../../test-utils/phone";

const phone = setUpPhone();

beforeEach(() => startSession(buildSession()));

test("a session survives a relaunch", async () => {
  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("signedIn");
});

test("signing out leaves only the preferences on the phone", async () => {
  await phone.loadResults("child", { score: 82 });

  await signOut();

  expect(Object.keys(await phone.dumpStorage())).toEqual(["preferences"]);
  expect(phone.secrets.size).toBe(0);
});

test("a 401 for the current token signs the user out and wipes the cache", async () => {
  await phone.loadResults("child", { score: 82 });

  await phone.loadResults("child", Promise.reject(buildRefusal(401)));

  expect(getSessionStatus()).toBe("signedOut");
  expect(Object.keys(await phone.dumpStorage())).toEqual(["preferences"]);
});

test("a 401 for an earlier token leaves the new session alone", async () => {
  let rejectRequest;
  axios.request.mockReturnValueOnce(new Promise((_, reject) => (rejectRequest = reject)));
  const earlierCall = authApi.signOut({});
  await startSession(buildSession());

  rejectRequest(buildRefusal(401));

  await expect(earlierCall).rejects.toMatchObject({ status: 401 });
  expect(getSessionStatus()).toBe("signedIn");
});

test("a session that expired while the app was closed leads to sign-in", async () => {
  phone.advanceTime(30 * DAY_MS);

  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("signedOut");
});

test("a session that expired in the background ends with no request to the server", () => {
  axios.request.mockClear();

  phone.stayInBackground(30 * DAY_MS);

  expect(getSessionStatus()).toBe("signedOut");
  expect(axios.request).not.toHaveBeenCalled();
});

test.each([
  ["returns null", async () => null],
  ["returns malformed text", async () => "{"],
  ["throws", () => Promise.reject(new Error("Keystore failure"))],
])("a secret store that %s leads to sign-in", async (_, getSecret) => {
  phone.ports.secretStore.getSecret.mockImplementation(getSecret);

  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("signedOut");
});

test("a secret store that cannot write still lets the user sign in", async () => {
  await signOut();
  phone.ports.secretStore.setSecret.mockRejectedValue(new Error("Keystore failure"));

  await startSession(buildSession());

  expect(getSessionStatus()).toBe("signedIn");
});

test("a token left by an earlier install is deleted, not used", async () => {
  await AsyncStorage.clear();

  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("signedOut");
  expect(phone.secrets.size).toBe(0);
});
