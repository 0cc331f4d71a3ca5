import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { riskSnapshots } from "../../src/db/schema/results";
import { insertSnapshot } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const getRisk = (studentId = server.ids.student) =>
  server.createClientAs("parent").get(`/students/${studentId}/risk`);

test.each([
  [
    "an exact half rounds up",
    { attendance: 70.5, gradeAvg: 51, importedSelAvg: 89.5 },
    34,
    "medium",
  ],
  ["33 is low", { importedIndex: 33.4 }, 33, "low"],
  ["66 is medium", { importedIndex: 66 }, 66, "medium"],
  ["67 is high", { importedIndex: 66.5 }, 67, "high"],
  ["an imported index of 0 wins", { importedIndex: 0 }, 0, "low"],
  ["a missing input gives no index", { gradeAvg: null }, null, null],
])("%s", async (_, values, index, band) => {
  await insertSnapshot(server, "student", values);

  expect((await getRisk()).body.items).toMatchObject([{ index, band }]);
});

test("the stored index equals the formula in integer arithmetic", async () => {
  const tenths = fc.integer({ min: 0, max: 1000 });

  await fc.assert(
    fc.asyncProperty(tenths, tenths, tenths, async (attendance, grade, sel) => {
      await server.ownerDb.delete(riskSnapshots);
      const snapshot = await insertSnapshot(server, "student", {
        attendance: attendance / 10,
        gradeAvg: grade / 10,
        importedSelAvg: sel / 10,
      });

      const hundredths = 10_000 - (4 * attendance + 4 * grade + 2 * sel);
      expect(snapshot.index).toBe(Math.floor((hundredths + 50) / 100));
    }),
  );
});

test("history is oldest first, with its inputs", async () => {
  await insertSnapshot(server, "student", { date: "2026-12-18" });
  await insertSnapshot(server, "student", { date: "2026-10-30", attendance: 97.8 });

  expect((await getRisk()).body).toMatchObject({
    items: [
      { date: "2026-10-30", inputs: { attendance: 97.8, gradeAvg: 70, selAvg: 60 } },
      { date: "2026-12-18" },
    ],
    nextCursor: null,
  });
});

test("a linked child with no history gives an empty list", async () => {
  expect((await getRisk(server.ids.sibling)).body).toEqual({ items: [], nextCursor: null });
});

test("another family's student and an id that does not exist get the same 403", async () => {
  await insertSnapshot(server, "otherStudent");

  for (const studentId of [server.ids.otherStudent, randomUUID()]) {
    const { status, body } = await getRisk(studentId);
    expect({ status, body }).toEqual({
      status: 403,
      body: { code: "access_denied", reason: "access denied" },
    });
  }
});

test("a query sent before the session check finishes still answers 401 for an unknown token", async () => {
  await insertSnapshot(server, "student");

  const response = await server
    .createClient()
    .get(`/students/${server.ids.student}/risk`)
    .auth("unknown", { type: "bearer" });

  expect(response).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
});
