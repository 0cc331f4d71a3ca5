import type { strategies as english } from "../en/strategies";

export const strategies: typeof english = {};
