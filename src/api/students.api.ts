import { studentEndpoints } from "@waymark/contract/students";

import { bindEndpoints } from "./client";

export const studentsApi = bindEndpoints(studentEndpoints);
