import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { DevicePorts } from "./device/ports";
import { FONT_FILES } from "./fonts";
import { queryClient } from "./offline/query-client";
import { startApp } from "./session/start-app";
import { useSessionStore } from "./store/session.store";

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context("../app");

interface Props {
  ports: DevicePorts;
  apiUrl: string;
}

export function WaymarkApp({ ports, apiUrl }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useSessionStore((state) => state.status === "starting");
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);

  useEffect(() => startApp(ports, apiUrl), [ports, apiUrl]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ExpoRoot context={routeContext} />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
