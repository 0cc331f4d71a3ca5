import type { seating as english } from "../en/seating";

export const seating: typeof english = {};
