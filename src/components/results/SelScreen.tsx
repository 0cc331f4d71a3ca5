import type { TestResult } from "@waymark/contract/results";
import { useTranslation } from "react-i18next";

import { useResults } from "../../hooks/students.hooks";
import { useStudentSubject } from "../../hooks/useStudentSubject";
import { AskToMeetLinks } from "../requests/AskToMeetLinks";
import { IconTile } from "../ui/IconTile";
import { ReadScreen } from "../ui/ReadScreen";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { NoResults } from "./NoResults";
import { ResultsVisibility } from "./ResultsVisibility";
import { TestSection } from "./TestSection";
import { buildTraitBars } from "./traits";

function SelHighlights({ result }: { result: TestResult }) {
  const { t } = useTranslation();
  const bars = buildTraitBars(result, undefined).sort(
    (first, second) => second.score - first.score,
  );
  const highest = bars[0];
  const lowest = bars.at(-1);
  if (!highest || !lowest || highest.score === lowest.score) return null;
  return (
    <RowGroup>
      <Row
        title={t("results.strongest", { name: highest.label })}
        subtitle={highest.meaning}
        leading={<IconTile icon="star" tone="warning" />}
      />
      <Row
        title={t("results.toPractise", { name: lowest.label })}
        subtitle={lowest.tip}
        leading={<IconTile icon="leaf" tone="success" />}
      />
    </RowGroup>
  );
}

export function SelScreen() {
  const { t } = useTranslation();
  const { studentId, studentName, header } = useStudentSubject(t("results.sel.title"));
  return (
    <ReadScreen {...header} read={useResults(studentId)}>
      {({ items }) => {
        const latest = items.find((result) => result.kind === "sel");
        return (
          <>
            {latest ? (
              <>
                <TestSection kind="sel" results={items} />
                <SelHighlights result={latest} />
                <ResultsVisibility />
              </>
            ) : (
              <NoResults icon="heart-outline" />
            )}
            <AskToMeetLinks studentId={studentId} studentName={studentName} />
          </>
        );
      }}
    </ReadScreen>
  );
}
