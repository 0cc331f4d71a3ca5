import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/format";
import { Row } from "../ui/Row";
import { describeBands, getCurrentBands } from "./band-counts";
import type { Group } from "./groups";

export function GroupRow({ group: { key, name, summary } }: { group: Group }) {
  const { t } = useTranslation();
  return (
    <Row
      title={joinDetails(name, t("classes.studentCount", { count: summary.studentCount }))}
      subtitle={joinDetails(
        describeBands(getCurrentBands(summary)),
        summary.openCaseCount > 0 && t("overview.openCaseCount", { count: summary.openCaseCount }),
      )}
      onPress={() => router.push({ pathname: "/overview", params: { group: key } })}
    />
  );
}
