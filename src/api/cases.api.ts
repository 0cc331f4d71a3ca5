import { caseEndpoints } from "@waymark/contract/cases";

import { bindEndpoints } from "./client";

export const casesApi = bindEndpoints(caseEndpoints);
