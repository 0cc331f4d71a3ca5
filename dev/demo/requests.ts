import type { DemoContext } from "./context";

export async function seedRequests(_context: DemoContext): Promise<void> {}
