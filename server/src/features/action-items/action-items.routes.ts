import { actionItemEndpoints } from "@waymark/contract/action-items";

import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  getActionItem,
  listOpenActionItems,
  listRecentlyDoneActionItems,
} from "./action-items.queries";
import { createActionItem, deleteActionItem, updateActionItem } from "./action-items.service";

export const actionItemRoutes = [
  defineRoute(actionItemEndpoints.listActionItems, async ({ actor, now }) => {
    const [openItems, doneItems] = await Promise.all([
      listOpenActionItems(actor),
      listRecentlyDoneActionItems(actor, now),
    ]);
    return buildSinglePage([...openItems, ...doneItems]);
  }),

  defineRoute(actionItemEndpoints.createActionItem, async ({ actor, params, body, now }) =>
    getActionItem(await createActionItem(actor, params.id, body, now)),
  ),

  defineRoute(actionItemEndpoints.updateActionItem, async ({ params, body, now }) => {
    await updateActionItem(params.id, body, now);
    return getActionItem(params.id);
  }),

  defineRoute(actionItemEndpoints.deleteActionItem, ({ params }) => deleteActionItem(params.id)),
];
