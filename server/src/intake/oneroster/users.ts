import { createFileError } from "../problems";
import { foldName } from "../read/names";
import type { SourceRow } from "../read/table";
import { createCurrentRowTest } from "./end-dates";
import { isLive, type OneRosterExport, readLiveRows, splitList } from "./export-files";

/** A user of either version, with what `roles` and `demographics` say about them. */
export interface ExportUser {
  sourcedId: string;
  rowNumber: number;
  isEnabled: boolean;
  /** OneRoster's role names, in lower case. */
  roles: { name: string; orgId: string }[];
  agentIds: string[];
  displayName: string;
  email?: string;
  phone?: string;
  grade?: string;
  birthYear?: string;
}

function toExportUser(row: SourceRow): ExportUser {
  const { rowNumber, cells } = row;
  return {
    sourcedId: cells.sourcedId ?? "",
    rowNumber,
    isEnabled: isLive(row) && !/^(false|no|0)$/i.test(cells.enabledUser ?? ""),
    roles: [],
    agentIds: splitList(cells.agentSourcedIds),
    displayName: `${cells.givenName} ${cells.familyName}`.trim(),
    email: cells.email,
    phone: cells.sms || cells.phone,
    grade: splitList(cells.grades)[0],
  };
}

/** A version 1.1 user has one role, at each of their orgs. A guardian may have no org. */
function listInlineRoles({ cells }: SourceRow): ExportUser["roles"] {
  const name = foldName(cells.role ?? "");
  return (cells.orgSourcedIds ?? "").split(",").map((orgId) => ({ name, orgId: orgId.trim() }));
}

/** Returns the users by `sourcedId`. */
export async function readUsers(
  { users, roles, demographics }: OneRosterExport,
  today: string,
): Promise<Map<string, ExportUser>> {
  const usersById = new Map<string, ExportUser>();
  for await (const rows of users.readBatches()) {
    for (const row of rows) {
      const user = toExportUser(row);
      const earlierUser = usersById.get(user.sourcedId);
      if (earlierUser) {
        throw createFileError(
          users.fileName,
          `repeats the sourcedId of row ${earlierUser.rowNumber}`,
          row.rowNumber,
        );
      }
      if (!roles) user.roles = listInlineRoles(row);
      usersById.set(user.sourcedId, user);
    }
  }

  if (roles) {
    const isCurrent = await createCurrentRowTest(roles, today);
    for await (const row of readLiveRows(roles)) {
      const { userSourcedId = "", role = "", orgSourcedId = "" } = row.cells;
      if (!isCurrent(row)) continue;
      usersById.get(userSourcedId)?.roles.push({ name: foldName(role), orgId: orgSourcedId });
    }
  }

  for await (const { cells } of readLiveRows(demographics)) {
    const user = usersById.get(cells.sourcedId ?? "");
    if (user) user.birthYear = cells.birthDate?.match(/\d{4}/)?.[0] ?? cells.birthDate;
  }
  return usersById;
}
