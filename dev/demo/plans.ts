import type { DemoContext } from "./context";

export async function seedPlans(_context: DemoContext): Promise<void> {}
