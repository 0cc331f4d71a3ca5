import { assertSameSchool, readClass, readPerson } from "../validate/references";
import { defineTable } from "./table-definition";

export const enrolmentsTable = defineTable({
  columns: { required: ["class_id", "person_id"] },
  stagedColumns: { class_id: "uuid", user_id: "uuid", school_id: "uuid" },
  validateRow(row, { roster }) {
    const schoolClass = readClass(row, roster);
    const person = readPerson(row, roster, "person_id", ["student", "teacher"]);
    assertSameSchool(schoolClass, person, "person_id");
    return { class_id: schoolClass.id, user_id: person.id, school_id: person.schoolId };
  },
  merge: { target: "enrolments", keyColumns: ["class_id", "user_id"], valueColumns: ["school_id"] },
  leavers: {
    groupExpression: "(select role from users where id = stored.user_id) || ' enrolment'",
    removal: "delete",
  },
  // A student's first class is the home class. A partial list may hold only an extra class, so
  // it sets the home class just for students who have none.
  updateDependants: ({ client, isPartial }) =>
    client.query(
      `with home as (
        select distinct on (profile.user_id) profile.user_id, staged.class_id
        from student_profiles as profile left join staged using (user_id)
        where profile.school_id in (select school_id from staged)
        order by profile.user_id, staged.row_number
      )
      update student_profiles as stored set class_id = home.class_id from home
      where home.user_id = stored.user_id and stored.class_id is distinct from home.class_id
        and (not $1 or stored.class_id is null)`,
      [isPartial],
    ),
});
