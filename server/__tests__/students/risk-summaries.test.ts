import fc from "fast-check";
import { eq } from "drizzle-orm";

import { riskSnapshots, riskSummaries } from "../../src/db/schema/results";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const changeArbitrary = fc.record({
  date: fc.constantFrom("2026-10-01", "2026-11-01", "2026-12-01"),
  // Null deletes the snapshot.
  importedIndex: fc.option(fc.integer({ min: 0, max: 100 }), { freq: 2 }),
});

function applyChange({ date, importedIndex }) {
  if (importedIndex === null)
    return server.ownerDb.delete(riskSnapshots).where(eq(riskSnapshots.date, date));
  return server.ownerDb
    .insert(riskSnapshots)
    .values({ ...server.getStudentColumns("student"), date, importedIndex })
    .onConflictDoUpdate({
      target: [riskSnapshots.studentId, riskSnapshots.date],
      set: { importedIndex },
    });
}

test("the summary matches the snapshots after every insert, update and delete", async () => {
  for (const change of fc.sample(changeArbitrary, 60)) {
    await applyChange(change);

    const snapshots = await server.ownerDb.select().from(riskSnapshots).orderBy(riskSnapshots.date);
    const expectedSummary = {
      dates: snapshots.map(({ date }) => date),
      indexes: snapshots.map(({ index }) => index),
      recent: snapshots
        .slice(-2)
        .reverse()
        .map(({ index }) => ({ index })),
    };
    expect(await server.ownerDb.select().from(riskSummaries)).toMatchObject(
      snapshots.length > 0 ? [expectedSummary] : [],
    );
  }
});
