import type { CatalogueSource } from "@waymark/contract/careers";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { Footnote } from "../ui/Footnote";

/** The catalogue's credit, which its licence requires wherever the data is shown. */
export function CareerFootnotes({ source }: { source: CatalogueSource }) {
  const { t } = useTranslation();
  const isStudent = useMe().role === "student";
  return (
    <>
      <Footnote icon="information-circle-outline" text={t("careers.source", source)} />
      <Footnote text={t(isStudent ? "careers.visibility" : "careers.staffVisibility")} />
    </>
  );
}
