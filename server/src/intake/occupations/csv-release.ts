import { isDeepStrictEqual } from "node:util";

import { STUDY_LEVELS } from "@waymark/contract/careers";
import { LOCALES } from "@waymark/contract/locale";
import { INTEREST_AREAS, PERSONALITY_TRAITS } from "@waymark/contract/results";

import type { Translations } from "../../db/schema/careers";
import { ImportError } from "../problems";
import type { InputFile } from "../read/input-files";
import type { SourceRow, TableOptions } from "../read/table";
import { createChoiceParser, createNumberParser, parseShortText } from "../validate/cells";
import { CellError, type CellParser, readOptional, readRequired } from "../validate/row";
import {
  forEachRow,
  type OccupationRecord,
  parseLongText,
  parseOccupationCode,
  readOccupations,
  type Release,
} from "./release";

const SCALES = ["five_point", "seven_point", "percent"] as const;

const RATING_PARSERS: Record<(typeof SCALES)[number], CellParser<number>> = {
  five_point: createNumberParser(1, 5),
  seven_point: createNumberParser(1, 7),
  percent: createNumberParser(0, 100),
};

const listLocaleColumns = (field: string) => LOCALES.map((locale) => `${field}_${locale}`);

const TABLE_OPTIONS: TableOptions = {
  requiredColumns: ["code", "study_level", ...INTEREST_AREAS, "source", "scale"],
  optionalColumns: [
    ...["title", "description", "tasks", "credit"].flatMap(listLocaleColumns),
    ...PERSONALITY_TRAITS,
    "related_codes",
  ],
};

function parseList(text: string): string[] {
  const items = parseLongText(text).split(/[|\n]/);
  return items.map((item) => item.trim()).filter(Boolean);
}

function parseCodeList(text: string): string[] {
  return parseList(text).map(parseOccupationCode);
}

function readTranslations<Value>(row: SourceRow, field: string, parseCell: CellParser<Value>) {
  const translations: Translations<Value> = {};
  for (const locale of LOCALES) {
    const value = readOptional(row, `${field}_${locale}`, parseCell);
    if (value !== null) translations[locale] = value;
  }
  return translations;
}

function readRequiredTranslations(row: SourceRow, field: string, parseCell: CellParser<string>) {
  const translations = readTranslations(row, field, parseCell);
  if (Object.keys(translations).length > 0) return translations;
  const columns = listLocaleColumns(field);
  const hasColumn = columns.some((column) => column in row.cells);
  throw new CellError(
    hasColumn ? "a value is required" : "the column is missing",
    columns.join(" or "),
  );
}

/** Returns null when every one of `columns` is blank. Otherwise all of them are required. */
function readRatings<Column extends string>(
  row: SourceRow,
  columns: readonly Column[],
  parseRating: CellParser<number>,
): Record<Column, number> | null {
  if (columns.every((column) => !row.cells[column])) return null;
  const entries = columns.map((column) => [column, readRequired(row, column, parseRating)]);
  return Object.fromEntries(entries) as Record<Column, number>;
}

function readOccupation(row: SourceRow, parseRating: CellParser<number>): OccupationRecord {
  return {
    code: readRequired(row, "code", parseOccupationCode),
    title: readRequiredTranslations(row, "title", parseShortText),
    description: readRequiredTranslations(row, "description", parseLongText),
    tasks: readTranslations(row, "tasks", parseList),
    studyLevel: readOptional(row, "study_level", createChoiceParser(STUDY_LEVELS)),
    interests: readRatings(row, INTEREST_AREAS, parseRating),
    traits: readRatings(row, PERSONALITY_TRAITS, parseRating),
    relatedCodes: readOptional(row, "related_codes", parseCodeList) ?? [],
  };
}

function readMetadata(row: SourceRow) {
  return {
    name: readRequired(row, "source", parseShortText),
    credit: readRequiredTranslations(row, "credit", parseLongText),
    scale: readRequired(row, "scale", createChoiceParser(SCALES)),
  };
}

/** Any row may hold the file's source, credit and scale, so sorting the sheet is harmless. */
async function findMetadata(file: InputFile) {
  let metadata: ReturnType<typeof readMetadata> | undefined;
  await forEachRow(file, TABLE_OPTIONS, (row) => {
    if (!row.cells.source && !row.cells.scale) return;
    const rowMetadata = readMetadata(row);
    metadata ??= rowMetadata;
    if (!isDeepStrictEqual(rowMetadata, metadata)) {
      throw new CellError("source, scale or credit differs from an earlier row");
    }
  });
  if (metadata) return metadata;
  throw new ImportError([
    { fileName: file.name, column: "source", cause: "a value is required in one row" },
  ]);
}

export async function readCsvRelease(file: InputFile): Promise<Release> {
  const { name, credit, scale } = await findMetadata(file);
  const occupationsByCode = await readOccupations(file, TABLE_OPTIONS, (row) =>
    readOccupation(row, RATING_PARSERS[scale]),
  );
  return { name, credit, occupations: [...occupationsByCode.values()] };
}
