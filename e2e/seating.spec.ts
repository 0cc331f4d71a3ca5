import { expect, test } from "./support/fixtures";

const getDesk = (app, row, col) =>
  app.getButton(new RegExp(`^[^:]*, row ${row}, column ${col}(,|$)`));
const getEmptySeats = (app) => app.getButton(/^Empty seat/);
const getSavedLayouts = (app) => app.getButton(/^10-B · /);
const listDeskNames = (app) => app.getButton(/, row \d+, column/).allInnerTexts();

async function openSeatingTab(app, castKey = "teacher") {
  await app.signIn(castKey);
  await app.openTab("Seating");
}

async function openSavedLayout(app, castKey) {
  await openSeatingTab(app, castKey);
  await getSavedLayouts(app).click();
  await app.getText("FRONT OF THE ROOM").waitFor();
}

async function startNewLayout(app) {
  await app.pressButton("New layout");
  await app.pressButton("10-B, 30 students");
}

test("check 8: a class of 30 on a 5×5 grid gets “grid smaller than class”", async ({ app }) => {
  await openSeatingTab(app);
  await app.checkScreen("seating-list");
  await startNewLayout(app);
  await app.pressButton("Remove a column");
  await app.checkScreen("seating-grid-sheet");
  await app.pressButton("Use this grid");

  await app.pressButton("AI layout");

  await expect(app.getText("10-B · 30 students · 5 × 5")).toBeVisible();
  await expect(app.getText("grid smaller than class")).toBeVisible();
  await app.checkScreen("seating-grid-too-small");
});

test("an AI layout meets the teacher's rules, and reopens as it was saved", async ({ app }) => {
  await openSeatingTab(app);
  await startNewLayout(app);
  await app.pressButton("Add a row");
  await app.pressButton("Use this grid");

  await app.pressButton("Add: My rules");
  await app.checkScreen("seating-rule-menu");
  await app.pressButton(/^Keep apart/);
  for (const name of [/^Defne( A\.)?$/, /^Umut( K\.)?$/]) {
    await app.page.getByRole("dialog").getByRole("checkbox", { name }).click();
  }
  await app.checkScreen("seating-student-rule");
  await app.pressDialogButton("Add rule");

  await app.pressButton("Add: My rules");
  await app.pressButton(/^Blocked desk/);
  await app.pressDialogButton("Empty seat, row 3, column 3");
  await app.checkScreen("seating-desk-rule");
  await app.pressDialogButton("Done");

  await app.pressButton("AI layout");
  await expect(app.getText(/^Met$/)).toHaveCount(2);
  await expect(app.getButton(/See what was sent$/)).toBeVisible();
  await app.checkScreen("seating-ai-layout");
  const expectedNames = await listDeskNames(app);

  await app.pressButton("Save layout");
  await app.pressButton(/^10-B · 6 × 6/);

  await expect.poll(() => listDeskNames(app)).toEqual(expectedNames);
  await expect(app.getText(/^Met$/)).toHaveCount(2);
});

test("dragging a name shows the rules that it breaks before the drop", async ({ app, page }) => {
  await openSavedLayout(app);
  await app.checkScreen("seating-editor");
  const target = await getDesk(app, 2, 4).boundingBox();

  await getDesk(app, 1, 5).hover();
  await page.mouse.down();
  await page.mouse.move(target.x + 40, target.y + 10, { steps: 10 });
  await expect(app.getText("Not met")).toHaveCount(2);
  await app.checkScreen("seating-drag");
  await page.mouse.up();

  await expect(getDesk(app, 2, 4)).toHaveAccessibleName(/^Umut Kara/);
  await expect(app.getButton(/selected$/)).toHaveCount(0);
});

test("two taps swap seats, and undo reverts only the last swap", async ({ app }) => {
  await openSavedLayout(app);

  await getDesk(app, 1, 2).click();
  await getDesk(app, 1, 5).click();
  await getDesk(app, 1, 5).click();
  await getDesk(app, 5, 6).click();
  await expect(getDesk(app, 5, 6)).toHaveAccessibleName(/^Defne Aydın/);
  await app.pressButton("Undo");
  await app.pressButton("Save layout");
  await getSavedLayouts(app).click();

  await expect(getDesk(app, 1, 5)).toHaveAccessibleName(/^Defne Aydın/);
  await expect(getDesk(app, 1, 2)).toHaveAccessibleName(/^Umut Kara/);
});

test("a failing AI leaves the layout intact and offers a random fill", async ({ app, server }) => {
  server.aiService.mode = "failing";
  await openSavedLayout(app);
  await getDesk(app, 4, 1).click();
  await getDesk(app, 5, 6).click();
  const editedNames = await listDeskNames(app);

  await app.pressButton("AI layout");
  await expect(app.getText("Your layout is unchanged.")).toBeVisible();
  expect(await listDeskNames(app)).toEqual(editedNames);
  await app.checkScreen("seating-ai-failed");

  await app.pressButton("Use a random fill");
  await expect.poll(() => listDeskNames(app)).not.toEqual(editedNames);
  await expect(app.getText(/^Met$/)).toHaveCount(4);
});

test("a teacher reseats the students whom a new grid displaces, then deletes the layout", async ({
  app,
}) => {
  await openSavedLayout(app);

  await app.pressButton(/^Grid · 5 × 6/);
  await app.pressButton("Remove a column");
  await app.pressButton("Add a row");
  await app.pressButton("Use this grid");
  await expect(app.page.getByRole("checkbox")).toHaveCount(5);

  await app.page.getByRole("checkbox").first().click();
  await app.checkScreen("seating-tray");
  await getDesk(app, 6, 1).click();
  await expect(getEmptySeats(app)).toHaveCount(4);
  await app.pressButton("Seat the waiting students");
  await expect(getEmptySeats(app)).toHaveCount(0);

  await app.pressButton("Delete layout");
  await app.pressDialogButton("Delete");
  await expect(app.getText("No seating layouts.")).toBeVisible();
});

test("a colleague can print a layout but not change it", async ({ app, page }) => {
  await openSavedLayout(app, "secondTeacher");
  await expect(app.getText("Made by Daniel Reyes.")).toBeVisible();
  await expect(app.getButton("Save layout")).toHaveCount(0);
  await app.checkScreen("seating-read-only");

  const download = page.waitForEvent("download");
  await app.pressButton("Share or print");

  expect((await download).suggestedFilename()).toBe("seating-chart.pdf");
});
