import { ROLES } from "@waymark/contract/common";

import { createApiClient, describeEndpoint } from "../../../dev/samples/api-client";
import {
  ENDPOINTS,
  isSessionEnding,
  PLATFORM_ENDPOINTS,
  SESSION_ENDPOINTS,
} from "../../../dev/samples/endpoints";
import { createRoutes } from "../../src/features/routes";
import {
  createEveryRecord,
  createOtherFamilyContext,
  createOtherSchoolContext,
  createOwnContext,
} from "../support/sample-contexts";
import { setUpTestServer } from "../support/test-server";

const SWEPT_ENDPOINTS = SESSION_ENDPOINTS.filter((endpoint) => !isSessionEnding(endpoint));
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const DENIED = { status: 403, text: '{"code":"access_denied","reason":"access denied"}' };

const server = setUpTestServer();
let own;

beforeEach(async () => {
  own = await createOwnContext(server);
});

const hasIds = (request) => JSON.stringify(request).search(UUID_PATTERN) >= 0;

/** Sends each endpoint's sample request as each role, and yields the labelled replies. */
async function* sweepEndpoints(endpoints, getRoles, buildRequest) {
  for (const endpoint of endpoints) {
    for (const role of getRoles(endpoint)) {
      const request = await buildRequest(endpoint, role);
      const reply = await own.people[role].client.sendRequest(endpoint, request);
      yield { call: `${describeEndpoint(endpoint)} as ${role}`, endpoint, request, reply };
    }
  }
}

test("the server serves exactly the contract's endpoints", () => {
  const served = createRoutes(server.dependencies).map((route) => describeEndpoint(route.endpoint));

  expect(served.sort()).toEqual(ENDPOINTS.map(describeEndpoint).sort());
});

test("with their own ids, allowed roles get the declared response and no other field", async () => {
  await createEveryRecord(own);

  for await (const { call, endpoint, reply } of sweepEndpoints(
    SWEPT_ENDPOINTS,
    ({ access }) => access,
    own.buildRequest,
  )) {
    expect(`${call}: ${reply.status} ${reply.text}`).toMatch(/: 20[014] /);
    const body = reply.text ? JSON.parse(reply.text) : undefined;
    const parsed = endpoint.response?.safeParse(body);
    expect({ call, body }).toEqual({ call, body: parsed?.data ?? parsed?.error.issues });
  }
});

test("roles that an endpoint does not list are denied", async () => {
  const getOtherRoles = ({ access }) => ROLES.filter((role) => !access.includes(role));

  for await (const { call, reply } of sweepEndpoints(
    SWEPT_ENDPOINTS,
    getOtherRoles,
    own.buildRequest,
  )) {
    expect({ call, ...reply }).toEqual({ call, ...DENIED });
  }
});

test.each([
  ["another family's", createOtherFamilyContext, ["student", "parent", "teacher"]],
  ["another school's", createOtherSchoolContext, ROLES],
])("%s ids are denied, and their data is in no reply", async (_, createContext, roles) => {
  const other = await createContext(server);
  await createEveryRecord(other);
  const otherData = new RegExp([other.text, other.studentName, other.people.student.id].join("|"));
  const endpoints = SESSION_ENDPOINTS.filter(
    (endpoint) => endpoint.params || !isSessionEnding(endpoint),
  );

  for await (const { call, request, reply } of sweepEndpoints(
    endpoints,
    () => roles,
    other.buildRequest,
  )) {
    expect(`${call}: ${reply.text}`).not.toMatch(otherData);
    if (hasIds(request)) expect({ call, ...reply }).toEqual({ call, ...DENIED });
  }
});

test("ids that do not exist get the same refusal", async () => {
  const buildUnknownRequest = async (endpoint, role) =>
    JSON.parse(
      JSON.stringify(await own.buildRequest(endpoint, role)).replace(
        UUID_PATTERN,
        "00000000-0000-4000-8000-000000000000",
      ),
    );

  for await (const { call, request, reply } of sweepEndpoints(
    SWEPT_ENDPOINTS,
    ({ access }) => access,
    buildUnknownRequest,
  )) {
    if (hasIds(request)) expect({ call, ...reply }).toEqual({ call, ...DENIED });
  }
});

test("a user's session does not open the platform's calls", async () => {
  for await (const { call, reply } of sweepEndpoints(
    PLATFORM_ENDPOINTS,
    () => ROLES,
    own.buildRequest,
  )) {
    expect({ call, status: reply.status }).toEqual({ call, status: 401 });
  }
});

test("the platform's key does not open a user's calls", async () => {
  const platformClient = createApiClient(server.url, server.environment.PLATFORM_API_KEY);

  for (const endpoint of SESSION_ENDPOINTS) {
    const { status } = await platformClient.sendRequest(endpoint, {
      params: { id: own.people.student.id, occupationCode: "animator" },
    });
    expect({ call: describeEndpoint(endpoint), status }).toMatchObject({ status: 401 });
  }
});
