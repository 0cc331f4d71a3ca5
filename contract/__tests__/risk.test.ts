import fc from "fast-check";

import { findRiskFlags } from "../src/risk";

const PASS_MARK = 50;
const buildInputs = (overrides) => ({ attendance: 95, gradeAvg: 70, selAvg: 60, ...overrides });

test.each([
  [{ attendance: 90 }, []],
  [{ attendance: 89.9 }, ["underTarget"]],
  [{ attendance: 80 }, ["underTarget"]],
  [{ attendance: 79.9 }, ["underCritical"]],
  [{ gradeAvg: 50 }, []],
  [{ gradeAvg: 0 }, ["underPassMark"]],
  [{ attendance: null, gradeAvg: null, selAvg: null }, []],
])("inputs %j raise %j", (overrides, expectedKinds) => {
  expect(
    findRiskFlags(buildInputs(overrides), undefined, PASS_MARK).map((flag) => flag.kind),
  ).toEqual(expectedKinds);
});

test("a fall is flagged exactly when it is 10 points or more", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 890 }),
      fc.integer({ min: 98, max: 102 }),
      (currentTenths, fallTenths) => {
        const current = buildInputs({ selAvg: currentTenths / 10 });
        const previous = buildInputs({ selAvg: (currentTenths + fallTenths) / 10 });

        expect(findRiskFlags(current, previous, PASS_MARK)).toHaveLength(fallTenths >= 100 ? 1 : 0);
      },
    ),
  );
});
