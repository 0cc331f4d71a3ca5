import fc from "fast-check";

import { createApiClient, describeEndpoint } from "../../../dev/samples/api-client";
import { ENDPOINTS } from "../../../dev/samples/endpoints";
import { rateLimits } from "../../src/db/schema/system";
import { createOwnContext } from "../support/sample-contexts";
import { setUpTestServer } from "../support/test-server";

/** Values that pass a careless check and then fail in PostgreSQL or in a date library. */
const EDGE_VALUES = [
  null,
  "",
  "a\0b",
  "\ud800",
  -1,
  0.5,
  2 ** 31,
  1e308,
  "0000-01-01",
  "9999-12-31",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-14:00",
  "00000000-0000-4000-8000-000000000000",
  "constructor",
  [],
  [null],
  {},
];
const RANDOM_VALUES = fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }), 3);

const server = setUpTestServer({ resetEachTest: false });
let own;

beforeAll(async () => {
  own = await createOwnContext(server);
});

/** The path of every value inside `node`, at any depth. */
function listValuePaths(node) {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((path) => [key, ...path]),
  ]);
}

/** Every declared field, and every value nested in the sample's body. */
function listFieldPaths(endpoint, request) {
  const declaredPaths = ["params", "query", "body"].flatMap((part) =>
    Object.keys(endpoint[part]?.shape ?? {}).map((name) => [part, name]),
  );
  const nestedPaths = listValuePaths({ body: request.body }).filter((path) => path.length > 2);
  return [...declaredPaths, ...nestedPaths, ...(endpoint.body ? [["body"]] : [])];
}

function replaceValue(request, path, value) {
  const copy = JSON.parse(JSON.stringify(request));
  const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
  // A URL carries only well-formed text.
  parent[path.at(-1)] =
    path[0] === "body"
      ? value
      : (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed();
  return copy;
}

function getCaller({ access }) {
  if (typeof access !== "string")
    return { role: access.at(-1), client: own.people[access.at(-1)].client };
  return {
    role: "counsellor",
    client: createApiClient(server.url, server.environment.PLATFORM_API_KEY),
  };
}

const endpointsWithInput = ENDPOINTS.filter(({ params, query, body }) => params || query || body)
  // The platform's calls can end the sample users' sessions, so they run last.
  .sort(
    (first, second) => Number(first.access === "platform") - Number(second.access === "platform"),
  );

test.each(endpointsWithInput.map((endpoint) => [describeEndpoint(endpoint), endpoint]))(
  "%s answers no malformed field with a server error",
  async (_, endpoint) => {
    const { role, client } = getCaller(endpoint);
    const failures = [];

    for (const path of listFieldPaths(endpoint, await own.buildRequest(endpoint, role))) {
      await server.ownerDb.delete(rateLimits);
      const request = await own.buildRequest(endpoint, role);
      for (const value of [...EDGE_VALUES, ...RANDOM_VALUES]) {
        const { status } = await client.sendRequest(endpoint, replaceValue(request, path, value));
        if (status >= 500)
          failures.push(`${path.join(".")} = ${JSON.stringify(value)} answered ${status}`);
      }
    }

    expect(failures).toEqual([]);
  },
);
