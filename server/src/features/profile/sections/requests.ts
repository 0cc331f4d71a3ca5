import type { Actor } from "../../../db/scope";

export function getRequestsSection(_actor: Actor, _studentId: string) {
  return Promise.resolve({});
}
