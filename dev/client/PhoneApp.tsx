import { expoPorts } from "../../src/device/expo-ports";
import { WaymarkApp } from "../../src/WaymarkApp";

export default function PhoneApp({ apiUrl }: { apiUrl: string }) {
  return <WaymarkApp ports={expoPorts} apiUrl={apiUrl} />;
}
