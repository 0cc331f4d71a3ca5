import { actionItemEndpoints } from "@waymark/contract/action-items";
import { alertEndpoints } from "@waymark/contract/alerts";
import { caseEndpoints } from "@waymark/contract/cases";
import type { Role } from "@waymark/contract/common";
import type { Endpoint, RequestOf } from "@waymark/contract/endpoint";
import { meetingEndpoints } from "@waymark/contract/meetings";
import { planEndpoints } from "@waymark/contract/plans";
import { privacyEndpoints } from "@waymark/contract/privacy";
import { reportEndpoints } from "@waymark/contract/reports";
import { requestEndpoints } from "@waymark/contract/requests";
import { seatingEndpoints } from "@waymark/contract/seating";
import { surveyEndpoints } from "@waymark/contract/surveys";
import { taskEndpoints } from "@waymark/contract/tasks";

import { describeEndpoint, type RequestParts } from "./api-client";
import { fillRequest, type SampleContext } from "./sample-values";

/**
 * Builds a valid request for any endpoint, about one student. It first creates, through the API,
 * the record that the path names, in the state that the endpoint needs.
 */
export function createRequestSampler(context: SampleContext) {
  const { people } = context;

  async function callAs(role: Role, endpoint: Endpoint, id = ""): Promise<string> {
    const request = fillRequest(endpoint, context, role, id) as RequestOf<Endpoint>;
    const response = (await people[role].client.callEndpoint(endpoint, request)) as unknown as {
      id: string;
    } | null;
    return response?.id ?? id;
  }

  /** A student has one current case, so it is shared until a request closes it. */
  let currentCaseId: string | undefined;
  const getCaseId = async () =>
    (currentCaseId ??= await callAs("counsellor", caseEndpoints.openCase));
  const createInCase = async (endpoint: Endpoint) =>
    callAs("counsellor", endpoint, await getCaseId());

  async function createSharedReport(): Promise<string> {
    const reportId = await createDraftReport();
    await callAs("counsellor", reportEndpoints.finaliseReport, reportId);
    return callAs("counsellor", reportEndpoints.shareReport, reportId);
  }

  const getCase = async () =>
    people.counsellor.client.callEndpoint(caseEndpoints.getCase, {
      params: { id: await getCaseId() },
    });

  async function createDraftReport(): Promise<string> {
    const draft = (await getCase()).reports.find((report) => report.status === "draft");
    return draft?.id ?? createInCase(reportEndpoints.createReport);
  }

  async function prepareCaseForClosing(): Promise<string> {
    await createSharedReport();
    const { id, actionItems } = await getCase();
    for (const item of actionItems) {
      await people.counsellor.client.callEndpoint(actionItemEndpoints.updateActionItem, {
        params: { id: item.id },
        body: { done: true },
      });
    }
    currentCaseId = undefined;
    return callAs("counsellor", caseEndpoints.changeCaseStatus, id);
  }

  async function getImportedReportId(): Promise<string> {
    const { items } = await people.teacher.client.callEndpoint(reportEndpoints.listReports, {
      params: { id: people.student.id },
      query: {},
    });
    return items[0]?.id ?? "";
  }

  async function getSessionId(role: Role): Promise<string> {
    const { items } = await people[role].client.callEndpoint(privacyEndpoints.listDevices, {});
    return items[0]?.id ?? "";
  }

  /** The `:id` of each path, by the first pattern that matches "METHOD /path". */
  const ID_SOURCES: [RegExp, (role: Role, staffAuthor: Role) => string | Promise<string>][] = [
    [/ \/students\/:id/, () => people.student.id],
    [/ \/classes\/:id/, () => context.classId],
    [/ \/cases\/:id\/close/, prepareCaseForClosing],
    [/ \/cases\/:id/, getCaseId],
    [/ \/action-items\/:id/, () => createInCase(actionItemEndpoints.createActionItem)],
    [/ \/meetings\/:id/, () => createInCase(meetingEndpoints.createCaseMeeting)],
    [
      /^GET \/reports\/:id/,
      (role) => (role === "teacher" ? getImportedReportId() : createSharedReport()),
    ],
    [/ \/reports\/:id\/recipients/, createSharedReport],
    [/ \/reports\/:id/, createDraftReport],
    [/ \/tasks\/:id/, () => callAs("counsellor", taskEndpoints.createTask)],
    [/ \/alerts\/:id/, () => callAs("counsellor", alertEndpoints.createAlert)],
    [/ \/surveys\/:id/, () => callAs("counsellor", surveyEndpoints.createSurvey)],
    [
      / \/batches\/:id/,
      () => callAs("counsellor", taskEndpoints.createClassTasks, context.classId),
    ],
    [/ \/requests\/:id/, () => callAs("teacher", requestEndpoints.createRequest)],
    [/ \/plans\/:id/, (_, staffAuthor) => callAs(staffAuthor, planEndpoints.createPlan)],
    [
      / \/seating\/:id/,
      (_, staffAuthor) => callAs(staffAuthor, seatingEndpoints.createSeatingPlan),
    ],
    [/ \/account\/sessions\/:id/, getSessionId],
  ];

  return async function buildRequest(endpoint: Endpoint, role: Role): Promise<RequestParts> {
    if (endpoint === caseEndpoints.openCase && currentCaseId) {
      await callAs("counsellor", caseEndpoints.closeCase, await prepareCaseForClosing());
    }
    if (!endpoint.path.includes(":id")) return fillRequest(endpoint, context, role);

    const name = describeEndpoint(endpoint);
    const getId = ID_SOURCES.find(([pattern]) => pattern.test(name))?.[1];
    if (!getId) throw new Error(`ID_SOURCES has no entry for ${name}`);
    return fillRequest(
      endpoint,
      context,
      role,
      await getId(role, role === "counsellor" ? role : "teacher"),
    );
  };
}
