import { randomUUID } from "node:crypto";

import { alertEndpoints } from "@waymark/contract/alerts";

import { alerts } from "../../db/schema/alerts";
import { deleteRecord } from "../../http/records";
import { defineRoute } from "../../http/route";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { getBatch } from "../family/batches.queries";
import { createBatch } from "../family/batches.service";
import { requireStudent } from "../students/students.queries";
import { getAlert, listAlerts, listReceivedAlerts } from "./alerts.queries";
import { acknowledgeAlert, recordReceipt, sendAlerts, updateAlert } from "./alerts.service";

export const alertRoutes = [
  defineRoute(alertEndpoints.listReceivedAlerts, ({ query }) => listReceivedAlerts(query.cursor)),

  defineRoute(alertEndpoints.listAlerts, async ({ params, query }) => {
    await requireStudent(params.id);
    return listAlerts(params.id, query.cursor);
  }),

  defineRoute(alertEndpoints.getAlert, ({ params }) => getAlert(params.id)),

  defineRoute(alertEndpoints.createAlert, async ({ actor, body, now }) => {
    const { id = randomUUID(), studentId, caseId, ...alert } = body;
    await requireStudent(studentId);
    await sendAlerts(actor, [{ id, studentId, caseId }], alert, now).catch(rethrowCaseViolation);
    return getAlert(id);
  }),

  defineRoute(alertEndpoints.createClassAlerts, async ({ actor, params, body, now }) => {
    const { id, ...content } = body;
    const batch = await createBatch(actor, { id, classId: params.id, kind: "alert" }, now);
    await sendAlerts(actor, batch.targets, content, now);
    return getBatch(batch.id);
  }),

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
