import { authEndpoints } from "@waymark/contract/auth";

import { bindEndpoints } from "./client";

export const authApi = bindEndpoints(authEndpoints);
