import type { CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";

export function openCaseMeetingForm({ id, studentId, studentName }: CaseSummary): void {
  router.push({ pathname: "/meetings/new", params: { studentId, name: studentName, caseId: id } });
}
