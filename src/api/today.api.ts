import { todayEndpoints } from "@waymark/contract/today";

import { bindEndpoints } from "./client";

export const todayApi = bindEndpoints(todayEndpoints);
