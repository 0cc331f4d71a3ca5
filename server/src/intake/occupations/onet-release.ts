import path from "node:path";
import { text } from "node:stream/consumers";

import { STUDY_LEVELS } from "@waymark/contract/careers";
import type { LocalisedText } from "@waymark/contract/locale";

import { createFileError } from "../problems";
import type { InputFile } from "../read/input-files";
import { foldName } from "../read/names";
import type { SourceRow } from "../read/table";
import { createIntegerParser, parseShortText } from "../validate/cells";
import { readRequired } from "../validate/row";
import { CODE_COLUMN, INTEREST_LAYOUT, readRatings, WORK_STYLE_LAYOUT } from "./onet-ratings";
import {
  forEachRow,
  type OccupationRecord,
  parseLongText,
  parseOccupationCode,
  readOccupations,
  type Release,
} from "./release";

const MAX_TASK_COUNT = 6;

const parseJobZone = createIntegerParser(1, STUDY_LEVELS.length);

interface DetailFile {
  fileName: string;
  columns: string[];
  addDetail: (occupation: OccupationRecord, row: SourceRow) => void;
}

const DETAIL_FILES: DetailFile[] = [
  {
    fileName: "Job Zones.txt",
    columns: ["Job Zone"],
    addDetail(occupation, row) {
      occupation.studyLevel = STUDY_LEVELS[readRequired(row, "Job Zone", parseJobZone) - 1] ?? null;
    },
  },
  {
    fileName: "Task Statements.txt",
    columns: ["Task", "Task Type"],
    addDetail(occupation, row) {
      const tasks = (occupation.tasks.en ??= []);
      // An occupation that has not been surveyed has tasks of type "n/a" and no "Core" ones.
      if (row.cells["Task Type"] === "Supplemental" || tasks.length === MAX_TASK_COUNT) return;
      tasks.push(readRequired(row, "Task", parseLongText));
    },
  },
  {
    fileName: "Related Occupations.txt",
    columns: ["Related O*NET-SOC Code", "Relatedness Tier"],
    addDetail({ relatedCodes }, row) {
      if (row.cells["Relatedness Tier"] !== "Primary-Short") return;
      relatedCodes.push(readRequired(row, "Related O*NET-SOC Code", parseOccupationCode));
    },
  },
];

function buildTableOptions(columns: string[]) {
  return { requiredColumns: [CODE_COLUMN, ...columns], isUnquotedTsv: true };
}

function requireFile(files: InputFile[], fileName: string): InputFile {
  const [file, duplicate] = files.filter(
    ({ name }) => foldName(path.posix.basename(name)) === foldName(fileName),
  );
  if (!file) throw createFileError(fileName, "the file is missing from the O*NET text release");
  if (duplicate) throw createFileError(fileName, "it appears twice. Import one release at a time");
  return file;
}

async function readReleaseName(readMe: InputFile): Promise<string> {
  const name = /O\*NET \d{1,3}\.\d{1,3}/.exec(await text(readMe.readBytes()))?.[0];
  if (!name) throw createFileError(readMe.name, 'it names no release, such as "O*NET 30.1"');
  return name;
}

/** CC BY 4.0 asks for the creator, the licence and a note of changes. */
function buildCredit(releaseName: string): LocalisedText {
  return {
    en: `The ${releaseName} Database (onetcenter.org) is by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA), and is used under CC BY 4.0 (creativecommons.org/licenses/by/4.0). O*NET® is a trademark of USDOL/ETA. Waymark has shortened and rescored the data, and USDOL/ETA has not approved, endorsed or tested these changes.`,
    tr: `${releaseName} Veritabanı (onetcenter.org), ABD Çalışma Bakanlığı İstihdam ve Eğitim İdaresine (USDOL/ETA) aittir ve CC BY 4.0 lisansıyla (creativecommons.org/licenses/by/4.0) kullanılır. O*NET®, USDOL/ETA’nın ticari markasıdır. Waymark verileri kısaltmış ve yeniden puanlamıştır; USDOL/ETA bu değişiklikleri onaylamamış, desteklememiş ve test etmemiştir.`,
  };
}

function readOccupation(row: SourceRow): OccupationRecord {
  return {
    code: readRequired(row, CODE_COLUMN, parseOccupationCode),
    title: { en: readRequired(row, "Title", parseShortText) },
    description: { en: readRequired(row, "Description", parseLongText) },
    tasks: {},
    studyLevel: null,
    interests: null,
    traits: null,
    relatedCodes: [],
  };
}

export async function readOnetRelease(files: InputFile[]): Promise<Release> {
  const occupationsByCode = await readOccupations(
    requireFile(files, "Occupation Data.txt"),
    buildTableOptions(["Title", "Description"]),
    readOccupation,
  );
  for (const { fileName, columns, addDetail } of DETAIL_FILES) {
    await forEachRow(requireFile(files, fileName), buildTableOptions(columns), (row) => {
      const occupation = occupationsByCode.get(readRequired(row, CODE_COLUMN, parseOccupationCode));
      if (occupation) addDetail(occupation, row);
    });
  }
  const interests = await readRatings(requireFile(files, "Interests.txt"), INTEREST_LAYOUT);
  const traits = await readRatings(requireFile(files, "Work Styles.txt"), WORK_STYLE_LAYOUT);
  const name = await readReleaseName(requireFile(files, "Read Me.txt"));
  return {
    name,
    credit: buildCredit(name),
    occupations: [...occupationsByCode.values()].map((occupation) => ({
      ...occupation,
      interests: interests.get(occupation.code) ?? null,
      traits: traits.get(occupation.code) ?? null,
    })),
  };
}
