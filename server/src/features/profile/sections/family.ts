import type { Actor } from "../../../db/scope";

export function getFamilySection(_actor: Actor, _studentId: string) {
  return Promise.resolve({});
}
