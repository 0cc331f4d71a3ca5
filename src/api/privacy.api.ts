import { privacyEndpoints } from "@waymark/contract/privacy";

import { bindEndpoints } from "./client";

export const privacyApi = bindEndpoints(privacyEndpoints);
