import type { Command } from "commander";

export function addOccupationCommands(_program: Command): void {}
