import { requestEndpoints } from "@waymark/contract/requests";

import { bindEndpoints } from "./client";

export const requestsApi = bindEndpoints(requestEndpoints);
