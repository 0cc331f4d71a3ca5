import { overviewEndpoints } from "@waymark/contract/overview";

import { bindEndpoints } from "./client";

export const overviewApi = bindEndpoints(overviewEndpoints);
