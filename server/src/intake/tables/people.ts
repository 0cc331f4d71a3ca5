import { randomUUID } from "node:crypto";

import { CHANNELS } from "@waymark/contract/auth";
import { isStaffRole, type Role, ROLES } from "@waymark/contract/common";
import { LOCALES } from "@waymark/contract/locale";

import { mergeRows } from "../apply/merge";
import * as cells from "../validate/cells";
import { assertSchoolUnchanged, readSchool } from "../validate/references";
import type { RosterPerson } from "../validate/roster";
import { CellError, readOptional, readRequired } from "../validate/row";
import { issueCode, readCodeHash } from "./person-codes";
import { defineTable } from "./table-definition";
import { listUnderageStudents } from "./underage";

const parseRole = cells.createChoiceParser(ROLES, {
  student: ["öğrenci"],
  parent: ["guardian", "veli"],
  teacher: ["öğretmen"],
  counsellor: ["counselor", "rehber öğretmen"],
});
const parseChannel = cells.createChoiceParser(CHANNELS, { email: ["e-posta"] });
const parseLocale = cells.createChoiceParser(LOCALES, {
  en: ["en-GB", "en-US", "English", "İngilizce"],
  tr: ["tr-TR", "Turkish", "Türkçe"],
});
const parseGradeLevel = cells.createIntegerParser(5, 12);
const parseBirthYear = cells.createIntegerParser(1900, 2100);

/** An account's records belong to its kind of role, so only staff can change theirs. */
function assertRoleAllowed(stored: RosterPerson | undefined, role: Role): void {
  if (!stored || stored.role === role || (isStaffRole(stored.role) && isStaffRole(role))) return;
  throw new CellError(
    `"${stored.platformId}" is a ${stored.role}. A second role needs its own id`,
    "role",
  );
}

export const peopleTable = defineTable({
  columns: {
    required: ["person_id", "school_id", "role", "display_name"],
    optional: [
      "privacy_code",
      "email",
      "phone",
      "contact_channel",
      "locale",
      "grade_level",
      "birth_year",
    ],
  },
  idColumn: "person_id",
  stagedColumns: {
    id: "uuid",
    platform_id: "text",
    school_id: "uuid",
    role: "user_role",
    privacy_code_hash: "text",
    display_name: "text",
    email: "text",
    phone: "text",
    contact_channel: "contact_channel",
    locale: "locale",
    active: "boolean",
    grade_level: "smallint",
    birth_year: "smallint",
  },
  validateRow(row, context) {
    const { roster } = context;
    const platformId = readRequired(row, "person_id", cells.parseShortText);
    const givenCodeHash = readCodeHash(row, platformId, roster);
    const school = readSchool(row, roster);
    const role = readRequired(row, "role", parseRole);
    const displayName = readRequired(row, "display_name", cells.parseShortText);
    const details = {
      email: readOptional(row, "email", cells.parseEmail),
      phone: readOptional(row, "phone", (text) => cells.parsePhone(text, school.country)),
      contact_channel: readOptional(row, "contact_channel", parseChannel),
      locale: readOptional(row, "locale", parseLocale),
      grade_level: role === "student" ? readOptional(row, "grade_level", parseGradeLevel) : null,
      birth_year: role === "student" ? readOptional(row, "birth_year", parseBirthYear) : null,
    };

    const stored = roster.people.get(platformId);
    assertSchoolUnchanged(stored, school);
    assertRoleAllowed(stored, role);

    const id = stored?.id ?? randomUUID();
    const codeHash =
      givenCodeHash ??
      stored?.codeHash ??
      issueCode({ personId: platformId, schoolId: school.platformId, role, displayName }, context);
    roster.addPerson({ id, platformId, schoolId: school.id, role, codeHash, isDeleted: false });
    return {
      id,
      platform_id: platformId,
      school_id: school.id,
      role,
      privacy_code_hash: codeHash,
      display_name: displayName,
      active: true,
      ...details,
    };
  },
  // Signs out the leavers, and everyone whose code or role is about to change.
  prepareMerge: ({ client }) =>
    client.query(`
      delete from sessions where user_id in (
        select id from users where not active and school_id in (select school_id from staged)
        union all
        select id from staged join users as stored using (id)
        where (staged.privacy_code_hash, staged.role) <> (stored.privacy_code_hash, stored.role))`),
  merge: {
    target: "users",
    keyColumns: ["id"],
    valueColumns: [
      "platform_id",
      "school_id",
      "role",
      "privacy_code_hash",
      "display_name",
      "email",
      "phone",
      "contact_channel",
      "locale",
      "active",
    ],
    updateExpressions: {
      locale:
        "case when stored.locale_chosen then stored.locale else coalesce(staged.locale, stored.locale) end",
    },
    dependantChangeCondition: `exists (
      select from student_profiles as profile where profile.user_id = stored.id
        and (coalesce(staged.grade_level, profile.grade_level), coalesce(staged.birth_year, profile.birth_year))
          is distinct from (profile.grade_level, profile.birth_year))`,
  },
  leavers: { groupExpression: "stored.role::text", removal: "deactivate" },
  async updateDependants(context) {
    const { client, roster } = context;
    // Later tables must not find a person by a code that this one replaced.
    roster.peopleByCodeHash.clear();
    await mergeRows(client, {
      target: "student_profiles",
      source: "(select *, id as user_id from staged where role = 'student')",
      keyColumns: ["user_id"],
      valueColumns: ["school_id", "grade_level", "birth_year"],
    });
    context.underageStudents = await listUnderageStudents(client, context.now);
  },
});
