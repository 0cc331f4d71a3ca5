import { assertSameSchool, readPerson } from "../validate/references";
import { defineTable } from "./table-definition";

export const parentLinksTable = defineTable({
  columns: { required: ["parent_id", "student_id"] },
  stagedColumns: { parent_id: "uuid", student_id: "uuid", school_id: "uuid", active: "boolean" },
  validateRow(row, { roster }) {
    const parent = readPerson(row, roster, "parent_id", ["parent"]);
    const student = readPerson(row, roster, "student_id", ["student"]);
    assertSameSchool(parent, student, "student_id");
    return {
      parent_id: parent.id,
      student_id: student.id,
      school_id: student.schoolId,
      active: true,
    };
  },
  merge: {
    target: "parent_links",
    keyColumns: ["parent_id", "student_id"],
    valueColumns: ["school_id", "active"],
  },
  leavers: { groupExpression: "'parent link'", removal: "deactivate" },
});
