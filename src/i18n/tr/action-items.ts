import type { actionItems as english } from "../en/action-items";

export const actionItems: typeof english = {};
