import { registerRootComponent } from "expo";

import { expoPorts } from "./src/device/expo-ports";
import { WaymarkApp } from "./src/WaymarkApp";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built");

registerRootComponent(() => <WaymarkApp ports={expoPorts} apiUrl={apiUrl} />);
