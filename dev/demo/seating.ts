import { randomUUID } from "node:crypto";

import type { SeatingRule } from "@waymark/contract/seating-rules";

import { seatingPlans, seatingRules, seatingSeats } from "../../server/src/db/schema/seating";
import { toLayoutRows } from "../../server/src/features/seating/seating.queries";
import type { DemoContext } from "./context";

/** The rows of 10-B from the front: cast keys, and the numbers of generated classmates. */
const SEAT_ROWS = [
  [1, "student", 2, 3, "classmate", 4],
  [5, 6, 7, 8, 9, 10],
  [11, 12, 13, 14, 15, 16],
  [17, 18, 19, 20, 21, 22],
  [23, 24, 25, 26, 27, 28],
];
const GRID = { rows: 5, cols: 6 };

export async function seedSeating({ ownerDb, getId, getTime }: DemoContext): Promise<void> {
  const getStudentId = (key: string | number) =>
    getId(typeof key === "number" ? `class10B-student${key}` : key);
  const seats = SEAT_ROWS.flatMap((keys, row) =>
    keys.map((key, col) => ({ row, col, studentId: getStudentId(key) })),
  );
  const rules: SeatingRule[] = [
    { kind: "apart", studentIds: [getStudentId("classmate"), getStudentId(14)] },
    { kind: "front", studentIds: [getStudentId("classmate")] },
    { kind: "together", studentIds: [getStudentId("student"), getStudentId(6)] },
    { kind: "pinned", studentIds: [getStudentId(1)], row: 0, col: 0 },
  ];
  const planKey = { planId: randomUUID(), schoolId: getId("riverside") };
  const { seatRows, ruleRows } = toLayoutRows(planKey, { ...GRID, seats, rules });

  await ownerDb.insert(seatingPlans).values({
    ...GRID,
    id: planKey.planId,
    schoolId: planKey.schoolId,
    classId: getId("class10B"),
    authorId: getId("teacher"),
    updatedAt: getTime(-6),
  });
  await ownerDb.insert(seatingSeats).values(seatRows);
  await ownerDb.insert(seatingRules).values(ruleRows);
}
