import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { Platform } from "react-native";

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

const DevApp = lazy(() =>
  Platform.OS === "web"
    ? // Skia reads CanvasKit when it is first imported, so the app is imported only afterwards.
      import("./load-skia").then(({ loadSkia }) => loadSkia()).then(() => import("./BrowserApp"))
    : import("./PhoneApp"),
);

registerRootComponent(() => (
  <Suspense>
    <DevApp apiUrl={apiUrl} />
  </Suspense>
));
