import { DEMO_CATALOGUE_PATH } from "../../../dev/demo/careers";
import { CAST } from "../../../dev/demo/cast";
import { createApiClient } from "../../../dev/samples/api-client";
import { isSessionEnding, SESSION_ENDPOINTS } from "../../../dev/samples/endpoints";
import { createRequestSampler } from "../../../dev/samples/sample-requests";
import { enrolments, parentLinks, users } from "../../src/db/schema/people";
import { createSession } from "../../src/features/auth/sessions";
import { importCatalogue } from "../../src/intake/occupations/catalogue-store";
import { insertImportedReport, insertSnapshot, insertTestResult } from "./fixtures";
import { START_TIME } from "./test-server";

async function createSampleContext(server, keysByRole, text) {
  const people = {};
  for (const [role, platformId] of Object.entries(keysByRole)) {
    const id = server.ids[platformId];
    const { token } = await createSession(server.ownerDb, { id, role }, server.clock.getTime());
    people[role] = { id, platformId, client: createApiClient(server.url, token) };
  }
  await insertSnapshot(server, keysByRole.student, { attendance: 70 });
  await insertTestResult(server, keysByRole.student);
  await insertImportedReport(server, keysByRole.student, { title: text });

  const { classes, school, displayName } = CAST[keysByRole.student];
  const context = {
    people,
    text,
    classId: server.ids[classes[0]],
    schoolPlatformId: school,
    today: START_TIME.slice(0, 10),
  };
  return { ...context, studentName: displayName, buildRequest: createRequestSampler(context) };
}

export async function createOwnContext(server, text = "own-text") {
  await importCatalogue(server.ownerDb, DEMO_CATALOGUE_PATH);
  return createSampleContext(
    server,
    { student: "student", parent: "parent", teacher: "teacher", counsellor: "counsellor" },
    text,
  );
}

export function createOtherFamilyContext(server) {
  const keysByRole = {
    student: "otherStudent",
    parent: "otherParent",
    teacher: "otherTeacher",
    counsellor: "secondCounsellor",
  };
  return createSampleContext(server, keysByRole, "other-family-text");
}

export async function createOtherSchoolContext(server) {
  const { ids, insertRow } = server;
  for (const [platformId, role] of [
    ["otherSchoolParent", "parent"],
    ["otherSchoolTeacher", "teacher"],
  ]) {
    ids[platformId] = (
      await insertRow(users, {
        platformId,
        role,
        schoolId: ids.hillcrest,
        displayName: platformId,
        privacyCodeHash: platformId,
      })
    ).id;
  }
  await insertRow(parentLinks, {
    parentId: ids.otherSchoolParent,
    ...server.getStudentColumns("otherSchoolStudent"),
  });
  await insertRow(enrolments, {
    userId: ids.otherSchoolTeacher,
    classId: ids.hillcrestClass,
    schoolId: ids.hillcrest,
  });

  const keysByRole = {
    student: "otherSchoolStudent",
    parent: "otherSchoolParent",
    teacher: "otherSchoolTeacher",
    counsellor: "otherSchoolCounsellor",
  };
  return createSampleContext(server, keysByRole, "other-school-text");
}

/** Makes every write but deletes as every role allowed, so the student has each kind of record. */
export async function createEveryRecord({ people, buildRequest }) {
  const writes = SESSION_ENDPOINTS.filter(
    (endpoint) => !["get", "delete"].includes(endpoint.method) && !isSessionEnding(endpoint),
  );
  for (const endpoint of writes) {
    for (const role of endpoint.access)
      await people[role].client.callEndpoint(endpoint, await buildRequest(endpoint, role));
  }
}
