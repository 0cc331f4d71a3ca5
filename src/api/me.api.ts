import { meEndpoints } from "@waymark/contract/me";

import { bindEndpoints } from "./client";

export const meApi = bindEndpoints(meEndpoints);
