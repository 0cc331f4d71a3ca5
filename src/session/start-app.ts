import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { configureClient } from "../api/client";
import { type DevicePorts, installDevicePorts } from "../device/ports";
import { i18n } from "../i18n/i18n";
import { probeNetwork, watchNetwork } from "../offline/network";
import { persistQueries } from "../offline/query-persistence";
import { loadPreferences, usePreferencesStore } from "../store/preferences.store";
import { useSessionStore } from "../store/session.store";
import { lockAfterBackground } from "./biometric-lock";
import { checkSessionExpiry, closeSession, expireSession, restoreSession } from "./session";

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

function watchAppState(): () => void {
  let backgroundedAt: number | null = null;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") backgroundedAt ??= Date.now();
    if (state === "active" && backgroundedAt !== null) {
      void checkSessionExpiry();
      lockAfterBackground(Date.now() - backgroundedAt);
      backgroundedAt = null;
      probeNetwork();
    }
    focusManager.setFocused(state !== "background");
  });
  return () => subscription.remove();
}

async function restoreState(): Promise<void> {
  await loadPreferences();
  const { locale } = usePreferencesStore.getState();
  if (locale) await i18n.changeLanguage(locale);
  await restoreSession();
}

/** Connects the app to the phone and the server, and restores the session. Returns the cleanup. */
export function startApp(ports: DevicePorts, apiUrl: string): () => void {
  installDevicePorts(ports);
  configureClient({
    apiUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthorised: () => void expireSession(),
    onUnreachable: probeNetwork,
  });
  const unsubscribers = [watchNetwork(apiUrl), watchAppState(), persistQueries()];
  const expiryTimer = setInterval(() => void checkSessionExpiry(), EXPIRY_CHECK_INTERVAL_MS);
  void ports.hideFromAppSwitcher();
  void restoreState();

  return () => {
    clearInterval(expiryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
    // Android keeps the process after it destroys the activity. The next one must start locked.
    closeSession("starting");
  };
}
