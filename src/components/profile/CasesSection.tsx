import type { CasesSectionData } from "@waymark/contract/profile-sections/cases";
import type { Student } from "@waymark/contract/students";

interface Props {
  student: Student;
  section: CasesSectionData;
}

export function CasesSection(_props: Props) {
  return null;
}
