import { meetingRequests } from "../../src/db/schema/requests";

export function buildRequestRow(server, senderKey, studentKey, values = {}) {
  return {
    ...server.getStudentColumns(studentKey),
    senderId: server.ids[senderKey],
    reason: "I would like to talk.",
    createdAt: server.clock.getTime(),
    ...values,
  };
}

export function insertRequest(server, senderKey, studentKey, values = {}) {
  return server.insertRow(meetingRequests, buildRequestRow(server, senderKey, studentKey, values));
}
