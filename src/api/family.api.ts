import { familyEndpoints } from "@waymark/contract/family";

import { bindEndpoints } from "./client";

export const familyApi = bindEndpoints(familyEndpoints);
