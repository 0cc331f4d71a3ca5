import { batchEndpoints } from "@waymark/contract/batches";

import { batches } from "../../db/schema/batches";
import { deleteRecord } from "../../http/records";
import { defineRoute } from "../../http/route";
import { requireClass } from "../classes/classes.queries";
import { getBatch, listBatches } from "./batches.queries";

export const batchRoutes = [
  defineRoute(batchEndpoints.listBatches, async ({ params, query }) => {
    await requireClass(params.id);
    return listBatches(params.id, query.cursor);
  }),

  defineRoute(batchEndpoints.getBatch, ({ params }) => getBatch(params.id)),

  defineRoute(batchEndpoints.deleteBatch, ({ params }) => deleteRecord(batches, params.id)),
];
