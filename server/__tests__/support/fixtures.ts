import { randomUUID } from "node:crypto";

import { reports } from "../../src/db/schema/reports";
import { riskSnapshots, testResults } from "../../src/db/schema/results";

export function insertSnapshot(server, castKey, values = {}) {
  return server.insertRow(riskSnapshots, {
    ...server.getStudentColumns(castKey),
    date: "2026-12-18",
    attendance: 95,
    gradeAvg: 70,
    importedSelAvg: 60,
    ...values,
  });
}

export function insertTestResult(server, castKey, values = {}) {
  return server.insertRow(testResults, {
    ...server.getStudentColumns(castKey),
    kind: "personality",
    takenAt: "2026-10-12",
    scores: {
      openness: 82,
      conscientiousness: 54,
      extraversion: 31,
      agreeableness: 74,
      emotional_stability: 58,
    },
    ...values,
  });
}

export function insertImportedReport(server, castKey, values = {}) {
  return server.insertRow(reports, {
    ...server.getStudentColumns(castKey),
    platformId: randomUUID(),
    title: "Autumn development report",
    body: "A steady term.",
    status: "final",
    createdAt: new Date("2026-12-18T09:00:00Z"),
    ...values,
  });
}
