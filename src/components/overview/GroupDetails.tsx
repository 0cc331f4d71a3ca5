import { SURVEY_PERIOD_DAYS } from "@waymark/contract/overview";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { BandHistory } from "./BandHistory";
import { GroupFigures } from "./GroupFigures";
import { GroupRow } from "./GroupRow";
import type { Group } from "./groups";
import { SelAverages } from "./SelAverages";

export function GroupDetails({ group, dates }: { group: Group; dates: string[] }) {
  const { t } = useTranslation();
  const { name, summary, subgroups, subgroupsTitle, attentionFilter } = group;
  return (
    <>
      <GroupFigures group={summary} />
      <SectionHeader title={t("overview.bandHistory")} />
      <BandHistory dates={dates} history={summary.bandHistory} />
      <SectionHeader title={t("overview.selAverages")} />
      <SelAverages group={group} />
      {subgroupsTitle && subgroups.length > 0 && <SectionHeader title={subgroupsTitle} />}
      <RowGroup>
        {subgroups.map((subgroup) => (
          <GroupRow key={subgroup.key} group={subgroup} />
        ))}
      </RowGroup>
      {attentionFilter && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t("overview.seeStudents")}
          onPress={() =>
            router.push({ pathname: "/attention", params: { ...attentionFilter, name } })
          }
        />
      )}
      <Footnote text={t("overview.explanation", { days: SURVEY_PERIOD_DAYS })} />
    </>
  );
}
