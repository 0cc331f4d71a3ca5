import { actionItems, cases, meetings } from "../../src/db/schema/cases";
import { reports, reportShares } from "../../src/db/schema/reports";
import { START_TIME } from "./test-server";

const startTime = new Date(START_TIME);

export function buildCase(server, studentKey = "student", ownerKey = "counsellor") {
  return {
    ...server.getStudentColumns(studentKey),
    ownerId: server.ids[ownerKey],
    openedAt: startTime,
    statusChangedAt: startTime,
  };
}

/** The columns of a record that the case's owner writes in it. */
export function getRecordColumns({ id, studentId, schoolId, ownerId }) {
  return { caseId: id, studentId, schoolId, authorId: ownerId };
}

export function buildMeeting(studentCase, values = {}) {
  return { ...getRecordColumns(studentCase), at: startTime, notes: "Sleeps late.", ...values };
}

export function buildActionItem(studentCase, values = {}) {
  return {
    ...getRecordColumns(studentCase),
    text: "Call home",
    assigneeId: studentCase.ownerId,
    createdAt: startTime,
    ...values,
  };
}

export function buildCaseReport(studentCase, values = {}) {
  return {
    ...getRecordColumns(studentCase),
    title: "Attendance",
    body: "It has improved.",
    status: "draft",
    createdAt: startTime,
    ...values,
  };
}

export function buildReportShare({ id, studentId, schoolId }, recipientId) {
  return { reportId: id, studentId, schoolId, recipientId, sharedAt: startTime };
}

export const insertCase = (server, studentKey?, ownerKey?) =>
  server.insertRow(cases, buildCase(server, studentKey, ownerKey));

export const insertMeeting = (server, studentCase, values?) =>
  server.insertRow(meetings, buildMeeting(studentCase, values));

export const insertActionItem = (server, studentCase, values?) =>
  server.insertRow(actionItems, buildActionItem(studentCase, values));

export const insertCaseReport = (server, studentCase, values?) =>
  server.insertRow(reports, buildCaseReport(studentCase, values));

export const insertReportShare = (server, report, recipientKey) =>
  server.insertRow(reportShares, buildReportShare(report, server.ids[recipientKey]));

/** Adds a final report and moves the case to monitoring. */
export async function prepareForClosing(server, studentCase) {
  await insertCaseReport(server, studentCase, { status: "final" });
  await server.updateRow(cases, studentCase.id, { status: "monitoring" });
}

export async function closeCase(server, studentCase) {
  await prepareForClosing(server, studentCase);
  await server.updateRow(cases, studentCase.id, { status: "closed" });
}
