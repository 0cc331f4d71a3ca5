import type { cases as english } from "../en/cases";

export const cases: typeof english = {};
