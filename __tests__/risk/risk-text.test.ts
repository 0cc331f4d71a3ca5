import { describeFlag, formatRiskInput } from "../../src/components/risk/risk-text";

test("attendance just under a limit is not rounded up to it", () => {
  expect(formatRiskInput("attendance", 89.96, 100)).toBe("89.9%");
});

test("a grade is shown on the school's scale", () => {
  expect(formatRiskInput("gradeAvg", 57.5, 20)).toBe("11.5");
});

test("a fall in grades is shown on the school's scale", () => {
  expect(describeFlag({ input: "gradeAvg", kind: "fell", value: 15 }, 20)).toBe("Grades fell 3");
});
