import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer({ resetEachTest: false });

test("replies forbid caching and carry security headers", async () => {
  expect(await server.createClient().get("/health")).toMatchObject({
    status: 204,
    headers: { "cache-control": "no-store", "x-content-type-options": "nosniff" },
  });
});

test("the OpenAPI document describes the contract's endpoints", async () => {
  const { body } = await server.createClient().get("/openapi.json");

  expect(body.paths["/students/{id}/risk"].get.parameters).toMatchObject([
    { name: "id", in: "path" },
  ]);
});

test("the request log has the route pattern and neither the id nor the token", async () => {
  await server.createClientAs("parent").get(`/students/${server.ids.student}/risk`);

  const log = server.logLines.join("");
  expect(log).toContain("/students/:id/risk");
  expect(log).not.toContain(server.ids.student);
  expect(log).not.toContain("token-of-parent");
});

test("a logged query error holds no parameter value", async () => {
  const error = await server.ownerDb
    .execute("select 'private-value'::uuid")
    .catch((reason) => reason);

  server.dependencies.logger.error({ err: error }, "request failed");

  expect(server.logLines.at(-1)).toContain("22P02");
  expect(server.logLines.at(-1)).not.toContain("private-value");
});
