import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { router } from "expo-router";
import { AppState } from "react-native";

import { queryClient } from "../src/offline/query-client";
import { endSession } from "../src/session/session";
import { WaymarkApp } from "../src/WaymarkApp";
import { buildSession, createPorts } from "./phone";
import { buildReply, findEndpoint } from "./sample-replies";

// React Query notifies components from a timer, which is outside the tests' own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

export const pressButton = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

export const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export async function openScreen(url, navigation = "push") {
  await act(async () => router[navigation](url));
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByRole("progressbar").length).toBe(0);
  });
}

/** Renders the whole app with React Native's components, against replies built from the contract. */
export function setUpNativeApp() {
  const app = {
    /** Fields that replace those of the generated reply, by endpoint path. */
    replyOverrides: {},
    sendRequest: undefined,

    async signIn(role, replyOptions) {
      app.replyOverrides = { "/auth/verify": buildSession({ role }), "/me": { role } };
      app.sendRequest = jest.spyOn(axios, "request").mockImplementation(async ({ method, url }) => {
        const endpoint = findEndpoint(method, url);
        return {
          data: { ...buildReply(endpoint, replyOptions), ...app.replyOverrides[endpoint.path] },
        };
      });
      render(<WaymarkApp ports={createPorts(new Map())} apiUrl="https://api.example.org" />);
      await fillField("Privacy code", "SAMPLE123");
      await pressButton("Send code");
      await fillField("One-time code", "000000");
      await pressButton("Not now");
    },
  };

  beforeEach(() => {
    AppState.currentState = "active";
  });

  afterEach(async () => {
    await act(endSession);
    await AsyncStorage.clear();
    jest.clearAllMocks();
  });

  return app;
}
