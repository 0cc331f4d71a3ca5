import type { BadgeCounts } from "@waymark/contract/me";

import type { Actor } from "../../db/scope";

export function countBadges(_actor: Actor): Promise<BadgeCounts> {
  return Promise.resolve({ openTasks: 0, unreadAlerts: 0, openSurveys: 0 });
}
