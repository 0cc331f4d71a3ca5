import { alertEndpoints } from "@waymark/contract/alerts";

import { bindEndpoints } from "./client";

export const alertsApi = bindEndpoints(alertEndpoints);
