import { MAX_NOTE_LENGTH } from "@waymark/contract/common";

import * as cells from "../validate/cells";
import { CellError, readOptional, readRequired } from "../validate/row";
import { defineTable } from "./table-definition";

const DEFAULT_GRADE_SCALE = 100;
const MAX_GRADE_SCALE = 1_000;

export const schoolsTable = defineTable({
  idColumn: "school_id",
  stagedColumns: {
    platform_id: "text",
    name: "text",
    active: "boolean",
    agreement_ends: "date",
    time_zone: "text",
    country: "text",
    contact_email: "text",
    grade_scale: "numeric",
    pass_mark: "numeric",
    urgent_help: "text",
  },
  validateRow(row, { roster }) {
    const platformId = readRequired(row, "school_id", cells.parseShortText);
    const stored = roster.schools.get(platformId);
    const gradeScale =
      readOptional(row, "grade_scale", cells.createNumberParser(1, MAX_GRADE_SCALE)) ??
      stored?.gradeScale ??
      DEFAULT_GRADE_SCALE;
    const passMark =
      readOptional(row, "pass_mark", cells.createNumberParser(0, MAX_GRADE_SCALE)) ??
      stored?.passMark ??
      null;
    if (passMark !== null && passMark > gradeScale) {
      throw new CellError(
        `the pass mark ${passMark} is above the grade_scale of ${gradeScale}`,
        "pass_mark",
      );
    }
    return {
      platform_id: platformId,
      name: readRequired(row, "name", cells.parseShortText),
      active: readRequired(row, "active", cells.parseBoolean),
      agreement_ends: readRequired(row, "agreement_ends", cells.parseDate),
      time_zone: readRequired(row, "time_zone", cells.parseTimeZone),
      country: readRequired(row, "country", cells.parseCountry),
      contact_email: readRequired(row, "contact_email", cells.parseEmail),
      grade_scale: gradeScale,
      pass_mark: passMark,
      urgent_help: readOptional(row, "urgent_help", cells.createTextParser(MAX_NOTE_LENGTH)),
    };
  },
  merge: {
    target: "schools",
    keyColumns: ["platform_id"],
    valueColumns: [
      "name",
      "active",
      "agreement_ends",
      "time_zone",
      "country",
      "contact_email",
      "grade_scale",
      "pass_mark",
      "urgent_help",
    ],
  },
  updateDependants: ({ client, roster }) => roster.loadSchools(client),
});
