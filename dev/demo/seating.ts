import type { DemoContext } from "./context";

export async function seedSeating(_context: DemoContext): Promise<void> {}
