import { requireApiUrl } from "@waymark/contract/addresses";
import { registerRootComponent } from "expo";

import { expoPorts } from "./src/device/expo-ports";
import { WaymarkApp } from "./src/WaymarkApp";

const apiUrl = requireApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <WaymarkApp ports={expoPorts} apiUrl={apiUrl} />);
