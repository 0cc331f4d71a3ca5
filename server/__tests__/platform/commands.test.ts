import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import Papa from "papaparse";

import { CAST } from "../../../dev/demo/cast";
import { runAdminCommand } from "../../../dev/server-process";
import { collectStatuses, createSignInSteps } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
const { requestCode } = createSignInSteps(server);
let directory, codesPath;

const runAdmin = (...args) => runAdminCommand(server.environment, args);
const readIssuedCode = async () =>
  Papa.parse(await readFile(codesPath, "utf8"), { header: true }).data[0].privacy_code;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "waymark-commands-"));
  codesPath = path.join(directory, "codes.csv");
});

afterEach(() => rm(directory, { recursive: true }));

test("`push` writes a new person's code to the file only", async () => {
  const pushPath = path.join(directory, "push.json");
  const person = { person_id: "T-9", school_id: "riverside", role: "teacher", display_name: "Ada" };
  await writeFile(pushPath, JSON.stringify({ records: { people: [person] } }));

  const { stdout } = await runAdmin("push", pushPath, "--codes-out", codesPath);

  expect(JSON.parse(stdout).issuedCodeCount).toBe(1);
  expect(stdout).not.toContain(await readIssuedCode());
});

test("`codes reissue` writes a working code", async () => {
  await runAdmin("codes", "reissue", "student", "--codes-out", codesPath);

  await requestCode({ privacyCode: await readIssuedCode() }).expect(200);
});

test("`codes reissue` keeps the old code if it cannot write the file", async () => {
  await writeFile(codesPath, "earlier codes");

  const { exitCode } = await runAdmin("codes", "reissue", "student", "--codes-out", codesPath);

  expect(exitCode).toBe(1);
  await requestCode(CAST.student).expect(200);
});

test("`agreement set-end` ends a school's access", async () => {
  await runAdmin("agreement", "set-end", "riverside", "2026-12-31");

  await requestCode().expect(403);
});

test("`parent-links block` hides the child", async () => {
  await runAdmin("parent-links", "block", "parent", "student");

  await server.createClientAs("parent").get(`/students/${server.ids.student}/risk`).expect(403);
});

test("`users unlock` resets the count of sends", async () => {
  await collectStatuses(3, requestCode);

  await runAdmin("users", "unlock", "student");

  await requestCode().expect(200);
});

test("`check` exits with 1 and names what failed", async () => {
  server.inbox.isUnavailable = true;

  expect(await runAdmin("check")).toMatchObject({
    exitCode: 1,
    stderr: "Failed checks: Occupation catalogue, Mail.\n",
  });
});
