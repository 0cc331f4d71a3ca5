import { STUDENT_KEYS } from "./student-visibility";

/** Inserts one row per student, keyed by `student_id`, and offers a row about `student` to insert. */
export const createPerStudentSeeder = (insertFixture) => async (server) => {
  const keys = {};
  for (const castKey of STUDENT_KEYS) {
    keys[castKey] = (await insertFixture(server, castKey)).studentId;
  }
  return { keys, newRows: { aboutStudent: server.getStudentColumns("student") } };
};
