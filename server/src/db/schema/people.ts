import { CHANNELS } from "@waymark/contract/auth";
import { ROLES } from "@waymark/contract/common";
import { DEFAULT_LOCALE, LOCALES } from "@waymark/contract/locale";
import { DELETION_STATUSES } from "@waymark/contract/me";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import {
  defineDecimalColumn,
  defineIdColumn,
  defineStudentColumns,
  defineTimestampColumn,
} from "../columns";
import {
  allowSelect,
  allowUpdate,
  canSeeStudent,
  isActingUser,
  isCounsellorOf,
  isOwnSchool,
  isParentOf,
  isRelatedTo,
  isTeacherOfClass,
  matchAll,
  matchAny,
} from "../policies";

export const roleEnum = pgEnum("user_role", ROLES);
export const channelEnum = pgEnum("contact_channel", CHANNELS);
export const localeEnum = pgEnum("locale", LOCALES);
export const deletionStatusEnum = pgEnum("deletion_status", DELETION_STATUSES);

export const schools = pgTable(
  "schools",
  {
    id: defineIdColumn(),
    platformId: text().notNull().unique("schools_platform_id_unique"),
    name: text().notNull(),
    active: boolean().notNull(),
    agreementEnds: date().notNull(),
    timeZone: text().notNull(),
    country: text().notNull(),
    contactEmail: text().notNull(),
    gradeScale: defineDecimalColumn().notNull().default(100),
    /** On the school's scale. Null means half the scale. */
    passMark: defineDecimalColumn(),
    passMarkPercent: defineDecimalColumn()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(pass_mark * 100 / grade_scale, 50)`),
    urgentHelp: text(),
  },
  (table) => [allowSelect(isOwnSchool(table.id))],
);

/** The only table with names and contacts. A deleted user's row remains as the tombstone. */
export const users = pgTable(
  "users",
  {
    id: defineIdColumn(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    platformId: text().notNull().unique("users_platform_id_unique"),
    role: roleEnum().notNull(),
    privacyCodeHash: text().notNull().unique("users_privacy_code_hash_unique"),
    /** Empty once the account is deleted. */
    displayName: text().notNull(),
    email: text(),
    /** E.164. */
    phone: text(),
    contactChannel: channelEnum().notNull().default("email"),
    locale: localeEnum().notNull().default(DEFAULT_LOCALE),
    /** True once the user picks a language, after which imports leave `locale` alone. */
    localeChosen: boolean().notNull().default(false),
    /** False for a person missing from the roster, who loses access and keeps their records. */
    active: boolean().notNull().default(true),
    deletionStatus: deletionStatusEnum().notNull().default("none"),
    deletionRequestedAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    unique("users_id_school_id_unique").on(table.id, table.schoolId),
    index().on(table.schoolId, table.role),
    index().on(table.deletionStatus),
    allowSelect(
      matchAny(
        isCounsellorOf(table.schoolId),
        isRelatedTo(table.id),
        isActingUser(table.id),
        matchAll(sql`${table.role} in ('teacher', 'counsellor')`, isOwnSchool(table.schoolId)),
      ),
    ),
    allowUpdate(isActingUser(table.id)),
  ],
);

export const classes = pgTable(
  "classes",
  {
    id: defineIdColumn(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    platformId: text().notNull().unique("classes_platform_id_unique"),
    name: text().notNull(),
    /** False for a class missing from the roster. It then gives its teachers no access. */
    active: boolean().notNull().default(true),
  },
  (table) => [
    unique("classes_id_school_id_unique").on(table.id, table.schoolId),
    index().on(table.schoolId),
    allowSelect(
      matchAny(
        isCounsellorOf(table.schoolId),
        isTeacherOfClass(table.id),
        sql`${table.id} in (select related_home_class_ids())`,
      ),
    ),
  ],
);

/** Every record about a student cascades from this row, so deleting it erases them all. */
export const studentProfiles = pgTable(
  "student_profiles",
  {
    userId: uuid().primaryKey(),
    schoolId: uuid().notNull(),
    gradeLevel: smallint(),
    birthYear: smallint(),
    /** The home class. */
    classId: uuid(),
  },
  (table) => [
    unique("student_profiles_user_id_school_id_unique").on(table.userId, table.schoolId),
    index().on(table.schoolId),
    referenceUser("user_fk", table.userId, table.schoolId),
    referenceClass(table),
    check("grade_level_range", sql`${table.gradeLevel} between 5 and 12`),
    allowSelect(canSeeStudent({ schoolId: table.schoolId, studentId: table.userId })),
  ],
);

/** The students and teachers of each class. */
export const enrolments = pgTable(
  "enrolments",
  { classId: uuid().notNull(), userId: uuid().notNull(), schoolId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.classId, table.userId] }),
    index().on(table.userId),
    index().on(table.schoolId),
    referenceClass(table),
    referenceUser("user_fk", table.userId, table.schoolId),
    allowSelect(
      matchAny(
        isCounsellorOf(table.schoolId),
        isTeacherOfClass(table.classId),
        isActingUser(table.userId),
      ),
    ),
  ],
);

export const parentLinks = pgTable(
  "parent_links",
  {
    parentId: uuid().notNull(),
    ...defineStudentColumns(),
    /** False for a link missing from the roster. The row stays so that `blocked` does. */
    active: boolean().notNull().default(true),
    blocked: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.parentId, table.studentId] }),
    index().on(table.studentId),
    referenceStudent(table),
    referenceUser("parent_fk", table.parentId, table.schoolId),
    allowSelect(
      matchAny(
        isCounsellorOf(table.schoolId),
        matchAll(isActingUser(table.parentId), isParentOf(table.studentId)),
      ),
    ),
  ],
);

// Policies trust a row's `school_id`. These composite keys tie it to the referenced row's school.

export function referenceStudent(table: { studentId: AnyPgColumn; schoolId: AnyPgColumn }) {
  return foreignKey({
    name: "student_fk",
    columns: [table.studentId, table.schoolId],
    foreignColumns: [studentProfiles.userId, studentProfiles.schoolId],
  }).onDelete("cascade");
}

export function referenceClass(table: { classId: AnyPgColumn; schoolId: AnyPgColumn }) {
  return foreignKey({
    name: "class_fk",
    columns: [table.classId, table.schoolId],
    foreignColumns: [classes.id, classes.schoolId],
  });
}

export function referenceUser(name: string, userId: AnyPgColumn, schoolId: AnyPgColumn) {
  return foreignKey({
    name,
    columns: [userId, schoolId],
    foreignColumns: [users.id, users.schoolId],
  });
}
