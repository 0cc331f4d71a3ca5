import type { AlertKind } from "@waymark/contract/alerts";

import type { Tone } from "../../theme";
import type { IconName } from "../ui/Icon";

export const ALERT_KIND_STYLES: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  recommendation: { icon: "bulb", tone: "success" },
  warning: { icon: "warning", tone: "danger" },
};
