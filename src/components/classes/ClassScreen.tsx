import type { ClassStudent } from "@waymark/contract/classes";
import { RISK_BANDS } from "@waymark/contract/risk";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useClass } from "../../hooks/classes.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useSearch } from "../../hooks/useSearch";
import { compareText } from "../../utils/format";
import { BAND_TONES } from "../risk/risk-text";
import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import { FigureTile, MIN_TILE_WIDTH } from "../ui/FigureTile";
import { ListScreen } from "../ui/ListScreen";
import { SearchBox } from "../ui/SearchBox";
import { WrapRow } from "../ui/WrapRow";
import { ClassActions } from "./ClassActions";
import { ClassStudentRow } from "./ClassStudentRow";

const SORT_ORDERS = ["name", "risk"] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

const SEARCH_KEYS: (keyof ClassStudent)[] = ["displayName"];

function sortStudents(students: ClassStudent[], order: SortOrder): ClassStudent[] {
  return students.slice().sort((first, second) => {
    const riskDifference = order === "risk" ? (second.index ?? -1) - (first.index ?? -1) : 0;
    return riskDifference || compareText(first.displayName, second.displayName);
  });
}

export function ClassScreen() {
  const { t } = useTranslation();
  const isCounsellor = useMe().role === "counsellor";
  const read = useClass(useRouteId());
  const [searchText, setSearchText] = useState("");
  const [order, setOrder] = useState<SortOrder>("name");
  const [isPlanFilterOn, setIsPlanFilterOn] = useState(false);
  const students = useMemo(
    () => sortStudents(read.data?.students ?? [], order),
    [read.data, order],
  );
  const matches = useSearch(students, SEARCH_KEYS, searchText);

  return (
    <ListScreen
      title={read.data?.name ?? t("classes.class")}
      subtitle={read.data && t("classes.studentCount", { count: students.length })}
      read={read}
      items={isPlanFilterOn ? matches.filter((student) => student.planReviewDate) : matches}
      searchText={searchText}
      listHeader={
        read.data &&
        students.length > 0 && (
          <>
            <WrapRow minChildWidth={MIN_TILE_WIDTH}>
              {RISK_BANDS.map((band) => (
                <FigureTile
                  key={band}
                  value={students.filter((student) => student.band === band).length}
                  label={t(`risk.bands.${band}`)}
                  tone={BAND_TONES[band]}
                />
              ))}
            </WrapRow>
            {isCounsellor && <ClassActions classId={read.data.id} className={read.data.name} />}
            <SearchBox
              label={t("classes.searchClass")}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipGroup
              label={t("classes.sortBy")}
              options={SORT_ORDERS.map((value) => ({ value, label: t(`classes.orders.${value}`) }))}
              value={order}
              onChange={setOrder}
            >
              <Chip
                role="checkbox"
                label={t("plans.hasPlan")}
                isSelected={isPlanFilterOn}
                onPress={() => setIsPlanFilterOn(!isPlanFilterOn)}
              />
            </ChipGroup>
          </>
        )
      }
      getKey={(student) => student.id}
      renderRow={(student) => <ClassStudentRow student={student} />}
      emptyState={
        isPlanFilterOn
          ? {
              icon: "clipboard-outline",
              title: t("plans.noClassPlansTitle"),
              text: t("plans.noClassPlansText"),
            }
          : {
              icon: "people-outline",
              title: t("classes.noStudentsTitle"),
              text: t("classes.rosterText"),
            }
      }
    />
  );
}
