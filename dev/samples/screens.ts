import { readdirSync } from "node:fs";
import path from "node:path";

import type { Role } from "@waymark/contract/common";

const ROUTE_DIRECTORY = path.join(__dirname, "../../app/(signed-in)");

export interface SampleScreen {
  /** Such as `/cases/[id]`. */
  pathPattern: string;
  /** A role that may open it. */
  role: Role;
}

function getRole(routeFile: string): Role {
  if (routeFile.startsWith("(student)") || routeFile.startsWith("careers")) return "student";
  if (routeFile.startsWith("(parent)") || routeFile.startsWith("requests/new")) return "parent";
  return "counsellor";
}

const toPathPattern = (routeFile: string) =>
  `/${routeFile}`.replace(/\/\(\w+\)/, "").replace(/(\/index)?\.tsx$/, "");

/** Read from the route files, so a new screen joins the native test and the benchmark by itself. */
export const SCREENS: SampleScreen[] = readdirSync(ROUTE_DIRECTORY, {
  recursive: true,
  encoding: "utf8",
})
  .map((routeFile) => routeFile.replaceAll(path.sep, "/"))
  .filter((routeFile) => routeFile.endsWith(".tsx") && !routeFile.endsWith("_layout.tsx"))
  // The root route only redirects.
  .filter((routeFile) => routeFile !== "index.tsx")
  .map((routeFile) => ({ pathPattern: toPathPattern(routeFile), role: getRole(routeFile) }));
