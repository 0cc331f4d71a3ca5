import { MAX_DOCUMENT_LENGTH } from "@waymark/contract/common";
import { sql } from "drizzle-orm";

import { users } from "../../src/db/schema/people";
import { reports } from "../../src/db/schema/reports";
import { db } from "../../src/db/scope";
import { closeCase, insertCase, insertCaseReport } from "../support/case-fixtures";
import { blockParentLink } from "../support/family-fixtures";
import { insertImportedReport } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
let counsellor, studentCase, report, reportPath;

async function setUpReport(status) {
  counsellor = server.createClientAs("counsellor");
  studentCase = await insertCase(server);
  report = await insertCaseReport(server, studentCase, { status });
  reportPath = `/reports/${report.id}`;
}

const shareWith = (...castKeys) =>
  counsellor
    .put(`${reportPath}/recipients`)
    .send({ recipientIds: castKeys.map((castKey) => server.ids[castKey]) });

async function listReaders(path = reportPath) {
  const readers = [];
  for (const castKey of ["student", "parent", "secondParent", "teacher"]) {
    if ((await server.createClientAs(castKey).get(path)).ok) readers.push(castKey);
  }
  return readers;
}

describe("a draft", () => {
  beforeEach(() => setUpReport("draft"));

  test("is not shared by finalising", async () => {
    await counsellor.post(`${reportPath}/finalise`).expect(200);

    expect(await listReaders()).toEqual([]);
  });

  test("is finalised once by a double tap", async () => {
    const responses = await Promise.all(
      [1, 2].map(() => counsellor.post(`${reportPath}/finalise`).send({ version: 1 })),
    );

    for (const { body } of responses) expect(body).toMatchObject({ status: "final", version: 2 });
  });

  test("is not finalised from a stale version", async () => {
    await counsellor.patch(reportPath).send({ body: "Changed." });

    await counsellor.post(`${reportPath}/finalise`).send({ version: 1 }).expect(409);
  });

  test("cannot be shared", async () => {
    await shareWith("parent").expect(422);
  });

  test("has no PDF", async () => {
    await counsellor.get(`${reportPath}/pdf`).expect(422);
  });
});

describe("a final report", () => {
  beforeEach(() => setUpReport("final"));

  test.each(["patch", "delete"])("refuses %s with the reason", async (method) => {
    const { body } = await counsellor[method](reportPath).send({ body: "Changed." }).expect(422);

    expect(body.reason).toBe("A final report is locked.");
  });

  test.each([
    "update reports set body = 'Changed.'",
    "update reports set status = 'draft'",
    "delete from reports",
  ])("is unchanged by plain SQL as its author: %s", async (statement) => {
    await server.runAs("counsellor", () => db.execute(sql.raw(statement)));

    expect(await server.ownerDb.select().from(reports)).toEqual([report]);
  });

  test("cannot be updated by the database's owner", async () => {
    await expect(server.updateRow(reports, report.id, { body: "Changed." })).rejects.toMatchObject({
      cause: { code: "42501" },
    });
  });

  test("is readable only by the latest chosen recipients", async () => {
    await shareWith("parent", "secondParent").expect(200);
    await shareWith("student", "parent").expect(200);

    expect(await listReaders()).toEqual(["student", "parent"]);
  });

  test("tells a recipient neither its case nor its other recipients", async () => {
    await shareWith("student", "parent");

    const { body } = await server.createClientAs("parent").get(reportPath);

    expect(body).toMatchObject({ body: report.body, caseId: null, family: [] });
  });

  test("can be withdrawn after its case has closed", async () => {
    await shareWith("student", "parent");
    await closeCase(server, studentCase);

    await counsellor.delete(`${reportPath}/recipients`).expect(204);

    expect(await listReaders()).toEqual([]);
  });

  test("is hidden from a recipient whose link is then blocked", async () => {
    await shareWith("parent", "secondParent");

    await blockParentLink(server, "parent");

    expect(await listReaders()).toEqual(["secondParent"]);
  });

  test.each(["otherParent", "teacher", "classmate"])(
    "cannot be shared with %s",
    async (castKey) => {
      await shareWith(castKey).expect(403);
    },
  );

  test("cannot be shared with a parent who has left", async () => {
    await server.updateRow(users, server.ids.parent, { active: false });

    await shareWith("parent").expect(403);
  });

  test("has a PDF only for those who may read it", async () => {
    await shareWith("parent");

    expect(await listReaders(`${reportPath}/pdf`)).toEqual(["parent"]);
  });
});

test.each([
  ["words", "Işıl öğrendi. "],
  ["one unbroken word", "ğ"],
  ["unbreakable punctuation", "! "],
  ["spaces", " "],
  ["line breaks", "a\n"],
])("the longest imported report of %s renders as a PDF", async (_description, text) => {
  const { id } = await insertImportedReport(server, "student", {
    body: "".padEnd(MAX_DOCUMENT_LENGTH, text),
  });

  const { body } = await server.createClientAs("teacher").get(`/reports/${id}/pdf`).expect(200);

  expect(body.fileName).toBe("report-2026-12-18.pdf");
  expect(Buffer.from(body.base64, "base64").toString("latin1")).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
