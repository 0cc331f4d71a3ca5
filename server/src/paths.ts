import path from "node:path";

export const MIGRATIONS_DIRECTORY = path.join(__dirname, "..", "migrations");
