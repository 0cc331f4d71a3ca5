import { attentionEndpoints } from "@waymark/contract/attention";

import { bindEndpoints } from "./client";

export const attentionApi = bindEndpoints(attentionEndpoints);
