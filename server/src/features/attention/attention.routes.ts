import { attentionEndpoints } from "@waymark/contract/attention";

import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { requireClass } from "../classes/classes.queries";
import { requireStudent } from "../students/students.queries";
import { listAttention, listFilterOptions } from "./attention.service";
import { deleteSetAside, saveSetAside } from "./set-asides.queries";

export const attentionRoutes = [
  defineRoute(attentionEndpoints.listAttention, async ({ query, ...context }) => {
    if (query.classId) await requireClass(query.classId);
    const [{ items, setAsideItems }, filterOptions] = await Promise.all([
      listAttention(context, query),
      listFilterOptions(context.actor),
    ]);
    return { ...buildSinglePage(items), setAsideItems, filterOptions };
  }),

  defineRoute(attentionEndpoints.saveSetAside, async ({ actor, params, body }) => {
    await requireStudent(params.id);
    await saveSetAside(actor, params.id, body.until);
  }),

  defineRoute(attentionEndpoints.deleteSetAside, async ({ params }) => {
    await requireStudent(params.id);
    await deleteSetAside(params.id);
  }),
];
