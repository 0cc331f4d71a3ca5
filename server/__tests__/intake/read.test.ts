import path from "node:path";

import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import Papa from "papaparse";

import { listInputFiles } from "../../src/intake/read/input-files";
import { readRows } from "../../src/intake/read/table";
import { buildWorkbook, setUpInputDirectories } from "./input-directory";

const writeFiles = setUpInputDirectories();
const OPTIONS = { requiredColumns: ["student_id"], optionalColumns: ["score", "title"] };

async function collectRows(file, options = OPTIONS) {
  const rows = [];
  for await (const row of readRows(file, options)) rows.push(row);
  return rows;
}

function createFile(content, name = "scores.csv", chunkSize = 65_536) {
  const bytes = Buffer.from(content);
  async function* readBytes() {
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      yield bytes.subarray(offset, offset + chunkSize);
    }
  }
  return { name, byteCount: bytes.length, readBytes };
}

const readCells = async (...fileArguments) =>
  (await collectRows(createFile(...fileArguments))).map((row) => row.cells);

/** Builds a one-entry zip whose central directory declares `declaredSize` unpacked bytes. */
function buildZipDeclaring(declaredSize, content = "student_id\nS1\n") {
  const zip = Buffer.from(zipSync({ "scores.csv": new Uint8Array(Buffer.from(content)) }));
  const uncompressedSizeOffset = zip.lastIndexOf("PK\x01\x02") + 24;
  zip.writeUInt32LE(declaredSize, uncompressedSizeOffset);
  return zip;
}

const writeZip = async (zip) => path.join(await writeFiles({ "a.zip": zip }), "a.zip");

describe("delimited text", () => {
  test.each([
    ["semicolons", "student_id;score\nS1;7"],
    ["tabs", "student_id\tscore\nS1\t7"],
    ["a byte-order mark", '\uFEFF"student_id",score\nS1,7'],
    ["mixed line ends", "student_id,score\r\rS1,7\r\n\n"],
    ["headers in any case and spacing", " Student ID ,SCORE\nS1,7"],
    ["a Turkish capital İ in a header", "STUDENT_İD,score\nS1,7"],
    ["a Turkish dotless ı in a header", "student_ıd,score\nS1,7"],
    ["a title above the header", "Scores, autumn, 2026\n\nstudent_id;score\nS1;7"],
    ["empty rows", "student_id,score\n\n,\nS1,7\n  \n"],
    ["an extra blank cell", "student_id,score\nS1,7,"],
  ])("reads %s", async (_, text) => {
    expect(await readCells(text)).toEqual([{ student_id: "S1", score: "7" }]);
  });

  test("reads the same cells wherever the stream is split", async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'aş😀,;"\t\n ') }).map((text) => `x${text}x`);
    const records = fc.array(fc.record({ student_id: cell, title: cell }), { minLength: 1 });
    const dialect = fc.record({
      delimiter: fc.constantFrom(",", ";", "\t"),
      newline: fc.constantFrom("\n", "\r\n"),
    });
    await fc.assert(
      fc.asyncProperty(
        records,
        dialect,
        fc.integer({ min: 1, max: 40 }),
        async (expected, config, chunkSize) => {
          expect(await readCells(Papa.unparse(expected, config), "scores.csv", chunkSize)).toEqual(
            expected,
          );
        },
      ),
    );
  });

  test("numbers rows as a spreadsheet does", async () => {
    const rows = await collectRows(createFile('Report\nstudent_id,title\nS1,"a\nb"\n\nS2,c'));
    expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
  });

  test("keeps quotation marks in unquoted tab-separated text", async () => {
    const file = createFile('student_id\ttitle\nS1\t"A" team');
    const [row] = await collectRows(file, { ...OPTIONS, isUnquotedTsv: true });
    expect(row.cells.title).toBe('"A" team');
  });

  test.each([
    ["a cell beyond the header", "student_id,score\nS1,97,5", /row 2: the row has more cells/],
    [
      "a decimal comma that shifts a blank",
      "student_id,score,title\nS1,97,5,",
      /row 2: the row has more cells/,
    ],
    ["an unclosed quote", 'student_id,title\nS1,a\nS2,"b\nS3,c', /row 3: a quotation mark/],
    ["a space before a quote", 'student_id,title,score\nS1, "a, b"', /row 2: a space stands/],
    ["a misplaced quote", 'student_id,title\nS1,"a" b\nS2,"c"\n', /row 2: a quotation mark/],
    [
      "an unclosed quote in a large file",
      `student_id,title\nS1,"${"a\n".repeat(1e6)}`,
      /row 2: the row exceeds/,
    ],
    [
      "Windows-1254 text",
      Buffer.from("student_id,title\nS1,\xDEule", "latin1"),
      /not UTF-8. Save it as "CSV UTF-8"/,
    ],
    ["UTF-16 text", Buffer.from("\uFEFFstudent_id\nS1", "utf16le"), /not UTF-8/],
    [
      "a repeated column",
      "student_id,score,Score\nS1,1,2",
      /column score: the header has it twice/,
    ],
    ["a missing column", "score\n1\n2", /column student_id: the column is missing/],
    ["an empty file", "", /no header row/],
  ])("refuses %s", async (_, content, message) => {
    await expect(readCells(content)).rejects.toThrow(message);
  });
});

