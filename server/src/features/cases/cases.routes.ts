import { caseEndpoints } from "@waymark/contract/cases";

import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { listAssignees, listCaseActionItems } from "../action-items/action-items.queries";
import { listCaseAlerts } from "../alerts/alerts.queries";
import { logRecordOpened } from "../audit/audit.queries";
import { listCaseMeetings } from "../meetings/meetings.queries";
import { listCaseReports } from "../reports/reports.queries";
import { answerRequest } from "../requests/requests.queries";
import { listRiskHistory } from "../students/risk.queries";
import { listCaseTasks } from "../tasks/tasks.queries";
import { getCaseSummary, listCaseEvents, listSchoolCases } from "./cases.queries";
import { changeCaseStatus, closeCase, openCase, takeOverCase } from "./cases.service";

export const caseRoutes = [
  defineRoute(caseEndpoints.listCases, async ({ actor }) =>
    buildSinglePage(await listSchoolCases(actor)),
  ),

  defineRoute(caseEndpoints.openCase, async ({ actor, body, now }) => {
    const caseId = await openCase(actor, body, now);
    if (body.requestId) {
      await answerRequest(actor, body.requestId, { studentId: body.studentId, caseId });
    }
    return getCaseSummary(actor, caseId);
  }),

  defineRoute(caseEndpoints.getCase, async ({ actor, params: { id }, now }) => {
    const summary = await getCaseSummary(actor, id);
    const [risk, events, meetings, actionItems, assignees, reports, tasks, alerts] =
      await Promise.all([
        listRiskHistory(summary.studentId),
        listCaseEvents(id),
        listCaseMeetings(actor, id),
        listCaseActionItems(id),
        listAssignees(summary.studentId),
        listCaseReports(actor, id),
        listCaseTasks(id),
        listCaseAlerts(id),
        logRecordOpened(actor, "case_opened", summary.studentId, now),
      ]);
    return { ...summary, risk, events, meetings, actionItems, assignees, reports, tasks, alerts };
  }),

  defineRoute(caseEndpoints.changeCaseStatus, async ({ actor, params, body, now }) => {
    await changeCaseStatus(actor, params.id, body.status, now);
    return getCaseSummary(actor, params.id);
  }),

  defineRoute(caseEndpoints.closeCase, async ({ actor, params, now }) => {
    await closeCase(actor, params.id, now);
    return getCaseSummary(actor, params.id);
  }),

  defineRoute(caseEndpoints.takeOverCase, async ({ actor, params, now }) => {
    await takeOverCase(actor, params.id, now);
    return getCaseSummary(actor, params.id);
  }),
];
