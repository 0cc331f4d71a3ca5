import type { BadgeCounts } from "@waymark/contract/me";

import type { IconName } from "../ui/Icon";

interface Tab {
  icon: IconName;
  activeIcon: IconName;
  badge?: keyof BadgeCounts;
  isCounsellorOnly?: boolean;
}

const tabs = {
  results: { icon: "stats-chart-outline", activeIcon: "stats-chart" },
  risk: { icon: "pulse-outline", activeIcon: "pulse" },
  sel: { icon: "heart-outline", activeIcon: "heart" },
  tasks: { icon: "checkbox-outline", activeIcon: "checkbox", badge: "openTasks" },
  careers: { icon: "compass-outline", activeIcon: "compass" },
  children: { icon: "people-outline", activeIcon: "people" },
  alerts: { icon: "notifications-outline", activeIcon: "notifications", badge: "unreadAlerts" },
  surveys: { icon: "phone-portrait-outline", activeIcon: "phone-portrait", badge: "openSurveys" },
  today: { icon: "sunny-outline", activeIcon: "sunny" },
  classes: { icon: "people-outline", activeIcon: "people" },
  plans: { icon: "clipboard-outline", activeIcon: "clipboard" },
  seating: { icon: "grid-outline", activeIcon: "grid" },
  cases: { icon: "folder-open-outline", activeIcon: "folder-open", isCounsellorOnly: true },
} satisfies Record<string, Tab>;

/** A tab's name is also its route's name and its translation key. */
export type TabName = keyof typeof tabs;
export const TABS: Record<TabName, Tab> = tabs;
