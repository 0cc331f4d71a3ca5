import type { BatchKind } from "@waymark/contract/batches";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

interface Props {
  kind: BatchKind;
  studentId: string;
  name: string;
  children: ReactElement[];
}

/** A student's latest records of one kind, with a link to all of them. */
export function SentSection({ kind, children: rows, ...params }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t(`${kind}s.title`)}
        action={
          rows.length > 0 && {
            label: t("common.seeAll"),
            onPress: () => router.push({ pathname: `/sent/${kind}s`, params }),
          }
        }
      />
      <RowGroup emptyText={t(`family.kinds.${kind}.emptyText`)}>{rows}</RowGroup>
    </>
  );
}
