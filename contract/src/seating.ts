import * as z from "zod";

import { seatingPayloadSchema } from "./ai";
import {
  createFields,
  createPageSchema,
  cursorQuerySchema,
  editFields,
  fileSchema,
  idParamsSchema,
  idSchema,
  STAFF_ROLES,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { gridSchema, layoutChecks, layoutFields, layoutSchema, seatSchema } from "./seating-layout";
import { studentSchema } from "./students";

const rosterStudentSchema = studentSchema.pick({ id: true, displayName: true });
export type RosterStudent = z.infer<typeof rosterStudentSchema>;

const seatingPlanSummarySchema = gridSchema.extend({
  id: idSchema,
  classId: idSchema,
  className: z.string(),
  authorId: idSchema,
  authorName: z.string(),
  version: z.int(),
  updatedAt: timestampSchema,
});

const seatingPlanSchema = seatingPlanSummarySchema.extend({
  ...layoutFields,
  /** The class as it is now. `seats` and `rules` leave out the students who have left it. */
  students: z.array(rosterStudentSchema),
});
export type SeatingPlan = z.infer<typeof seatingPlanSchema>;

const classLayoutSchema = z
  .object({
    ...gridSchema.shape,
    classId: idSchema,
    seats: layoutFields.seats.default([]),
    rules: layoutFields.rules.default([]),
  })
  .check(...layoutChecks);
export type ClassLayout = z.infer<typeof classLayoutSchema>;

const arrangementSchema = z.object({ seats: z.array(seatSchema) });

export const seatingEndpoints = defineEndpoints({
  suggestSeats: {
    method: "post",
    path: "/seating/suggest",
    summary: "Replace the seats with the AI's layout, adjusted to meet the rules",
    access: STAFF_ROLES,
    body: classLayoutSchema,
    response: arrangementSchema.extend({ sentPayload: seatingPayloadSchema }),
  },
  arrangeSeats: {
    method: "post",
    path: "/seating/arrange",
    summary: "Seat at random the students who have no seat, then adjust to meet the rules",
    access: STAFF_ROLES,
    body: classLayoutSchema,
    response: arrangementSchema,
  },
  renderChart: {
    method: "post",
    path: "/seating/chart",
    summary: "Render a layout as a PDF with names only",
    access: STAFF_ROLES,
    body: classLayoutSchema,
    response: fileSchema,
  },
  listSeatingPlans: {
    method: "get",
    path: "/seating",
    summary: "List the saved layouts of the user's classes, latest change first",
    access: STAFF_ROLES,
    query: cursorQuerySchema,
    response: createPageSchema(seatingPlanSummarySchema),
  },
  createSeatingPlan: {
    method: "post",
    path: "/seating",
    summary: "Save a new layout with its rules",
    access: STAFF_ROLES,
    body: classLayoutSchema.safeExtend(createFields),
    response: seatingPlanSchema,
    status: 201,
  },
  getSeatingPlan: {
    method: "get",
    path: "/seating/:id",
    summary: "Read a saved layout with its class's current students",
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: seatingPlanSchema,
  },
  updateSeatingPlan: {
    method: "put",
    path: "/seating/:id",
    summary: "Replace the grid, seats and rules of the user's own layout",
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: layoutSchema.safeExtend(editFields),
    response: seatingPlanSchema,
  },
  deleteSeatingPlan: {
    method: "delete",
    path: "/seating/:id",
    summary: "Delete the user's own layout",
    access: STAFF_ROLES,
    params: idParamsSchema,
  },
});
