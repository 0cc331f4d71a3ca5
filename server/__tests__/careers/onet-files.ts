import { INTEREST_LAYOUT, WORK_STYLE_LAYOUT } from "../../src/intake/occupations/onet-ratings";

const RATING_COLUMNS = ["Element Name", "Scale ID", "Data Value"];

const formatTable = (columns, rows) =>
  [["O*NET-SOC Code", ...columns], ...rows].map((row) => `${row.join("\t")}\r\n`).join("");

const listElementNames = (layout) => Object.values(layout.elementNames).flat();

/** Invented occupations in the layout of an O*NET text release, by file name. */
export const ONET_FILES = {
  "Read Me.txt": "O*NET 99.1 Database\r\n",
  "Occupation Data.txt": formatTable(
    ["Title", "Description"],
    [
      ["01-0001.00", "Sign Painters", '"Lettering" for shops, in sizes from 2".'],
      ["01-0099.00", "Painters, All Other", "Painters not listed separately."],
    ],
  ),
  "Interests.txt": formatTable(RATING_COLUMNS, [
    ...listElementNames(INTEREST_LAYOUT).map((name) => [
      "01-0001.00",
      name,
      "OI",
      name === "Artistic" ? "6.50" : "2.00",
    ]),
    ["01-0001.00", "First Interest High-Point", "IH", "3.00"],
  ]),
  "Work Styles.txt": formatTable(RATING_COLUMNS, [
    ...listElementNames(WORK_STYLE_LAYOUT).map((name) => [
      "01-0001.00",
      name,
      "WI",
      name === "Empathy" ? "-2.00" : "1.00",
    ]),
    ["01-0001.00", "Empathy", "DR", "9.00"],
  ]),
  "Job Zones.txt": formatTable(["Job Zone"], [["01-0001.00", "3"]]),
  "Task Statements.txt": formatTable(
    ["Task", "Task Type"],
    [
      ["01-0001.00", "Paint letters.", "Core"],
      ["01-0001.00", "Order brushes.", "Supplemental"],
    ],
  ),
  "Related Occupations.txt": formatTable(
    ["Related O*NET-SOC Code", "Relatedness Tier"],
    [
      ["01-0001.00", "01-0099.00", "Primary-Short"],
      ["01-0001.00", "01-0050.00", "Supplemental"],
    ],
  ),
};
