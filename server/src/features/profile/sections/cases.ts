import type { Actor } from "../../../db/scope";
import { listStudentCases } from "../../cases/cases.queries";
import { listLatestMeetings } from "../../meetings/meetings.queries";

export async function getCasesSection(actor: Actor, studentId: string) {
  const [cases, latestMeetings] = await Promise.all([
    listStudentCases(actor, studentId),
    listLatestMeetings(studentId),
  ]);
  return { cases, latestMeetings };
}
