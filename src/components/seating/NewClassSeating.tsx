import { useTranslation } from "react-i18next";

import { useClass } from "../../hooks/classes.hooks";
import { ReadScreen } from "../ui/ReadScreen";
import { SeatingEditor } from "./SeatingEditor";

/** Loads the class, then opens the editor on an empty layout. */
export function NewClassSeating({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const read = useClass(classId);
  if (!read.data) return <ReadScreen title={t("seating.title")} read={read} />;
  return <SeatingEditor classId={classId} className={read.data.name} roster={read.data.students} />;
}
