import type { DemoContext } from "./context";

export async function seedCareers(_context: DemoContext): Promise<void> {}
