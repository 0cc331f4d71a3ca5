import type { Student } from "@waymark/contract/students";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useProfile } from "../../hooks/students.hooks";
import { ReadScreen } from "../ui/ReadScreen";
import { StudentPicker } from "./StudentPicker";

interface Props {
  /** The header's title until the student is known. */
  title: string;
  children: (student: Student) => ReactNode;
}

function StudentLoader({ studentId, title, children }: Props & { studentId: string }) {
  const read = useProfile(studentId);
  return read.data ? children(read.data) : <ReadScreen title={title} read={read} />;
}

/**
 * Supplies the student that a form is about, from the route's `studentId`, `name` and `className`.
 * Without `studentId` it shows the picker, and without `name` it loads the student.
 */
export function StudentResolver(props: Props) {
  const { studentId, name, className } = useLocalSearchParams<{
    studentId?: string;
    name?: string;
    className?: string;
  }>();

  if (!studentId) {
    return (
      <StudentPicker
        title={props.title}
        onPick={(student) =>
          router.setParams({
            studentId: student.id,
            name: student.displayName,
            className: student.className ?? "",
          })
        }
      />
    );
  }
  if (!name) return <StudentLoader {...props} studentId={studentId} />;
  return props.children({ id: studentId, displayName: name, className: className || null });
}
