import type { InterestArea, PersonalityTrait } from "@waymark/contract/results";

import { createFileError } from "../problems";
import type { InputFile } from "../read/input-files";
import { createNumberParser, parseShortText } from "../validate/cells";
import { CellError, readRequired } from "../validate/row";
import { forEachRow, parseOccupationCode } from "./release";

export const CODE_COLUMN = "O*NET-SOC Code";

interface RatingLayout<Dimension extends string> {
  scale: { id: string; minimum: number; maximum: number };
  /** Published in the same file, and not used for matching. */
  ignoredScaleId: string;
  /** Each dimension is the mean of these elements. */
  elementNames: Record<Dimension, string[]>;
}

export const INTEREST_LAYOUT: RatingLayout<InterestArea> = {
  scale: { id: "OI", minimum: 1, maximum: 7 },
  ignoredScaleId: "IH",
  elementNames: {
    realistic: ["Realistic"],
    investigative: ["Investigative"],
    artistic: ["Artistic"],
    social: ["Social"],
    enterprising: ["Enterprising"],
    conventional: ["Conventional"],
  },
};

export const WORK_STYLE_LAYOUT: RatingLayout<PersonalityTrait> = {
  scale: { id: "WI", minimum: -3, maximum: 3 },
  ignoredScaleId: "DR",
  elementNames: {
    openness: ["Adaptability", "Innovation", "Intellectual Curiosity", "Tolerance for Ambiguity"],
    conscientiousness: [
      "Achievement Orientation",
      "Attention to Detail",
      "Cautiousness",
      "Dependability",
      "Self-Confidence",
    ],
    extraversion: ["Leadership Orientation", "Social Orientation"],
    agreeableness: ["Cooperation", "Empathy"],
    emotional_stability: ["Self-Control", "Stress Tolerance"],
  },
};

/** Returns each occupation's values by element name. */
async function readElementValues(file: InputFile, { scale, ignoredScaleId }: RatingLayout<string>) {
  const parseValue = createNumberParser(scale.minimum, scale.maximum);
  const requiredColumns = [CODE_COLUMN, "Element Name", "Scale ID", "Data Value"];
  const valuesByCode = new Map<string, Map<string, number>>();
  await forEachRow(file, { requiredColumns, isUnquotedTsv: true }, (row) => {
    const scaleId = readRequired(row, "Scale ID", parseShortText);
    if (scaleId === ignoredScaleId) return;
    if (scaleId !== scale.id) {
      throw new CellError(`"${scaleId}" is an unknown scale. Expected ${scale.id}`, "Scale ID");
    }
    const code = readRequired(row, CODE_COLUMN, parseOccupationCode);
    const values = valuesByCode.get(code) ?? new Map<string, number>();
    values.set(
      readRequired(row, "Element Name", parseShortText),
      readRequired(row, "Data Value", parseValue),
    );
    valuesByCode.set(code, values);
  });
  if (valuesByCode.size === 0) throw createFileError(file.name, `no row has the scale ${scale.id}`);
  return valuesByCode;
}

/** Returns the ratings by occupation code. An occupation is rated in full or not at all. */
export async function readRatings<Dimension extends string>(
  file: InputFile,
  layout: RatingLayout<Dimension>,
): Promise<Map<string, Record<Dimension, number>>> {
  const ratingsByCode = new Map<string, Record<Dimension, number>>();
  for (const [code, values] of await readElementValues(file, layout)) {
    const getValue = (elementName: string): number => {
      const value = values.get(elementName);
      if (value !== undefined) return value;
      throw createFileError(file.name, `occupation ${code} has no value for "${elementName}"`);
    };
    const entries = Object.entries<string[]>(layout.elementNames).map(([dimension, names]) => [
      dimension,
      names.reduce((sum, name) => sum + getValue(name), 0) / names.length,
    ]);
    ratingsByCode.set(code, Object.fromEntries(entries) as Record<Dimension, number>);
  }
  return ratingsByCode;
}
