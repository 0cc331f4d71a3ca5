import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { runAdminCommand } from "../../../dev/server-process";
import { writeCodesFile } from "../../src/admin/codes-file";
import { setUpTestServer } from "../support/test-server";
import { PEOPLE_HEADER, setUpImporter } from "./importer";

const server = setUpTestServer();
const { writeFiles, getUser } = setUpImporter(server);

const CODE = {
  personId: "N1",
  schoolId: "north",
  role: "parent",
  displayName: "Ali",
  privacyCode: "34679ACDEFGH",
};

let directory, codesPath;
beforeEach(async () => {
  directory = await writeFiles({
    "people.csv": [`${PEOPLE_HEADER},birth_year`, "N1,riverside,student,Ada,2100"],
  });
  codesPath = path.join(directory, "codes.csv");
});

const runImportCommand = (...flags) =>
  runAdminCommand(server.environment, ["import", directory, "--partial", ...flags]);

describe("admin import", () => {
  test("prints the same summary for a dry run and a real one", async () => {
    const dryRun = await runImportCommand("--dry-run");
    const realRun = await runImportCommand("--codes-out", codesPath);

    expect(realRun).toMatchObject({ exitCode: 0, stdout: dryRun.stdout });
    expect(realRun.stdout).toContain("people: 1 new, 0 changed, 0 unchanged, 0 leaving");
    expect(realRun.stdout).toMatch(/Underage students.*\n {2}school riverside: N1/);
  });

  test("fails without --codes-out when a new person needs a code", async () => {
    expect(await runImportCommand()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("Add --codes-out FILE"),
    });
    expect(await getUser("N1")).toBeUndefined();
  });
});

describe("the codes file", () => {
  test("is readable only by its owner", async () => {
    await writeCodesFile(codesPath, [CODE]);
    expect((await stat(codesPath)).mode & 0o777).toBe(0o600);
  });

  test("never replaces an earlier one", async () => {
    await writeCodesFile(codesPath, [CODE]);
    await expect(writeCodesFile(codesPath, [])).rejects.toThrow("Name a new file");
    expect(await readFile(codesPath, "utf8")).toContain("N1,north,parent,Ali,34679ACDEFGH");
  });

  test("keeps a name from running as a formula", async () => {
    await writeCodesFile(codesPath, [{ ...CODE, displayName: "=1+1" }]);
    expect(await readFile(codesPath, "utf8")).toContain(`"'=1+1"`);
  });
});
