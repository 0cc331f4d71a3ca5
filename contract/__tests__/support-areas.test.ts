import { rankSupportAreas } from "../src/support-areas";

const listAreas = (scores, passMarkPercent = 50) =>
  rankSupportAreas(scores, passMarkPercent).map(({ area }) => area);

test("attendance under its target is weaker than a lower grade above the pass mark", () => {
  expect(listAreas({ attendance: 85, grades: 55 })[0]).toBe("attendance");
});

test.each([
  [50, "self_management"],
  [70, "grades"],
  [100, "grades"],
])("with a pass mark of %i, the weakest area is %s", (passMarkPercent, expectedArea) => {
  expect(listAreas({ grades: 60, self_management: 45 }, passMarkPercent)[0]).toBe(expectedArea);
});

test("an unknown score ranks after a perfect one", () => {
  expect(listAreas({ attendance: null, social_awareness: 100 })[0]).toBe("social_awareness");
});
