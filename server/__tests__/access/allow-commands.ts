/** The part of an actor's `expected` that allows each of `commands` on the row `label`. */
export function allowCommands(commands, label) {
  return Object.fromEntries(commands.map((command) => [command, [label]]));
}
