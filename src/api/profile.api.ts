import { profileEndpoints } from "@waymark/contract/profile";

import { bindEndpoints } from "./client";

export const profileApi = bindEndpoints(profileEndpoints);
