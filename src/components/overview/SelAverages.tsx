import { SEL_COMPETENCIES, type SelCompetency } from "@waymark/contract/results";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ScoreBars } from "../charts/ScoreBars";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import type { Group } from "./groups";

/** Pressing a competency compares it across the group's grades or classes. */
export function SelAverages({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [competency, setCompetency] = useState<SelCompetency | null>(null);
  const bars = SEL_COMPETENCIES.flatMap((key) => {
    const score = group.summary.selAverages[key];
    return score === undefined ? [] : { key, score, label: t(`traits.sel.${key}.name`) };
  });
  if (bars.length === 0) return <RowGroup emptyText={t("overview.noSel")} />;

  return (
    <>
      <Card>
        <ScoreBars bars={bars} tone="success" onPressBar={({ key }) => setCompetency(key)} />
      </Card>
      {competency && (
        <Sheet title={t(`traits.sel.${competency}.name`)} onClose={() => setCompetency(null)}>
          <ScrollBody>
            <AppText>{t(`traits.sel.${competency}.meaning`)}</AppText>
            <RowGroup>
              {group.subgroups.map(({ key, name, summary }) => (
                <Row
                  key={key}
                  title={name}
                  leading={
                    <Avatar
                      tone="success"
                      text={summary.selAverages[competency]?.toFixed() ?? "–"}
                    />
                  }
                />
              ))}
            </RowGroup>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}
