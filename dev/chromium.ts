import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The last `--disable-features` wins, so this repeats those of Playwright's that use the network. */
const DISABLED_FEATURES = [
  // Each window would start renderers for the browser's own toolbar: a quarter of a test's time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIReloadButton",
  "PreloadTopChromeWebUI",
  "InitialWebUI",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "PreconnectToSearch",
  "AimEnabled",
  "LensOverlay",
  "SkipListAccountsWithoutGaiaCookies",
  "OptimizationHints",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  // Skia draws with WebGL, which needs the software renderer on a machine without a GPU.
  return {
    executablePath,
    args: [
      "--enable-unsafe-swiftshader",
      "--disable-quic",
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
