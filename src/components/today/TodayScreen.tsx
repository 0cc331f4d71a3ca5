import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useToday } from "../../hooks/today.hooks";
import { formatDate, joinDetails } from "../../utils/format";
import { FindStudentButton } from "../students/FindStudentButton";
import { ReadScreen } from "../ui/ReadScreen";
import { TodayFigures } from "./TodayFigures";
import { TodaySections } from "./TodaySections";

export function TodayScreen() {
  const { t } = useTranslation();
  const { role, school } = useMe();
  const read = useToday();
  return (
    <ReadScreen
      isHome
      title={t("today.title")}
      subtitle={joinDetails(
        formatDate(read.data?.date ?? school.today, "weekday"),
        role === "counsellor" ? t("today.guidance") : t("common.roles.teacher"),
      )}
      read={read}
    >
      {(today) => (
        <>
          <FindStudentButton />
          <TodayFigures today={today} />
          <TodaySections today={today} />
        </>
      )}
    </ReadScreen>
  );
}
