import type { Role } from "@waymark/contract/common";
import { Redirect } from "expo-router";

import { useMe } from "../../hooks/me.hooks";

const HOME_PATHS: Record<Role, string> = {
  student: "/student/results",
  parent: "/parent/children",
  teacher: "/staff/today",
  counsellor: "/staff/today",
};

export function HomeRedirect() {
  return <Redirect href={HOME_PATHS[useMe().role]} />;
}
