import { planEndpoints } from "@waymark/contract/plans";

import { bindEndpoints } from "./client";

export const plansApi = bindEndpoints(planEndpoints);
