import type { attention as english } from "../en/attention";

export const attention: typeof english = {};
