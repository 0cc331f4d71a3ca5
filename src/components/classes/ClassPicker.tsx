import type { ClassSummary } from "@waymark/contract/classes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClasses } from "../../hooks/classes.hooks";
import type { HeaderProps } from "../ui/Header";
import { IconTile } from "../ui/IconTile";
import { ListScreen } from "../ui/ListScreen";
import { Row } from "../ui/Row";

interface Props extends HeaderProps {
  onPick: (schoolClass: ClassSummary) => unknown;
  listHeader?: ReactNode;
}

/** A screen that lists the user's classes. It starts every flow that needs one. */
export function ClassPicker({ onPick, ...screen }: Props) {
  const { t } = useTranslation();
  const read = useClasses();
  return (
    <ListScreen
      {...screen}
      read={read}
      items={read.data?.items}
      getKey={(schoolClass) => schoolClass.id}
      renderRow={(schoolClass) => (
        <Row
          title={schoolClass.name}
          subtitle={t("classes.studentCount", { count: schoolClass.studentCount ?? 0 })}
          leading={<IconTile icon="people" />}
          onPress={() => onPick(schoolClass)}
        />
      )}
      emptyState={{
        icon: "people-outline",
        title: t("classes.emptyTitle"),
        text: t("classes.rosterText"),
      }}
    />
  );
}
