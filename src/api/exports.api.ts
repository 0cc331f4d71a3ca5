import { exportEndpoints } from "@waymark/contract/exports";

import { bindEndpoints } from "./client";

export const exportsApi = bindEndpoints(exportEndpoints);
