import { setAsides } from "../../../src/db/schema/attention";

const COUNSELLOR_ACCESS = {
  select: ["student"],
  insert: ["classmate"],
  update: ["student"],
  delete: ["student"],
};

export const setAsidesEntry = {
  table: setAsides,
  keyExpression: "student_id",
  updateColumn: "until",
  seedRows: async (server) => {
    const buildRow = (castKey) => ({ ...server.getStudentColumns(castKey), baseline: {} });
    await server.insertRow(setAsides, buildRow("student"));
    return { keys: { student: server.ids.student }, newRows: { classmate: buildRow("classmate") } };
  },
  expected: { counsellor: COUNSELLOR_ACCESS, secondCounsellor: COUNSELLOR_ACCESS },
};
