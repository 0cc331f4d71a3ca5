import { readFile } from "node:fs/promises";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "../dev/chromium";
import { exitWithError } from "../server/src/operator-error";

const ICON_SIZE = 1024;

/** Renders assets/mark.svg as the splash and adaptive mark, and enlarged on navy as the icon. */
async function renderIcons(): Promise<void> {
  const mark = await readFile("assets/mark.svg", "utf8");
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  await page.setContent(`<body style="margin: 0; overflow: hidden">${mark}</body>`);
  await page.screenshot({ path: "assets/mark.png", omitBackground: true });
  await page.addStyleTag({ content: "body { background: #12406f } svg { transform: scale(1.4) }" });
  await page.screenshot({ path: "assets/icon.png" });
  await browser.close();
}

renderIcons().catch(exitWithError);
