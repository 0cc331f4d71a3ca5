import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useBatches } from "../../hooks/batches.hooks";
import { ListScreen } from "../ui/ListScreen";
import { BatchRow } from "./BatchRow";

export function BatchListScreen() {
  const { t } = useTranslation();
  const { classId, name } = useLocalSearchParams<{ classId: string; name?: string }>();
  const read = useBatches(classId);
  return (
    <ListScreen
      title={t("family.batches.title")}
      subtitle={name}
      read={read}
      items={read.data?.items}
      getKey={(batch) => batch.id}
      renderRow={(batch) => (
        <BatchRow batch={batch} onPress={() => router.push(`/sent/batches/${batch.id}`)} />
      )}
      emptyState={{
        icon: "paper-plane-outline",
        title: t("family.batches.emptyTitle"),
        text: t("family.batches.emptyText"),
      }}
    />
  );
}
