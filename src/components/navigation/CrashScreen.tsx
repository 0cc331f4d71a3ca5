import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { queryClient } from "../../offline/query-client";
import { wipeReads } from "../../offline/read-cache";
import { WelcomeFrame } from "../auth/WelcomeFrame";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  // If a cached read caused the crash, keeping it would crash every retry as well.
  async function retryWithoutCache(): Promise<void> {
    queryClient.clear();
    await wipeReads();
    await retry();
  }

  return (
    <WelcomeFrame title={t("navigation.crashTitle")}>
      <AppText>{t("navigation.crashText")}</AppText>
      <Button label={t("common.retry")} onPress={retryWithoutCache} />
    </WelcomeFrame>
  );
}
