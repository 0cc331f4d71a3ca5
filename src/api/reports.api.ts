import { reportEndpoints } from "@waymark/contract/reports";

import { bindEndpoints } from "./client";

export const reportsApi = bindEndpoints(reportEndpoints);
