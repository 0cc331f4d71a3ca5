import { careerEndpoints } from "@waymark/contract/careers";

import { bindEndpoints } from "./client";

export const careersApi = bindEndpoints(careerEndpoints);
