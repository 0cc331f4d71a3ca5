import { findRiskFlags, getRiskBand } from "@waymark/contract/risk";

import { chooseNextStep } from "../../src/components/risk/next-step";

const PASS_MARK = 50;

test.each([
  ["low attendance", 41, [78, 44, 51], { kind: "attendance", indexGain: 5 }],
  ["a failing grade", 36, [95, 30, 70], { kind: "gradeAvg", indexGain: 8 }],
  ["an imported index, whose change cannot be predicted", 5, [78, 44, 51], { kind: "attendance" }],
  ["no index", null, [78, null, 51], { kind: "attendance" }],
  ["a low SEL average", 22, [95, 80, 40], { kind: "selAvg" }],
  ["a medium band with no flag", 34, [90, 50, 50], { kind: "talk" }],
  ["no concern", 14, [95, 80, 80], { kind: "keepGoing" }],
])("the next step for %s", (_, index, [attendance, gradeAvg, selAvg], expected) => {
  const inputs = { attendance, gradeAvg, selAvg };
  const snapshot = { date: "2027-01-05", index, band: getRiskBand(index), inputs };

  expect(chooseNextStep(snapshot, findRiskFlags(inputs, undefined, PASS_MARK), PASS_MARK)).toEqual(
    expected,
  );
});
