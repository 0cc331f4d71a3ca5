import { dateSchema } from "@waymark/contract/common";
import type { Agreement } from "@waymark/contract/platform";
import { type Command, InvalidArgumentError } from "commander";

import { signOutUser, unlockUser } from "../operations/accounts";
import { changeAgreement } from "../operations/agreements";
import { issueCodes } from "../operations/codes";
import { setParentLinkBlocked } from "../operations/parent-links";
import { writeCodesFile } from "./codes-file";
import { runCommand } from "./context";

function parseDateArgument(text: string): string {
  if (!dateSchema.safeParse(text).success) throw new InvalidArgumentError("Use YYYY-MM-DD.");
  return text;
}

function addCodeCommands(codes: Command): void {
  codes
    .command("issue <person-ids...>")
    .alias("reissue")
    .description("issue new privacy codes, which replace the old ones and end every session")
    .requiredOption("--codes-out <file>", "a new file for the codes")
    .action((personIds: string[], { codesOut }: { codesOut: string }) =>
      runCommand(async (dependencies) => {
        await issueCodes(dependencies, personIds, (issued) => writeCodesFile(codesOut, issued));
        console.log(`The new codes are in ${codesOut}.`);
      }),
    );
}

function addAgreementCommands(agreement: Command): void {
  const applyChanges = (schoolId: string, changes: Partial<Agreement>) =>
    runCommand(async ({ ownerDb }) => {
      const { active, agreementEnds } = await changeAgreement(ownerDb, schoolId, changes);
      const suspension = active ? "" : ", and is suspended";
      console.log(`The agreement of "${schoolId}" ends on ${agreementEnds}${suspension}.`);
    });

  agreement
    .command("set-end <school-id>")
    .argument("<date>", "the last day, as YYYY-MM-DD", parseDateArgument)
    .description("set the last day of a school's agreement")
    .action((schoolId: string, agreementEnds: string) => applyChanges(schoolId, { agreementEnds }));
  agreement
    .command("suspend <school-id>")
    .description("stop a school's access at once, and keep its records")
    .action((schoolId: string) => applyChanges(schoolId, { active: false }));
  agreement
    .command("resume <school-id>")
    .description("end a school's suspension")
    .action((schoolId: string) => applyChanges(schoolId, { active: true }));
}

function addParentLinkCommands(parentLinks: Command): void {
  const createAction = (blocked: boolean) => (parentId: string, studentId: string) =>
    runCommand(async ({ ownerDb }) => {
      await setParentLinkBlocked(ownerDb, { parentId, studentId, blocked });
      console.log(blocked ? "The link is blocked." : "The link is not blocked.");
    });

  parentLinks
    .command("block <parent-id> <student-id>")
    .description("block a parent's access to one child")
    .action(createAction(true));
  parentLinks
    .command("unblock <parent-id> <student-id>")
    .description("remove the block")
    .action(createAction(false));
}

function addUserCommands(users: Command): void {
  users
    .command("unlock <person-id>")
    .description("end a sign-in lock and reset the counts of sends and wrong tries")
    .action((personId: string) =>
      runCommand(async ({ ownerDb }) => {
        await unlockUser(ownerDb, personId);
        console.log(`"${personId}" can ask for a new one-time code.`);
      }),
    );
  users
    .command("sign-out <person-id>")
    .description("end every session of a user")
    .action((personId: string) =>
      runCommand(async ({ ownerDb }) => {
        const { endedSessionCount } = await signOutUser(ownerDb, personId);
        console.log(`Sessions ended: ${endedSessionCount}.`);
      }),
    );
}

export function addPlatformCommands(program: Command): void {
  addCodeCommands(program.command("codes").description("issue privacy codes"));
  addAgreementCommands(program.command("agreement").description("change a school's agreement"));
  addParentLinkCommands(
    program.command("parent-links").description("block or unblock a parent link"),
  );
  addUserCommands(program.command("users").description("unlock or sign out a user"));
}
