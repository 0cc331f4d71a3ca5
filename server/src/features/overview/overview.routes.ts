import { overviewEndpoints } from "@waymark/contract/overview";

import { defineRoute } from "../../http/route";
import { getOverview } from "./overview.service";

export const overviewRoutes = [
  defineRoute(overviewEndpoints.getOverview, ({ actor }) => getOverview(actor)),
];
