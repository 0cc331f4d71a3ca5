import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useIsOnline";
import type { Read } from "../../hooks/useRead";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

/** What a read without data shows: why it has none, or a skeleton while it loads. */
export function ReadFallback({ read: { error, refreshData } }: { read: Read<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryButton = (
    <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={refreshData} />
  );

  if (error?.status === 403) {
    return (
      <EmptyState
        tone="danger"
        icon="lock-closed-outline"
        title={error.message}
        text={t("common.deniedText")}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("common.notCachedTitle")}
        text={t("common.notCachedText")}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (error) {
    return (
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title={t("common.loadFailed")}
        text={error.message}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return <Skeleton />;
}
