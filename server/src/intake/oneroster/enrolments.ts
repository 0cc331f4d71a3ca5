import { foldName } from "../read/names";
import type { SourceRow, Table } from "../read/table";
import type { SourceTable } from "../source";
import type { Account } from "./accounts";
import { createCurrentRowTest } from "./end-dates";
import { isLive } from "./export-files";
import type { PersonIdResolver } from "./person-ids";

interface EnrolmentLookups {
  /** Every row of `classes`, by `sourcedId`. */
  classesById: Map<string, SourceRow>;
  accountsByUserId: Map<string, Account[]>;
  getPersonId: PersonIdResolver;
}

function mapEnrolment(
  { rowNumber, cells }: SourceRow,
  { classesById, accountsByUserId, getPersonId }: EnrolmentLookups,
): SourceRow[] {
  const { classSourcedId = "", userSourcedId = "" } = cells;
  const enrolledRole = foldName(cells.role ?? "");
  if (enrolledRole !== "student" && enrolledRole !== "teacher") return [];
  const buildRow = (personId: string) => ({
    rowNumber,
    cells: { class_id: classSourcedId, person_id: personId },
  });

  const schoolClass = classesById.get(classSourcedId);
  const accounts = accountsByUserId.get(userSourcedId);
  // Row validation reports an id that neither the export nor the database holds.
  if (!schoolClass || !accounts) return [buildRow(userSourcedId)];

  const account = accounts.find(
    ({ role, schoolId }) => role === enrolledRole && schoolId === schoolClass.cells.schoolSourcedId,
  );
  return account && isLive(schoolClass) ? [buildRow(getPersonId(account))] : [];
}

/** Streams the current enrolments of the students and teachers who get an account. */
export async function mapEnrolments(
  enrollments: Table,
  lookups: EnrolmentLookups,
  today: string,
): Promise<SourceTable> {
  const isCurrent = await createCurrentRowTest(enrollments, today);
  return {
    kind: "enrolments",
    fileName: enrollments.fileName,
    columns: ["class_id", "person_id"],
    columnLabels: { class_id: "classSourcedId", person_id: "userSourcedId" },
    async *readBatches() {
      for await (const rows of enrollments.readBatches()) {
        yield rows
          .filter((row) => isLive(row) && isCurrent(row))
          .flatMap((row) => mapEnrolment(row, lookups));
      }
    },
  };
}
