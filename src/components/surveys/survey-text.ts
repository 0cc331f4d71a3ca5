import type { ScreenTimeCategory } from "@waymark/contract/screen-time";
import { getSurveyState, type SurveyWindow } from "@waymark/contract/surveys";

import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme";
import { formatDate, formatNumber } from "../../utils/format";
import type { IconName } from "../ui/Icon";

export const CATEGORY_STYLES: Record<ScreenTimeCategory, { icon: IconName; tone: Tone }> = {
  games: { icon: "game-controller", tone: "ai" },
  social: { icon: "chatbubbles", tone: "primary" },
  video: { icon: "play", tone: "warning" },
  study: { icon: "book", tone: "success" },
};

export function formatHours(hours: number): string {
  return `${formatNumber(hours)} ${i18n.t("surveys.hourUnit")}`;
}

export function formatSurveyWindow({ openFrom, openTo }: SurveyWindow) {
  return { openFrom: formatDate(openFrom), openTo: formatDate(openTo) };
}

/** "opens 8 Jan", "open until 15 Jan" or "closed 15 Jan 2027". */
export function describeSurveyState(survey: SurveyWindow, today: string): string {
  const state = getSurveyState(survey, today);
  const date = state === "upcoming" ? survey.openFrom : survey.openTo;
  const day = formatDate(date, state === "closed" ? "medium" : "short");
  return i18n.t(`surveys.states.${state}`, { day });
}
