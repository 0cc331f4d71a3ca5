import type { CareerList } from "@waymark/contract/careers";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionBanner } from "../ui/ActionBanner";
import { AppText } from "../ui/AppText";
import { SectionHeader } from "../ui/SectionHeader";
import { getRankingTitle } from "./career-text";

export function MatchesHeader({ careers: { basis, ratings } }: { careers: CareerList }) {
  const { t } = useTranslation();
  const tunedText = t(basis === "preferences" ? "careers.tune.tuned" : "careers.tune.flat");
  return (
    <>
      <ActionBanner
        icon="options-outline"
        title={t("careers.tune.title")}
        text={ratings ? tunedText : t("careers.tune.invitation")}
        onPress={() => router.push("/careers/tune")}
      />
      <SectionHeader title={basis ? getRankingTitle(basis) : t("careers.allOccupations")} />
      <AppText variant="caption">{t(`careers.basis.${basis ?? "none"}`)}</AppText>
    </>
  );
}
