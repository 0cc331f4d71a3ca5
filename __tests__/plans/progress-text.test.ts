import { describeMetricChange } from "../../src/components/plans/progress-text";

const baseline = { index: 45, inputs: { attendance: 70, gradeAvg: 60 } };
const latest = { index: 41, inputs: { attendance: null, gradeAvg: 55 } };

test("a falling index is an improvement", () => {
  expect(describeMetricChange("index", { baseline, latest }, 100)).toEqual({
    value: "41",
    caption: "Down from 45",
    tone: "success",
  });
});

test("a falling grade is a warning, on the school's scale", () => {
  expect(describeMetricChange("gradeAvg", { baseline, latest }, 20)).toEqual({
    value: "11",
    caption: "Down from 12",
    tone: "warning",
  });
});

test("a missing figure is not shown as a fall to zero", () => {
  expect(describeMetricChange("attendance", { baseline, latest }, 100)).toMatchObject({
    value: "–",
    caption: "Not received",
  });
});

test("with no newer snapshot, no movement is claimed", () => {
  expect(describeMetricChange("attendance", { baseline, latest: null }, 100)).toEqual({
    value: "70%",
    tone: "primary",
  });
});
