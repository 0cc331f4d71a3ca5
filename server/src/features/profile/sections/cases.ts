import type { Actor } from "../../../db/scope";

export function getCasesSection(_actor: Actor, _studentId: string) {
  return Promise.resolve({});
}
