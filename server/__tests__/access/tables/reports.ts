import { reports, reportShares } from "../../../src/db/schema/reports";
import {
  buildCaseReport,
  buildReportShare,
  insertCase,
  insertCaseReport,
  insertReportShare,
} from "../../support/case-fixtures";
import { insertImportedReport } from "../../support/fixtures";
import { createPerStudentSeeder } from "../seed-per-student";
import { expectSelectOnly, VISIBLE_STUDENTS } from "../student-visibility";

export const importedReportsEntry = {
  table: reports,
  keyExpression: "student_id",
  updateColumn: "body",
  seedRows: createPerStudentSeeder(insertImportedReport),
  expected: expectSelectOnly((actor) => VISIBLE_STUDENTS[actor]),
};

const CASE_REPORTS = ["draft", "unshared", "sharedWithStudent", "sharedWithParent"];

export const caseReportsEntry = {
  table: reports,
  updateColumn: "body",
  async seedRows(server) {
    const studentCase = await insertCase(server);
    const insertFinalReport = () => insertCaseReport(server, studentCase, { status: "final" });
    const insertSharedReport = async (recipientKey) =>
      (await insertReportShare(server, await insertFinalReport(), recipientKey)).reportId;
    return {
      keys: {
        draft: (await insertCaseReport(server, studentCase)).id,
        unshared: (await insertFinalReport()).id,
        sharedWithStudent: await insertSharedReport("student"),
        sharedWithParent: await insertSharedReport("parent"),
      },
      newRows: {
        draft: buildCaseReport(studentCase),
        alreadyFinal: buildCaseReport(studentCase, { status: "final" }),
        withoutCase: buildCaseReport(studentCase, { caseId: null }),
        byTeacher: buildCaseReport(studentCase, { authorId: server.ids.teacher }),
      },
    };
  },
  expected: {
    student: { select: ["sharedWithStudent"] },
    parent: { select: ["sharedWithParent"] },
    counsellor: { select: CASE_REPORTS, insert: ["draft"], update: ["draft"], delete: ["draft"] },
    secondCounsellor: { select: CASE_REPORTS },
  },
};

const COUNSELLOR_SHARE_ACCESS = {
  select: ["share"],
  insert: ["toStudent", "toLinkedParent"],
  delete: ["share"],
};

export const reportSharesEntry = {
  table: reportShares,
  keyExpression: "report_id",
  updateColumn: "recipient_id",
  async seedRows(server) {
    const { ids } = server;
    const studentCase = await insertCase(server);
    const report = await insertCaseReport(server, studentCase, { status: "final" });
    await insertReportShare(server, report, "parent");
    return {
      keys: { share: report.id },
      newRows: {
        toStudent: buildReportShare(report, ids.student),
        toLinkedParent: buildReportShare(report, ids.secondParent),
        toOtherParent: buildReportShare(report, ids.otherParent),
        toTeacher: buildReportShare(report, ids.teacher),
        underOtherStudent: buildReportShare(
          { ...report, studentId: ids.otherStudent },
          ids.otherParent,
        ),
        ofDraft: buildReportShare(await insertCaseReport(server, studentCase), ids.student),
      },
    };
  },
  expected: { counsellor: COUNSELLOR_SHARE_ACCESS, secondCounsellor: COUNSELLOR_SHARE_ACCESS },
};
