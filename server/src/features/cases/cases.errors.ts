import { findDatabaseError } from "../../db/errors";
import { defineError, type ErrorDefinition, HttpError } from "../../http/errors";

const CASE_CLOSED = defineError(422, "case_closed", {
  en: "This case is closed. Reopen it to make changes.",
  tr: "Bu vaka kapalı. Değişiklik yapmak için yeniden açın.",
});

const ERRORS_BY_CONSTRAINT: Record<string, ErrorDefinition> = {
  case_not_closed: CASE_CLOSED,
  one_active_case_per_student: defineError(422, "active_case_exists", {
    en: "This student already has a case that is not closed.",
    tr: "Bu öğrencinin kapatılmamış bir vakası zaten var.",
  }),
  assignee_assignable: defineError(422, "invalid_assignee", {
    en: "Assign it to a counsellor or to one of the student's teachers.",
    tr: "Bir rehber öğretmene ya da öğrencinin öğretmenlerinden birine atayın.",
  }),
};

/** A `catch` handler that turns a violation of the database's case rules into its refusal. */
export function rethrowCaseViolation(
  error: unknown,
  overrides: Record<string, ErrorDefinition> = {},
): never {
  const constraint = findDatabaseError(error)?.constraint ?? "";
  const definition = overrides[constraint] ?? ERRORS_BY_CONSTRAINT[constraint];
  throw definition ? new HttpError(definition) : error;
}
