import { type AreaScore, SUPPORT_AREAS } from "@waymark/contract/support-areas";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMe } from "../../hooks/me.hooks";
import { useSupportAreas } from "../../hooks/plans.hooks";
import { useIsOnline } from "../../hooks/useIsOnline";
import { i18n } from "../../i18n/i18n";
import { spacing } from "../../theme";
import { formatRiskInput } from "../risk/risk-text";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { ScrollBody } from "../ui/ScrollBody";
import { SectionHeader } from "../ui/SectionHeader";
import { Sheet } from "../ui/Sheet";
import { Skeleton } from "../ui/Skeleton";
import { STRATEGIES_BY_AREA } from "./strategies";

const UNRANKED_AREAS: AreaScore[] = SUPPORT_AREAS.map((area) => ({ area, score: null }));

/** Undefined while loading. The library stays usable, unranked, when the scores cannot load. */
function useRankedAreas(studentId: string): AreaScore[] | undefined {
  const { data, error } = useSupportAreas(studentId);
  const isOnline = useIsOnline();
  if (data) return data.items;
  return error || !isOnline ? UNRANKED_AREAS : undefined;
}

function getAreaName({ area }: AreaScore): string {
  if (area === "attendance") return i18n.t("risk.inputs.attendance");
  if (area === "grades") return i18n.t("risk.inputs.gradeAvg");
  return i18n.t(`traits.sel.${area}.name`);
}

function formatAreaScore({ area, score }: AreaScore, gradeScale: number): string | undefined {
  if (score === null) return undefined;
  if (area === "attendance") return formatRiskInput("attendance", score, gradeScale);
  return formatRiskInput(area === "grades" ? "gradeAvg" : "selAvg", score, gradeScale);
}

interface Props {
  studentId: string;
  selectedTexts: string[];
  canAdd: boolean;
  onToggle: (text: string) => void;
  onClose: () => void;
}

export function StrategySheet({ studentId, selectedTexts, canAdd, onToggle, onClose }: Props) {
  const { t } = useTranslation();
  const { gradeScale } = useMe().school;
  const areas = useRankedAreas(studentId);
  const isRanked = areas?.some(({ score }) => score !== null);
  return (
    <Sheet isFullHeight title={t("strategies.title")} onClose={onClose}>
      <ScrollBody>
        <AppText variant="caption">
          {t(isRanked ? "strategies.rankedIntro" : "strategies.intro")}
        </AppText>
        {!areas && <Skeleton />}
        {areas?.map((areaScore) => (
          <Fragment key={areaScore.area}>
            <SectionHeader
              title={getAreaName(areaScore)}
              detail={formatAreaScore(areaScore, gradeScale)}
            />
            <RowGroup>
              {STRATEGIES_BY_AREA[areaScore.area].map((name) => {
                const text = t(`strategies.texts.${name}`);
                const isChecked = selectedTexts.includes(text);
                return (
                  <OptionRow
                    key={name}
                    role="checkbox"
                    title={text}
                    isChecked={isChecked}
                    disabled={!isChecked && !canAdd}
                    onPress={() => onToggle(text)}
                  />
                );
              })}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollBody>
      <Button label={t("plans.intervention.done")} onPress={onClose} style={styles.doneButton} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  doneButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.medium },
});
