import { classEndpoints } from "@waymark/contract/classes";

import { bindEndpoints } from "./client";

export const classesApi = bindEndpoints(classEndpoints);
