import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

import {
  getLoadedCatalogue,
  importCatalogue,
  storeRelease,
} from "../../src/intake/occupations/catalogue-store";
import { readRelease } from "../../src/intake/occupations/read-release";
import { setUpTestServer } from "../support/test-server";
import { ONET_FILES } from "./onet-files";
import { buildRelease, buildSingleInterest } from "./releases";

const CSV_ROW = {
  code: "2651.01",
  title_tr: "Ressam",
  description_tr: "Resim yapar.",
  tasks_tr: "Eskiz çizer. | Sergi açar.",
  study_level: "degree",
  ...buildSingleInterest("artistic"),
  source: "Kurum 2027",
  scale: "percent",
  credit_tr: "Kurumun izniyle.",
};

let directory;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "waymark-occupations-"));
});
afterEach(() => rm(directory, { recursive: true }));

async function writeInput(fileName, content) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function writeOnetRelease(files = ONET_FILES) {
  for (const [fileName, content] of Object.entries(files)) await writeInput(fileName, content);
  return directory;
}

const writeCsv = (...rows) => writeInput("agency.csv", Papa.unparse(rows));

describe("an O*NET release", () => {
  test("is read from a directory", async () => {
    const release = await readRelease(await writeOnetRelease());

    expect(release.occupations).toMatchObject([
      {
        code: "01-0001.00",
        title: { en: "Sign Painters" },
        description: { en: '"Lettering" for shops, in sizes from 2".' },
        tasks: { en: ["Paint letters."] },
        studyLevel: "vocational",
        interests: buildSingleInterest("artistic", 6.5, 2),
        traits: { openness: 1, agreeableness: -0.5 },
        relatedCodes: ["01-0099.00"],
      },
      { code: "01-0099.00", interests: null, traits: null, studyLevel: null },
    ]);
  });

  test("is credited with its version and licence", async () => {
    const { credit } = await readRelease(await writeOnetRelease());

    expect(credit.en).toMatch(/O\*NET 99\.1 Database.*Department of Labor.*CC BY 4\.0/);
  });

  test("is the same from a zip", async () => {
    const expectedRelease = await readRelease(await writeOnetRelease());
    const entries = Object.entries(ONET_FILES).map(([name, text]) => [name, strToU8(text)]);
    const zipPath = await writeInput(
      "db.zip",
      zipSync({ db_99_1_text: Object.fromEntries(entries) }),
    );

    expect(await readRelease(zipPath)).toEqual(expectedRelease);
  });

  test.each([
    ["a missing column", "Interests.txt", "Data Value", "Amount", /Data Value: .*missing/],
    ["an unknown scale", "Work Styles.txt", "\tWI\t", "\tIM\t", /"IM" is an unknown scale/],
    ["a value off its scale", "Interests.txt", "6.50", "65.00", /row 4, column Data Value/],
    ["a missing rating", "Interests.txt", "Social", "Sociable", /no value for "Social"/],
    ["a repeated code", "Occupation Data.txt", "01-0099.00", "01-0001.00", /an earlier row/],
  ])("is refused for %s", async (_, fileName, original, replacement, expectedMessage) => {
    const content = ONET_FILES[fileName].replace(original, replacement);

    const attempt = readRelease(await writeOnetRelease({ ...ONET_FILES, [fileName]: content }));

    await expect(attempt).rejects.toThrow(fileName);
    await expect(attempt).rejects.toThrow(expectedMessage);
  });

  test("is refused for a missing file", async () => {
    const { "Job Zones.txt": omitted, ...files } = ONET_FILES;

    await expect(readRelease(await writeOnetRelease(files))).rejects.toThrow(
      "Job Zones.txt: the file is missing",
    );
  });
});

describe("a CSV catalogue", () => {
  test("needs only one language and no traits", async () => {
    expect(await readRelease(await writeCsv(CSV_ROW))).toEqual({
      name: "Kurum 2027",
      credit: { tr: "Kurumun izniyle." },
      occupations: [
        {
          code: "2651.01",
          title: { tr: "Ressam" },
          description: { tr: "Resim yapar." },
          tasks: { tr: ["Eskiz çizer.", "Sergi açar."] },
          studyLevel: "degree",
          interests: buildSingleInterest("artistic"),
          traits: null,
          relatedCodes: [],
        },
      ],
    });
  });

  test("may give its source in any row", async () => {
    const firstRow = { ...CSV_ROW, code: "1", source: "", scale: "", credit_tr: "" };

    expect((await readRelease(await writeCsv(firstRow, CSV_ROW))).name).toBe("Kurum 2027");
  });

  test("is refused when its rows name different scales", async () => {
    const filePath = await writeCsv(CSV_ROW, { ...CSV_ROW, code: "2", scale: "five_point" });

    await expect(readRelease(filePath)).rejects.toThrow(/row 3: .* differs from an earlier row/);
  });

  test.each(["code", "title_tr", "social", "scale", "credit_tr"])(
    "is refused without the column %s",
    async (column) => {
      const { [column]: omitted, ...row } = CSV_ROW;

      await expect(readRelease(await writeCsv(row))).rejects.toThrow(
        `${column}: the column is missing`,
      );
    },
  );

  test.each([
    ["an unknown scale", { scale: "stars" }, /column scale: "stars"/],
    ["a value off its scale", { scale: "seven_point" }, /column realistic: 10 is outside/],
    ["a code that cannot be in a URL", { code: "../me" }, /column code/],
    ["only some traits", { openness: 50 }, /column conscientiousness/],
    ["no interest ratings", buildSingleInterest("artistic", "", ""), /no occupation has interest/],
  ])("is refused for %s", async (_, changes, expectedMessage) => {
    const filePath = await writeCsv({ ...CSV_ROW, ...changes });

    await expect(readRelease(filePath)).rejects.toThrow(expectedMessage);
  });
});

describe("the loaded catalogue", () => {
  const server = setUpTestServer();

  test("is undefined before the first import", async () => {
    expect(await getLoadedCatalogue(server.ownerDb)).toBeUndefined();
  });

  test("is the latest import", async () => {
    await storeRelease(server.ownerDb, buildRelease());

    await importCatalogue(server.ownerDb, await writeOnetRelease());

    expect(await getLoadedCatalogue(server.ownerDb)).toEqual({
      name: "O*NET 99.1",
      occupationCount: 2,
    });
  });

  test("is unchanged by a refused import", async () => {
    await storeRelease(server.ownerDb, buildRelease());
    const filePath = await writeCsv(CSV_ROW, { ...CSV_ROW, code: "2", artistic: 101 });

    await expect(importCatalogue(server.ownerDb, filePath)).rejects.toThrow("Nothing was imported");

    expect(await getLoadedCatalogue(server.ownerDb)).toEqual({
      name: "Agency 1",
      occupationCount: 6,
    });
  });
});
