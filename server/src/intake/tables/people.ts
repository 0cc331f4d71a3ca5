import { randomUUID } from "node:crypto";

import { CHANNELS } from "@waymark/contract/auth";
import { ROLES } from "@waymark/contract/common";
import { LOCALES } from "@waymark/contract/locale";

import { generatePrivacyCode } from "../../privacy-code";
import { mergeRows } from "../apply/merge";
import type { SourceRow } from "../read/table";
import * as cells from "../validate/cells";
import { assertSchoolUnchanged, type Roster, SkippedRow } from "../validate/roster";
import { CellError, readOptional, readRequired } from "../validate/row";
import { defineTable, type ImportContext, type IssuedCode } from "./table-definition";
import { listUnderageStudents } from "./underage";

const parseRole = cells.createChoiceParser(ROLES);
const parseChannel = cells.createChoiceParser(CHANNELS);
const parseLocale = cells.createChoiceParser(LOCALES);
const parseGradeLevel = cells.createIntegerParser(5, 12);
const parseBirthYear = cells.createIntegerParser(1900, 2100);

/** Returns the hash of the row's own code, if it has one. Skips a tombstoned id or code. */
function readCodeHash(row: SourceRow, platformId: string, roster: Roster): string | null {
  if (roster.people.get(platformId)?.isDeleted) throw new SkippedRow();
  const code = readOptional(row, "privacy_code", cells.parsePrivacyCode);
  if (!code) return null;

  const codeHash = roster.hasher.hashPrivacyCode(code);
  const holder = roster.peopleByCodeHash.get(codeHash);
  if (holder?.isDeleted && !roster.people.has(platformId)) {
    roster.addPerson({ ...holder, platformId });
    throw new SkippedRow();
  }
  if (holder && holder.platformId !== platformId) {
    throw new CellError(`"${holder.platformId}" already has this code`, "privacy_code");
  }
  return codeHash;
}

function issueCode(
  person: Omit<IssuedCode, "privacyCode">,
  { roster, issuedCodes }: ImportContext,
): string {
  const privacyCode = generatePrivacyCode();
  issuedCodes.push({ ...person, privacyCode });
  return roster.hasher.hashPrivacyCode(privacyCode);
}

export const peopleTable = defineTable({
  idColumn: "person_id",
  stagedColumns: {
    id: "uuid",
    platform_id: "text",
    school_id: "uuid",
    role: "user_role",
    privacy_code_hash: "text",
    is_code_replaced: "boolean",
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
    const school = roster.readSchool(row);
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
    if (stored && stored.role !== role) {
      throw new CellError(
        `"${platformId}" is a ${stored.role}. A second role needs its own id`,
        "role",
      );
    }

    const id = stored?.id ?? randomUUID();
    const codeHash =
      givenCodeHash ??
      stored?.codeHash ??
      issueCode({ personId: platformId, schoolId: school.platformId, role, displayName }, context);
    roster.addPerson({ id, platformId, schoolId: school.id, role, codeHash, isDeleted: false });
    return {
      ...details,
      id,
      platform_id: platformId,
      school_id: school.id,
      role,
      privacy_code_hash: codeHash,
      is_code_replaced: stored !== undefined && stored.codeHash !== codeHash,
      display_name: displayName,
      active: true,
    };
  },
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
    const { client } = context;
    await mergeRows(client, {
      target: "student_profiles",
      source: "(select *, id as user_id from staged where role = 'student')",
      keyColumns: ["user_id"],
      valueColumns: ["school_id", "grade_level", "birth_year"],
    });
    context.underageStudents = await listUnderageStudents(client, context.now);
    await client.query(`
      delete from sessions where user_id in (
        select id from staged where is_code_replaced
        union all select id from users where not active and school_id in (select school_id from staged))`);
  },
});
