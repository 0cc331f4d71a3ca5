import type { Role } from "@waymark/contract/common";

import { createFileError } from "../problems";
import type { ExportUser } from "./users";

const GUARDIAN_ROLES = ["parent", "guardian"];
const FAMILY_ROLES = [...GUARDIAN_ROLES, "relative", "student"];
/** OneRoster's codes for the years before grade 5 and after grade 12. */
const UNSERVED_GRADE = /^(IT|PR|PK|TK|KG?|0?[0-4]|13|PS)$/i;

/** A Waymark person has one role at one school, so a OneRoster user may need several accounts. */
export interface Account {
  user: ExportUser;
  schoolId: string;
  role: Role;
}

export interface AccountPlan {
  accountsByUserId: Map<string, Account[]>;
  links: { parent: Account; student: Account }[];
}

const hasRole = (user: ExportUser, names: string[]) =>
  user.roles.some(({ name }) => names.includes(name));

function listSchoolAccounts(
  user: ExportUser,
  schoolIds: Set<string>,
  isListedCounsellor: boolean,
): Account[] {
  const orgIds = [...new Set(user.roles.map(({ orgId }) => orgId))];
  return orgIds
    .filter((orgId) => user.isEnabled && schoolIds.has(orgId))
    .flatMap((schoolId): Account[] => {
      const names = user.roles.filter(({ orgId }) => orgId === schoolId).map(({ name }) => name);
      if (names.includes("student")) {
        return UNSERVED_GRADE.test(user.grade ?? "") ? [] : [{ user, schoolId, role: "student" }];
      }
      const isStaff = names.some((name) => !FAMILY_ROLES.includes(name));
      if (names.includes("counselor") || (isListedCounsellor && isStaff)) {
        return [{ user, schoolId, role: "counsellor" }];
      }
      return names.includes("teacher") ? [{ user, schoolId, role: "teacher" }] : [];
    });
}

/** Gives a guardian an account at each school of the child, whatever the guardian's own orgs. */
function linkGuardian(
  { accountsByUserId, links }: AccountPlan,
  guardian: ExportUser,
  child: ExportUser,
): void {
  if (!guardian.isEnabled || !hasRole(guardian, GUARDIAN_ROLES)) return;
  const accounts = accountsByUserId.get(guardian.sourcedId) ?? [];
  for (const student of accountsByUserId.get(child.sourcedId) ?? []) {
    if (student.role !== "student") continue;
    let parent = accounts.find(
      ({ role, schoolId }) => role === "parent" && schoolId === student.schoolId,
    );
    if (!parent) {
      parent = { user: guardian, schoolId: student.schoolId, role: "parent" };
      accounts.push(parent);
    }
    links.push({ parent, student });
  }
}

export function planAccounts(
  usersById: Map<string, ExportUser>,
  schoolIds: Set<string>,
  counsellorIds: string[],
): AccountPlan {
  const plan: AccountPlan = { accountsByUserId: new Map(), links: [] };
  for (const [userId, user] of usersById) {
    plan.accountsByUserId.set(
      userId,
      listSchoolAccounts(user, schoolIds, counsellorIds.includes(userId)),
    );
  }

  for (const userId of counsellorIds) {
    if (!plan.accountsByUserId.get(userId)?.some(({ role }) => role === "counsellor")) {
      throw createFileError(
        "users.csv",
        `"${userId}" in --counsellors is not an enabled member of a school's staff`,
      );
    }
  }

  for (const user of usersById.values()) {
    for (const agent of user.agentIds.flatMap((agentId) => usersById.get(agentId) ?? [])) {
      linkGuardian(plan, user, agent);
      linkGuardian(plan, agent, user);
    }
  }
  return plan;
}
