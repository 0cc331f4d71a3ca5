import { batchEndpoints } from "@waymark/contract/batches";

import { bindEndpoints } from "./client";

export const batchesApi = bindEndpoints(batchEndpoints);
