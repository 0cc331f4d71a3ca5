import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { CAST } from "../../dev/demo/cast";
import { API_PATH } from "../../dev/web-build";
import { createSession } from "../../server/src/features/auth/sessions";

/** Operates the app by what a user sees and a screen reader hears. */
export class AppDriver {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** A string must equal the control's label. Use a RegExp for part of it. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl("button", name);
  }

  /** Screens lower in the stack stay in the page, hidden, so only visible text counts. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  pressDialogButton(name) {
    return this.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
  }

  pickOption(name) {
    return this.getControl("radio", name).click();
  }

  /** Matches the start of the label, which may go on to give a badge count. */
  openTab(name) {
    return this.getControl("tab", new RegExp(`^${name}`)).click();
  }

  fillField(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async requestCode(privacyCode) {
    await this.fillField("Privacy code", privacyCode);
    await this.pressButton("Send code");
  }

  /** Signs in from the sign-in screen, loading the app first if needed. */
  async signIn(castKey) {
    const { privacyCode, email } = CAST[castKey];
    if (this.page.url() === "about:blank") await this.page.goto("/");
    await this.requestCode(privacyCode);
    await this.getControl("heading", "Enter your code").waitFor();
    await this.fillField("One-time code", this.server.inbox.findLatestOtp(email));
    await this.page.getByRole("navigation", { includeHidden: true }).waitFor();
  }

  /** Signs out through Settings, going back to a tab's first screen to reach it. */
  async signOut() {
    const settingsButton = this.getButton("Settings");
    await expect(async () => {
      if (!(await settingsButton.isVisible()))
        await this.getButton("Back").click({ timeout: 1_000 });
      await settingsButton.click({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await this.pressButton("Sign out");
    await this.pressDialogButton("Sign out");
    await this.getButton("Send code").waitFor();
  }

  async switchUser(castKey) {
    await this.signOut();
    await this.signIn(castKey);
  }

  /** Calls the API as a cast member, to arrange or inspect what another user sees. */
  async callApi(castKey, method, apiPath, data) {
    const user = { id: this.server.getId(castKey), role: CAST[castKey].role };
    const { token } = await createSession(this.server.ownerDb, user, new Date());
    const response = await fetch(this.server.url + API_PATH + apiPath, {
      method,
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
      body: data && JSON.stringify(data),
    });
    const text = await response.text();
    expect(response.ok, `${method} ${apiPath} answered ${text}`).toBe(true);
    return text && JSON.parse(text);
  }

  /** Runs axe on the loaded screen. With SCREENSHOT_DIRECTORY set, also saves it as `name`. */
  async checkScreen(name) {
    await expect(this.page.getByRole("progressbar")).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    if (process.env.SCREENSHOT_DIRECTORY) {
      await this.page.screenshot({
        path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`),
      });
    }
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}`),
    );
    expect(findings, `axe findings on ${name}`).toEqual([]);
  }

  /** A Skia canvas can exist and be blank, so this looks for pixels of `hexColor` in it. */
  async expectChartDrawn(hexColor, chartIndex = 0) {
    const canvas = this.page.locator("canvas").filter({ visible: true }).nth(chartIndex);
    await expect
      .poll(async () =>
        this.page.evaluate(countPixels, {
          base64: (await canvas.screenshot()).toString("base64"),
          hexColor,
        }),
      )
      .toBeGreaterThan(20);
  }
}

async function countPixels({ base64, hexColor }) {
  const image = await createImageBitmap(
    await (await fetch(`data:image/png;base64,${base64}`)).blob(),
  );
  const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  const pixels = new DataView(context.getImageData(0, 0, image.width, image.height).data.buffer);
  const expectedRgba = parseInt(`${hexColor.slice(1)}ff`, 16);
  let matchCount = 0;
  for (let offset = 0; offset < pixels.byteLength; offset += 4) {
    if (pixels.getUint32(offset) === expectedRgba) matchCount++;
  }
  return matchCount;
}
