import type { Actor } from "../../../db/scope";

export function getCareersSection(_actor: Actor, _studentId: string) {
  return Promise.resolve({});
}
