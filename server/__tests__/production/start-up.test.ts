import {
  buildDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  generateDatabaseName,
} from "../../../dev/databases";
import { startServerProcess } from "../../../dev/server-process";
import { assertDatabaseReady } from "../../src/db/verify";
import { createHasher } from "../../src/hasher";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer({ resetEachTest: false });
const emptyDatabaseName = generateDatabaseName("test");

beforeAll(() => ensureDatabase(emptyDatabaseName));
afterAll(() => dropDatabase(emptyDatabaseName));

test("the server exits with a plain message if the database is not migrated", async () => {
  const environment = { ...server.environment, DATABASE_URL: buildDatabaseUrl(emptyDatabaseName) };

  await expect(startServerProcess(environment)).rejects.toThrow(
    "code 1: The database is not set up. Run `npm run admin -- migrate`.",
  );
});

test("another APP_SECRET is refused", async () => {
  const hasher = createHasher("another-secret-of-at-least-32-characters");

  await expect(assertDatabaseReady({ ...server.dependencies, hasher })).rejects.toThrow(
    "APP_SECRET is not the secret",
  );
});

describe("a database that lacks the latest migration", () => {
  const outdatedServer = setUpTestServer({ resetEachTest: false });

  test("is refused", async () => {
    await outdatedServer.ownerDb.execute(
      "delete from drizzle.__drizzle_migrations where id = (select max(id) from drizzle.__drizzle_migrations)",
    );

    await expect(assertDatabaseReady(outdatedServer.dependencies)).rejects.toThrow(
      "older than this version",
    );
  });
});
