import type { RequestsSectionData } from "@waymark/contract/profile-sections/requests";
import type { Student } from "@waymark/contract/students";

interface Props {
  student: Student;
  section: RequestsSectionData;
}

export function RequestsSection(_props: Props) {
  return null;
}
