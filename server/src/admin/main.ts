import { Command } from "commander";

import { exitWithError } from "../operator-error";
import { addCheckCommands } from "./check.commands";
import { addImportCommands } from "./import.commands";
import { addMigrateCommands } from "./migrate.commands";
import { addOccupationCommands } from "./occupation.commands";
import { addPlatformCommands } from "./platform.commands";
import { addPrivacyCommands } from "./privacy.commands";
import { addPushCommands } from "./push.commands";

const program = new Command("admin").description("Waymark's operator commands");
addMigrateCommands(program);
addCheckCommands(program);
addImportCommands(program);
addPushCommands(program);
addOccupationCommands(program);
addPlatformCommands(program);
addPrivacyCommands(program);

program.parseAsync().catch(exitWithError);
