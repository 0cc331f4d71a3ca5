import { meetingEndpoints } from "@waymark/contract/meetings";

import { bindEndpoints } from "./client";

export const meetingsApi = bindEndpoints(meetingEndpoints);
