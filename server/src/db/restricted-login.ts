import { hash } from "node:crypto";

import { type ClientBase, escapeIdentifier, escapeLiteral, type Pool } from "pg";

import type { Hasher } from "../hasher";

const MAX_IDENTIFIER_BYTES = 63;

/** Grants that cover only these columns. Code hashes, token hashes and contacts are left out. */
const COLUMN_GRANTS: Record<string, string> = {
  "users SELECT":
    "id, school_id, role, display_name, contact_channel, locale, active, deletion_status, deletion_requested_at, created_at",
  "users UPDATE": "locale, locale_chosen",
  "sessions SELECT": "id, user_id, device_name, biometric_enabled, created_at, expires_at",
  "sessions UPDATE": "biometric_enabled",
};

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Roles are cluster-wide, so each database names its own. */
export function getRestrictedRoleName(databaseName: string): string {
  const roleName = `${databaseName}_app`;
  return Buffer.byteLength(roleName) <= MAX_IDENTIFIER_BYTES
    ? roleName
    : `${hash("sha1", databaseName)}_app`;
}

export function buildRestrictedUrl(databaseUrl: string, hasher: Hasher): string {
  const roleName = getRestrictedRoleName(getDatabaseName(databaseUrl));
  const url = new URL(databaseUrl);
  url.username = "";
  url.password = "";
  // pg gives query parameters precedence, so this replaces the owner's login in either form.
  url.searchParams.set("user", roleName);
  url.searchParams.set("password", hasher.deriveRolePassword(roleName));
  return url.href;
}

/** Rejects unless the restricted login can connect and holds its grants. */
export async function probeRestrictedLogin(restrictedPool: Pool): Promise<void> {
  await restrictedPool.query("select id from schools limit 0");
}

/** Creates the restricted login if needed and grants it the commands that have a policy. */
export async function provisionRestrictedLogin(
  client: ClientBase,
  databaseUrl: string,
  hasher: Hasher,
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const roleName = getRestrictedRoleName(databaseName);
  const role = escapeIdentifier(roleName);
  const database = escapeIdentifier(databaseName);

  const existingRole = await client.query("select from pg_roles where rolname = $1", [roleName]);
  const policies = await client.query<{ tablename: string; cmd: string }>(
    "select distinct tablename, cmd from pg_policies where schemaname = 'public'",
  );
  const tableGrants = policies.rows.map(({ tablename, cmd }) => {
    const columns = COLUMN_GRANTS[`${tablename} ${cmd}`];
    return `grant ${cmd} ${columns ? `(${columns})` : ""} on ${escapeIdentifier(tablename)} to ${role};`;
  });

  // One multi-statement query is one transaction: running servers never see the grants missing.
  await client.query(`
    ${existingRole.rowCount ? "alter" : "create"} role ${role}
      login password ${escapeLiteral(hasher.deriveRolePassword(roleName))};
    -- Requests read few rows of large, cached tables, so indexes beat scans and compilation.
    alter role ${role} set random_page_cost = 1.1;
    alter role ${role} set jit = off;
    revoke all on database ${database} from public;
    grant connect on database ${database} to ${role};
    grant usage on schema public to ${role};
    revoke all on all functions in schema public from public;
    grant execute on all functions in schema public to ${role};
    revoke all on all tables in schema public from ${role};
    ${tableGrants.join("\n")}
  `);
}
