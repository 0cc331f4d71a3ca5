import type { Command } from "commander";

import { listAuditEvents } from "../operations/audit-log";
import { cancelDeletion, completeDeletion, listDeletions } from "../operations/deletions";
import { runCommand } from "./context";

function addDeletionCommands(deletions: Command): void {
  deletions
    .command("list")
    .description("list pending requests with the days left")
    .action(() =>
      runCommand(async ({ ownerDb, clock }) => {
        const lines = (await listDeletions(ownerDb, clock.getTime())).map(
          ({ personId, role, schoolId, dueDate, daysLeft }) =>
            `${personId}\t${role} at ${schoolId}\tdue ${dueDate}\tdays left: ${daysLeft}`,
        );
        console.log(lines.join("\n") || "No deletion is pending.");
      }),
    );

  deletions
    .command("complete")
    .description("erase a person who requested deletion; this cannot be undone")
    .argument("<person-id>")
    .action((personId: string) =>
      runCommand(async ({ ownerDb }) => {
        await completeDeletion(ownerDb, personId);
        console.log(`${personId} is deleted.`);
      }),
    );

  deletions
    .command("cancel")
    .description("cancel a request, so that the person can sign in again")
    .argument("<person-id>")
    .action((personId: string) =>
      runCommand(async ({ ownerDb }) => {
        await cancelDeletion(ownerDb, personId);
        console.log(`${personId} can sign in again.`);
      }),
    );
}

export function addPrivacyCommands(program: Command): void {
  addDeletionCommands(program.command("deletions").description("handle account deletion requests"));

  program
    .command("audit")
    .description("list who opened or was refused a student's records, and the student's sign-ins")
    .argument("<student-id>")
    .action((studentId: string) =>
      runCommand(async ({ ownerDb }) => {
        const lines = (await listAuditEvents(ownerDb, studentId)).map(
          ({ at, kind, actorId, actorRole, detail }) =>
            [at.toISOString(), kind, `${actorRole} ${actorId}`, detail].join("\t"),
        );
        console.log(lines.join("\n") || "Nothing is logged for this student.");
      }),
    );
}
