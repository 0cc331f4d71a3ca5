import type { DemoContext } from "./context";

export async function seedFamilyRecords(_context: DemoContext): Promise<void> {}
