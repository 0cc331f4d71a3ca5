import { surveyEndpoints } from "@waymark/contract/surveys";

import { bindEndpoints } from "./client";

export const surveysApi = bindEndpoints(surveyEndpoints);
