import { type Browser, chromium, type Page } from "@playwright/test";

import { type Backend, startBackend } from "../dev/backend";
import { getChromiumLaunchOptions } from "../dev/chromium";
import { dropDatabase, generateDatabaseName } from "../dev/databases";
import { CAST, CAST_SCHOOLS, type CastKey } from "../dev/demo/cast";
import { loadDemo } from "../dev/demo/load-demo";
import type { Inbox } from "../dev/stand-ins/inbox";
import { exportWebBuild, serveWebBuild } from "../dev/web-build";
import { createLogger } from "../server/src/logger";
import { exitWithError } from "../server/src/operator-error";

const OUTPUT_PATH = "docs/screenshots.png";
const VIEWPORT = { width: 390, height: 800 };
const SCREEN_GAP = 16;
/** Skia paints after its canvas mounts, and emits no event when it has finished. */
const PAINT_DELAY_MS = 1_500;

interface Screen {
  castKey: CastKey;
  /** Navigates from the role's home, and resolves when the screen's data has loaded. */
  openScreen: (page: Page) => Promise<void>;
}

const SCREENS: Screen[] = [
  {
    castKey: "student",
    openScreen: async (page) => {
      await page.getByRole("tab", { name: "Risk" }).click();
      await page.getByText("Academic risk index").waitFor();
    },
  },
  { castKey: "parent", openScreen: (page) => page.getByText("Academic risk index").waitFor() },
  {
    castKey: "counsellor",
    openScreen: (page) => page.getByRole("heading", { name: "See first" }).waitFor(),
  },
  {
    castKey: "teacher",
    openScreen: async (page) => {
      await page.getByRole("tab", { name: "Seating" }).click();
      await page.getByRole("button", { name: /^10-B/ }).click();
      await page.getByText("Front of the room").waitFor();
    },
  },
];

async function signIn(page: Page, castKey: CastKey, inbox: Inbox): Promise<void> {
  const { privacyCode, email } = CAST[castKey];
  await page.getByLabel("Privacy code", { exact: true }).fill(privacyCode);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("heading", { name: "Enter your code" }).waitFor();
  const otp = inbox.findLatestOtp(email);
  if (!otp) throw new Error(`No one-time code was sent for castKey "${castKey}".`);
  await page.getByLabel("One-time code", { exact: true }).fill(otp);
}

async function captureScreens(browser: Browser, backend: Backend): Promise<Buffer[]> {
  const site = await serveWebBuild(backend);
  try {
    const images: Buffer[] = [];
    for (const { castKey, openScreen } of SCREENS) {
      const page = await browser.newPage({
        viewport: VIEWPORT,
        locale: "en-GB",
        timezoneId: CAST_SCHOOLS.riverside.timeZone,
      });
      await page.goto(site.url);
      await signIn(page, castKey, backend.inbox);
      await openScreen(page);
      await page.waitForTimeout(PAINT_DELAY_MS);
      images.push(await page.screenshot());
      await page.close();
    }
    return images;
  } finally {
    await site.close();
  }
}

async function writeCompositeImage(browser: Browser, images: Buffer[]): Promise<void> {
  const width = images.length * (VIEWPORT.width + SCREEN_GAP) - SCREEN_GAP;
  const page = await browser.newPage({ viewport: { ...VIEWPORT, width } });
  await page.setContent(
    images.map((image) => `<img src="data:image/png;base64,${image.toString("base64")}">`).join(""),
  );
  await page.addStyleTag({
    content: `body { display: flex; gap: ${SCREEN_GAP}px; margin: 0 } img { border-radius: 16px }`,
  });
  await page.screenshot({ path: OUTPUT_PATH, omitBackground: true });
}

async function captureDemoSchool(backend: Backend): Promise<void> {
  await Promise.all([exportWebBuild(), loadDemo(backend.dependencies)]);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await writeCompositeImage(browser, await captureScreens(browser, backend));
  } finally {
    await browser.close();
  }
}

/** Writes `SCREENS` side by side to `OUTPUT_PATH`, from a temporary database. */
async function captureScreenshots(): Promise<void> {
  const databaseName = generateDatabaseName("screenshots");
  try {
    const backend = await startBackend(databaseName, createLogger("error"));
    await captureDemoSchool(backend).finally(backend.close);
  } finally {
    await dropDatabase(databaseName);
  }
}

captureScreenshots().catch(exitWithError);
