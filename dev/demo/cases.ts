import type { DemoContext } from "./context";

export async function seedCases(_context: DemoContext): Promise<void> {}
