import { actionItemEndpoints } from "@waymark/contract/action-items";

import { bindEndpoints } from "./client";

export const actionItemsApi = bindEndpoints(actionItemEndpoints);
