import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { DevicePorts } from "./device/ports";
import { FONT_FILES } from "./fonts";
import { usePrefetch } from "./hooks/usePrefetch";
import { queryClient } from "./offline/query-client";
import { routeContext } from "./routes";
import { startApp } from "./session/start-app";
import { useSessionStore } from "./store/session.store";

void SplashScreen.preventAutoHideAsync();

/** Created once, because rendering ExpoRoot again remounts every screen. */
const routerElement = <ExpoRoot context={routeContext} />;

interface Props {
  ports: DevicePorts;
  apiUrl: string;
}

export function WaymarkApp({ ports, apiUrl }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useSessionStore((state) => state.status === "starting");
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);

  useEffect(() => startApp(ports, apiUrl), [ports, apiUrl]);
  usePrefetch();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>{routerElement}</QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
