import { type CareerDetail, type MatchReason, NEUTRAL_SCORE } from "@waymark/contract/careers";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import type { Tone } from "../../theme";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { ScoreBadge } from "./ScoreBadge";

const REASON_ICONS: Record<MatchReason["kind"], { icon: IconName; tone: Tone }> = {
  shared_interest: { icon: "heart", tone: "success" },
  inferred_interest: { icon: "bulb", tone: "success" },
  shared_trait: { icon: "person", tone: "primary" },
  avoided_dislike: { icon: "checkmark", tone: "primary" },
  required_dislike: { icon: "help", tone: "warning" },
};

export function MatchExplanation({ career: { basis, score, reasons } }: { career: CareerDetail }) {
  const { t } = useTranslation();
  const isStudent = useMe().role === "student";
  const basisText = t(`careers.${isStudent ? "basis" : "staffBasis"}.${basis ?? "none"}`);
  const isMatch = score !== null && score > NEUTRAL_SCORE;
  const getReasonName = (reason: MatchReason) =>
    reason.kind === "shared_trait"
      ? t(`traits.personality.${reason.trait}.name`)
      : t(`traits.interests.${reason.area}.name`);

  return (
    <>
      <SectionHeader title={t(isMatch ? "careers.detail.reasons" : "careers.detail.comparison")} />
      <RowGroup emptyText={basis ? t("careers.detail.unrated") : basisText}>
        {score !== null && (
          <Row
            title={t(`careers.detail.${basis === "personality" ? "ideaScore" : "matchScore"}`)}
            subtitle={basisText}
            leading={<ScoreBadge score={score} />}
          />
        )}
        {reasons.map((reason) => (
          <Row
            key={getReasonName(reason)}
            title={getReasonName(reason)}
            subtitle={t(`careers.reasons.${reason.kind}`)}
            leading={<IconTile {...REASON_ICONS[reason.kind]} />}
          />
        ))}
        {score !== null && reasons.length === 0 && (
          <Row
            title={t("careers.detail.noReasonsTitle")}
            subtitle={t("careers.detail.noReasonsText")}
            leading={<IconTile icon="compass" tone="neutral" />}
          />
        )}
      </RowGroup>
    </>
  );
}
