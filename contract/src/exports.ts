import * as z from "zod";

import { dateSchema, fileSchema, idParamsSchema, ROLES } from "./common";
import { defineEndpoints } from "./endpoint";
import { DATE_ORDER_MESSAGE, withMessage } from "./validation";

const MAX_RANGE_DAYS = 366;
const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Both dates are inclusive, in the school's time zone. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, withMessage(DATE_ORDER_MESSAGE, ["to"]))
  .refine(
    ({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_RANGE_DAYS * DAY_MILLISECONDS,
    withMessage({ en: "Choose at most one year.", tr: "En fazla bir yıl seçin." }, ["to"]),
  );

export const exportEndpoints = defineEndpoints({
  exportMeetingLog: {
    method: "get",
    path: "/exports/meeting-log",
    summary: "Export the user's meetings in a date range as a spreadsheet, without notes",
    access: ["counsellor"],
    query: dateRangeSchema,
    response: fileSchema,
  },
  exportReport: {
    method: "get",
    path: "/reports/:id/pdf",
    summary: "Export a final report as a PDF",
    access: ROLES,
    params: idParamsSchema,
    response: fileSchema,
  },
});
