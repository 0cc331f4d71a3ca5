import type { TestKind, TestResult } from "@waymark/contract/results";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import type { Tone } from "../../theme";
import { formatDate, joinDetails } from "../../utils/format";
import { ScoreBars } from "../charts/ScoreBars";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";
import { ScrollBody } from "../ui/ScrollBody";
import { SectionHeader } from "../ui/SectionHeader";
import { Sheet } from "../ui/Sheet";
import { buildTraitBars, type TraitBar } from "./traits";

const TONES: Record<TestKind, Tone> = {
  personality: "primary",
  sel: "success",
  interests: "warning",
};

interface Props {
  kind: TestKind;
  /** All of a student's results, newest first. */
  results: TestResult[];
}

/** The latest result of one kind as bars. Renders nothing if there is none. */
export function TestSection({ kind, results }: Props) {
  const { t } = useTranslation();
  const isOwn = useMe().role === "student";
  const [openTrait, setOpenTrait] = useState<TraitBar | null>(null);
  const [latest, previous] = results.filter((result) => result.kind === kind);
  if (!latest) return null;

  return (
    <>
      <SectionHeader
        title={t(`results.${kind}.${isOwn ? "ownTitle" : "title"}`)}
        detail={formatDate(latest.takenAt)}
      />
      <Card>
        <ScoreBars
          bars={buildTraitBars(latest, previous)}
          tone={TONES[kind]}
          onPressBar={setOpenTrait}
        />
        {kind === "sel" && previous && (
          <Footnote
            icon="swap-vertical-outline"
            text={t("results.changeSince", { date: formatDate(previous.takenAt) })}
          />
        )}
        <Footnote icon="information-circle-outline" text={t(`results.${kind}.note`)} />
      </Card>
      {openTrait && (
        <Sheet
          title={joinDetails(openTrait.label, String(Math.round(openTrait.score)))}
          onClose={() => setOpenTrait(null)}
        >
          <ScrollBody>
            <AppText>{openTrait.meaning}</AppText>
            {openTrait.tip ? (
              <Notice
                tone="success"
                icon="bulb"
                title={t("results.whatHelps")}
                text={openTrait.tip}
              />
            ) : null}
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}
