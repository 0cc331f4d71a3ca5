import { attentionFilterSchema } from "@waymark/contract/attention";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAttention } from "../../hooks/attention.hooks";
import { useMe } from "../../hooks/me.hooks";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { SegmentTabs } from "../ui/SegmentTabs";
import { AttentionFilterButton, type FilterChoice } from "./AttentionFilterButton";
import { AttentionRow } from "./AttentionRow";

const VIEWS = ["active", "setAside"] as const;

/** The filter that the route opens with: `gradeLevel`, or `classId` labelled by `name`. */
function useRouteFilter(): FilterChoice | null {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ name?: string }>();
  const { gradeLevel, classId } = attentionFilterSchema.safeParse(params).data ?? {};
  if (classId) return { label: params.name ?? t("classes.class"), filter: { classId } };
  if (gradeLevel)
    return { label: t("profile.grade", { level: gradeLevel }), filter: { gradeLevel } };
  return null;
}

export function AttentionScreen() {
  const { t } = useTranslation();
  const isCounsellor = useMe().role === "counsellor";
  const [view, setView] = useState<(typeof VIEWS)[number]>("active");
  const [filterChoice, setFilterChoice] = useState(useRouteFilter());
  const read = useAttention(filterChoice?.filter ?? {});
  const items = view === "active" ? read.data?.items : read.data?.setAsideItems;
  const explanation = t(`attention.views.${view}.explanation`);

  return (
    <ListScreen
      title={t("attention.title")}
      subtitle={items && t("classes.studentCount", { count: items.length })}
      subheader={
        isCounsellor && (
          <SegmentTabs
            options={VIEWS.map((value) => ({ value, label: t(`attention.views.${value}.name`) }))}
            value={view}
            onChange={setView}
          />
        )
      }
      read={read}
      items={items}
      listHeader={
        <AttentionFilterButton
          options={read.data?.filterOptions}
          choice={filterChoice}
          onChange={setFilterChoice}
        />
      }
      getKey={(item) => item.studentId}
      renderRow={(item) => <AttentionRow item={item} />}
      listFooter={<Footnote icon="information-circle-outline" text={explanation} />}
      emptyState={{
        icon: "checkmark-done-outline",
        tone: "success",
        title: t(`attention.views.${view}.emptyTitle`),
        text: explanation,
      }}
    />
  );
}
