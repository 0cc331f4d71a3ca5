import type { TableKind } from "../source";
import { academicsTable } from "./academics";
import { classesTable } from "./classes";
import { enrolmentsTable } from "./enrolments";
import { parentLinksTable } from "./parent-links";
import { peopleTable } from "./people";
import { reportsTable } from "./reports";
import { schoolsTable } from "./schools";
import type { TableDefinition } from "./table-definition";
import { interestsTable, personalityTable, selTable } from "./test-results";

export const TABLE_DEFINITIONS: Record<TableKind, TableDefinition> = {
  schools: schoolsTable,
  classes: classesTable,
  people: peopleTable,
  enrolments: enrolmentsTable,
  parent_links: parentLinksTable,
  personality: personalityTable,
  sel: selTable,
  interests: interestsTable,
  academics: academicsTable,
  reports: reportsTable,
};
