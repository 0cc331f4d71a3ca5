import { NEUTRAL_SCORE } from "@waymark/contract/careers";

import { Avatar } from "../ui/Avatar";
import { IconTile } from "../ui/IconTile";

export function ScoreBadge({ score }: { score: number | null }) {
  if (score === null) return <IconTile icon="briefcase-outline" tone="neutral" />;
  return <Avatar text={String(score)} tone={score > NEUTRAL_SCORE ? "success" : "neutral"} />;
}
