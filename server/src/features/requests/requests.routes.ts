import { requestEndpoints } from "@waymark/contract/requests";

import { defineRoute } from "../../http/route";
import { requireStudent } from "../students/students.queries";
import { closeRequest, listRequests } from "./requests.queries";
import { sendRequest } from "./requests.service";

export const requestRoutes = [
  defineRoute(requestEndpoints.createRequest, ({ actor, body, now }) =>
    sendRequest(actor, body, now),
  ),

  defineRoute(requestEndpoints.listRequests, async ({ actor, query, now }) => {
    if (query.studentId) await requireStudent(query.studentId);
    return listRequests(actor, query, now);
  }),

  defineRoute(requestEndpoints.closeRequest, ({ actor, params }) => closeRequest(actor, params.id)),
];
