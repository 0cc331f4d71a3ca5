import { alertEndpoints } from "@waymark/contract/alerts";

import { alerts } from "../../db/schema/alerts";
import { deleteRecord } from "../../http/records";
import { defineRoute } from "../../http/route";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { getBatch } from "../family/batches.queries";
import { requireStudent } from "../students/students.queries";
import { getAlert, listAlerts, listReceivedAlerts } from "./alerts.queries";
import { sendAlert, sendClassAlerts, updateAlert } from "./alerts.service";
import { acknowledgeAlert, recordReceipt } from "./receipts.service";

export const alertRoutes = [
  defineRoute(alertEndpoints.listReceivedAlerts, ({ query }) => listReceivedAlerts(query.cursor)),

  defineRoute(alertEndpoints.listAlerts, async ({ params, query }) => {
    await requireStudent(params.id);
    return listAlerts(params.id, query.cursor);
  }),

  defineRoute(alertEndpoints.getAlert, ({ params }) => getAlert(params.id)),

  defineRoute(alertEndpoints.createAlert, async ({ actor, body, now }) => {
    await requireStudent(body.studentId);
    return sendAlert(actor, body, now).catch(rethrowCaseViolation);
  }),

  defineRoute(alertEndpoints.createClassAlerts, async ({ actor, params, body, now }) =>
    getBatch(await sendClassAlerts(actor, params.id, body, now)),
  ),

  defineRoute(alertEndpoints.updateAlert, async ({ params, body }) => {
    await updateAlert(params.id, body).catch(rethrowCaseViolation);
    return getAlert(params.id);
  }),

  defineRoute(alertEndpoints.deleteAlert, ({ params }) =>
    deleteRecord(alerts, params.id).catch(rethrowCaseViolation),
  ),

  defineRoute(alertEndpoints.markAlertRead, ({ actor, params, now }) =>
    recordReceipt(actor, params.id, { readAt: now }),
  ),

  defineRoute(alertEndpoints.acknowledgeAlert, ({ actor, params, body, now }) =>
    acknowledgeAlert(actor, params.id, body.version, now),
  ),
];
