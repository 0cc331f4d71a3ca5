import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

interface Props<Item> {
  title: string;
  onOpenList: () => void;
  preview: { items: Item[]; totalCount: number };
  renderRow: (item: Item) => ReactElement;
  /** Without it, an empty section is hidden. */
  emptyText?: string;
}

export function PreviewSection<Item>({
  title,
  onOpenList,
  preview,
  renderRow,
  emptyText,
}: Props<Item>) {
  const { t } = useTranslation();
  const { items, totalCount } = preview;
  if (totalCount === 0 && !emptyText) return null;
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label:
            totalCount > items.length ? t("today.allCount", { totalCount }) : t("common.seeAll"),
          onPress: onOpenList,
        }}
      />
      <RowGroup emptyText={emptyText}>{items.map(renderRow)}</RowGroup>
    </>
  );
}
