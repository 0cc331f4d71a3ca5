import { setTimeout } from "node:timers/promises";

import { users } from "../../src/db/schema/people";
import { db } from "../../src/db/scope";
import { setUpTestServer } from "../support/test-server";
import { VISIBLE_STUDENTS } from "./student-visibility";

const server = setUpTestServer({ resetEachTest: false });
const OUTSIDE_SCOPE_ERROR = { cause: { message: "db was queried outside runInScope" } };

const selectUsers = () => db.select({ id: users.id }).from(users).execute();

test("a query outside a scope throws", async () => {
  await expect(selectUsers()).rejects.toMatchObject(OUTSIDE_SCOPE_ERROR);
});

test("a query that outlives its scope throws", async () => {
  const { lateQuery } = await server.runAs("counsellor", () => ({
    lateQuery: setTimeout(1)
      .then(selectUsers)
      .catch((error) => error),
  }));

  expect(await lateQuery).toMatchObject(OUTSIDE_SCOPE_ERROR);
});

test("a failed operation rolls back its writes", async () => {
  const attempt = server.runAs("student", async () => {
    await db.update(users).set({ locale: "tr" });
    throw new Error("operation failed");
  });
  await expect(attempt).rejects.toThrow("operation failed");

  expect((await server.createClientAs("student").get("/me")).body.locale).toBe("en");
});

test("concurrent requests on shared connections each list only their own students", async () => {
  const actors = Array.from({ length: 5 }, () => Object.keys(VISIBLE_STUDENTS)).flat();

  const responses = await Promise.all(
    actors.map((actor) => server.createClientAs(actor).get("/students")),
  );

  expect(responses.map(({ body }) => new Set(body.items.map((student) => student.id)))).toEqual(
    actors.map((actor) => new Set(VISIBLE_STUDENTS[actor].map((key) => server.ids[key]))),
  );
});
