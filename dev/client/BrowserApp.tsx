import { StyleSheet, useWindowDimensions, View } from "react-native";
import { enableScreens } from "react-native-screens";

import { WaymarkApp } from "../../src/WaymarkApp";
import { browserPorts } from "./browser-ports";
import { DevPanel } from "./DevPanel";

const PHONE_WIDTH = 390;
/** A narrower window stands for a phone or a tablet, and shows the app alone. */
const MIN_PANEL_WINDOW_WIDTH = 900;

// As on a phone, inactive screens then leave the layout and the accessibility tree.
enableScreens();

/** The browser mounts modals on the page's body. This keeps them inside the phone's frame. */
const MODAL_FRAME_CSS = `body > div:not(#root):has([aria-modal]) {
  position: fixed; inset: 0 auto 0 0; width: ${PHONE_WIDTH}px; transform: translateZ(0);
}`;

export default function BrowserApp({ apiUrl }: { apiUrl: string }) {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <View style={styles.page}>
      <View style={hasPanel ? styles.phone : styles.fullWindow}>
        <WaymarkApp ports={browserPorts} apiUrl={apiUrl} />
      </View>
      {hasPanel && <style>{MODAL_FRAME_CSS}</style>}
      {hasPanel && <DevPanel apiUrl={apiUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  phone: { width: PHONE_WIDTH, overflow: "hidden" },
  fullWindow: { flex: 1 },
});
