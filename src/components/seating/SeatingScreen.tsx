import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useSeatingPlan } from "../../hooks/seating.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { ReadScreen } from "../ui/ReadScreen";
import { SeatingEditor } from "./SeatingEditor";
import { SeatingViewer } from "./SeatingViewer";

export function SeatingScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const read = useSeatingPlan(useRouteId());
  const plan = read.data;
  if (!plan) return <ReadScreen title={t("seating.title")} read={read} />;
  if (plan.authorId !== me.id) return <SeatingViewer plan={plan} read={read} />;
  return (
    <SeatingEditor
      classId={plan.classId}
      className={plan.className}
      roster={plan.students}
      plan={plan}
    />
  );
}