describe("xlsx", () => {
  const HEADER = ["Student ID", "Score"];

  test.each([
    ["a number", 97.8, "97.8"],
    ["floating-point error", 0.1 + 0.2, "0.3"],
    ["a built-in percent format", { value: 0.85, format: "0%" }, "85%"],
    ["a custom percent format", { value: 0.978, format: "0.0%" }, "97.8%"],
    ["a date", { value: new Date("2026-02-01"), format: "dd/mm/yyyy" }, "2026-02-01"],
    [
      "a time",
      { value: new Date("2026-02-01T09:10Z"), format: "dd/mm/yyyy hh:mm" },
      "2026-02-01T09:10:00",
    ],
    ["a boolean", false, "false"],
  ])("reads %s", async (_, cell, score) => {
    const workbook = await buildWorkbook([["Scores"], [], HEADER, ["S1", cell]]);
    expect(await readCells(workbook, "scores.xlsx")).toEqual([{ student_id: "S1", score }]);
  });

  test("finds the table away from the corner of a later sheet", async () => {
    const workbook = await buildWorkbook([
      { sheet: "Read me", data: [["Exported in October"]] },
      { sheet: "Data", data: [[], [null, ...HEADER], [null, "S1", { value: 0.85, format: "0%" }]] },
    ]);
    expect(await readCells(workbook, "scores.xlsx")).toEqual([{ student_id: "S1", score: "85%" }]);
  });

  test("refuses a formula error", async () => {
    const parts = unzipSync(await buildWorkbook([HEADER, ["S1", 7]]));
    const sheetPath = "xl/worksheets/sheet1.xml";
    parts[sheetPath] = strToU8(
      strFromU8(parts[sheetPath]).replace(
        /<c r="B2".*?<\/c>/,
        '<c r="B2" t="e"><v>#DIV/0!</v></c>',
      ),
    );
    await expect(readCells(zipSync(parts), "scores.xlsx")).rejects.toThrow(
      "cell B2 holds a formula error",
    );
  });

  test("refuses a workbook with tables on several sheets", async () => {
    const workbook = await buildWorkbook(
      ["9-A", "9-B"].map((sheet) => ({ sheet, data: [HEADER, ["S1", 7]] })),
    );
    await expect(readCells(workbook, "scores.xlsx")).rejects.toThrow(
      'several sheets hold data ("9-A", "9-B")',
    );
  });

  test("refuses text that is named .xlsx", async () => {
    await expect(readCells("student_id\nS1", "scores.xlsx")).rejects.toThrow("in another format");
  });

  test("refuses an oversized workbook", async () => {
    await expect(readCells(buildZipDeclaring(2e8), "scores.xlsx")).rejects.toThrow(
      "the limit is 100 MB",
    );
  });
});

describe("listInputFiles", () => {
  const content = new Uint8Array(Buffer.from("student_id\nS1\n"));
  const files = {
    "export/scores.csv": content,
    ".DS_Store": content,
    "__MACOSX/export/._scores.csv": content,
  };

  test.each([
    ["directory", () => writeFiles(files)],
    ["zip", () => writeZip(zipSync(files))],
  ])("lists the nested files of a %s, without system files", async (_, writeInput) => {
    const listedFiles = await listInputFiles(await writeInput());
    expect(listedFiles.map((file) => file.name)).toEqual(["export/scores.csv"]);
    expect(await collectRows(listedFiles[0])).toHaveLength(1);
  });

  test("refuses an oversized zip from its directory alone, without unpacking it", async () => {
    await expect(listInputFiles(await writeZip(buildZipDeclaring(4e9)))).rejects.toThrow(
      "a.zip: it is too large: the limit is 500 MB",
    );
  });

  test("stops unpacking an entry that exceeds its declared size", async () => {
    const [file] = await listInputFiles(await writeZip(buildZipDeclaring(100, "a".repeat(1e6))));
    await expect(collectRows(file)).rejects.toThrow("a.zip: it is damaged");
  });

  test("names a path that does not exist", async () => {
    await expect(listInputFiles("absent")).rejects.toThrow("absent: no such file or directory");
  });
});
