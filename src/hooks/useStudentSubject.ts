import { useLocalSearchParams } from "expo-router";

import { joinDetails } from "../utils/format";
import { useMe } from "./me.hooks";

/** The header of a student's own tabs. */
export function useStudentHomeHeader() {
  const { displayName, school, className } = useMe();
  return { title: displayName, subtitle: joinDetails(school.name, className), isHome: true };
}

/** Whom a results screen is about: the route's student, or the signed-in one on their own tabs. */
export function useStudentSubject(title: string) {
  const { id, name } = useLocalSearchParams<{ id?: string; name?: string }>();
  const me = useMe();
  const homeHeader = useStudentHomeHeader();
  return {
    studentId: id ?? me.id,
    studentName: name,
    header: id ? { title, subtitle: name } : homeHeader,
  };
}
