import type { CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";

export function openCaseMeetingForm({ id, studentId, studentName }: CaseSummary): void {
  router.push({ pathname: "/meetings/new", params: { studentId, name: studentName, caseId: id } });
}

export function openMeetingHistory(studentId: string, name: string): void {
  router.push({ pathname: "/students/[id]/meetings", params: { id: studentId, name } });
}
