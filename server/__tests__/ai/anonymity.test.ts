import fc from "fast-check";

import { classes, schools, users } from "../../src/db/schema/people";
import { testResults } from "../../src/db/schema/results";
import { insertTestResult } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const KEY_PATTERN = /(?<="key":")[0-9a-f]{32}(?=")/g;

const textArbitrary = fc.string({ unit: "grapheme", minLength: 1 });

const identityArbitrary = fc.record({
  student: fc.record(
    {
      displayName: textArbitrary,
      email: fc.emailAddress(),
      phone: fc.stringMatching(/^\+[1-9]\d{10}$/),
      platformId: fc.uuid(),
    },
    { noNullPrototype: true },
  ),
  privacyCode: fc.stringMatching(/^[A-Z0-9]{12}$/),
  schoolName: textArbitrary,
  className: textArbitrary,
  importedScores: fc.dictionary(textArbitrary, fc.integer({ min: 0, max: 100 })),
});

async function storeIdentity({ student, privacyCode, schoolName, className, importedScores }) {
  const privacyCodeHash = server.dependencies.hasher.hashPrivacyCode(privacyCode);
  await server.updateRow(users, server.ids.otherStudent, { ...student, privacyCodeHash });
  await server.updateRow(schools, server.ids.riverside, { name: schoolName });
  await server.updateRow(classes, server.ids.class11C, { name: className });
  await server.ownerDb.update(testResults).set({ scores: { ...importedScores, openness: 82 } });
}

/** Makes both AI calls about the only student of 11-C, and returns what the service received. */
async function captureAiRequests() {
  const client = server.createClientAs("otherTeacher");
  await client.post("/plans/suggestions").send({ studentId: server.ids.otherStudent }).expect(200);
  await client
    .post("/seating/suggest")
    .send({ classId: server.ids.class11C, rows: 2, cols: 3 })
    .expect(200);
  return server.aiService.requests.splice(0);
}

test("no name, contact, id, code or imported column name reaches the service", async () => {
  await insertTestResult(server, "otherStudent");
  const expectedStudent = '{"key":"KEY","scores":{"openness":82}}';
  const expectedHeaders = {
    accept: "application/json, text/plain, */*",
    "accept-encoding": expect.stringMatching(/^gzip[a-z, ]*$/),
    "accept-language": "en",
    authorization: `Bearer ${server.environment.AI_SERVICE_KEY}`,
    connection: "keep-alive",
    "content-length": expect.stringMatching(/^\d+$/),
    "content-type": "application/json",
    host: new URL(server.aiService.url).host,
    "user-agent": expect.stringMatching(/^axios\/[\d.]+$/),
  };

  await fc.assert(
    fc.asyncProperty(identityArbitrary, async (identity) => {
      await storeIdentity(identity);

      const requests = await captureAiRequests();

      expect(requests.map(({ headers }) => headers)).toEqual([expectedHeaders, expectedHeaders]);
      expect(requests.map(({ body }) => body.replace(KEY_PATTERN, "KEY"))).toEqual([
        expectedStudent,
        `{"rows":2,"cols":3,"students":[${expectedStudent}]}`,
      ]);
    }),
    { numRuns: 25 },
  );
});

test("a student's key differs in every request", async () => {
  const keys = [];
  for (let round = 0; round < 10; round++) {
    const requests = await captureAiRequests();
    keys.push(...requests.flatMap(({ body }) => body.match(KEY_PATTERN)));
  }

  expect(new Set(keys).size).toBe(20);
});
