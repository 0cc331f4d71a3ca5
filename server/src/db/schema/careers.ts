import { type InterestRatings, STUDY_LEVELS } from "@waymark/contract/careers";
import type { Locale } from "@waymark/contract/locale";
import type { InterestArea, PersonalityTrait } from "@waymark/contract/results";
import { sql } from "drizzle-orm";
import { integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { defineIdColumn, defineStudentColumns } from "../columns";
import {
  allowDelete,
  allowInsert,
  allowSelect,
  allowUpdate,
  isActingUser,
  isCounsellorOf,
  matchAny,
} from "../policies";
import { referenceStudent } from "./people";

/** An agency publishes in at least one of the app's locales, and rarely in all. */
export type Translations<Value> = Partial<Record<Locale, Value>>;

const isSignedIn = sql`(select acting_user_id()) is not null`;

export const studyLevelEnum = pgEnum("study_level", STUDY_LEVELS);

/** One row per import. The highest `sequenceNumber` is the current release. */
export const catalogueReleases = pgTable(
  "catalogue_releases",
  {
    id: defineIdColumn(),
    sequenceNumber: integer().notNull().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    credit: jsonb().$type<Translations<string>>().notNull(),
  },
  () => [allowSelect(isSignedIn)],
);

/** Rows are never deleted, so a saved occupation outlives the release that listed it. */
export const occupations = pgTable(
  "occupations",
  {
    code: text().primaryKey(),
    /** The latest release that lists the occupation. */
    releaseId: uuid()
      .notNull()
      .references(() => catalogueReleases.id),
    title: jsonb().$type<Translations<string>>().notNull(),
    description: jsonb().$type<Translations<string>>().notNull(),
    tasks: jsonb().$type<Translations<string[]>>().notNull(),
    studyLevel: studyLevelEnum(),
    // Both profiles are on the agency's own scale. Matching standardises them.
    interests: jsonb().$type<Record<InterestArea, number>>(),
    traits: jsonb().$type<Record<PersonalityTrait, number>>(),
    relatedCodes: text().array().notNull(),
  },
  () => [allowSelect(isSignedIn)],
);

export const savedCareers = pgTable(
  "saved_careers",
  {
    ...defineStudentColumns(),
    occupationCode: text()
      .notNull()
      .references(() => occupations.code),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.occupationCode] }),
    referenceStudent(table),
    allowSelect(matchAny(isCounsellorOf(table.schoolId), isActingUser(table.studentId))),
    allowInsert(isActingUser(table.studentId)),
    allowDelete(isActingUser(table.studentId)),
  ],
);

export const careerPreferences = pgTable(
  "career_preferences",
  { ...defineStudentColumns(), ratings: jsonb().$type<InterestRatings>().notNull() },
  (table) => [
    primaryKey({ columns: [table.studentId] }),
    referenceStudent(table),
    allowSelect(matchAny(isCounsellorOf(table.schoolId), isActingUser(table.studentId))),
    allowInsert(isActingUser(table.studentId)),
    allowUpdate(isActingUser(table.studentId)),
    allowDelete(isActingUser(table.studentId)),
  ],
);
