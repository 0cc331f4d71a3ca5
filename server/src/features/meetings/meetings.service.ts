import type { MeetingEdit, NewMeeting } from "@waymark/contract/meetings";
import { eq } from "drizzle-orm";

import { meetings } from "../../db/schema/cases";
import type { Actor } from "../../db/scope";
import { deleteRecord, insertVersioned, updateVersioned } from "../../http/records";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { answerRequest } from "../requests/requests.queries";

/** Returns the meeting's id. */
export async function createMeeting(
  actor: Actor,
  { id, studentId, caseId, requestId, ...input }: NewMeeting,
): Promise<string> {
  const fields = { ...input, at: new Date(input.at) };
  const meetingId = await insertVersioned(
    meetings,
    { ...fields, id, studentId, caseId, schoolId: actor.schoolId, authorId: actor.id },
    { set: fields, setWhere: eq(meetings.studentId, studentId) },
  ).catch(rethrowCaseViolation);
  if (requestId) await answerRequest(actor, requestId, { studentId, meetingId });
  return meetingId;
}

export function updateMeeting(meetingId: string, edit: MeetingEdit): Promise<void> {
  const at = edit.at === undefined ? undefined : new Date(edit.at);
  return updateVersioned(meetings, meetingId, { ...edit, at }).catch(rethrowCaseViolation);
}

export function deleteMeeting(meetingId: string): Promise<void> {
  return deleteRecord(meetings, meetingId).catch(rethrowCaseViolation);
}
