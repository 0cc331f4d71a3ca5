import { meetingEndpoints } from "@waymark/contract/meetings";

import { defineRoute } from "../../http/route";
import { getCaseColumns } from "../cases/cases.queries";
import { requireStudent } from "../students/students.queries";
import { getMeeting, listStudentMeetings } from "./meetings.queries";
import { createMeeting, deleteMeeting, updateMeeting } from "./meetings.service";

export const meetingRoutes = [
  defineRoute(meetingEndpoints.listMeetings, async ({ params, query }) => {
    await requireStudent(params.id);
    return listStudentMeetings(params.id, query.cursor);
  }),

  defineRoute(meetingEndpoints.createMeeting, async ({ actor, body }) =>
    getMeeting(actor, await createMeeting(actor, body)),
  ),

  defineRoute(meetingEndpoints.createCaseMeeting, async ({ actor, params, body }) => {
    const { caseId, studentId } = await getCaseColumns(params.id);
    return getMeeting(actor, await createMeeting(actor, { ...body, caseId, studentId }));
  }),

  defineRoute(meetingEndpoints.getMeeting, ({ actor, params }) => getMeeting(actor, params.id)),

  defineRoute(meetingEndpoints.updateMeeting, async ({ actor, params, body }) => {
    await updateMeeting(params.id, body);
    return getMeeting(actor, params.id);
  }),

  defineRoute(meetingEndpoints.deleteMeeting, ({ params }) => deleteMeeting(params.id)),
];
