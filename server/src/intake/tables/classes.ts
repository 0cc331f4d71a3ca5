import { parseShortText } from "../validate/cells";
import { assertSchoolUnchanged, readSchool } from "../validate/references";
import { readRequired } from "../validate/row";
import { defineTable } from "./table-definition";

export const classesTable = defineTable({
  columns: { required: ["class_id", "school_id", "name"] },
  idColumn: "class_id",
  stagedColumns: { platform_id: "text", school_id: "uuid", name: "text", active: "boolean" },
  validateRow(row, { roster }) {
    const platformId = readRequired(row, "class_id", parseShortText);
    const school = readSchool(row, roster);
    assertSchoolUnchanged(roster.classes.get(platformId), school);
    return {
      platform_id: platformId,
      school_id: school.id,
      name: readRequired(row, "name", parseShortText),
      active: true,
    };
  },
  merge: {
    target: "classes",
    keyColumns: ["platform_id"],
    valueColumns: ["school_id", "name", "active"],
  },
  leavers: { groupExpression: "'class'", removal: "deactivate" },
});
