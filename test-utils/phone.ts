import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { AppState } from "react-native";

import { studentsApi } from "../src/api/students.api";
import { buildReadOptions } from "../src/hooks/read-options";
import { queryClient } from "../src/offline/query-client";
import { removeRead } from "../src/offline/read-cache";
import { endSession } from "../src/session/session";
import { startApp } from "../src/session/start-app";
import { useSessionStore } from "../src/store/session.store";

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export function buildSession(overrides = {}) {
  return {
    token: crypto.randomUUID(),
    userId: "11111111-1111-4111-8111-111111111111",
    role: "parent",
    locale: "en",
    expiresAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
    ...overrides,
  };
}

export const getSessionStatus = () => useSessionStore.getState().status;

const buildResultsRead = (studentId) =>
  buildReadOptions(studentsApi.listResults, { params: { id: studentId } });

/** Storage tasks run in order, so an empty one finishes after all that were queued. */
const flushStorage = () => removeRead("unused");

export function createPorts(secrets) {
  return {
    secretStore: {
      getSecret: jest.fn(async (name) => secrets.get(name) ?? null),
      setSecret: jest.fn(async (name, value) => void secrets.set(name, value)),
      deleteSecret: jest.fn(async (name) => void secrets.delete(name)),
    },
    biometrics: {
      getAvailability: async () => "available",
      promptUser: jest.fn(async () => "success"),
    },
    deleteSharedFiles: jest.fn(),
    hideFromAppSwitcher: jest.fn(async () => undefined),
  };
}

/** Runs the app's real session and cache code on in-memory ports, freshly installed for each test. */
export function setUpPhone() {
  let stopApp, sendRequest, subscribeToAppState;

  const phone = {
    /** Ends the process and starts it again: memory is lost and storage is kept. */
    async relaunchApp() {
      stopApp?.();
      queryClient.clear();
      useSessionStore.setState(useSessionStore.getInitialState());
      stopApp = startApp(phone.ports, "https://api.example.org");
      await waitFor(() => expect(getSessionStatus()).not.toBe("starting"), {
        interval: 2,
        timeout: 10_000,
      });
    },
    /** Unmounts the app while its process and memory live on. */
    destroyActivity: () => stopApp(),
    advanceTime(durationMs) {
      const time = Date.now() + durationMs;
      jest.spyOn(Date, "now").mockReturnValue(time);
    },
    stayInBackground(durationMs) {
      const [, handleChange] = subscribeToAppState.mock.lastCall;
      handleChange("background");
      phone.advanceTime(durationMs);
      handleChange("active");
    },
    /** Loads a student's results from a server that answers with `reply`, a value or a promise. */
    async loadResults(studentId, reply) {
      sendRequest.mockImplementationOnce(async () => ({ data: await reply }));
      await queryClient.prefetchQuery({ ...buildResultsRead(studentId), staleTime: 0 });
      await flushStorage();
    },
    getCachedResults: (studentId) => queryClient.getQueryData(buildResultsRead(studentId).queryKey),
    dumpStorage: async () =>
      Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  };

  beforeEach(async () => {
    await AsyncStorage.clear();
    phone.secrets = new Map();
    phone.ports = createPorts(phone.secrets);
    sendRequest = jest.spyOn(axios, "request").mockResolvedValue({ data: "" });
    subscribeToAppState = jest.spyOn(AppState, "addEventListener");
    await phone.relaunchApp();
  });

  afterEach(async () => {
    await endSession();
    stopApp();
    jest.spyOn(Date, "now").mockRestore();
  });

  return phone;
}

export function buildRefusal(status) {
  return new AxiosError("refused", undefined, undefined, undefined, {
    status,
    data: { code: "refused", reason: "refused" },
  });
}
