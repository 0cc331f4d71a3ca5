import { seatingEndpoints } from "@waymark/contract/seating";

import { bindEndpoints } from "./client";

export const seatingApi = bindEndpoints(seatingEndpoints);
