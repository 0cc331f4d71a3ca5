import type { PlansSectionData } from "@waymark/contract/profile-sections/plans";
import type { Student } from "@waymark/contract/students";

interface Props {
  student: Student;
  section: PlansSectionData;
}

export function PlansSection(_props: Props) {
  return null;
}
