import {
  careerPreferences,
  catalogueReleases,
  occupations,
  savedCareers,
} from "../../../src/db/schema/careers";
import { storeRelease } from "../../../src/intake/occupations/catalogue-store";
import { buildRelease, buildSingleInterest } from "../../careers/releases";
import { expectSelectOnly } from "../student-visibility";
import { allowCommands } from "../allow-commands";

const ROW_OWNERS = ["student", "classmate", "otherSchoolStudent"];

export const catalogueReleasesEntry = {
  table: catalogueReleases,
  keyExpression: "name",
  updateColumn: "name",
  async seedRows({ ownerDb }) {
    await storeRelease(ownerDb, buildRelease("Agency 1"));
    return { keys: { stored: "Agency 1" }, newRows: { forged: { name: "Forged", credit: {} } } };
  },
  expected: expectSelectOnly(() => ["stored"]),
};

export const occupationsEntry = {
  table: occupations,
  keyExpression: "code",
  updateColumn: "title",
  async seedRows({ ownerDb }) {
    await storeRelease(ownerDb, buildRelease("Agency 1", ["social"]));
    return { keys: { stored: "social" }, newRows: { forged: { code: "forged" } } };
  },
  expected: expectSelectOnly(() => ["stored"]),
};

async function seedOwnedRows(server, table, values) {
  const buildRow = (castKey) => ({ ...server.getStudentColumns(castKey), ...values });
  await server.ownerDb.insert(table).values(ROW_OWNERS.map(buildRow));
  return {
    keys: Object.fromEntries(ROW_OWNERS.map((castKey) => [castKey, server.ids[castKey]])),
    newRows: { sibling: buildRow("sibling") },
  };
}

function buildExpectedAccess(ownerCommands) {
  const ownerEntries = ROW_OWNERS.map((castKey) => [
    castKey,
    allowCommands(ownerCommands, castKey),
  ]);
  return {
    ...Object.fromEntries(ownerEntries),
    sibling: { insert: ["sibling"] },
    counsellor: { select: ["student", "classmate"] },
    secondCounsellor: { select: ["student", "classmate"] },
    otherSchoolCounsellor: { select: ["otherSchoolStudent"] },
  };
}

export const savedCareersEntry = {
  table: savedCareers,
  keyExpression: "student_id",
  updateColumn: "occupation_code",
  async seedRows(server) {
    await storeRelease(server.ownerDb, buildRelease());
    return seedOwnedRows(server, savedCareers, { occupationCode: "social" });
  },
  expected: buildExpectedAccess(["select", "delete"]),
};

export const careerPreferencesEntry = {
  table: careerPreferences,
  keyExpression: "student_id",
  updateColumn: "ratings",
  seedRows: (server) =>
    seedOwnedRows(server, careerPreferences, { ratings: buildSingleInterest("social", 5, 1) }),
  expected: buildExpectedAccess(["select", "update", "delete"]),
};
