import type { BatchKind, SentRecord } from "@waymark/contract/batches";
import type { Page } from "@waymark/contract/common";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Read } from "../../hooks/useRead";
import { ListScreen } from "../ui/ListScreen";
import { SENT_KIND_ICONS } from "./sent-kinds";

interface Props<Item> {
  kind: BatchKind;
  read: Read<Page<Item>>;
  renderRow: (item: Item) => ReactElement;
}

/** Every record of one kind about the route's student. */
export function SentListScreen<Item extends SentRecord>({ kind, read, renderRow }: Props<Item>) {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<{ name?: string }>();
  return (
    <ListScreen
      title={t(`${kind}s.title`)}
      subtitle={name}
      read={read}
      items={read.data?.items}
      getKey={(item) => item.id}
      renderRow={renderRow}
      emptyState={{
        icon: SENT_KIND_ICONS[kind],
        title: t(`${kind}s.emptyTitle`),
        text: t(`family.kinds.${kind}.emptyText`),
      }}
    />
  );
}
