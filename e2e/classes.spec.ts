import { tones } from "../src/theme";
import { expect, test } from "./support/fixtures";

test("a teacher sorts their class by risk and opens the first student's profile", async ({
  app,
}) => {
  await app.signIn("teacher");
  await app.openTab("Classes");
  await expect(app.getButton(/ students$/)).toHaveCount(1);
  await app.checkScreen("classes");

  await app.pressButton("10-B, 30 students");
  await app.pickOption("By risk");
  const firstRow = app.getButton(/, (Low|Medium|High) \d+$/).first();
  await expect(firstRow).toHaveAccessibleName(/^Umut Kara.*High 68$/);
  await app.checkScreen("class");

  await firstRow.click();
  await app.expectChartDrawn(tones.primary.color);
  await app.checkScreen("profile");
});

for (const [castKey, expectedCount] of [
  ["counsellor", 1],
  ["teacher", 0],
]) {
  test(`searching "isil" as the ${castKey} finds ${expectedCount} Işıl of 11-C`, async ({
    app,
  }) => {
    await app.signIn(castKey);
    await app.pressButton("Find a student");
    await app.checkScreen("find-student");

    await app.fillField("Find a student", "isil yil");

    await expect(app.getButton("Işıl Yılmaz, 11-C")).toHaveCount(expectedCount);
    await expect(app.getText("Nothing matches.")).toHaveCount(1 - expectedCount);
  });
}
