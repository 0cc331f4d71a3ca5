import { taskEndpoints } from "@waymark/contract/tasks";

import { bindEndpoints } from "./client";

export const tasksApi = bindEndpoints(taskEndpoints);
