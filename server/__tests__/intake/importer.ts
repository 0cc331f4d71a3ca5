import { openImportPath } from "../../src/intake/open-path";
import { runImport } from "../../src/intake/run-import";
import { setUpInputDirectories } from "./input-directory";

export const SCHOOLS_HEADER =
  "school_id,name,active,agreement_ends,time_zone,country,contact_email";
export const PEOPLE_HEADER = "person_id,school_id,role,display_name";

export const buildLines = (count, buildLine) =>
  Array.from({ length: count }, (_, index) => buildLine(index + 1));

/** The school `north`, with the counsellor `C1` and the students `S1`, `S2` and so on. */
export function buildNorthFiles(studentCount) {
  return {
    "schools.csv": [
      SCHOOLS_HEADER,
      "north,North High,true,2040-08-31,Europe/Istanbul,TR,north@example.org",
    ],
    "people.csv": [
      `${PEOPLE_HEADER},privacy_code,email,birth_year`,
      "C1,north,counsellor,Ece Kaya,NORTHSTAFF1,c1@example.org,",
      ...buildLines(
        studentCount,
        (n) => `S${n},north,student,Student ${n},NORTHCODE${n},s${n}@example.org,2010`,
      ),
    ],
  };
}

export function setUpImporter(server) {
  const writeFiles = setUpInputDirectories();
  const queryRows = async (text, values = []) =>
    (await server.ownerDb.$client.query(text, values)).rows;

  async function importFiles(contentByName, { school = {}, counsellorIds = [], ...options } = {}) {
    const warnings = [];
    const issuedCodes = [];
    const sources = await openImportPath(await writeFiles(contentByName), {
      reportWarning: (warning) => warnings.push(warning),
      oneRoster: { ownerDb: server.ownerDb, today: "2027-01-07", school, counsellorIds },
    });
    const result = await runImport(server.dependencies, sources, {
      saveIssuedCodes: (codes) => issuedCodes.push(...codes),
      ...options,
    });
    const summaries = Object.fromEntries(result.tables.map((table) => [table.kind, table]));
    return { ...result, ...summaries, issuedCodes, warnings: [...warnings, ...result.warnings] };
  }

  /** Every row of every table, as one comparable string. */
  async function dumpDatabase() {
    const tables = await queryRows("select tablename from pg_tables where schemaname = 'public'");
    const selects = tables.map(
      ({ tablename }) => `select stored::text as line from ${tablename} as stored`,
    );
    const rows = await queryRows(`${selects.join(" union all ")} order by 1`);
    return rows.map(({ line }) => line).join("\n");
  }

  return {
    writeFiles,
    importFiles,
    queryRows,
    dumpDatabase,
    getUser: async (platformId) =>
      (await queryRows("select * from users where platform_id = $1", [platformId]))[0],
  };
}
