import { type Layout, listUsableDesks } from "@waymark/contract/seating-layout";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/format";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { formatGrid } from "./seating-text";

interface Props {
  layout: Layout;
  studentCount: number;
  onPress?: () => void;
}

export function GridSummary({ layout, studentCount, onPress }: Props) {
  const { t } = useTranslation();
  const seatCount = listUsableDesks(layout).length;
  return (
    <RowGroup>
      <Row
        title={joinDetails(t("seating.grid.title"), formatGrid(layout))}
        subtitle={joinDetails(
          t("seating.grid.seatCount", { count: seatCount }),
          t("classes.studentCount", { count: studentCount }),
        )}
        leading={<IconTile icon="grid" />}
        pill={seatCount < studentCount && { tone: "danger", text: t("seating.grid.tooSmall") }}
        onPress={onPress}
      />
    </RowGroup>
  );
}
