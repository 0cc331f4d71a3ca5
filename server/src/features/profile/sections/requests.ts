import type { Actor } from "../../../db/scope";
import { listRequests } from "../../requests/requests.queries";

const SECTION_REQUEST_COUNT = 3;

export async function getRequestsSection(actor: Actor, studentId: string, now: Date) {
  const { items } = await listRequests(actor, { studentId }, now);
  return {
    items: items.slice(0, SECTION_REQUEST_COUNT),
    hasMore: items.length > SECTION_REQUEST_COUNT,
  };
}
