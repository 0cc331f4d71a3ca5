import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

import { getRestrictedRoleName } from "../server/src/db/restricted-login";
import { OperatorError } from "../server/src/operator-error";

const DEFAULT_SERVER_URL = "postgres://postgres:postgres@localhost:5432";

/** Takes only the server and login from DATABASE_URL, so test logins never reach its database. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runOnServer(operation: (client: Client) => Promise<void>): Promise<void> {
  const client = new Client(buildDatabaseUrl("postgres"));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Can't use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}).\n` +
        "Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT, a login with CREATEDB and CREATEROLE.",
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export function generateDatabaseName(purpose: string): string {
  return `waymark_${purpose}_${randomBytes(6).toString("hex")}`;
}

export function ensureDatabase(databaseName: string, templateName = "template0"): Promise<void> {
  return runOnServer(async (client) => {
    const existing = await client.query("select from pg_database where datname = $1", [
      databaseName,
    ]);
    if (existing.rowCount) return;
    await client.query(
      `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runOnServer(async (client) => {
    await client.query(`drop database if exists ${escapeIdentifier(databaseName)}`);
    await client.query(
      `drop role if exists ${escapeIdentifier(getRestrictedRoleName(databaseName))}`,
    );
  });
}
