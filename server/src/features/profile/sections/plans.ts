import type { Actor } from "../../../db/scope";

export function getPlansSection(_actor: Actor, _studentId: string) {
  return Promise.resolve({});
}
