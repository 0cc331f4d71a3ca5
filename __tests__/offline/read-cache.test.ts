import AsyncStorage from "@react-native-async-storage/async-storage";

import { toRead } from "../../src/hooks/useRead";
import { signOut, startSession } from "../../src/session/session";
import {
  buildRefusal,
  buildSession,
  DAY_MS,
  getSessionStatus,
  HOUR_MS,
  setUpPhone,
} from "../../test-utils/phone";

const RESULTS = { displayName: "Defne Aydın", openness: 82.25 };
const phone = setUpPhone();

beforeEach(() => startSession(buildSession()));

test("a read is available after a relaunch", async () => {
  await phone.loadResults("child", RESULTS);

  await phone.relaunchApp();

  expect(phone.getCachedResults("child")).toEqual(RESULTS);
});

test("raw storage holds no readable name, score or path", async () => {
  await phone.loadResults("child", RESULTS);

  const entries = Object.entries(await phone.dumpStorage());
  const storedText = entries
    .map(([key, value]) => key + value + Buffer.from(value, "base64"))
    .join();

  expect(entries.length).toBeGreaterThan(2);
  expect(storedText).not.toMatch(/Defne|82\.25|openness|students/);
});

test("a reply that arrives after its user signed out never reaches the next user", async () => {
  let deliverReply;
  const lateLoad = phone.loadResults("child", new Promise((resolve) => (deliverReply = resolve)));
  await signOut();
  await startSession(buildSession({ userId: crypto.randomUUID() }));

  deliverReply(RESULTS);
  await lateLoad;
  await phone.loadResults("nextUsersChild", {});

  expect(phone.getCachedResults("child")).toBeUndefined();
  await phone.relaunchApp();
  expect(phone.getCachedResults("child")).toBeUndefined();
});

describe.each([
  ["6 days 23 hours", 7 * DAY_MS - HOUR_MS, RESULTS],
  ["7 days", 7 * DAY_MS, undefined],
])("%s after a read", (_, ageMs, expected) => {
  test("its own age decides whether it is restored, although another entry was refreshed", async () => {
    await phone.loadResults("child", RESULTS);
    phone.advanceTime(3 * DAY_MS);
    await phone.loadResults("sibling", RESULTS);
    phone.advanceTime(ageMs - 3 * DAY_MS);

    await phone.relaunchApp();

    expect(phone.getCachedResults("child")).toEqual(expected);
    expect(phone.getCachedResults("sibling")).toEqual(RESULTS);
  });

  test("its age is also checked when it is served from memory", () => {
    expect(toRead({ data: RESULTS, error: null, dataUpdatedAt: Date.now() - ageMs }).data).toEqual(
      expected,
    );
  });
});

test("a 403 evicts that entry and no other", async () => {
  await phone.loadResults("child", RESULTS);
  await phone.loadResults("sibling", RESULTS);

  await phone.loadResults("child", Promise.reject(buildRefusal(403)));

  expect(phone.getCachedResults("child")).toBeUndefined();
  await phone.relaunchApp();
  expect(["child", "sibling"].map(phone.getCachedResults)).toEqual([undefined, RESULTS]);
});

test("past the size limit the oldest entries are evicted", async () => {
  const studentIds = ["first", "second", "third", "fourth"];
  for (const studentId of studentIds) await phone.loadResults(studentId, "x".repeat(900_000));

  await phone.relaunchApp();

  expect(studentIds.filter(phone.getCachedResults)).toEqual(["second", "third", "fourth"]);
});

test("an entry too large for Android is not stored", async () => {
  await phone.loadResults("child", "x".repeat(1_500_000));

  expect(JSON.stringify(await phone.dumpStorage()).length).toBeLessThan(10_000);
});

test("a full storage does not fail the read", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

  await phone.loadResults("child", RESULTS);

  expect(phone.getCachedResults("child")).toEqual(RESULTS);
});

test("a corrupt cache keeps the session and is filled again", async () => {
  await phone.loadResults("child", RESULTS);
  const cacheKeys = Object.keys(await phone.dumpStorage()).filter((key) => key !== "preferences");
  await AsyncStorage.multiSet(cacheKeys.map((key) => [key, "corrupt"]));
  await phone.relaunchApp();

  await phone.loadResults("sibling", RESULTS);
  await phone.relaunchApp();

  expect(getSessionStatus()).toBe("signedIn");
  expect(["child", "sibling"].map(phone.getCachedResults)).toEqual([undefined, RESULTS]);
});
