import type { careers as english } from "../en/careers";

export const careers: typeof english = {};
