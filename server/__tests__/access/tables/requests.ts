import { meetingRequests, requestAnswers } from "../../../src/db/schema/requests";
import { buildRequestRow, insertRequest } from "../../requests/request-fixtures";

const expectOwnRow = (label) => ({ select: [label], insert: [label], update: [label] });
const ALL_REQUESTS = { select: ["fromStudent", "fromParent", "fromTeacher"] };

export const meetingRequestsEntry = {
  table: meetingRequests,
  updateColumn: "reason",
  seedRows: async (server) => ({
    keys: {
      fromStudent: (await insertRequest(server, "student", "student")).id,
      fromParent: (await insertRequest(server, "parent", "student")).id,
      fromTeacher: (await insertRequest(server, "teacher", "student")).id,
    },
    newRows: {
      fromStudent: buildRequestRow(server, "student", "student"),
      fromParent: buildRequestRow(server, "parent", "student"),
      fromTeacher: buildRequestRow(server, "teacher", "student"),
      aboutClassmate: buildRequestRow(server, "student", "classmate"),
      aboutUnlinkedChild: buildRequestRow(server, "parent", "otherStudent"),
      aboutUntaughtStudent: buildRequestRow(server, "teacher", "otherStudent"),
    },
  }),
  // All three rows are about `student`, whose parents and teachers cannot see `fromStudent`.
  expected: {
    student: expectOwnRow("fromStudent"),
    parent: expectOwnRow("fromParent"),
    teacher: expectOwnRow("fromTeacher"),
    counsellor: ALL_REQUESTS,
    secondCounsellor: ALL_REQUESTS,
  },
};

const ANSWER_ACCESS = { select: ["answer"], insert: ["newAnswer"], update: ["answer"] };

export const requestAnswersEntry = {
  table: requestAnswers,
  keyExpression: "request_id",
  updateColumn: "closed",
  seedRows: async (server) => {
    const buildAnswerRow = ({ id, schoolId }) => ({ requestId: id, schoolId, closed: true });
    const answeredRequest = await insertRequest(server, "student", "student");
    const waitingRequest = await insertRequest(server, "teacher", "student");
    await server.insertRow(requestAnswers, buildAnswerRow(answeredRequest));
    return {
      keys: { answer: answeredRequest.id },
      newRows: { newAnswer: buildAnswerRow(waitingRequest) },
    };
  },
  expected: { counsellor: ANSWER_ACCESS, secondCounsellor: ANSWER_ACCESS },
};
