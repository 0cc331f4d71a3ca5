import path from "node:path";

/** `server/` in a checkout. The built server is a package of the same name, so it finds itself. */
const PACKAGE_DIRECTORY = path.dirname(require.resolve("@waymark/server/package.json"));

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, "migrations");
