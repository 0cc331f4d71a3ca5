import type { FamilySectionData } from "@waymark/contract/profile-sections/family";
import type { Student } from "@waymark/contract/students";

interface Props {
  student: Student;
  section: FamilySectionData;
}

export function FamilySection(_props: Props) {
  return null;
}
