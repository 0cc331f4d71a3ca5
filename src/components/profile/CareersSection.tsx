import type { CareersSectionData } from "@waymark/contract/profile-sections/careers";
import type { Student } from "@waymark/contract/students";

interface Props {
  student: Student;
  section: CareersSectionData;
}

export function CareersSection(_props: Props) {
  return null;
}
